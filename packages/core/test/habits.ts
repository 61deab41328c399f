import {
  addDays,
  createPhaseTimeline,
  getHabitDays,
  getHabitStartDate,
  HABIT_CHECK_ID,
  listWeekdays,
  type CheckedDay,
  type Habit,
  type HabitDay,
  type HabitSchedule,
  type LocalDate,
} from '../src';
import { BASE_HISTORY } from './histories';

/** By default a daily habit without steps that starts on Monday 2026-11-02. */
export function buildHabit(schedule: Partial<HabitSchedule> = {}): Habit {
  return {
    id: 'habit-id',
    name: 'Stretch',
    emoji: '🧘',
    color: '#6C63FF',
    reminderTime: null,
    createdAt: '2026-11-02T08:00:00Z',
    schedules: [
      {
        effectiveFrom: '2026-11-02',
        weekdays: listWeekdays(0),
        phases: [],
        steps: [],
        archived: false,
        ...schedule,
      },
    ],
  };
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_value, index) => addDays(startDate, index));
}

export function buildChecks(dates: LocalDate[], checkIds = [HABIT_CHECK_ID]): CheckedDay[] {
  return dates.map((date) => ({ date, checkIds }));
}

/** Returns the days from the habit's creation through `today`. */
export function getDaysUntil(
  today: LocalDate,
  habit: Habit,
  checkedDays: CheckedDay[],
  history = BASE_HISTORY,
): HabitDay[] {
  const range = { startDate: getHabitStartDate(habit), endDate: today };
  return getHabitDays(habit, checkedDays, range, createPhaseTimeline(history, [], today));
}
