import type { CheckedDay, CheckedDaysByHabit, DateRange, HabitCheck } from '@tidelle/core';
import { and, between, eq, inArray, sql } from 'drizzle-orm';

import type { Queries } from '../LocalDatabase';
import type { RecordEditor, RecordKey } from '../RecordEditor';
import { buildInCondition } from '../recordTables';
import { habitChecks, habits } from '../schema';

/**
 * Reads the checks of `habitIds`, or of every habit when it is omitted. SQLite aggregates them
 * into one row per habit, because the transfer of a row costs more than its lookup.
 */
export async function readCheckedDays(
  queries: Queries,
  { startDate, endDate }: DateRange,
  habitIds?: readonly string[],
): Promise<CheckedDaysByHabit> {
  const { habitId, stepId, date, done } = habitChecks;
  // The index begins with habit_id, so a date range without this condition scans the table.
  const habitCondition = habitIds
    ? buildInCondition(habitId, habitIds)
    : inArray(habitId, queries.select({ id: habits.id }).from(habits));
  const rows = await queries.values<[string, string]>(sql`
    SELECT habit_id, json_group_array(json_object('date', date, 'checkIds', json(check_ids)))
    FROM (
      SELECT ${habitId}, ${date}, json_group_array(${stepId}) AS check_ids
      FROM ${habitChecks}
      WHERE ${and(habitCondition, between(date, startDate, endDate), eq(done, true))}
      GROUP BY ${habitId}, ${date}
    )
    GROUP BY habit_id`);
  return Object.fromEntries(rows.map(([id, days]) => [id, JSON.parse(days) as CheckedDay[]]));
}

/** Returns `null` for a key of another entity. */
export function parseCheckKey({
  entity,
  id,
}: RecordKey): Pick<HabitCheck, 'habitId' | 'date'> | null {
  if (entity !== 'habitCheck') return null;
  return { habitId: id.slice(0, id.indexOf(':')), date: id.slice(id.lastIndexOf(':') + 1) };
}

export async function deleteHabitChecks(editor: RecordEditor, habitId: string): Promise<void> {
  const rows = await editor.queries
    .select({ id: habitChecks.id })
    .from(habitChecks)
    .where(eq(habitChecks.habitId, habitId));
  await editor.deleteRecords(
    'habitCheck',
    rows.map(({ id }) => id),
  );
}
