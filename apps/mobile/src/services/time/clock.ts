import { getCalendars } from 'expo-localization';

export interface Clock {
  getNow(): Date;
  /** Returns an IANA zone name. */
  getTimeZone(): string;
  /** Returns the locale's first day of the week, where 0 is Sunday. */
  getWeekStart(): number;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  // expo-localization numbers Sunday as 1.
  getWeekStart: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
};
