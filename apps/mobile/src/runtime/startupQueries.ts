import type { Cycle, Profile } from '@tidelle/core';

import type { LocalValue } from '../database/localValues';
import { listCycles } from '../database/repositories/cycleRepository';
import { readProfile } from '../database/repositories/profileRepository';
import { CACHED_SUBSCRIPTION } from '../services/billing/subscriptionCache';
import { toLocalValueQuery, toQueryOptions, type LocalQuery } from './localQuery';
import type { Runtime } from './runtime';

/** True from the acceptance of the disclaimer until the last onboarding step. */
export const IS_ONBOARDING: LocalValue<boolean> = { key: 'isOnboarding', defaultValue: false };

export const PROFILE_QUERY: LocalQuery<Profile> = {
  queryKey: ['profile'],
  read: readProfile,
  dependsOnRecord: ({ entity }) => entity === 'profile',
};

export const CYCLES_QUERY: LocalQuery<Cycle[]> = {
  queryKey: ['cycles'],
  read: listCycles,
  dependsOnRecord: ({ entity }) => entity === 'cycle' || entity === 'dayEntry',
};

/** Loads the data that the first screen reads synchronously. */
export async function prefetchStartupQueries({ database, queryClient }: Runtime): Promise<void> {
  const localQueries: LocalQuery<unknown>[] = [
    PROFILE_QUERY,
    CYCLES_QUERY,
    toLocalValueQuery(IS_ONBOARDING),
    toLocalValueQuery(CACHED_SUBSCRIPTION),
  ];
  await Promise.all(
    localQueries.map((localQuery) => queryClient.query(toQueryOptions(database, localQuery))),
  );
}
