import { getCycleStatus } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resumePredictions } from '../../database/repositories/pauseRepository';
import { useCycleHistory, useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import { useDialog } from '../../hooks/useDialog';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatters';
import { Button } from '../common';
import { IdleRing } from './IdleRing';
import { PeriodDateSheet } from './PeriodDateSheet';

export function PausedOverview() {
  const { t } = useTranslation();
  const today = useToday();
  const history = useCycleHistory();
  const currentCycle = useMeasuredCycles().at(-1);
  const { requestChoice } = useDialog();
  const resumeMutation = useRecordMutation(resumePredictions, { undoMessage: t('pause.resumed') });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pausedSince } = history;
  if (pausedSince === null) return null;
  const newCycleStartDate =
    currentCycle && currentCycle.startDate > pausedSince ? currentCycle.startDate : null;

  async function handleResume() {
    const wouldBeLate = getCycleStatus({ ...history, pausedSince: null }, today).kind === 'late';
    const action = wouldBeLate
      ? await requestChoice({
          title: t('pause.outdated.title'),
          message: t('pause.outdated.message'),
          choices: [
            { label: t('pause.outdated.log'), value: 'log' },
            { label: t('pause.outdated.resume'), value: 'resume' },
          ],
        })
      : 'resume';
    if (action === 'log') setIsSheetOpen(true);
    if (action === 'resume') resumeMutation.mutate(newCycleStartDate);
  }

  return (
    <>
      <IdleRing
        tone="primary"
        icon="pause"
        title={t('pause.activeTitle')}
        message={t('pause.activeMessage', { date: formatDate(pausedSince, 'dayMonth') })}
      />
      <Button
        variant="secondary"
        icon="play"
        iconColor="primary"
        label={t('pause.resume')}
        onPress={() => void handleResume()}
      />
      {isSheetOpen && <PeriodDateSheet initialDate={today} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
