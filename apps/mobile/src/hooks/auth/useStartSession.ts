import { revokeSession, type Session } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useDialog } from '../useDialog';

/** Completes a sign-in. Replacing another account's local data requires confirmation. */
export function useStartSession() {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const { requestConfirmation } = useDialog();

  return async (newSession: Session): Promise<void> => {
    const isConfirmed =
      !session.isOwnedByOtherAccount(newSession.account.id) ||
      (await requestConfirmation({
        title: t('auth.otherAccount.title'),
        message: t('auth.otherAccount.message'),
        confirmLabel: t('auth.otherAccount.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await session.startSession(newSession);
    else await revokeSession({ client: api, auth: newSession.token });
  };
}
