import type { Habit, HabitStep, LocalDate } from '@tidelle/core';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useSaveHabitCheck } from '../../hooks/habits/useCheckedDays';
import { playHaptic } from '../../services/feedback/haptics';
import { Text, Touchable } from '../common';
import { CheckCircle } from './CheckCircle';

interface HabitCheckboxProps {
  habit: Habit;
  step: HabitStep;
  date: LocalDate;
  checked: boolean;
  /** Draws a larger circle without the step's title. */
  standalone?: boolean;
}

export function HabitCheckbox({
  habit,
  step,
  date,
  checked,
  standalone = false,
}: HabitCheckboxProps) {
  const saveCheck = useSaveHabitCheck();

  function handlePress() {
    playHaptic(checked ? 'selection' : 'impact');
    saveCheck({ habitId: habit.id, stepId: step.id, date, done: !checked });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={step.title}
      aria-checked={checked}
      onPress={handlePress}
      style={styles.row}
    >
      <View style={styles.target}>
        <CheckCircle checked={checked} color={habit.color} size={standalone ? 30 : 24} />
      </View>
      {!standalone && (
        <Text color={checked ? 'textMuted' : 'text'} style={styles.title}>
          {step.title}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { paddingVertical: SPACING.sm },
});
