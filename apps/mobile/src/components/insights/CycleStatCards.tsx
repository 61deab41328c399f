import type { CycleStatistics, LengthStatistics } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { Column, Row, StatCard, Text } from '../common';

export function CycleStatCards({ statistics }: { statistics: CycleStatistics }) {
  const { t } = useTranslation();
  const { cycleLength, periodLength } = statistics;
  const missingValue = { value: t('insights.statistics.missingValue') };

  function formatMean(lengths: LengthStatistics | null) {
    if (!lengths) return missingValue;
    const count = Math.round(lengths.mean);
    return { value: count, unit: t('common.dayUnit', { count }) };
  }

  function formatVariation(standardDeviation: number | null = null) {
    if (standardDeviation === null) return missingValue;
    return {
      value: t('insights.statistics.variationValue', {
        value: Number(standardDeviation.toFixed(1)),
      }),
      unit: t('insights.statistics.shortUnit'),
    };
  }

  return (
    <Column gap="sm">
      <Row wrap>
        <StatCard label={t('insights.statistics.cycle')} {...formatMean(cycleLength)} />
        <StatCard label={t('insights.statistics.period')} {...formatMean(periodLength)} />
        <StatCard
          label={t('insights.statistics.variation')}
          {...formatVariation(cycleLength?.standardDeviation)}
        />
      </Row>
      {cycleLength && (
        <Text variant="caption" color="textMuted" align="center">
          {t('insights.statistics.source', { count: cycleLength.count })}
        </Text>
      )}
    </Column>
  );
}
