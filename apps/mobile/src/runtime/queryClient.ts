import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { RecordKey } from '../database/RecordEditor';
import { getErrorMessage } from '../i18n/errorMessages';
import { showToast } from '../services/feedback/toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOnRecord?: (key: RecordKey) => boolean };
    mutationMeta: {
      /** The caller displays the error, so no toast is shown. */
      hasInlineError?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // With networkMode 'always', local queries run offline and requests fail instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError)
          showToast({ message: getErrorMessage(error), kind: 'error' });
      },
    }),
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
