import {
  addDays,
  getHabitDays,
  getHabitStartDate,
  getTrailingRange,
  type Habit,
  type PhaseTimeline,
} from '@tidelle/core';
import { useMemo } from 'react';

import { combineQueries } from '../combineQueries';
import { useLocalQuery } from '../useLocalQuery';
import { createCheckedDaysQuery } from './useCheckedDays';
import { useHabits } from './useHabits';

/** The span of the statistics by phase. */
export const RECENT_DAY_COUNT = 183;

/** Loads all days of `habit`. A check on a recent day does not reload the older ones. */
export function useHabitHistory(habit: Habit, timeline: PhaseTimeline) {
  const startDate = getHabitStartDate(habit);
  const recentRange = getTrailingRange(timeline.today, RECENT_DAY_COUNT);
  const olderRange = { startDate, endDate: addDays(recentRange.startDate, -1) };
  const recentQuery = useLocalQuery(createCheckedDaysQuery(recentRange, habit.id));
  const olderQuery = useLocalQuery(createCheckedDaysQuery(olderRange, habit.id));
  const { data: recentChecks } = recentQuery;
  const { data: olderChecks } = olderQuery;

  const history = useMemo(() => {
    if (!recentChecks || !olderChecks) return undefined;
    const checkedDays = [...(olderChecks[habit.id] ?? []), ...(recentChecks[habit.id] ?? [])];
    const days = getHabitDays(habit, checkedDays, { startDate, endDate: timeline.today }, timeline);
    return { checkedDays, days };
  }, [habit, olderChecks, recentChecks, startDate, timeline]);
  return combineQueries([recentQuery, olderQuery], history);
}

/** Loads the last `RECENT_DAY_COUNT` days of each habit. */
export function useRecentHabitDays(timeline: PhaseTimeline) {
  const range = useMemo(() => getTrailingRange(timeline.today, RECENT_DAY_COUNT), [timeline.today]);
  const habitsQuery = useHabits();
  const checksQuery = useLocalQuery(createCheckedDaysQuery(range));
  const { data: habits } = habitsQuery;
  const { data: checks } = checksQuery;

  const histories = useMemo(
    () =>
      checks &&
      habits?.map((habit) => getHabitDays(habit, checks[habit.id] ?? [], range, timeline)),
    [checks, habits, range, timeline],
  );
  return combineQueries([habitsQuery, checksQuery], histories);
}
