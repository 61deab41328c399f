import { DISCLAIMER_VERSION } from '@tidelle/core';
import { useStore } from 'zustand';

import { toLocalValueQuery } from '../../runtime/localQuery';
import { useRuntime } from '../../runtime/RuntimeContext';
import { IS_ONBOARDING } from '../../runtime/startupQueries';
import { useStartupData } from '../useLocalQuery';
import { useProfile } from '../useProfile';

type AppStage = 'signedOut' | 'firstSync' | 'consent' | 'onboarding' | 'main';

/** Selects the set of screens that the user can reach. */
export function useAppStage(): AppStage {
  const { session, sync } = useRuntime();
  const hasAccount = useStore(session.store, (state) => state.account !== null);
  const hasToken = useStore(session.store, (state) => state.token !== null);
  const hasSynced = useStore(sync.store, (state) => state.lastSyncedAt !== null);
  const isOnboarding = useStartupData(toLocalValueQuery(IS_ONBOARDING));
  const { disclaimerVersion } = useProfile();

  if (!hasAccount) return 'signedOut';
  if (!hasSynced) return hasToken ? 'firstSync' : 'signedOut';
  if (disclaimerVersion < DISCLAIMER_VERSION) return 'consent';
  return isOnboarding ? 'onboarding' : 'main';
}
