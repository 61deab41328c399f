import type { ShareSnapshot } from '@tidelle/api-client';
import { buildSharedPrediction } from '@tidelle/core';
import { inArray } from 'drizzle-orm';

import type { Queries } from '../../database/LocalDatabase';
import { readLocalValue } from '../../database/localValues';
import { listCycles } from '../../database/repositories/cycleRepository';
import { readProfile } from '../../database/repositories/profileRepository';
import { SYNC_CURSOR } from '../../database/repositories/syncRepository';
import { recordVersions } from '../../database/schema';

interface VersionedSnapshot {
  snapshot: ShareSnapshot;
  /** Changes exactly when the server needs a new snapshot. */
  fingerprint: string;
}

export async function readShareSnapshot(
  queries: Queries,
  timeZone: string,
): Promise<VersionedSnapshot> {
  const { typicalCycleLength, pausedSince, hideFertileDays } = await readProfile(queries);
  const history = { cycles: await listCycles(queries), typicalCycleLength, pausedSince };
  const prediction = buildSharedPrediction(history, hideFertileDays);
  const syncCursor = (await readLocalValue(queries, SYNC_CURSOR)) ?? '';
  // Any newer cycle or profile record outdates the server's snapshot, even with an equal prediction.
  const versions = await queries
    .select({ mutationId: recordVersions.mutationId, status: recordVersions.status })
    .from(recordVersions)
    .where(inArray(recordVersions.entity, ['cycle', 'profile']));
  return {
    snapshot: { syncCursor, timeZone, prediction },
    fingerprint: JSON.stringify([timeZone, prediction, versions]),
  };
}
