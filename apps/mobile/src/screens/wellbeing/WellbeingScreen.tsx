// SKELETON
export function WellbeingScreen() {
  return null;
}
