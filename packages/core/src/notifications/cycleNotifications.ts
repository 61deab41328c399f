import { MIN_CYCLE_LENGTH } from '../cycles';
import {
  addDays,
  countDaysBetween,
  toInstant,
  toLocalDate,
  type LocalDate,
} from '../dates/localDate';
import type { LateNoticeHistory, PlannedNotification } from './types';

const NOTIFICATION_TIME = '09:00';
const NOTICE_DAYS_LATE = 3;

/** Starts closer than the shortest valid cycle are one cycle whose start was edited. */
function isSameCycle(startDate: LocalDate, otherStartDate: LocalDate | null): boolean {
  return (
    otherStartDate !== null &&
    Math.abs(countDaysBetween(startDate, otherStartDate)) < MIN_CYCLE_LENGTH
  );
}

export function planLateNotice(
  cycleStartDate: LocalDate,
  expectedDate: LocalDate,
  { deliveredStartDates, scheduledStartDate }: LateNoticeHistory,
  now: Date,
): PlannedNotification[] {
  if (deliveredStartDates.some((startDate) => isSameCycle(cycleStartDate, startDate))) return [];

  const date = addDays(expectedDate, NOTICE_DAYS_LATE);
  const daysLate = countDaysBetween(expectedDate, toLocalDate(now));
  const isStillScheduled =
    isSameCycle(cycleStartDate, scheduledStartDate) && toInstant(date, NOTIFICATION_TIME) > now;
  return daysLate < NOTICE_DAYS_LATE || isStillScheduled
    ? [
        {
          kind: 'late',
          cycleStartDate,
          daysLate: NOTICE_DAYS_LATE,
          trigger: { kind: 'date', date, time: NOTIFICATION_TIME },
        },
      ]
    : [{ kind: 'late', cycleStartDate, daysLate, trigger: { kind: 'immediate' } }];
}

export function planPeriodReminder(
  expectedDate: LocalDate,
  daysUntilPeriod: number,
  now: Date,
): PlannedNotification[] {
  const date = addDays(expectedDate, -daysUntilPeriod);
  if (toInstant(date, NOTIFICATION_TIME) <= now) return [];
  return [
    { kind: 'period', daysUntilPeriod, trigger: { kind: 'date', date, time: NOTIFICATION_TIME } },
  ];
}
