import type { CycleSummary, LocalDate } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Badge, Card, Column, Row, SectionHeader, Text } from '../common';
import { formatCycleDates, formatCycleLengths } from './cycleDescription';
import { CycleLengthChart } from './CycleLengthChart';

/** `cycles` is ordered oldest first. The newest complete cycle is selected initially. */
export function CycleLengthCard({ cycles }: { cycles: readonly CycleSummary[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedStartDate, setSelectedStartDate] = useState<LocalDate>();
  const selectedCycle =
    cycles.find((cycle) => cycle.startDate === selectedStartDate) ??
    cycles.findLast((cycle) => !cycle.isCurrent);

  return (
    <Card>
      <SectionHeader
        title={t('insights.chart.title')}
        detail={t('insights.chart.cycleCount', { count: cycles.length })}
      />
      <CycleLengthChart
        cycles={cycles}
        selectedStartDate={selectedCycle?.startDate}
        onSelect={setSelectedStartDate}
      />
      {selectedCycle && (
        <Row justify="space-between" wrap style={styles.details}>
          <Column style={styles.description}>
            <Text variant="label" weight={700}>
              {formatCycleDates(selectedCycle)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatCycleLengths(selectedCycle)}
            </Text>
          </Column>
          {selectedCycle.exclusion && (
            <Badge tone="warning" icon="remove-circle" label={t('insights.chart.notAveraged')} />
          )}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  details: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  description: { maxWidth: '100%' },
}));
