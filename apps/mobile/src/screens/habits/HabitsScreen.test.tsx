import { screen } from '@testing-library/react-native';

import { createChecks, createHabit, seedHabits } from '../../../test/habits';
import { createPremiumApi } from '../../../test/premium';
import {
  createTestDevice,
  launchApp,
  pressControl,
  type DeviceOptions,
} from '../../../test/TestDevice';

const WATER = createHabit('Water');
const THREE_HABITS = [WATER, createHabit('Walk'), createHabit('Read')];

async function openHabitsTab(options?: DeviceOptions) {
  await launchApp(options);
  await pressControl('Habits', 'tab');
}

it('offers to create the first habit', async () => {
  await openHabitsTab();

  expect(await screen.findByText('Create your first habit')).toBeOnTheScreen();
});

it('creates a phase habit from a template', async () => {
  await openHabitsTab();

  await pressControl(/Swap coffee for tea/);
  await pressControl('Save');

  expect(await screen.findByText('Next on 26 November')).toBeOnTheScreen();
});

it('totals the scheduled days of the week', async () => {
  await openHabitsTab({
    seedRecords: seedHabits(THREE_HABITS, createChecks(WATER, '2026-11-08', 3)),
  });

  expect(await screen.findByText('2 of 4 scheduled days done')).toBeOnTheScreen();
});

it('includes a check that was made on Today while the tab was hidden', async () => {
  await openHabitsTab({ seedRecords: seedHabits([WATER]) });
  await pressControl('Today', 'tab');

  await pressControl('Water', 'checkbox');
  await pressControl('Habits', 'tab');

  expect(
    await screen.findByRole('button', { name: /^50%.*1 of 2 scheduled days done/ }),
  ).toBeOnTheScreen();
});

it.each<[string, DeviceOptions]>([
  ['Starts once you log a period', { periods: [] }],
  [
    'Resting while predictions are paused',
    { profile: { pausedSince: '2026-11-05', pauseReason: 'other' } },
  ],
  ['Back once your period starts', { today: '2026-12-04' }],
])('explains an inactive phase habit with "%s"', async (reason, options) => {
  await openHabitsTab({
    ...options,
    seedRecords: seedHabits([createHabit('Rest', { phases: ['menstruation'] })]),
  });

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

it('links to the system settings when reminders are denied', async () => {
  const device = await createTestDevice({
    seedRecords: seedHabits([{ ...WATER, reminderTime: '09:00' }]),
  });
  device.notifier.setPermission('denied');
  await device.launch();

  await pressControl('Habits', 'tab');

  expect(await screen.findByRole('button', { name: /^Open .*settings/i })).toBeOnTheScreen();
});

it('opens the Paywall for a fourth free habit', async () => {
  await openHabitsTab({ seedRecords: seedHabits(THREE_HABITS) });

  await pressControl('New habit');

  expect(await screen.findByText('Make room for every habit')).toBeOnTheScreen();
});

it('opens the editor for a fourth habit with premium', async () => {
  const device = await launchApp({
    api: createPremiumApi(),
    seedRecords: seedHabits(THREE_HABITS),
  });
  await device.runSync();
  await pressControl('Habits', 'tab');

  await pressControl('New habit');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

it('opens the Paywall to restore a fourth free habit', async () => {
  await openHabitsTab({
    seedRecords: seedHabits([...THREE_HABITS, createHabit('Swim', { archived: true })]),
  });
  await pressControl(/Swim/);

  await pressControl('Restore habit');

  expect(await screen.findByText('Make room for every habit')).toBeOnTheScreen();
});
