import type { AchievementProgress } from '@tidelle/core';
import { t } from 'i18next';

export function formatEarnedCount(achievements: readonly AchievementProgress[]): string {
  const earnedCount = achievements.filter(({ earnedAt }) => earnedAt !== null).length;
  return t('achievements.earnedCount', { earnedCount, totalCount: achievements.length });
}
