import { calculateCompletion } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useRecentHabitDays } from '../../hooks/habits/useHabitHistory';
import { usePhaseTimeline } from '../../hooks/habits/usePhaseTimeline';
import { useShowHabitsTab } from '../../hooks/habits/useShowHabitsTab';
import { Banner, Button, Card, QueryFallback, SectionHeader } from '../common';
import { CompletionRow } from './CompletionRow';
import { PhaseCompletionCard } from './PhaseCompletionCard';

const DAY_COUNTS = [7, 30, 90];

export function HabitInsights() {
  const { t } = useTranslation();
  const showHabitsTab = useShowHabitsTab();
  const timeline = usePhaseTimeline();
  const query = useRecentHabitDays(timeline);
  const histories = query.data;

  if (!histories) return <QueryFallback query={query} skeletonHeights={[198]} />;
  if (histories.length === 0) {
    return (
      <Banner
        icon="checkmark-circle"
        title={t('habits.insights.title')}
        message={t('habits.insights.emptyMessage')}
      >
        <Button
          compact
          grow
          variant="secondary"
          label={t('habits.empty.create')}
          onPress={showHabitsTab}
        />
      </Banner>
    );
  }
  return (
    <>
      <Card>
        <SectionHeader title={t('habits.insights.title')} />
        {DAY_COUNTS.map((dayCount) => (
          <CompletionRow
            key={dayCount}
            label={t('common.days', { count: dayCount })}
            completion={calculateCompletion(histories.flatMap((days) => days.slice(-dayCount)))}
          />
        ))}
      </Card>
      <PhaseCompletionCard
        title={t('habits.insights.phaseTitle')}
        days={histories.flat()}
        timeline={timeline}
      />
    </>
  );
}
