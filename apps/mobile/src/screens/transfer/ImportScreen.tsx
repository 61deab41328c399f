// SKELETON
export function ImportScreen() {
  return null;
}
