import type { Profile } from '@tidelle/core';

import { updateProfile } from '../database/repositories/profileRepository';
import { useRuntime } from '../runtime/RuntimeContext';
import { PROFILE_QUERY } from '../runtime/startupQueries';
import { useStartupData } from './useLocalQuery';
import { useRecordMutation } from './useRecordMutation';

export function useProfile(): Profile {
  return useStartupData(PROFILE_QUERY);
}

export function useUpdateProfile() {
  const { clock } = useRuntime();
  // The zone is written only with an edit: an automatic write could supersede another device's edit.
  return useRecordMutation((editor, changes: Partial<Profile>) =>
    updateProfile(editor, { ...changes, timeZone: clock.getTimeZone() }),
  );
}

/** Returns the first day of the week, where 0 is Sunday. */
export function useWeekStart(): number {
  const { clock } = useRuntime();
  return useProfile().weekStart ?? clock.getWeekStart();
}
