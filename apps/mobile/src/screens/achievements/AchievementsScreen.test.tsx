import { screen } from '@testing-library/react-native';
import type { Habit, HabitCheck } from '@tidelle/core';
import { useReducedMotion } from 'react-native-reanimated';

import { createChecks, createHabit, seedHabits } from '../../../test/habits';
import { pullRecord } from '../../../test/sync';
import { launchApp, pressControl } from '../../../test/TestDevice';
import { getRecordId } from '../../database/entities';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const WATER = createHabit('Water', { effectiveFrom: '2026-01-01' });
const SIX_DAY_STREAK = createChecks(WATER, '2026-11-04', 6);

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

async function checkToday(checks: HabitCheck[], habits: Habit[] = [WATER]) {
  const device = await launchApp({ seedRecords: seedHabits(habits, checks) });
  await pressControl('Water', 'checkbox');
  await screen.findByText('New achievement');
  return device;
}

it('celebrates the first day entry', async () => {
  await launchApp();

  await pressControl('Log today');
  await pressControl('Calm', 'radio');
  await pressControl('Save');

  expect(await screen.findByText('First log')).toBeOnTheScreen();
});

it('celebrates the third period', async () => {
  await launchApp({
    periods: [
      ['2026-09-15', '2026-09-19'],
      ['2026-10-14', '2026-10-18'],
    ],
  });

  await pressControl('Period started');
  await pressControl('Started today');

  expect(await screen.findByText('3 cycles')).toBeOnTheScreen();
});

it('celebrates the hundredth done day across habits', async () => {
  const habits = Array.from({ length: 33 }, () => createHabit('Walk', { weekdays: [3, 4, 5] }));

  await checkToday(
    habits.flatMap((habit) => createChecks(habit, '2026-11-04', 3)),
    [WATER, ...habits],
  );

  expect(screen.getByText('100 checks')).toBeOnTheScreen();
});

it('celebrates simultaneous achievements one after another', async () => {
  await checkToday(createChecks(WATER, '2026-10-12', 29));

  await pressControl('Dismiss achievement');

  expect(await screen.findByText(/Thirty in a row/)).toBeOnTheScreen();
});

it('celebrates a past streak that a past check completes', async () => {
  const device = await launchApp({
    seedRecords: seedHabits([WATER], createChecks(WATER, '2026-10-01', 6)),
  });
  await device.openScreen('HabitDetail', { habitId: WATER.id, date: '2026-10-07' });

  await pressControl('Water', 'checkbox');

  expect(await screen.findByText(/Seven in a row/)).toBeOnTheScreen();
});

it.each([
  [false, 1],
  [true, 0],
])('with Reduce Motion %s renders %i confetti overlays', async (isReduced, expectedCount) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);

  await checkToday(SIX_DAY_STREAK);

  expect(screen.queryAllByTestId('confetti', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});

it('keeps an achievement after its check is cleared', async () => {
  const device = await checkToday(SIX_DAY_STREAK);

  await pressControl('Water', 'checkbox');
  await device.openScreen('Achievements');

  expect(await screen.findByText('Earned 10 Nov 2026')).toBeOnTheScreen();
});

it('celebrates an achievement once', async () => {
  const device = await checkToday(SIX_DAY_STREAK);
  await pressControl('Dismiss achievement');

  await device.setTime('2026-11-11');
  await pressControl('Water', 'checkbox');
  await device.runSync();

  expect(screen.queryByText('New achievement')).not.toBeOnTheScreen();
});

describe('a pulled check that reaches the target', () => {
  async function pullSeventhCheck() {
    const device = await launchApp({ seedRecords: seedHabits([WATER], SIX_DAY_STREAK) });
    await device.openScreen('Achievements');
    await device.setTime('2026-11-10', '13:00');
    for (const payload of createChecks(WATER, '2026-11-10', 1)) {
      const id = getRecordId('habitCheck', payload);
      await pullRecord(device, { entity: 'habitCheck', id, payload });
    }
  }

  it('awards the achievement', async () => {
    await pullSeventhCheck();

    expect(await screen.findByText('1 of 5 earned')).toBeOnTheScreen();
  });

  it('is not celebrated', async () => {
    await pullSeventhCheck();

    await screen.findByText('1 of 5 earned');

    expect(screen.queryByText('New achievement')).not.toBeOnTheScreen();
  });
});

it('displays the progress toward a locked achievement', async () => {
  const device = await launchApp({ seedRecords: seedHabits([WATER], SIX_DAY_STREAK) });

  await device.openScreen('Achievements');

  expect(await screen.findByText('6 of 30')).toBeOnTheScreen();
});
