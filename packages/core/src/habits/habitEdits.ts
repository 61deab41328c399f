import type { LocalDate } from '../dates/localDate';
import { sanitizeText } from '../text/text';
import { getLatestSchedule, isHabitArchived } from './schedule';
import type { Habit, HabitSchedule } from './types';

export const MAX_HABIT_TEXT_LENGTH = 60;
export const MAX_HABIT_STEP_COUNT = 10;

const MAX_FREE_HABIT_COUNT = 3;

/** The fields of the Habit Editor. */
export type HabitDraft = Pick<Habit, 'name' | 'emoji' | 'color' | 'reminderTime'> &
  Pick<HabitSchedule, 'weekdays' | 'phases' | 'steps'>;

export function isFreeHabitLimitReached(habits: readonly Habit[]): boolean {
  return habits.filter((habit) => !isHabitArchived(habit)).length >= MAX_FREE_HABIT_COUNT;
}

export function toHabitDraft(habit: Habit): HabitDraft {
  const { name, emoji, color, reminderTime } = habit;
  const { weekdays, phases, steps } = getLatestSchedule(habit);
  return { name, emoji, color, reminderTime, weekdays, phases, steps };
}

function serializeRules({ weekdays, phases, steps, archived }: HabitSchedule): string {
  return JSON.stringify([weekdays, phases, steps.map(({ id, title }) => [id, title]), archived]);
}

/** Replaces the versions from `version.effectiveFrom` on. Earlier days keep theirs. */
function addScheduleVersion(schedules: HabitSchedule[], version: HabitSchedule): HabitSchedule[] {
  const earlierVersions = schedules.filter(
    ({ effectiveFrom }) => effectiveFrom < version.effectiveFrom,
  );
  const previous = earlierVersions.at(-1);
  const isUnchanged = previous && serializeRules(previous) === serializeRules(version);
  return isUnchanged ? earlierVersions : [...earlierVersions, version];
}

/** `habit.schedules` is empty for a new habit. */
export function applyHabitDraft(
  { id, createdAt, schedules }: Pick<Habit, 'id' | 'createdAt' | 'schedules'>,
  { name, emoji, color, reminderTime, weekdays, phases, steps }: HabitDraft,
  today: LocalDate,
): Habit {
  return {
    id,
    name: sanitizeText(name),
    emoji,
    color,
    reminderTime,
    createdAt,
    schedules: addScheduleVersion(schedules, {
      effectiveFrom: today,
      weekdays,
      phases,
      steps: steps.map((step) => ({ id: step.id, title: sanitizeText(step.title) })),
      archived: schedules.at(-1)?.archived ?? false,
    }),
  };
}

export function setHabitArchived(habit: Habit, archived: boolean, today: LocalDate): Habit {
  const version = { ...getLatestSchedule(habit), effectiveFrom: today, archived };
  return { ...habit, schedules: addScheduleVersion(habit.schedules, version) };
}
