import { useEffect } from 'react';
import { useStore } from 'zustand';

import { countUnsyncedRecords } from '../database/repositories/syncRepository';
import { useRuntime } from '../runtime/RuntimeContext';
import { useLocalQuery } from './useLocalQuery';

export function useSyncStatus() {
  const syncState = useStore(useRuntime().sync.store);
  const { data, refetch } = useLocalQuery({
    queryKey: ['unsyncedCounts'],
    read: countUnsyncedRecords,
    dependsOnRecord: () => true,
  });

  useEffect(() => {
    if (syncState.status !== 'syncing') void refetch();
  }, [refetch, syncState]);

  return { ...syncState, pendingCount: 0, rejectedCount: 0, ...data };
}
