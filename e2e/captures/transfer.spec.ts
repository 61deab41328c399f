import { readFile } from 'node:fs/promises';

import { createAccount, createAccountWithPeriods, getDate } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { SMALL_PHONE, test } from '../support/fixtures';
import { pickFile, pickSample } from '../support/transfer';

const IRREGULAR_CSV = [
  'Date,Flow,Mood,Weight,Sleep',
  `${getDate(-20)},heavy,"sad, angry",61,7`,
  `${getDate(-19)},lots,,,`,
  'some time in spring,light,,,',
  `${getDate(9)},light,,,`,
].join('\n');

test('export', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.openScreen('DataTransfer');
  await device.captureScreen('data-transfer-default');
  await device.setOffline(true);
  await device.expectText('You can export offline');
  await device.captureScreen('data-transfer-offline');
  await device.setOffline(false);
  await device.getText('You can export offline').waitFor({ state: 'hidden' });
  await device.page.route(`${API_URL}/shares`, (route) => route.abort());
  await device.tapControl(/Everything/);
  await device.expectText('Export without your posts?');
  await device.captureScreen('data-transfer-incomplete');
});

test('import', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithPeriods([]));
  await device.openScreen('Import');
  await device.captureScreen('import-default');
  await device.tapControl('Clue');
  await device.captureScreen('import-instructions');
  await device.tapControl('Close');
  await pickSample(device, 'ClueDataDownload-2026-11-10.zip');
  await device.captureScreen('import-encrypted');
  await pickFile(device, 'other.json', '{}');
  await device.captureScreen('import-rejected');
  await pickSample(device, 'spreadsheet-starts-ambiguous.csv');
  await device.tapControl(/3 September/, 'radio');
  await device.captureScreen('import-date-order');
  await device.tapControl('Continue');
  await device.tapControl('Start over');
  await pickSample(device, 'clue-measurements.json');
  await device.captureScreen('import-preview');
  await device.tapControl('Add to Tidelle');
  await device.captureScreen('import-complete');
});

test('import of a Tidelle file', async ({ openDevice }) => {
  const source = await openDevice(await createAccount({ habitCount: 3 }));
  await source.openScreen('DataTransfer');
  const download = source.page.waitForEvent('download');
  await source.tapControl(/Everything/);
  const content = await readFile(await (await download).path());
  await source.tapControl(/Import from a file/);
  await pickFile(source, 'tidelle.json', content);
  await source.captureScreen('import-repeated');

  const target = await openDevice(await createAccountWithPeriods([]));
  await target.openScreen('Import');
  await pickFile(target, 'tidelle.json', content);
  await target.getText('Also included').scrollIntoViewIfNeeded();
  await target.captureScreen('import-restore');
});

test('import in progress', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithPeriods([]));
  await device.openScreen('Import');
  // The third read never resolves, which holds the progress at a fixed value.
  await device.page.evaluate(() => {
    let readCount = 0;
    Blob.prototype.arrayBuffer = function () {
      return ++readCount < 3 ? new Response(this).arrayBuffer() : new Promise(() => undefined);
    };
  });
  await pickFile(device, 'export.xml', '<HealthData>'.padEnd(310_000));
  await device.captureScreen('import-reading');
});

test('import on a small phone', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithPeriods([]), SMALL_PHONE);
  await device.openScreen('DataTransfer');
  await device.captureScreen('data-transfer-small');
  await device.tapControl(/Import from a file/);
  await pickSample(device, 'ClueDataDownload-2026-11-10.zip');
  await device.captureScreen('import-encrypted-small');
  await pickFile(device, 'My period and mood diary since 2019 (copy 2) final.csv', IRREGULAR_CSV);
  await device.captureScreen('import-preview-small');
  await device.getText('Weight, Sleep').scrollIntoViewIfNeeded();
  await device.captureScreen('import-skipped-small');
});
