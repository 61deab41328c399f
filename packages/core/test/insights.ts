import {
  addDays,
  calculateSum,
  summarizeCycles,
  type Cycle,
  type CycleSummary,
  type DayEntry,
} from '../src';
import { buildHistory } from './histories';
import { buildEntry } from './imports';

/** Returns complete cycles of `cycleLengths` from 2026-01-01, then a current cycle on day 10. */
export function buildSummaries(cycleLengths: number[]): CycleSummary[] {
  const today = addDays('2026-01-10', calculateSum(cycleLengths));
  return summarizeCycles(buildHistory({ cycleLengths }).cycles, today);
}

/** Returns one entry with `fields` on `cycleDay` of each of `cycles`. */
export function buildCycleDayEntries(
  cycles: readonly Pick<Cycle, 'startDate'>[],
  cycleDay: number,
  fields: Partial<DayEntry>,
): DayEntry[] {
  return cycles.map(({ startDate }) => buildEntry(addDays(startDate, cycleDay - 1), fields));
}
