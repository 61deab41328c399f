import {
  ACHIEVEMENT_CODES,
  ACHIEVEMENT_RULES,
  calculateBestStreak,
  calculateCompletion,
  getAchievementProgress,
  getHabitStartDate,
  isAchievementDue,
  normalizeCycles,
  toLocalDate,
  type AchievementMetric,
  type AchievementProgress,
  type HabitCheck,
  type LocalDate,
} from '@tidelle/core';
import { count } from 'drizzle-orm';

import type { Queries } from '../LocalDatabase';
import type { RecordEditor, RecordKey } from '../RecordEditor';
import { readPayloads } from '../recordTables';
import { dayEntries } from '../schema';
import { listCycles } from './cycleRepository';
import { parseCheckKey } from './habitCheckRepository';
import { listHabits } from './habitRepository';
import { readStreakDays, readStreaks } from './streakRepository';

type MetricReaders = Partial<Record<AchievementMetric, () => Promise<number>>>;

async function countDayEntries(queries: Queries): Promise<number> {
  const [row] = await queries.select({ rowCount: count() }).from(dayEntries);
  return row?.rowCount ?? 0;
}

async function countCycles(queries: Queries): Promise<number> {
  return normalizeCycles(await listCycles(queries)).length;
}

/** It reads every habit's history, which is short while the achievement is locked. */
async function countDoneDays(queries: Queries, today: LocalDate): Promise<number> {
  const habits = await listHabits(queries);
  const range = { startDate: habits.map(getHabitStartDate).sort()[0] ?? today, endDate: today };
  const daysByHabit = await readStreakDays(queries, habits, range, today);
  return calculateCompletion([...daysByHabit.values()].flat()).doneCount;
}

/** Checking a past day can complete a streak that is not the current one. */
async function readAffectedStreak(
  queries: Queries,
  changedDays: readonly Pick<HabitCheck, 'habitId' | 'date'>[],
  today: LocalDate,
): Promise<number> {
  const habitIds = new Set(changedDays.map(({ habitId }) => habitId));
  const habits = (await listHabits(queries)).filter(({ id }) => habitIds.has(id));
  const startDate = changedDays.reduce(
    (earliest, { date }) => (date < earliest ? date : earliest),
    today,
  );
  const daysByHabit = await readStreakDays(queries, habits, { startDate, endDate: today }, today);
  return Math.max(0, ...[...daysByHabit.values()].map(calculateBestStreak));
}

/** Reads a metric only for a locked achievement, and once. A metric without a reader is 0. */
async function readProgress(queries: Queries, readers: MetricReaders) {
  const achievements = await readPayloads(queries, 'achievement');
  const values: Partial<Record<AchievementMetric, number>> = {};
  const progress: AchievementProgress[] = [];
  for (const code of ACHIEVEMENT_CODES) {
    const { metric } = ACHIEVEMENT_RULES[code];
    const earnedAt = achievements.get(code)?.earnedAt ?? null;
    if (earnedAt === null) values[metric] ??= await readers[metric]?.();
    progress.push(getAchievementProgress(code, earnedAt, values[metric] ?? 0));
  }
  return progress;
}

/** Progress toward a streak is the longest current streak, because only that one can grow. */
export function listAchievementProgress(
  queries: Queries,
  today: LocalDate,
): Promise<AchievementProgress[]> {
  return readProgress(queries, {
    dayEntryCount: () => countDayEntries(queries),
    cycleCount: () => countCycles(queries),
    doneDayCount: () => countDoneDays(queries, today),
    streak: async () => Math.max(0, ...Object.values(await readStreaks(queries, today, today))),
  });
}

/** Saves the achievements that are due, evaluating only the metrics that `changedKeys` affect. */
export async function awardAchievements(
  editor: RecordEditor,
  changedKeys: readonly RecordKey[],
  now: Date,
): Promise<void> {
  const { queries } = editor;
  const today = toLocalDate(now);
  const entities = new Set(changedKeys.map(({ entity }) => entity));
  const changedDays = changedKeys.flatMap((key) =>
    key.entity === 'habit' ? { habitId: key.id, date: today } : (parseCheckKey(key) ?? []),
  );

  const readers: MetricReaders = {};
  if (entities.has('dayEntry')) readers.dayEntryCount = () => countDayEntries(queries);
  if (entities.has('cycle')) readers.cycleCount = () => countCycles(queries);
  if (changedDays.length > 0) {
    readers.doneDayCount = () => countDoneDays(queries, today);
    readers.streak = () => readAffectedStreak(queries, changedDays, today);
  }

  const dueAchievements = (await readProgress(queries, readers)).filter(isAchievementDue);
  await editor.saveRecords(
    'achievement',
    dueAchievements.map(({ code }) => ({ code, earnedAt: now.toISOString() })),
  );
}
