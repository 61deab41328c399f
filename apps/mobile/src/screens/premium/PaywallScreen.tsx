import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { PaywallHeader } from '../../components/premium/PaywallHeader';
import { PaywallOffer } from '../../components/premium/PaywallOffer';
import { PremiumConfirmation } from '../../components/premium/PremiumConfirmation';
import { useIsPremium } from '../../hooks/premium/useIsPremium';
import { usePurchase } from '../../hooks/premium/usePurchase';
import type { ScreenProps } from '../../navigation/RootStack';
import { runUnlockCallback } from '../../services/billing/unlockCallback';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { feature, callbackId } = route.params ?? {};
  const isPremium = useIsPremium();
  const purchase = usePurchase();

  function handleContinue() {
    navigation.goBack();
    runUnlockCallback(callbackId);
  }

  if (isPremium && purchase.runningKind === undefined)
    return <PremiumConfirmation outcome={purchase.outcome} onContinue={handleContinue} />;

  const headline = feature ? t(`premium.features.${feature}.headline`) : t('premium.tagline');
  return (
    <Screen
      hero={
        <PaywallHeader
          headline={headline}
          purchase={purchase}
          onClose={() => navigation.goBack()}
        />
      }
    >
      <PaywallOffer feature={feature} purchase={purchase} />
    </Screen>
  );
}
