import { useTranslation } from 'react-i18next';

import type { ReportContent } from '../../services/report/reportContent';
import { Disclaimer, SectionHeader, Text } from '../common';
import { ReportCyclesCard } from './ReportCyclesCard';
import { ReportFrequencyCard } from './ReportFrequencyCard';
import { ReportSummaryCard } from './ReportSummaryCard';

export function ReportPreview({ content }: { content: ReportContent }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('report.preview')} />
      <ReportSummaryCard content={content} />
      <ReportCyclesCard content={content} />
      {content.frequencyTables.map((table) => (
        <ReportFrequencyCard key={table.title} table={table} />
      ))}
      {content.frequencyTables.some(({ rows }) => rows.length > 0) && (
        <Text variant="caption" color="textMuted">
          {t('report.frequencies.note')}
        </Text>
      )}
      <Disclaimer />
    </>
  );
}
