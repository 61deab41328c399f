import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { countCodePoints } from '@tidelle/core';
import { useState, type ComponentType, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { FieldError } from './FieldError';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInputInstance>;
  label: string;
  labelVariant?: 'label' | 'heading';
  value: string;
  error?: string | null;
  /** Shows a code point counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
  /** Required inside a `Sheet`, which then follows the keyboard. */
  inSheet?: boolean;
}

export function TextField({
  label,
  labelVariant = 'label',
  error,
  characterLimit,
  inSheet = false,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = (inSheet ? BottomSheetTextInput : TextInput) as ComponentType<TextInputProps>;
  const length = countCodePoints(inputProps.value);

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant={labelVariant}>{label}</Text>
        {characterLimit !== undefined && (
          <Text variant="label" color={length > characterLimit ? 'danger' : 'textMuted'}>
            {t('common.characterCount', { length, limit: characterLimit })}
          </Text>
        )}
      </Row>
      <Input
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES[500],
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineColor: colors.primaryTint,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.dangerTint },
}));
