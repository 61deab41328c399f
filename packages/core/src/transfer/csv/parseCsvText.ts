import type { LocalDate } from '../../dates/localDate';
import { createDripRowReader } from '../formats/drip';
import { createSpreadsheetRowReader } from '../formats/spreadsheet';
import { HistoryBuilder } from '../history/HistoryBuilder';
import { rejectImport } from '../rejectImport';
import type { ImportOptions, ImportResult } from '../types';
import { getCell, listHeaderCandidates, parseCsvTable, type CsvTable } from './csvTable';
import { inferDateOrder, parseDateCell } from './dateCells';

function containsDates(text: string, today: LocalDate): boolean {
  return listHeaderCandidates(text)
    .flatMap(({ cells }) => cells)
    .some(
      (cell) =>
        parseDateCell(cell, 'day_first', today) ?? parseDateCell(cell, 'month_first', today),
    );
}

/** Unrelated tables, such as a bank statement, also have a date column. */
function isUnrelatedTable({ columns, headings }: CsvTable): boolean {
  const hasOnlyDateColumn = Object.keys(columns).every((name) => name === 'date');
  return hasOnlyDateColumn && headings.filter(Boolean).length > 1;
}

export function parseCsvText(text: string, options: ImportOptions): ImportResult {
  const { today } = options;
  const table = parseCsvTable(text);
  if (!table) return rejectImport(containsDates(text, today) ? 'missing_header' : 'unknown_format');
  if (isUnrelatedTable(table)) return rejectImport('missing_header');

  const { columns, rows } = table;
  const dateCells = rows.flatMap((row) =>
    [columns.date, columns.start, columns.end].map((index) => getCell(row, index)).filter(Boolean),
  );
  const dateOrder = options.dateOrder ?? inferDateOrder(dateCells, today);
  if (typeof dateOrder !== 'string') return dateOrder;
  const parseDate = (cell: string) => parseDateCell(cell, dateOrder, today);

  const isDrip = columns.dripBleeding !== undefined;
  const history = new HistoryBuilder(isDrip ? 'drip' : 'spreadsheet', today);
  const readRow = isDrip
    ? createDripRowReader(table, history)
    : createSpreadsheetRowReader(table, history, parseDate);
  for (const row of rows) {
    const value = getCell(row, columns.date) || getCell(row, columns.start);
    const date = parseDate(value) ?? parseDate(getCell(row, columns.start));
    if (date) readRow(row, date);
    else history.skippedRows.push({ reason: 'invalid_date', rowNumber: row.rowNumber, value });
  }
  return history.buildResult();
}
