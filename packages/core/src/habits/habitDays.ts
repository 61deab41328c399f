import { indexByDayOffset, toDayNumber, type DateRange } from '../dates/localDate';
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

/** The index is a day number modulo 7, which determines the weekday. */
function listWeekdayMatches(schedule: HabitSchedule | undefined): boolean[] {
  if (!schedule) return [];
  return Array.from({ length: 7 }, (_value, remainder) => matchesWeekday(schedule, remainder));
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
  const checkedDaysByOffset = indexByDayOffset(checkedDays, firstDayNumber);
  const days = new Array<HabitDay>(Math.max(0, lastDayNumber - firstDayNumber + 1));
  let dayNumber = firstDayNumber;

  // Each pass covers the days before `schedules[index]` takes effect.
  for (let index = 0; index <= schedules.length; index += 1) {
    const schedule = schedules[index - 1];
    const nextSchedule = schedules[index];
    const endDayNumber = nextSchedule
      ? Math.min(toDayNumber(nextSchedule.effectiveFrom) - 1, lastDayNumber)
      : lastDayNumber;
    const weekdayMatches = listWeekdayMatches(schedule);
    for (; dayNumber <= endDayNumber; dayNumber += 1) {
      const offset = dayNumber - firstDayNumber;
      let state: HabitDayState = 'unscheduled';
      if (schedule && weekdayMatches[dayNumber % 7]) {
        const checkIds = checkedDaysByOffset[offset]?.checkIds ?? [];
        // A day can be checked only while it is scheduled, so it counts even if its phase changed.
        state = areStepsDone(schedule, checkIds)
          ? 'done'
          : getUnfinishedState(schedule, dayNumber, checkIds, timeline);
      }
      days[offset] = { dayNumber, state };
    }
  }
  return days;
}

export function findDayState(days: readonly HabitDay[], dayNumber: number): HabitDayState {
  return days.findLast((day) => day.dayNumber === dayNumber)?.state ?? 'unscheduled';
}
