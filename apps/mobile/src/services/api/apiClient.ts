import { createClient, type Client } from '@tidelle/api-client';
import { isAxiosError } from 'axios';
import { t } from 'i18next';

import type { SessionManager } from '../auth/SessionManager';
import { showToast } from '../feedback/toast';
import { getApiError } from './apiError';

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
    if (isTokenRejected && getApiError(error).code === 'account_deleted') {
      await session.eraseLocalData();
      showToast({ message: t('errors.api.account_deleted'), kind: 'info' });
    } else if (isTokenRejected) {
      await session.discardToken();
    }
    throw error;
  });
  return client;
}
