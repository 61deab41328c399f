import type { LocalDate } from '../dates/localDate';
import type { Profile } from '../profile/profile';
import type { Period } from './types';

/** Reports whether the cycle from `startDate` contains the start of a pause or lies in the current one. */
export function overlapsPause(
  startDate: LocalDate,
  otherPeriods: readonly Period[],
  { pausedSince, pastPauses }: Pick<Profile, 'pausedSince' | 'pastPauses'>,
): boolean {
  const containsDate = (date: LocalDate) =>
    startDate <= date &&
    !otherPeriods.some((other) => other.startDate > startDate && other.startDate <= date);
  if (pausedSince !== null && (startDate >= pausedSince || containsDate(pausedSince))) return true;
  return pastPauses.some((pause) => containsDate(pause.startDate));
}
