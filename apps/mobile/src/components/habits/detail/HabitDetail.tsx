import {
  clampHabitDate,
  findDayState,
  getCheckIds,
  isHabitArchived,
  toDayNumber,
  toHabitDraft,
  type Habit,
  type LocalDate,
} from '@tidelle/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { useCycleStatus } from '../../../hooks/cycle/useCycleHistory';
import { useHabitHistory } from '../../../hooks/habits/useHabitHistory';
import { usePhaseTimeline } from '../../../hooks/habits/usePhaseTimeline';
import { useScheduleText } from '../../../hooks/habits/useScheduleText';
import { Banner, QueryView } from '../../common';
import { HabitHeading } from '../HabitHeading';
import { ArchivedBanner } from './ArchivedBanner';
import { HabitActions } from './HabitActions';
import { HabitCharts } from './HabitCharts';
import { HabitDayCard } from './HabitDayCard';
import { HabitStatistics } from './HabitStatistics';

interface HabitDetailProps {
  habit: Habit;
  /** Defaults to today. It is limited to the days from the habit's creation through today. */
  requestedDate: LocalDate | undefined;
  onSelectDate: (date: LocalDate) => void;
}

export function HabitDetail({ habit, requestedDate, onSelectDate }: HabitDetailProps) {
  const { t } = useTranslation();
  const timeline = usePhaseTimeline();
  const historyQuery = useHabitHistory(habit, timeline);
  // A check mark appears first, and the charts follow in a background render.
  const deferredDays = useDeferredValue(historyQuery.data?.days);
  const { formatSchedule, formatInactiveReason } = useScheduleText();
  const inactiveReason = formatInactiveReason(habit, timeline, useCycleStatus());
  const isArchived = isHabitArchived(habit);
  const date = clampHabitDate(habit, requestedDate ?? timeline.today, timeline.today);

  return (
    <>
      <HabitHeading large habit={habit} description={formatSchedule(toHabitDraft(habit))} />
      {isArchived && <ArchivedBanner habitId={habit.id} />}
      {!isArchived && inactiveReason !== null && (
        <Banner icon="moon" title={inactiveReason} message={t('habits.detail.inactiveMessage')} />
      )}
      <QueryView query={historyQuery} skeletonHeights={[76, 150, 240]}>
        {({ checkedDays, days }) => (
          <>
            <HabitStatistics days={days} />
            <HabitDayCard
              habit={habit}
              date={date}
              state={findDayState(days, toDayNumber(date))}
              checkIds={getCheckIds(checkedDays, date)}
              timeline={timeline}
              onSelectDate={onSelectDate}
            />
          </>
        )}
      </QueryView>
      {deferredDays && (
        <>
          <HabitCharts
            habit={habit}
            days={deferredDays}
            timeline={timeline}
            selectedDate={date}
            onSelectDate={onSelectDate}
          />
          <HabitActions habit={habit} />
        </>
      )}
    </>
  );
}
