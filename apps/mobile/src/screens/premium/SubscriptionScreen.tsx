import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '../../components/auth/SessionExpiredBanner';
import { QueryFallback, Screen, ScreenHeader } from '../../components/common';
import { SubscriptionDetails } from '../../components/premium/SubscriptionDetails';
import { useSession } from '../../hooks/auth/useSession';
import { useSubscription } from '../../hooks/premium/useSubscription';
import { useSubscriptionRefresh } from '../../hooks/premium/useSubscriptionRefresh';

const CARD_HEIGHTS = [132, 270, 200];

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const hasSession = useSession().token !== null;
  const subscription = useSubscription();
  const { incompletePurchase, error, refetch } = useSubscriptionRefresh();
  return (
    <Screen header={<ScreenHeader title={t('premium.subscription.title')} />} onRefresh={refetch}>
      <SessionExpiredBanner />
      {subscription && (
        <SubscriptionDetails subscription={subscription} incompletePurchase={incompletePurchase} />
      )}
      {!subscription && hasSession && (
        <QueryFallback
          query={{ data: subscription, error, refetch }}
          skeletonHeights={CARD_HEIGHTS}
        />
      )}
    </Screen>
  );
}
