import { act, screen, userEvent } from '@testing-library/react-native';
import { toDayNumber, toInstant, type LocalDate } from '@tidelle/core';

import { createChecks, createHabit, seedHabits } from '../../../test/habits';
import { launchApp, pressControl } from '../../../test/TestDevice';
import { readPayloads } from '../../database/recordTables';

const WATER = createHabit('Water');
/** Every day from 2 to 9 November except the 7th. */
const CHECKS = [...createChecks(WATER, '2026-11-02', 5), ...createChecks(WATER, '2026-11-08', 2)];

async function openDetail(date?: LocalDate) {
  const device = await launchApp({ seedRecords: seedHabits([WATER], CHECKS) });
  await device.openScreen('HabitDetail', { habitId: WATER.id, date });
  return device;
}

it('displays the streaks and the completion rate', async () => {
  await openDetail();

  expect(await screen.findByLabelText('Streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 5 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 30 days: 88 %')).toBeOnTheScreen();
});

it('joins two streaks when the missed day is checked', async () => {
  await openDetail('2026-11-08');

  await pressControl('Previous day');
  await pressControl('Water', 'checkbox');

  expect(await screen.findByLabelText('Streak: 8 days')).toBeOnTheScreen();
});

it('joins two streaks when the missed day is skipped', async () => {
  await openDetail('2026-11-07');

  await pressControl('Skip this day');

  expect(await screen.findByLabelText('Streak: 7 days')).toBeOnTheScreen();
});

it('updates the streak on Today after a past check', async () => {
  await openDetail('2026-11-07');

  await pressControl('Water', 'checkbox');
  await pressControl('Back');

  expect(await screen.findByText('8-day streak')).toBeOnTheScreen();
});

it('selects a day in the heat map', async () => {
  await openDetail();
  const testId = `heat-map-cell-${toDayNumber('2026-11-04')}`;

  await userEvent.press(await screen.findByTestId(testId, { includeHiddenElements: true }));

  expect(await screen.findByText(/Wednesday,? 4 November/)).toBeOnTheScreen();
});

it('offers no future day', async () => {
  await openDetail();

  expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
});

it('credits the day of a reminder that is opened after midnight', async () => {
  const device = await launchApp({ seedRecords: seedHabits([WATER]) });
  await device.setTime('2026-11-10', '00:10');
  const tap = { habitId: WATER.id, deliveredAt: toInstant('2026-11-09', '23:50') };
  await act(async () => device.notifier.simulateTap(tap));
  await screen.findByText(/Monday,? 9 November/);

  await pressControl('Water', 'checkbox');

  await screen.findByLabelText('Streak: 1 day');
  const checks = await device.runtime.database.read((queries) =>
    readPayloads(queries, 'habitCheck'),
  );
  expect([...checks.values()]).toMatchObject([{ date: '2026-11-09', done: true }]);
});

it('keeps the streak through archiving and restoring', async () => {
  const device = await openDetail();
  await pressControl('Archive habit');
  await screen.findByText('Archived');
  await device.setTime('2026-11-20');

  await pressControl('Restore habit');
  await pressControl('Water', 'checkbox');

  expect(await screen.findByLabelText('Streak: 3 days')).toBeOnTheScreen();
});

it('deletes the checks with the habit', async () => {
  const device = await openDetail();

  await pressControl('Delete habit');
  await pressControl('Delete');

  await screen.findByText('Add a habit');
  const checks = await device.runtime.database.read((queries) =>
    readPayloads(queries, 'habitCheck'),
  );
  expect(checks.size).toBe(0);
});

it('leads from a deleted habit to the Habits tab', async () => {
  const device = await launchApp();
  await device.openScreen('HabitDetail', { habitId: WATER.id });

  await pressControl('See your habits');

  expect(await screen.findByText('Create your first habit')).toBeOnTheScreen();
});
