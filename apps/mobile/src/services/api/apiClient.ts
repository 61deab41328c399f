import { createClient, type Client } from '@tidelle/api-client';
import { isAxiosError } from 'axios';

import { eraseDeletedAccount, isAccountDeleted } from '../auth/deletedAccount';
import type { SessionManager } from '../auth/SessionManager';

const REQUEST_TIMEOUT_MS = 20_000;

export function createApiClient(baseURL: string, session: SessionManager): Client {
  const getToken = () => session.store.getState().token ?? undefined;
  const client = createClient({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    auth: getToken,
  });

  client.instance.interceptors.response.use(undefined, async (error: unknown) => {
    const token = getToken();
    // A delayed response to an earlier session's request must not end the current session.
    const isTokenRejected =
      token !== undefined &&
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${token}`;
    if (isTokenRejected && isAccountDeleted(error)) await eraseDeletedAccount(session);
    else if (isTokenRejected) await session.rejectToken(token);
    throw error;
  });
  return client;
}
