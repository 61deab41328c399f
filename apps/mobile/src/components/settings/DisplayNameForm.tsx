import { sanitizeText } from '@tidelle/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateDisplayName } from '../../hooks/account/useUpdateDisplayName';
import { useSession } from '../../hooks/auth/useSession';
import { useTextRules } from '../../hooks/useTextRules';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button, Text, TextField } from '../common';

const MAX_DISPLAY_NAME_LENGTH = 30;

/** Edits the account's display name. It must be rendered inside a `Sheet`. */
export function DisplayNameForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const nameUpdate = useUpdateDisplayName();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: useSession().account?.displayName ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'displayName',
    rules: useTextRules(MAX_DISPLAY_NAME_LENGTH, t('account.displayName.required')),
  });
  const submitForm = handleSubmit(({ displayName }) =>
    nameUpdate.mutate(sanitizeText(displayName), { onSuccess: () => onSaved() }),
  );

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
        error={fieldState.error?.message ?? (nameUpdate.error && getErrorMessage(nameUpdate.error))}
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
