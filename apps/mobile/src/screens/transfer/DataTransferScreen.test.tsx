import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { launchApp, pressControl } from '../../../test/TestDevice';
import { createPickedFile, launchImport, readStoredRecords } from '../../../test/transfer';
import type { RecordEditor } from '../../database/RecordEditor';
import type { TextFile } from '../../services/files/fileSharer';

const HABIT_ID = '0b8e6f4e-6a55-4d0c-9a53-5d1f0c7f2a11';

async function seedRecords(editor: RecordEditor) {
  await editor.saveRecord('dayEntry', {
    date: '2026-11-02',
    flow: 'heavy',
    mood: 'tired',
    symptoms: ['cramps', 'custom:Cold feet'],
    note: '=1+1, "early"\nnight',
  });
  await editor.saveRecord('habit', {
    id: HABIT_ID,
    name: 'Stretch',
    emoji: '🧘',
    color: '#5A4FE6',
    reminderTime: null,
    createdAt: '2026-11-01T08:00:00.000Z',
    schedules: [
      { effectiveFrom: '2026-11-01', weekdays: [1], phases: [], steps: [], archived: false },
    ],
  });
  await editor.saveRecord('habitCheck', {
    habitId: HABIT_ID,
    stepId: 'habit',
    date: '2026-11-02',
    done: true,
  });
  await editor.saveRecords('achievement', [
    { code: 'first_log', earnedAt: '2026-11-02T08:00:00Z' },
    { code: 'cycles_3', earnedAt: '2026-11-01T08:00:00Z' },
  ]);
}

function createApi() {
  const api = new FakeApi();
  api.setHandler('GET /account/posts', () => ({ posts: [{ body: 'Hello' }] }));
  api.setHandler('GET /shares', () => ({ shares: [{ label: 'Sam' }], revokesAt: null }));
  return api;
}

async function launchExport(api = createApi()) {
  const shareTextFile = jest.fn(async (_file: TextFile) => undefined);
  const device = await launchApp({
    api,
    seedRecords,
    profile: { weekStart: 0 },
    services: {
      fileSharer: { shareTextFile, sharePdf: jest.fn(), deleteTemporaryFiles: jest.fn() },
    },
  });
  await device.openScreen('DataTransfer');

  async function waitForSharedText() {
    await waitFor(() => expect(shareTextFile).toHaveBeenCalled());
    return String(shareTextFile.mock.lastCall?.[0].text);
  }
  return { device, shareTextFile, waitForSharedText };
}

it('restores identical records in an empty account', async () => {
  const { device, waitForSharedText } = await launchExport();
  await pressControl(/Everything/);
  const text = await waitForSharedText();
  const exportedRecords = await readStoredRecords(device);
  await screen.unmount();

  const newDevice = await launchImport(() => createPickedFile(text));
  await pressControl('Add to Tidelle');
  await screen.findByText('Import complete');

  expect(await readStoredRecords(newDevice)).toEqual(exportedRecords);
});

it('includes posts and share labels when online', async () => {
  const { waitForSharedText } = await launchExport();

  await pressControl(/Everything/);

  expect(JSON.parse(await waitForSharedText())).toMatchObject({
    posts: [{ body: 'Hello' }],
    shares: [{ label: 'Sam' }],
  });
});

it('exports the local records when offline', async () => {
  const { device, waitForSharedText } = await launchExport();
  await device.setOnline(false);

  await pressControl(/Everything/);

  expect(JSON.parse(await waitForSharedText())).toMatchObject({
    habits: [{ name: 'Stretch' }],
    posts: null,
  });
});

it('asks before omitting posts after a server error', async () => {
  const api = createApi();
  api.setFailure('GET /account/posts', 500, 'internal');
  const { waitForSharedText } = await launchExport(api);

  await pressControl(/Everything/);
  await pressControl('Export the rest');

  expect(JSON.parse(await waitForSharedText())).toMatchObject({ posts: null });
});

it.each([
  [/Periods and daily logs/, `2026-11-02,yes,heavy,tired,"cramps, Cold feet","'=1+1`],
  [/Habit history/, '2026-11-02,Stretch,,done'],
])('shares the CSV for %s', async (label, expectedRow) => {
  const { waitForSharedText } = await launchExport();

  await pressControl(label);

  expect(await waitForSharedText()).toContain(expectedRow);
});

it('reports a file that cannot be shared', async () => {
  const { shareTextFile } = await launchExport();
  shareTextFile.mockRejectedValue(new Error('disk is full'));

  await pressControl(/Habit history/);

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});
