import { calculateDayProgress, getTrailingRange, type Habit, type LocalDate } from '@tidelle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCheckedDays } from '../../hooks/habits/useCheckedDays';
import { Banner, SectionHeader } from '../common';

interface TodayProgressProps {
  dueHabits: Habit[];
  today: LocalDate;
  /** The cards. As children, they do not render again when the progress changes. */
  children: ReactNode;
}

export function TodayProgress({ dueHabits, today, children }: TodayProgressProps) {
  const { t } = useTranslation();
  const { data: progress } = useCheckedDays(getTrailingRange(today, 1), (checkedDays) =>
    calculateDayProgress(dueHabits, checkedDays, today),
  );
  const hasProgress = progress !== undefined && progress.totalCount > 0;

  return (
    <>
      <SectionHeader
        title={t('habits.today.title')}
        detail={hasProgress ? t('habits.today.progress', progress) : undefined}
      />
      {children}
      {hasProgress && progress.doneCount === progress.totalCount && (
        <Banner
          icon="sparkles"
          tone="fertile"
          title={t('habits.today.allDoneTitle')}
          message={t('habits.today.allDoneMessage')}
        />
      )}
    </>
  );
}
