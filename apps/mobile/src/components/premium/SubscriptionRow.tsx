import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '../../hooks/premium/useSubscription';
import { useSubscriptionRefresh } from '../../hooks/premium/useSubscriptionRefresh';
import { FREE_SUBSCRIPTION } from '../../services/billing/subscriptionCache';
import { ListRow } from '../common';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, planId } = useSubscription() ?? FREE_SUBSCRIPTION;
  const { incompletePurchase } = useSubscriptionRefresh();

  function getStatusLabel(): string {
    if (status === 'active' && planId) return t(`premium.plans.${planId}.name`);
    if (incompletePurchase) return t('premium.subscription.pending');
    return t(`premium.subscription.statuses.${status}.label`);
  }

  return (
    <ListRow
      icon="star"
      tone="warning"
      label={t('premium.subscription.title')}
      value={getStatusLabel()}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
