import { addMonths, listWeekdays, type LocalDate } from '@tidelle/core';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

export function MonthGrid({ month, onMonthChange, renderDay }: MonthGridProps) {
  const { t } = useTranslation();
  const weekStart = useWeekStart();
  const weekdays = listWeekdays(weekStart);

  return (
    <Column style={styles.container}>
      <Row justify="space-between">
        <IconButton
          plain
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text role="heading" variant="heading" align="center">
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          plain
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden testID="weekday-labels" style={styles.weekdays}>
        {weekdays.map((weekday) => (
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
      <RenderDayContext value={renderDay}>
        {/* Swiping requires the library's header, so it stays mounted and hidden. */}
        <Calendar
          enableSwipeMonths
          hideExtraDays
          hideArrows
          hideDayNames
          initialDate={month}
          firstDay={weekStart}
          theme={CALENDAR_THEME}
          headerStyle={styles.hidden}
          dayComponent={DaySlot}
          onPressArrowLeft={() => onMonthChange(addMonths(month, -1))}
          onPressArrowRight={() => onMonthChange(addMonths(month, 1))}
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
