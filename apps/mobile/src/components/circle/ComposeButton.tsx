import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Text, Touchable } from '../common';

/** The bottom padding that lets a list's last row scroll above the button. */
export const COMPOSE_BUTTON_CLEARANCE = 80;

export function ComposeButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name="create-outline" color="onPrimary" />
      <Text weight={700} color="onPrimary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
