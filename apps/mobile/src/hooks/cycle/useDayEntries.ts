import type { DateRange } from '@tidelle/core';

import { listDayEntries, listRankedSymptoms } from '../../database/repositories/dayEntryRepository';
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

/** The order is read once per mount, so chips do not move while the form is open. */
export function useRankedSymptoms() {
  return useLocalQuery({ queryKey: ['rankedSymptoms'], read: listRankedSymptoms }, { gcTime: 0 });
}
