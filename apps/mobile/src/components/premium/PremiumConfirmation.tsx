import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PurchaseOutcome } from '../../services/billing/purchaseOperations';
import { BrandHeader, Button, Card, Column, Logo, Screen, Text } from '../common';
import { BenefitList } from './BenefitList';

interface PremiumConfirmationProps {
  outcome: PurchaseOutcome | undefined;
  onContinue: () => void;
}

function getVariant(outcome: PurchaseOutcome | undefined) {
  if (outcome === undefined) return 'subscribed';
  return outcome === 'restored' ? 'restored' : 'purchased';
}

/** The Paywall of a user who has premium access. */
export function PremiumConfirmation({ outcome, onContinue }: PremiumConfirmationProps) {
  const { t } = useTranslation();
  const variant = getVariant(outcome);
  const title = t(`premium.unlocked.${variant}.title`);
  useAnnouncement(title);
  const hero = (
    <BrandHeader expanded>
      <Column gap="md" align="center" style={{ paddingVertical: SPACING.lg }}>
        <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
          <Logo />
        </Animated.View>
        <Text role="heading" variant="headline" color="onBrand" align="center">
          {title}
        </Text>
      </Column>
    </BrandHeader>
  );

  return (
    <Screen hero={hero} footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <Text color="textMuted" align="center">
        {t(`premium.unlocked.${variant}.message`)}
      </Text>
      <Card>
        <BenefitList unlocked />
      </Card>
    </Screen>
  );
}
