import { DEFAULT_CYCLE_LENGTH } from '../cycles';
import { calculateMedian } from '../statistics/statistics';
import type { CycleSummary } from './cycleSummaries';

const OUTLIER_MEDIAN_RATIO = 2;
const MAX_UNTRUNCATED_DAYS = 120;
const TRUNCATED_BAR_RATIO = 1.25;

/** Returns the day count of a full-height bar. Outliers exceed it and are drawn truncated. */
export function calculateChartScale(cycles: readonly CycleSummary[]): number {
  const lengths = cycles.filter((cycle) => !cycle.isCurrent).map((cycle) => cycle.dayCount);
  const medianLength = lengths.length > 0 ? calculateMedian(lengths) : DEFAULT_CYCLE_LENGTH;
  const outlierThreshold = Math.min(MAX_UNTRUNCATED_DAYS, OUTLIER_MEDIAN_RATIO * medianLength);
  const dayCounts = cycles
    .map((cycle) => cycle.dayCount)
    .filter((dayCount) => dayCount <= outlierThreshold);
  const scale = Math.max(DEFAULT_CYCLE_LENGTH, ...dayCounts);
  return dayCounts.length < cycles.length ? scale * TRUNCATED_BAR_RATIO : scale;
}
