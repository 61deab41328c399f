// SKELETON
export function ShareCycleRow() {
  return null;
}
