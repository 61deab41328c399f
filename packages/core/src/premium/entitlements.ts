import type { SubscriptionStatus } from './subscription';

export const PREMIUM_FEATURES = ['habits', 'audio', 'circle', 'report', 'sharing'] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

const IS_ENTITLED_BY_STATUS: Record<SubscriptionStatus, boolean> = {
  free: false,
  active: true,
  canceled: true,
  grace_period: true,
  expired: false,
  refunded: false,
};

/** Reports whether `status` unlocks `PREMIUM_FEATURES`. */
export function hasPremiumAccess(status: SubscriptionStatus): boolean {
  return IS_ENTITLED_BY_STATUS[status];
}
