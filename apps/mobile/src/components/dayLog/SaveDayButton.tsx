import { sanitizeText, type DayEntry } from '@tidelle/core';
import { useState } from 'react';
import type { UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveDayEntry } from '../../hooks/cycle/useSaveDayEntry';
import { pickChangedValues } from '../../services/forms/changedValues';
import { Button } from '../common';
import type { DayLogValues } from './DayLogFields';

interface SaveDayButtonProps {
  /** The stored entry, which a sync can change while the form is open. */
  entry: DayEntry;
  handleSubmit: UseFormHandleSubmit<DayLogValues>;
  onSaved: () => void;
}

/** Owns the mutation, so that its state changes do not render the form. */
export function SaveDayButton({ entry, handleSubmit, onSaved }: SaveDayButtonProps) {
  const { t } = useTranslation();
  const [initialEntry] = useState(entry);
  const saveEntry = useSaveDayEntry(entry);
  const submitForm = handleSubmit((values) => {
    if (saveEntry.isPending) return;
    const changes = pickChangedValues(
      { ...values, note: sanitizeText(values.note) || null },
      initialEntry,
    );
    saveEntry.mutate({ ...entry, ...changes }, { onSuccess: onSaved });
  });
  return <Button label={t('common.save')} onPress={() => void submitForm()} />;
}
