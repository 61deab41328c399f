import { useNavigation } from '@react-navigation/native';
import {
  getCheckIds,
  getScheduleOnDate,
  getTrailingRange,
  HABIT_CHECK_ID,
  isHabitDone,
  SKIP_CHECK_ID,
  type Habit,
  type LocalDate,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useHabitChecks } from '../../hooks/habits/useCheckedDays';
import { joinDetails } from '../../hooks/habits/useScheduleText';
import { formatTime } from '../../i18n/formatters';
import { Card, Row, Text, Touchable } from '../common';
import { HabitCheckbox } from './HabitCheckbox';
import { HabitHeading } from './HabitHeading';

interface TodayHabitCardProps {
  habit: Habit;
  today: LocalDate;
  /** The streak through yesterday. */
  pastStreak: number;
}

export function TodayHabitCard({ habit, today, pastStreak }: TodayHabitCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkIds = getCheckIds(useHabitChecks(habit.id, getTrailingRange(today, 1)), today);
  const isDone = isHabitDone(habit, today, checkIds);
  const isSkipped = !isDone && checkIds.includes(SKIP_CHECK_ID);
  const steps = isSkipped ? [] : (getScheduleOnDate(habit, today)?.steps ?? []);
  const doneStepCount = steps.filter(({ id }) => checkIds.includes(id)).length;
  const streak = pastStreak + (isDone ? 1 : 0);
  const description = joinDetails([
    isSkipped && t('habits.states.skipped'),
    streak > 0 ? t('habits.streak', { streak }) : !isSkipped && t('habits.states.pending'),
    habit.reminderTime !== null && formatTime(habit.reminderTime),
  ]);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Touchable
          onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
          style={styles.heading}
        >
          <HabitHeading habit={habit} description={description}>
            {steps.length > 0 && (
              <Text variant="label" color="textMuted" style={styles.stepCount}>
                {doneStepCount}/{steps.length}
              </Text>
            )}
          </HabitHeading>
        </Touchable>
        {steps.length === 0 && !isSkipped && (
          <HabitCheckbox
            standalone
            habit={habit}
            step={{ id: HABIT_CHECK_ID, title: habit.name }}
            date={today}
            checked={isDone}
          />
        )}
      </Row>
      {steps.map((step) => (
        <HabitCheckbox
          key={step.id}
          habit={habit}
          step={step}
          date={today}
          checked={checkIds.includes(step.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  heading: { flex: 1, paddingVertical: SPACING.sm },
  stepCount: { flexShrink: 0, marginRight: SPACING.sm },
});
