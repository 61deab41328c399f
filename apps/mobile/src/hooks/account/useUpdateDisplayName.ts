import { useMutation } from '@tanstack/react-query';
import { updateAccount } from '@tidelle/api-client';

import { useRuntime } from '../../runtime/RuntimeContext';

export function useUpdateDisplayName() {
  const { api, session } = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(displayName: string) {
      const { data: account } = await updateAccount({ client: api, body: { displayName } });
      await session.cacheAccount(account);
    },
  });
}
