// SKELETON
export function LegalScreen() {
  return null;
}
