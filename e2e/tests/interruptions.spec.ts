import { pullRecords } from '@tidelle/api-client';

import { createAccount, createAccountWithPeriods, getDate } from '../support/accounts';
import { API_URL } from '../support/addresses';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { pickFile } from '../support/transfer';

/** Restarts the app while the request that `startRequest` causes is unanswered. */
async function restartDuringRequest(
  device: Device,
  urlPattern: RegExp,
  startRequest: () => Promise<void>,
) {
  const request = Promise.withResolvers();
  await device.page.route(
    (url) => url.origin === API_URL && urlPattern.test(url.href),
    request.resolve,
    { times: 1 },
  );
  await startRequest();
  await request.promise;
  await device.restart();
}

test('the first pull finishes after a restart between two pages', async ({ openDevice }) => {
  const { token } = await createAccount({ cycleCount: 13, habitCount: 5 });
  const device = await openDevice();

  await restartDuringRequest(device, /pull\?since/, () =>
    device.callService('controls', 'signIn', token),
  );

  await device.tapControl('Habits', 'tab');
  await device.expectText('Walk outside');
});

test('a download can be repeated after a restart', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  async function startDownload() {
    await device.tapControl('Wellbeing', 'tab');
    await device.tapControl('Download Night rain');
  }
  await restartDuringRequest(device, /\/file$/, startDownload);

  await startDownload();

  await expect(device.getControl('Remove download of Night rain')).toBeVisible();
});

test('a restart during an import stores all entries or none', async ({ openDevice }) => {
  const rows = Array.from({ length: 450 }, (_value, index) => `${getDate(-index)},Note ${index}`);
  const account = await createAccountWithPeriods([]);
  const device = await openDevice(account);
  await device.openScreen('Import');
  await pickFile(device, 'diary.csv', ['Date,Note', ...rows].join('\n'));

  await device.tapControl('Add to Tidelle');
  await device.restart();
  await device.runSync();

  const { data } = await pullRecords({ client: account.client });
  expect([0, rows.length]).toContain(
    data.records.filter(({ entity }) => entity === 'dayEntry').length,
  );
});
