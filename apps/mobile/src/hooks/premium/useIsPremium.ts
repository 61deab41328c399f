// SKELETON
export function useIsPremium(): boolean {
  return true;
}
