import { addDays } from '../dates/localDate';
import { calculateStandardDeviation, sumSquaredDeviations } from '../statistics/statistics';
import {
  DEFAULT_CYCLE_LENGTH,
  getRecentLengths,
  measureCycles,
  MIN_CYCLE_LENGTH,
  MIN_LEARNED_LENGTH_COUNT,
  RECENT_LENGTH_COUNT,
} from './cycleLengths';
import { calculatePeriodLength } from './periods';
import { getPhaseBoundaries } from './phases';
import type { Confidence, CycleHistory, Prediction } from './types';

const DEFAULT_HALF_WIDTH = 6;
const PRIOR_OBSERVATION_COUNT = 2;
const PRIOR_VARIATION_COEFFICIENT = 0.09;
const WINDOW_STANDARD_DEVIATIONS = 1.5;

interface LengthEstimate extends Pick<Prediction, 'cycleLength' | 'confidence' | 'lengthSource'> {
  halfWidth: number;
}

function calculateWeightedLength(lengths: readonly number[]): number {
  let weightedSum = 0;
  let weightSum = 0;
  lengths.forEach((length, index) => {
    const newerLengthCount = lengths.length - 1 - index;
    const weight = RECENT_LENGTH_COUNT - newerLengthCount;
    weightedSum += weight * length;
    weightSum += weight;
  });
  return Math.round(weightedSum / weightSum);
}

function getConfidence(lengths: readonly number[]): Confidence {
  const standardDeviation = calculateStandardDeviation(lengths);
  if (standardDeviation <= 2) return 'high';
  return standardDeviation <= 5 ? 'medium' : 'low';
}

/** The prior variance keeps the window from collapsing when a few lengths are equal. */
function calculateHalfWidth(lengths: readonly number[], cycleLength: number): number {
  const priorSquares = PRIOR_OBSERVATION_COUNT * (PRIOR_VARIATION_COEFFICIENT * cycleLength) ** 2;
  const variance = (priorSquares + sumSquaredDeviations(lengths)) / (lengths.length + 1);
  return Math.round(WINDOW_STANDARD_DEVIATIONS * Math.sqrt(variance));
}

/** `lengths` are the recent valid lengths, oldest first. */
export function predictCycleLength(
  lengths: readonly number[],
  typicalLength: number | null,
): number {
  return lengths.length < MIN_LEARNED_LENGTH_COUNT
    ? (typicalLength ?? DEFAULT_CYCLE_LENGTH)
    : calculateWeightedLength(lengths);
}

function estimateLength(lengths: readonly number[], typicalLength: number | null): LengthEstimate {
  const cycleLength = predictCycleLength(lengths, typicalLength);
  if (lengths.length < MIN_LEARNED_LENGTH_COUNT) {
    return {
      cycleLength,
      lengthSource: typicalLength === null ? 'default' : 'typical',
      confidence: 'low',
      halfWidth: DEFAULT_HALF_WIDTH,
    };
  }
  return {
    cycleLength,
    lengthSource: 'learned',
    confidence: getConfidence(lengths),
    halfWidth: calculateHalfWidth(lengths, cycleLength),
  };
}

/** Returns `null` when `history` has no cycle or predictions are paused. */
export function predictCycle(history: CycleHistory): Prediction | null {
  const cycles = measureCycles(history.cycles);
  const startDate = cycles.at(-1)?.startDate;
  if (startDate === undefined || history.pausedSince !== null) return null;

  const recentLengths = getRecentLengths(cycles);
  const { halfWidth, ...estimate } = estimateLength(recentLengths, history.typicalCycleLength);
  const { cycleLength } = estimate;
  const boundaries = getPhaseBoundaries(cycleLength);
  return {
    ...estimate,
    recentLengths,
    periodLength: calculatePeriodLength(cycles),
    nextPeriodStart: addDays(startDate, cycleLength),
    earliestStart: addDays(startDate, Math.max(MIN_CYCLE_LENGTH, cycleLength - halfWidth)),
    latestStart: addDays(startDate, cycleLength + halfWidth),
    ovulationDate: addDays(startDate, boundaries.ovulationDay - 1),
    fertileStart: addDays(startDate, boundaries.firstFertileDay - 1),
    fertileEnd: addDays(startDate, boundaries.lastFertileDay - 1),
    pmsStart: addDays(startDate, boundaries.firstPmsDay - 1),
  };
}
