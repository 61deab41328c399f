import type { LocalDate } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePeriod } from '../../hooks/cycle/useSavePeriod';
import { useToday } from '../../hooks/useToday';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatDate } from '../../i18n/formatters';
import { DatePicker } from '../calendar/DatePicker';
import { Button, FieldError, Sheet } from '../common';

interface PeriodDateSheetProps {
  /** The start of the period to end. Omit it to start a period. */
  openStartDate?: LocalDate;
  initialDate: LocalDate;
  onClose: () => void;
}

export function PeriodDateSheet({ openStartDate, initialDate, onClose }: PeriodDateSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const savePeriod = useSavePeriod();
  const [date, setDate] = useState(initialDate);
  const textKey = openStartDate === undefined ? 'startSheet' : 'endSheet';
  const period =
    openStartDate === undefined
      ? { startDate: date, endDate: null }
      : { startDate: openStartDate, endDate: date };

  function handleSelect(selectedDate: LocalDate) {
    savePeriod.reset();
    setDate(selectedDate);
  }

  return (
    <Sheet title={t(`cycle.${textKey}.title`)} onClose={onClose}>
      <DatePicker selectedDate={date} period={period} onSelect={handleSelect} />
      <FieldError message={savePeriod.error && getErrorMessage(savePeriod.error)} />
      <Button
        icon="water"
        label={
          date === today
            ? t(`cycle.${textKey}.today`)
            : t(`cycle.${textKey}.date`, { date: formatDate(date, 'dayMonth') })
        }
        loading={savePeriod.isPending}
        onPress={() =>
          savePeriod.mutate({ period, previousStartDate: openStartDate }, { onSuccess: onClose })
        }
      />
    </Sheet>
  );
}
