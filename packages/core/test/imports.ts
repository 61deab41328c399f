import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  DEFAULT_PROFILE,
  parseImportText,
  type AccountRecords,
  type DayEntry,
  type ImportOptions,
  type ParsedImport,
} from '../src';

export const TODAY = '2026-11-10';

const HABIT_ID = '0b8e6f4e-6a55-4d0c-9a53-5d1f0c7f2a11';
const STEP_ID = '7c1d2e3f-4a5b-4c6d-8e7f-90a1b2c3d4e5';

export const EMPTY_ACCOUNT: AccountRecords = {
  profile: DEFAULT_PROFILE,
  cycles: [],
  dayEntries: [],
  habits: [],
  habitChecks: [],
  achievements: [],
};

export function buildCycleRecord(startDate: string, endDate: string | null) {
  return { startDate, endDate, excluded: false, lengthConfirmed: false, loggedOn: startDate };
}

export function buildEntry(date: string, fields: Partial<DayEntry>): DayEntry {
  return { date, flow: null, mood: null, symptoms: [], note: null, ...fields };
}

export const POPULATED_ACCOUNT: AccountRecords = {
  profile: { ...DEFAULT_PROFILE, typicalCycleLength: 31, weekStart: 0 },
  cycles: [buildCycleRecord('2026-10-02', '2026-10-05'), buildCycleRecord('2026-11-01', null)],
  dayEntries: [
    buildEntry('2026-10-03', {
      flow: 'heavy',
      mood: 'tired',
      symptoms: ['back_pain', 'custom:Cold feet'],
      note: 'long day, "early" night\nsecond line 🌙',
    }),
  ],
  habits: [
    {
      id: HABIT_ID,
      name: 'Stretch',
      emoji: '🧘',
      color: '#5A4FE6',
      reminderTime: '08:00',
      createdAt: '2026-11-01T08:00:00.000Z',
      schedules: [
        {
          effectiveFrom: '2026-11-01',
          weekdays: [1, 3],
          phases: [],
          steps: [{ id: STEP_ID, title: 'Neck' }],
          archived: false,
        },
      ],
    },
  ],
  habitChecks: [{ habitId: HABIT_ID, stepId: STEP_ID, date: '2026-11-02', done: true }],
  achievements: [{ code: 'first_log', earnedAt: '2026-10-03T08:00:00Z' }],
};

export function readSample(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../../../fixtures/import', fileName));
}

/** Throws unless `text` is parsed. */
export function parseValidText(text: string, options?: Partial<ImportOptions>): ParsedImport {
  const result = parseImportText(text, { today: TODAY, ...options });
  if (result.kind !== 'parsed')
    throw new Error(`parseImportText returned ${JSON.stringify(result)}`);
  return result;
}

export function parseLines(...lines: string[]): ParsedImport {
  return parseValidText(lines.join('\n'));
}

export function listPeriodDates({ cycles }: Pick<ParsedImport, 'cycles'>) {
  return cycles.map(({ startDate, endDate }) => [startDate, endDate]);
}
