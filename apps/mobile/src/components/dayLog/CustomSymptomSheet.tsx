import { countCodePoints, MAX_CUSTOM_SYMPTOM_LENGTH, sanitizeText } from '@tidelle/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '../common';

interface CustomSymptomSheetProps {
  onAdd: (label: string) => void;
  onClose: () => void;
}

// The state lives inside the sheet's portal, so the controlled input updates synchronously.
function CustomSymptomForm({ onAdd }: Pick<CustomSymptomSheetProps, 'onAdd'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { label: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'label',
    rules: { validate: validateLabel },
  });
  const submitForm = handleSubmit(({ label }) => onAdd(sanitizeText(label)));

  function validateLabel(label: string) {
    const length = countCodePoints(sanitizeText(label));
    if (length === 0) return t('dayLog.custom.required');
    return (
      length <= MAX_CUSTOM_SYMPTOM_LENGTH ||
      t('errors.tooLong', { limit: MAX_CUSTOM_SYMPTOM_LENGTH })
    );
  }

  return (
    <>
      <TextField
        inSheet
        label={t('dayLog.custom.label')}
        placeholder={t('dayLog.custom.placeholder')}
        characterLimit={MAX_CUSTOM_SYMPTOM_LENGTH}
        value={field.value}
        error={fieldState.error?.message}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('dayLog.custom.add')} onPress={() => void submitForm()} />
    </>
  );
}

export function CustomSymptomSheet({ onAdd, onClose }: CustomSymptomSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('dayLog.custom.open')} onClose={onClose}>
      <CustomSymptomForm onAdd={onAdd} />
    </Sheet>
  );
}
