import { toInstant, type NotificationTrigger } from '@tidelle/core';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import {
  MIN_SCHEDULE_DELAY_MS,
  type NotificationPermission,
  type NotificationRequest,
  type NotificationTap,
  type Notifier,
} from './notifier';

const CHANNEL_IDS = ['cycle', 'habits'] as const;

function toExpoTrigger(
  trigger: NotificationTrigger,
  channelId: (typeof CHANNEL_IDS)[number],
): Notifications.NotificationTriggerInput {
  if (trigger.kind === 'immediate') return { channelId };
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.kind === 'date') {
    const date = toInstant(trigger.date, trigger.time);
    return date.getTime() - Date.now() < MIN_SCHEDULE_DELAY_MS
      ? { channelId }
      : { channelId, type: DATE, date };
  }
  const clockTime = {
    hour: Number(trigger.time.slice(0, 2)),
    minute: Number(trigger.time.slice(3)),
  };
  // expo-notifications numbers Sunday as 1.
  return trigger.kind === 'daily'
    ? { channelId, type: DAILY, ...clockTime }
    : { channelId, type: WEEKLY, weekday: trigger.weekday + 1, ...clockTime };
}

async function configureNotifications(): Promise<void> {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  if (Platform.OS !== 'android') return;
  // Android shows the permission prompt only after a channel exists.
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(`notifications.channels.${channelId}`),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

export class ExpoNotifier implements Notifier {
  private isConfigured = false;

  async schedule({ id, title, body, trigger, habitId }: NotificationRequest): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: habitId ? { habitId } : {} },
      trigger: toExpoTrigger(trigger, habitId ? 'habits' : 'cycle'),
    });
  }

  cancel(id: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(id);
  }

  async permission(action: 'check' | 'request'): Promise<NotificationPermission> {
    if (!this.isConfigured) await configureNotifications();
    this.isConfigured = true;
    const { granted, canAskAgain } = await (action === 'request'
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    if (granted) return 'granted';
    return canAskAgain && action === 'check' ? 'undetermined' : 'denied';
  }

  async listPendingIds(): Promise<string[]> {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    );
  }

  dismissDelivered(): Promise<void> {
    return Notifications.dismissAllNotificationsAsync();
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener({
        deliveredAt: new Date(notification.date),
        habitId: notification.request.content.data?.habitId as string | undefined,
      });
    }

    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }
}
