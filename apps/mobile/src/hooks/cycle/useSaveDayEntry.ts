import { useMutation } from '@tanstack/react-query';
import { getFlowPrompt, type DayEntry, type FlowPrompt } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { saveDayEntry } from '../../database/repositories/dayEntryRepository';
import { formatDate } from '../../i18n/formatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../../services/feedback/toast';
import { useDialog } from '../useDialog';
import { useCycleHistory } from './useCycleHistory';
import { useSavePeriod } from './useSavePeriod';

/** Saves an entry, then offers to start or extend a period when its flow lies outside one. */
export function useSaveDayEntry(storedEntry: DayEntry) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const { requestChoice } = useDialog();
  const { cycles } = useCycleHistory();
  const savePeriodMutation = useSavePeriod();

  function confirmPeriodChange({ kind }: FlowPrompt, { date, flow }: DayEntry) {
    const acceptChoice = { label: t(`dayLog.prompt.${kind}.accept`), value: true };
    return requestChoice({
      title: t(`dayLog.prompt.${kind}.title`),
      message: t(`dayLog.prompt.${kind}.message`, { date: formatDate(date, 'dayMonth') }),
      choices:
        flow === 'spotting'
          ? [{ label: t('dayLog.prompt.spotting'), value: false }, acceptChoice]
          : [acceptChoice, { label: t('dayLog.prompt.decline'), value: false }],
    });
  }

  return useMutation({
    async mutationFn(entry: DayEntry) {
      const changes = await records.edit((editor) => saveDayEntry(editor, entry), {
        waitsForListeners: false,
      });
      const prompt =
        entry.flow === storedEntry.flow ? null : getFlowPrompt(cycles, entry.date, entry.flow);
      if (prompt && (await confirmPeriodChange(prompt, entry)))
        await savePeriodMutation.mutateAsync(prompt);
      else if (changes.length > 0) showToast({ message: t('dayLog.saved') });
    },
  });
}
