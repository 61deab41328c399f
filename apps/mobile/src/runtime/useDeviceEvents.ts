import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from './RuntimeContext';

const DATE_REFRESH_INTERVAL_MS = 5_000;

/** Publishes connectivity, foreground state and the current date to the rest of the app. */
export function useDeviceEvents(): void {
  const { dateStore } = useRuntime();

  useEffect(() => {
    // The default reachability check sends requests to a third party.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  }, []);

  useEffect(() => {
    const { refreshDate } = dateStore.getState();
    // Polling covers midnight, a zone change and a manual clock change with one mechanism.
    const interval = setInterval(refreshDate, DATE_REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      refreshDate();
      focusManager.setFocused(appState === 'active');
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [dateStore]);
}
