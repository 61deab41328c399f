import { isPeriodOpen, type LocalDate } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import { useToday } from '../../hooks/useToday';
import { Button } from '../common';
import { PeriodDateSheet } from './PeriodDateSheet';

/** Ends the open period, or starts one when none is open. */
export function PeriodButton({
  variant,
  grow,
}: {
  variant: 'primary' | 'secondary';
  grow?: boolean;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const currentCycle = useMeasuredCycles().at(-1);
  const openStartDate =
    currentCycle && isPeriodOpen(currentCycle, today) ? currentCycle.startDate : undefined;
  // Captured on press, so a save or a sync cannot change the purpose of the open sheet.
  const [sheetProps, setSheetProps] = useState<{ openStartDate?: LocalDate } | null>(null);

  return (
    <>
      <Button
        variant={variant}
        grow={grow}
        icon="water"
        iconColor={variant === 'secondary' ? 'menstruation' : undefined}
        label={t(openStartDate ? 'cycle.periodEnded' : 'cycle.periodStarted')}
        onPress={() => setSheetProps({ openStartDate })}
      />
      {sheetProps && (
        <PeriodDateSheet {...sheetProps} initialDate={today} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}
