import { getCycleDay } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { QueryFallback, Screen, ScreenHeader } from '../../components/common';
import { DayLogForm } from '../../components/dayLog/DayLogForm';
import { useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import { useDayEntries, useRankedSymptoms } from '../../hooks/cycle/useDayEntries';
import { useProfile } from '../../hooks/useProfile';
import { formatDate } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/RootStack';

export function DayLogScreen({ route }: ScreenProps<'DayLog'>) {
  const { t } = useTranslation();
  const { date } = route.params;
  const entriesQuery = useDayEntries({ startDate: date, endDate: date });
  const symptomsQuery = useRankedSymptoms();
  const cycle = useMeasuredCycles().findLast(({ startDate }) => startDate <= date);
  const isPaused = useProfile().pausedSince !== null;
  const subtitle =
    cycle && !isPaused
      ? t('cycle.cycleDay', { day: getCycleDay(cycle.startDate, date) })
      : undefined;
  const header = (
    <ScreenHeader leading="close" title={formatDate(date, 'weekdayDayMonth')} subtitle={subtitle} />
  );

  if (!entriesQuery.data || !symptomsQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={entriesQuery.data ? symptomsQuery : entriesQuery}
          skeletonHeights={[96, 180, 160, 120]}
        />
      </Screen>
    );
  }
  const entry = entriesQuery.data[0] ?? { date, flow: null, mood: null, symptoms: [], note: null };
  return <DayLogForm header={header} entry={entry} rankedSymptoms={symptomsQuery.data} />;
}
