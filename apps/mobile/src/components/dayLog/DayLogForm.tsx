import {
  countCodePoints,
  isDayEntryEmpty,
  MAX_NOTE_LENGTH,
  MAX_SYMPTOM_COUNT,
  sanitizeText,
  type DayEntry,
} from '@tidelle/core';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveDayEntry } from '../../hooks/cycle/useSaveDayEntry';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import { pickChangedValues } from '../../services/forms/changedValues';
import { Button, FieldError, Screen, TextField } from '../common';
import { FlowPicker } from './FlowPicker';
import { MoodPicker } from './MoodPicker';
import { SymptomPicker } from './SymptomPicker';

interface DayLogFormProps {
  header: ReactNode;
  entry: DayEntry;
  rankedSymptoms: string[];
}

export function DayLogForm({ header, entry, rankedSymptoms }: DayLogFormProps) {
  const { t } = useTranslation();
  const {
    control,
    formState: { errors, isDirty },
    handleSubmit,
  } = useForm({ defaultValues: { ...entry, note: entry.note ?? '' } });
  const [initialEntry] = useState(entry);
  const closeScreen = useDiscardGuard(isDirty);
  const saveEntry = useSaveDayEntry(entry);
  const clearEntry = useRecordMutation((editor) => editor.deleteRecords('dayEntry', [entry.date]), {
    undoMessage: t('dayLog.cleared'),
  });
  const submitForm = handleSubmit((values) => {
    const changes = pickChangedValues(
      { ...values, note: sanitizeText(values.note) || null },
      initialEntry,
    );
    saveEntry.mutate({ ...entry, ...changes }, { onSuccess: closeScreen });
  });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.save')}
          loading={saveEntry.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Controller
        control={control}
        name="flow"
        render={({ field }) => <FlowPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="mood"
        render={({ field }) => <MoodPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="symptoms"
        rules={{
          validate: (symptoms) =>
            symptoms.length <= MAX_SYMPTOM_COUNT ||
            t('dayLog.tooManySymptoms', { limit: MAX_SYMPTOM_COUNT }),
        }}
        render={({ field }) => (
          <SymptomPicker
            rankedSymptoms={rankedSymptoms}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldError message={errors.symptoms?.message} />
      <Controller
        control={control}
        name="note"
        rules={{
          validate: (note) =>
            countCodePoints(note) <= MAX_NOTE_LENGTH ||
            t('errors.tooLong', { limit: MAX_NOTE_LENGTH }),
        }}
        render={({ field }) => (
          <TextField
            multiline
            label={t('dayLog.note')}
            labelVariant="heading"
            placeholder={t('dayLog.notePlaceholder')}
            characterLimit={MAX_NOTE_LENGTH}
            value={field.value}
            error={errors.note?.message}
            onChangeText={field.onChange}
          />
        )}
      />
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
