import { fromDayNumber, getCustomSymptomLabel, isSymptomCode, type LocalDate } from '@tidelle/core';
import { getCalendars, getLocales } from 'expo-localization';
import { t } from 'i18next';

const FIRST_SUNDAY_DAY_NUMBER = 3;

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl.DateTimeFormat is much slower than using one.
const dateFormatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
// A month grid formats the same dates on every render.
const formattedDates: Record<string, string | undefined> = {};
let timeFormatter: Intl.DateTimeFormat | undefined;

export function formatDate(date: LocalDate, style: DateStyle): string {
  // A date-only string parses as UTC midnight, so it is formatted in UTC.
  dateFormatters[style] ??= new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    ...DATE_STYLES[style],
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return (formattedDates[style + date] ??= dateFormatters[style].format(new Date(date)));
}

export function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  const start = formatDate(startDate, 'shortDayMonth');
  return startDate === endDate
    ? start
    : t('common.range', { start, end: formatDate(endDate, 'shortDayMonth') });
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow'): string {
  return formatDate(fromDayNumber(FIRST_SUNDAY_DAY_NUMBER + weekday), `${width}Weekday`);
}

/** Formats `time` (`HH:mm`) with the device's 12- or 24-hour setting. */
export function formatTime(time: string): string {
  if (!timeFormatter) {
    const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
    timeFormatter = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle,
      timeZone: 'UTC',
    });
  }
  return timeFormatter.format(new Date(`1970-01-01T${time}:00Z`));
}

export function formatSymptom(symptom: string): string {
  return isSymptomCode(symptom) ? t(`dayLog.symptoms.${symptom}`) : getCustomSymptomLabel(symptom);
}

/** Rounds `seconds` up to the largest fitting unit. */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return t('common.seconds', { count: seconds });
  if (seconds <= 3600) return t('common.minutes', { count: Math.ceil(seconds / 60) });
  return t('common.hours', { count: Math.ceil(seconds / 3600) });
}

export function formatElapsedTime(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('common.justNow');
  if (hours < 1) return t('common.minutesAgo', { count: minutes });
  return hours < 24
    ? t('common.hoursAgo', { count: hours })
    : t('common.daysAgo', { count: Math.floor(hours / 24) });
}
