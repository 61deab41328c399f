import {
  addDays,
  countDaysBetween,
  getWeekday,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { getHabitStartDate } from './schedule';
import type { Habit } from './types';

/** Returns the seven weekdays from `weekStart`, where 0 is Sunday. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: 7 }, (_value, index) => (weekStart + index) % 7);
}

export function getWeekRange(date: LocalDate, weekStart: number): DateRange {
  const startDate = addDays(date, -((getWeekday(toDayNumber(date)) - weekStart + 7) % 7));
  return { startDate, endDate: addDays(startDate, 6) };
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns the page of `weekCount` weeks that contains `date`. The last page ends with this week. */
export function getWeekPage(
  date: LocalDate,
  today: LocalDate,
  weekStart: number,
  weekCount: number,
): DateRange {
  const dayCount = weekCount * 7;
  const lastDate = getWeekRange(today, weekStart).endDate;
  const pageIndex = Math.floor(countDaysBetween(date, lastDate) / dayCount);
  return getTrailingRange(addDays(lastDate, -pageIndex * dayCount), dayCount);
}

/** Limits `date` to the days that can be checked: from the habit's creation through `today`. */
export function clampHabitDate(habit: Habit, date: LocalDate, today: LocalDate): LocalDate {
  const startDate = getHabitStartDate(habit);
  const laterDate = date < startDate ? startDate : date;
  return laterDate > today ? today : laterDate;
}
