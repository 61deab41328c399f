import { useTranslation } from 'react-i18next';

import { EmailForm } from '../../components/auth/EmailForm';
import { IconTile, Screen, ScreenHeader, Text } from '../../components/common';
import type { ScreenProps } from '../../navigation/RootStack';

export function AddEmailScreen({ navigation }: ScreenProps<'AddEmail'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <IconTile icon="mail" size={72} />
      <Text role="heading" variant="title">
        {t('account.email.add')}
      </Text>
      <Text color="textMuted">{t('account.email.addMessage')}</Text>
      <EmailForm onCodeSent={(email) => navigation.navigate('AddEmailCode', { email })} />
    </Screen>
  );
}
