import { getSubscriptionStatus, type Subscription } from '@tidelle/core';

import { CACHED_SUBSCRIPTION } from '../../services/billing/subscriptionCache';
import { useLocalValue } from '../useLocalQuery';
import { useClockSelector } from './useClockSelector';

/** Returns the cached subscription with its current status, or `undefined` without a cache. */
export function useSubscription(): Subscription | undefined {
  const { data: subscription } = useLocalValue(CACHED_SUBSCRIPTION);
  const status = useClockSelector(
    (now) => subscription && getSubscriptionStatus(subscription, now),
  );
  return status ? { ...subscription, status } : undefined;
}
