import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RejectedChange } from '../../database/repositories/rejectedChangeRepository';
import { formatDate } from '../../i18n/formatters';
import { ListRow } from '../common';

const ICONS = {
  profile: 'settings',
  cycle: 'water',
  dayEntry: 'create',
  habit: 'checkmark-circle',
  habitCheck: 'checkmark-circle',
  achievement: 'trophy',
} as const;

export function RejectedChangeRow({ change }: { change: RejectedChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rejectionCode } = change;
  const hasSpecificReason = rejectionCode === 'future_date' || rejectionCode === 'end_before_start';

  function getLabel(): string {
    switch (change.entity) {
      case 'cycle':
      case 'dayEntry':
        return t(`settings.rejected.subjects.${change.entity}`, {
          date: formatDate(change.date, 'dayMonthYear'),
        });
      case 'habit':
        return change.habitName === undefined
          ? t('settings.rejected.deletedHabit')
          : t('settings.rejected.subjects.habit', { name: change.habitName });
      case 'habitCheck':
        return t('settings.rejected.subjects.habitCheck', {
          name: change.habitName ?? t('settings.rejected.deletedHabit'),
          date: formatDate(change.date, 'dayMonthYear'),
        });
      default:
        return t(`settings.rejected.subjects.${change.entity}`);
    }
  }

  function getPressHandler() {
    if (change.entity === 'cycle') return () => navigation.navigate('CycleHistory');
    if (change.entity === 'dayEntry')
      return () => navigation.navigate('DayLog', { date: change.date });
    if (change.entity === 'habit' && change.habitName !== undefined)
      return () => navigation.navigate('HabitDetail', { habitId: change.id });
    return undefined;
  }

  return (
    <ListRow
      icon={ICONS[change.entity]}
      tone="warning"
      label={getLabel()}
      description={t(`settings.rejected.reasons.${hasSpecificReason ? rejectionCode : 'other'}`)}
      onPress={getPressHandler()}
    />
  );
}
