import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { calculateMean } from '../statistics/statistics';
import type { Cycle, Period } from './types';

/** A period without an end counts as in progress for this many days. */
export const OPEN_PERIOD_DAYS = 10;

const DEFAULT_PERIOD_LENGTH = 5;

/** Returns the 1-based day of `date` in the cycle that begins on `startDate`. */
export function getCycleDay(startDate: LocalDate, date: LocalDate): number {
  return countDaysBetween(startDate, date) + 1;
}

export function getLoggedPeriodLength({ startDate, endDate }: Period): number | null {
  return endDate === null ? null : getCycleDay(startDate, endDate);
}

/** Omits the periods without an end. */
export function listPeriodLengths(periods: readonly Period[]): number[] {
  return periods.map(getLoggedPeriodLength).filter((length) => length !== null);
}

export function estimatePeriodLength(lengths: readonly number[]): number {
  return lengths.length === 0 ? DEFAULT_PERIOD_LENGTH : Math.round(calculateMean(lengths));
}

export function calculatePeriodLength(periods: readonly Period[]): number {
  return estimatePeriodLength(listPeriodLengths(periods));
}

/** Returns the logged length; without one, `meanLength` extended to the last bleeding day. */
export function getDisplayedPeriodLength(cycle: Cycle, meanLength: number): number {
  const { startDate, lastBleedingDate } = cycle;
  const lastBleedingDay = lastBleedingDate ? getCycleDay(startDate, lastBleedingDate) : 1;
  return getLoggedPeriodLength(cycle) ?? Math.max(meanLength, lastBleedingDay);
}

export function isPeriodOpen(period: Period, date: LocalDate): boolean {
  return period.endDate === null && getCycleDay(period.startDate, date) <= OPEN_PERIOD_DAYS;
}

export function isPeriodEndMissing(period: Period, today: LocalDate): boolean {
  return period.endDate === null && !isPeriodOpen(period, today);
}
