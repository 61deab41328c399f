import {
  ACHIEVEMENT_CODES,
  ACHIEVEMENT_RULES,
  calculateBestStreak,
  calculateCompletion,
  getAchievementProgress,
  getHabitDays,
  getHabitStartDate,
  isAchievementDue,
  normalizeCycles,
  toLocalDate,
  type AchievementMetric,
  type AchievementProgress,
  type HabitDay,
  type LocalDate,
} from '@tidelle/core';
import { count } from 'drizzle-orm';

import type { Queries } from '../LocalDatabase';
import type { RecordEditor, RecordKey } from '../RecordEditor';
import { readPayloads } from '../recordTables';
import { dayEntries } from '../schema';
import { listCycles } from './cycleRepository';
import { parseCheckKey, readCheckedDays } from './habitCheckRepository';
import { listHabits, readPhaseTimeline } from './habitRepository';
import { readStreaks } from './streakRepository';

type MetricReaders = Partial<Record<AchievementMetric, () => Promise<number>>>;

async function countDayEntries(queries: Queries): Promise<number> {
  const [row] = await queries.select({ rowCount: count() }).from(dayEntries);
  return row?.rowCount ?? 0;
}

async function countCycles(queries: Queries): Promise<number> {
  return normalizeCycles(await listCycles(queries)).length;
}

/** Returns all days of each habit in `habitIds`, or of every habit when it is omitted. */
async function readHistories(queries: Queries, today: LocalDate, habitIds?: Set<string>) {
  const habits = (await listHabits(queries)).filter(({ id }) => habitIds?.has(id) ?? true);
  const timeline = await readPhaseTimeline(queries, today);
  const histories: HabitDay[][] = [];
  for (const habit of habits) {
    const range = { startDate: getHabitStartDate(habit), endDate: today };
    const checkedDays = await readCheckedDays(queries, range, [habit.id]);
    histories.push(getHabitDays(habit, checkedDays[habit.id] ?? [], range, timeline));
  }
  return histories;
}

async function countDoneDays(queries: Queries, today: LocalDate): Promise<number> {
  return calculateCompletion((await readHistories(queries, today)).flat()).doneCount;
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
  const habitIds = new Set(
    changedKeys.flatMap((key) =>
      key.entity === 'habit' ? key.id : (parseCheckKey(key)?.habitId ?? []),
    ),
  );

  const readers: MetricReaders = {};
  if (entities.has('dayEntry')) readers.dayEntryCount = () => countDayEntries(queries);
  if (entities.has('cycle')) readers.cycleCount = () => countCycles(queries);
  if (habitIds.size > 0) {
    readers.doneDayCount = () => countDoneDays(queries, today);
    // Checking a past day can complete a streak that is not the current one.
    readers.streak = async () =>
      Math.max(0, ...(await readHistories(queries, today, habitIds)).map(calculateBestStreak));
  }

  const dueAchievements = (await readProgress(queries, readers)).filter(isAchievementDue);
  await editor.saveRecords(
    'achievement',
    dueAchievements.map(({ code }) => ({ code, earnedAt: now.toISOString() })),
  );
}
