import { useNavigation } from '@react-navigation/native';
import { buildCalendarMarks, toDayNumber, type LocalDate } from '@tidelle/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCycleHistory } from '../../hooks/cycle/useCycleHistory';
import { useEntryDates } from '../../hooks/cycle/useDayEntries';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatters';
import { showToast } from '../../services/feedback/toast';
import { Card } from '../common';
import { CalendarLegend } from './CalendarLegend';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface CycleCalendarProps {
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
}

export function CycleCalendar({ month, onMonthChange }: CycleCalendarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const history = useCycleHistory();
  const { hideFertileDays } = useProfile();
  const marks = useMemo(
    () => buildCalendarMarks(history, today, hideFertileDays),
    [history, today, hideFertileDays],
  );
  const { data: entryDates } = useEntryDates();

  const handleDayPress = useCallback(
    (date: LocalDate, description: string) => {
      if (date <= today) navigation.navigate('DayLog', { date });
      else showToast({ kind: 'info', message: t('calendar.futureDay', { description }) });
    },
    [navigation, t, today],
  );

  function renderDay(date: LocalDate) {
    const mark = marks.get(toDayNumber(date));
    const hasEntry = entryDates?.has(date);
    const label = [
      formatDate(date, 'weekdayDayMonth'),
      date === today && t('calendar.isToday'),
      mark && t(`calendar.marks.${mark}`),
      hasEntry && t('calendar.hasEntry'),
    ]
      .filter(Boolean)
      .join(', ');
    return (
      <DayCell
        date={date}
        label={label}
        mark={mark}
        isToday={date === today}
        hasEntry={hasEntry}
        onPress={handleDayPress}
      />
    );
  }

  return (
    <Card>
      <MonthGrid month={month} onMonthChange={onMonthChange} renderDay={renderDay} />
      <CalendarLegend marks={marks} />
    </Card>
  );
}
