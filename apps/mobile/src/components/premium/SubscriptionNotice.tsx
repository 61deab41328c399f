import type { SubscriptionStatus } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import type { IncompletePurchase } from '../../hooks/premium/useSubscriptionRefresh';
import { getStoreName } from '../../i18n/premiumFormatters';
import { Banner } from '../common';
import { StoreButton } from './StoreButton';

const STORE_NOTICE_ICONS = {
  canceled: { icon: 'calendar-clear', tone: 'primary' },
  grace_period: { icon: 'card', tone: 'warning' },
} as const;

interface SubscriptionNoticeProps {
  status: SubscriptionStatus;
  incompletePurchase: IncompletePurchase | undefined;
}

export function SubscriptionNotice({ status, incompletePurchase }: SubscriptionNoticeProps) {
  const { t } = useTranslation();
  if (incompletePurchase)
    return (
      <Banner
        icon="hourglass"
        {...t(`premium.incomplete.${incompletePurchase}`, { returnObjects: true })}
      />
    );

  switch (status) {
    case 'canceled':
    case 'grace_period':
      return (
        <Banner
          {...STORE_NOTICE_ICONS[status]}
          title={t(`premium.subscription.${status}.title`)}
          message={t(`premium.subscription.${status}.message`, { store: getStoreName() })}
        >
          <StoreButton label={t(`premium.subscription.${status}.action`)} />
        </Banner>
      );
    case 'expired':
    case 'refunded':
      return (
        <Banner
          icon="shield-checkmark"
          {...t('premium.subscription.ended', { returnObjects: true })}
        />
      );
    case 'active':
    case 'free':
      return null;
  }
}
