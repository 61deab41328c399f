import { screen } from '@testing-library/react-native';

import {
  BASE_PERIODS,
  launchApp,
  pressControl,
  type DeviceOptions,
} from '../../../test/TestDevice';
import { listCycles } from '../../database/repositories/cycleRepository';

async function openCurrentPeriod(options?: DeviceOptions) {
  const device = await launchApp(options);
  await device.openScreen('CycleHistory');
  await pressControl(/1 November 2026/);
  return device;
}

it('pushes a tombstone and a new record when a start moves', async () => {
  const device = await openCurrentPeriod();

  await pressControl(/Monday,? 2 November/);
  await pressControl('Save');
  await screen.findByText('Period saved');
  await device.runSync();

  const payloadsById = new Map(device.api.recordLog.map(({ id, payload }) => [id, payload]));
  expect([payloadsById.get('2026-11-01'), payloadsById.get('2026-11-02')]).toMatchObject([
    undefined,
    { endDate: '2026-11-05' },
  ]);
});

it('explains an end that precedes the start', async () => {
  await openCurrentPeriod();

  await pressControl(/Monday,? 9 November/);
  await pressControl('Save');

  expect(await screen.findByText(/The last day is before the first day/)).toBeOnTheScreen();
});

it('deletes every stored row of a merged period', async () => {
  const device = await openCurrentPeriod({ periods: [...BASE_PERIODS, ['2026-11-02']] });

  await pressControl('Delete period');
  await screen.findByText('Period deleted');

  expect(await device.runtime.database.read(listCycles)).toHaveLength(2);
});

it('restores a deleted period with Undo', async () => {
  await openCurrentPeriod();
  await pressControl('Delete period');

  await pressControl('Undo');

  expect(await screen.findByText('1 November 2026')).toBeOnTheScreen();
});

it.each([
  [0, 'SMTWTFS'],
  [1, 'MTWTFSS'],
])('with week start %i orders the picker as %s', async (weekStart, expectedLabels) => {
  await openCurrentPeriod({ profile: { weekStart } });

  const labelRows = await screen.findAllByTestId('weekday-labels', { includeHiddenElements: true });
  expect(labelRows.at(-1)).toHaveTextContent(expectedLabels);
});
