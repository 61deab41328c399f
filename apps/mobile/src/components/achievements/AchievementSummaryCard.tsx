// SKELETON
export function AchievementSummaryCard() {
  return null;
}
