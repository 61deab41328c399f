import {
  addDays,
  calculateCompletion,
  getHabitStartDate,
  getWeekPage,
  toDayNumber,
  type Habit,
  type HabitDay,
  type LocalDate,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useWeekStart } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../i18n/formatters';
import { Card, Row, Text } from '../../common';
import { formatCompletion } from '../formatCompletion';
import { HeatMap } from './HeatMap';
import { HeatMapCell } from './HeatMapCell';
import { PagerHeader } from './PagerHeader';

const WEEK_COUNT = 14;
const LEGEND_STATES = ['done', 'partial', 'missed', 'skipped'] as const;

export interface HistoryCardProps {
  habit: Habit;
  days: HabitDay[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** Displays the page of weeks that contains `selectedDate`. */
export function HistoryCard({ habit, days, selectedDate, onSelectDate }: HistoryCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const page = getWeekPage(selectedDate, today, useWeekStart(), WEEK_COUNT);
  const firstDayNumber = toDayNumber(page.startDate);
  const lastDayNumber = toDayNumber(page.endDate);
  const pageDays = days.filter(
    ({ dayNumber }) => dayNumber >= firstDayNumber && dayNumber <= lastDayNumber,
  );
  const hasNext = page.endDate < today;
  const rangeText = hasNext
    ? t('common.range', {
        start: formatDate(page.startDate, 'shortDayMonth'),
        end: formatDate(page.endDate, 'shortDayMonthYear'),
      })
    : t('habits.detail.lastWeeks', { weekCount: WEEK_COUNT });

  return (
    <Card>
      <PagerHeader
        title={t('habits.detail.history')}
        detail={rangeText}
        previousLabel={t('habits.detail.earlierWeeks')}
        nextLabel={t('habits.detail.laterWeeks')}
        hasPrevious={page.startDate > getHabitStartDate(habit)}
        hasNext={hasNext}
        onPage={(offset) => onSelectDate(addDays(selectedDate, offset * WEEK_COUNT * 7))}
      />
      <HeatMap
        label={t('habits.labelledValue', {
          label: rangeText,
          value: formatCompletion(calculateCompletion(pageDays)),
        })}
        days={pageDays}
        color={habit.color}
        firstDayNumber={firstDayNumber}
        weekCount={WEEK_COUNT}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
      />
      <Row aria-hidden wrap style={styles.legend}>
        {LEGEND_STATES.map((state) => (
          <Row key={state} gap="xs">
            <View style={styles.swatch}>
              <HeatMapCell state={state} color={habit.color} />
            </View>
            <Text variant="micro" weight={500} color="textMuted">
              {t(`habits.states.${state}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.md, rowGap: SPACING.xs },
  swatch: { width: 14 },
});
