export const ACHIEVEMENT_CODES = [
  'first_log',
  'streak_7',
  'cycles_3',
  'streak_30',
  'checks_100',
] as const;

export type AchievementCode = (typeof ACHIEVEMENT_CODES)[number];

export type AchievementMetric = 'dayEntryCount' | 'cycleCount' | 'streak' | 'doneDayCount';

/** An achievement is earned when its `metric` reaches `target`. */
export const ACHIEVEMENT_RULES: Record<
  AchievementCode,
  { metric: AchievementMetric; target: number }
> = {
  first_log: { metric: 'dayEntryCount', target: 1 },
  streak_7: { metric: 'streak', target: 7 },
  cycles_3: { metric: 'cycleCount', target: 3 },
  streak_30: { metric: 'streak', target: 30 },
  checks_100: { metric: 'doneDayCount', target: 100 },
};

export interface AchievementProgress {
  code: AchievementCode;
  /** `null` while the achievement is locked. */
  earnedAt: string | null;
  /** At most `target`. */
  value: number;
  target: number;
}

/** An earned achievement stays complete, whatever `metricValue` is now. */
export function getAchievementProgress(
  code: AchievementCode,
  earnedAt: string | null,
  metricValue: number,
): AchievementProgress {
  const { target } = ACHIEVEMENT_RULES[code];
  const value = earnedAt === null ? Math.min(metricValue, target) : target;
  return { code, earnedAt, value, target };
}

export function isAchievementDue({ earnedAt, value, target }: AchievementProgress): boolean {
  return earnedAt === null && value === target;
}
