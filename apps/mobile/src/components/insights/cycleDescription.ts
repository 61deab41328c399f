import type { CycleSummary } from '@tidelle/core';
import { t } from 'i18next';

import { formatDate } from '../../i18n/formatters';

export function formatCycleDates({ startDate, lastDate, isCurrent }: CycleSummary): string {
  const start = formatDate(startDate, 'shortDayMonthYear');
  return isCurrent
    ? t('insights.chart.since', { date: start })
    : t('common.range', { start, end: formatDate(lastDate, 'shortDayMonthYear') });
}

export function formatCycleLengths({
  dayCount,
  loggedPeriodLength,
  isCurrent,
}: CycleSummary): string {
  return t('insights.chart.lengths', {
    cycle: t(isCurrent ? 'insights.chart.currentLength' : 'insights.chart.length', {
      count: dayCount,
    }),
    period:
      loggedPeriodLength === null
        ? t('cycle.history.noEnd')
        : t('cycle.history.periodLength', { count: loggedPeriodLength }),
  });
}
