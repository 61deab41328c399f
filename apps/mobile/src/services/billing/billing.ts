import type { Plan, PlanId } from '@tidelle/core';

export type PurchaseResult =
  { kind: 'purchased'; receipt: string } | { kind: 'canceled' | 'failed' | 'pending' };

export interface BillingStatus {
  /** The receipt of the subscription that the store has delivered to this device. */
  receipt: string | null;
  /** True while a purchase awaits approval or a delayed payment. */
  hasPendingPurchase: boolean;
}

/** The device's app store. A receipt grants nothing until the server has verified it. */
export interface Billing {
  /** Resolves to the plans in display order, or to none when the store is unavailable. */
  getPlans(): Promise<Plan[]>;
  /** Presents the store's payment sheet. The purchased plan replaces a current one. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Resolves to the store account's latest receipt. The store may ask for its password. */
  restore(): Promise<string | null>;
  /** Reads the store's local state and never prompts. */
  status(): Promise<BillingStatus>;
}

export const EMPTY_BILLING_STATUS: BillingStatus = { receipt: null, hasPendingPurchase: false };
