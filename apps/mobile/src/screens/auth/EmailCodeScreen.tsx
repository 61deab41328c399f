import { EmailCodeForm } from '../../components/auth/EmailCodeForm';
import { Screen, ScreenHeader } from '../../components/common';
import { useEmailSignIn } from '../../hooks/auth/useEmailSignIn';
import type { ScreenProps } from '../../navigation/RootStack';

export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>) {
  const signIn = useEmailSignIn();
  return (
    <Screen header={<ScreenHeader />}>
      <EmailCodeForm email={route.params.email} verifyCode={signIn} />
    </Screen>
  );
}
