import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useAppLockState } from './useAppLock';

/** Connects the lock to the app's state, the app switcher and the keyboard. */
export function useAppLockLifecycle(): void {
  const { appLock, deviceLock } = useRuntime();
  const { settings, isLocked } = useAppLockState();

  useEffect(() => {
    appLock.handleAppStateChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', (appState) =>
      appLock.handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, [appLock]);

  useEffect(() => {
    if (!settings.isEnabled) return;
    // Android rejects once the activity is destroyed, when there is no window left to protect.
    const setProtection = (isEnabled: boolean) =>
      void deviceLock.setSnapshotProtection(isEnabled).catch(() => undefined);
    setProtection(true);
    return () => setProtection(false);
  }, [deviceLock, settings.isEnabled]);

  useEffect(() => {
    // The keyboard is a system window above the lock screen and would still type into a form.
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
}
