import { findCyclePatterns, type CycleSummary } from '@tidelle/core';

import { useCycleStatus } from '../cycle/useCycleHistory';
import { useDayEntries } from '../cycle/useDayEntries';
import { useProfile } from '../useProfile';
import { useToday } from '../useToday';

/** `cycles` is ordered oldest first. */
export function useCyclePatterns(cycles: readonly CycleSummary[]) {
  const today = useToday();
  const { hideFertileDays } = useProfile();
  const hideEstimatedPhases = useCycleStatus().kind !== 'predicted';
  const startDate = cycles[0]?.startDate ?? today;
  const { data: entries, error, refetch } = useDayEntries({ startDate, endDate: today });
  const data =
    entries && findCyclePatterns(cycles, entries, { hideFertileDays, hideEstimatedPhases });
  return { data, error, refetch };
}
