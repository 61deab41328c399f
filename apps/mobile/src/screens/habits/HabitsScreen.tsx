import { getWeekRange, isHabitArchived } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryView, Screen, TabHeader } from '../../components/common';
import { ArchivedHabits } from '../../components/habits/ArchivedHabits';
import { HabitCard } from '../../components/habits/HabitCard';
import { HabitsEmptyState } from '../../components/habits/HabitsEmptyState';
import { WeekSummary } from '../../components/habits/WeekSummary';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { useCycleStatus } from '../../hooks/cycle/useCycleHistory';
import { useOpenNewHabit } from '../../hooks/habits/useHabitLimitGate';
import { useHabitList } from '../../hooks/habits/useHabits';
import { usePhaseTimeline } from '../../hooks/habits/usePhaseTimeline';
import { useWeekStart } from '../../hooks/useProfile';
import { useRuntime } from '../../runtime/RuntimeContext';

export function HabitsScreen() {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const timeline = usePhaseTimeline();
  const cycleStatus = useCycleStatus();
  const week = getWeekRange(timeline.today, useWeekStart());
  const query = useHabitList(week);
  const activeHabits = query.data?.habits.filter((habit) => !isHabitArchived(habit)) ?? [];
  const openNewHabit = useOpenNewHabit(activeHabits);

  const header = (
    <TabHeader title={t('common.tabs.Habits')}>
      <IconButton
        icon="add"
        label={t('habits.new')}
        disabled={!query.data}
        onPress={openNewHabit}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} onRefresh={() => sync.runSync()}>
      <QueryView query={query} skeletonHeights={[84, 136, 136, 136]}>
        {({ habits, pastStreaks }) => (
          <>
            {habits.length === 0 ? (
              <HabitsEmptyState onCreate={openNewHabit} />
            ) : (
              <WeekSummary habits={habits} week={week} timeline={timeline} />
            )}
            {activeHabits.some(({ reminderTime }) => reminderTime !== null) && (
              <NotificationPermissionBanner purpose="habits" />
            )}
            {activeHabits.map((habit) => (
              <HabitCard
                key={habit.id}
                habit={habit}
                week={week}
                timeline={timeline}
                cycleStatus={cycleStatus}
                pastStreak={pastStreaks[habit.id] ?? 0}
              />
            ))}
            <ArchivedHabits habits={habits.filter(isHabitArchived)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
