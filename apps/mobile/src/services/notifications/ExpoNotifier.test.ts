import '../../i18n';

import type { NotificationTrigger } from '@tidelle/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ExpoNotifier } from './ExpoNotifier';

beforeEach(() => jest.clearAllMocks());

it.each<[string, NotificationTrigger, object]>([
  [
    'Sunday to weekday 1',
    { kind: 'weekly', weekday: 0, time: '07:30' },
    { type: 'weekly', weekday: 1, hour: 7, minute: 30 },
  ],
  [
    'a daily time to clock components',
    { kind: 'daily', time: '21:05' },
    { type: 'daily', hour: 21, minute: 5 },
  ],
  [
    'a future date to a local instant',
    { kind: 'date', date: '2099-01-04', time: '09:00' },
    { type: 'date', date: new Date('2099-01-04T08:00:00Z') },
  ],
  ['a past date to immediate delivery', { kind: 'date', date: '2020-01-04', time: '09:00' }, {}],
])('converts %s', async (_title, trigger, expectedTrigger) => {
  await new ExpoNotifier().schedule({ id: 'id', title: 'Title', body: 'Body', trigger });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { channelId: 'cycle', ...expectedTrigger } }),
  );
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])(
  'maps a missing permission with canAskAgain %s to %s',
  async (canAskAgain, expectedPermission) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({
      granted: false,
      canAskAgain,
    } as Notifications.NotificationPermissionsStatus);

    expect(await new ExpoNotifier().permission('check')).toBe(expectedPermission);
  },
);

it('creates channels on Android only', async () => {
  await new ExpoNotifier().permission('check');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 2 : 0,
  );
});

it('repeats a failed configuration at the next permission check', async () => {
  jest.mocked(Notifications.setNotificationHandler).mockImplementationOnce(() => {
    throw new Error('configuration failed');
  });
  const notifier = new ExpoNotifier();
  await expect(notifier.permission('check')).rejects.toThrow('configuration failed');

  expect(await notifier.permission('check')).toBe('granted');
});

it('reports the tap that started the app', () => {
  const response = {
    notification: { date: 1000, request: { content: { data: { habitId: 'habit-1' } } } },
  };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(response as unknown as Notifications.NotificationResponse);
  const listener = jest.fn();

  new ExpoNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ habitId: 'habit-1', deliveredAt: new Date(1000) });
});
