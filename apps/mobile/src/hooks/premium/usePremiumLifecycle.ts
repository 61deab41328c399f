// SKELETON
export function usePremiumLifecycle(): void {}
