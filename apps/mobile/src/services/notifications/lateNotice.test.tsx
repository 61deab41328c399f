import { screen, waitFor } from '@testing-library/react-native';
import { toInstant } from '@tidelle/core';
import { Linking } from 'react-native';

import { launchWithPermission, reconcileNotifications } from '../../../test/notifications';
import { pullRecord } from '../../../test/sync';
import { createTestDevice, pressControl, type TestDevice } from '../../../test/TestDevice';

function pullCycle(device: TestDevice, startDate: string) {
  return pullRecord(device, {
    entity: 'cycle',
    id: startDate,
    payload: {
      startDate,
      endDate: null,
      excluded: false,
      lengthConfirmed: false,
      loggedOn: startDate,
    },
  });
}

it('fires at 09:00 on the third late day with the app closed', async () => {
  const device = await launchWithPermission('granted');
  await screen.unmount();

  const deliveredCounts = ['08:59', '09:00'].map((time) => {
    device.now = toInstant('2026-12-04', time);
    return device.notifier.listDelivered().length;
  });

  expect(deliveredCounts).toEqual([0, 1]);
});

it.each([
  ['2026-12-04', 'Late by 3 days'],
  ['2026-12-10', 'Late by 9 days'],
])('fires immediately on a first launch on %s', async (today, title) => {
  const device = await launchWithPermission('granted', {
    today,
    profile: { notificationDetailsEnabled: true },
  });

  expect(device.notifier.listDelivered()).toMatchObject([{ title }]);
});

it('is discreet by default', async () => {
  const device = await launchWithPermission('granted');

  expect(device.notifier.listPending()).toMatchObject([
    { title: 'Tidelle', body: 'Time for a quick check-in' },
  ]);
});

it.each(['2026-11-10', '2026-12-04'])(
  'does not repeat after a restart when first planned on %s',
  async (today) => {
    const device = await launchWithPermission('granted', { today });
    device.now = toInstant('2026-12-05', '12:00');

    await device.restart();
    await reconcileNotifications(device);

    expect(device.notifier.listDelivered()).toHaveLength(1);
  },
);

it('stays scheduled for 09:00 when midnight passes with the app open', async () => {
  const device = await launchWithPermission('granted', { today: '2026-12-03' });

  await device.setTime('2026-12-04', '00:00');
  await reconcileNotifications(device);

  expect(device.notifier.listDelivered()).toEqual([]);
  expect(device.notifier.listPending()).toHaveLength(1);
});

it('does not repeat when a zone change moves the local time back before 09:00', async () => {
  const device = await launchWithPermission('granted', { today: '2026-12-03' });
  await device.setTime('2026-12-04', '10:00');
  await reconcileNotifications(device);

  device.timeZone = 'America/New_York';
  for (const time of ['04:00', '10:00']) {
    await device.setTime('2026-12-04', time);
    await reconcileNotifications(device);
  }

  expect(device.notifier.listDelivered()).toHaveLength(1);
});

it('moves with the prediction when the history is edited', async () => {
  const device = await launchWithPermission('granted');

  await pullRecord(device, { entity: 'cycle', id: '2026-09-03' });

  await waitFor(() =>
    expect(device.notifier.listPending()).toMatchObject([{ trigger: { date: '2026-12-02' } }]),
  );
});

it('does not repeat when the start of the notified cycle moves', async () => {
  const device = await launchWithPermission('granted', { today: '2026-12-04' });

  await pullCycle(device, '2026-10-30');
  await reconcileNotifications(device);

  expect(device.notifier.listDelivered()).toHaveLength(1);
});

it('is replaced when another device logs the start', async () => {
  const device = await launchWithPermission('granted', { today: '2026-12-02' });

  await pullCycle(device, '2026-12-01');

  await waitFor(() =>
    expect(device.notifier.listPending()).toMatchObject([{ trigger: { date: '2027-01-03' } }]),
  );
});

it('is scheduled again for the cycle after a notified one', async () => {
  const device = await launchWithPermission('granted', { today: '2026-12-04' });

  await pressControl('My period started');

  await waitFor(() =>
    expect(device.notifier.listPending()).toMatchObject([{ trigger: { date: '2027-01-07' } }]),
  );
});

it('fires when the permission is granted after the third late day', async () => {
  const device = await launchWithPermission('undetermined', { today: '2026-12-06' });

  await pressControl('Allow notifications');

  await waitFor(() => expect(device.notifier.listDelivered()).toHaveLength(1));
});

it('is cancelled by a pause', async () => {
  const device = await launchWithPermission('granted', { profile: { periodReminderDays: 2 } });
  await device.openScreen('Pause');

  await pressControl('Pause predictions');

  await waitFor(() => expect(device.notifier.listPending()).toEqual([]));
});

it('adds the period reminder that the user enables', async () => {
  const device = await launchWithPermission('granted', {
    profile: { lateNoticeEnabled: false, periodReminderDays: 2 },
  });
  await device.openScreen('NotificationSettings');

  await pressControl('5 days', 'radio');

  await waitFor(() =>
    expect(device.notifier.listPending()).toMatchObject([{ trigger: { date: '2026-11-26' } }]),
  );
});

it('does not repeat after scheduling the period reminder failed', async () => {
  const device = await createTestDevice({ profile: { periodReminderDays: 2 } });
  const { notifier } = device;
  const scheduleRequest = notifier.schedule.bind(notifier);
  notifier.schedule = (request) =>
    request.trigger.kind === 'date' && request.trigger.date === '2026-11-29'
      ? Promise.reject(new Error('schedule failed'))
      : scheduleRequest(request);
  notifier.setPermission('granted');
  await device.launch();
  await reconcileNotifications(device);

  await device.setTime('2026-12-05');
  await reconcileNotifications(device);

  expect(notifier.listDelivered()).toHaveLength(1);
});

it('links to the system settings when the permission is denied', async () => {
  await launchWithPermission('denied');

  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('opens Today after a tap that cold-starts the app', async () => {
  const device = await createTestDevice({ today: '2026-12-04' });
  device.notifier.simulateTap();

  await device.launch();

  expect(await screen.findByText('Late by 3 days')).toBeOnTheScreen();
});
