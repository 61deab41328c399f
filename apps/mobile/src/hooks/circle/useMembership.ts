import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { acceptCircleRules, getCircleMembership } from '@tidelle/api-client';
import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsOnline } from '../useIsOnline';

export const MEMBERSHIP_KEY = ['circle', 'membership'];

/** Refetches on screen focus and on a connectivity change, so its error reflects the connection. */
export function useMembership() {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: MEMBERSHIP_KEY,
    queryFn: async () => (await getCircleMembership({ client: api })).data,
  });
  const { refetch } = query;

  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, isOnline, refetch]);

  return query;
}

export function useAcceptRules() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => acceptCircleRules({ client: api }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERSHIP_KEY }),
  });
}
