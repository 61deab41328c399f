import { useTranslation } from 'react-i18next';

import { AppleSignIn } from '../../components/auth/AppleSignIn';
import { EmailForm } from '../../components/auth/EmailForm';
import {
  BrandHeader,
  Button,
  Column,
  IconButton,
  Logo,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { SPACING } from '../../constants/theme';
import { useAppStage } from '../../hooks/auth/useAppStage';
import type { ScreenProps } from '../../navigation/RootStack';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const hero = (
    <BrandHeader expanded>
      {useAppStage() === 'main' && (
        <IconButton
          plain
          icon="close"
          color="onBrand"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column
        gap="sm"
        align="center"
        justify="center"
        style={{ flexGrow: 1, paddingVertical: SPACING.md }}
      >
        <Logo />
        <Text role="heading" variant="display" color="onBrand">
          {t('common.appName')}
        </Text>
        <Text variant="heading" weight={500} color="onBrand" align="center">
          {t('auth.tagline')}
        </Text>
      </Column>
    </BrandHeader>
  );

  return (
    <Screen hero={hero}>
      <EmailForm onCodeSent={(email) => navigation.navigate('EmailCode', { email })} />
      <AppleSignIn />
      <Row gap={undefined} justify="center" wrap>
        <Text variant="caption" color="textMuted">
          {t('auth.noTrackers')}
        </Text>
        <Button
          compact
          variant="text"
          label={t('legal.privacyLink')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <Button
          compact
          variant="text"
          label={t('legal.termsLink')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </Row>
    </Screen>
  );
}
