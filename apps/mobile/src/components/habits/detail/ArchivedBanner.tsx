import { useTranslation } from 'react-i18next';

import { updateHabitArchived } from '../../../database/repositories/habitRepository';
import { useHabitLimitGate } from '../../../hooks/habits/useHabitLimitGate';
import { useHabits } from '../../../hooks/habits/useHabits';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { Banner, Button } from '../../common';

export function ArchivedBanner({ habitId }: { habitId: string }) {
  const { t } = useTranslation();
  const runWithinLimit = useHabitLimitGate(useHabits().data ?? []);
  const restoreMutation = useRecordMutation(updateHabitArchived);
  return (
    <Banner
      icon="archive"
      title={t('habits.archived')}
      message={t('habits.detail.archivedMessage')}
    >
      <Button
        compact
        grow
        label={t('habits.detail.restore')}
        loading={restoreMutation.isPending}
        onPress={() => runWithinLimit(() => restoreMutation.mutate({ habitId, archived: false }))}
      />
    </Banner>
  );
}
