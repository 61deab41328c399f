import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { buildTimelineLegend } from '../../services/report/flowTimeline';
import type { ReportContent } from '../../services/report/reportContent';
import { Card, Column, Row, SectionHeader, Text } from '../common';
import { FlowTimeline } from './FlowTimeline';

const LEGEND_SAMPLE_WIDTH = 10;

export function ReportCyclesCard({ content }: { content: ReportContent }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('report.cycles.title')} detail={t('report.cycles.flow')} />
      {content.cycleRows.map(({ start, length, periodLength, timeline }) => (
        <Column key={start} accessible gap="xs">
          <Row justify="space-between" align="flex-start">
            <Column flex={1}>
              <Text variant="label" weight={700}>
                {start}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('report.cycles.periodSummary', { length: periodLength })}
              </Text>
            </Column>
            <Text variant="label" weight={700}>
              {length}
            </Text>
          </Row>
          <FlowTimeline timeline={timeline} />
        </Column>
      ))}
      <Row wrap>
        {buildTimelineLegend().map(({ label, timeline }) => (
          <Row key={label} gap="xs" align="flex-end">
            <FlowTimeline timeline={timeline} width={LEGEND_SAMPLE_WIDTH} />
            <Text variant="micro" weight={500} color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      {content.cycleNotes.map((note) => (
        <Text key={note} variant="caption" color="textMuted">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
