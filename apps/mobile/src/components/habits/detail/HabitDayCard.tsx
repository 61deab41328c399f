import {
  addDays,
  getHabitStartDate,
  getScheduleOnDate,
  HABIT_CHECK_ID,
  isHabitScheduled,
  SKIP_CHECK_ID,
  type Habit,
  type HabitDayState,
  type LocalDate,
  type PhaseTimeline,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useSaveHabitCheck } from '../../../hooks/habits/useCheckedDays';
import { joinDetails } from '../../../hooks/habits/useScheduleText';
import { formatDate } from '../../../i18n/formatters';
import { Button, Card, Column, Text } from '../../common';
import { HabitCheckbox } from '../HabitCheckbox';
import { PagerHeader } from './PagerHeader';

interface HabitDayCardProps {
  habit: Habit;
  date: LocalDate;
  state: HabitDayState;
  checkIds: string[];
  timeline: PhaseTimeline;
  onSelectDate: (date: LocalDate) => void;
}

/** Checks or skips one day, with the steps that the habit had on that day. */
export function HabitDayCard({
  habit,
  date,
  state,
  checkIds,
  timeline,
  onSelectDate,
}: HabitDayCardProps) {
  const { t } = useTranslation();
  const saveCheck = useSaveHabitCheck();
  const isSkipped = state === 'skipped';
  const isScheduled = isHabitScheduled(habit, date, timeline);
  const isCheckable = state === 'done' || (isScheduled && !isSkipped);
  const scheduleSteps = getScheduleOnDate(habit, date)?.steps ?? [];
  const steps =
    scheduleSteps.length > 0 ? scheduleSteps : [{ id: HABIT_CHECK_ID, title: habit.name }];

  return (
    <Card style={styles.card}>
      <PagerHeader
        title={formatDate(date, 'weekdayDayMonth')}
        detail={joinDetails([
          date === timeline.today && t('habits.detail.today'),
          t(`habits.states.${state}`),
        ])}
        previousLabel={t('habits.detail.previousDay')}
        nextLabel={t('habits.detail.nextDay')}
        hasPrevious={date > getHabitStartDate(habit)}
        hasNext={date < timeline.today}
        onPage={(offset) => onSelectDate(addDays(date, offset))}
      />
      {isCheckable ? (
        <Column key={date}>
          {steps.map((step) => (
            <HabitCheckbox
              key={step.id}
              habit={habit}
              step={step}
              date={date}
              checked={checkIds.includes(step.id)}
            />
          ))}
        </Column>
      ) : (
        <Text variant="label" weight={500} color="textMuted">
          {t('habits.detail.neutralDay')}
        </Text>
      )}
      {isScheduled && (
        <Button
          compact
          variant="secondary"
          label={t(isSkipped ? 'habits.detail.undoSkip' : 'habits.detail.skip')}
          disabled={state === 'done'}
          onPress={() =>
            saveCheck({ habitId: habit.id, stepId: SKIP_CHECK_ID, date, done: !isSkipped })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
