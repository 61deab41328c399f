import { act, screen } from '@testing-library/react-native';

import { createBillingFixture } from '../../../test/billingFixture';
import { ACTIVE_SUBSCRIPTION } from '../../../test/premium';
import { launchApp, pressControl } from '../../../test/TestDevice';

it('shows the headline of the feature that opened it', async () => {
  const { launchPaywall } = await createBillingFixture();

  await launchPaywall();

  expect(await screen.findByText('Take your history to your doctor')).toBeOnTheScreen();
});

it('derives prices and the saving from the store plans', async () => {
  const { billing, launchPaywall } = await createBillingFixture();
  billing.getPlans.mockResolvedValue([
    { id: 'yearly', priceMicros: 36_000_000, currencyCode: 'GBP' },
    { id: 'monthly', priceMicros: 4_000_000, currencyCode: 'GBP' },
  ]);

  await launchPaywall();

  expect(
    await screen.findByRole('radio', { name: 'Yearly, £36.00 a year, Save 25%' }),
  ).toBeChecked();
});

it('states the renewal price of the selected plan', async () => {
  const { launchPaywall } = await createBillingFixture();
  await launchPaywall();

  await pressControl(/^Monthly/, 'radio');

  expect(screen.getByText(/^Renews automatically at €4.99 a month/)).toBeOnTheScreen();
});

it.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('links to %s', async (label, expectedTitle) => {
  const { launchPaywall } = await createBillingFixture();
  await launchPaywall();

  await pressControl(label);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('reports an unavailable store with the production adapter', async () => {
  const device = await launchApp();

  await device.openScreen('Paywall');

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

it('loads the plans again after a store error', async () => {
  const { billing, launchPaywall } = await createBillingFixture();
  billing.getPlans.mockRejectedValueOnce(new Error('store timeout'));
  await launchPaywall();

  await pressControl('Try again');

  expect(await screen.findByText(/^Subscribe for/)).toBeOnTheScreen();
});

it('offers no purchase while offline', async () => {
  const { api, launchPaywall } = await createBillingFixture();
  api.isReachable = false;

  await launchPaywall();

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe for/)).toBeNull();
});

it('shows the plans after reconnecting', async () => {
  const { api, device, launchPaywall } = await createBillingFixture();
  api.isReachable = false;
  await launchPaywall();

  await device.setOnline(true);

  expect(await screen.findByText(/^Subscribe for/)).toBeOnTheScreen();
});

it('offers no purchase without a session', async () => {
  const { device, launchPaywall } = await createBillingFixture();
  await launchPaywall();
  await screen.findByText(/^Subscribe for/);

  await act(() => device.runtime.session.rejectToken('test-token'));

  expect(screen.queryByText(/^Subscribe for/)).toBeNull();
});

it('detects a subscription purchased on another device', async () => {
  const { launchSubscriptionScreen, setSubscription } = await createBillingFixture();
  await launchSubscriptionScreen();
  setSubscription(ACTIVE_SUBSCRIPTION);

  await pressControl('See Premium plans');

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});
