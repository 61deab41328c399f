import type { SyncEntity, SyncRecord } from '@tidelle/api-client';
import { and, eq, getTableColumns, sql, type Column, type SQL, type Table } from 'drizzle-orm';

import { ENTITY_TABLES, type Payloads } from './entities';
import type { Queries } from './LocalDatabase';
import { recordVersions } from './schema';

// Lists are bound as one JSON parameter, so no statement reaches SQLite's parameter limit.
export function buildInCondition(column: Column, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

async function replaceRows(queries: Queries, table: Table, rows: readonly object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
  const columnValues = sql.raw(columns.map(([property]) => `value ->> '${property}'`).join());
  await queries.values(sql`
    INSERT OR REPLACE INTO ${table} (${columnNames})
    SELECT ${columnValues} FROM json_each(${JSON.stringify(rows)})`);
}

/** Returns payloads by record id: those of `ids`, or all of them when `ids` is omitted. */
export async function readPayloads<Entity extends SyncEntity>(
  queries: Queries,
  entity: Entity,
  ids?: readonly string[],
): Promise<Map<string, Payloads[Entity]>> {
  const table: (typeof ENTITY_TABLES)[SyncEntity] = ENTITY_TABLES[entity];
  const rows = await queries
    .select()
    .from(table)
    .where(ids && buildInCondition(table.id, ids));
  return new Map(
    rows.map((row) => {
      const { id, ...columns } = row;
      // Only a habit's payload contains its record id.
      return [id, (entity === 'habit' ? row : columns) as Payloads[Entity]];
    }),
  );
}

export async function readVersions(queries: Queries, entity: SyncEntity, ids: readonly string[]) {
  const rows = await queries
    .select({
      id: recordVersions.id,
      updatedAt: recordVersions.updatedAt,
      mutationId: recordVersions.mutationId,
    })
    .from(recordVersions)
    .where(and(eq(recordVersions.entity, entity), buildInCondition(recordVersions.id, ids)));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Stores the version and the payload of each record, or deletes the payload for a tombstone. */
export async function writeRecords(
  queries: Queries,
  entity: SyncEntity,
  records: readonly SyncRecord[],
  status: 'pending' | 'synced',
): Promise<void> {
  if (records.length === 0) return;
  const table = ENTITY_TABLES[entity];
  const versions = records.map(({ id, updatedAt, mutationId }) => ({
    entity,
    id,
    updatedAt,
    mutationId,
    status,
  }));
  const rows = records.flatMap(({ id, payload }) => (payload ? [{ ...payload, id }] : []));
  const deletedIds = records.filter(({ payload }) => !payload).map(({ id }) => id);

  await replaceRows(queries, recordVersions, versions);
  if (rows.length > 0) await replaceRows(queries, table, rows);
  if (deletedIds.length > 0)
    await queries.delete(table).where(buildInCondition(table.id, deletedIds));
}
