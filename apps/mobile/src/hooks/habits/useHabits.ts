import { addDays, isPeriodOpen, type DateRange, type Habit } from '@tidelle/core';

import { parseCheckKey } from '../../database/repositories/habitCheckRepository';
import { listHabits } from '../../database/repositories/habitRepository';
import { readStreaks } from '../../database/repositories/streakRepository';
import type { LocalQuery } from '../../runtime/localQuery';
import { combineQueries } from '../combineQueries';
import { useCycleHistory } from '../cycle/useCycleHistory';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';
import { useCheckedDays } from './useCheckedDays';

const HABITS_QUERY: LocalQuery<Habit[]> = {
  queryKey: ['habits'],
  read: listHabits,
  dependsOnRecord: ({ entity }) => entity === 'habit',
};

/** Includes archived habits. */
export function useHabits() {
  return useLocalQuery(HABITS_QUERY);
}

/** The streaks through yesterday, which a check on today does not reload. */
function usePastStreaks() {
  const today = useToday();
  const { cycles } = useCycleHistory();
  return useLocalQuery({
    queryKey: ['pastStreaks', today],
    read: (queries) => readStreaks(queries, addDays(today, -1), today),
    dependsOnRecord(key) {
      // A day entry changes phases only by extending a period that has no logged end.
      if (key.entity === 'dayEntry')
        return cycles.some((cycle) => cycle.startDate <= key.id && isPeriodOpen(cycle, key.id));
      return key.entity !== 'achievement' && parseCheckKey(key)?.date !== today;
    },
  });
}

/** Loads a list of habit cards. It waits for the checks in `range` without subscribing to them. */
export function useHabitList(range: DateRange) {
  const habitsQuery = useHabits();
  const checksQuery = useCheckedDays(range, () => true);
  const streaksQuery = usePastStreaks();
  const { data: habits } = habitsQuery;
  const { data: hasChecks } = checksQuery;
  const { data: pastStreaks } = streaksQuery;
  return combineQueries(
    [habitsQuery, checksQuery, streaksQuery],
    habits && hasChecks && pastStreaks ? { habits, pastStreaks } : undefined,
  );
}
