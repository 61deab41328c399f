import { isCountedCycle, MIN_PATTERN_CYCLE_COUNT, type CycleSummary } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCyclePatterns } from '../../hooks/insights/useCyclePatterns';
import { Banner, Button, Card, QueryFallback, SectionHeader, Text } from '../common';
import { PatternRow } from './PatternRow';

const COLLAPSED_PATTERN_COUNT = 4;

export function CyclePatterns({ cycles }: { cycles: readonly CycleSummary[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useCyclePatterns(cycles);
  const patterns = query.data;
  const missingCycleCount = MIN_PATTERN_CYCLE_COUNT - cycles.filter(isCountedCycle).length;

  if (missingCycleCount > 0) {
    return (
      <Banner
        icon="sparkles"
        tone="pms"
        title={t('insights.patterns.tooFewCyclesTitle', { count: MIN_PATTERN_CYCLE_COUNT })}
        message={t('insights.patterns.tooFewCycles', { count: missingCycleCount })}
      />
    );
  }
  if (!patterns) return <QueryFallback query={query} skeletonHeights={[320]} />;
  if (patterns.length === 0) {
    return (
      <Banner
        icon="sparkles"
        tone="pms"
        title={t('insights.patterns.emptyTitle')}
        message={t('insights.patterns.empty', { count: MIN_PATTERN_CYCLE_COUNT })}
      />
    );
  }

  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, COLLAPSED_PATTERN_COUNT);
  return (
    <Card>
      <SectionHeader title={t('insights.patterns.title')} />
      {visiblePatterns.map((pattern) => (
        <PatternRow key={`${pattern.kind}/${pattern.phase}/${pattern.value}`} pattern={pattern} />
      ))}
      <Text variant="caption" color="textMuted">
        {t('insights.patterns.legend')}
      </Text>
      {patterns.length > COLLAPSED_PATTERN_COUNT && (
        <Button
          compact
          variant="secondary"
          label={
            isExpanded
              ? t('insights.patterns.showFewer')
              : t('insights.patterns.showAll', { count: patterns.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
