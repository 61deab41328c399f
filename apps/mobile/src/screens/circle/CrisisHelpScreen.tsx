// SKELETON
export function CrisisHelpScreen() {
  return null;
}
