import { act, screen, waitFor } from '@testing-library/react-native';

import { createChecks, createHabit, seedHabits, STRETCH_STEPS } from '../../../test/habits';
import { launchApp, pressControl } from '../../../test/TestDevice';
import { saveDayEntry } from '../../database/repositories/dayEntryRepository';
import * as streakRepository from '../../database/repositories/streakRepository';
import * as cardModule from './TodayHabitCard';

const WATER = createHabit('Water');
const STRETCH = createHabit('Stretch', { steps: STRETCH_STEPS });

afterEach(() => jest.restoreAllMocks());

it('adds a check to the streak', async () => {
  await launchApp({ seedRecords: seedHabits([WATER], createChecks(WATER, '2026-11-07', 3)) });
  await screen.findByText('3-day streak');

  await pressControl('Water', 'checkbox');

  expect(await screen.findByText('4-day streak')).toBeOnTheScreen();
});

it('displays a streak of several years in full', async () => {
  const habit = createHabit('Water', { effectiveFrom: '2020-01-01' });

  await launchApp({ seedRecords: seedHabits([habit], createChecks(habit, '2024-11-10', 730)) });

  expect(await screen.findByText('730-day streak')).toBeOnTheScreen();
});

it('completes the day when every step is checked', async () => {
  await launchApp({ seedRecords: seedHabits([STRETCH]) });

  await pressControl('Neck', 'checkbox');
  await pressControl('Hips', 'checkbox');

  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
});

it('clears a check on the second press', async () => {
  await launchApp({ seedRecords: seedHabits([WATER], createChecks(WATER, '2026-11-10', 1)) });

  await pressControl('Water', 'checkbox');

  expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
});

it('displays a check before it is stored', async () => {
  const device = await launchApp({ seedRecords: seedHabits([WATER]) });
  jest.spyOn(device.runtime.records, 'edit').mockReturnValue(new Promise(() => undefined));

  await pressControl('Water', 'checkbox');

  expect(await screen.findByRole('checkbox', { name: 'Water', checked: true })).toBeOnTheScreen();
});

it('reverts a check that cannot be stored', async () => {
  const device = await launchApp({ seedRecords: seedHabits([WATER]) });
  jest.spyOn(device.runtime.records, 'edit').mockRejectedValue(new Error('disk is full'));

  await pressControl('Water', 'checkbox');
  await screen.findByText(/That didn’t work/);

  expect(await screen.findByRole('checkbox', { name: 'Water', checked: false })).toBeOnTheScreen();
});

describe('a check', () => {
  async function checkWater(spy: jest.SpyInstance) {
    const device = await launchApp({ seedRecords: seedHabits([WATER, STRETCH]) });
    await screen.findByText('0 of 2 done');
    await device.runSync();
    spy.mockClear();
    await pressControl('Water', 'checkbox');
    await screen.findByText('1 of 2 done');
    await waitFor(() => expect(device.runtime.queryClient.isMutating()).toBe(0));
  }

  it('renders only its own card', async () => {
    const renderCard = jest.spyOn(cardModule, 'TodayHabitCard');

    await checkWater(renderCard);

    const renderedNames = renderCard.mock.calls.map(([{ habit }]) => habit.name);
    expect(new Set(renderedNames)).toEqual(new Set(['Water']));
  });

  it('does not reload the streaks', async () => {
    const readStreaks = jest.spyOn(streakRepository, 'readStreaks');

    await checkWater(readStreaks);

    expect(readStreaks).not.toHaveBeenCalled();
  });
});

it.each([
  ['2026-11-07', 1],
  ['2026-10-20', 0],
])(
  'with a period open since 1 November, an entry on %s reloads the streaks %i times',
  async (date, expectedCount) => {
    const device = await launchApp({ periods: [['2026-11-01']], seedRecords: seedHabits([WATER]) });
    await screen.findByText('0 of 1 done');
    await device.runSync();
    const readStreaks = jest.spyOn(streakRepository, 'readStreaks');

    await act(() =>
      device.runtime.records.edit((editor) =>
        saveDayEntry(editor, { date, flow: 'light', mood: null, symptoms: [], note: null }),
      ),
    );

    expect(readStreaks).toHaveBeenCalledTimes(expectedCount);
  },
);

it('clears the checkboxes at midnight', async () => {
  const device = await launchApp({
    seedRecords: seedHabits([WATER], createChecks(WATER, '2026-11-10', 1)),
  });
  await screen.findByText('1 of 1 done');

  await device.setTime('2026-11-11', '00:10');

  expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
});

it('lists no habit outside its phase', async () => {
  await launchApp({ seedRecords: seedHabits([createHabit('Tea', { phases: ['pms'] })]) });

  expect(await screen.findByText('Nothing planned today')).toBeOnTheScreen();
});

it('lists a period habit as soon as the period is logged', async () => {
  const habit = createHabit('Rest', { phases: ['menstruation'] });
  await launchApp({ today: '2026-11-30', seedRecords: seedHabits([habit]) });

  await pressControl('Period started');
  await pressControl('Started today');

  expect(await screen.findByRole('checkbox', { name: 'Rest' })).toBeOnTheScreen();
});
