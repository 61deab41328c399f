import { useMutation } from '@tanstack/react-query';
import type { EmailCredentials } from '@tidelle/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { TYPOGRAPHY } from '../../constants/theme';
import { useRequestEmailCode } from '../../hooks/auth/useEmailSignIn';
import { useCountdown } from '../../hooks/useCountdown';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatDuration } from '../../i18n/formatters';
import { getApiError } from '../../services/api/apiError';
import { showToast } from '../../services/feedback/toast';
import { Button, IconTile, Text, TextField } from '../common';

const CODE_LENGTH = 8;
const RESEND_DELAY_SECONDS = 30;

interface EmailCodeFormProps {
  email: string;
  verifyCode: (credentials: EmailCredentials) => Promise<unknown>;
}

/** Collects the code that was sent to `email`, and submits it as soon as it is complete. */
export function EmailCodeForm({ email, verifyCode }: EmailCodeFormProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { remainingSeconds, startCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useRequestEmailCode();
  const verification = useMutation({
    mutationFn: verifyCode,
    onError: handleError,
    meta: { hasInlineError: true },
  });

  function handleError(error: Error) {
    const { retryAfterSeconds } = getApiError(error);
    if (retryAfterSeconds !== undefined) startCountdown(retryAfterSeconds);
    setErrorMessage(getErrorMessage(error));
  }

  function submitCode(digits: string) {
    setErrorMessage(digits.length < CODE_LENGTH ? t('auth.code.incomplete') : null);
    if (digits.length === CODE_LENGTH) verification.mutate({ email, code: digits });
  }

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function handleCodeResent() {
    setCode('');
    setErrorMessage(null);
    startCountdown(RESEND_DELAY_SECONDS);
    showToast({ message: t('auth.code.resent') });
  }

  return (
    <>
      <IconTile icon="mail" size={72} />
      <Text role="heading" variant="title">
        {t('auth.code.title')}
      </Text>
      <Text color="textMuted">{t('auth.code.message', { email })}</Text>
      <TextField
        autoFocus
        label={t('auth.code.label')}
        value={code}
        error={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        style={styles.code}
      />
      <Button
        label={t('common.continue')}
        loading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <Button
        variant="text"
        label={
          remainingSeconds > 0
            ? t('auth.code.resendIn', { duration: formatDuration(remainingSeconds) })
            : t('auth.code.resend')
        }
        disabled={remainingSeconds > 0}
        loading={codeRequest.isPending}
        onPress={() =>
          codeRequest.mutate(email, { onSuccess: handleCodeResent, onError: handleError })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONT_FAMILIES[700],
    fontSize: TYPOGRAPHY.title.fontSize,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
