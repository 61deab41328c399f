import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { addDays, toInstant, toLocalDate, type LocalDate } from '../../dates/localDate';
import type { AmbiguousImport, DateOrder } from '../types';

/** Day 0 of the serial numbers in Excel's 1900 date system. */
const SERIAL_EPOCH = '1899-12-30';
/** An earlier date is a typing error or a number that is not a date. */
const MIN_DATE = '1950-01-01';
const MAX_CELL_LENGTH = 64;

/** The shape of a normalized cell, its date-fns format and, if different, its month-first format. */
const DATE_FORMATS: [shape: RegExp, format: string, monthFirstFormat?: string][] = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d\d? \d\d? \d{4}$/, 'd M yyyy', 'M d yyyy'],
  [/^\d\d? \d\d? \d\d$/, 'd M yy', 'M d yy'],
  [/^\d\d? [a-z]{3,} \d{4}$/, 'd MMMM yyyy'],
  [/^\d\d? [a-z]{3,} \d\d$/, 'd MMMM yy'],
  [/^[a-z]{3,} \d\d? \d{4}$/, 'MMMM d yyyy'],
  [/^[a-z]{3,} \d\d? \d\d$/, 'MMMM d yy'],
  [/^\d{4} [a-z]{3,} \d\d?$/, 'yyyy MMMM d'],
  [/^\d{8}$/, 'yyyyMMdd'],
];

/** Reduces "Thu, Sept 3rd, 2026 08:00" to "sep 3 2026". */
function normalizeDateCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[t ]\d\d?:\d\d.*/, '')
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./'\-–]+/g, ' ')
    .trim();
}

function parseFormattedDate(text: string, dateOrder: DateOrder, today: LocalDate) {
  const match = DATE_FORMATS.find(([shape]) => shape.test(text));
  if (!match) return null;
  const [, dayFirstFormat, monthFirstFormat = dayFirstFormat] = match;
  const format = dateOrder === 'day_first' ? dayFirstFormat : monthFirstFormat;
  const instant = parse(text, format, toInstant(today, '12:00'));
  return isValid(instant) ? toLocalDate(instant) : null;
}

/** `today` selects the century of a two-digit year. */
export function parseDateCell(
  cell: string,
  dateOrder: DateOrder,
  today: LocalDate,
): LocalDate | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  const date = /^\d{5}([.,]\d+)?$/.test(cell)
    ? addDays(SERIAL_EPOCH, parseInt(cell, 10))
    : parseFormattedDate(normalizeDateCell(cell), dateOrder, today);
  return date !== null && date >= MIN_DATE ? date : null;
}

/** Infers one order for all `cells` from those that are valid in one order only. */
export function inferDateOrder(
  cells: readonly string[],
  today: LocalDate,
): DateOrder | AmbiguousImport {
  let dayFirstCount = 0;
  let monthFirstCount = 0;
  let example: AmbiguousImport['example'] | undefined;
  for (const text of cells) {
    const dayFirstDate = parseDateCell(text, 'day_first', today);
    const monthFirstDate = parseDateCell(text, 'month_first', today);
    if (dayFirstDate === monthFirstDate) continue;
    if (monthFirstDate === null) dayFirstCount++;
    else if (dayFirstDate === null) monthFirstCount++;
    else example ??= { text, day_first: dayFirstDate, month_first: monthFirstDate };
  }
  const isConclusive = (dayFirstCount === 0) !== (monthFirstCount === 0);
  if (example && !isConclusive) return { kind: 'ambiguous_date_order', example };
  return monthFirstCount > dayFirstCount ? 'month_first' : 'day_first';
}
