import type { EmailCredentials } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { EmailCodeForm } from '../../components/auth/EmailCodeForm';
import { Screen, ScreenHeader } from '../../components/common';
import { useAddEmail } from '../../hooks/account/useAddEmail';
import type { ScreenProps } from '../../navigation/RootStack';
import { showToast } from '../../services/feedback/toast';

export function AddEmailCodeScreen({ navigation, route }: ScreenProps<'AddEmailCode'>) {
  const { t } = useTranslation();
  const addEmail = useAddEmail();

  async function verifyCode(credentials: EmailCredentials) {
    await addEmail(credentials);
    showToast({ message: t('account.email.added') });
    if (navigation.isFocused()) navigation.popTo('Account');
  }

  return (
    <Screen header={<ScreenHeader />}>
      <EmailCodeForm email={route.params.email} verifyCode={verifyCode} />
    </Screen>
  );
}
