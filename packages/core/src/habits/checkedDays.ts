import type { LocalDate } from '../dates/localDate';
import type { CheckedDay, CheckedDaysByHabit, HabitCheck } from './types';

export function getCheckIds(checkedDays: readonly CheckedDay[], date: LocalDate): string[] {
  return checkedDays.findLast((day) => day.date === date)?.checkIds ?? [];
}

/** Returns a copy of `checkedDaysByHabit` in which other habits keep their identity. */
export function applyHabitCheck(
  checkedDaysByHabit: CheckedDaysByHabit,
  { habitId, stepId, date, done }: HabitCheck,
): CheckedDaysByHabit {
  const days = checkedDaysByHabit[habitId] ?? [];
  const otherDays = days.filter((day) => day.date !== date);
  const otherIds = getCheckIds(days, date).filter((checkId) => checkId !== stepId);
  const checkIds = done ? [...otherIds, stepId] : otherIds;
  return { ...checkedDaysByHabit, [habitId]: [...otherDays, { date, checkIds }] };
}
