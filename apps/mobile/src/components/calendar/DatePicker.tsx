import { getMonthStart, type LocalDate, type Period } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatters';
import { Card } from '../common';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface DatePickerProps {
  selectedDate: LocalDate | null;
  /** Highlighted in addition to `selectedDate`. */
  period?: Period | null;
  onSelect: (date: LocalDate) => void;
}

/** Selects a period date. Future dates are disabled. */
export function DatePicker({ selectedDate, period, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(selectedDate ?? today));

  function renderDay(date: LocalDate) {
    const isInPeriod = period
      ? date >= period.startDate && date <= (period.endDate ?? period.startDate)
      : false;
    const isSelected = date === selectedDate || isInPeriod;
    const label = formatDate(date, 'weekdayDayMonth');
    return (
      <DayCell
        date={date}
        label={isSelected ? t('calendar.selectedDay', { date: label }) : label}
        mark={isSelected ? 'period' : undefined}
        isToday={date === today}
        disabled={date > today}
        onPress={onSelect}
      />
    );
  }

  return (
    <Card>
      <MonthGrid month={month} onMonthChange={setMonth} renderDay={renderDay} />
    </Card>
  );
}
