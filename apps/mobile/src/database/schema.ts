import type { AchievementPayload, HabitPayload, SyncEntity } from '@tidelle/api-client';
import type { DateRange, Flow, Mood, PauseReason } from '@tidelle/core';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const defineBoolean = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const defineJson = (name: string) => text(name, { mode: 'json' }).notNull();

export const profiles = sqliteTable('profiles', {
  id: text('id').primaryKey(),
  timeZone: text('time_zone').notNull(),
  typicalCycleLength: integer('typical_cycle_length'),
  pausedSince: text('paused_since'),
  pauseReason: text('pause_reason').$type<PauseReason>(),
  pastPauses: defineJson('past_pauses').$type<DateRange[]>(),
  disclaimerVersion: integer('disclaimer_version').notNull(),
  disclaimerAcceptedAt: text('disclaimer_accepted_at'),
  weekStart: integer('week_start'),
  hideFertileDays: defineBoolean('hide_fertile_days'),
  lateNoticeEnabled: defineBoolean('late_notice_enabled'),
  periodReminderDays: integer('period_reminder_days'),
  notificationDetailsEnabled: defineBoolean('notification_details_enabled'),
});

export const cycles = sqliteTable('cycles', {
  id: text('id').primaryKey(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date'),
  excluded: defineBoolean('excluded'),
  lengthConfirmed: defineBoolean('length_confirmed'),
  loggedOn: text('logged_on').notNull(),
});

export const dayEntries = sqliteTable('day_entries', {
  id: text('id').primaryKey(),
  date: text('date').notNull().unique(),
  flow: text('flow').$type<Flow>(),
  mood: text('mood').$type<Mood>(),
  symptoms: defineJson('symptoms').$type<string[]>(),
  note: text('note'),
});

export const habits = sqliteTable('habits', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  emoji: text('emoji').notNull(),
  color: text('color').notNull(),
  reminderTime: text('reminder_time'),
  createdAt: text('created_at').notNull(),
  schedules: defineJson('schedules').$type<HabitPayload['schedules']>(),
});

export const habitChecks = sqliteTable(
  'habit_checks',
  {
    id: text('id').primaryKey(),
    habitId: text('habit_id').notNull(),
    stepId: text('step_id').notNull(),
    date: text('date').notNull(),
    done: defineBoolean('done'),
  },
  (table) => [
    index('habit_checks_habit_date_index').on(table.habitId, table.date, table.stepId, table.done),
  ],
);

export const achievements = sqliteTable('achievements', {
  id: text('id').primaryKey(),
  code: text('code').notNull().$type<AchievementPayload['code']>(),
  earnedAt: text('earned_at').notNull(),
});

/** One row per synced record. A version without a row in its entity's table is a tombstone. */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    entity: text('entity').notNull().$type<SyncEntity>(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    mutationId: text('mutation_id').notNull(),
    status: text('status', { enum: ['pending', 'synced', 'rejected'] }).notNull(),
    rejectionCode: text('rejection_code'),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.id] }),
    index('record_versions_status_index').on(table.status),
  ],
);

/** Values that stay on this device: the owner, the sync cursor and caches of server data. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
