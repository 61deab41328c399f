import { createPhaseTimeline, type Habit, type LocalDate, type PhaseTimeline } from '@tidelle/core';

import type { Queries } from '../LocalDatabase';
import { habits } from '../schema';
import { listCycles } from './cycleRepository';
import { readCheckedDays } from './habitCheckRepository';
import { readProfile } from './profileRepository';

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
