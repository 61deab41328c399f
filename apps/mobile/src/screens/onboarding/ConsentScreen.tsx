import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingHeader } from '../../components/auth/OnboardingHeader';
import {
  Button,
  ChoiceRow,
  FieldError,
  IconTile,
  ListGroup,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { DisclaimerPoints } from '../../components/cycle/DisclaimerPoints';
import { useAcceptDisclaimer } from '../../hooks/auth/useOnboarding';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/RootStack';

export function ConsentScreen({ navigation }: ScreenProps<'Consent'>) {
  const { t } = useTranslation();
  const isUpdate = useProfile().disclaimerAcceptedAt !== null;
  const acceptDisclaimer = useAcceptDisclaimer();
  const signOut = useSignOut();
  const [hasConsented, setHasConsented] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleDecline() {
    if (!signOut.isPending) signOut.mutate('thisDevice');
  }

  function handleAccept() {
    setIsSubmitted(true);
    if (hasConsented) acceptDisclaimer.mutate();
  }

  return (
    <Screen
      header={
        isUpdate ? (
          <Row justify="flex-end">
            <Button
              compact
              variant="text"
              label={t('auth.signOut.confirm')}
              onPress={handleDecline}
            />
          </Row>
        ) : (
          <OnboardingHeader step={1} onBack={handleDecline} />
        )
      }
      footer={
        <>
          <FieldError
            message={isSubmitted && !hasConsented ? t('disclaimer.consent.required') : null}
          />
          <Button
            label={t('disclaimer.consent.accept')}
            loading={acceptDisclaimer.isPending}
            onPress={handleAccept}
          />
        </>
      }
    >
      <IconTile icon="heart-circle" size={72} />
      <Text role="heading" variant="title">
        {t(isUpdate ? 'disclaimer.consent.updatedTitle' : 'disclaimer.consent.title')}
      </Text>
      <DisclaimerPoints />
      <ListGroup>
        <ChoiceRow
          role="checkbox"
          icon="lock-closed"
          label={t('disclaimer.consent.storage')}
          description={t('disclaimer.consent.storageDetail')}
          selected={hasConsented}
          onPress={() => setHasConsented(!hasConsented)}
        />
      </ListGroup>
      <Button
        compact
        variant="text"
        label={t('disclaimer.consent.privacy')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </Screen>
  );
}
