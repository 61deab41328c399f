import type { Phase } from '../cycles';
import { addDays, getWeekday, toDayNumber, type LocalDate } from '../dates/localDate';
import type { PhaseTimeline } from './phaseTimeline';
import type { Habit, HabitSchedule } from './types';

/** The check id of a habit without steps. */
export const HABIT_CHECK_ID = 'habit';
/** The check id that marks a day as skipped. */
export const SKIP_CHECK_ID = 'skip';

const LOOKAHEAD_DAYS = 180;
const ENCLOSING_PHASES: Partial<Record<Phase, Phase>> = { ovulation: 'fertile', pms: 'luteal' };

/** Returns `undefined` for a `date` before the habit's creation. */
export function getScheduleOnDate(habit: Habit, date: LocalDate): HabitSchedule | undefined {
  return habit.schedules.findLast((schedule) => schedule.effectiveFrom <= date);
}

export function getLatestSchedule(habit: Habit): HabitSchedule {
  const schedule = habit.schedules.at(-1);
  if (!schedule) throw new Error(`schedules of habit ${habit.id} is empty`);
  return schedule;
}

export function getHabitStartDate(habit: Habit): LocalDate {
  return (habit.schedules[0] ?? getLatestSchedule(habit)).effectiveFrom;
}

export function isHabitArchived(habit: Habit): boolean {
  return getLatestSchedule(habit).archived;
}

export function matchesWeekday(schedule: HabitSchedule, dayNumber: number): boolean {
  return !schedule.archived && schedule.weekdays.includes(getWeekday(dayNumber));
}

export function matchesPhase(
  { phases }: HabitSchedule,
  dayNumber: number,
  timeline: PhaseTimeline,
): boolean {
  if (phases.length === 0) return true;
  const phase = timeline.getPhaseDay(dayNumber)?.phase;
  if (phase === undefined) return false;
  return phases.includes(phase) || phases.includes(ENCLOSING_PHASES[phase] ?? phase);
}

/** Applies creation, archiving, weekdays and the phase filter. `date` may be in the future. */
export function isHabitScheduled(habit: Habit, date: LocalDate, timeline: PhaseTimeline): boolean {
  const schedule = getScheduleOnDate(habit, date);
  if (!schedule) return false;
  const dayNumber = toDayNumber(date);
  return matchesWeekday(schedule, dayNumber) && matchesPhase(schedule, dayNumber, timeline);
}

/** Returns the first scheduled date after today, or `null` for none within `LOOKAHEAD_DAYS`. */
export function findNextScheduledDate(habit: Habit, timeline: PhaseTimeline): LocalDate | null {
  for (let dayOffset = 1; dayOffset <= LOOKAHEAD_DAYS; dayOffset += 1) {
    const date = addDays(timeline.today, dayOffset);
    if (isHabitScheduled(habit, date, timeline)) return date;
  }
  return null;
}

export function areStepsDone({ steps }: HabitSchedule, checkIds: readonly string[]): boolean {
  if (steps.length === 0) return checkIds.includes(HABIT_CHECK_ID);
  return steps.every((step) => checkIds.includes(step.id));
}

/** `checkIds` are the habit's checks on `date`. */
export function isHabitDone(habit: Habit, date: LocalDate, checkIds: readonly string[]): boolean {
  const schedule = getScheduleOnDate(habit, date);
  return schedule !== undefined && areStepsDone(schedule, checkIds);
}
