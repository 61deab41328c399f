import { MAX_CUSTOM_SYMPTOM_LENGTH, sanitizeText } from '@tidelle/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextRules } from '../../hooks/useTextRules';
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
    rules: useTextRules(MAX_CUSTOM_SYMPTOM_LENGTH, t('dayLog.custom.required')),
  });
  const submitForm = handleSubmit(({ label }) => onAdd(sanitizeText(label)));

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
