import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import {
  createBillingFixture,
  PAID_BILLING_STATUS,
  RECEIPT_ROUTE,
} from '../../../test/billingFixture';
import { ACTIVE_SUBSCRIPTION } from '../../../test/premium';
import { pressControl } from '../../../test/TestDevice';

it.each([
  ['active', 'Renews on 10 November 2027'],
  ['canceled', 'Ends on 10 November 2027'],
  ['grace_period', 'Premium stays on until 10 November 2027'],
  ['expired', 'Premium ended on 10 November 2027'],
  ['refunded', 'Refunded'],
] as const)('describes status %s', async (status, expectedText) => {
  const { launchSubscriptionScreen } = await createBillingFixture({
    ...ACTIVE_SUBSCRIPTION,
    status,
  });

  await launchSubscriptionScreen();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the offline state instead of the free plan without a cache', async () => {
  const { api, device } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  api.isReachable = false;
  await device.launch();

  await device.openScreen('Subscription');

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

it('switches to the other plan', async () => {
  const { billing, launchSubscriptionScreen } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  billing.status.mockResolvedValue(PAID_BILLING_STATUS);
  await launchSubscriptionScreen();

  await pressControl(/Switch to monthly/);
  await pressControl('Switch plan');

  expect(await screen.findByText('Your plan change is confirmed')).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledWith('monthly');
});

it('starts no second subscription from another store account', async () => {
  const { billing, launchSubscriptionScreen } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  await launchSubscriptionScreen();

  await pressControl(/Switch to monthly/);
  await pressControl('Switch plan');

  expect(await screen.findByText('Bought with another store account')).toBeOnTheScreen();
  expect(billing.purchase).not.toHaveBeenCalled();
});

it('starts no second subscription from a store account whose own has ended', async () => {
  const { api, billing, launchSubscriptionScreen } =
    await createBillingFixture(ACTIVE_SUBSCRIPTION);
  billing.status.mockResolvedValue(PAID_BILLING_STATUS);
  api.setHandler(RECEIPT_ROUTE, () => ({ ...ACTIVE_SUBSCRIPTION, receiptGrantsAccess: false }));
  await launchSubscriptionScreen();

  await pressControl(/Switch to monthly/);
  await pressControl('Switch plan');

  expect(await screen.findByText('Bought with another store account')).toBeOnTheScreen();
  expect(billing.purchase).not.toHaveBeenCalled();
});

it('opens the subscription settings of the platform store', async () => {
  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  const { launchSubscriptionScreen } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  await launchSubscriptionScreen();

  await pressControl(/How to cancel/);
  await pressControl(/^Open /);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

it('opens from the Settings row that names the plan', async () => {
  const { device } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  await device.launch();
  await device.openScreen('Settings');

  await pressControl(/Subscription\s*Yearly/);

  expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
});
