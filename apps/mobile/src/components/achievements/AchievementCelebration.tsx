// SKELETON
export function AchievementCelebration() {
  return null;
}
