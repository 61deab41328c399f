import { calculatePeriodLength, getDisplayedPeriodLength, getLateSituation } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { PHASE_COLORS } from '../../constants/theme';
import { useCycleHistory, useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { Text } from '../common';
import { LateCard } from './LateCard';
import { PhaseRing } from './PhaseRing';

/** Leaves the ring open after today, because the cycle has no known end. */
const RING_EXTENSION_RATIO = 1.04;

export function LateOverview({ cycleDay }: { cycleDay: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const situation = getLateSituation(useCycleHistory(), useToday());
  const cycles = useMeasuredCycles();
  const currentCycle = cycles.at(-1);
  if (!situation || !currentCycle) return null;

  const expectedDay = cycleDay - situation.daysLate;
  const periodLength = Math.min(
    expectedDay - 1,
    getDisplayedPeriodLength(currentCycle, calculatePeriodLength(cycles)),
  );
  const segments = [
    { firstDay: 1, lastDay: periodLength, color: PHASE_COLORS.menstruation },
    { firstDay: periodLength + 1, lastDay: expectedDay, color: colors.border },
    { firstDay: expectedDay + 1, lastDay: cycleDay, color: PHASE_COLORS.late },
  ];

  return (
    <>
      <PhaseRing
        size={208}
        dayCount={Math.round(cycleDay * RING_EXTENSION_RATIO)}
        cycleDay={cycleDay}
        segments={segments}
        tone="warning"
        label={t('cycle.cycleDay', { day: cycleDay })}
      >
        <Text variant="headline" align="center" maxFontSizeMultiplier={1}>
          {t('cycle.day', { day: cycleDay })}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('cycle.ofThisCycle')}
        </Text>
      </PhaseRing>
      <LateCard situation={situation} />
    </>
  );
}
