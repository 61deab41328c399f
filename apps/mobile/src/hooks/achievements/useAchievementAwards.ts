import { ACHIEVEMENT_CODES, type AchievementCode } from '@tidelle/core';
import { useCallback, useEffect, useState } from 'react';

import type { RecordKey } from '../../database/RecordEditor';
import { awardAchievements } from '../../database/repositories/achievementRepository';
import type { Runtime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Resolves to the codes that were awarded. */
async function evaluateChanges({ clock, records }: Runtime, keys: readonly RecordKey[]) {
  if (keys.every(({ entity }) => entity === 'achievement' || entity === 'profile')) return [];
  const changes = await records
    .edit((editor) => awardAchievements(editor, keys, clock.getNow()))
    // The edit is already stored, and the next edit repeats a failed evaluation.
    .catch(() => []);
  return ACHIEVEMENT_CODES.filter((code) => changes.some(({ id }) => id === code));
}

/** Awards achievements as records change, and queues those that a local edit earned. */
export function useAchievementAwards() {
  const runtime = useRuntime();
  const [queuedCodes, setQueuedCodes] = useState<AchievementCode[]>([]);

  useEffect(() => {
    const pulledPages: (readonly RecordKey[])[] = [];

    async function evaluateLocalEdit(keys: readonly RecordKey[]) {
      const awardedCodes = await evaluateChanges(runtime, keys);
      if (awardedCodes.length > 0) setQueuedCodes((codes) => [...codes, ...awardedCodes]);
    }

    const unsubscribeRecords = runtime.records.subscribe((keys, origin) => {
      if (origin === 'local') void evaluateLocalEdit(keys);
      else pulledPages.push(keys);
    });
    // Records of two devices can reach a target together. Evaluation waits for the whole pull,
    // because a later page may hold the achievement itself.
    const unsubscribeSync = runtime.sync.store.subscribe(({ lastSyncedAt }, previousState) => {
      if (lastSyncedAt === previousState.lastSyncedAt) return;
      const pulledKeys = pulledPages.splice(0).flat();
      if (lastSyncedAt !== null) void evaluateChanges(runtime, pulledKeys);
    });
    return () => {
      unsubscribeRecords();
      unsubscribeSync();
    };
  }, [runtime]);

  const dismissAward = useCallback(() => setQueuedCodes((codes) => codes.slice(1)), []);
  return { awardedCode: queuedCodes[0], dismissAward };
}
