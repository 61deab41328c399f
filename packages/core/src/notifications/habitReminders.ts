import { addDays, getWeekday, toDayNumber, toInstant } from '../dates/localDate';
import {
  getLatestSchedule,
  isHabitArchived,
  isHabitDone,
  isHabitScheduled,
  SKIP_CHECK_ID,
  type Habit,
  type PhaseTimeline,
} from '../habits';
import { calculateSum } from '../statistics/statistics';
import type { NotificationTrigger, PlannedNotification } from './types';

/** iOS keeps 64 pending notifications; the remainder is reserved for cycle notifications. */
const MAX_REMINDER_COUNT = 60;
/** Dated reminders cover today and this many following days. */
const DATED_REMINDER_DAYS = 56;
const DAYS_PER_WEEK = 7;

export interface HabitReminderInput {
  habits: readonly Habit[];
  /** Today's check ids by habit id. */
  todayCheckIds: Record<string, string[]>;
  now: Date;
}

function listDatedTriggers(habit: Habit, time: string, timeline: PhaseTimeline) {
  return Array.from({ length: DATED_REMINDER_DAYS + 1 }, (_value, offset) =>
    addDays(timeline.today, offset),
  )
    .filter((date) => isHabitScheduled(habit, date, timeline))
    .map((date) => ({ kind: 'date', date, time }) as const);
}

/**
 * Returns the habit's triggers, soonest first. A repeating trigger cannot skip one occurrence, so
 * for a habit that is finished today, `preferredTriggers` replaces today's weekday with dates.
 */
function planTriggers(
  habit: Habit,
  time: string,
  { todayCheckIds, now }: HabitReminderInput,
  timeline: PhaseTimeline,
): { triggers: NotificationTrigger[]; preferredTriggers?: NotificationTrigger[] } {
  const { today } = timeline;
  const { phases, weekdays } = getLatestSchedule(habit);
  const checkIds = todayCheckIds[habit.id] ?? [];
  const isFinishedToday = checkIds.includes(SKIP_CHECK_ID) || isHabitDone(habit, today, checkIds);
  const isPendingToday = toInstant(today, time) > now;
  if (phases.length > 0) {
    return {
      triggers: listDatedTriggers(habit, time, timeline).filter(
        ({ date }) => date !== today || (isPendingToday && !isFinishedToday),
      ),
    };
  }

  const todayWeekday = getWeekday(toDayNumber(today));
  const firstWeekday = isPendingToday ? todayWeekday : todayWeekday + 1;
  const weeklyTriggers = Array.from(
    { length: DAYS_PER_WEEK },
    (_value, offset) => (firstWeekday + offset) % DAYS_PER_WEEK,
  )
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => ({ kind: 'weekly', weekday, time }) as const);
  const triggers =
    weeklyTriggers.length === DAYS_PER_WEEK ? [{ kind: 'daily', time } as const] : weeklyTriggers;
  if (!isFinishedToday || !isPendingToday) return { triggers };

  const laterTriggers = listDatedTriggers(habit, time, timeline).filter(
    ({ date }) => date !== today && getWeekday(toDayNumber(date)) === todayWeekday,
  );
  return {
    triggers,
    preferredTriggers: [
      ...weeklyTriggers.filter(({ weekday }) => weekday !== todayWeekday),
      ...laterTriggers,
    ],
  };
}

export function planHabitReminders(
  input: HabitReminderInput,
  timeline: PhaseTimeline,
): PlannedNotification[] {
  const plans = input.habits.flatMap((habit) =>
    habit.reminderTime === null || isHabitArchived(habit)
      ? []
      : [{ habit, ...planTriggers(habit, habit.reminderTime, input, timeline) }],
  );

  let availableCount =
    MAX_REMINDER_COUNT - calculateSum(plans.map(({ triggers }) => triggers.length));
  for (const plan of plans) {
    const { triggers, preferredTriggers = triggers } = plan;
    const additionalCount = preferredTriggers.length - triggers.length;
    if (additionalCount > availableCount) continue;
    availableCount -= additionalCount;
    plan.triggers = preferredTriggers;
  }

  // Ordering by index before truncation keeps the soonest reminders of every habit.
  return plans
    .flatMap(({ habit, triggers }) => triggers.map((trigger, index) => ({ habit, trigger, index })))
    .sort((left, right) => left.index - right.index)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ habit, trigger }) => ({
      kind: 'habit',
      habitId: habit.id,
      name: habit.name,
      emoji: habit.emoji,
      trigger,
    }));
}
