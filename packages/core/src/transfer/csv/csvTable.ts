import Papa from 'papaparse';

import { sanitizeText } from '../../text/text';
import { findColumns, type ColumnIndexes } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16_384;
const HEADER_SEARCH_ROW_COUNT = 30;

export interface CsvRow {
  /** 1-based, as a spreadsheet displays it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headings: string[];
  columns: ColumnIndexes;
  rows: CsvRow[];
}

/**
 * Rewrites two forms that RFC 4180 forbids and that would shift or merge cells: a space before
 * an opening quote, as typed by hand, and quotes in an unquoted field, as written by drip.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const quotedField = ` *((?:"[^"]*")+) *(?=[${delimiter}]|$)`;
  const unquotedField = `([^${delimiter}\\n"]*"[^${delimiter}\\n]*)`;
  return text.replace(
    new RegExp(`(^|[${delimiter}])(?:${quotedField}|${unquotedField})`, 'gm'),
    (_match, prefix: string, quoted: string | undefined, unquoted: string) =>
      prefix + (quoted ?? `"${unquoted.replace(/""?/g, '""')}"`),
  );
}

function parseCsvRows(text: string, delimiter: string): CsvRow[] {
  const normalizedText = normalizeQuotes(
    text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n'),
    delimiter,
  );
  return Papa.parse<string[]>(normalizedText, { delimiter, newline: '\n', transform: sanitizeText })
    .data.map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Returns the first rows of `text` under every supported delimiter. */
export function listHeaderCandidates(text: string) {
  return DELIMITERS.flatMap((delimiter) =>
    parseCsvRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row) => ({ ...row, delimiter, columns: findColumns(row.cells) })),
  );
}

/** The header is the row with the most known columns, which also selects the delimiter. */
export function parseCsvTable(text: string): CsvTable | null {
  const [header] = listHeaderCandidates(text)
    .filter(({ columns }) => (columns.date ?? columns.start) !== undefined)
    .sort((left, right) => Object.keys(right.columns).length - Object.keys(left.columns).length);
  if (!header) return null;
  return {
    headings: header.cells,
    columns: header.columns,
    rows: parseCsvRows(text, header.delimiter).filter((row) => row.rowNumber > header.rowNumber),
  };
}

/** Returns an empty string for a missing column or cell. */
export function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Returns `NaN` for an empty or non-numeric cell. */
export function parseNumberCell(cell: string): number {
  return cell === '' ? NaN : Number(cell.normalize('NFKC').replace(',', '.'));
}
