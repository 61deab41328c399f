import { act, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { pressControl } from '../../../test/TestDevice';
import {
  createPickedFile,
  createSampleFile,
  launchImport,
  readStoredRecords,
} from '../../../test/transfer';
import type { RecordEditor } from '../../database/RecordEditor';
import { recordVersions } from '../../database/schema';

const createClueFile = () => createSampleFile('clue-measurements.json');

async function confirmImport() {
  await pressControl('Add to Tidelle');
  await screen.findByText('Import complete');
}

/** Day entries are written after cycles, so the failure interrupts the import. */
function failEntryWrites({ queries }: RecordEditor) {
  return queries.values(sql`
    CREATE TRIGGER fail_insert BEFORE INSERT ON day_entries
    BEGIN SELECT RAISE(FAIL, 'disk is full'); END`);
}

it('writes nothing before the preview is confirmed', async () => {
  const device = await launchImport(createClueFile);

  await screen.findByLabelText('Daily logs: 16');

  expect(await readStoredRecords(device)).toMatchObject({ cycles: [], dayEntries: [] });
});

it('shows a learned prediction after an import', async () => {
  await launchImport(createClueFile);

  await confirmImport();
  await pressControl('Done');

  expect(await screen.findByText('Period in 21 days')).toBeOnTheScreen();
});

it('offers nothing to add when a file is imported again', async () => {
  const device = await launchImport(createClueFile);
  await confirmImport();
  await pressControl('Done');

  await device.openScreen('Import');
  await pressControl('Choose a file');

  expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
  expect(screen.queryByText('Add to Tidelle')).not.toBeOnTheScreen();
});

it('changes nothing when a write fails during the import', async () => {
  const device = await launchImport(createClueFile, { seedRecords: failEntryWrites });
  const recordsBefore = await readStoredRecords(device);

  await pressControl('Add to Tidelle');
  await screen.findByText(/couldn’t be saved, and nothing was changed/);

  const versions = await device.runtime.database.read((queries) =>
    queries.select().from(recordVersions),
  );
  expect(await readStoredRecords(device)).toEqual(recordsBefore);
  expect(versions).toMatchObject([{ entity: 'profile' }]);
});

it('keeps an entry that is stored between the preview and the confirmation', async () => {
  const entry = { date: '2026-09-03', flow: null, mood: null, symptoms: [], note: 'Mine' };
  const device = await launchImport(createClueFile);
  await screen.findByText('Add to Tidelle');

  await act(() => device.runtime.records.edit((editor) => editor.saveRecord('dayEntry', entry)));
  await confirmImport();

  expect((await readStoredRecords(device)).dayEntries[0]).toEqual(entry);
});

it('removes the imported records on undo', async () => {
  const device = await launchImport(createClueFile);
  await confirmImport();

  await pressControl('Undo import');
  await screen.findByText('Choose a file');

  expect(await readStoredRecords(device)).toMatchObject({ cycles: [], dayEntries: [] });
});

it('applies the selected date order', async () => {
  await launchImport(() => createSampleFile('spreadsheet-starts-ambiguous.csv'));

  await pressControl(/9 March 2026/, 'radio');
  await pressControl('Continue');

  expect(await screen.findByText('February 2026')).toBeOnTheScreen();
});

it('lists a skipped row with its reason', async () => {
  await launchImport(() => createPickedFile('Start\n2026-09-03\nsoon'));

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText(/“soon”.*can’t be read/)).toBeOnTheScreen();
});

it('explains that a file of another shape is not recognized', async () => {
  await launchImport(() => createPickedFile('{"periods":["2026-09-03"]}'));

  expect(await screen.findByText('We don’t recognise this file')).toBeOnTheScreen();
});

it('names the file to extract from a password-protected ZIP', async () => {
  await launchImport(() => createSampleFile('ClueDataDownload-2026-11-10.zip'));

  expect(await screen.findByText(/choose measurements.json for Clue/)).toBeOnTheScreen();
});

it('reports a failed read', async () => {
  await launchImport(() => ({
    ...createClueFile(),
    readBytes: () => Promise.reject(new Error('I/O error')),
  }));

  expect(await screen.findByText('We couldn’t open this file')).toBeOnTheScreen();
});

it('stays on the introduction when the picker is cancelled', async () => {
  await launchImport(() => null);

  expect(
    await screen.findByRole('button', { name: 'Choose a file', disabled: false }),
  ).toBeOnTheScreen();
});

it('closes the file without a preview when the read is cancelled', async () => {
  const firstChunk = Promise.withResolvers<Uint8Array>();
  const file = { ...createClueFile(), readBytes: () => firstChunk.promise };
  await launchImport(() => file);

  await pressControl('Cancel');
  await act(async () => firstChunk.resolve(Buffer.from('Start')));

  expect(file.close).toHaveBeenCalled();
  expect(screen.getByText('Bring your history')).toBeOnTheScreen();
});
