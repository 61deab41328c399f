import {
  applyHabitDraft,
  createPhaseTimeline,
  setHabitArchived,
  toHabitDraft,
  type Habit,
  type HabitDraft,
  type LocalDate,
  type PhaseTimeline,
} from '@tidelle/core';

import type { Queries } from '../LocalDatabase';
import type { RecordEditor } from '../RecordEditor';
import { readPayloads } from '../recordTables';
import { habits } from '../schema';
import { listCycles } from './cycleRepository';
import { deleteHabitChecks, readCheckedDays } from './habitCheckRepository';
import { readProfile } from './profileRepository';

interface HabitEdit {
  habitId: string;
  draft: HabitDraft;
  /** The fields of `draft` to apply when the habit is already stored. */
  changes?: Partial<HabitDraft>;
  now: Date;
}

/** Returns every habit, archived ones included, oldest first. */
export function listHabits(queries: Queries): Promise<Habit[]> {
  return queries.select().from(habits).orderBy(habits.createdAt, habits.id);
}

/** Returns the check ids on `date` by habit id. A habit without checks has no key. */
export async function readCheckIdsOnDate(
  queries: Queries,
  date: LocalDate,
): Promise<Record<string, string[]>> {
  const checkedDays = await readCheckedDays(queries, { startDate: date, endDate: date });
  return Object.fromEntries(
    Object.entries(checkedDays).map(([habitId, days]) => [
      habitId,
      days.flatMap((day) => day.checkIds),
    ]),
  );
}

export async function readPhaseTimeline(
  queries: Queries,
  today: LocalDate,
): Promise<PhaseTimeline> {
  const { typicalCycleLength, pausedSince, pastPauses } = await readProfile(queries);
  const cycles = await listCycles(queries);
  return createPhaseTimeline({ cycles, typicalCycleLength, pausedSince }, pastPauses, today);
}

async function readHabit(queries: Queries, habitId: string): Promise<Habit | undefined> {
  return (await readPayloads(queries, 'habit', [habitId])).get(habitId);
}

/** Updates the habit `habitId`, or creates it at `now` when it does not exist. */
export async function saveHabit(
  editor: RecordEditor,
  { habitId, draft, changes = draft, now }: HabitEdit,
  today: LocalDate,
): Promise<void> {
  const storedHabit = await readHabit(editor.queries, habitId);
  const habit = storedHabit ?? { id: habitId, createdAt: now.toISOString(), schedules: [] };
  const mergedDraft = storedHabit ? { ...toHabitDraft(storedHabit), ...changes } : draft;
  await editor.saveRecord('habit', applyHabitDraft(habit, mergedDraft, today));
}

export async function updateHabitArchived(
  editor: RecordEditor,
  { habitId, archived }: { habitId: string; archived: boolean },
  today: LocalDate,
): Promise<void> {
  const habit = await readHabit(editor.queries, habitId);
  if (habit) await editor.saveRecord('habit', setHabitArchived(habit, archived, today));
}

export async function deleteHabit(editor: RecordEditor, habitId: string): Promise<void> {
  await editor.deleteRecords('habit', [habitId]);
  await deleteHabitChecks(editor, habitId);
}
