import {
  findNextScheduledDate,
  getLatestSchedule,
  getVisibleHabitPhases,
  listWeekdays,
  matchesPhase,
  type CycleStatus,
  type Habit,
  type HabitDraft,
  type PhaseTimeline,
} from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTime, formatWeekday } from '../../i18n/formatters';
import { useProfile, useWeekStart } from '../useProfile';

export function joinDetails(details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function useScheduleText() {
  const { t } = useTranslation();
  const weekStart = useWeekStart();
  const { hideFertileDays } = useProfile();

  function formatSchedule({ weekdays, phases, steps, reminderTime }: HabitDraft): string {
    const phaseNames = getVisibleHabitPhases(phases, hideFertileDays).map((phase) =>
      t(`cycle.shortPhases.${phase}`),
    );
    const weekdayNames = listWeekdays(weekStart)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'short'));
    return joinDetails([
      phases.length > 0 && t('habits.phaseDays', { phases: phaseNames.join(', ') }),
      weekdays.length < 7 ? weekdayNames.join(', ') : phases.length === 0 && t('habits.everyDay'),
      steps.length > 0 && t('habits.stepCount', { count: steps.length }),
      reminderTime !== null && formatTime(reminderTime),
    ]);
  }

  /** Returns why the phase filter excludes today, or `null` when it does not. */
  function formatInactiveReason(habit: Habit, timeline: PhaseTimeline, { kind }: CycleStatus) {
    if (matchesPhase(getLatestSchedule(habit), timeline.todayNumber, timeline)) return null;
    if (kind !== 'predicted') return t(`habits.inactive.${kind}`);
    const nextDate = findNextScheduledDate(habit, timeline);
    return nextDate === null
      ? t('habits.inactive.noMatch')
      : t('habits.inactive.predicted', { date: formatDate(nextDate, 'dayMonth') });
  }

  return { formatSchedule, formatInactiveReason };
}
