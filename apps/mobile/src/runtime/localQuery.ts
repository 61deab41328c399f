import { queryOptions, type QueryKey } from '@tanstack/react-query';

import type { LocalDatabase, Queries } from '../database/LocalDatabase';
import { readLocalValue, writeLocalValue, type LocalValue } from '../database/localValues';
import type { RecordKey } from '../database/RecordEditor';
import type { Runtime } from './runtime';

/** Declares a cached read of the local database. */
export interface LocalQuery<Data> {
  queryKey: QueryKey;
  read: (queries: Queries) => Promise<Data>;
  /** The query runs again after a local or remote change to a record for which this is true. */
  dependsOnRecord?: (key: RecordKey) => boolean;
}

export function toQueryOptions<Data>(
  database: LocalDatabase,
  { queryKey, read, dependsOnRecord }: LocalQuery<Data>,
) {
  return queryOptions({
    queryKey,
    queryFn: () => database.read(read),
    staleTime: Infinity,
    meta: { dependsOnRecord },
  });
}

export function toLocalValueQuery<Value>(localValue: LocalValue<Value>): LocalQuery<Value> {
  return {
    queryKey: ['localValue', localValue.key],
    read: (queries) => readLocalValue(queries, localValue),
  };
}

/** Stores `value` and updates every `useLocalValue` of it. Does nothing when signed out. */
export async function saveLocalValue<Value>(
  { database, queryClient, session }: Runtime,
  localValue: LocalValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  if (!session.store.getState().account) return;
  await database.write((queries) => writeLocalValue(queries, localValue, value));
  queryClient.setQueryData(toLocalValueQuery(localValue).queryKey, value);
}
