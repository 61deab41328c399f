import type { AgendaEvent, CalendarOverview } from '@tidelle/api-client';
import { toInstant } from '@tidelle/core';

import { FakeApi } from './FakeApi';
import { launchApp, type TestDevice } from './TestDevice';

export const DENTIST_EVENT = { title: 'Dentist', startTime: '14:00', endTime: '14:45' };

/** The agenda was fetched at noon on 2026-11-10 and has one event on the next day. */
export function buildConnectedOverview(events: AgendaEvent[] = [DENTIST_EVENT]): CalendarOverview {
  return {
    status: 'connected',
    agenda: {
      fetchedAt: toInstant('2026-11-10', '12:00').toISOString(),
      timeZone: 'Europe/Berlin',
      days: [
        { date: '2026-11-10', events },
        { date: '2026-11-11', events: [{ ...DENTIST_EVENT, title: 'Book club' }] },
      ],
    },
  };
}

/** The browser session ends with `resultQuery`, or is dismissed when it is `null`. */
export function launchWithCalendar(
  overview: CalendarOverview,
  resultQuery: string | null = 'state=abc&code=4%2Fxyz',
): Promise<TestDevice> {
  const api = new FakeApi();
  const setOverview = (newOverview: CalendarOverview) =>
    api.setHandler('GET /calendar', () => newOverview);
  setOverview(overview);
  api.setHandler('POST /calendar/authorization', () => ({
    url: 'https://google.example/consent',
    returnUrl: 'tidelle://calendar-callback',
  }));
  api.setHandler('POST /calendar/connection', () => setOverview(buildConnectedOverview()));
  api.setHandler('DELETE /calendar/connection', () =>
    setOverview({ status: 'not_connected', agenda: null }),
  );
  const openAuthSession = (_url: string, returnUrl: string) =>
    Promise.resolve(resultQuery && `${returnUrl}?${resultQuery}`);
  return launchApp({ api, services: { authBrowser: { openAuthSession } } });
}
