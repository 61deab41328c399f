import { countCodePoints, MAX_NOTE_LENGTH, MAX_SYMPTOM_COUNT, type DayEntry } from '@tidelle/core';
import { memo } from 'react';
import { Controller, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, TextField } from '../common';
import { FlowPicker } from './FlowPicker';
import { MoodPicker } from './MoodPicker';
import { SymptomPicker } from './SymptomPicker';

export type DayLogValues = Omit<DayEntry, 'note'> & { note: string };

interface DayLogFieldsProps {
  control: Control<DayLogValues>;
  rankedSymptoms: string[];
}

/** Subscribes separately, because each submission publishes new errors and would render the picker. */
function SymptomsError({ control }: Pick<DayLogFieldsProps, 'control'>) {
  return <FieldError message={useFormState({ control }).errors.symptoms?.message} />;
}

/** Memoized so that a reload of the saved entry does not render the pickers again. */
export const DayLogFields = memo(function DayLogFields({
  control,
  rankedSymptoms,
}: DayLogFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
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
      <SymptomsError control={control} />
      <Controller
        control={control}
        name="note"
        rules={{
          validate: (note) =>
            countCodePoints(note) <= MAX_NOTE_LENGTH ||
            t('errors.tooLong', { limit: MAX_NOTE_LENGTH }),
        }}
        render={({ field, fieldState }) => (
          <TextField
            multiline
            label={t('dayLog.note')}
            labelVariant="heading"
            placeholder={t('dayLog.notePlaceholder')}
            characterLimit={MAX_NOTE_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
});
