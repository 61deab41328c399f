import { useTranslation } from 'react-i18next';

import { useAppleSignIn, useIsAppleSignInAvailable } from '../../hooks/auth/useAppleSignIn';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Button, FieldError, Text } from '../common';

export function AppleSignIn() {
  const { t } = useTranslation();
  const { appleAuth } = useRuntime();
  const { scheme } = useTheme();
  const signIn = useAppleSignIn();
  const isAvailable = useIsAppleSignInAvailable();
  if (!isAvailable) return null;

  const errorMessage =
    signIn.data === 'failed'
      ? t('errors.api.apple_credentials_invalid')
      : signIn.error && getErrorMessage(signIn.error);
  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t('account.apple.separator')}
      </Text>
      {signIn.isPending ? (
        <Button
          loading
          variant="secondary"
          label={t('account.apple.pending')}
          onPress={signIn.mutate}
        />
      ) : (
        <appleAuth.Button scheme={scheme} onPress={() => signIn.mutate()} />
      )}
      <FieldError message={errorMessage} />
    </>
  );
}
