import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { Flow } from '../dayEntries/dayEntry';
import { continuesPeriod, normalizeCycles } from './normalizeCycles';
import {
  calculatePeriodLength,
  getCycleDay,
  getDisplayedPeriodLength,
  isPeriodOpen,
  OPEN_PERIOD_DAYS,
} from './periods';
import type { Cycle, Period } from './types';

const EXTENSION_DAYS = 2;

export type FlowPrompt =
  | { kind: 'start'; period: Period }
  | { kind: 'extend'; period: Period; previousStartDate: LocalDate };

/** Returns the period change to offer after `flow` is logged on `date`, or `null` for none. */
export function getFlowPrompt(
  cycles: readonly Cycle[],
  date: LocalDate,
  flow: Flow | null,
): FlowPrompt | null {
  if (flow === null || flow === 'none') return null;
  const periods = normalizeCycles(cycles);

  const previous = periods.findLast((period) => period.startDate <= date);
  if (previous) {
    const { startDate } = previous;
    const daysAfterEnd =
      getCycleDay(startDate, date) -
      getDisplayedPeriodLength(previous, calculatePeriodLength(periods));
    if (daysAfterEnd <= 0 || isPeriodOpen(previous, date)) return null;
    if (daysAfterEnd <= EXTENSION_DAYS) {
      return { kind: 'extend', period: { startDate, endDate: date }, previousStartDate: startDate };
    }
    if (continuesPeriod(previous, date)) return null;
  }

  const next = periods.find((period) => period.startDate > date);
  const daysBeforeNext = next ? countDaysBetween(date, next.startDate) : Infinity;
  if (next && daysBeforeNext <= EXTENSION_DAYS) {
    return {
      kind: 'extend',
      period: { startDate: date, endDate: next.endDate },
      previousStartDate: next.startDate,
    };
  }
  // Without an end, a start this close to the next period would be merged with it.
  const endDate = daysBeforeNext <= OPEN_PERIOD_DAYS ? date : null;
  return { kind: 'start', period: { startDate: date, endDate } };
}
