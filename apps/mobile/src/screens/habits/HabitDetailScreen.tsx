import { toHabitDraft, type LocalDate } from '@tidelle/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  QueryFallback,
  Screen,
  ScreenHeader,
  StateView,
} from '../../components/common';
import { HabitDetail } from '../../components/habits/detail/HabitDetail';
import { useHabits } from '../../hooks/habits/useHabits';
import { useShowHabitsTab } from '../../hooks/habits/useShowHabitsTab';
import type { ScreenProps } from '../../navigation/RootStack';

export function HabitDetailScreen({ navigation, route }: ScreenProps<'HabitDetail'>) {
  const { t } = useTranslation();
  const { habitId, date } = route.params;
  const showHabitsTab = useShowHabitsTab();
  const habitsQuery = useHabits();
  const habit = habitsQuery.data?.find(({ id }) => id === habitId);
  const selectDate = useCallback(
    (selectedDate: LocalDate) => navigation.setParams({ date: selectedDate }),
    [navigation],
  );
  const editButton = habit && (
    <IconButton
      icon="create-outline"
      label={t('habits.editor.editTitle')}
      onPress={() => navigation.navigate('HabitEditor', { habitId, draft: toHabitDraft(habit) })}
    />
  );

  return (
    <Screen header={<ScreenHeader trailing={editButton} />}>
      {!habitsQuery.data && (
        <QueryFallback query={habitsQuery} skeletonHeights={[56, 76, 150, 240]} />
      )}
      {habitsQuery.data && !habit && (
        <StateView
          icon="trash"
          title={t('habits.detail.deletedTitle')}
          message={t('habits.detail.deletedMessage')}
        >
          <Button label={t('habits.detail.showHabits')} onPress={showHabitsTab} />
        </StateView>
      )}
      {habit && <HabitDetail habit={habit} requestedDate={date} onSelectDate={selectDate} />}
    </Screen>
  );
}
