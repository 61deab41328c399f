import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isHabitArchived, type Habit } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { deleteHabit, updateHabitArchived } from '../../../database/repositories/habitRepository';
import { useDialog } from '../../../hooks/useDialog';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { showToast } from '../../../services/feedback/toast';
import { Button, Column } from '../../common';

export function HabitActions({ habit }: { habit: Habit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useRuntime();
  const { requestConfirmation } = useDialog();
  const archiveMutation = useRecordMutation(updateHabitArchived, {
    undoMessage: t('habits.detail.archivedToast'),
  });
  const deleteMutation = useMutation({
    mutationFn: () => records.edit((editor) => deleteHabit(editor, habit.id)),
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: t('habits.detail.deletedToast') });
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('habits.detail.deleteTitle', { name: habit.name }),
      message: t('habits.detail.deleteMessage'),
      confirmLabel: t('habits.detail.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <Column gap="xs">
      {!isHabitArchived(habit) && (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t('habits.detail.archive')}
          loading={archiveMutation.isPending}
          onPress={() => archiveMutation.mutate({ habitId: habit.id, archived: true })}
        />
      )}
      <Button
        variant="dangerText"
        label={t('habits.detail.delete')}
        loading={deleteMutation.isPending}
        onPress={() => void confirmDeletion()}
      />
    </Column>
  );
}
