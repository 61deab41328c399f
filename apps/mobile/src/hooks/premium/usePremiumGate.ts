// SKELETON
type PremiumFeature = 'habits' | 'audio' | 'circle' | 'report' | 'sharing';

/** The returned function calls `onUnlocked` at once with premium, otherwise after a purchase on the Paywall. */
export function usePremiumGate() {
  return (_feature: PremiumFeature, onUnlocked: () => void): void => onUnlocked();
}
