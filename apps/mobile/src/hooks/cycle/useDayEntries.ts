import type { DateRange } from '@tidelle/core';

import {
  listDayEntries,
  listRankedSymptoms,
  readEntryDates,
} from '../../database/repositories/dayEntryRepository';
import { useLocalQuery } from '../useLocalQuery';

// With gcTime 0, a form never takes its initial values from an outdated cache entry.
export function useDayEntries(range: DateRange) {
  return useLocalQuery(
    {
      queryKey: ['dayEntries', range],
      read: (queries) => listDayEntries(queries, range),
      dependsOnRecord: ({ entity, id }) =>
        entity === 'dayEntry' && id >= range.startDate && id <= range.endDate,
    },
    { gcTime: 0 },
  );
}

/** Covers every month, so a change of month renders once and needs no read. */
export function useEntryDates() {
  return useLocalQuery({
    queryKey: ['entryDates'],
    read: readEntryDates,
    dependsOnRecord: ({ entity }) => entity === 'dayEntry',
  });
}

/** The order is read once per mount, so chips do not move while the form is open. */
export function useRankedSymptoms() {
  return useLocalQuery({ queryKey: ['rankedSymptoms'], read: listRankedSymptoms }, { gcTime: 0 });
}
