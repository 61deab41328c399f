import { useMutation } from '@tanstack/react-query';
import type { Profile } from '@tidelle/core';

import { updateProfile } from '../database/repositories/profileRepository';
import { useRuntime } from '../runtime/RuntimeContext';
import { PROFILE_QUERY } from '../runtime/startupQueries';
import { useStartupData } from './useLocalQuery';

export function useProfile(): Profile {
  return useStartupData(PROFILE_QUERY);
}

/** Displays the change before it is stored, because a native switch reverts while its value is stale. */
export function useUpdateProfile() {
  const { clock, queryClient, records } = useRuntime();
  const { queryKey } = PROFILE_QUERY;
  return useMutation({
    // The zone is written only with an edit: an automatic write could supersede another device's edit.
    mutationFn: (changes: Partial<Profile>) =>
      records.edit((editor) =>
        updateProfile(editor, { ...changes, timeZone: clock.getTimeZone() }),
      ),
    onMutate: (changes) =>
      queryClient.setQueryData<Profile>(
        queryKey,
        (profile) => profile && { ...profile, ...changes },
      ),
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** Returns the first day of the week, where 0 is Sunday. */
export function useWeekStart(): number {
  const { clock } = useRuntime();
  return useProfile().weekStart ?? clock.getWeekStart();
}
