import type { DateRange, LocalDate } from '../dates/localDate';

export const PAUSE_REASONS = ['pregnancy', 'breastfeeding', 'contraception', 'other'] as const;

/** Increment it when the disclaimer's meaning changes; every user then accepts again. */
export const DISCLAIMER_VERSION = 1;

export type PauseReason = (typeof PAUSE_REASONS)[number];

export interface Profile {
  timeZone: string;
  typicalCycleLength: number | null;
  pausedSince: LocalDate | null;
  pauseReason: PauseReason | null;
  pastPauses: DateRange[];
  /** 0 until the disclaimer is accepted. */
  disclaimerVersion: number;
  disclaimerAcceptedAt: string | null;
  /** 0 is Sunday; `null` follows the locale. */
  weekStart: number | null;
  hideFertileDays: boolean;
  lateNoticeEnabled: boolean;
  periodReminderDays: number | null;
  notificationDetailsEnabled: boolean;
}

export const DEFAULT_PROFILE: Profile = {
  timeZone: 'UTC',
  typicalCycleLength: null,
  pausedSince: null,
  pauseReason: null,
  pastPauses: [],
  disclaimerVersion: 0,
  disclaimerAcceptedAt: null,
  weekStart: null,
  hideFertileDays: false,
  lateNoticeEnabled: true,
  periodReminderDays: null,
  notificationDetailsEnabled: false,
};
