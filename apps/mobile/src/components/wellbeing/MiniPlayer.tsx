// SKELETON
export function MiniPlayer() {
  return null;
}
