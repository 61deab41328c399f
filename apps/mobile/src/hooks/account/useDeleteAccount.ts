import { useMutation } from '@tanstack/react-query';
import { deleteAccount } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { isAccountDeleted } from '../../services/auth/deletedAccount';
import { useDialog } from '../useDialog';

/** Asks for confirmation, deletes the account on the server, then erases local data. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const { requestChoice, requestConfirmation } = useDialog();

  const { mutate, isPending, error } = useMutation({
    meta: { hasInlineError: true },
    async mutationFn() {
      try {
        await deleteAccount({ client: api });
        await session.eraseLocalData();
      } catch (requestError) {
        // A retry after a lost response receives this code, on which the API client erases.
        if (!isAccountDeleted(requestError)) throw requestError;
      }
    },
    onSuccess() {
      void requestChoice({
        title: t('account.deletion.doneTitle'),
        message: t('account.deletion.doneMessage'),
        choices: [{ label: t('common.done'), value: true }],
      });
    },
  });

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { requestDeletion, isPending, error };
}
