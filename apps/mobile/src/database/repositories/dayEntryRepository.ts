import {
  isDayEntryEmpty,
  rankSymptoms,
  type DateRange,
  type DayEntry,
  type LocalDate,
} from '@tidelle/core';
import { between, desc, ne, sql } from 'drizzle-orm';

import type { Queries } from '../LocalDatabase';
import type { RecordEditor } from '../RecordEditor';
import { dayEntries } from '../schema';

const RANKED_ENTRY_COUNT = 365;

export function listDayEntries(
  queries: Queries,
  { startDate, endDate }: DateRange,
): Promise<DayEntry[]> {
  const { date, flow, mood, symptoms, note } = dayEntries;
  return queries
    .select({ date, flow, mood, symptoms, note })
    .from(dayEntries)
    .where(between(date, startDate, endDate))
    .orderBy(date);
}

/** Returns the dates that have an entry. SQLite aggregates them into one row. */
export async function readEntryDates(queries: Queries): Promise<Set<LocalDate>> {
  const [row] = await queries
    .select({ dates: sql<string>`json_group_array(${dayEntries.id})` })
    .from(dayEntries);
  return new Set(JSON.parse(row?.dates ?? '[]') as LocalDate[]);
}

export async function listRankedSymptoms(queries: Queries): Promise<string[]> {
  const { date, symptoms } = dayEntries;
  return rankSymptoms(
    await queries
      .select({ symptoms })
      .from(dayEntries)
      .where(ne(symptoms, []))
      .orderBy(desc(date))
      .limit(RANKED_ENTRY_COUNT),
  );
}

/** An empty `entry` deletes the stored one. */
export function saveDayEntry(editor: RecordEditor, entry: DayEntry): Promise<void> {
  return isDayEntryEmpty(entry)
    ? editor.deleteRecords('dayEntry', [entry.date])
    : editor.saveRecord('dayEntry', entry);
}
