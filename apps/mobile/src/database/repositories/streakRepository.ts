import {
  breaksStreak,
  calculateStreak,
  getHabitDays,
  getHabitStartDate,
  getTrailingRange,
  isHabitArchived,
  type Habit,
  type LocalDate,
} from '@tidelle/core';

import type { Queries } from '../LocalDatabase';
import { readCheckedDays } from './habitCheckRepository';
import { listHabits, readPhaseTimeline } from './habitRepository';

const INITIAL_WINDOW_DAYS = 32;
const WINDOW_GROWTH_FACTOR = 4;

/**
 * Returns each active habit's streak on `endDate`, by habit id. The window widens only for habits
 * whose streak fills it, so the cost follows the length of the streaks and not of the history.
 */
export async function readStreaks(
  queries: Queries,
  endDate: LocalDate,
  today: LocalDate,
): Promise<Record<string, number>> {
  let pendingHabits = (await listHabits(queries)).filter((habit) => !isHabitArchived(habit));
  if (pendingHabits.length === 0) return {};
  const timeline = await readPhaseTimeline(queries, today);
  const streaks: Record<string, number> = {};

  for (
    let dayCount = INITIAL_WINDOW_DAYS;
    pendingHabits.length > 0;
    dayCount *= WINDOW_GROWTH_FACTOR
  ) {
    const range = getTrailingRange(endDate, dayCount);
    const habitIds = pendingHabits.map(({ id }) => id);
    const checkedDays = await readCheckedDays(queries, range, habitIds);
    const unbrokenHabits: Habit[] = [];
    for (const habit of pendingHabits) {
      const days = getHabitDays(habit, checkedDays[habit.id] ?? [], range, timeline);
      streaks[habit.id] = calculateStreak(days);
      if (getHabitStartDate(habit) < range.startDate && !days.some(breaksStreak))
        unbrokenHabits.push(habit);
    }
    pendingHabits = unbrokenHabits;
  }
  return streaks;
}
