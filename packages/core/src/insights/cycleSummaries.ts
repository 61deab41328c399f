import {
  calculatePeriodLength,
  getCycleDay,
  getDisplayedPeriodLength,
  getLoggedPeriodLength,
  hasValidLength,
  measureCycles,
  type Cycle,
  type MeasuredCycle,
} from '../cycles';
import { addDays, type LocalDate } from '../dates/localDate';

export interface CycleSummary {
  startDate: LocalDate;
  /** The day before the next start, or today for the current cycle. */
  lastDate: LocalDate;
  /** The cycle length, or the elapsed days of the current cycle. */
  dayCount: number;
  isCurrent: boolean;
  /** `null` when the period's end was not logged. */
  loggedPeriodLength: number | null;
  /** The logged length, or the estimate that Calendar displays without one. */
  displayedPeriodLength: number;
  /** The reason that statistics and patterns ignore the cycle. */
  exclusion: 'excluded' | 'outOfRange' | null;
}

function getExclusion(cycle: MeasuredCycle): CycleSummary['exclusion'] {
  if (cycle.excluded) return 'excluded';
  return cycle.cycleLength === null || hasValidLength(cycle) ? null : 'outOfRange';
}

/** Returns one summary per normalized cycle, oldest first. */
export function summarizeCycles(cycles: readonly Cycle[], today: LocalDate): CycleSummary[] {
  const measuredCycles = measureCycles(cycles);
  const meanPeriodLength = calculatePeriodLength(measuredCycles);
  return measuredCycles.map((cycle) => {
    // After travel to the west, the newest start can be one day after today.
    const dayCount = cycle.cycleLength ?? Math.max(1, getCycleDay(cycle.startDate, today));
    return {
      startDate: cycle.startDate,
      lastDate: addDays(cycle.startDate, dayCount - 1),
      dayCount,
      isCurrent: cycle.cycleLength === null,
      loggedPeriodLength: getLoggedPeriodLength(cycle),
      displayedPeriodLength: Math.min(dayCount, getDisplayedPeriodLength(cycle, meanPeriodLength)),
      exclusion: getExclusion(cycle),
    };
  });
}

/** Reports whether the cycle is complete and counts toward length statistics and patterns. */
export function isCountedCycle(cycle: CycleSummary): boolean {
  return !cycle.isCurrent && cycle.exclusion === null;
}
