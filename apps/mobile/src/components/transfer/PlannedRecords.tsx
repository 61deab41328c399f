import { getLoggedPeriodLength, type DayEntry, type ImportPlan, type Period } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { formatDate, formatDateRange, formatSymptom } from '../../i18n/formatters';
import type { ListRowProps } from '../common';
import { PreviewList } from './PreviewList';

export function PlannedRecords({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const otherRecords = [
    { name: 'habits', icon: 'leaf', count: plan.habits.length },
    { name: 'habitChecks', icon: 'checkmark-circle', count: plan.habitChecks.length },
    { name: 'achievements', icon: 'trophy', count: plan.achievements.length },
    { name: 'settings', icon: 'settings', count: Object.keys(plan.profileChanges).length },
  ] as const;

  function getPeriodRowProps(period: Period): ListRowProps {
    const { startDate, endDate } = period;
    const periodLength = getLoggedPeriodLength(period);
    return {
      icon: 'water',
      tone: 'menstruation',
      label: formatDate(startDate, 'monthYear'),
      description: formatDateRange(startDate, endDate ?? startDate),
      value:
        periodLength === null
          ? t('transfer.preview.noEnd')
          : t('common.days', { count: periodLength }),
    };
  }

  function getEntryRowProps({ date, flow, mood, symptoms, note }: DayEntry): ListRowProps {
    const details = [
      flow && t(`transfer.preview.flows.${flow}`),
      mood && t(`dayLog.moods.${mood}`),
      ...symptoms.map(formatSymptom),
      note && t('transfer.preview.note'),
    ];
    return {
      icon: 'create',
      label: formatDate(date, 'dayMonthYear'),
      description: details.filter(Boolean).join(' · '),
    };
  }

  return (
    <>
      <PreviewList
        title={t('transfer.preview.cycles', { count: plan.cycles.length })}
        items={[...plan.cycles].reverse()}
        getRowProps={getPeriodRowProps}
      />
      <PreviewList
        title={t('transfer.preview.dayEntries', { count: plan.dayEntries.length })}
        items={[...plan.dayEntries].reverse()}
        getRowProps={getEntryRowProps}
      />
      <PreviewList
        title={t('transfer.preview.other')}
        items={otherRecords.filter(({ count }) => count > 0)}
        getRowProps={({ name, icon, count }) => ({
          icon,
          tone: 'fertile',
          label: t(`transfer.counts.${name}`, { count }),
        })}
      />
    </>
  );
}
