import * as fc from 'fast-check';

import { buildEntry, parseValidText, readSample, listPeriodDates, TODAY } from '../../test/imports';
import { isDayEntryEmpty, type DayEntry } from '../dayEntries/dayEntry';
import { parseImportText } from './parseImportText';
import { dayEntrySchema } from './recordSchemas';
import type { ParsedImport } from './types';

const expected = JSON.parse(readSample('expected.json').toString()) as ParsedImport;

function changeEntries(getChanges: (entry: DayEntry) => Partial<DayEntry>): DayEntry[] {
  return expected.dayEntries
    .map((entry) => ({ ...entry, ...getChanges(entry) }))
    .filter((entry) => !isDayEntryEmpty(entry));
}

const floEntries = changeEntries(({ date, flow }) => ({
  flow: date >= '2026-11-01' || flow === 'spotting' ? flow : null,
}));
const appleHealthEntries = [
  ...changeEntries(({ date, flow }) => ({
    flow: date === '2026-10-04' ? null : flow,
    mood: null,
    note: null,
  })),
  buildEntry('2026-11-06', { flow: 'none' }),
];
const EXPECTED_ENTRIES = {
  'drip-data.csv': expected.dayEntries,
  'clue-measurements.json': expected.dayEntries,
  'clue-legacy.cluedata': changeEntries(() => ({ note: null })),
  'flo.json': floEntries,
  'flo-separate-events.json': floEntries.map((entry) => ({ ...entry, note: null })),
  'apple-health-ios17.xml': appleHealthEntries,
  'apple-health-ios18.xml': appleHealthEntries,
  'spreadsheet-days-month-first.csv': expected.dayEntries,
  'spreadsheet-periods-day-first.csv': [
    buildEntry('2026-09-03', { note: 'cramps' }),
    buildEntry('2026-10-02', { note: 'cramps, headache; spotting on 17/10' }),
  ],
  'spreadsheet-starts-ambiguous.csv': [],
};

describe.each(Object.entries(EXPECTED_ENTRIES))('%s', (fileName, expectedEntries) => {
  const text = readSample(fileName).toString();
  const dateOrder = fileName.includes('month-first') ? undefined : 'day_first';

  it('has the three expected periods', () => {
    expect(listPeriodDates(parseValidText(text, { dateOrder }))).toEqual(listPeriodDates(expected));
  });

  it('has the expected day entries', () => {
    expect(parseValidText(text, { dateOrder }).dayEntries).toEqual(expectedEntries);
  });

  it('has no skipped rows', () => {
    expect(parseValidText(text, { dateOrder }).skippedRows).toEqual([]);
  });

  it('yields only valid entries after arbitrary text is inserted', async () => {
    const insertions = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    await fc.assert(
      fc.property(fc.nat(text.length), insertions, (index, insertion) => {
        const changedText = text.slice(0, index) + insertion + text.slice(index);
        const result = parseImportText(changedText, { today: TODAY, dateOrder });
        if (result.kind === 'parsed') dayEntrySchema.array().parse(result.dayEntries);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

it.each([
  ['JSON of another shape', '{"periods":["2026-09-03"]}', 'unknown_format'],
  ['prose', 'Dear diary, hello', 'unknown_format'],
  ['other XML', '<?xml version="1.0"?><gpx></gpx>', 'unknown_format'],
  ['truncated JSON', '[{"type":"period","date":"2026-', 'damaged_file'],
  ['an empty file', ' \n', 'no_records'],
  ['a header without rows', 'Date,Flow\n', 'no_records'],
  ['rows without a header', '2026-09-03,heavy', 'missing_header'],
  ['an unrelated table with dates', 'Date,Amount\n2026-09-03,12.50', 'missing_header'],
  ['a newer Tidelle version', '{"format":"tidelle","version":2}', 'newer_version'],
])('rejects %s', (_description, text, reason) => {
  expect(parseImportText(text, { today: TODAY })).toEqual({ kind: 'rejected', reason });
});
