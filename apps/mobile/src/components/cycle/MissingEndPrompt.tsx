import {
  addDays,
  calculatePeriodLength,
  getDisplayedPeriodLength,
  isPeriodEndMissing,
  type LocalDate,
} from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalValue } from '../../database/localValues';
import { useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import { useLocalValue, useSaveLocalValue } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatters';
import { Banner, Button } from '../common';
import { PeriodDateSheet } from './PeriodDateSheet';

const DISMISSED_START_DATE: LocalValue<LocalDate | null> = {
  key: 'missingEndDismissedStartDate',
  defaultValue: null,
};

export function MissingEndPrompt() {
  const { t } = useTranslation();
  const today = useToday();
  const cycles = useMeasuredCycles();
  const dismissal = useLocalValue(DISMISSED_START_DATE);
  const dismissPrompt = useSaveLocalValue(DISMISSED_START_DATE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cycle = cycles.at(-1);
  if (
    !cycle ||
    !isPeriodEndMissing(cycle, today) ||
    dismissal.isPending ||
    dismissal.data === cycle.startDate
  )
    return null;

  const estimatedEndDate = addDays(
    cycle.startDate,
    getDisplayedPeriodLength(cycle, calculatePeriodLength(cycles)) - 1,
  );
  return (
    <Banner
      icon="water"
      tone="menstruation"
      title={t('cycle.missingEnd.title')}
      message={t('cycle.missingEnd.message', { date: formatDate(cycle.startDate, 'dayMonth') })}
    >
      <Button
        compact
        grow
        variant="secondary"
        label={t('cycle.missingEnd.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        compact
        grow
        variant="text"
        label={t('cycle.missingEnd.dismiss')}
        onPress={() => dismissPrompt.mutate(cycle.startDate)}
      />
      {isSheetOpen && (
        <PeriodDateSheet
          openStartDate={cycle.startDate}
          initialDate={estimatedEndDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Banner>
  );
}
