import { t } from 'i18next';

import { getApiError } from '../api/apiError';
import { showToast } from '../feedback/toast';
import type { SessionManager } from './SessionManager';

export function isAccountDeleted(error: unknown): boolean {
  return getApiError(error).code === 'account_deleted';
}

export async function eraseDeletedAccount(session: SessionManager): Promise<void> {
  await session.eraseLocalData();
  showToast({ message: t('errors.api.account_deleted'), kind: 'info' });
}
