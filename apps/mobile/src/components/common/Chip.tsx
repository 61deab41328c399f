import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { playHaptic } from '../../services/feedback/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role = 'button', selected, icon }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  const iconName = selected && role === 'checkbox' ? 'checkmark' : icon;

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={handlePress}
      style={[styles.chip, selected && styles.selected]}
    >
      {iconName && <Icon name={iconName} size={15} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
