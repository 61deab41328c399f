import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { toLocalDate } from '@tidelle/core';
import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useAppStage } from '../auth/useAppStage';
import { useNotificationPermission } from './useNotificationPermission';

function useReconciliation(isEnabled: boolean): void {
  const { dateStore, reconciler, records } = useRuntime();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (!isEnabled || permission === undefined) return;
    const scheduleRun = () => reconciler.scheduleRun();
    const unsubscribeFunctions = [
      records.subscribe(scheduleRun),
      dateStore.subscribe(scheduleRun),
      // Timers stop in the background, so a focus change runs without the delay.
      focusManager.subscribe(() => void reconciler.reconcileNotifications()),
    ];
    scheduleRun();
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      reconciler.cancelScheduledRun();
    };
  }, [dateStore, isEnabled, permission, reconciler, records]);
}

function useTapNavigation(isEnabled: boolean): void {
  const { notifier } = useRuntime();
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return;
    return notifier.subscribeToTaps(({ habitId, deliveredAt }) => {
      if (habitId) navigation.navigate('HabitDetail', { habitId, date: toLocalDate(deliveredAt) });
      else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
  }, [isEnabled, navigation, notifier]);
}

export function useNotificationLifecycle(): void {
  // Before this stage the first pull may be incomplete, and partial history can appear late.
  const isMainStage = useAppStage() === 'main';
  useReconciliation(isMainStage);
  useTapNavigation(isMainStage);
}
