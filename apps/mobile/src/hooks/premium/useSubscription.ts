import { getSubscriptionStatus, type Subscription } from '@tidelle/core';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { CACHED_SUBSCRIPTION } from '../../services/billing/subscriptionCache';
import { useLocalValue } from '../useLocalQuery';

/** Returns the cached subscription with its current status, or `undefined` without a cache. */
export function useSubscription(): Subscription | undefined {
  const { clock, dateStore } = useRuntime();
  const { data: subscription } = useLocalValue(CACHED_SUBSCRIPTION);
  // dateStore notifies on every clock poll, so an expiry needs no timer of its own.
  const status = useStore(
    dateStore,
    () => subscription && getSubscriptionStatus(subscription, clock.getNow()),
  );
  return status ? { ...subscription, status } : undefined;
}
