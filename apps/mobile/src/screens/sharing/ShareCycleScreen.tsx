// SKELETON
export function ShareCycleScreen() {
  return null;
}
