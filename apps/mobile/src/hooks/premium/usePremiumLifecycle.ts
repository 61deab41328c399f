import { useQuery } from '@tanstack/react-query';
import { isRenewalDue } from '@tidelle/core';
import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { getApiError } from '../../services/api/apiError';
import { createRefreshQuery, FREE_SUBSCRIPTION } from '../../services/billing/subscriptionCache';
import { useSession } from '../auth/useSession';
import { useClockSelector } from './useClockSelector';
import { useSubscription } from './useSubscription';
import { useSubscriptionRefresh } from './useSubscriptionRefresh';

const POLL_INTERVAL_MS = 60_000;

/** Keeps the cached subscription current, and polls while a purchase or a renewal is unresolved. */
export function usePremiumLifecycle(): void {
  const runtime = useRuntime();
  const hasSession = useSession().token !== null;
  const subscription = useSubscription() ?? FREE_SUBSCRIPTION;
  const { incompletePurchase, error, refetch } = useSubscriptionRefresh();
  const isDue = useClockSelector((now) => isRenewalDue(subscription, now));
  const isUnresolved = isDue || incompletePurchase !== undefined || error !== null;

  useQuery({
    ...createRefreshQuery(runtime),
    enabled: hasSession,
    refetchInterval: isUnresolved && POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (hasSession && isDue) void refetch({ cancelRefetch: false });
  }, [hasSession, isDue, refetch]);

  // premium_required from any request means that the cache is outdated, as after a refund.
  useEffect(() => {
    const interceptors = runtime.api.instance.interceptors.response;
    const interceptorId = interceptors.use(undefined, (requestError: unknown) => {
      if (getApiError(requestError).code === 'premium_required') void refetch();
      throw requestError;
    });
    return () => interceptors.eject(interceptorId);
  }, [refetch, runtime]);
}
