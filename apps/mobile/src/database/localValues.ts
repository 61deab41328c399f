import { eq } from 'drizzle-orm';

import type { Queries } from './LocalDatabase';
import { localValues } from './schema';

/** Declares a JSON value that is stored on this device only and erased at sign-out. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function readLocalValue<Value>(
  queries: Queries,
  { key, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const [row] = await queries.select().from(localValues).where(eq(localValues.key, key));
  return row ? (row.value as Value) : defaultValue;
}

export async function writeLocalValue<Value>(
  queries: Queries,
  { key }: LocalValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  await queries
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}
