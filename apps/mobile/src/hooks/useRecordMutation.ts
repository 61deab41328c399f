import { useMutation } from '@tanstack/react-query';
import { toLocalDate, type LocalDate } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import type { RecordChange, RecordEditor } from '../database/RecordEditor';
import { useRuntime } from '../runtime/RuntimeContext';
import { showToast } from '../services/feedback/toast';

interface RecordMutationOptions {
  /** Shows a toast with this message and an Undo action after a change. */
  undoMessage?: string;
  hasInlineError?: boolean;
}

/** Runs `operation` in one transaction. The mutation succeeds after affected queries refetch. */
export function useRecordMutation<Variables = void>(
  operation: (editor: RecordEditor, variables: Variables, today: LocalDate) => Promise<unknown>,
  { undoMessage, hasInlineError }: RecordMutationOptions = {},
) {
  const { t } = useTranslation();
  const { clock, records } = useRuntime();
  const undoMutation = useMutation({
    mutationFn: (changes: RecordChange[]) => records.revertChanges(changes),
  });

  return useMutation({
    meta: { hasInlineError },
    mutationFn: (variables: Variables) =>
      records.edit((editor) => operation(editor, variables, toLocalDate(clock.getNow()))),
    onSuccess(changes) {
      if (undoMessage === undefined || changes.length === 0) return;
      showToast({
        message: undoMessage,
        action: { label: t('common.undo'), onPress: () => undoMutation.mutate(changes) },
      });
    },
  });
}
