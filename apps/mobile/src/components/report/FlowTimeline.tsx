import { Rect, Svg } from 'react-native-svg';

import { PHASE_COLORS } from '../../constants/theme';
import { TIMELINE_HEIGHT, type Timeline } from '../../services/report/flowTimeline';

const FILLS = {
  baseline: { fill: PHASE_COLORS.luteal },
  period: { fill: PHASE_COLORS.menstruation, fillOpacity: 0.28 },
  flow: { fill: PHASE_COLORS.menstruation },
};

interface FlowTimelineProps {
  timeline: Timeline;
  /** Defaults to the parent's width. */
  width?: number;
}

export function FlowTimeline({ timeline, width }: FlowTimelineProps) {
  return (
    <Svg
      width={width ?? '100%'}
      height={TIMELINE_HEIGHT}
      viewBox={`0 0 ${timeline.dayCount} ${TIMELINE_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {timeline.rectangles.map(({ kind, ...bounds }, index) => (
        <Rect key={index} {...bounds} {...FILLS[kind]} />
      ))}
    </Svg>
  );
}
