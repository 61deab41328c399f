import { createAccount } from '../support/accounts';
import type { Device } from '../support/Device';
import { SMALL_PHONE, test } from '../support/fixtures';
import {
  attemptPurchase,
  openPaywall,
  purchasePremium,
  RECEIPTS_URL_PATTERN,
  sendStoreEvent,
} from '../support/premium';

async function captureState(device: Device, name: string, expectedText: string | RegExp) {
  await device.expectText(expectedText);
  await device.captureScreen(name);
}

test('paywall purchase states', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.openScreen('Paywall', { feature: 'habits' });
  await captureState(device, 'paywall-default', /^Subscribe for/);
  await device.tapControl(/^Monthly/, 'radio');
  await attemptPurchase(device, 'canceled');
  await device.captureScreen('paywall-canceled');
  await attemptPurchase(device, 'failed');
  await captureState(device, 'paywall-failed', 'OK');
  await device.tapControl('OK');
  await device.tapControl('Restore');
  await captureState(device, 'paywall-nothing-to-restore', 'Nothing to restore');
  await device.tapControl('OK');
  await attemptPurchase(device, 'pending');
  await captureState(device, 'paywall-pending', 'Waiting for approval');
  await device.callService('billing', 'approvePendingPurchase');
  await device.tapControl('Check again');
  await captureState(device, 'paywall-success', 'Welcome to Premium');
  await device.tapControl('Continue');
  await device.openScreen('Paywall');
  await captureState(device, 'paywall-already-subscribed', 'You have Premium');
});

test('paywall confirmation states', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.page.route(
    RECEIPTS_URL_PATTERN,
    async (route) => {
      await device.captureScreen('paywall-purchasing');
      await route.abort();
    },
    { times: 1 },
  );
  await device.openScreen('Paywall', { feature: 'audio' });
  await attemptPurchase(device, 'purchased');
  await captureState(device, 'paywall-unconfirmed', 'Payment received');
  await device.tapControl('Restore');
  await captureState(device, 'paywall-restored', 'Premium is restored');
});

test('premium screens without a response', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.route('**/subscription', () => undefined, { times: 1 });
  await device.signIn(await createAccount());
  await device.openScreen('Subscription');
  await device.captureScreen('subscription-loading');
  await device.openScreen('Paywall', { feature: 'circle' });
  await device.captureScreen('paywall-loading');
});

test('premium screens without a connection', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.route('**/subscription', (route) => route.abort());
  await device.signIn(await createAccount());
  await device.openScreen('Subscription');
  await captureState(device, 'subscription-offline', 'Try again');
  await device.openScreen('Paywall', { feature: 'sharing' });
  await captureState(device, 'paywall-offline', 'Try again');
});

test('paywall without a store or a session', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.callService('billing', 'setMode', 'unavailable');
  await device.openScreen('Paywall');
  await captureState(device, 'paywall-store-unavailable', 'Try again');
  await device.callService('session', 'rejectToken', 'expired-token');
  await device.captureScreen('paywall-session-expired');
});

test('subscription states', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.openScreen('Subscription');
  await captureState(device, 'subscription-free', 'Free plan');
  await openPaywall(device);
  await purchasePremium(device, 'Monthly');
  await captureState(device, 'subscription-active', 'Active');
  await device.tapControl(/^Switch to yearly/);
  await device.captureScreen('subscription-switch-plan');
  await device.tapControl('Keep my plan');
  await device.tapControl('How to cancel');
  await device.captureScreen('subscription-cancellation-steps');
  await device.tapControl('Close');
  await sendStoreEvent(device, 'cancel');
  await captureState(device, 'subscription-canceled', 'Cancelled');
  await sendStoreEvent(device, 'fail_payment');
  await captureState(device, 'subscription-grace-period', 'Payment problem');
  await sendStoreEvent(device, 'expire');
  await captureState(device, 'subscription-expired', 'Expired');
  await sendStoreEvent(device, 'refund');
  await captureState(device, 'subscription-refunded', 'Refunded');
  await openPaywall(device);
  await attemptPurchase(device, 'pending');
  await device.tapControl('Close');
  await captureState(device, 'subscription-pending', 'Waiting for approval');
});

test('premium screens on a small phone', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(), SMALL_PHONE);
  await openPaywall(device);
  await device.captureScreen('paywall-small');
  await device.getControl('Terms').scrollIntoViewIfNeeded();
  await device.captureScreen('paywall-small-scrolled');
  await attemptPurchase(device, 'purchased');
  await captureState(device, 'paywall-success-small', 'Welcome to Premium');
  await device.tapControl('Continue');
  await sendStoreEvent(device, 'fail_payment');
  await captureState(device, 'subscription-small', 'Payment problem');
});

for (const linkLabel of ['Privacy', 'Terms']) {
  test(`${linkLabel} page`, async ({ openDevice }) => {
    const device = await openDevice();
    await device.tapControl(linkLabel);
    await device.captureScreen(`legal-${linkLabel.toLowerCase()}`);
    await device.getText(/^Updated/).scrollIntoViewIfNeeded();
    await device.captureScreen(`legal-${linkLabel.toLowerCase()}-scrolled`);
  });
}
