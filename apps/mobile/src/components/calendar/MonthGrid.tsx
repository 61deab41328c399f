import { addMonths, listWeekdays, type LocalDate } from '@tidelle/core';
import { createContext, memo, use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { SPACING } from '../../constants/theme';
import { useWeekStart } from '../../hooks/useProfile';
import { formatDate, formatWeekday } from '../../i18n/formatters';
import { Column, IconButton, Row, Text } from '../common';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface MonthGridProps {
  /** The first day of the displayed month. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  renderDay: (date: LocalDate) => ReactNode;
}

// The library memoizes day components by their props, so day content is passed through context.
const RenderDayContext = createContext<MonthGridProps['renderDay']>(() => null);

function DaySlot({ date }: { date?: DateData }) {
  const renderDay = use(RenderDayContext);
  return date && renderDay(date.dateString);
}

const WeekdayLabels = memo(function WeekdayLabels({ weekStart }: { weekStart: number }) {
  return (
    <Row aria-hidden testID="weekday-labels" style={styles.weekdays}>
      {listWeekdays(weekStart).map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          weight={600}
          color="textMuted"
          align="center"
          style={styles.weekday}
        >
          {formatWeekday(weekday, 'narrow')}
        </Text>
      ))}
    </Row>
  );
});

export function MonthGrid({ month, onMonthChange, renderDay }: MonthGridProps) {
  const { t } = useTranslation();
  const weekStart = useWeekStart();
  const announcedMonth = useRef(month);
  const changeMonth = (offset: -1 | 1) => onMonthChange(addMonths(month, offset));

  // The parent can also change the month. Unlike useAnnouncement, this is silent on mount.
  useEffect(() => {
    if (month === announcedMonth.current) return;
    announcedMonth.current = month;
    AccessibilityInfo.announceForAccessibility(formatDate(month, 'monthYear'));
  }, [month]);

  return (
    <Column style={styles.container}>
      <Row justify="space-between">
        <IconButton
          plain
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <Text role="heading" variant="heading" align="center">
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          plain
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <WeekdayLabels weekStart={weekStart} />
      <RenderDayContext value={renderDay}>
        {/* Swiping requires the library's header, so it stays mounted and hidden. */}
        <Calendar
          // The library follows a changed month in an effect, after rendering the previous one again.
          key={month}
          enableSwipeMonths
          hideExtraDays
          hideArrows
          hideDayNames
          current={month}
          firstDay={weekStart}
          theme={CALENDAR_THEME}
          headerStyle={styles.hidden}
          dayComponent={DaySlot}
          onPressArrowLeft={() => changeMonth(-1)}
          onPressArrowRight={() => changeMonth(1)}
        />
      </RenderDayContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  weekdays: { gap: 0, paddingHorizontal: 5, paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
  hidden: { display: 'none' },
});
