import { MAX_HABIT_STEP_COUNT } from '@tidelle/core';
import { randomUUID } from 'expo-crypto';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, SectionHeader, Text } from '../../common';
import type { HabitFieldProps } from './HabitFieldProps';
import { StepRow } from './StepRow';

export function StepsField({ control }: HabitFieldProps) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'steps' });
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('habits.editor.steps')}
        detail={t('common.characterCount', { length: fields.length, limit: MAX_HABIT_STEP_COUNT })}
      />
      {fields.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t('habits.editor.stepsHint')}
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <StepRow
          key={id}
          control={control}
          index={index}
          stepCount={fields.length}
          onMove={(offset) => move(index, index + offset)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_HABIT_STEP_COUNT && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('habits.editor.addStep')}
          onPress={() => append({ id: randomUUID(), title: '' })}
        />
      )}
    </Column>
  );
}
