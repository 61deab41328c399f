import {
  calculateBestStreak,
  calculateCompletion,
  calculateStreak,
  type HabitDay,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { Row, StatCard } from '../../common';

const COMPLETION_DAY_COUNT = 30;

export function HabitStatistics({ days }: { days: HabitDay[] }) {
  const { t } = useTranslation();
  const streak = calculateStreak(days);
  const bestStreak = calculateBestStreak(days);
  const { percent } = calculateCompletion(days.slice(-COMPLETION_DAY_COUNT));
  return (
    <Row wrap>
      <StatCard
        label={t('habits.detail.streak')}
        value={streak}
        unit={t('common.dayUnit', { count: streak })}
      />
      <StatCard
        label={t('habits.detail.bestStreak')}
        value={bestStreak}
        unit={t('common.dayUnit', { count: bestStreak })}
      />
      <StatCard
        label={t('habits.detail.lastDays', { dayCount: COMPLETION_DAY_COUNT })}
        value={percent ?? t('habits.noValue')}
        unit={percent === null ? undefined : '%'}
      />
    </Row>
  );
}
