import {
  listPeriodDates,
  parseLines,
  parseValidText,
  POPULATED_ACCOUNT,
} from '../../../test/imports';
import { formatTidelleJson } from './tidelle';

const parseObject = (json: unknown) => parseValidText(JSON.stringify(json));

describe('drip', () => {
  const header = 'date,temperature.value,bleeding.value,bleeding.exclude,note.value';

  it('stores excluded bleeding without starting a period', () => {
    expect(parseLines(header, '2026-09-03,,2,TRUE,')).toMatchObject({
      cycles: [],
      dayEntries: [{ flow: 'medium' }],
    });
  });

  it('reads doubled quotes in an unquoted note', () => {
    const result = parseLines(header, '2026-09-03,,,,""early"" night');

    expect(result.dayEntries[0]?.note).toBe('"early" night');
  });

  it('names the categories that it ignores', () => {
    expect(parseLines(header, '2026-09-03,36.6,2,,').ignoredFields).toEqual(['Temperature']);
  });
});

describe('Clue', () => {
  it('does not store pain_free as a symptom', () => {
    const value = [{ option: 'pain_free' }, { option: 'lower_back' }];

    const result = parseObject([{ type: 'pain', date: '2026-09-03', value }]);

    expect(result.dayEntries[0]?.symptoms).toEqual(['back_pain']);
  });

  it('excludes the cycle that contains an exclusion mark', () => {
    const data = [
      { day: '2026-09-03T00:00:00Z', period: 'light' },
      { day: '2026-09-20T00:00:00Z', marks_excluded_cycle: true },
      { day: '2026-10-02T00:00:00Z', period: 'light' },
    ];

    expect(parseObject({ data }).cycles.map(({ excluded }) => excluded)).toEqual([true, false]);
  });
});

describe('Flo', () => {
  it('reports the start of a pregnancy row', () => {
    const cycles = [{ period_start_date: '2026-09-03 00:00:00.0', pregnant: true }];

    expect(parseObject({ operationalData: { cycles } })).toMatchObject({
      cycles: [],
      skippedRows: [{ reason: 'pregnancy', date: '2026-09-03' }],
    });
  });

  it('keeps a period whose intensity is not valid JSON', () => {
    const cycles = [{ period_start_date: '2026-09-03 00:00:00.0', period_intensity: '{' }];

    expect(listPeriodDates(parseObject({ operationalData: { cycles } }))).toEqual([
      ['2026-09-03', null],
    ]);
  });
});

describe('Tidelle', () => {
  const text = formatTidelleJson({
    ...POPULATED_ACCOUNT,
    exportedAt: '2026-11-10T11:00:00.000Z',
    account: { email: null, displayName: null },
    posts: null,
    shares: null,
  });

  it('parses an export into identical records', () => {
    expect(parseValidText(text)).toMatchObject({ ...POPULATED_ACCOUNT, skippedRows: [] });
  });

  it.each([
    ['cycles', { endDate: '2026-10-01' }],
    ['cycles', { endDate: '2026-11-11' }],
    ['dayEntries', { date: '2026-02-30' }],
    ['dayEntries', { date: '2026-11-11' }],
    ['dayEntries', { note: 'a\0' }],
    ['dayEntries', { symptoms: [''] }],
    ['habits', { id: '0B8E6F4E-6A55-4D0C-9A53-5D1F0C7F2A11' }],
    ['habits', { color: 'red' }],
    ['habits', { reminderTime: '25:00' }],
    ['habits', { schedules: [] }],
    ['habitChecks', { stepId: 'other' }],
    ['habitChecks', { date: '2026-11-11' }],
    ['achievements', { earnedAt: '2026-10-03T08:00Z' }],
  ] as const)('skips a record of %s with %j, which the server rejects', (listName, changes) => {
    const records = [{ ...POPULATED_ACCOUNT[listName][0], ...changes }];

    const result = parseObject({ ...JSON.parse(text), [listName]: records });

    expect(result).toMatchObject({ [listName]: [], skippedRows: [expect.anything()] });
  });
});
