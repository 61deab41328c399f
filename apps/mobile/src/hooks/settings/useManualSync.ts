import { useMutation } from '@tanstack/react-query';

import { requeueRecords } from '../../database/repositories/syncRepository';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Runs a sync that also sends the rejected records again. */
export function useManualSync() {
  const { database, sync } = useRuntime();
  return useMutation({
    async mutationFn() {
      await database.write((queries) => requeueRecords(queries, 'rejected'));
      await sync.runSync();
    },
  });
}
