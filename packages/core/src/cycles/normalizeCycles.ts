import { compareDates, countDaysBetween, type LocalDate } from '../dates/localDate';
import { OPEN_PERIOD_DAYS } from './periods';
import type { Cycle, Period } from './types';

/** Reports whether a start on `laterStartDate` belongs to `period`. */
export function continuesPeriod(period: Period, laterStartDate: LocalDate): boolean {
  return period.endDate === null
    ? countDaysBetween(period.startDate, laterStartDate) <= OPEN_PERIOD_DAYS
    : countDaysBetween(period.endDate, laterStartDate) <= 1;
}

function mergeEndDates(earlier: Period, later: Period): LocalDate | null {
  const isContained =
    earlier.endDate !== null && earlier.endDate >= (later.endDate ?? later.startDate);
  return isContained ? earlier.endDate : later.endDate;
}

/** Sorts `cycles` oldest first and merges rows that describe the same period. */
export function normalizeCycles(cycles: readonly Cycle[]): Cycle[] {
  const sortedCycles = [...cycles].sort((left, right) =>
    compareDates(left.startDate, right.startDate),
  );
  const normalizedCycles: Cycle[] = [];
  for (const cycle of sortedCycles) {
    const previous = normalizedCycles.at(-1);
    if (previous && continuesPeriod(previous, cycle.startDate)) {
      normalizedCycles[normalizedCycles.length - 1] = {
        ...previous,
        endDate: mergeEndDates(previous, cycle),
        excluded: previous.excluded || cycle.excluded,
      };
    } else {
      normalizedCycles.push(cycle);
    }
  }
  return normalizedCycles;
}
