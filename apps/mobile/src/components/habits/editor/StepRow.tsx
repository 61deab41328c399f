import { MAX_HABIT_TEXT_LENGTH } from '@tidelle/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTextRules } from '../../../hooks/useTextRules';
import { IconButton, TextField } from '../../common';
import type { HabitFieldProps } from './HabitFieldProps';

interface StepRowProps extends HabitFieldProps {
  index: number;
  stepCount: number;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function StepRow({ control, index, stepCount, onMove, onRemove }: StepRowProps) {
  const { t } = useTranslation();
  const rules = useTextRules(MAX_HABIT_TEXT_LENGTH, t('habits.editor.stepMissing'));
  const number = index + 1;
  return (
    <View style={styles.row}>
      <Controller
        control={control}
        name={`steps.${index}.title`}
        rules={rules}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('habits.editor.step', { number })}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <View style={styles.actions}>
        <IconButton
          plain
          icon="arrow-up"
          color="textMuted"
          label={t('habits.editor.moveStepUp', { number })}
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          plain
          icon="arrow-down"
          color="textMuted"
          label={t('habits.editor.moveStepDown', { number })}
          disabled={number === stepCount}
          onPress={() => onMove(1)}
        />
        <IconButton
          plain
          icon="trash-outline"
          color="textMuted"
          label={t('habits.editor.removeStep', { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

// The actions share the label's line, so the input keeps the full width on a narrow screen.
const styles = StyleSheet.create({
  row: { paddingTop: SPACING.lg },
  actions: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
});
