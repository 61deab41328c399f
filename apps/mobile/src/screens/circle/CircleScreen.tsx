// SKELETON
export function CircleScreen() {
  return null;
}
