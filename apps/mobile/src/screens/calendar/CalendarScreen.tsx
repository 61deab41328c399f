import { useNavigation } from '@react-navigation/native';
import { getMonthStart, type LocalDate } from '@tidelle/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleCalendar } from '../../components/calendar/CycleCalendar';
import { TodaySummaryCard } from '../../components/calendar/TodaySummaryCard';
import { Disclaimer, IconButton, Screen, TabHeader } from '../../components/common';
import { PeriodButton } from '../../components/cycle/PeriodButton';
import { useToday } from '../../hooks/useToday';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Memoized because it does not depend on the displayed month. */
const TodaySection = memo(function TodaySection() {
  return (
    <>
      <TodaySummaryCard />
      <PeriodButton variant="primary" />
      <Disclaimer />
    </>
  );
});

export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useRuntime();
  const currentMonth = getMonthStart(useToday());
  const [selectedMonth, setSelectedMonth] = useState<LocalDate | null>(null);
  const month = selectedMonth ?? currentMonth;

  const header = (
    <TabHeader title={t('common.tabs.Calendar')}>
      {month !== currentMonth && (
        <IconButton
          icon="today-outline"
          color="primary"
          label={t('calendar.backToToday')}
          onPress={() => setSelectedMonth(null)}
        />
      )}
      <IconButton
        icon="list"
        label={t('cycle.history.title')}
        onPress={() => navigation.navigate('CycleHistory')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} onRefresh={() => sync.runSync()}>
      <CycleCalendar month={month} onMonthChange={setSelectedMonth} />
      <TodaySection />
    </Screen>
  );
}
