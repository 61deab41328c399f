import { MAX_CYCLE_LENGTH, type ReportCycle } from '@tidelle/core';
import { t } from 'i18next';

export const TIMELINE_HEIGHT = 21;

const MIN_TIMELINE_DAYS = 30;
const BASELINE_HEIGHT = 3;
const FLOW_LEVELS = ['spotting', 'light', 'medium', 'heavy'] as const;

/** Size encodes the flow level, so the timeline is readable in greyscale. */
const FLOW_MARK_SIZES = {
  spotting: { width: 0.4, height: 4 },
  light: { width: 0.76, height: 7 },
  medium: { width: 0.76, height: 12 },
  heavy: { width: 0.76, height: 18 },
};

/** `x` and `width` are in days; `y` and `height` are in pixels. */
interface TimelineRectangle {
  kind: 'baseline' | 'period' | 'flow';
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Timeline {
  dayCount: number;
  rectangles: TimelineRectangle[];
}

function buildPeriodRectangle(width: number): TimelineRectangle {
  return { kind: 'period', x: 0, y: 0, width, height: TIMELINE_HEIGHT };
}

function buildBaselineRectangle(width: number): TimelineRectangle {
  const y = TIMELINE_HEIGHT - BASELINE_HEIGHT;
  return { kind: 'baseline', x: 0, y, width, height: BASELINE_HEIGHT };
}

function buildFlowRectangle({
  cycleDay,
  flow,
}: ReportCycle['flowDays'][number]): TimelineRectangle {
  const { width, height } = FLOW_MARK_SIZES[flow];
  const x = cycleDay - 0.5 - width / 2;
  return { kind: 'flow', x, y: TIMELINE_HEIGHT - BASELINE_HEIGHT - height, width, height };
}

/** Returns the axis length that the timelines of `cycles` share. */
export function calculateTimelineDayCount(cycles: readonly ReportCycle[]): number {
  const longestDayCount = Math.max(MIN_TIMELINE_DAYS, ...cycles.map((cycle) => cycle.dayCount));
  return Math.min(MAX_CYCLE_LENGTH, longestDayCount);
}

/** Days after `dayCount` are omitted. */
export function buildTimeline(cycle: ReportCycle, dayCount: number): Timeline {
  return {
    dayCount,
    rectangles: [
      // Without a logged end, only the first day of the period is known.
      buildPeriodRectangle(Math.min(dayCount, cycle.loggedPeriodLength ?? 1)),
      buildBaselineRectangle(Math.min(dayCount, cycle.dayCount)),
      ...cycle.flowDays.filter(({ cycleDay }) => cycleDay <= dayCount).map(buildFlowRectangle),
    ],
  };
}

export function buildTimelineLegend(): { label: string; timeline: Timeline }[] {
  const buildSample = (rectangle: TimelineRectangle) => ({
    dayCount: 1,
    rectangles: [rectangle, buildBaselineRectangle(1)],
  });
  return [
    { label: t('report.cycles.periodDays'), timeline: buildSample(buildPeriodRectangle(1)) },
    ...FLOW_LEVELS.map((flow) => ({
      label: t(`dayLog.flows.${flow}`),
      timeline: buildSample(buildFlowRectangle({ cycleDay: 1, flow })),
    })),
  ];
}
