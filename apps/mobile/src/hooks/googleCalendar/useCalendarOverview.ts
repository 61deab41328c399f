import { useQuery } from '@tanstack/react-query';
import {
  getCalendarOverview,
  type CalendarOverview,
  type CalendarStatus,
} from '@tidelle/api-client';
import { isAgendaExpired, selectTodayEvents } from '@tidelle/core';
import { useStore } from 'zustand';

import { readLocalValue, type LocalValue } from '../../database/localValues';
import { saveLocalValue } from '../../runtime/localQuery';
import type { Runtime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useLocalValue } from '../useLocalQuery';
import { useToday } from '../useToday';

const REFRESH_INTERVAL_MS = 15 * 60_000;
const QUERY_KEY = ['calendarOverview'];
const CACHED_OVERVIEW: LocalValue<CalendarOverview | null> = {
  key: 'calendarOverview',
  defaultValue: null,
};

async function eraseExpiredAgenda(runtime: Runtime): Promise<void> {
  const overview = await runtime.database.read((queries) =>
    readLocalValue(queries, CACHED_OVERVIEW),
  );
  if (overview?.agenda && isAgendaExpired(overview.agenda, runtime.clock.getNow()))
    await saveLocalValue(runtime, CACHED_OVERVIEW, { ...overview, agenda: null });
}

/** Stores `status`, erases the cached events and starts a refetch. */
export async function resetCalendarOverview(
  runtime: Runtime,
  status: CalendarStatus,
): Promise<void> {
  await runtime.queryClient.cancelQueries({ queryKey: QUERY_KEY });
  await saveLocalValue(runtime, CACHED_OVERVIEW, { status, agenda: null });
  void runtime.queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Returns the device's cached status and events, and refreshes them in the background. */
export function useCalendarOverview() {
  const runtime = useRuntime();
  const today = useToday();
  const timeZone = useStore(runtime.dateStore, (state) => state.timeZone);
  const { status, agenda } = useLocalValue(CACHED_OVERVIEW).data ?? {};
  const { error, isFetching, refetch } = useQuery({
    queryKey: [...QUERY_KEY, today, timeZone],
    refetchInterval: status === 'connected' && REFRESH_INTERVAL_MS,
    async queryFn({ signal }) {
      await eraseExpiredAgenda(runtime);
      const query = { date: today, timeZone };
      const { data } = await getCalendarOverview({ client: runtime.api, query, signal });
      await saveLocalValue(runtime, CACHED_OVERVIEW, data);
      return data.status;
    },
  });

  const now = runtime.clock.getNow();
  const ageMs = agenda ? now.getTime() - Date.parse(agenda.fetchedAt) : 0;
  return {
    status,
    events: agenda ? selectTodayEvents(agenda, { today, timeZone, now }) : null,
    ageMs,
    isStale: error !== null || ageMs > REFRESH_INTERVAL_MS,
    error,
    isFetching,
    refetch,
  };
}
