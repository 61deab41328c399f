import { MAX_HABIT_TEXT_LENGTH, type HabitDraft } from '@tidelle/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FieldError,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '../../components/common';
import { ColorField } from '../../components/habits/editor/ColorField';
import { EmojiField } from '../../components/habits/editor/EmojiField';
import { HabitPreview } from '../../components/habits/editor/HabitPreview';
import { PhasesField } from '../../components/habits/editor/PhasesField';
import { ReminderField } from '../../components/habits/editor/ReminderField';
import { StepsField } from '../../components/habits/editor/StepsField';
import { WeekdaysField } from '../../components/habits/editor/WeekdaysField';
import { EMPTY_HABIT_DRAFT } from '../../components/habits/habitTemplates';
import { saveHabit } from '../../database/repositories/habitRepository';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import { useTextRules } from '../../hooks/useTextRules';
import type { ScreenProps } from '../../navigation/RootStack';
import { useRuntime } from '../../runtime/RuntimeContext';
import { pickChangedValues } from '../../services/forms/changedValues';

export function HabitEditorScreen({ route: { params } }: ScreenProps<'HabitEditor'>) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const isNew = params.habitId === undefined;
  const initialDraft = params.draft ?? EMPTY_HABIT_DRAFT;
  const [habitId] = useState(() => params.habitId ?? randomUUID());
  const {
    control,
    formState: { errors, isDirty },
    handleSubmit,
  } = useForm<HabitDraft>({ defaultValues: initialDraft });
  const nameRules = useTextRules(MAX_HABIT_TEXT_LENGTH, t('habits.editor.nameMissing'));
  const closeScreen = useDiscardGuard(isDirty);
  const saveMutation = useRecordMutation(saveHabit);
  const submitForm = handleSubmit((draft) => {
    if (isNew || isDirty)
      saveMutation.mutate(
        { habitId, draft, changes: pickChangedValues(draft, initialDraft), now: clock.getNow() },
        { onSuccess: closeScreen },
      );
    else closeScreen();
  });

  const footer = (
    <>
      <FieldError message={Object.keys(errors).length > 0 ? t('habits.editor.invalid') : null} />
      <Button
        label={t('common.save')}
        loading={saveMutation.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader leading="close" title={t(isNew ? 'habits.new' : 'habits.editor.editTitle')} />
      }
      footer={footer}
    >
      <Column gap="xl">
        <HabitPreview control={control} />
        <Controller
          control={control}
          name="name"
          rules={nameRules}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('habits.editor.name')}
              labelVariant="heading"
              placeholder={t('habits.editor.namePlaceholder')}
              characterLimit={MAX_HABIT_TEXT_LENGTH}
              returnKeyType="done"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
        <EmojiField control={control} />
        <ColorField control={control} />
        <WeekdaysField control={control} />
        <PhasesField control={control} />
        <StepsField control={control} />
        <ReminderField control={control} />
      </Column>
      {!isNew && (
        <Text variant="caption" color="textMuted" align="center">
          {t('habits.editor.historyHint')}
        </Text>
      )}
    </Screen>
  );
}
