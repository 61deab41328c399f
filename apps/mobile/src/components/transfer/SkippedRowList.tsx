import type { SkippedRow } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatters';
import type { ListRowProps } from '../common';
import { PreviewList } from './PreviewList';

const MAX_QUOTED_LENGTH = 60;

export function SkippedRowList({ skippedRows }: { skippedRows: readonly SkippedRow[] }) {
  const { t } = useTranslation();

  function formatLocation({ date, rowNumber }: SkippedRow): string {
    if (date) return formatDate(date, 'dayMonthYear');
    return rowNumber ? t('transfer.preview.row', { rowNumber }) : t('transfer.preview.undated');
  }

  function getRowProps(skippedRow: SkippedRow): ListRowProps {
    const { reason, value } = skippedRow;
    const explanation = t(`transfer.skipReasons.${reason}`);
    return {
      icon: 'remove-circle',
      tone: 'warning',
      label: formatLocation(skippedRow),
      description: value
        ? t('transfer.preview.skippedValue', {
            value: value.slice(0, MAX_QUOTED_LENGTH),
            explanation,
          })
        : explanation,
    };
  }

  return (
    <PreviewList
      title={t('transfer.preview.skippedRows')}
      items={skippedRows}
      getRowProps={getRowProps}
    />
  );
}
