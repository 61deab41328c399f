// SKELETON
export function InsightsScreen() {
  return null;
}
