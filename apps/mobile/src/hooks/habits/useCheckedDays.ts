import { useMutation, useQuery, type QueryFilters } from '@tanstack/react-query';
import {
  applyHabitCheck,
  type CheckedDay,
  type CheckedDaysByHabit,
  type DateRange,
  type HabitCheck,
} from '@tidelle/core';

import { getRecordId } from '../../database/entities';
import { parseCheckKey, readCheckedDays } from '../../database/repositories/habitCheckRepository';
import { toQueryOptions, type LocalQuery } from '../../runtime/localQuery';
import { useRuntime } from '../../runtime/RuntimeContext';

function createKeyPrefix(isOptimistic: boolean) {
  return ['checkedDays', { isOptimistic }];
}

/** Covers every habit when `habitId` is omitted. */
export function createCheckedDaysQuery(
  range: DateRange,
  habitId?: string,
): LocalQuery<CheckedDaysByHabit> {
  // Only Today (one day) and Habit Detail (one habit) have checkboxes. Other queries reload after
  // the write, so that a hidden screen does not delay the check mark.
  const isOptimistic = range.startDate === range.endDate || habitId !== undefined;
  return {
    queryKey: [...createKeyPrefix(isOptimistic), range, habitId],
    read: (queries) => readCheckedDays(queries, range, habitId ? [habitId] : undefined),
    dependsOnRecord(key) {
      // A pull can deliver a habit after its checks, which a read of every habit then left out.
      if (key.entity === 'habit') return habitId === undefined;
      const check = parseCheckKey(key);
      if (!check || (habitId !== undefined && check.habitId !== habitId)) return false;
      return check.date >= range.startDate && check.date <= range.endDate;
    },
  };
}

/** The caller renders again only when the result of `select` changes. */
export function useCheckedDays<Selection>(
  range: DateRange,
  select: (checkedDays: CheckedDaysByHabit) => Selection,
) {
  const { database } = useRuntime();
  return useQuery({ ...toQueryOptions(database, createCheckedDaysQuery(range)), select });
}

/** Subscribes to one habit's part of the checks that `useHabitList` loaded. */
export function useHabitChecks(habitId: string, range: DateRange): CheckedDay[] {
  return useCheckedDays(range, (checkedDays) => checkedDays[habitId]).data ?? [];
}

function getOptimisticQueries(check: HabitCheck): QueryFilters {
  const key = { entity: 'habitCheck', id: getRecordId('habitCheck', check) } as const;
  return {
    queryKey: createKeyPrefix(true),
    predicate: ({ meta }) => meta?.dependsOnRecord?.(key) ?? false,
  };
}

/** Displays a check before it is stored, and restores the stored state if the write fails. */
export function useSaveHabitCheck() {
  const { queryClient, records } = useRuntime();
  return useMutation({
    mutationFn: (check: HabitCheck) =>
      records.edit((editor) => editor.saveRecord('habitCheck', check)),
    async onMutate(check) {
      const filters = getOptimisticQueries(check);
      await queryClient.cancelQueries(filters);
      queryClient.setQueriesData<CheckedDaysByHabit>(
        filters,
        (checkedDays) => checkedDays && applyHabitCheck(checkedDays, check),
      );
    },
    async onSettled(changes, _error, check) {
      if (!changes?.length) await queryClient.invalidateQueries(getOptimisticQueries(check));
    },
  }).mutate;
}
