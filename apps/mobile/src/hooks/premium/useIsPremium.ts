import { hasPremiumAccess } from '@tidelle/core';

import { useSubscription } from './useSubscription';

export function useIsPremium(): boolean {
  return hasPremiumAccess(useSubscription()?.status ?? 'free');
}
