import { act, screen, waitFor } from '@testing-library/react-native';
import { toInstant, type Habit } from '@tidelle/core';

import { launchWithPermission } from '../../../test/notifications';
import { pullRecord } from '../../../test/sync';
import { createTestDevice, type DeviceOptions } from '../../../test/TestDevice';

const HABIT: Habit = {
  id: 'habit-1',
  name: 'Read',
  emoji: '📖',
  color: '#6C63FF',
  reminderTime: '23:50',
  createdAt: '2026-11-01T10:00:00Z',
  schedules: [
    {
      effectiveFrom: '2026-11-01',
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      phases: [],
      steps: [],
      archived: false,
    },
  ],
};
const OPTIONS: DeviceOptions = {
  periods: [],
  seedRecords: (editor) => editor.saveRecord('habit', HABIT),
};

it('schedules a reminder at launch', async () => {
  const device = await createTestDevice(OPTIONS);
  device.notifier.setPermission('granted');

  await device.launch();

  await waitFor(() =>
    expect(device.notifier.listPending()).toMatchObject([
      { title: '📖 Read', trigger: { kind: 'daily', time: '23:50' } },
    ]),
  );
});

it('replaces a reminder with the same clock time after a zone change', async () => {
  const device = await launchWithPermission('granted', OPTIONS);

  device.timeZone = 'America/New_York';
  await device.setTime('2026-11-10', '06:00');

  await waitFor(() =>
    expect(device.notifier.listPending()).toMatchObject([
      { id: expect.stringContaining('New_York'), trigger: { time: '23:50' } },
    ]),
  );
});

it('cancels the reminder of a habit that another device deleted', async () => {
  const device = await launchWithPermission('granted', OPTIONS);

  await pullRecord(device, { entity: 'habit', id: HABIT.id });

  await waitFor(() => expect(device.notifier.listPending()).toEqual([]));
});

it('cancels every reminder at sign-out', async () => {
  const device = await launchWithPermission('granted', OPTIONS);

  await act(() => device.runtime.session.eraseLocalData());

  expect(device.notifier.listPending()).toEqual([]);
});

it('opens the habit on the reminder date after a cold start past midnight', async () => {
  const device = await createTestDevice(OPTIONS);
  device.notifier.simulateTap({ habitId: HABIT.id, deliveredAt: toInstant('2026-11-09', '23:50') });

  await device.launch();

  expect(await screen.findByText(/Monday,? 9 November/)).toBeOnTheScreen();
});
