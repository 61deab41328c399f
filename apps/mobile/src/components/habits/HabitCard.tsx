import { useNavigation } from '@react-navigation/native';
import {
  findDayState,
  getHabitDays,
  getVisibleHabitPhases,
  toHabitDraft,
  type CycleStatus,
  type DateRange,
  type Habit,
  type PhaseTimeline,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useHabitChecks } from '../../hooks/habits/useCheckedDays';
import { useScheduleText } from '../../hooks/habits/useScheduleText';
import { useProfile } from '../../hooks/useProfile';
import { Badge, Card, Column } from '../common';
import { HabitHeading } from './HabitHeading';
import { WeekDots } from './WeekDots';

interface HabitCardProps {
  habit: Habit;
  week: DateRange;
  timeline: PhaseTimeline;
  cycleStatus: CycleStatus;
  /** The streak through yesterday. */
  pastStreak: number;
}

export function HabitCard({ habit, week, timeline, cycleStatus, pastStreak }: HabitCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSchedule, formatInactiveReason } = useScheduleText();
  const { hideFertileDays } = useProfile();
  const days = getHabitDays(habit, useHabitChecks(habit.id, week), week, timeline);
  const { todayNumber } = timeline;
  const streak = pastStreak + (findDayState(days, todayNumber) === 'done' ? 1 : 0);
  const draft = toHabitDraft(habit);
  const inactiveReason = formatInactiveReason(habit, timeline, cycleStatus);
  const description = inactiveReason ?? formatSchedule(draft);
  const phases = getVisibleHabitPhases(draft.phases, hideFertileDays);
  const badgePhase = inactiveReason !== null && phases.length === 1 ? phases[0] : undefined;

  return (
    <Card onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}>
      <HabitHeading habit={habit} description={description}>
        <Column gap="xs" align="flex-end">
          {badgePhase && <Badge tone={badgePhase} label={t(`cycle.shortPhases.${badgePhase}`)} />}
          {streak > 0 && (
            <Column role="img" aria-label={t('habits.streak', { streak })}>
              <Badge tone="warning" icon="flame" label={String(streak)} />
            </Column>
          )}
        </Column>
      </HabitHeading>
      {days.some(({ state }) => state !== 'unscheduled') && (
        <WeekDots days={days} color={habit.color} todayNumber={todayNumber} />
      )}
    </Card>
  );
}
