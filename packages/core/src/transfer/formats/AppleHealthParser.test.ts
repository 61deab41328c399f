import { listPeriodDates, parseValidText, readSample, TODAY } from '../../../test/imports';
import { parseImportText } from '../parseImportText';
import { AppleHealthParser } from './AppleHealthParser';

const SAMPLE_TEXT = readSample('apple-health-ios18.xml').toString();

function buildRecord(category: string, value: string, startDate: string, endDate = startDate) {
  return `<Record type="HKCategoryTypeIdentifier${category}" value="HKCategoryValue${value}"
    startDate="${startDate} 00:00:00 +0900" endDate="${endDate} 00:00:00 +0900"/>`;
}

function parseRecords(...records: string[]) {
  return parseValidText(`<HealthData>${records.join('')}</HealthData>`);
}

it.each([1, 7, 300])('returns the same result for chunks of %d characters', (chunkLength) => {
  const parser = new AppleHealthParser(TODAY);

  for (let index = 0; index < SAMPLE_TEXT.length; index += chunkLength) {
    parser.writeText(SAMPLE_TEXT.slice(index, index + chunkLength));
  }

  expect(parser.buildResult()).toEqual(parseValidText(SAMPLE_TEXT));
});

it.each([
  [
    'an invalid DTD',
    '<!ELEMENT HealthData ANY>',
    '<!ATTLIST Record type CDATA #IMPLIED\n<!ELEMENT',
  ],
  ['U+000B in an attribute', 'sourceName="Health"', 'sourceName="He\u000Balth"'],
  [
    'many elements after the last record',
    '</HealthData>',
    `${'<Workout/>'.repeat(5000)}</HealthData>`,
  ],
])('reads an export with %s', (_description, original, replacement) => {
  expect(parseValidText(SAMPLE_TEXT.replaceAll(original, replacement))).toEqual(
    parseValidText(SAMPLE_TEXT),
  );
});

it('rejects a truncated export', () => {
  expect(parseImportText(SAMPLE_TEXT.slice(0, 4000), { today: TODAY })).toEqual({
    kind: 'rejected',
    reason: 'damaged_file',
  });
});

it('reads one record that spans a whole period', () => {
  const result = parseRecords(
    buildRecord('MenstrualFlow', 'MenstrualFlowUnspecified', '2026-09-03', '2026-09-07'),
  );

  expect(listPeriodDates(result)).toEqual([['2026-09-03', '2026-09-07']]);
});

it('ignores a symptom that is not present', () => {
  const result = parseRecords(
    buildRecord('Headache', 'SeverityNotPresent', '2026-09-03'),
    buildRecord('LowerBackPain', 'SeverityMild', '2026-09-03'),
  );

  expect(result.dayEntries[0]?.symptoms).toEqual(['back_pain']);
});

it('ignores an appetite record that states no change', () => {
  const result = parseRecords(
    buildRecord('AppetiteChanges', 'AppetiteChangesNoChange', '2026-09-03'),
    buildRecord('AppetiteChanges', 'AppetiteChangesIncreased', '2026-09-04'),
  );

  expect(result.dayEntries).toMatchObject([{ date: '2026-09-04' }]);
});
