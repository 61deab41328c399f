import { act, waitFor } from '@testing-library/react-native';
import type { Profile } from '@tidelle/core';

import { FakeApi } from '../../../test/FakeApi';
import { addShareHandlers } from '../../../test/sharing';
import { launchApp, type TestDevice } from '../../../test/TestDevice';
import { updateProfile } from '../../database/repositories/profileRepository';

const UPLOAD_ROUTE = 'PUT /share-snapshot';

/** The database and `FakeApi` settle in microtasks, which `act` drains, so uploads finish too. */
async function launchAndSync(labels = ['Alex']): Promise<TestDevice> {
  const device = await launchApp({ api: addShareHandlers(new FakeApi(), labels) });
  await waitFor(() => expect(device.api.listRequests('GET /shares')).not.toHaveLength(0));
  await device.runSync();
  return device;
}

async function syncProfileChange(device: TestDevice, changes: Partial<Profile>): Promise<void> {
  await act(() => device.runtime.records.edit((editor) => updateProfile(editor, changes)));
  await device.runSync();
}

function getLastUpload(device: TestDevice): unknown {
  return device.api.listRequests(UPLOAD_ROUTE).at(-1)?.body;
}

it('uploads nothing for a user without a link', async () => {
  expect(getLastUpload(await launchAndSync([]))).toBeUndefined();
});

it('does not upload an unchanged snapshot again', async () => {
  const device = await launchAndSync();

  await device.runSync();

  expect(device.api.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('uploads no prediction after a pause', async () => {
  const device = await launchAndSync();

  await syncProfileChange(device, { pausedSince: '2026-11-10', pauseReason: 'other' });

  expect(getLastUpload(device)).toMatchObject({ prediction: null });
});

it('uploads no fertile window after fertile days are hidden', async () => {
  const device = await launchAndSync();

  await syncProfileChange(device, { hideFertileDays: true });

  expect(getLastUpload(device)).toMatchObject({ prediction: { fertileWindow: null } });
});

it('uploads the new cursor after a profile change that keeps the prediction', async () => {
  const device = await launchAndSync();

  await syncProfileChange(device, { weekStart: 0 });

  expect(getLastUpload(device)).toMatchObject({ syncCursor: String(device.api.recordLog.length) });
});

it('uploads a changed time zone', async () => {
  const device = await launchAndSync();

  device.timeZone = 'Asia/Tokyo';
  await device.runSync();

  expect(getLastUpload(device)).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

it('uploads for a link that another device created', async () => {
  const device = await launchAndSync([]);
  addShareHandlers(device.api, ['Alex']);

  await syncProfileChange(device, { weekStart: 0 });

  expect(getLastUpload(device)).toBeDefined();
});

it('retries a failed upload after the next sync', async () => {
  const device = await launchAndSync();
  device.api.setFailure(UPLOAD_ROUTE, 500, 'internal');
  await syncProfileChange(device, { weekStart: 0 });

  await device.runSync();

  expect(device.api.listRequests(UPLOAD_ROUTE)).toHaveLength(3);
});
