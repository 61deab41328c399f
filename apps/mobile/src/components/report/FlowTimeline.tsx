import { Rect, Svg } from 'react-native-svg';

import { PHASE_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { TIMELINE_HEIGHT, type Timeline } from '../../services/report/flowTimeline';

interface FlowTimelineProps {
  timeline: Timeline;
  /** Defaults to the parent's width. */
  width?: number;
}

export function FlowTimeline({ timeline, width }: FlowTimelineProps) {
  const { colors } = useTheme();
  const fills = {
    baseline: PHASE_COLORS.luteal,
    period: colors.menstruationTint,
    flow: PHASE_COLORS.menstruation,
  };
  return (
    <Svg
      width={width ?? '100%'}
      height={TIMELINE_HEIGHT}
      viewBox={`0 0 ${timeline.dayCount} ${TIMELINE_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {timeline.rectangles.map(({ kind, ...bounds }, index) => (
        <Rect key={index} {...bounds} fill={fills[kind]} />
      ))}
    </Svg>
  );
}
