import { useMutation } from '@tanstack/react-query';
import type { LocalDate } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { savePeriod, type PeriodEdit } from '../../database/repositories/cycleRepository';
import { resumePredictions } from '../../database/repositories/pauseRepository';
import { playHaptic } from '../../services/feedback/haptics';
import { useDialog } from '../useDialog';
import { useRecordMutation } from '../useRecordMutation';
import { useCycleHistory } from './useCycleHistory';

/** Saves a period with Undo. A newest start during a pause offers to resume predictions. */
export function useSavePeriod() {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { cycles, pausedSince } = useCycleHistory();
  const saveMutation = useRecordMutation(savePeriod, {
    undoMessage: t('cycle.periodSaved'),
    hasInlineError: true,
  });
  const resumeMutation = useRecordMutation(resumePredictions, { undoMessage: t('pause.resumed') });

  async function offerResume(startDate: LocalDate) {
    const isConfirmed = await requestConfirmation({
      title: t('pause.resumeOffer.title'),
      message: t('pause.resumeOffer.message'),
      confirmLabel: t('pause.resumeOffer.confirm'),
      cancelLabel: t('pause.resumeOffer.cancel'),
    });
    if (isConfirmed) resumeMutation.mutate(startDate);
  }

  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(edit: PeriodEdit) {
      const { startDate } = edit.period;
      const isNewestStart =
        edit.previousStartDate === undefined &&
        cycles.every((cycle) => cycle.startDate < startDate);
      await saveMutation.mutateAsync(edit);
      playHaptic('success');
      if (pausedSince !== null && isNewestStart) void offerResume(startDate);
    },
  });
}
