import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RecordChange } from '../../database/RecordEditor';
import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../../services/feedback/toast';

export function useUndoImport() {
  const { t } = useTranslation();
  const { records } = useRuntime();
  return useMutation({
    mutationFn: (changes: RecordChange[]) => records.revertChanges(changes),
    onSuccess: () => showToast({ message: t('transfer.complete.undone') }),
  });
}
