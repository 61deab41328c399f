import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { PurchaseController } from '../../hooks/premium/usePurchase';
import { BrandHeader, Column, IconButton, Row, Text, Touchable } from '../common';

interface PaywallHeaderProps {
  headline: string;
  purchase: PurchaseController;
  onClose: () => void;
}

export function PaywallHeader({ headline, purchase, onClose }: PaywallHeaderProps) {
  const { t } = useTranslation();
  return (
    <BrandHeader>
      <Row justify="space-between" style={styles.toolbar}>
        <IconButton
          plain
          icon="close"
          color="onBrand"
          label={t('common.close')}
          onPress={onClose}
        />
        <Touchable
          disabled={purchase.isBusy}
          onPress={() => purchase.startOperation({ kind: 'restore' })}
          style={styles.restoreButton}
        >
          <Text weight={700} color="onBrand">
            {t(purchase.runningKind === 'restore' ? 'premium.restoring' : 'premium.restore')}
          </Text>
        </Touchable>
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="headline" color="onBrand" align="center">
          {t('premium.title')}
        </Text>
        <Text variant="heading" weight={600} color="onBrand" align="center">
          {headline}
        </Text>
      </Column>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: -SPACING.sm },
  restoreButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
