import type { ReactNode } from 'react';

import { RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { createStyles, useFontScale, useTheme } from '../../hooks/useTheme';
import { playHaptic } from '../../services/feedback/haptics';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  selected: boolean;
  /** Scales with the text size, so that a wrapping `Row` uses fewer columns. */
  minWidth: number;
  /** A solid fill for the selected state, instead of the primary tint. */
  selectedColor?: ColorName;
  onPress: () => void;
  children: ReactNode;
}

/** One option of a single-choice grid. */
export function OptionTile({
  label,
  selected,
  minWidth,
  selectedColor,
  onPress,
  children,
}: OptionTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const selectedStyle = {
    borderColor: colors[selectedColor ?? 'primary'],
    backgroundColor: colors[selectedColor ?? 'primaryTint'],
  };

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={handlePress}
      style={[styles.tile, { flexBasis: minWidth * fontScale }, selected && selectedStyle]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
