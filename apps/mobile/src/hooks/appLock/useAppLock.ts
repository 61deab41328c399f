import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../../services/feedback/toast';

export function useAppLockState() {
  return useStore(useRuntime().appLock.store);
}

function useAuthenticateUser() {
  const { t } = useTranslation();
  const { appLock, deviceLock } = useRuntime();
  return async (purpose: 'enable' | 'disable' | 'unlock') => {
    const result = await deviceLock.authenticateUser({
      promptMessage: t(`appLock.prompts.${purpose}`),
      cancelLabel: t('common.cancel'),
    });
    if (result === 'authenticated') appLock.releaseLock();
    // Removing the passcode required knowing it, and the lock could never be opened without one.
    if (result === 'notEnrolled' && purpose !== 'enable') {
      await appLock.updateSettings({ isEnabled: false });
      appLock.releaseLock();
      showToast({ message: t('appLock.disabledWithoutPasscode'), kind: 'info' });
    }
    return result;
  };
}

/** The mutation's data is the authentication result. */
export function useUnlockApp() {
  const authenticateUser = useAuthenticateUser();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: () => authenticateUser('unlock'),
  });
}

/** Both directions require authentication. The mutation's data is its result. */
export function useSetAppLockEnabled() {
  const { appLock } = useRuntime();
  const authenticateUser = useAuthenticateUser();
  return useMutation({
    async mutationFn(isEnabled: boolean) {
      const result = await authenticateUser(isEnabled ? 'enable' : 'disable');
      if (result === 'authenticated') await appLock.updateSettings({ isEnabled });
      return result;
    },
  });
}

export function useSetAppLockTimeout() {
  const { appLock } = useRuntime();
  return useMutation({
    mutationFn: (timeoutMinutes: number) => appLock.updateSettings({ timeoutMinutes }),
  });
}
