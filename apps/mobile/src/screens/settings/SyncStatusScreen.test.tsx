import { screen } from '@testing-library/react-native';
import type { PushBatch } from '@tidelle/api-client';

import { FakeApi } from '../../../test/FakeApi';
import { launchApp, pressControl, type DeviceOptions } from '../../../test/TestDevice';

function createRejectingApi(rejectedIds: Set<string>) {
  const api = new FakeApi();
  api.setHandler('POST /sync/push', ({ body }) => ({
    results: (body as PushBatch).records.map(({ id }) =>
      rejectedIds.has(id) ? { status: 'rejected', code: 'future_date' } : { status: 'applied' },
    ),
  }));
  return api;
}

async function openSyncStatus(options?: DeviceOptions) {
  const device = await launchApp(options);
  await device.openScreen('SyncStatus');
}

it('counts pending changes while offline', async () => {
  const api = new FakeApi();
  api.isReachable = false;

  await openSyncStatus({ api, periods: [['2026-11-01']] });

  expect(await screen.findByText('2 changes')).toBeOnTheScreen();
});

it.each([
  [500, 'internal', 'Sync is delayed'],
  [401, 'unauthenticated', 'Sync is paused'],
])('describes a push that fails with status %d', async (status, code, expectedTitle) => {
  const api = new FakeApi();
  api.setFailure('POST /sync/push', status, code);

  await openSyncStatus({ api });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('leads from the banner on Today to the rejected period and its reason', async () => {
  await launchApp({ api: createRejectingApi(new Set(['2026-11-01'])) });

  await pressControl('Take a look');

  const name = /Period that started on 1 November 2026.*Its date is in the future/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('names a rejected check whose habit is deleted', async () => {
  const check = { habitId: 'habit-1', stepId: 'step-1', date: '2026-11-09', done: true };

  await openSyncStatus({
    api: createRejectingApi(new Set(['habit-1:step-1:2026-11-09'])),
    seedRecords: (editor) => editor.saveRecord('habitCheck', check),
  });

  expect(await screen.findByText('A deleted habit on 9 November 2026')).toBeOnTheScreen();
});

it('sends a rejected change again on a manual sync', async () => {
  const rejectedIds = new Set(['2026-11-01']);
  await openSyncStatus({ api: createRejectingApi(rejectedIds) });
  await screen.findByText('Not everything synced');
  rejectedIds.clear();

  await pressControl('Sync now');

  expect(await screen.findByText('All changes synced')).toBeOnTheScreen();
});
