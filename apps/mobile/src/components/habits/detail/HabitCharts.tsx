import type { PhaseTimeline } from '@tidelle/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { RECENT_DAY_COUNT } from '../../../hooks/habits/useHabitHistory';
import { PhaseCompletionCard } from '../PhaseCompletionCard';
import { HistoryCard, type HistoryCardProps } from './HistoryCard';

interface HabitChartsProps extends HistoryCardProps {
  timeline: PhaseTimeline;
}

export const HabitCharts = memo(function HabitCharts({ timeline, ...props }: HabitChartsProps) {
  const { t } = useTranslation();
  return (
    <>
      <HistoryCard {...props} />
      <PhaseCompletionCard
        title={t('habits.insights.habitPhaseTitle')}
        days={props.days.slice(-RECENT_DAY_COUNT)}
        timeline={timeline}
      />
    </>
  );
});
