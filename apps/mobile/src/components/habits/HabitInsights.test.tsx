import { screen } from '@testing-library/react-native';
import type { LocalDate, Profile } from '@tidelle/core';

import { createChecks, createHabit, seedHabits } from '../../../test/habits';
import { launchApp } from '../../../test/TestDevice';

async function openInsights(effectiveFrom: LocalDate, profile?: Partial<Profile>) {
  const habit = createHabit('Water', { effectiveFrom });
  const device = await launchApp({
    profile,
    seedRecords: seedHabits([habit], createChecks(habit, '2026-11-02', 5)),
  });
  await device.openScreen('Insights');
  await screen.findByText('Habit completion');
}

it('counts the days of the last 7, 30 and 90 days', async () => {
  await openInsights('2026-09-03');

  expect(screen.getByLabelText('7 days: 3 of 6 scheduled days done')).toBeOnTheScreen();
  expect(screen.getByLabelText('30 days: 5 of 29 scheduled days done')).toBeOnTheScreen();
  expect(screen.getByLabelText('90 days: 5 of 68 scheduled days done')).toBeOnTheScreen();
});

it('counts the days of each phase from the third cycle', async () => {
  await openInsights('2026-09-03');

  expect(screen.getByLabelText('Period: 4 of 14 scheduled days done')).toBeOnTheScreen();
});

it('displays no phases before the third cycle', async () => {
  await openInsights('2026-10-20');

  expect(screen.queryByLabelText(/^Period: .* done/)).not.toBeOnTheScreen();
});

it('omits the fertile phase when fertile days are hidden', async () => {
  await openInsights('2026-09-03', { hideFertileDays: true });

  expect(screen.queryByLabelText(/^Fertile/)).not.toBeOnTheScreen();
});

it('displays no phases while predictions are paused', async () => {
  await openInsights('2026-09-03', { pausedSince: '2026-11-09', pauseReason: 'other' });

  expect(screen.queryByText('Habits by phase')).not.toBeOnTheScreen();
});
