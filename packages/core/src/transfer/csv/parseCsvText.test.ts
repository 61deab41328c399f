import {
  listPeriodDates,
  parseLines,
  parseValidText,
  readSample,
  TODAY,
} from '../../../test/imports';
import { parseImportText } from '../parseImportText';

const CLEAN_TEXT = 'Date,Flow,Note\n2026-09-13,heavy,"a, b"\n2026-09-14,light,';

it.each([
  ['semicolons', 'Date;Flow;Note\n2026-09-13;heavy;a, b\n2026-09-14;light;'],
  ['tabs', 'Date\tFlow\tNote\n2026-09-13\theavy\ta, b\n2026-09-14\tlight'],
  ['spaces after delimiters', 'Date, Flow, Note\n2026-09-13, heavy, "a, b"\n2026-09-14, light, '],
  ['another letter case', 'DATE,flow,NOTE\n2026-09-13,HEAVY,"a, b"\n2026-09-14,Light,'],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['a byte order mark before a quote', CLEAN_TEXT.replace('Date', '\uFEFF"Date"')],
  ['a title above the header', `My cycle, 2026\n\n${CLEAN_TEXT}`],
  ['a title in brackets', `[Private] My cycle\n${CLEAN_TEXT}`],
  ['an export date above the header', `Date,2026-11-10\n${CLEAN_TEXT}`],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,\n \n')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
])('reads a table with %s like a clean one', (_description, text) => {
  expect(parseValidText(text)).toEqual(parseValidText(CLEAN_TEXT));
});

it.each([
  '13/09/2026',
  '9/13/26',
  '13.9.2026',
  '2026/09/13',
  '20260913',
  '13-Sep-26',
  'September 13, 2026',
  'Sun, 13th Sept 2026',
  '2026-09-13T23:30:00-05:00',
  '9/13/2026 11:30 PM',
  '46278',
])('reads the date %s', (dateCell) => {
  expect(parseLines('Start date', `"${dateCell}"`).cycles[0]?.startDate).toBe('2026-09-13');
});

it('asks for the date order when every date is valid in both', () => {
  const text = readSample('spreadsheet-starts-ambiguous.csv').toString();

  expect(parseImportText(text, { today: TODAY })).toEqual({
    kind: 'ambiguous_date_order',
    example: { text: '03/09/2026', day_first: '2026-09-03', month_first: '2026-03-09' },
  });
});

it('asks for the date order when the dates contradict each other', () => {
  const text = 'Start\n13/07/2026\n08/13/2026\n03/09/2026';

  expect(parseImportText(text, { today: TODAY }).kind).toBe('ambiguous_date_order');
});

it('infers the date order from the end column', () => {
  const result = parseLines('Start,End', '10/09/2026,14/09/2026');

  expect(listPeriodDates(result)).toEqual([['2026-09-10', '2026-09-14']]);
});

it('reports the row number and value of an invalid date', () => {
  expect(parseLines('Title', '', 'Start', '2026-02-30').skippedRows).toEqual([
    { reason: 'invalid_date', rowNumber: 4, value: '2026-02-30' },
  ]);
});

it('reads the rows after an unclosed quote', () => {
  expect(parseLines('Date,Note', '2026-09-13,"a', '2026-09-14,b').dayEntries).toHaveLength(2);
});

it('reads a single date column as period days', () => {
  const result = parseLines('Date', '2026-09-03', '2026-09-04', '2026-10-02');

  expect(listPeriodDates(result)).toEqual([
    ['2026-09-03', '2026-09-04'],
    ['2026-10-02', null],
  ]);
});

it('reads 0 and 1 as no and yes without a flow', () => {
  expect(parseLines('Date,Flow', '2026-09-02,0', '2026-09-03,1', '2026-09-04,1')).toMatchObject({
    cycles: [{ startDate: '2026-09-03', endDate: '2026-09-04' }],
    dayEntries: [],
  });
});

it('reads numbers up to 3 as flow levels', () => {
  const result = parseLines('Date,Flow', '2026-09-03,1', '2026-09-04,3');

  expect(result.dayEntries.map(({ flow }) => flow)).toEqual(['light', 'heavy']);
});

it('derives no flow from a larger numeric scale', () => {
  expect(parseLines('Date,Flow', '2026-09-03,3', '2026-09-04,5').dayEntries).toEqual([]);
});

it('names the unknown columns that hold data', () => {
  const result = parseLines('Date,Flow,Weight,Unused', '2026-09-03,light,61,');

  expect(result.ignoredFields).toEqual(['Weight']);
});

it('starts a period only on the marked row of a table of days', () => {
  const result = parseLines('Date,Period start,Period end', '2026-09-02,,', '2026-09-03,x,');

  expect(listPeriodDates(result)).toEqual([['2026-09-03', null]]);
});

it('uses the start column when the day column holds weekdays', () => {
  const result = parseLines('Day,Start,Days', 'Thursday,2026-09-03,5 days');

  expect(listPeriodDates(result)).toEqual([['2026-09-03', '2026-09-07']]);
});
