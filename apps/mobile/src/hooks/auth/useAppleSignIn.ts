import { useMutation, useQuery } from '@tanstack/react-query';
import { createAppleNonce } from '@tidelle/api-client';

import { useRuntime } from '../../runtime/RuntimeContext';
import { createAppleSession } from '../../services/auth/createAppleSession';
import { useStartSession } from './useStartSession';

export function useIsAppleSignInAvailable(): boolean {
  const { appleAuth } = useRuntime();
  const { data } = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: async () => ({ isAvailable: await appleAuth.isAvailable() }),
    staleTime: Infinity,
  });
  return data?.isAvailable ?? false;
}

/** The mutation's data is the outcome of Apple's sheet. */
export function useAppleSignIn() {
  const { api, appleAuth, database } = useRuntime();
  const startSession = useStartSession();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn() {
      const { data } = await createAppleNonce({ client: api });
      const result = await appleAuth.requestAuthorization(data.nonce);
      if (result.status === 'authorized')
        await startSession(await createAppleSession(api, database, result));
      return result.status;
    },
  });
}
