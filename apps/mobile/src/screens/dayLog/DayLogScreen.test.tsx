import { screen } from '@testing-library/react-native';
import { MAX_SYMPTOM_COUNT, type DayEntry } from '@tidelle/core';

import { pullRecord } from '../../../test/sync';
import { fillField, launchApp, pressControl, type TestDevice } from '../../../test/TestDevice';
import { listCycles } from '../../database/repositories/cycleRepository';
import { listDayEntries } from '../../database/repositories/dayEntryRepository';

const TODAY = '2026-11-28';
const STORED_ENTRY: DayEntry = {
  date: '2026-11-02',
  flow: 'heavy',
  mood: 'tired',
  symptoms: ['custom:Itchy skin'],
  note: null,
};

async function openDayLog(date = TODAY) {
  const device = await launchApp({
    today: TODAY,
    seedRecords: (editor) => editor.saveRecord('dayEntry', STORED_ENTRY),
  });
  await device.openScreen('DayLog', { date });
  return device;
}

function readEntries({ runtime }: TestDevice, date = TODAY) {
  return runtime.database.read((queries) =>
    listDayEntries(queries, { startDate: date, endDate: date }),
  );
}

async function saveEntry() {
  await pressControl('Save');
  await screen.findByText('Log saved');
}

it('opens from a calendar day with the stored values', async () => {
  await launchApp({ seedRecords: (editor) => editor.saveRecord('dayEntry', STORED_ENTRY) });
  await pressControl('Calendar', 'tab');

  await pressControl(/2 November, period, has a log/);

  expect(await screen.findByRole('radio', { name: 'Heavy' })).toBeChecked();
});

it('stores mood, symptoms and the note as typed', async () => {
  const note = '=1+1, "quoted"\n<b>🌙</b>';
  const device = await openDayLog();

  await pressControl('Calm', 'radio');
  await pressControl('Cramps', 'checkbox');
  await fillField('Note', note);
  await saveEntry();

  expect(await readEntries(device)).toEqual([
    { date: TODAY, flow: null, mood: 'calm', symptoms: ['cramps'], note },
  ]);
});

it('offers a previously logged custom symptom', async () => {
  await openDayLog();

  expect(await screen.findByRole('checkbox', { name: 'Itchy skin' })).not.toBeChecked();
});

it.each([
  [' Sore feet ', 'custom:Sore feet'],
  ['HEADACHE', 'headache'],
])('stores the typed symptom "%s" as %s', async (label, expectedSymptom) => {
  const device = await openDayLog();

  await pressControl('Add your own');
  await fillField('Symptom', label);
  await pressControl('Add symptom');
  await saveEntry();

  expect(await readEntries(device)).toMatchObject([{ symptoms: [expectedSymptom] }]);
});

it('rejects a note of 501 code points', async () => {
  await openDayLog();

  await fillField('Note', '🌙'.repeat(501));
  await pressControl('Save');

  expect(await screen.findByText('Please shorten this to 500 characters.')).toBeOnTheScreen();
});

it('rejects more symptoms than the limit', async () => {
  const symptoms = Array.from({ length: MAX_SYMPTOM_COUNT }, (_value, index) => `custom:${index}`);
  const device = await launchApp({
    seedRecords: (editor) => editor.saveRecord('dayEntry', { ...STORED_ENTRY, symptoms }),
  });
  await device.openScreen('DayLog', { date: STORED_ENTRY.date });

  await pressControl('Show all');
  await pressControl('Cramps', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    new RegExp(`${MAX_SYMPTOM_COUNT} symptoms`),
  );
});

it('starts a period when the question is accepted', async () => {
  await openDayLog();

  await pressControl('Medium', 'radio');
  await pressControl('Save');
  await pressControl('Yes, start a period');

  expect(await screen.findByText('Day 1')).toBeOnTheScreen();
});

it('stores spotting without a cycle when the question is declined', async () => {
  const device = await openDayLog();

  await pressControl('Spotting', 'radio');
  await pressControl('Save');
  await pressControl('Just spotting');

  expect(await readEntries(device)).toMatchObject([{ flow: 'spotting' }]);
  expect(await device.runtime.database.read(listCycles)).toHaveLength(3);
});

it('extends a period that ended two days earlier', async () => {
  const device = await openDayLog('2026-11-07');

  await pressControl('Light', 'radio');
  await pressControl('Save');
  await pressControl('Yes, extend that period');
  await screen.findByText('Period saved');

  expect((await device.runtime.database.read(listCycles)).at(-1)).toMatchObject({
    startDate: '2026-11-01',
    endDate: '2026-11-07',
  });
});

it('clears an entry', async () => {
  const device = await openDayLog(STORED_ENTRY.date);

  await pressControl('Clear this day');
  await screen.findByText('Log cleared');

  expect(await readEntries(device, STORED_ENTRY.date)).toEqual([]);
});

it('asks before discarding a changed form', async () => {
  await openDayLog();
  await fillField('Note', 'Unsaved');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the text when the database write fails', async () => {
  const device = await openDayLog();
  await fillField('Note', 'Unsaved');
  await (await device.services.databaseFile.open()).queryRows('PRAGMA query_only = ON', []);

  await pressControl('Save');

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
});

it('keeps a field that was pulled while the form was open', async () => {
  const device = await openDayLog();
  await pressControl('Calm', 'radio');
  await pullRecord(device, {
    entity: 'dayEntry',
    id: TODAY,
    payload: { date: TODAY, flow: null, mood: null, symptoms: [], note: 'Remote note' },
  });

  await saveEntry();

  expect(await readEntries(device)).toMatchObject([{ mood: 'calm', note: 'Remote note' }]);
});
