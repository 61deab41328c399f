import { useNavigation } from '@react-navigation/native';
import { hasPremiumAccess, type Subscription } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { usePurchase } from '../../hooks/premium/usePurchase';
import type { IncompletePurchase } from '../../hooks/premium/useSubscriptionRefresh';
import { Button, Column, ListGroup, ListRow } from '../common';
import { BenefitList } from './BenefitList';
import { CancellationRow } from './CancellationRow';
import { LegalLinks } from './LegalLinks';
import { SubscriptionCard } from './SubscriptionCard';
import { SubscriptionNotice } from './SubscriptionNotice';
import { SwitchPlanRow } from './SwitchPlanRow';

interface SubscriptionDetailsProps {
  subscription: Subscription;
  incompletePurchase: IncompletePurchase | undefined;
}

export function SubscriptionDetails({
  subscription,
  incompletePurchase,
}: SubscriptionDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const purchase = usePurchase();
  const { status, planId } = subscription;
  const isPremium = hasPremiumAccess(status);

  return (
    <>
      <SubscriptionCard subscription={subscription} />
      <SubscriptionNotice status={status} incompletePurchase={incompletePurchase} />
      <ListGroup
        title={t(isPremium ? 'premium.subscription.included' : 'premium.subscription.offered')}
      >
        <Column gap="lg" style={{ paddingVertical: SPACING.sm }}>
          <BenefitList unlocked={isPremium} />
          {!isPremium && !incompletePurchase && (
            <Button
              label={t('premium.subscription.seePlans')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
        </Column>
      </ListGroup>
      <ListGroup title={t('premium.subscription.manage')}>
        {status === 'active' && !incompletePurchase && (
          <SwitchPlanRow currentPlanId={planId} purchase={purchase} />
        )}
        {(status === 'active' || status === 'grace_period') && <CancellationRow />}
        <ListRow
          icon="refresh"
          tone="follicular"
          label={t(
            purchase.runningKind === 'restore' ? 'premium.restoring' : 'premium.restorePurchase',
          )}
          disabled={purchase.isBusy}
          onPress={() =>
            purchase.startOperation({ kind: 'restore' }, t('premium.unlocked.restored.title'))
          }
        />
      </ListGroup>
      <LegalLinks />
    </>
  );
}
