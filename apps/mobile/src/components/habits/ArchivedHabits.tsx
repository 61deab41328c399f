import { useNavigation } from '@react-navigation/native';
import { getLatestSchedule, type Habit } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatters';
import { Card, Icon, SectionHeader } from '../common';
import { HabitHeading } from './HabitHeading';

export function ArchivedHabits({ habits }: { habits: Habit[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (habits.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('habits.archived')} />
      {habits.map((habit) => {
        const date = formatDate(getLatestSchedule(habit).effectiveFrom, 'dayMonthYear');
        return (
          <Card
            key={habit.id}
            onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
          >
            <HabitHeading habit={habit} description={t('habits.archivedOn', { date })}>
              <Icon name="chevron-forward" size={18} color="textMuted" />
            </HabitHeading>
          </Card>
        );
      })}
    </>
  );
}
