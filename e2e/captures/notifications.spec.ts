import { createAccountWithPeriods } from '../support/accounts';
import { test } from '../support/fixtures';

test('notification settings', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithPeriods([-10], { periodReminderDays: 2 }));
  await device.openScreen('NotificationSettings');
  await device.captureScreen('notifications-undetermined');
  await device.callService('notifier', 'setPermission', 'denied');
  await device.tapControl('Allow notifications');
  await device.tapControl('Show cycle details', 'switch');
  await device.captureScreen('notifications-denied');
});
