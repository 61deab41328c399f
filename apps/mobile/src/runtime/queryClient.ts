import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { RecordKey } from '../database/RecordEditor';
import { getErrorMessage } from '../i18n/errorMessages';
import { showToast } from '../services/feedback/toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOnRecord?: (key: RecordKey) => boolean };
    mutationMeta: {
      /** The caller displays the error, so no toast is shown while it is mounted. */
      hasInlineError?: boolean;
    };
  }
}

/** Reports each failure in a toast, unless its caller is still mounted and displays it. */
function createMutationCache(): MutationCache {
  const unobservedMutations = new WeakSet<object>();
  const mutationCache = new MutationCache({
    onError(error, _variables, _context, mutation) {
      if (!mutation.meta?.hasInlineError || unobservedMutations.has(mutation))
        showToast({ message: getErrorMessage(error), kind: 'error' });
    },
  });
  mutationCache.subscribe((event) => {
    if (event.type === 'observerAdded') unobservedMutations.delete(event.mutation);
    if (event.type === 'observerRemoved') unobservedMutations.add(event.mutation);
  });
  return mutationCache;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // With networkMode 'always', local queries run offline and requests fail instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: createMutationCache(),
  });
}

/** Refetches the local queries that depend on a record in `keys`. */
export function invalidateRecordQueries(
  queryClient: QueryClient,
  keys: readonly RecordKey[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.dependsOnRecord !== undefined && keys.some(meta.dependsOnRecord),
  });
}
