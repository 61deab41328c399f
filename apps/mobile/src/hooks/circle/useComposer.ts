import { useState } from 'react';

import { usePremiumGate } from '../premium/usePremiumGate';

export type Composer = ReturnType<typeof useComposer>;

export function useComposer(isInitiallyOpen = false) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const requirePremium = usePremiumGate();
  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);

  // A sheet renders above the navigator and would cover the Paywall.
  function openPaywall() {
    closeSheet();
    requirePremium('circle', openSheet);
  }

  return { isOpen, openSheet, closeSheet, openPaywall };
}
