import type { DoctorReport, LengthStatistics } from '@tidelle/core';
import { t } from 'i18next';

import { formatDate } from '../../i18n/formatters';

export interface ReportFigure {
  label: string;
  value: string;
  detail: string;
}

type Measurement = Omit<ReportFigure, 'label'>;

/** Rounds `dayCount` to one decimal place. */
export function formatDayCount(dayCount: number): string {
  return t('common.days', { count: Number(dayCount.toFixed(1)) });
}

function buildFigure(label: string, measurement: Measurement | null): ReportFigure {
  return {
    label,
    value: measurement?.value ?? t('insights.statistics.missingValue'),
    detail: measurement?.detail ?? t('report.figures.missingData'),
  };
}

function formatMean(
  lengths: LengthStatistics | null,
  sample: 'cycle' | 'period',
): Measurement | null {
  if (!lengths) return null;
  const { mean, count, minimum, maximum } = lengths;
  const sampleSize = t(`report.${sample}Count`, { count });
  const detail =
    minimum === maximum
      ? t('report.figures.sample', { sampleSize })
      : t('report.figures.range', { minimum, maximum, sampleSize });
  return { value: formatDayCount(mean), detail };
}

function formatVariation(standardDeviation: number | null = null): Measurement | null {
  if (standardDeviation === null) return null;
  return {
    value: t('insights.statistics.variationValue', { value: formatDayCount(standardDeviation) }),
    detail: t('report.figures.standardDeviation'),
  };
}

export function buildReportFigures(report: DoctorReport): ReportFigure[] {
  const { currentCycle, flowDayCount } = report;
  const { cycleLength, periodLength } = report.statistics;
  // Without logged flow, "0 days" would state an absence that the user never recorded.
  const formatFlowDays = (dayCount: number, detail: string) =>
    flowDayCount === 0 ? null : { value: formatDayCount(dayCount), detail };

  return [
    buildFigure(t('report.figures.lastPeriod'), {
      value: formatDate(currentCycle.startDate, 'shortDayMonthYear'),
      detail: t('report.figures.currentCycleDay', { day: currentCycle.dayCount }),
    }),
    buildFigure(t('report.figures.cycleLength'), formatMean(cycleLength, 'cycle')),
    buildFigure(t('report.figures.variation'), formatVariation(cycleLength?.standardDeviation)),
    buildFigure(t('report.figures.periodLength'), formatMean(periodLength, 'period')),
    buildFigure(
      t('report.figures.heavyFlow'),
      formatFlowDays(
        report.heavyFlowDayCount,
        t('report.figures.flowDays', { count: flowDayCount }),
      ),
    ),
    buildFigure(
      t('report.figures.intermenstrualBleeding'),
      formatFlowDays(report.intermenstrualDayCount, t('report.figures.includesSpotting')),
    ),
  ];
}
