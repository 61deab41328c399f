import { countPlannedRecords, type ImportPlan, type ImportSource } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, StatCard, Text } from '../common';
import { SOURCE_ICONS } from './sourceIcons';

const COUNTED_LISTS = ['cycles', 'dayEntries', 'skippedRows'] as const;

interface ImportSummaryProps {
  source: ImportSource;
  fileName: string;
  plan: ImportPlan;
}

export function ImportSummary({ source, fileName, plan }: ImportSummaryProps) {
  const { t } = useTranslation();
  const status = countPlannedRecords(plan) > 0 ? 'ready' : 'empty';
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile {...SOURCE_ICONS[source]} size={48} />
          <Column flex={1}>
            <Text role="heading" variant="subtitle">
              {t(`transfer.preview.${status}.title`)}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {t('transfer.preview.file', { source: t(`transfer.sources.${source}`), fileName })}
            </Text>
          </Column>
        </Row>
        <Text variant="label" weight={500} color="textMuted">
          {t(`transfer.preview.${status}.message`)}
        </Text>
      </Card>
      <Row wrap>
        {COUNTED_LISTS.map((listName) => (
          <StatCard
            key={listName}
            value={plan[listName].length}
            label={t(`transfer.preview.${listName}`, { count: plan[listName].length })}
          />
        ))}
      </Row>
    </>
  );
}
