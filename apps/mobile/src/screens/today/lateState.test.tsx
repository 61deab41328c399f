import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../../../test/TestDevice';
import { listCycles } from '../../database/repositories/cycleRepository';

const LATE_OPTIONS = { today: '2026-12-04' };
const PAUSED_OPTIONS = { today: '2027-03-01', profile: { pausedSince: '2026-12-04' } };

it.each([
  ['2026-12-01', 'Period expected today'],
  ['2026-12-02', 'Late by 1 day'],
  ['2026-12-04', 'Late by 3 days'],
])('on %s displays "%s"', async (today, expectedText) => {
  await launchApp({ today });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('displays no prediction while late', async () => {
  await launchApp(LATE_OPTIONS);
  await screen.findByText('Late by 3 days');

  expect(screen.queryByText(/Likely|confidence|Period in|phase/)).toBeNull();
});

it('marks late days on the calendar', async () => {
  await launchApp(LATE_OPTIONS);

  await pressControl('Calendar', 'tab');

  expect(await screen.findAllByLabelText(/December.*, late/)).toHaveLength(3);
});

it('restores predictions when the start is logged', async () => {
  await launchApp(LATE_OPTIONS);

  await pressControl('My period started');

  expect(await screen.findByText('Period in 31 days')).toBeOnTheScreen();
});

it('returns to the late state after Undo', async () => {
  await launchApp(LATE_OPTIONS);
  await pressControl('My period started');
  await screen.findByText('Day 1');

  await pressControl('Undo');

  expect(await screen.findByText('Late by 3 days')).toBeOnTheScreen();
});

it('logs an earlier start', async () => {
  await launchApp(LATE_OPTIONS);

  await pressControl('It started earlier');
  await pressControl('Started on 3 December');

  expect(await screen.findByText('Day 2')).toBeOnTheScreen();
});

it('opens the guide with advice on urgent care', async () => {
  await launchApp(LATE_OPTIONS);

  await pressControl('Why am I late?');

  expect(await screen.findByText('When to get help now')).toBeOnTheScreen();
});

it('excludes the current cycle when predictions are paused', async () => {
  const device = await launchApp(LATE_OPTIONS);
  await device.openScreen('Pause');

  await pressControl('Pause predictions');
  await screen.findByText('Predictions are paused');

  expect(await device.runtime.database.read(listCycles)).toMatchObject([
    { excluded: false },
    { excluded: false },
    { excluded: true },
  ]);
});

it('offers to resume when a start is logged during a pause', async () => {
  await launchApp(PAUSED_OPTIONS);

  await pressControl('Period started');
  await pressControl('Started today');
  await screen.findByText('Resume predictions?');
  await pressControl('Resume');

  expect(await screen.findByText('Period in 30 days')).toBeOnTheScreen();
});

it('asks for a newer period before resuming into the late state', async () => {
  await launchApp(PAUSED_OPTIONS);

  await pressControl('Resume predictions');

  expect(await screen.findByText('Have you had a period since?')).toBeOnTheScreen();
});
