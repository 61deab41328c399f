import { readFile } from 'node:fs/promises';
import { pullRecords } from '@tidelle/api-client';

import {
  createAccount,
  createAccountWithPeriods,
  createEmail,
  getDate,
  type TestAccount,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { acceptDisclaimer } from '../support/onboarding';
import { pickFile } from '../support/transfer';

/** Omits the profile, whose disclaimer acceptance differs between accounts. */
async function fetchPayloads({ client }: TestAccount) {
  const { data } = await pullRecords({ client });
  const records = data.records.filter(({ entity }) => entity !== 'profile');
  expect(data.hasMore).toBe(false);
  return Object.fromEntries(records.map(({ entity, id, payload }) => [`${entity} ${id}`, payload]));
}

test('an import during onboarding gives a learned prediction', async ({ openDevice }) => {
  const device = await openDevice();
  await device.signInWithEmail(createEmail());
  await acceptDisclaimer(device);

  await device.tapControl(/^Import/);
  await pickFile(device, 'periods.csv', ['Start date', ...[-74, -42, -10].map(getDate)].join('\n'));
  await device.tapControl('Add to Tidelle');
  await device.tapControl('Done');
  await device.tapControl('Continue');
  await device.tapControl('I’m not sure');

  await device.expectText('Period in 22 days');
});

test('an export is restored on the server of an empty account', async ({ openDevice }) => {
  const sourceAccount = await createAccount({ cycleCount: 3, habitCount: 1 });
  const targetAccount = await createAccountWithPeriods([]);
  const source = await openDevice(sourceAccount);
  await source.openScreen('DataTransfer');
  const download = source.page.waitForEvent('download');
  await source.tapControl(/Everything/);

  const target = await openDevice(targetAccount);
  await target.openScreen('Import');
  await pickFile(target, 'tidelle.json', await readFile(await (await download).path()));
  await target.tapControl('Add to Tidelle');
  await target.expectText('Import complete');
  await target.runSync();

  expect(await fetchPayloads(targetAccount)).toMatchObject(await fetchPayloads(sourceAccount));
});

test('the server accepts an imported entry whose text exceeded the limits', async ({
  openDevice,
}) => {
  const account = await createAccountWithPeriods([]);
  const device = await openDevice(account);
  await device.openScreen('Import');

  await pickFile(
    device,
    'days.csv',
    `Date,Symptoms,Note\n${getDate(-1)},${'🌙'.repeat(50)},\0${'🌙'.repeat(600)}`,
  );
  await device.tapControl('Add to Tidelle');
  await device.expectText('Import complete');
  await device.runSync();

  expect(await fetchPayloads(account)).toMatchObject({
    [`dayEntry ${getDate(-1)}`]: { note: '🌙'.repeat(500) },
  });
});
