import {
  addDays,
  breaksStreak,
  calculateStreak,
  getHabitDays,
  getHabitStartDate,
  isHabitArchived,
  type DateRange,
  type Habit,
  type HabitDay,
  type LocalDate,
} from '@tidelle/core';

import type { Queries } from '../LocalDatabase';
import { readCheckedDays } from './habitCheckRepository';
import { listHabits, readPhaseTimeline } from './habitRepository';

const INITIAL_LOOKBACK_DAYS = 32;
const LOOKBACK_GROWTH_FACTOR = 4;

/**
 * Returns, by habit id, the days of `range` and enough earlier days to hold its first streak whole.
 * The lookback grows only for a habit whose streak fills it, so the cost follows the length of the
 * streaks and not of the history.
 */
export async function readStreakDays(
  queries: Queries,
  habits: readonly Habit[],
  range: DateRange,
  today: LocalDate,
): Promise<Map<string, HabitDay[]>> {
  const daysByHabit = new Map<string, HabitDay[]>();
  if (habits.length === 0) return daysByHabit;
  const timeline = await readPhaseTimeline(queries, today);
  let pendingHabits = habits;
  let lookbackDays = INITIAL_LOOKBACK_DAYS;

  while (pendingHabits.length > 0) {
    const readRange = { ...range, startDate: addDays(range.startDate, -lookbackDays) };
    const habitIds = pendingHabits.map(({ id }) => id);
    const checkedDays = await readCheckedDays(queries, readRange, habitIds);
    for (const habit of pendingHabits) {
      const days = getHabitDays(habit, checkedDays[habit.id] ?? [], readRange, timeline);
      const includesCreation = readRange.startDate <= getHabitStartDate(habit);
      if (includesCreation || days.slice(0, lookbackDays).some(breaksStreak))
        daysByHabit.set(habit.id, days);
    }
    pendingHabits = pendingHabits.filter(({ id }) => !daysByHabit.has(id));
    lookbackDays *= LOOKBACK_GROWTH_FACTOR;
  }
  return daysByHabit;
}

/** Returns each active habit's streak on `date`, by habit id. */
export async function readStreaks(
  queries: Queries,
  date: LocalDate,
  today: LocalDate,
): Promise<Record<string, number>> {
  const habits = (await listHabits(queries)).filter((habit) => !isHabitArchived(habit));
  const range = { startDate: date, endDate: date };
  const daysByHabit = await readStreakDays(queries, habits, range, today);
  return Object.fromEntries(
    [...daysByHabit].map(([habitId, days]) => [habitId, calculateStreak(days)]),
  );
}
