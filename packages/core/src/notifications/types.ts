import type { LocalDate } from '../dates/localDate';

/** `time` is `HH:mm` in the device's zone; `weekday` 0 is Sunday. */
export type NotificationTrigger =
  | { kind: 'immediate' }
  | { kind: 'date'; date: LocalDate; time: string }
  | { kind: 'daily'; time: string }
  | { kind: 'weekly'; weekday: number; time: string };

export type PlannedNotification = { trigger: NotificationTrigger } & (
  | { kind: 'late'; cycleStartDate: LocalDate; daysLate: number }
  | { kind: 'period'; daysUntilPeriod: number }
  | { kind: 'habit'; habitId: string; name: string; emoji: string }
);

/** This device's late notices, each identified by the start date of its cycle. */
export interface LateNoticeHistory {
  deliveredStartDates: readonly LocalDate[];
  scheduledStartDate: LocalDate | null;
}
