import { act, screen } from '@testing-library/react-native';
import { getAccount } from '@tidelle/api-client';

import {
  createBillingFixture,
  PAID_BILLING_STATUS,
  RECEIPT_ROUTE,
} from '../../../test/billingFixture';
import { ACTIVE_SUBSCRIPTION } from '../../../test/premium';

afterEach(() => jest.useRealTimers());

it('keeps premium after an offline restart', async () => {
  const { device, launchSubscriptionScreen } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  await launchSubscriptionScreen();
  await device.setOnline(false);

  await device.restart();
  await device.openScreen('Subscription');

  expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
});

it.each([
  ['11:59', 'Yearly Premium'],
  ['12:00', 'Free plan'],
])('shows at %s on the third offline day after a renewal date: %s', async (time, expectedTitle) => {
  const { device, launchSubscriptionScreen } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  await launchSubscriptionScreen();
  await device.setOnline(false);

  await device.setTime('2027-11-13', time);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('ends a canceled subscription without a restart', async () => {
  const { device, launchSubscriptionScreen } = await createBillingFixture({
    ...ACTIVE_SUBSCRIPTION,
    status: 'canceled',
  });
  await launchSubscriptionScreen();
  await device.setTime('2027-11-10', '11:59');

  await device.setTime('2027-11-10', '12:00');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

it('requests the next period when a renewal is due', async () => {
  const { device, launchSubscriptionScreen, setSubscription } =
    await createBillingFixture(ACTIVE_SUBSCRIPTION);
  await launchSubscriptionScreen();
  setSubscription({ ...ACTIVE_SUBSCRIPTION, premiumUntil: '2028-11-10T11:00:00Z' });

  await device.setTime('2027-11-10');

  expect(await screen.findByText('Renews on 10 November 2028')).toBeOnTheScreen();
});

it('refreshes the subscription after a premium_required response', async () => {
  const { api, device, launchSubscriptionScreen, setSubscription } =
    await createBillingFixture(ACTIVE_SUBSCRIPTION);
  await launchSubscriptionScreen();
  setSubscription({ ...ACTIVE_SUBSCRIPTION, status: 'refunded' });
  api.setFailure('GET /account', 403, 'premium_required');

  await act(() => expect(getAccount({ client: device.runtime.api })).rejects.toThrow());

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

it('submits the device receipt again a minute after a failed verification', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { api, billing, acceptReceipts, launchSubscriptionScreen } = await createBillingFixture();
  billing.status.mockResolvedValue(PAID_BILLING_STATUS);
  api.setFailure(RECEIPT_ROUTE, 503, 'store_unavailable');
  await launchSubscriptionScreen();
  acceptReceipts();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
});

it('loads the subscription when the store status fails', async () => {
  const { billing, launchSubscriptionScreen } = await createBillingFixture(ACTIVE_SUBSCRIPTION);
  billing.status.mockRejectedValue(new Error('store timeout'));

  await launchSubscriptionScreen();

  expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
});

it('loads the subscription when the device receipt belongs to another account', async () => {
  const { api, billing, launchSubscriptionScreen } =
    await createBillingFixture(ACTIVE_SUBSCRIPTION);
  billing.status.mockResolvedValue(PAID_BILLING_STATUS);
  api.setFailure(RECEIPT_ROUTE, 409, 'receipt_already_claimed');

  await launchSubscriptionScreen();

  expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
});
