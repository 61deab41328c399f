import {
  estimatePeriodLength,
  getDisplayedPeriodLength,
  getRecentLengths,
  listPeriodLengths,
  measureCycles,
  predictCycleLength,
  RECENT_LENGTH_COUNT,
  type Cycle,
  type CycleHistory,
} from '../cycles';
import { toDayNumber } from '../dates/localDate';

/** The prediction for the newest of some cycles, and the state that the next prediction needs. */
export interface CycleEstimate {
  cycle: Cycle;
  startDayNumber: number;
  cycleLength: number;
  periodLength: number;
  /** The period length that was predicted when the cycle began. */
  initialPeriodLength: number;
  forecastPeriodLength: number;
  recentLengths: number[];
  earlierPeriodLengths: number[];
}

/** With `previous`, `newCycles` must start after every cycle that `previous` was derived from. */
function estimateCycle(
  newCycles: readonly Cycle[],
  typicalLength: number | null,
  previous?: CycleEstimate,
): CycleEstimate | null {
  const finishedCycles = measureCycles(previous ? [previous.cycle].concat(newCycles) : newCycles);
  const cycle = finishedCycles.pop();
  if (!cycle) return null;
  const recentLengths = (previous?.recentLengths ?? [])
    .concat(getRecentLengths(finishedCycles))
    .slice(-RECENT_LENGTH_COUNT);
  const earlierPeriodLengths = (previous?.earlierPeriodLengths ?? []).concat(
    listPeriodLengths(finishedCycles),
  );
  const forecastPeriodLength = estimatePeriodLength(
    earlierPeriodLengths.concat(listPeriodLengths([cycle])),
  );
  return {
    cycle,
    startDayNumber: toDayNumber(cycle.startDate),
    cycleLength: predictCycleLength(recentLengths, typicalLength),
    periodLength: getDisplayedPeriodLength(cycle, forecastPeriodLength),
    initialPeriodLength: estimatePeriodLength(earlierPeriodLengths),
    forecastPeriodLength,
    recentLengths,
    earlierPeriodLengths,
  };
}

/**
 * Returns a function that gives the estimate from the cycles logged by a day, or `null` before the
 * first one. Estimates are cached, and ascending days extend the previous estimate.
 */
export function createEstimateLookup({
  cycles,
  typicalCycleLength,
}: CycleHistory): (dayNumber: number) => CycleEstimate | null {
  const logs = cycles
    .map((cycle) => {
      const startDayNumber = toDayNumber(cycle.startDate);
      const loggedDayNumber = cycle.loggedOn ? toDayNumber(cycle.loggedOn) : startDayNumber;
      return { cycle, startDayNumber, knownFrom: Math.max(startDayNumber, loggedDayNumber) };
    })
    .sort((left, right) => left.knownFrom - right.knownFrom);
  const estimatesByLogCount: (CycleEstimate | null)[] = [];
  let logCount = 0;
  let firstDayNumber = -Infinity;
  let nextLogDayNumber = logs[0]?.knownFrom ?? Infinity;

  function estimateKnownCycles(): CycleEstimate | null {
    const previous = estimatesByLogCount[logCount - 1];
    const [previousLog, newLog] = logs.slice(logCount - 2, logCount);
    // No cycle is known before its start, so such a new cycle starts after all known ones.
    if (previous && previousLog && newLog && newLog.startDayNumber > previousLog.knownFrom) {
      return estimateCycle([newLog.cycle], typicalCycleLength, previous);
    }
    const knownCycles = logs.slice(0, logCount).map(({ cycle }) => cycle);
    return estimateCycle(knownCycles, typicalCycleLength);
  }

  return (dayNumber) => {
    while (dayNumber < firstDayNumber || dayNumber >= nextLogDayNumber) {
      logCount += dayNumber < firstDayNumber ? -1 : 1;
      firstDayNumber = logs[logCount - 1]?.knownFrom ?? -Infinity;
      nextLogDayNumber = logs[logCount]?.knownFrom ?? Infinity;
    }
    return (estimatesByLogCount[logCount] ??= estimateKnownCycles());
  };
}
