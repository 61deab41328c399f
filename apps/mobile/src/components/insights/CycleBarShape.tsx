import type { CycleSummary } from '@tidelle/core';
import { Path, Rect, Svg } from 'react-native-svg';

import { PHASE_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export const MAX_BAR_HEIGHT = 128;

const MIN_BAR_HEIGHT = 8;
const BAR_WIDTH = 28;
const CORNER_RADIUS = 9;
const OUTLINE_WIDTH = 1.5;
const AXIS_BREAK_PATH = 'M-2 24L30 14M-2 32L30 22';

interface CycleBarShapeProps {
  cycle: CycleSummary;
  /** The day count of a full-height bar. A longer cycle is drawn with an axis break. */
  scaleDayCount: number;
  isSelected: boolean;
}

/** A complete cycle is filled and the current one is outlined. The base is the period. */
export function CycleBarShape({ cycle, scaleDayCount, isSelected }: CycleBarShapeProps) {
  const { colors } = useTheme();
  const calculateHeight = (dayCount: number) =>
    Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * Math.min(1, dayCount / scaleDayCount));
  const height = calculateHeight(cycle.dayCount);
  const periodHeight = calculateHeight(cycle.displayedPeriodLength);
  const color = cycle.exclusion ? colors.textMuted : PHASE_COLORS.luteal;
  const unselectedOpacity = cycle.isCurrent ? 0.08 : 0.45;
  const outlineWidth = cycle.isCurrent ? OUTLINE_WIDTH : 0;
  const cornerRadius = Math.min(CORNER_RADIUS, periodHeight / 2);

  return (
    <Svg width={BAR_WIDTH} height={height}>
      <Rect
        transform={`translate(${outlineWidth / 2} ${outlineWidth / 2})`}
        width={BAR_WIDTH - outlineWidth}
        height={height - outlineWidth}
        rx={cornerRadius}
        fill={color}
        fillOpacity={isSelected ? 1 : unselectedOpacity}
        stroke={color}
        strokeWidth={outlineWidth}
      />
      <Rect
        transform={`translate(0 ${height - periodHeight})`}
        width={BAR_WIDTH}
        height={periodHeight}
        rx={cornerRadius}
        fill={PHASE_COLORS.menstruation}
      />
      {cycle.dayCount > scaleDayCount && (
        <Path d={AXIS_BREAK_PATH} stroke={colors.surface} strokeWidth={3} />
      )}
    </Svg>
  );
}
