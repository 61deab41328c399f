import { randomUUID } from 'node:crypto';
import { getWeekday, listWeekdays, toDayNumber } from '@tidelle/core';

import { createAccount, getDate, pushRecord } from '../support/accounts';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { purchasePremium } from '../support/premium';

async function startNewHabit(device: Device) {
  await device.tapControl('Habits', 'tab');
  await device.tapControl('New habit');
}

async function reconnectDevice(device: Device) {
  await device.setOffline(false);
  await expect(device.getText('Offline')).toBeHidden();
  await device.runSync();
}

test('acceptance 4: a habit created and checked offline reaches a second device in one sync', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const firstDevice = await openDevice(account);
  const secondDevice = await openDevice(account);
  await firstDevice.setOffline(true);
  await startNewHabit(firstDevice);
  await firstDevice.fillField('Name', 'Stretch');
  for (const [index, title] of ['Neck', 'Hips'].entries()) {
    await firstDevice.tapControl('Add a step');
    await firstDevice.fillField(`Step ${index + 1}`, title);
  }
  await firstDevice.tapControl('Save');
  await firstDevice.tapControl('Today', 'tab');
  await firstDevice.tapControl('Neck', 'checkbox');
  await firstDevice.tapControl('Hips', 'checkbox');
  await firstDevice.expectText('All done for today');

  await reconnectDevice(firstDevice);
  await secondDevice.runSync();

  await secondDevice.expectText('Stretch');
  await expect(secondDevice.getControl('Neck', 'checkbox')).toBeChecked();
  await expect(secondDevice.getControl('Hips', 'checkbox')).toBeChecked();
});

test('steps checked on two devices complete the day on both', async ({ openDevice }) => {
  const account = await createAccount();
  const id = randomUUID();
  const steps = ['Neck', 'Hips'].map((title) => ({ id: randomUUID(), title }));
  await pushRecord(account, 'habit', id, {
    id,
    name: 'Stretch',
    emoji: '🧘',
    color: '#6C63FF',
    reminderTime: null,
    createdAt: new Date().toISOString(),
    schedules: [
      { effectiveFrom: getDate(0), weekdays: listWeekdays(0), phases: [], steps, archived: false },
    ],
  });
  const firstDevice = await openDevice(account);
  const secondDevice = await openDevice(account);
  await firstDevice.setOffline(true);
  await firstDevice.tapControl('Neck', 'checkbox');
  await secondDevice.tapControl('Hips', 'checkbox');
  await secondDevice.runSync();

  await reconnectDevice(firstDevice);
  await secondDevice.runSync();

  await firstDevice.expectText('All done for today');
  await secondDevice.expectText('All done for today');
});

test('acceptance 5: Monday, Wednesday and Friday make a streak of 3', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  // The server rejects dates that are in its future.
  await device.setOffline(true);
  await device.advanceDays((8 - getWeekday(toDayNumber(getDate(0)))) % 7);
  await startNewHabit(device);
  await device.fillField('Name', 'Run');
  for (const weekday of ['Tuesday', 'Thursday', 'Saturday', 'Sunday'])
    await device.tapControl(weekday, 'checkbox');
  await device.tapControl('Save');
  await device.tapControl('Today', 'tab');

  await device.tapControl('Run', 'checkbox');
  for (const weekday of [/^Wednesday/, /^Friday/]) {
    await device.advanceDays(2);
    await device.expectText(weekday);
    await device.tapControl('Run', 'checkbox');
  }

  await device.expectText('3-day streak');
});

test('acceptance 12: a free user with 3 habits gets the Paywall for a new habit', async ({
  openDevice,
}) => {
  const device = await openDevice(await createAccount({ habitCount: 3 }));

  await startNewHabit(device);

  await expect(device.getControl(/Yearly/, 'radio')).toBeVisible();
});

test('a purchase on the Paywall continues to the Habit Editor', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ habitCount: 3 }));
  await startNewHabit(device);

  await purchasePremium(device);

  await expect(device.getControl('Name', 'textbox')).toBeVisible();
});
