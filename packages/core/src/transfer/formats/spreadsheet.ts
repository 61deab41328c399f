import { MIN_CYCLE_LENGTH } from '../../cycles';
import { addDays, type LocalDate } from '../../dates/localDate';
import { BLEEDING_FLOWS } from '../../dayEntries/dayEntry';
import { getCell, parseNumberCell, type CsvRow, type CsvTable } from '../csv/csvTable';
import { unescapeFormula } from '../csv/formulas';
import type { DayObservation } from '../history/buildDayEntry';
import type { HistoryBuilder } from '../history/HistoryBuilder';
import { findFlow, indicatesAbsence, indicatesPresence, normalizeKeyword } from '../vocabulary';

function splitTerms(cell: string): string[] {
  return unescapeFormula(cell)
    .split(/[,;|\n]/)
    .map((term) => term.trim())
    .filter(Boolean);
}

function findMaxNumber(rows: readonly CsvRow[], columnIndex: number): number {
  return rows.reduce(
    (max, row) => Math.max(max, parseNumberCell(getCell(row, columnIndex)) || 0),
    0,
  );
}

/** The column's `maxNumber` identifies its scale: 0 and 1 for no and yes, or levels up to 3. */
function parseFlowNumber(level: number, maxNumber: number): DayObservation | null {
  if (maxNumber <= 1) return { isPeriodDay: level > 0 };
  if (level === 0) return { flow: 'none' };
  const flow = BLEEDING_FLOWS[level - 1];
  return flow && maxNumber <= BLEEDING_FLOWS.length ? { flow } : null;
}

/** Returns `null` for an unknown level. */
function parseFlowCell(cell: string, maxNumber: number): DayObservation | null {
  const level = parseNumberCell(cell);
  if (!Number.isNaN(level)) return parseFlowNumber(level, maxNumber);
  const flow = findFlow(cell);
  if (flow) return { flow };
  if (indicatesAbsence(cell)) return {};
  const keyword = normalizeKeyword(cell);
  if (/^start(ed)?$/.test(keyword)) return { isPeriodDay: true, isPeriodStart: true };
  return indicatesPresence(cell) || /^end(ed)?$/.test(keyword) ? { isPeriodDay: true } : null;
}

function parseDayCount(cell: string): number | null {
  const dayCount = parseNumberCell(cell.replace(/d(ays?)?$/i, ''));
  return Number.isInteger(dayCount) && dayCount > 0 && dayCount < MIN_CYCLE_LENGTH
    ? dayCount
    : null;
}

function listIgnoredHeadings({ headings, columns, rows }: CsvTable): string[] {
  const knownIndexes = Object.values(columns);
  return headings.filter(
    (heading, index) =>
      heading !== '' && !knownIndexes.includes(index) && rows.some((row) => getCell(row, index)),
  );
}

/** Reads a table with one row per period or one row per day. */
export function createSpreadsheetRowReader(
  table: CsvTable,
  history: HistoryBuilder,
  parseDate: (cell: string) => LocalDate | null,
) {
  const { columns, rows } = table;
  const flowColumns = [columns.flow, columns.period]
    .filter((index) => index !== undefined)
    .map((index) => ({ index, maxNumber: findMaxNumber(rows, index) }));
  const isDateColumnStart =
    (columns.start ?? columns.flow ?? columns.period) === undefined &&
    (columns.end ?? columns.length) !== undefined;
  const hasPeriodRows = columns.date === undefined || isDateColumnStart;
  const isDateList = Object.keys(columns).length === 1;
  for (const heading of listIgnoredHeadings(table)) history.ignoredFields.add(heading);

  function readPeriod(row: CsvRow, startDate: LocalDate): void {
    const endCell = getCell(row, columns.end);
    const lengthCell = getCell(row, columns.length);
    const dayCount = parseDayCount(lengthCell);
    const endDate = parseDate(endCell) ?? (dayCount ? addDays(startDate, dayCount - 1) : null);
    const value = endCell || lengthCell;
    if (endDate === null && !indicatesAbsence(value)) {
      history.skippedRows.push({ reason: 'invalid_end', date: startDate, value });
    }
    history.addPeriod({ startDate, endDate });
  }

  return function readRow(row: CsvRow, date: LocalDate): void {
    const startCell = getCell(row, columns.start);
    const startDate = parseDate(startCell);
    // In a table of days, the start column can hold a mark instead of a date.
    const isPeriodStart = indicatesPresence(startCell);
    if (startDate !== null || hasPeriodRows) readPeriod(row, startDate ?? date);
    for (const { index, maxNumber } of flowColumns) {
      // In a table of periods, a "Period" column numbers the rows.
      if (hasPeriodRows && index === columns.period) continue;
      const value = getCell(row, index);
      const observation = parseFlowCell(value, maxNumber);
      history.addObservation(date, observation ?? { isPeriodDay: true });
      if (!observation) history.skippedRows.push({ reason: 'unknown_flow', date, value });
    }
    history.addObservation(date, {
      isPeriodDay: isDateList || isPeriodStart,
      isPeriodStart,
      flow: indicatesPresence(getCell(row, columns.spotting)) ? 'spotting' : undefined,
      moods: splitTerms(getCell(row, columns.mood)),
      symptoms: splitTerms(getCell(row, columns.symptoms)),
      note: unescapeFormula(getCell(row, columns.note)),
    });
  };
}
