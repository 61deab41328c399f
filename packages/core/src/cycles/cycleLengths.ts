import { countDaysBetween } from '../dates/localDate';
import { normalizeCycles } from './normalizeCycles';
import type { Cycle } from './types';

export const MIN_CYCLE_LENGTH = 18;
export const MAX_CYCLE_LENGTH = 60;
export const MAX_TYPICAL_CYCLE_LENGTH = 90;
export const DEFAULT_CYCLE_LENGTH = 28;
/** With fewer valid lengths than this, the typical length applies. */
export const MIN_LEARNED_LENGTH_COUNT = 2;
export const RECENT_LENGTH_COUNT = 6;

export interface MeasuredCycle extends Cycle {
  /** Days until the next start, or `null` for the current cycle. */
  cycleLength: number | null;
}

/** Normalizes `cycles` and adds each one's length. */
export function measureCycles(cycles: readonly Cycle[]): MeasuredCycle[] {
  return normalizeCycles(cycles).map((cycle, index, normalizedCycles) => {
    const next = normalizedCycles[index + 1];
    return {
      ...cycle,
      cycleLength: next ? countDaysBetween(cycle.startDate, next.startDate) : null,
    };
  });
}

export function hasValidLength(
  cycle: MeasuredCycle,
): cycle is MeasuredCycle & { cycleLength: number } {
  const { cycleLength, excluded } = cycle;
  return (
    !excluded &&
    cycleLength !== null &&
    cycleLength >= MIN_CYCLE_LENGTH &&
    cycleLength <= MAX_CYCLE_LENGTH
  );
}

/** Returns the last valid lengths, oldest first. */
export function getRecentLengths(cycles: readonly MeasuredCycle[]): number[] {
  return cycles
    .filter(hasValidLength)
    .slice(-RECENT_LENGTH_COUNT)
    .map((cycle) => cycle.cycleLength);
}
