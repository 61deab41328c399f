import type { Cycle } from '../cycles';
import type { LocalDate } from '../dates/localDate';
import type { DayEntry } from '../dayEntries/dayEntry';
import type { AccountRecords } from './recordSchemas';

export type ImportSource = 'tidelle' | 'clue' | 'flo' | 'drip' | 'apple_health' | 'spreadsheet';

export type DateOrder = 'day_first' | 'month_first';

export interface ImportOptions {
  today: LocalDate;
  /** Applies to dates such as 03/09/2026. When omitted, it is inferred from the whole file. */
  dateOrder?: DateOrder;
}

export type ImportSkipReason =
  | 'invalid_record'
  | 'invalid_date'
  | 'future_date'
  | 'invalid_end'
  | 'overlapping_period'
  | 'pregnancy'
  | 'unknown_flow'
  | 'unknown_mood'
  | 'extra_mood'
  | 'extra_symptoms'
  | 'truncated_symptom'
  | 'truncated_note'
  | 'existing_period'
  | 'existing_entry';

/** A row of the file, or one value in it, that is not imported as written. */
export interface SkippedRow {
  reason: ImportSkipReason;
  date?: LocalDate;
  /** The 1-based position in the table or JSON array. */
  rowNumber?: number;
  value?: string;
}

export interface ParsedImport extends Partial<Omit<AccountRecords, 'cycles'>> {
  kind: 'parsed';
  source: ImportSource;
  cycles: Cycle[];
  dayEntries: DayEntry[];
  skippedRows: SkippedRow[];
  /** Columns and categories that hold data but have no equivalent in Tidelle. */
  ignoredFields: string[];
}

export interface AmbiguousImport {
  kind: 'ambiguous_date_order';
  /** The first ambiguous cell and its date under each order. */
  example: { text: string } & Record<DateOrder, LocalDate>;
}

export type ImportRejectionReason =
  | 'unknown_format'
  | 'missing_header'
  | 'no_records'
  | 'damaged_file'
  | 'not_utf8'
  | 'too_large'
  | 'newer_version'
  | 'workbook'
  | 'encrypted_archive'
  | 'damaged_archive';

export interface RejectedImport {
  kind: 'rejected';
  reason: ImportRejectionReason;
}

export type ImportResult = ParsedImport | AmbiguousImport | RejectedImport;

/** An ambiguous result includes `text`, to be parsed again with the chosen `dateOrder`. */
export type FileImportResult = ParsedImport | RejectedImport | (AmbiguousImport & { text: string });
