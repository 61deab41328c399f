import { useMutation } from '@tanstack/react-query';
import { requestEmailCode, signInWithEmail, type EmailCredentials } from '@tidelle/api-client';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useStartSession } from './useStartSession';

export function useRequestEmailCode() {
  const { api } = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (email: string) => requestEmailCode({ client: api, body: { email } }),
  });
}

export function useEmailSignIn() {
  const { api } = useRuntime();
  const startSession = useStartSession();
  return async (credentials: EmailCredentials): Promise<void> => {
    const { data: session } = await signInWithEmail({ client: api, body: credentials });
    await startSession(session);
  };
}
