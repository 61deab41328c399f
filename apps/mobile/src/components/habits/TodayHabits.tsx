// SKELETON
export function TodayHabits() {
  return null;
}
