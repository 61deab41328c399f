import { useTranslation } from 'react-i18next';

import type { FrequencyTable } from '../../services/report/reportContent';
import { Card, Column, Row, SectionHeader, Text } from '../common';

export function ReportFrequencyCard({ table }: { table: FrequencyTable }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={table.title} />
      {table.rows.length === 0 && <Text color="textMuted">{t('report.frequencies.empty')}</Text>}
      {table.rows.map((row) => (
        <Column key={row.value} accessible>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="label" weight={700}>
              {row.label}
            </Text>
            <Text variant="caption" weight={600}>
              {row.summary}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {t('report.frequencies.timing', {
              before: row.beforePeriodDayCount,
              during: row.duringPeriodDayCount,
              other: row.otherDayCount,
            })}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
