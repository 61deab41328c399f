import type { PremiumFeature } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/auth/useSession';
import { usePlans } from '../../hooks/premium/usePlans';
import type { PurchaseController } from '../../hooks/premium/usePurchase';
import { useSubscriptionRefresh } from '../../hooks/premium/useSubscriptionRefresh';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isNetworkError } from '../../services/api/apiError';
import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { Button, Column, Skeleton, StateView } from '../common';
import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { PlanForm } from './PlanForm';

const PLAN_FORM_HEIGHTS = [72, 72, 50, 50];

interface PaywallOfferProps {
  feature: PremiumFeature | undefined;
  purchase: PurchaseController;
}

/** The plans, or the reason why none can be purchased now. */
export function PaywallOffer({ feature, purchase }: PaywallOfferProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSession = useSession().token !== null;
  const plansQuery = usePlans();
  const refresh = useSubscriptionRefresh();
  const plans = plansQuery.data ?? [];
  const [defaultPlan] = plans;

  const retryButton = (
    <Button
      icon="refresh"
      label={t(refresh.incompletePurchase ? 'premium.checkAgain' : 'common.retry')}
      loading={refresh.isFetching || plansQuery.isFetching}
      onPress={() => void Promise.all([refresh.refetch(), plansQuery.refetch()])}
    />
  );

  if (hasSession && !purchase.isBusy) {
    if (refresh.incompletePurchase)
      return (
        <StateView
          icon="hourglass"
          {...t(`premium.incomplete.${refresh.incompletePurchase}`, { returnObjects: true })}
        >
          {retryButton}
        </StateView>
      );
    if (!isOnline || isNetworkError(refresh.error))
      return (
        <StateView
          icon="cloud-offline"
          title={t('errors.offlineTitle')}
          message={t('errors.offlineMessage')}
        >
          {retryButton}
        </StateView>
      );
    if (!defaultPlan && !plansQuery.isPending)
      return (
        <StateView
          icon="storefront"
          tone="warning"
          {...t('premium.unavailable', { returnObjects: true })}
        >
          {retryButton}
        </StateView>
      );
  }

  // The first response can reveal a subscription from another device.
  const isAwaitingSubscription = refresh.isLoading && !purchase.isBusy;
  const planForm =
    defaultPlan && !isAwaitingSubscription ? (
      <PlanForm plans={plans} defaultPlan={defaultPlan} purchase={purchase} />
    ) : (
      <Skeleton heights={PLAN_FORM_HEIGHTS} />
    );
  return (
    <>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <BenefitList firstFeature={feature} />
      </Column>
      <Column>
        {hasSession ? planForm : <SessionExpiredBanner />}
        <LegalLinks />
      </Column>
    </>
  );
}
