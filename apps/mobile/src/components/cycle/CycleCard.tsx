import {
  getCycleDay,
  getLoggedPeriodLength,
  hasValidLength,
  type MeasuredCycle,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PHASE_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatters';
import { Badge, Card, Column, Icon, Row, Text } from '../common';

const FULL_WIDTH_DAYS = 40;

function getBarWidth(dayCount: number) {
  return `${Math.min(1, dayCount / FULL_WIDTH_DAYS) * 100}%` as const;
}

export function CycleCard({ cycle, onPress }: { cycle: MeasuredCycle; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { startDate, cycleLength, excluded } = cycle;
  const periodLength = getLoggedPeriodLength(cycle);
  const isIgnored = excluded || (cycleLength !== null && !hasValidLength(cycle));

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Column flex={1}>
          <Text weight={700}>{formatDate(startDate, 'dayMonthYear')}</Text>
          <Text variant="caption" color="textMuted">
            {periodLength === null
              ? t('cycle.history.noEnd')
              : t('cycle.history.periodLength', { count: periodLength })}
          </Text>
        </Column>
        {cycleLength === null ? (
          <Badge label={t('cycle.history.current')} />
        ) : (
          <Text weight={700}>{t('common.days', { count: cycleLength })}</Text>
        )}
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            styles.cycleBar,
            { width: getBarWidth(cycleLength ?? getCycleDay(startDate, today)) },
          ]}
        />
        <View style={[styles.bar, styles.periodBar, { width: getBarWidth(periodLength ?? 1) }]} />
      </View>
      {isIgnored && (
        <Row>
          <Badge
            tone="warning"
            icon="remove-circle"
            label={t(excluded ? 'cycle.history.excluded' : 'cycle.history.outOfRange')}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  bar: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
  cycleBar: { backgroundColor: PHASE_COLORS.luteal, opacity: 0.5 },
  periodBar: { backgroundColor: PHASE_COLORS.menstruation },
}));
