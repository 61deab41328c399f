import type { Plan } from '@tidelle/core';

import {
  EMPTY_BILLING_STATUS,
  type Billing,
  type BillingStatus,
  type PurchaseResult,
} from './billing';

/** The `Billing` of a build without a store. */
export class UnavailableBilling implements Billing {
  getPlans(): Promise<Plan[]> {
    return Promise.resolve([]);
  }

  purchase(): Promise<PurchaseResult> {
    return Promise.resolve({ kind: 'failed' });
  }

  restore(): Promise<string | null> {
    return Promise.reject(new Error('restore requires store billing'));
  }

  status(): Promise<BillingStatus> {
    return Promise.resolve(EMPTY_BILLING_STATUS);
  }
}
