import type { PlannedNotification } from '@tidelle/core';
import { t } from 'i18next';

import type { NotificationRequest } from './notifier';

export function buildNotificationContent(
  notification: PlannedNotification,
  showsDetails: boolean,
): Omit<NotificationRequest, 'id' | 'trigger'> {
  if (notification.kind === 'habit') {
    return {
      title: `${notification.emoji} ${notification.name}`,
      body: t('notifications.habit.body'),
      habitId: notification.habitId,
    };
  }
  if (!showsDetails) return { title: t('common.appName'), body: t('notifications.discreet.body') };
  return notification.kind === 'late'
    ? {
        title: t('late.title', { count: notification.daysLate }),
        body: t('notifications.late.body'),
      }
    : {
        title: t('cycle.periodIn', { count: notification.daysUntilPeriod }),
        body: t('notifications.period.body'),
      };
}

/** The id contains every input, so a change of text, trigger or zone yields a new request. */
export function buildNotificationRequest(
  notification: PlannedNotification,
  showsDetails: boolean,
  timeZone: string,
): NotificationRequest {
  const { kind, trigger } = notification;
  const content = buildNotificationContent(notification, showsDetails);
  return { ...content, trigger, id: JSON.stringify([kind, trigger, timeZone, content]) };
}
