import type { PushResult, SyncRecord } from '@tidelle/api-client';
import { and, count, eq, inArray } from 'drizzle-orm';

import { groupByEntity } from '../entities';
import type { Queries } from '../LocalDatabase';
import type { LocalValue } from '../localValues';
import { buildInCondition, readPayloads, readVersions, writeRecords } from '../recordTables';
import { recordVersions } from '../schema';

type Version = Pick<SyncRecord, 'updatedAt' | 'mutationId'>;

export const SYNC_CURSOR: LocalValue<string | null> = { key: 'syncCursor', defaultValue: null };
/** Epoch milliseconds; `null` until the first pull has finished. */
export const LAST_SYNCED_AT: LocalValue<number | null> = {
  key: 'lastSyncedAt',
  defaultValue: null,
};

function isNewerVersion(version: Version, other: Version | undefined): boolean {
  if (!other) return true;
  return version.updatedAt === other.updatedAt
    ? version.mutationId > other.mutationId
    : version.updatedAt > other.updatedAt;
}

export async function listPendingRecords(queries: Queries, limit: number): Promise<SyncRecord[]> {
  const versions = await queries
    .select()
    .from(recordVersions)
    .where(eq(recordVersions.status, 'pending'))
    .limit(limit);
  const records: SyncRecord[] = [];
  for (const [entity, entityVersions] of groupByEntity(versions)) {
    const payloads = await readPayloads(
      queries,
      entity,
      entityVersions.map(({ id }) => id),
    );
    for (const { id, updatedAt, mutationId } of entityVersions) {
      records.push({ entity, id, updatedAt, mutationId, payload: payloads.get(id) });
    }
  }
  return records;
}

/** Stores and returns the records that are newer than their local versions. */
export async function applyRemoteRecords(
  queries: Queries,
  records: readonly SyncRecord[],
): Promise<SyncRecord[]> {
  const appliedRecords: SyncRecord[] = [];
  for (const [entity, entityRecords] of groupByEntity(records)) {
    const versions = await readVersions(
      queries,
      entity,
      entityRecords.map(({ id }) => id),
    );
    const newerRecords = entityRecords.filter((record) =>
      isNewerVersion(record, versions.get(record.id)),
    );
    await writeRecords(queries, entity, newerRecords, 'synced');
    appliedRecords.push(...newerRecords);
  }
  return appliedRecords;
}

/** Matches by mutationId, so a record edited during the request stays pending. */
async function acknowledgeRecords(
  queries: Queries,
  records: readonly SyncRecord[],
  rejectionCode: string | null,
): Promise<void> {
  for (const [entity, entityRecords] of groupByEntity(records)) {
    const ids = entityRecords.map(({ id }) => id);
    const mutationIds = entityRecords.map(({ mutationId }) => mutationId);
    await queries
      .update(recordVersions)
      .set({ status: rejectionCode === null ? 'synced' : 'rejected', rejectionCode })
      .where(
        and(
          eq(recordVersions.entity, entity),
          buildInCondition(recordVersions.id, ids),
          buildInCondition(recordVersions.mutationId, mutationIds),
        ),
      );
  }
}

/** Stores the result of each pushed record and returns the winners that replaced local data. */
export async function applyPushResults(
  queries: Queries,
  records: readonly SyncRecord[],
  results: readonly PushResult[],
): Promise<SyncRecord[]> {
  if (results.length !== records.length) {
    throw new Error(`push returned ${results.length} results for ${records.length} records`);
  }
  for (const code of new Set(results.map((result) => result.code))) {
    const matchingRecords = records.filter((_record, index) => results[index]?.code === code);
    await acknowledgeRecords(queries, matchingRecords, code ?? null);
  }
  return applyRemoteRecords(
    queries,
    results.flatMap(({ winner }) => winner ?? []),
  );
}

/** Marks every record with `status` as pending again. */
export async function requeueRecords(
  queries: Queries,
  status: 'synced' | 'rejected',
): Promise<void> {
  await queries
    .update(recordVersions)
    .set({ status: 'pending', rejectionCode: null })
    .where(eq(recordVersions.status, status));
}

export async function countUnsyncedRecords(queries: Queries) {
  const rows = await queries
    .select({ status: recordVersions.status, recordCount: count() })
    .from(recordVersions)
    .where(inArray(recordVersions.status, ['pending', 'rejected']))
    .groupBy(recordVersions.status);
  const getCount = (status: string) => rows.find((row) => row.status === status)?.recordCount ?? 0;
  return { pendingCount: getCount('pending'), rejectedCount: getCount('rejected') };
}

export function listRejectedRecords(queries: Queries) {
  return queries.select().from(recordVersions).where(eq(recordVersions.status, 'rejected'));
}
