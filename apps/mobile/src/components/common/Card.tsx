import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'style' | 'aria-label' | 'testID'> {
  children: ReactNode;
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: CardProps) {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
