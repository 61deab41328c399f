import { isDayEntryEmpty, sanitizeText, type DayEntry } from '@tidelle/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveDayEntry } from '../../hooks/cycle/useSaveDayEntry';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import { pickChangedValues } from '../../services/forms/changedValues';
import { Button, Screen } from '../common';
import { DayLogFields, type DayLogValues } from './DayLogFields';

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
  const [initialEntry] = useState(entry);
  const closeScreen = useDiscardGuard(isDirty);
  const saveEntry = useSaveDayEntry(entry);
  const clearEntry = useRecordMutation((editor) => editor.deleteRecords('dayEntry', [entry.date]), {
    undoMessage: t('dayLog.cleared'),
  });
  const submitForm = handleSubmit((values) => {
    if (saveEntry.isPending) return;
    const changes = pickChangedValues(
      { ...values, note: sanitizeText(values.note) || null },
      initialEntry,
    );
    saveEntry.mutate({ ...entry, ...changes }, { onSuccess: closeScreen });
  });

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.save')} onPress={() => void submitForm()} />}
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
