import { createDayNumberParser, toDayNumber, type DateRange } from '../dates/localDate';
import type { PhaseTimeline } from './phaseTimeline';
import { areStepsDone, matchesPhase, matchesWeekday, SKIP_CHECK_ID } from './schedule';
import type { CheckedDay, Habit, HabitSchedule } from './types';

/** `'partial'` and `'missed'` are past days; `'pending'` is today or a future day. */
export type HabitDayState = 'done' | 'partial' | 'missed' | 'pending' | 'skipped' | 'unscheduled';

export interface HabitDay {
  dayNumber: number;
  state: HabitDayState;
}

function getUnfinishedState(
  schedule: HabitSchedule,
  dayNumber: number,
  checkIds: readonly string[],
  timeline: PhaseTimeline,
): HabitDayState {
  if (!matchesPhase(schedule, dayNumber, timeline)) return 'unscheduled';
  if (checkIds.includes(SKIP_CHECK_ID)) return 'skipped';
  if (dayNumber >= timeline.todayNumber) return 'pending';
  if (schedule.phases.length > 0 && timeline.getPhaseDay(dayNumber)?.isRevised)
    return 'unscheduled';
  return schedule.steps.some((step) => checkIds.includes(step.id)) ? 'partial' : 'missed';
}

/** Returns the state of each day in `range`, oldest first. */
export function getHabitDays(
  { schedules }: Habit,
  checkedDays: readonly CheckedDay[],
  range: DateRange,
  timeline: PhaseTimeline,
): HabitDay[] {
  const firstDayNumber = toDayNumber(range.startDate);
  const lastDayNumber = toDayNumber(range.endDate);
  const checkIdsByOffset: string[][] = [];
  const parseDayNumber = createDayNumberParser();
  checkedDays.forEach(({ date, checkIds }) => {
    checkIdsByOffset[parseDayNumber(date) - firstDayNumber] = checkIds;
  });
  const days: HabitDay[] = [];

  function appendDays(schedule: HabitSchedule | undefined, endDayNumber: number) {
    // Day numbers that are equal modulo 7 have the same weekday.
    const weekdayMatches = Array.from(
      { length: 7 },
      (_value, remainder) => schedule && matchesWeekday(schedule, remainder),
    );
    for (let dayNumber = firstDayNumber + days.length; dayNumber <= endDayNumber; dayNumber += 1) {
      let state: HabitDayState = 'unscheduled';
      if (schedule && weekdayMatches[dayNumber % 7]) {
        const checkIds = checkIdsByOffset[dayNumber - firstDayNumber] ?? [];
        // A day can be checked only while it is scheduled, so it counts even if its phase changed.
        state = areStepsDone(schedule, checkIds)
          ? 'done'
          : getUnfinishedState(schedule, dayNumber, checkIds, timeline);
      }
      days.push({ dayNumber, state });
    }
  }

  schedules.forEach(({ effectiveFrom }, index) =>
    appendDays(schedules[index - 1], Math.min(toDayNumber(effectiveFrom) - 1, lastDayNumber)),
  );
  appendDays(schedules.at(-1), lastDayNumber);
  return days;
}

export function findDayState(days: readonly HabitDay[], dayNumber: number): HabitDayState {
  return days.findLast((day) => day.dayNumber === dayNumber)?.state ?? 'unscheduled';
}
