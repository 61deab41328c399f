/** A calendar date in `YYYY-MM-DD` form. Lexicographic order equals chronological order. */
export type LocalDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;
/** `-01` to `-31`. */
const DAY_SUFFIXES = Array.from(
  { length: 31 },
  (_value, index) => `-${String(index + 1).padStart(2, '0')}`,
);

/** Returns the days since 1970-01-01. Loops over days should convert once and use integers. */
export function toDayNumber(date: LocalDate): number {
  // ECMAScript parses a date-only string as UTC, where every day has 24 hours.
  // Rounding yields an integer representation, which keeps loops over days free of allocations.
  return Math.round(Date.parse(date) / MILLISECONDS_PER_DAY);
}

/**
 * Returns a sparse array that holds each item at the offset of its date from `firstDayNumber`.
 * `items` may be unordered; when they are sorted, `Date.parse` is called once per month.
 */
export function indexByDayOffset<Item extends { date: LocalDate }>(
  items: readonly Item[],
  firstDayNumber: number,
): (Item | undefined)[] {
  const itemsByOffset: Item[] = [];
  let month = '1970-01';
  let monthOffset = -firstDayNumber;
  let dayIndex = 0;
  for (const item of items) {
    const { date } = item;
    dayIndex += 1;
    // Most dates follow the previous one, and confirming that costs less than parsing.
    if (date !== month + (DAY_SUFFIXES[dayIndex] ?? '')) {
      dayIndex = Number(date.slice(8)) - 1;
      if (!date.startsWith(month)) {
        month = date.slice(0, 7);
        monthOffset = toDayNumber(date) - dayIndex - firstDayNumber;
      }
    }
    const offset = monthOffset + dayIndex;
    if (offset >= 0) itemsByOffset[offset] = item;
  }
  return itemsByOffset;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  const dayNumber = toDayNumber(text);
  return Number.isInteger(dayNumber) && fromDayNumber(dayNumber) === text;
}

/** A sort comparator for chronological order. */
export function compareDates(left: LocalDate, right: LocalDate): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return fromDayNumber(utcMidnight / MILLISECONDS_PER_DAY);
}

/** Returns the instant of `time` (`HH:mm`) on `date` in the device's time zone. */
export function toInstant(date: LocalDate, time: string): Date {
  return new Date(`${date}T${time}:00`);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** `monthStart` must be the first day of a month. */
export function addMonths(monthStart: LocalDate, monthCount: number): LocalDate {
  const instant = new Date(monthStart);
  return fromDayNumber(
    instant.setUTCMonth(instant.getUTCMonth() + monthCount) / MILLISECONDS_PER_DAY,
  );
}
