import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RecordChange } from '../../database/RecordEditor';
import { importRecords } from '../../database/repositories/transferRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../../services/feedback/toast';
import { useRecordMutation } from '../useRecordMutation';

export function useSaveImport() {
  return useRecordMutation(importRecords, { hasInlineError: true });
}

export function useUndoImport() {
  const { t } = useTranslation();
  const { records } = useRuntime();
  return useMutation({
    mutationFn: (changes: RecordChange[]) => records.revertChanges(changes),
    onSuccess: () => showToast({ message: t('transfer.complete.undone') }),
  });
}
