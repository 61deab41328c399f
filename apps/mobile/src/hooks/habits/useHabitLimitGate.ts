import { useNavigation } from '@react-navigation/native';
import { isFreeHabitLimitReached, type Habit, type HabitDraft } from '@tidelle/core';

import { usePremiumGate } from '../premium/usePremiumGate';

/** The returned function runs an action that adds an active habit to `habits`. */
export function useHabitLimitGate(habits: readonly Habit[]) {
  const requirePremium = usePremiumGate();
  return (action: () => void) => {
    if (isFreeHabitLimitReached(habits)) requirePremium('habits', action);
    else action();
  };
}

export function useOpenNewHabit(habits: readonly Habit[]) {
  const navigation = useNavigation();
  const runWithinLimit = useHabitLimitGate(habits);
  return (template?: HabitDraft) =>
    runWithinLimit(() => navigation.navigate('HabitEditor', { draft: template }));
}
