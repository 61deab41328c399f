import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { createRefreshQuery, UNCONFIRMED_RECEIPT } from '../../services/billing/subscriptionCache';
import { useSession } from '../auth/useSession';
import { useLocalValue } from '../useLocalQuery';

/** `pending` awaits the store; `unconfirmed` is paid and awaits the server. */
export type IncompletePurchase = 'pending' | 'unconfirmed';

/** Refreshes the cached subscription on mount, on foreground and on reconnect. */
export function useSubscriptionRefresh() {
  const { data, error, isFetching, isLoading, refetch } = useQuery({
    ...createRefreshQuery(useRuntime()),
    enabled: useSession().token !== null,
  });
  const { data: unconfirmedReceipt } = useLocalValue(UNCONFIRMED_RECEIPT);

  let incompletePurchase: IncompletePurchase | undefined;
  if (unconfirmedReceipt) incompletePurchase = 'unconfirmed';
  else if (data?.hasPendingPurchase) incompletePurchase = 'pending';

  return { incompletePurchase, error, isFetching, isLoading, refetch };
}
