import type { PlanId } from './plans';

const OFFLINE_RENEWAL_TOLERANCE_MS = 3 * 24 * 60 * 60 * 1000;

export type SubscriptionStatus =
  'free' | 'active' | 'canceled' | 'grace_period' | 'expired' | 'refunded';

/** `planId` and `premiumUntil` are absent only with status `free`. */
export interface Subscription {
  status: SubscriptionStatus;
  planId?: PlanId;
  /** An ISO 8601 instant. */
  premiumUntil?: string;
}

/** Reports whether a renewing subscription has reached the end of its cached period. */
export function isRenewalDue({ status, premiumUntil }: Subscription, now: Date): boolean {
  return status === 'active' && premiumUntil !== undefined && now >= new Date(premiumUntil);
}

/** Returns the status of a cached subscription at `now`. A renewing one lasts 3 more days. */
export function getSubscriptionStatus(
  { status, premiumUntil }: Subscription,
  now: Date,
): SubscriptionStatus {
  if (premiumUntil === undefined || status === 'refunded') return status;
  const toleranceMs = status === 'active' ? OFFLINE_RENEWAL_TOLERANCE_MS : 0;
  return now.getTime() < Date.parse(premiumUntil) + toleranceMs ? status : 'expired';
}
