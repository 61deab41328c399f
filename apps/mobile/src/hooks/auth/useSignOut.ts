import { useMutation } from '@tanstack/react-query';
import { revokeAllSessions, revokeSession } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { countUnsyncedRecords } from '../../database/repositories/syncRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { confirmStoredReceipt } from '../../services/billing/subscriptionCache';
import { useDialog } from '../useDialog';

/** Syncs, asks for confirmation with the count of unsynced changes, then erases local data. */
export function useSignOut() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { api, database, session, sync } = runtime;
  const { requestConfirmation } = useDialog();

  return useMutation({
    async mutationFn(scope: 'thisDevice' | 'allDevices') {
      await sync.runSync();
      const { pendingCount, rejectedCount } = await database.read(countUnsyncedRecords);
      const count = pendingCount + rejectedCount;
      const message = count > 0 ? t('auth.signOut.unsynced', { count }) : t('auth.signOut.synced');
      const hasUnconfirmedPurchase = !(await confirmStoredReceipt(runtime));
      const isConfirmed = await requestConfirmation({
        title: t(`auth.signOut.title.${scope}`),
        message: hasUnconfirmedPurchase
          ? `${message} ${t('auth.signOut.unconfirmedPurchase')}`
          : message,
        confirmLabel: t('auth.signOut.confirm'),
        isDestructive: count > 0 || hasUnconfirmedPurchase,
      });
      if (!isConfirmed) return;

      if (scope === 'allDevices') {
        await revokeAllSessions({ client: api });
      } else {
        // Signing out must work offline; an unrevoked session expires after its token is erased.
        await revokeSession({ client: api }).catch(() => undefined);
      }
      await session.eraseLocalData();
    },
  });
}
