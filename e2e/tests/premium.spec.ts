import { randomUUID } from 'node:crypto';
import { getSubscription, type Subscription } from '@tidelle/api-client';

import { createAccount, type TestAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  attemptPurchase,
  openPaywall,
  purchasePremium,
  RECEIPTS_URL_PATTERN,
  sendStoreEvent,
} from '../support/premium';

async function fetchSubscription({ client }: TestAccount): Promise<Subscription | undefined> {
  return (await getSubscription({ client })).data;
}

for (const planName of ['Monthly', 'Yearly'] as const) {
  test(`purchasing the ${planName} plan activates it on the server`, async ({ openDevice }) => {
    const account = await createAccount();
    const device = await openDevice(account);
    await openPaywall(device);

    await purchasePremium(device, planName);

    await device.expectText(`${planName} Premium`);
    expect(await fetchSubscription(account)).toMatchObject({
      status: 'active',
      planId: planName.toLowerCase(),
    });
  });
}

test('a canceled purchase leaves the account free without an error', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await openPaywall(device);

  await attemptPurchase(device, 'canceled');
  await device.tapControl('Close');

  await expect(device.getControl('OK')).toBeHidden();
  expect(await fetchSubscription(account)).toEqual({ status: 'free' });
});

test('a failed purchase leaves the account free with an error', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await openPaywall(device);

  await attemptPurchase(device, 'failed');

  await device.expectText('The purchase didn’t go through');
  expect(await fetchSubscription(account)).toEqual({ status: 'free' });
});

test('premium reaches a second device without a restore', async ({ openDevice }) => {
  const account = await createAccount();
  const firstDevice = await openDevice(account);
  await openPaywall(firstDevice);
  await purchasePremium(firstDevice);

  const secondDevice = await openDevice(account);
  await secondDevice.openScreen('Subscription');

  await secondDevice.expectText('Yearly Premium');
});

test('a second device restores a purchase that never reached the server', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const storeAccountId = randomUUID();
  const firstDevice = await openDevice(account);
  await firstDevice.callService('billing', 'setStoreAccount', storeAccountId);
  await firstDevice.page.route(RECEIPTS_URL_PATTERN, (route) => route.abort());
  await openPaywall(firstDevice);
  await attemptPurchase(firstDevice, 'purchased');
  await firstDevice.expectText('Payment received');
  const secondDevice = await openDevice(account);
  await secondDevice.callService('billing', 'setStoreAccount', storeAccountId);
  await openPaywall(secondDevice);

  await secondDevice.tapControl('Restore');

  await secondDevice.expectText('Premium is restored');
});

test('a restart confirms a payment that was interrupted', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.page.route(RECEIPTS_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await openPaywall(device);
  await attemptPurchase(device, 'purchased');
  await device.expectText('Payment received');

  await device.restart();
  await device.openScreen('Subscription');

  await device.expectText('Yearly Premium');
});

test('switching replaces the plan', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openPaywall(device);
  await purchasePremium(device, 'Monthly');

  await device.tapControl(/^Switch to yearly/);
  await device.tapControl('Switch plan');

  await device.expectText('Yearly Premium');
});

test('a refund ends premium without a restart', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await openPaywall(device);
  await purchasePremium(device);

  await sendStoreEvent(device, 'refund');

  await device.expectText('Refunded');
});

test('a purchase continues to the action that opened the Paywall', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ habitCount: 3 }));
  await device.tapControl('Habits', 'tab');
  await device.tapControl('New habit');

  await purchasePremium(device);

  await expect(device.getControl('Name', 'textbox')).toBeVisible();
});

test('the developer menu changes a seeded subscription', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true }));
  await device.tapControl('Developer menu');
  const receiptResponse = device.page.waitForResponse(RECEIPTS_URL_PATTERN);
  await device.tapControl('seeded store account');
  await receiptResponse;

  await device.tapControl('expire');

  await device.expectText('Subscription: expired');
});
