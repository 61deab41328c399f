import type { Phase } from '../cycles';
import type { LocalDate } from '../dates/localDate';

export interface HabitStep {
  id: string;
  title: string;
}

/** One version of a habit's schedule. It applies until the next version's `effectiveFrom`. */
export interface HabitSchedule {
  effectiveFrom: LocalDate;
  /** 0 is Sunday. */
  weekdays: number[];
  /** Empty when the habit has no phase filter. */
  phases: Phase[];
  steps: HabitStep[];
  archived: boolean;
}

export interface Habit {
  id: string;
  name: string;
  emoji: string;
  /** `#RRGGBB`. */
  color: string;
  /** `HH:mm` in the device's time zone. */
  reminderTime: string | null;
  createdAt: string;
  /** Oldest first, and never empty. */
  schedules: HabitSchedule[];
}

/** The checks of one habit on one date. */
export interface CheckedDay {
  date: LocalDate;
  /** Step ids, `HABIT_CHECK_ID` and `SKIP_CHECK_ID`. */
  checkIds: string[];
}

/** A habit without checks has no key. */
export type CheckedDaysByHabit = Record<string, CheckedDay[]>;

export interface HabitCheck {
  habitId: string;
  /** A step id, `HABIT_CHECK_ID` or `SKIP_CHECK_ID`. */
  stepId: string;
  date: LocalDate;
  done: boolean;
}
