import { RECENT_LENGTH_COUNT } from '../cycles';
import { calculateMean, calculateStandardDeviation } from '../statistics/statistics';
import { isCountedCycle, type CycleSummary } from './cycleSummaries';

export interface LengthStatistics {
  count: number;
  mean: number;
  minimum: number;
  maximum: number;
  /** The sample standard deviation, or `null` for a single length. */
  standardDeviation: number | null;
}

/** A field is `null` when no length is available for it. */
export interface CycleStatistics {
  cycleLength: LengthStatistics | null;
  periodLength: LengthStatistics | null;
}

function calculateLengthStatistics(lengths: readonly number[]): LengthStatistics | null {
  if (lengths.length === 0) return null;
  return {
    count: lengths.length,
    mean: calculateMean(lengths),
    minimum: Math.min(...lengths),
    maximum: Math.max(...lengths),
    standardDeviation: lengths.length > 1 ? calculateStandardDeviation(lengths) : null,
  };
}

export function calculateCycleStatistics(cycles: readonly CycleSummary[]): CycleStatistics {
  const cycleLengths = cycles.filter(isCountedCycle).map((cycle) => cycle.dayCount);
  const periodLengths = cycles
    .filter((cycle) => cycle.exclusion === null)
    .flatMap((cycle) => cycle.loggedPeriodLength ?? []);
  return {
    cycleLength: calculateLengthStatistics(cycleLengths),
    periodLength: calculateLengthStatistics(periodLengths),
  };
}

/** Returns the cycles that predictions learn from, followed by the current cycle. */
export function selectRecentCycles(cycles: readonly CycleSummary[]): CycleSummary[] {
  return [
    ...cycles.filter(isCountedCycle).slice(-RECENT_LENGTH_COUNT),
    ...cycles.filter((cycle) => cycle.isCurrent),
  ];
}
