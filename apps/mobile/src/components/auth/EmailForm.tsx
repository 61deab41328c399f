import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestEmailCode } from '../../hooks/auth/useEmailSignIn';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button, TextField } from '../common';

const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

/** Collects an address and requests a code for it. */
export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const { t } = useTranslation();
  const codeRequest = useRequestEmailCode();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: {
      validate: (email) => emailSchema.safeParse(email).success || t('errors.api.invalid_email'),
    },
  });
  const submitForm = handleSubmit((values) => {
    const email = emailSchema.parse(values.email);
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <TextField
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        value={field.value}
        error={
          fieldState.error?.message ?? (codeRequest.error && getErrorMessage(codeRequest.error))
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('auth.sendCode')}
        loading={codeRequest.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
