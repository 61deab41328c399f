import type { SyncEntity } from '@tidelle/api-client';
import { planImport, type AccountRecords, type LocalDate, type ParsedImport } from '@tidelle/core';

import type { Queries } from '../LocalDatabase';
import type { RecordEditor } from '../RecordEditor';
import { readPayloads } from '../recordTables';
import { readProfile, updateProfile } from './profileRepository';

/** Orders by record id, so equal accounts produce equal exports. */
async function listPayloads<Entity extends SyncEntity>(queries: Queries, entity: Entity) {
  return [...(await readPayloads(queries, entity))]
    .sort(([leftId], [rightId]) => (leftId < rightId ? -1 : 1))
    .map(([, payload]) => payload);
}

export async function readAccountRecords(queries: Queries): Promise<AccountRecords> {
  return {
    profile: await readProfile(queries),
    cycles: await listPayloads(queries, 'cycle'),
    dayEntries: await listPayloads(queries, 'dayEntry'),
    habits: await listPayloads(queries, 'habit'),
    habitChecks: await listPayloads(queries, 'habitCheck'),
    achievements: await listPayloads(queries, 'achievement'),
  };
}

/** Plans within the transaction, so a record that was synced after the preview is also kept. */
export async function importRecords(
  editor: RecordEditor,
  parsed: ParsedImport,
  today: LocalDate,
): Promise<void> {
  const plan = planImport(parsed, await readAccountRecords(editor.queries), today);
  await updateProfile(editor, plan.profileChanges);
  await editor.saveRecords('cycle', plan.cycles);
  await editor.saveRecords('dayEntry', plan.dayEntries);
  await editor.saveRecords('habit', plan.habits);
  await editor.saveRecords('habitCheck', plan.habitChecks);
  await editor.saveRecords('achievement', plan.achievements);
}
