import {
  getDisplayedPeriodLength,
  getPhaseRanges,
  getVisiblePhase,
  type PhaseRange,
  type PredictedStatus,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { PHASE_COLORS } from '../../constants/theme';
import { useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import { useProfile } from '../../hooks/useProfile';
import { Badge, Text } from '../common';
import { PhaseRing, type RingSegment } from './PhaseRing';

/** Joins adjacent ranges of one color, so that ovulation lies within the fertile segment. */
function buildSegments(ranges: PhaseRange[]): RingSegment[] {
  const segments: RingSegment[] = [];
  for (const { phase, firstDay, lastDay } of ranges) {
    const previous = segments.at(-1);
    if (previous?.color === PHASE_COLORS[phase]) previous.lastDay = lastDay;
    else segments.push({ firstDay, lastDay, color: PHASE_COLORS[phase] });
  }
  return segments;
}

export function PredictionRing({ status }: { status: PredictedStatus }) {
  const { t } = useTranslation();
  const { hideFertileDays } = useProfile();
  const currentCycle = useMeasuredCycles().at(-1);
  if (!currentCycle) return null;

  const { cycleDay, daysUntilPeriod, prediction } = status;
  const phase = getVisiblePhase(status.phase, hideFertileDays);
  const periodLength = getDisplayedPeriodLength(currentCycle, prediction.periodLength);
  const ranges = getPhaseRanges(prediction.cycleLength, periodLength, hideFertileDays);
  const phaseText = t(`cycle.phases.${phase}`);
  const countdownText =
    daysUntilPeriod === 0
      ? t('cycle.periodToday')
      : t('cycle.periodIn', { count: daysUntilPeriod });

  return (
    <PhaseRing
      size={260}
      dayCount={prediction.cycleLength}
      cycleDay={cycleDay}
      segments={buildSegments(ranges)}
      ovulationDay={ranges.find((range) => range.phase === 'ovulation')?.firstDay}
      tone={phase}
      label={[t('cycle.cycleDay', { day: cycleDay }), phaseText, countdownText].join('. ')}
    >
      <Badge tone={phase} label={phaseText} />
      <Text variant="display" maxFontSizeMultiplier={1}>
        {t('cycle.day', { day: cycleDay })}
      </Text>
      <Text
        variant={daysUntilPeriod === 0 ? 'label' : 'body'}
        weight={700}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {countdownText}
      </Text>
    </PhaseRing>
  );
}
