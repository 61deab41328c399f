import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  getSubscriptionStatus,
  hasPremiumAccess,
  type PremiumFeature,
  type Subscription,
} from '@tidelle/core';

import { useRuntime } from '../../runtime/RuntimeContext';
import { loadSubscription } from '../../services/billing/subscriptionCache';
import { registerUnlockCallback, runUnlockCallback } from '../../services/billing/unlockCallback';
import { useSubscription } from './useSubscription';

/** The returned function calls `onUnlocked` at once with premium, otherwise after a purchase on the Paywall. */
export function usePremiumGate() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const cachedSubscription = useSubscription();
  const deferredCheck = useMutation({
    mutationFn: (onLoaded: (subscription: Subscription) => void) =>
      loadSubscription(runtime).then(onLoaded),
  });

  return (feature: PremiumFeature, onUnlocked: () => void): void => {
    const callbackId = registerUnlockCallback(onUnlocked);

    function checkAccess(subscription: Subscription) {
      const status = getSubscriptionStatus(subscription, runtime.clock.getNow());
      if (hasPremiumAccess(status)) runUnlockCallback(callbackId);
      else navigation.navigate('Paywall', { feature, callbackId });
    }

    if (cachedSubscription) checkAccess(cachedSubscription);
    else deferredCheck.mutate(checkAccess);
  };
}
