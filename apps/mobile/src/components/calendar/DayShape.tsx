import type { CalendarMark } from '@tidelle/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../hooks/useTheme';

interface DayShapeProps {
  mark: CalendarMark | undefined;
  size: number;
  children?: ReactNode;
}

/** Shape distinguishes the marks as well as color. */
export function DayShape({ mark, size, children }: DayShapeProps) {
  const styles = useStyles();
  const borderRadius = mark === 'ovulation' ? size / 3 : size / 2;
  return (
    <View style={[styles.shape, mark && styles[mark], { width: size, borderRadius }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  shape: { maxWidth: '90%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  period: { backgroundColor: colors.menstruation },
  predicted: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.menstruation,
    backgroundColor: colors.menstruationTint,
  },
  fertile: { backgroundColor: colors.fertileTint },
  ovulation: { backgroundColor: colors.fertile },
  late: { borderWidth: 1, borderColor: colors.warning, backgroundColor: colors.warningTint },
}));
