import type { LocalDate } from '../dates/localDate';
import { MAX_CYCLE_LENGTH, measureCycles, MIN_LEARNED_LENGTH_COUNT } from './cycleLengths';
import { getCycleStatus } from './cycleStatus';
import { predictCycle } from './predictCycle';
import type { CycleHistory, Prediction } from './types';

const MEDICAL_ADVICE_DAYS = 90;

export type LateVariant =
  | 'medicalAdvice'
  | 'longCycles'
  | 'missingLog'
  | 'lowConfidence'
  | 'insideWindow'
  | 'outsideWindow';

export interface LateSituation {
  variant: LateVariant;
  daysLate: number;
  expectedDate: LocalDate;
}

/** Reports whether the prediction is short only because longer cycles are not learned. */
function hasUnlearnedLongCycles(history: CycleHistory, prediction: Prediction): boolean {
  const longCycles = measureCycles(history.cycles).filter(
    (cycle) => !cycle.excluded && (cycle.cycleLength ?? 0) > MAX_CYCLE_LENGTH,
  );
  return (
    prediction.lengthSource !== 'learned' &&
    prediction.cycleLength <= MAX_CYCLE_LENGTH &&
    longCycles.length >= MIN_LEARNED_LENGTH_COUNT
  );
}

function getLateVariant(
  history: CycleHistory,
  prediction: Prediction,
  cycleDay: number,
  today: LocalDate,
): LateVariant {
  if (cycleDay > MEDICAL_ADVICE_DAYS) return 'medicalAdvice';
  if (hasUnlearnedLongCycles(history, prediction)) return 'longCycles';
  if (cycleDay > MAX_CYCLE_LENGTH) return 'missingLog';
  if (prediction.confidence === 'low') return 'lowConfidence';
  return today <= prediction.latestStart ? 'insideWindow' : 'outsideWindow';
}

/** Returns `null` unless the period is late on `today`. */
export function getLateSituation(history: CycleHistory, today: LocalDate): LateSituation | null {
  const status = getCycleStatus(history, today);
  const prediction = predictCycle(history);
  if (status.kind !== 'late' || !prediction) return null;
  return {
    variant: getLateVariant(history, prediction, status.cycleDay, today),
    daysLate: status.daysLate,
    expectedDate: prediction.nextPeriodStart,
  };
}
