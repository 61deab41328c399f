import { normalizeCycles, predictCycle, type Cycle } from '../cycles';
import { toLocalDate } from '../dates/localDate';
import { createPhaseTimeline } from '../habits';
import type { Profile } from '../profile/profile';
import { planLateNotice, planPeriodReminder } from './cycleNotifications';
import { planHabitReminders, type HabitReminderInput } from './habitReminders';
import type { LateNoticeHistory, PlannedNotification } from './types';

export interface NotificationInput extends HabitReminderInput {
  cycles: readonly Cycle[];
  profile: Profile;
  lateNoticeHistory: LateNoticeHistory;
}

/** Derives every notification that should be pending at `input.now`. */
export function planNotifications(input: NotificationInput): PlannedNotification[] {
  const { cycles, profile, lateNoticeHistory, now } = input;
  const history = { ...profile, cycles };
  const notifications = planHabitReminders(
    input,
    createPhaseTimeline(history, profile.pastPauses, toLocalDate(now)),
  );
  const cycleStartDate = normalizeCycles(cycles).at(-1)?.startDate;
  const expectedDate = predictCycle(history)?.nextPeriodStart;
  if (cycleStartDate === undefined || expectedDate === undefined) return notifications;

  if (profile.lateNoticeEnabled)
    notifications.push(...planLateNotice(cycleStartDate, expectedDate, lateNoticeHistory, now));
  if (profile.periodReminderDays !== null)
    notifications.push(...planPeriodReminder(expectedDate, profile.periodReminderDays, now));
  return notifications;
}
