import { MAX_SHARE_LABEL_LENGTH, sanitizeText } from '@tidelle/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextRules } from '../../hooks/useTextRules';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button, Text, TextField } from '../common';

interface ShareFormProps {
  isSubmitting: boolean;
  submitError: Error | null;
  onSubmit: (label: string) => void;
}

export function ShareForm({ isSubmitting, submitError, onSubmit }: ShareFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { label: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'label',
    rules: useTextRules(MAX_SHARE_LABEL_LENGTH, t('sharing.create.required')),
  });

  function submitForm() {
    if (!isSubmitting) void form.handleSubmit(({ label }) => onSubmit(sanitizeText(label)))();
  }

  return (
    <>
      <TextField
        inSheet
        label={t('sharing.create.label')}
        placeholder={t('sharing.create.placeholder')}
        characterLimit={MAX_SHARE_LABEL_LENGTH}
        value={field.value}
        error={fieldState.error?.message ?? (submitError && getErrorMessage(submitError))}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
      <Text variant="caption" color="textMuted">
        {t('sharing.create.hint')}
      </Text>
      <Button label={t('sharing.create.submit')} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
