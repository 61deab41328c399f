// SKELETON
export function HabitsScreen() {
  return null;
}
