import { useNavigation } from '@react-navigation/native';
import { getTrailingRange, isHabitArchived, isHabitScheduled } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useHabitList } from '../../hooks/habits/useHabits';
import { usePhaseTimeline } from '../../hooks/habits/usePhaseTimeline';
import { Banner, ListGroup, ListRow, QueryFallback } from '../common';
import { TodayHabitCard } from './TodayHabitCard';
import { TodayProgress } from './TodayProgress';

export function TodayHabits() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeline = usePhaseTimeline();
  const { today } = timeline;
  const query = useHabitList(getTrailingRange(today, 1));
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[78]} />;

  const { habits, pastStreaks } = query.data;
  const hasActiveHabit = !habits.every(isHabitArchived);
  const dueHabits = habits.filter((habit) => isHabitScheduled(habit, today, timeline));
  return (
    <TodayProgress dueHabits={dueHabits} today={today}>
      {!hasActiveHabit && (
        <ListGroup>
          <ListRow
            icon="add"
            label={t('habits.today.emptyTitle')}
            description={t('habits.today.emptyMessage')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Habits' })}
          />
        </ListGroup>
      )}
      {hasActiveHabit && dueHabits.length === 0 && (
        <Banner
          icon="cafe"
          title={t('habits.today.noneDueTitle')}
          message={t('habits.today.noneDueMessage')}
        />
      )}
      {dueHabits.map((habit) => (
        <TodayHabitCard
          key={habit.id}
          habit={habit}
          today={today}
          pastStreak={pastStreaks[habit.id] ?? 0}
        />
      ))}
    </TodayProgress>
  );
}
