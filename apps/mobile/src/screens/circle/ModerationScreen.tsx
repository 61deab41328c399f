// SKELETON
export function ModerationScreen() {
  return null;
}
