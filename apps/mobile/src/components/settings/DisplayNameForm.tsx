import { zodResolver } from '@hookform/resolvers/zod';
import { countCodePoints, sanitizeText } from '@tidelle/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateDisplayName } from '../../hooks/account/useUpdateDisplayName';
import { useSession } from '../../hooks/auth/useSession';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button, Text, TextField } from '../common';

const MAX_DISPLAY_NAME_LENGTH = 30;

const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .overwrite(sanitizeText)
    .min(1)
    .refine((displayName) => countCodePoints(displayName) <= MAX_DISPLAY_NAME_LENGTH),
});

/** Edits the account's display name. It must be rendered inside a `Sheet`. */
export function DisplayNameForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const nameUpdate = useUpdateDisplayName();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: useSession().account?.displayName ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const submitForm = handleSubmit(({ displayName }) =>
    nameUpdate.mutate(displayName, { onSuccess: () => onSaved() }),
  );

  function getFieldError() {
    if (fieldState.error?.type === 'too_small') return t('account.displayName.required');
    if (fieldState.error) return t('errors.tooLong', { limit: MAX_DISPLAY_NAME_LENGTH });
    return nameUpdate.error && getErrorMessage(nameUpdate.error);
  }

  function handleChangeText(text: string) {
    if (nameUpdate.isError) nameUpdate.reset();
    field.onChange(text);
  }

  return (
    <>
      <TextField
        inSheet
        label={t('account.displayName.label')}
        placeholder={t('account.displayName.placeholder')}
        value={field.value}
        error={getFieldError()}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="caption" color="textMuted">
        {t('account.displayName.hint')}
      </Text>
      <Button
        label={t('account.displayName.save')}
        loading={nameUpdate.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
