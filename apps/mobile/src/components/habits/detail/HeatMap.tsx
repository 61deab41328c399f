import {
  fromDayNumber,
  getWeekday,
  listWeekdays,
  toDayNumber,
  type HabitDay,
  type LocalDate,
} from '@tidelle/core';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatWeekday } from '../../../i18n/formatters';
import { playHaptic } from '../../../services/feedback/haptics';
import { Text } from '../../common';
import { HeatMapCell } from './HeatMapCell';

interface HeatMapProps {
  label: string;
  days: HabitDay[];
  color: string;
  /** The first day of the first week. */
  firstDayNumber: number;
  weekCount: number;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** One column per week. Cells are a shortcut: the day card's arrows are the accessible control. */
export function HeatMap({
  label,
  days,
  color,
  firstDayNumber,
  weekCount,
  selectedDate,
  onSelectDate,
}: HeatMapProps) {
  const states = new Map(days.map(({ dayNumber, state }) => [dayNumber, state]));
  const selectedDayNumber = toDayNumber(selectedDate);

  function selectDay(dayNumber: number) {
    playHaptic('selection');
    onSelectDate(fromDayNumber(dayNumber));
  }

  function renderCell(dayNumber: number) {
    return (
      <Pressable
        key={dayNumber}
        testID={`heat-map-cell-${dayNumber}`}
        tabIndex={-1}
        disabled={!states.has(dayNumber)}
        onPress={() => selectDay(dayNumber)}
        style={styles.cell}
      >
        <HeatMapCell
          state={states.get(dayNumber) ?? 'unscheduled'}
          color={color}
          selected={dayNumber === selectedDayNumber}
        />
      </Pressable>
    );
  }

  return (
    <View accessible role="img" aria-label={label}>
      {listWeekdays(getWeekday(firstDayNumber)).map((weekday, rowIndex) => (
        <View aria-hidden key={weekday} style={styles.row}>
          <Text
            variant="micro"
            color="textMuted"
            maxFontSizeMultiplier={1.1}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
          {Array.from({ length: weekCount }, (_value, weekIndex) =>
            renderCell(firstDayNumber + weekIndex * 7 + rowIndex),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { width: 16 },
  cell: { flex: 1, padding: 2 },
});
