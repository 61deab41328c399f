import type { HabitDayState } from '@tidelle/core';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

const CELL_RADIUS = 5;

interface HeatMapCellProps {
  state: HabitDayState;
  color: string;
  selected?: boolean;
}

export function HeatMapCell({ state, color, selected }: HeatMapCellProps) {
  const styles = useStyles();
  const stateStyles: Record<HabitDayState, ViewProps['style']> = {
    done: [styles.square, { backgroundColor: color }],
    partial: [styles.square, styles.partial, { backgroundColor: color }],
    missed: [styles.square, styles.missed],
    pending: [styles.square, styles.pending, { borderColor: color }],
    skipped: [styles.square, styles.skipped],
    unscheduled: styles.dot,
  };
  return (
    <View style={styles.cell}>
      <View style={stateStyles[state]} />
      {selected && <View style={styles.selection} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute', inset: 0, borderRadius: CELL_RADIUS },
  partial: { opacity: 0.42 },
  missed: { backgroundColor: colors.border },
  pending: { borderWidth: 1.5 },
  skipped: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  selection: {
    position: 'absolute',
    inset: -3,
    borderRadius: CELL_RADIUS + 3,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
}));
