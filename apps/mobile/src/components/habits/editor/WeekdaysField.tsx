import { listWeekdays } from '@tidelle/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { useWeekStart } from '../../../hooks/useProfile';
import { createStyles } from '../../../hooks/useTheme';
import { formatWeekday } from '../../../i18n/formatters';
import { playHaptic } from '../../../services/feedback/haptics';
import { Column, FieldError, Row, SectionHeader, Text, Touchable } from '../../common';
import type { HabitFieldProps } from './HabitFieldProps';

export function WeekdaysField({ control }: HabitFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekStart = useWeekStart();
  const { field, fieldState } = useController({
    control,
    name: 'weekdays',
    rules: { validate: (weekdays) => weekdays.length > 0 || t('habits.editor.weekdaysMissing') },
  });

  function toggleWeekday(weekday: number) {
    playHaptic('selection');
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter((other) => other !== weekday)
        : [...field.value, weekday].sort((left, right) => left - right),
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t('habits.editor.weekdays')} />
      <Row gap="xs">
        {listWeekdays(weekStart).map((weekday) => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              hitSlop={SPACING.xs / 2}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.weekday, isSelected && styles.selected]}
            >
              <Text
                weight={isSelected ? 800 : 500}
                color={isSelected ? 'primary' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
              >
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekday: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
