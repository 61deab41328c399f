// These schemas mirror the server's payload validation (api/spec/syncPayloads.yaml).
import { z } from 'zod';

import { MAX_TYPICAL_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '../cycles';
import {
  FLOWS,
  MAX_NOTE_LENGTH,
  MAX_SYMPTOM_COUNT,
  MAX_SYMPTOM_LENGTH,
  MOODS,
} from '../dayEntries/dayEntry';
import {
  ACHIEVEMENT_CODES,
  HABIT_CHECK_ID,
  MAX_HABIT_STEP_COUNT,
  MAX_HABIT_TEXT_LENGTH,
  SKIP_CHECK_ID,
} from '../habits';
import { PAUSE_REASONS } from '../profile/profile';
import { countCodePoints } from '../text/text';

const dateSchema = z.iso.date();
// RFC 3339 requires seconds.
const instantSchema = z.iso.datetime({ offset: true }).regex(/T\d\d:\d\d:\d\d/);
// The server derives record ids from the lowercase form.
const uuidSchema = z.guid().lowercase();
const weekdaySchema = z.int().min(0).max(6);
const phaseSchema = z.enum(['menstruation', 'follicular', 'fertile', 'ovulation', 'luteal', 'pms']);

function createTextSchema(maxLength: number) {
  return z.string().refine((text) => !text.includes('\0') && countCodePoints(text) <= maxLength);
}

export const profileSchema = z.object({
  timeZone: createTextSchema(64).min(1),
  typicalCycleLength: z.int().min(MIN_CYCLE_LENGTH).max(MAX_TYPICAL_CYCLE_LENGTH).nullable(),
  pausedSince: dateSchema.nullable(),
  pauseReason: z.enum(PAUSE_REASONS).nullable(),
  pastPauses: z.array(z.object({ startDate: dateSchema, endDate: dateSchema })).max(500),
  disclaimerVersion: z.int(),
  disclaimerAcceptedAt: instantSchema.nullable(),
  weekStart: weekdaySchema.nullable(),
  hideFertileDays: z.boolean(),
  lateNoticeEnabled: z.boolean(),
  periodReminderDays: z.int().min(1).max(5).nullable(),
  notificationDetailsEnabled: z.boolean(),
});

export const cycleSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    excluded: z.boolean(),
    lengthConfirmed: z.boolean(),
    loggedOn: dateSchema,
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate);

export const dayEntrySchema = z.object({
  date: dateSchema,
  flow: z.enum(FLOWS).nullable(),
  mood: z.enum(MOODS).nullable(),
  symptoms: z.array(createTextSchema(MAX_SYMPTOM_LENGTH).min(1)).max(MAX_SYMPTOM_COUNT),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
});

const habitTextSchema = createTextSchema(MAX_HABIT_TEXT_LENGTH).min(1);

const scheduleSchema = z.object({
  effectiveFrom: dateSchema,
  weekdays: z.array(weekdaySchema).min(1).max(7),
  phases: z.array(phaseSchema).max(6),
  steps: z.array(z.object({ id: uuidSchema, title: habitTextSchema })).max(MAX_HABIT_STEP_COUNT),
  archived: z.boolean(),
});

export const habitSchema = z.object({
  id: uuidSchema,
  name: habitTextSchema,
  emoji: createTextSchema(16).min(1),
  color: z.string().regex(/^#[\da-f]{6}$/i),
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  createdAt: instantSchema,
  schedules: z.array(scheduleSchema).min(1).max(1000),
});

export const habitCheckSchema = z.object({
  habitId: uuidSchema,
  stepId: z.union([z.enum([HABIT_CHECK_ID, SKIP_CHECK_ID]), uuidSchema]),
  date: dateSchema,
  done: z.boolean(),
});

export const achievementSchema = z.object({
  code: z.enum(ACHIEVEMENT_CODES),
  earnedAt: instantSchema,
});

/** Every synced record of one account. */
export interface AccountRecords {
  profile: z.infer<typeof profileSchema>;
  cycles: z.infer<typeof cycleSchema>[];
  dayEntries: z.infer<typeof dayEntrySchema>[];
  habits: z.infer<typeof habitSchema>[];
  habitChecks: z.infer<typeof habitCheckSchema>[];
  achievements: z.infer<typeof achievementSchema>[];
}
