// SKELETON
import { SubscriptionScreen } from '../../screens/premium/SubscriptionScreen';
import { RootStack } from '../RootStack';

export type PremiumParamList = {
  Subscription: undefined;
};

export const premiumRoutes = (
  <>
    <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
  </>
);
