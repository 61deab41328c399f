import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { continuesPeriod } from './normalizeCycles';
import type { Period } from './types';

export type PeriodError =
  | { code: 'future_start' | 'future_end' | 'end_before_start' }
  | { code: 'overlap' | 'end_required'; conflictingStartDate: LocalDate };

/** `otherPeriods` must not contain the period that is being edited. */
export function validatePeriod(
  period: Period,
  otherPeriods: readonly Period[],
  today: LocalDate,
): PeriodError | null {
  if (period.startDate > today) return { code: 'future_start' };
  if (period.endDate !== null && period.endDate < period.startDate)
    return { code: 'end_before_start' };
  if (period.endDate !== null && period.endDate > today) return { code: 'future_end' };

  // A period that normalization would merge is rejected, because it would not appear as saved.
  const conflict = otherPeriods.find((other) =>
    other.startDate <= period.startDate
      ? continuesPeriod(other, period.startDate)
      : continuesPeriod(period, other.startDate),
  );
  if (!conflict) return null;
  const isResolvedByEnd =
    period.endDate === null && countDaysBetween(period.startDate, conflict.startDate) > 1;
  return {
    code: isResolvedByEnd ? 'end_required' : 'overlap',
    conflictingStartDate: conflict.startDate,
  };
}
