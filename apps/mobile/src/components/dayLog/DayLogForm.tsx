import { isDayEntryEmpty, type DayEntry } from '@tidelle/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import { Button, Screen } from '../common';
import { DayLogFields, type DayLogValues } from './DayLogFields';
import { SaveDayButton } from './SaveDayButton';

interface DayLogFormProps {
  header: ReactNode;
  entry: DayEntry;
  rankedSymptoms: string[];
}

export function DayLogForm({ header, entry, rankedSymptoms }: DayLogFormProps) {
  const { t } = useTranslation();
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm<DayLogValues>({ defaultValues: { ...entry, note: entry.note ?? '' } });
  const closeScreen = useDiscardGuard(isDirty);
  const clearEntry = useRecordMutation((editor) => editor.deleteRecords('dayEntry', [entry.date]), {
    undoMessage: t('dayLog.cleared'),
  });

  return (
    <Screen
      header={header}
      footer={<SaveDayButton entry={entry} handleSubmit={handleSubmit} onSaved={closeScreen} />}
    >
      <DayLogFields control={control} rankedSymptoms={rankedSymptoms} />
      {!isDayEntryEmpty(entry) && (
        <Button
          compact
          variant="dangerText"
          label={t('dayLog.clear')}
          onPress={() => clearEntry.mutate(undefined, { onSuccess: closeScreen })}
        />
      )}
    </Screen>
  );
}
