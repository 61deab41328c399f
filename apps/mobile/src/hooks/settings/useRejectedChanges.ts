import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  listRejectedChanges,
  type RejectedChange,
} from '../../database/repositories/rejectedChangeRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useLocalQuery } from '../useLocalQuery';

export function useRejectedChanges(): RejectedChange[] {
  const syncState = useStore(useRuntime().sync.store);
  const { data: changes = [], refetch } = useLocalQuery({
    queryKey: ['rejectedChanges'],
    read: listRejectedChanges,
    dependsOnRecord: () => true,
  });

  // A push result changes a record's status without publishing a record change.
  useEffect(() => {
    if (syncState.status !== 'syncing') void refetch();
  }, [refetch, syncState]);

  return changes;
}
