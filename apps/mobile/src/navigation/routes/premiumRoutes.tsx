import type { PremiumFeature } from '@tidelle/core';

import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { SubscriptionScreen } from '../../screens/premium/SubscriptionScreen';
import { MODAL_OPTIONS, RootStack } from '../RootStack';

export type PremiumParamList = {
  Paywall: { feature: PremiumFeature; callbackId?: number } | undefined;
  Subscription: undefined;
};

export const premiumRoutes = (
  <>
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
  </>
);
