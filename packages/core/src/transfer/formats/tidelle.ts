import { z } from 'zod';

import type { LocalDate } from '../../dates/localDate';
import {
  achievementSchema,
  cycleSchema,
  dayEntrySchema,
  habitCheckSchema,
  habitSchema,
  profileSchema,
  type AccountRecords,
} from '../recordSchemas';
import { rejectImport } from '../rejectImport';
import type { ImportResult, SkippedRow } from '../types';
import { parseRows, rowListSchema } from './jsonRows';

const FORMAT_NAME = 'tidelle';
const FORMAT_VERSION = 1;

const signatureSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const fileSchema = z.object({
  profile: z.unknown().optional(),
  cycles: rowListSchema,
  dayEntries: rowListSchema,
  habits: rowListSchema,
  habitChecks: rowListSchema,
  achievements: rowListSchema,
});

interface ExportContent extends AccountRecords {
  exportedAt: string;
  account: { email: string | null; displayName: string | null };
  /** `posts` and `shares` are stored only on the server, and are `null` when it is unreachable. */
  posts: readonly object[] | null;
  shares: readonly object[] | null;
}

export function formatTidelleJson(content: ExportContent): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...content }, null, 1);
}

/** Returns `null` when `json` has another format. */
export function parseTidelleJson(json: unknown, today: LocalDate): ImportResult | null {
  const signature = signatureSchema.safeParse(json).data;
  if (!signature) return null;
  if (signature.version > FORMAT_VERSION) return rejectImport('newer_version');
  const file = fileSchema.safeParse(json).data;
  if (!file) return rejectImport('damaged_file');

  const skippedRows: SkippedRow[] = [];
  function acceptDate(date: LocalDate): boolean {
    if (date > today) skippedRows.push({ reason: 'future_date', date });
    return date <= today;
  }

  return {
    kind: 'parsed',
    source: 'tidelle',
    profile: parseRows([file.profile], profileSchema, skippedRows)[0],
    cycles: parseRows(file.cycles, cycleSchema, skippedRows).filter(({ startDate, endDate }) =>
      acceptDate(endDate ?? startDate),
    ),
    dayEntries: parseRows(file.dayEntries, dayEntrySchema, skippedRows).filter(({ date }) =>
      acceptDate(date),
    ),
    habits: parseRows(file.habits, habitSchema, skippedRows),
    habitChecks: parseRows(file.habitChecks, habitCheckSchema, skippedRows).filter(({ date }) =>
      acceptDate(date),
    ),
    achievements: parseRows(file.achievements, achievementSchema, skippedRows),
    skippedRows,
    ignoredFields: [],
  };
}
