import type { LocalDate } from '../dates/localDate';

const MAX_AGENDA_AGE_MS = 24 * 3_600_000;

/** Calendar events by day, with times that are local to `timeZone`. */
interface Agenda<Event> {
  fetchedAt: string;
  timeZone: string;
  days: { date: LocalDate; events: Event[] }[];
}

export function isAgendaExpired({ fetchedAt }: Agenda<unknown>, now: Date): boolean {
  return now.getTime() - Date.parse(fetchedAt) >= MAX_AGENDA_AGE_MS;
}

/** Returns `null` when `agenda` is expired or does not cover `today` in `timeZone`. */
export function selectTodayEvents<Event>(
  agenda: Agenda<Event>,
  { today, timeZone, now }: { today: LocalDate; timeZone: string; now: Date },
): Event[] | null {
  if (isAgendaExpired(agenda, now) || agenda.timeZone !== timeZone) return null;
  return agenda.days.find(({ date }) => date === today)?.events ?? null;
}
