import { addAccountEmail, type EmailCredentials } from '@tidelle/api-client';

import { useRuntime } from '../../runtime/RuntimeContext';

export function useAddEmail() {
  const { api, session } = useRuntime();
  return async (credentials: EmailCredentials): Promise<void> => {
    const { data: account } = await addAccountEmail({ client: api, body: credentials });
    await session.cacheAccount(account);
  };
}
