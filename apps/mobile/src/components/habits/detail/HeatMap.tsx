import {
  fromDayNumber,
  getWeekday,
  listWeekdays,
  toDayNumber,
  type HabitDay,
  type LocalDate,
} from '@tidelle/core';
import { memo } from 'react';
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

interface DayButtonProps extends Pick<HeatMapProps, 'color' | 'onSelectDate'> {
  dayNumber: number;
  /** `undefined` before the habit's creation and after today. */
  state: HabitDay['state'] | undefined;
  selected: boolean;
}

const DayButton = memo(function DayButton({
  dayNumber,
  state,
  color,
  selected,
  onSelectDate,
}: DayButtonProps) {
  function handlePress() {
    playHaptic('selection');
    onSelectDate(fromDayNumber(dayNumber));
  }

  return (
    <Pressable
      testID={`heat-map-cell-${dayNumber}`}
      tabIndex={-1}
      disabled={state === undefined}
      onPress={handlePress}
      style={styles.cell}
    >
      <HeatMapCell state={state ?? 'unscheduled'} color={color} selected={selected} />
    </Pressable>
  );
});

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

  function renderCell(dayNumber: number) {
    return (
      <DayButton
        key={dayNumber}
        dayNumber={dayNumber}
        state={states.get(dayNumber)}
        color={color}
        selected={dayNumber === selectedDayNumber}
        onSelectDate={onSelectDate}
      />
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
