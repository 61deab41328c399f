import { randomUUID } from 'node:crypto';
import {
  addDays,
  HABIT_CHECK_ID,
  listWeekdays,
  type Habit,
  type HabitCheck,
  type HabitSchedule,
  type LocalDate,
} from '@tidelle/core';

import type { RecordEditor } from '../src/database/RecordEditor';

const DAILY_SCHEDULE: HabitSchedule = {
  effectiveFrom: '2026-11-02',
  weekdays: listWeekdays(0),
  phases: [],
  steps: [],
  archived: false,
};

export const STRETCH_STEPS = ['Neck', 'Hips'].map((title) => ({ id: randomUUID(), title }));

export function createHabit(name: string, schedule: Partial<HabitSchedule> = {}): Habit {
  const schedules = [{ ...DAILY_SCHEDULE, ...schedule }];
  const createdAt = '2026-11-02T08:00:00Z';
  return {
    id: randomUUID(),
    name,
    emoji: '🌱',
    color: '#6C63FF',
    reminderTime: null,
    createdAt,
    schedules,
  };
}

/** Completes `habit`, which has no steps, on `dayCount` consecutive days. */
export function createChecks(habit: Habit, startDate: LocalDate, dayCount: number): HabitCheck[] {
  return Array.from({ length: dayCount }, (_value, index) => ({
    habitId: habit.id,
    stepId: HABIT_CHECK_ID,
    date: addDays(startDate, index),
    done: true,
  }));
}

/** Returns a `seedRecords` option. */
export function seedHabits(habits: Habit[], checks: HabitCheck[] = []) {
  return async (editor: RecordEditor) => {
    await editor.saveRecords('habit', habits);
    await editor.saveRecords('habitCheck', checks);
  };
}
