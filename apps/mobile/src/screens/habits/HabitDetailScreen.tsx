// SKELETON
export function HabitDetailScreen() {
  return null;
}
