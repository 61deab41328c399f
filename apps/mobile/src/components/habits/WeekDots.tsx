import { calculateCompletion, getWeekday, type HabitDay, type HabitDayState } from '@tidelle/core';
import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { formatWeekday } from '../../i18n/formatters';
import { Column, Icon, Row, Text } from '../common';
import { formatCompletion } from './formatCompletion';

const DOT_SIZE = 26;

interface WeekDotsProps {
  days: HabitDay[];
  color: string;
  todayNumber: number;
}

interface DayDotProps {
  state: HabitDayState;
  color: string;
  isToday: boolean;
}

function DayDot({ state, color, isToday }: DayDotProps) {
  const styles = useStyles();
  switch (state) {
    case 'done':
      return (
        <View style={[styles.dot, { backgroundColor: color }]}>
          <Icon name="checkmark" size={16} color="onBrand" />
        </View>
      );
    case 'partial':
      return (
        <View style={[styles.dot, styles.ring, { borderColor: color }]}>
          <View style={[styles.center, { backgroundColor: color }]} />
        </View>
      );
    case 'skipped':
      return (
        <View style={[styles.dot, styles.skipped]}>
          <Icon name="play-skip-forward" size={12} color="textMuted" />
        </View>
      );
    case 'unscheduled':
      return (
        <View style={styles.dot}>
          <Icon name="remove" size={13} color="textMuted" />
        </View>
      );
    default:
      return <View style={[styles.dot, styles.ring, isToday && { borderColor: color }]} />;
  }
}

export function WeekDots({ days, color, todayNumber }: WeekDotsProps) {
  return (
    <Row role="img" aria-label={formatCompletion(calculateCompletion(days))} justify="space-around">
      {days.map(({ dayNumber, state }) => {
        const isToday = dayNumber === todayNumber;
        return (
          <Column key={dayNumber} gap="xs" align="center">
            <Text
              variant="caption"
              weight={isToday ? 800 : 500}
              color={isToday ? 'text' : 'textMuted'}
            >
              {formatWeekday(getWeekday(dayNumber), 'narrow')}
            </Text>
            <DayDot state={state} color={color} isToday={isToday} />
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  ring: { borderWidth: 2, borderColor: colors.border },
  center: { width: 10, height: 10, borderRadius: RADIUS.pill },
  skipped: { backgroundColor: colors.surfaceMuted },
}));
