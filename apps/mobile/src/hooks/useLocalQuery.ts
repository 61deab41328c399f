import { useMutation, useQuery, useSuspenseQuery } from '@tanstack/react-query';

import type { LocalValue } from '../database/localValues';
import {
  saveLocalValue,
  toLocalValueQuery,
  toQueryOptions,
  type LocalQuery,
} from '../runtime/localQuery';
import { useRuntime } from '../runtime/RuntimeContext';

export function useLocalQuery<Data>(
  localQuery: LocalQuery<Data>,
  options?: { enabled?: boolean; gcTime?: number },
) {
  return useQuery({ ...toQueryOptions(useRuntime().database, localQuery), ...options });
}

export function useLocalValue<Value>(localValue: LocalValue<Value>) {
  return useLocalQuery(toLocalValueQuery(localValue));
}

export function useSaveLocalValue<Value>(localValue: LocalValue<Value>) {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (value: Value) => saveLocalValue(runtime, localValue, value) });
}

/** Use it only for queries of `prefetchStartupQueries`: any other suspends the whole app. */
export function useStartupData<Data>(localQuery: LocalQuery<Data>): Data {
  return useSuspenseQuery({
    ...toQueryOptions(useRuntime().database, localQuery),
    gcTime: Infinity,
  }).data;
}
