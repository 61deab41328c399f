import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createBillingFixture,
  PAID_BILLING_STATUS,
  RECEIPT,
  RECEIPT_ROUTE,
} from '../../../test/billingFixture';
import { ACTIVE_SUBSCRIPTION } from '../../../test/premium';
import { pressControl } from '../../../test/TestDevice';

const SUBSCRIBE_LABEL = /^Subscribe for/;

describe('purchase', () => {
  it('purchases the selected plan', async () => {
    const { billing, launchPaywall } = await createBillingFixture();
    await launchPaywall();

    await pressControl(/^Monthly/, 'radio');
    await pressControl(SUBSCRIBE_LABEL);

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledWith('monthly');
  });

  it('starts one purchase for two taps before a render', async () => {
    const { billing, launchPaywall } = await createBillingFixture();
    await launchPaywall();
    const button = await screen.findByRole('button', { name: SUBSCRIBE_LABEL });
    billing.purchase.mockReturnValue(new Promise(() => undefined));

    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    await screen.findByText('Completing your purchase…');
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('shows no error after a cancellation', async () => {
    const { billing, launchPaywall } = await createBillingFixture();
    billing.purchase.mockResolvedValue({ kind: 'canceled' });
    await launchPaywall();

    await pressControl(SUBSCRIBE_LABEL);

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  });

  it('reports a store error', async () => {
    const { billing, launchPaywall } = await createBillingFixture();
    billing.purchase.mockRejectedValue(new Error('store timeout'));
    await launchPaywall();

    await pressControl(SUBSCRIBE_LABEL);

    expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  it('unlocks premium after the approval of a pending purchase', async () => {
    const { billing, launchPaywall } = await createBillingFixture();
    billing.purchase.mockResolvedValue({ kind: 'pending' });
    await launchPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    await screen.findByText('Waiting for approval');
    billing.status.mockResolvedValue(PAID_BILLING_STATUS);

    await pressControl('Check again');

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  it('offers no second purchase while the receipt of an approved one cannot be verified', async () => {
    const { api, billing, launchPaywall } = await createBillingFixture();
    billing.purchase.mockResolvedValue({ kind: 'pending' });
    await launchPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    await screen.findByText('Waiting for approval');
    billing.status.mockResolvedValue(PAID_BILLING_STATUS);
    api.setFailure(RECEIPT_ROUTE, 503, 'store_unavailable');

    await pressControl('Check again');

    await screen.findByRole('button', { name: 'Check again', disabled: false });
    expect(screen.queryByText(SUBSCRIBE_LABEL)).toBeNull();
  });

  it('submits an unconfirmed receipt again after a restart', async () => {
    const { api, device, acceptReceipts, launchPaywall } = await createBillingFixture();
    api.setFailure(RECEIPT_ROUTE, 503, 'store_unavailable');
    await launchPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    await screen.findByText('Payment received');
    acceptReceipts();

    await device.restart();
    await device.openScreen('Subscription');

    expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
  });

  it('recovers a payment whose result the killed app never received', async () => {
    const { billing, device, launchPaywall } = await createBillingFixture();
    billing.purchase.mockReturnValue(new Promise(() => undefined));
    await launchPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    billing.status.mockResolvedValue(PAID_BILLING_STATUS);

    await device.restart();
    await device.openScreen('Subscription');

    expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
  });

  it('returns to the plans after a rejected receipt', async () => {
    const { api, launchPaywall } = await createBillingFixture();
    api.setFailure(RECEIPT_ROUTE, 400, 'receipt_invalid');
    await launchPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    await screen.findByText('We couldn’t verify this purchase');

    await pressControl('OK');

    expect(await screen.findByText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('unlocks premium with the store receipt', async () => {
    const { billing, launchPaywall } = await createBillingFixture();
    billing.restore.mockResolvedValue(RECEIPT);
    await launchPaywall();

    await pressControl('Restore');

    expect(await screen.findByText('Premium is restored')).toBeOnTheScreen();
  });

  it('finds nothing without a receipt', async () => {
    const { launchPaywall } = await createBillingFixture();
    await launchPaywall();

    await pressControl('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('finds nothing with the receipt of an expired subscription', async () => {
    const { billing, acceptReceipts, launchPaywall } = await createBillingFixture();
    billing.restore.mockResolvedValue(RECEIPT);
    acceptReceipts({ ...ACTIVE_SUBSCRIPTION, status: 'expired' });
    await launchPaywall();

    await pressControl('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('reports a receipt of another account', async () => {
    const { api, billing, launchPaywall } = await createBillingFixture();
    billing.restore.mockResolvedValue(RECEIPT);
    api.setFailure(RECEIPT_ROUTE, 409, 'receipt_already_claimed');
    await launchPaywall();

    await pressControl('Restore');

    expect(await screen.findByText('Linked to another account')).toBeOnTheScreen();
  });

  it('keeps an unconfirmed receipt when a different one is rejected', async () => {
    const { api, billing, launchPaywall } = await createBillingFixture();
    api.setFailure(RECEIPT_ROUTE, 503, 'store_unavailable');
    await launchPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    await screen.findByText('Payment received');
    billing.restore.mockResolvedValue('receipt-2');
    api.setFailure(RECEIPT_ROUTE, 409, 'receipt_already_claimed');

    await pressControl('Restore');
    await pressControl('OK');

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });

  it('distinguishes a store error from an empty result', async () => {
    const { billing, launchPaywall } = await createBillingFixture();
    billing.restore.mockRejectedValue(new Error('store timeout'));
    await launchPaywall();

    await pressControl('Restore');

    expect(await screen.findByText('We couldn’t check your purchases')).toBeOnTheScreen();
  });
});
