import {
  getDisplayedPeriodLength,
  getPhase,
  calculatePeriodLength,
  normalizeCycles,
  predictCycle,
  type Cycle,
  type CycleHistory,
  type Phase,
} from '../cycles';
import { toDayNumber, type DateRange, type LocalDate } from '../dates/localDate';

export interface PhaseDay {
  /** A late day is `'luteal'`. */
  phase: Phase;
  cycleStartDayNumber: number;
  /** The day lies between the predicted and the logged period end, so its phase may have changed. */
  isRevised: boolean;
}

export interface PhaseTimeline {
  today: LocalDate;
  todayNumber: number;
  /** Returns `null` during a pause and before the first cycle was logged. */
  getPhaseDay(dayNumber: number): PhaseDay | null;
}

interface CycleEstimate {
  startDayNumber: number;
  cycleLength: number;
  periodLength: number;
  /** The period length that was predicted when the cycle began. */
  initialPeriodLength: number;
  forecastPeriodLength: number;
}

function estimateCycle(history: CycleHistory, knownCycles: Cycle[]): CycleEstimate | null {
  const cycles = normalizeCycles(knownCycles);
  const cycle = cycles.at(-1);
  const prediction = predictCycle({ ...history, cycles, pausedSince: null });
  if (!cycle || !prediction) return null;
  return {
    startDayNumber: toDayNumber(cycle.startDate),
    cycleLength: prediction.cycleLength,
    periodLength: getDisplayedPeriodLength(cycle, prediction.periodLength),
    initialPeriodLength: calculatePeriodLength(cycles.slice(0, -1)),
    forecastPeriodLength: prediction.periodLength,
  };
}

function calculatePhaseDay(cycle: CycleEstimate, dayNumber: number, todayNumber: number): PhaseDay {
  const { startDayNumber: cycleStartDayNumber, cycleLength } = cycle;
  const elapsedDays = dayNumber - cycleStartDayNumber;
  const isForecast = dayNumber > todayNumber && todayNumber <= cycleStartDayNumber + cycleLength;
  if (isForecast && elapsedDays >= cycleLength) {
    const dayOffset = elapsedDays % cycleLength;
    const phase = getPhase(dayOffset + 1, cycleLength, cycle.forecastPeriodLength);
    return { phase, cycleStartDayNumber: dayNumber - dayOffset, isRevised: false };
  }
  if (elapsedDays > cycleLength) return { phase: 'luteal', cycleStartDayNumber, isRevised: false };
  const phase = getPhase(elapsedDays + 1, cycleLength, cycle.periodLength);
  const initialPhase = getPhase(elapsedDays + 1, cycleLength, cycle.initialPeriodLength);
  return { phase, cycleStartDayNumber, isRevised: phase !== initialPhase };
}

/**
 * A past day has the phase that was predicted from the cycles logged by that day. A future day
 * follows the forecast, or stays luteal while the period is late. Results are cached.
 */
export function createPhaseTimeline(
  history: CycleHistory,
  pastPauses: readonly DateRange[],
  today: LocalDate,
): PhaseTimeline {
  const todayNumber = toDayNumber(today);
  const pauses = pastPauses.map(({ startDate, endDate }) => ({
    first: toDayNumber(startDate),
    last: toDayNumber(endDate),
  }));
  if (history.pausedSince !== null)
    pauses.push({ first: toDayNumber(history.pausedSince), last: Infinity });
  const logs = history.cycles
    .map((cycle) => ({
      cycle,
      knownFrom: Math.max(
        toDayNumber(cycle.startDate),
        toDayNumber(cycle.loggedOn ?? cycle.startDate),
      ),
    }))
    .sort((left, right) => left.knownFrom - right.knownFrom);
  const estimates = new Map<number, CycleEstimate | null>();
  const phaseDays = new Map<number, PhaseDay | null>();

  function findPhaseDay(dayNumber: number): PhaseDay | null {
    if (pauses.some(({ first, last }) => first <= dayNumber && dayNumber <= last)) return null;
    const logCount = logs.findLastIndex(({ knownFrom }) => knownFrom <= dayNumber) + 1;
    if (!estimates.has(logCount)) {
      const knownCycles = logs.slice(0, logCount).map(({ cycle }) => cycle);
      estimates.set(logCount, estimateCycle(history, knownCycles));
    }
    const estimate = estimates.get(logCount);
    return estimate ? calculatePhaseDay(estimate, dayNumber, todayNumber) : null;
  }

  return {
    today,
    todayNumber,
    getPhaseDay(dayNumber) {
      if (!phaseDays.has(dayNumber)) phaseDays.set(dayNumber, findPhaseDay(dayNumber));
      return phaseDays.get(dayNumber) ?? null;
    },
  };
}
