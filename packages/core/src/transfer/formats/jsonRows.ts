import { z } from 'zod';

import type { SkippedRow } from '../types';

/** Reads the date as written. Converting the timestamp to a time zone could move it by a day. */
export const timestampDateSchema = z
  .string()
  .transform((timestamp) => timestamp.trim().slice(0, 10))
  .pipe(z.iso.date());

/** A missing list is empty. Its rows are validated one by one with `parseRows`. */
export const rowListSchema = z
  .array(z.unknown())
  .nullish()
  .transform((rows) => rows ?? []);

/** Returns the rows that match `schema` and appends the others to `skippedRows`. */
export function parseRows<Row>(
  rows: readonly unknown[],
  schema: z.ZodType<Row>,
  skippedRows: SkippedRow[],
): Row[] {
  const validRows: Row[] = [];
  rows.forEach((row, index) => {
    const result = schema.safeParse(row);
    if (result.success) {
      validRows.push(result.data);
      return;
    }
    const hasInvalidDate = result.error.issues.some(
      (issue) => issue.code === 'invalid_format' && issue.format === 'date',
    );
    const reason = hasInvalidDate ? 'invalid_date' : 'invalid_record';
    skippedRows.push({ reason, rowNumber: index + 1 });
  });
  return validRows;
}
