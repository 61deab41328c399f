import type { CalendarMark, LocalDate } from '@tidelle/core';
import { memo } from 'react';
import { View } from 'react-native';

import { RADIUS, type ColorName } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Text, Touchable } from '../common';
import { DayShape } from './DayShape';

const TEXT_COLORS: Record<CalendarMark, ColorName> = {
  period: 'onPrimary',
  predicted: 'menstruation',
  fertile: 'fertile',
  ovulation: 'onPrimary',
  late: 'warning',
};

interface DayCellProps {
  date: LocalDate;
  label: string;
  mark: CalendarMark | undefined;
  isToday: boolean;
  hasEntry?: boolean;
  disabled?: boolean;
  onPress: (date: LocalDate, label: string) => void;
}

export const DayCell = memo(function DayCell({
  date,
  label,
  mark,
  isToday,
  hasEntry,
  disabled,
  onPress,
}: DayCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = mark ? TEXT_COLORS[mark] : 'text';
  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress(date, label)}
      style={styles.cell}
    >
      <DayShape mark={mark} size={40}>
        {isToday && <View style={[styles.todayRing, mark === 'ovulation' && styles.squareRing]} />}
        <Text weight={600} color={color} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(-2))}
        </Text>
        {hasEntry && <View style={[styles.entryDot, { backgroundColor: colors[color] }]} />}
      </DayShape>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: { alignSelf: 'stretch', height: 46, alignItems: 'center', justifyContent: 'center' },
  todayRing: {
    position: 'absolute',
    inset: -4,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
  squareRing: { borderRadius: 17 },
  entryDot: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: RADIUS.pill },
}));
