import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<Variant, { label: ColorName; fill?: ColorName; border?: ColorName }> =
  {
    primary: { label: 'onPrimary', fill: 'primary' },
    secondary: { label: 'text', fill: 'surface', border: 'border' },
    text: { label: 'primary' },
    danger: { label: 'onPrimary', fill: 'danger' },
    dangerText: { label: 'danger' },
  };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  iconColor?: ColorName;
  compact?: boolean;
  /** Shares the width of a wrapping `Row` with its siblings. */
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  compact = false,
  grow = false,
  loading = false,
  disabled = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { label: labelColor, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!loading && icon && <Icon name={icon} size={18} color={iconColor ?? labelColor} />}
      <Text variant={compact ? 'label' : 'body'} weight={700} color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  grow: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
