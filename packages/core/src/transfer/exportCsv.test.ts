import {
  buildEntry,
  EMPTY_ACCOUNT,
  listPeriodDates,
  parseValidText,
  POPULATED_ACCOUNT,
} from '../../test/imports';
import { SYMPTOM_CODES } from '../dayEntries/dayEntry';
import { formatCycleCsv, formatHabitCsv } from './exportCsv';

describe.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', "'=1+1"])(
  'the note %j',
  (note) => {
    const text = formatCycleCsv({
      ...EMPTY_ACCOUNT,
      dayEntries: [buildEntry('2026-11-01', { note })],
    });

    it('is exported after an apostrophe', () => {
      expect(text).toContain(`2026-11-01,,,,,"'${note}"`);
    });

    it('is imported again without the apostrophe', () => {
      expect(parseValidText(text).dayEntries[0]?.note).toBe(note);
    });
  },
);

it('starts with a byte order mark', () => {
  expect(formatCycleCsv(EMPTY_ACCOUNT)).toBe('\uFEFFDate,Period,Flow,Mood,Symptoms,Note');
});

it('preserves periods in a round trip', () => {
  const result = parseValidText(formatCycleCsv(POPULATED_ACCOUNT));

  expect(listPeriodDates(result)).toEqual(listPeriodDates(POPULATED_ACCOUNT));
});

it('preserves day entries in a round trip', () => {
  const result = parseValidText(formatCycleCsv(POPULATED_ACCOUNT));

  expect(result.dayEntries).toEqual(POPULATED_ACCOUNT.dayEntries);
});

it('preserves every symptom code in a round trip', () => {
  const dayEntries = [buildEntry('2026-11-01', { symptoms: [...SYMPTOM_CODES] })];

  const result = parseValidText(formatCycleCsv({ ...EMPTY_ACCOUNT, dayEntries }));

  expect(result.dayEntries).toEqual(dayEntries);
});

it('names the habit and the step of each check', () => {
  expect(formatHabitCsv(POPULATED_ACCOUNT)).toContain('\r\n2026-11-02,Stretch,Neck,done');
});
