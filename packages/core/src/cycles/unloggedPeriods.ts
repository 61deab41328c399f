import { addDays, type LocalDate } from '../dates/localDate';
import { calculateMedian } from '../statistics/statistics';
import {
  DEFAULT_CYCLE_LENGTH,
  hasValidLength,
  measureCycles,
  MIN_LEARNED_LENGTH_COUNT,
  RECENT_LENGTH_COUNT,
} from './cycleLengths';
import type { CycleHistory } from './types';

const UNLOGGED_PERIOD_RATIO = 1.6;

export interface UnloggedPeriod {
  cycleStartDate: LocalDate;
  suggestedStartDate: LocalDate;
}

/** Returns the unreviewed cycles that are long enough to contain an unlogged period. */
export function findUnloggedPeriods(history: CycleHistory): UnloggedPeriod[] {
  const unloggedPeriods: UnloggedPeriod[] = [];
  const previousLengths: number[] = [];
  for (const cycle of measureCycles(history.cycles)) {
    if (cycle.cycleLength === null || cycle.excluded) continue;
    const expectedLength =
      previousLengths.length < MIN_LEARNED_LENGTH_COUNT
        ? (history.typicalCycleLength ?? DEFAULT_CYCLE_LENGTH)
        : calculateMedian(previousLengths.slice(-RECENT_LENGTH_COUNT));
    if (!cycle.lengthConfirmed && cycle.cycleLength / expectedLength >= UNLOGGED_PERIOD_RATIO) {
      unloggedPeriods.push({
        cycleStartDate: cycle.startDate,
        suggestedStartDate: addDays(cycle.startDate, Math.round(cycle.cycleLength / 2)),
      });
    }
    if (hasValidLength(cycle)) previousLengths.push(cycle.cycleLength);
  }
  return unloggedPeriods;
}
