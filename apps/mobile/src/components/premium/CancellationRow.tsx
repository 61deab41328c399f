import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStoreName } from '../../i18n/premiumFormatters';
import { APP_STORE_ID } from '../../services/billing/appStore';
import { Badge, Card, ListRow, Row, Sheet, Text } from '../common';
import { StoreButton } from './StoreButton';

export function CancellationRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('premium.subscription.cancel.title');
  const steps = t(`premium.stores.${APP_STORE_ID}.cancelSteps`, { returnObjects: true });
  return (
    <>
      <ListRow
        icon="close-circle"
        tone="menstruation"
        label={title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Card>
            {steps.map((step, index) => (
              <Row key={step} gap="md">
                <Badge label={String(index + 1)} />
                <Text>{step}</Text>
              </Row>
            ))}
          </Card>
          <Text variant="label" weight={500} color="textMuted">
            {t('premium.subscription.cancel.message')}
          </Text>
          <StoreButton label={t('premium.openStore', { store: getStoreName() })} />
        </Sheet>
      )}
    </>
  );
}
