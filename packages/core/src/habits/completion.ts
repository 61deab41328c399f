import type { LocalDate } from '../dates/localDate';
import { getCheckIds } from './checkedDays';
import type { HabitDay } from './habitDays';
import { HABIT_PHASES, toPhaseGroup, type HabitPhase } from './habitPhases';
import type { PhaseTimeline } from './phaseTimeline';
import { isHabitDone, SKIP_CHECK_ID } from './schedule';
import { breaksStreak } from './streaks';
import type { CheckedDaysByHabit, Habit } from './types';

/** Completion by phase is shown once the habit days cover this many cycles. */
export const MIN_HABIT_PATTERN_CYCLES = 3;

export interface Completion {
  doneCount: number;
  /** Excludes skipped days and an unfinished today. */
  scheduledCount: number;
  /** From 0 to 100, or `null` without a scheduled day. */
  percent: number | null;
}

function isCountedDay(day: HabitDay): boolean {
  return day.state === 'done' || breaksStreak(day);
}

/** `days` may belong to several habits. */
export function calculateCompletion(days: readonly HabitDay[]): Completion {
  const doneCount = days.filter(({ state }) => state === 'done').length;
  const scheduledCount = days.filter(isCountedDay).length;
  const percent = scheduledCount === 0 ? null : Math.round((100 * doneCount) / scheduledCount);
  return { doneCount, scheduledCount, percent };
}

/** Omits phases without a scheduled day. */
export function calculatePhaseCompletions(
  days: readonly HabitDay[],
  timeline: PhaseTimeline,
  hideFertileDays: boolean,
): (Completion & { phase: HabitPhase })[] {
  const daysByPhase = new Map<HabitPhase, HabitDay[]>(HABIT_PHASES.map((phase) => [phase, []]));
  for (const day of days.filter(isCountedDay)) {
    const phaseDay = timeline.getPhaseDay(day.dayNumber);
    if (phaseDay) daysByPhase.get(toPhaseGroup(phaseDay.phase, hideFertileDays))?.push(day);
  }
  return [...daysByPhase]
    .map(([phase, phaseDays]) => ({ phase, ...calculateCompletion(phaseDays) }))
    .filter(({ scheduledCount }) => scheduledCount > 0);
}

/** Counts the cycles that contain a done or missed day. */
export function countCyclesWithHabitDays(
  days: readonly HabitDay[],
  timeline: PhaseTimeline,
): number {
  const cycleStarts = days
    .filter(isCountedDay)
    .flatMap(({ dayNumber }) => timeline.getPhaseDay(dayNumber)?.cycleStartDayNumber ?? []);
  return new Set(cycleStarts).size;
}

/** Counts the done habits among `dueHabits` on `date`. A skipped habit is in neither count. */
export function calculateDayProgress(
  dueHabits: readonly Habit[],
  checkedDays: CheckedDaysByHabit,
  date: LocalDate,
) {
  let doneCount = 0;
  let totalCount = 0;
  for (const habit of dueHabits) {
    const checkIds = getCheckIds(checkedDays[habit.id] ?? [], date);
    const isDone = isHabitDone(habit, date, checkIds);
    if (isDone) doneCount += 1;
    if (isDone || !checkIds.includes(SKIP_CHECK_ID)) totalCount += 1;
  }
  return { doneCount, totalCount };
}
