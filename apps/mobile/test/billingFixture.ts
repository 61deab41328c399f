import { screen } from '@testing-library/react-native';
import { hasPremiumAccess, type Subscription } from '@tidelle/core';

import { FAKE_PLANS } from '../dev/FakeBilling';
import { EMPTY_BILLING_STATUS, type Billing } from '../src/services/billing/billing';
import { FakeApi } from './FakeApi';
import { ACTIVE_SUBSCRIPTION } from './premium';
import { createTestDevice } from './TestDevice';

export const RECEIPT = 'receipt-1';
export const RECEIPT_ROUTE = 'POST /subscription/receipts';
export const PAID_BILLING_STATUS = { receipt: RECEIPT, hasPendingPurchase: false };

function createBillingMock() {
  const billing: Billing = {
    getPlans: jest.fn(async () => FAKE_PLANS),
    purchase: jest.fn(async () => ({ kind: 'purchased' as const, receipt: RECEIPT })),
    restore: jest.fn(async () => null),
    status: jest.fn(async () => EMPTY_BILLING_STATUS),
  };
  return jest.mocked(billing);
}

/** A device that is not launched yet. Its store completes purchases and its API accepts receipts. */
export async function createBillingFixture(initialSubscription: Subscription = { status: 'free' }) {
  const api = new FakeApi();
  const billing = createBillingMock();
  const device = await createTestDevice({ api, services: { billing } });

  function setSubscription(subscription: Subscription) {
    api.setHandler('GET /subscription', () => subscription);
  }

  function acceptReceipts(subscription = ACTIVE_SUBSCRIPTION) {
    api.setHandler(RECEIPT_ROUTE, () => {
      setSubscription(subscription);
      return { ...subscription, receiptGrantsAccess: hasPremiumAccess(subscription.status) };
    });
  }

  async function launchPaywall() {
    await device.launch();
    await device.openScreen('Paywall', { feature: 'report' });
  }

  async function launchSubscriptionScreen() {
    await device.launch();
    await device.openScreen('Subscription');
    await screen.findByText('Manage');
  }

  setSubscription(initialSubscription);
  acceptReceipts();
  return {
    api,
    billing,
    device,
    acceptReceipts,
    launchPaywall,
    launchSubscriptionScreen,
    setSubscription,
  };
}
