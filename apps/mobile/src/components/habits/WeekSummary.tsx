import { useNavigation } from '@react-navigation/native';
import {
  calculateCompletion,
  getHabitDays,
  type DateRange,
  type Habit,
  type PhaseTimeline,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useCheckedDays } from '../../hooks/habits/useCheckedDays';
import { joinDetails } from '../../hooks/habits/useScheduleText';
import { TrophyBanner } from '../achievements/TrophyBanner';
import { Touchable } from '../common';
import { formatCompletion } from './formatCompletion';

interface WeekSummaryProps {
  habits: Habit[];
  week: DateRange;
  timeline: PhaseTimeline;
}

export function WeekSummary({ habits, week, timeline }: WeekSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: completion } = useCheckedDays(week, (checkedDays) =>
    calculateCompletion(
      habits.flatMap((habit) => getHabitDays(habit, checkedDays[habit.id] ?? [], week, timeline)),
    ),
  );
  if (!completion) return null;

  const { percent } = completion;
  const title = percent ? t('habits.week.title', { percent }) : t('habits.week.emptyTitle');
  const message = percent ? formatCompletion(completion) : t('habits.week.emptyMessage');
  return (
    <Touchable
      aria-label={joinDetails([title, message, t('achievements.title')])}
      onPress={() => navigation.navigate('Achievements')}
    >
      <TrophyBanner title={title} message={message} />
    </Touchable>
  );
}
