import { getPhase, type CycleHistory, type Phase } from '../cycles';
import { toDayNumber, type DateRange, type LocalDate } from '../dates/localDate';
import { createEstimateLookup, type CycleEstimate } from './cycleEstimates';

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
  const wasPeriodPredicted = elapsedDays < cycle.initialPeriodLength;
  const isRevised = (phase === 'menstruation') !== wasPeriodPredicted;
  return { phase, cycleStartDayNumber, isRevised };
}

/**
 * A past day has the phase that was predicted from the cycles logged by that day. A future day
 * follows the forecast, or stays luteal while the period is late.
 */
export function createPhaseTimeline(
  history: CycleHistory,
  pastPauses: readonly DateRange[],
  today: LocalDate,
): PhaseTimeline {
  const todayNumber = toDayNumber(today);
  const pauses = pastPauses.map(({ startDate, endDate }) => ({
    firstDayNumber: toDayNumber(startDate),
    lastDayNumber: toDayNumber(endDate),
  }));
  const pausedSinceNumber = history.pausedSince ? toDayNumber(history.pausedSince) : Infinity;
  // A habit without a phase filter needs no estimate.
  let findEstimate: ReturnType<typeof createEstimateLookup> | undefined;

  function isInPastPause(dayNumber: number): boolean {
    return pauses.some(
      ({ firstDayNumber, lastDayNumber }) =>
        firstDayNumber <= dayNumber && dayNumber <= lastDayNumber,
    );
  }

  return {
    today,
    todayNumber,
    getPhaseDay(dayNumber) {
      if (dayNumber >= pausedSinceNumber) return null;
      if (pauses.length > 0 && isInPastPause(dayNumber)) return null;
      findEstimate ??= createEstimateLookup(history);
      const estimate = findEstimate(dayNumber);
      return estimate && calculatePhaseDay(estimate, dayNumber, todayNumber);
    },
  };
}
