// SKELETON
export function HabitInsights() {
  return null;
}
