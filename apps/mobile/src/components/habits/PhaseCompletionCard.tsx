import {
  calculatePhaseCompletions,
  countCyclesWithHabitDays,
  MIN_HABIT_PATTERN_CYCLES,
  type HabitDay,
  type PhaseTimeline,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { PHASE_COLORS } from '../../constants/theme';
import { useCycleStatus } from '../../hooks/cycle/useCycleHistory';
import { useProfile } from '../../hooks/useProfile';
import { Card, SectionHeader, Text } from '../common';
import { CompletionRow } from './CompletionRow';

interface PhaseCompletionCardProps {
  title: string;
  /** The last `RECENT_DAY_COUNT` days of one or more habits. */
  days: HabitDay[];
  timeline: PhaseTimeline;
}

export function PhaseCompletionCard({ title, days, timeline }: PhaseCompletionCardProps) {
  const { t } = useTranslation();
  const { hideFertileDays } = useProfile();
  const { kind } = useCycleStatus();
  // No phase is displayed while the period is late or predictions are paused.
  if (kind === 'late' || kind === 'paused') return null;

  const cycleCount = countCyclesWithHabitDays(days, timeline);
  if (cycleCount < MIN_HABIT_PATTERN_CYCLES) {
    return (
      <Card>
        <SectionHeader
          title={title}
          detail={t('habits.insights.cycleProgress', {
            cycleCount,
            minimum: MIN_HABIT_PATTERN_CYCLES,
          })}
        />
        <Text variant="label" weight={500} color="textMuted">
          {t('habits.insights.phasePending', { minimum: MIN_HABIT_PATTERN_CYCLES })}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader title={title} detail={t('habits.insights.phaseRange')} />
      {calculatePhaseCompletions(days, timeline, hideFertileDays).map(
        ({ phase, ...completion }) => (
          <CompletionRow
            key={phase}
            label={t(`cycle.shortPhases.${phase}`)}
            completion={completion}
            color={PHASE_COLORS[phase]}
          />
        ),
      )}
      <Text variant="caption" color="textMuted">
        {t('habits.insights.phaseNote')}
      </Text>
    </Card>
  );
}
