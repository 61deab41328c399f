import { normalizeCycles, overlapsPause, validatePeriod } from '../cycles';
import type { LocalDate } from '../dates/localDate';
import { DEFAULT_PROFILE, type Profile } from '../profile/profile';
import type { AccountRecords } from './recordSchemas';
import type { ParsedImport, SkippedRow } from './types';

/** The disclaimer acceptance and the time zone belong to the account and are never imported. */
const IMPORTED_SETTINGS = [
  'typicalCycleLength',
  'weekStart',
  'hideFertileDays',
  'lateNoticeEnabled',
  'periodReminderDays',
  'notificationDetailsEnabled',
] as const;

/** The records that an import adds. None of them replaces a stored record. */
export interface ImportPlan extends Omit<AccountRecords, 'profile'> {
  profileChanges: Partial<Profile>;
  skippedRows: SkippedRow[];
}

function planPauses(imported: Profile, { profile, cycles }: AccountRecords): Partial<Profile> {
  if (profile.pausedSince !== null || profile.pastPauses.length > 0) return {};
  const { pausedSince, pauseReason, pastPauses } = imported;
  // A period stored since the pause began shows that the file's pause is outdated.
  const isPaused = pausedSince !== null && cycles.every(({ startDate }) => startDate < pausedSince);
  return {
    ...(isPaused && { pausedSince, pauseReason }),
    ...(pastPauses.length > 0 && { pastPauses }),
  };
}

/** A setting is imported only while the account has its default value. */
function planProfile(imported: Profile, stored: AccountRecords): Partial<Profile> {
  const settings = IMPORTED_SETTINGS.filter(
    (key) => stored.profile[key] === DEFAULT_PROFILE[key] && imported[key] !== DEFAULT_PROFILE[key],
  ).map((key) => [key, imported[key]] as const);
  return { ...Object.fromEntries(settings), ...planPauses(imported, stored) };
}

function planCycles(parsed: ParsedImport, stored: AccountRecords, today: LocalDate) {
  const storedCycles = normalizeCycles(stored.cycles);
  const allPeriods = [...storedCycles, ...parsed.cycles];
  const storedStartDates = new Set(stored.cycles.map(({ startDate }) => startDate));
  const cycles: AccountRecords['cycles'] = [];
  const skippedCycles: SkippedRow[] = [];
  for (const cycle of parsed.cycles) {
    const { startDate, endDate, lengthConfirmed = false, loggedOn = today } = cycle;
    if (storedStartDates.has(startDate)) {
      skippedCycles.push({ reason: 'existing_period', date: startDate });
    } else if (validatePeriod(cycle, storedCycles, today)) {
      skippedCycles.push({ reason: 'overlapping_period', date: startDate });
    } else {
      const excluded = cycle.excluded || overlapsPause(startDate, allPeriods, stored.profile);
      cycles.push({ startDate, endDate, excluded, lengthConfirmed, loggedOn });
    }
  }
  return { cycles, skippedCycles };
}

function omitStored<Item>(stored: Item[], imported: Item[] = [], getId: (item: Item) => string) {
  const storedIds = new Set(stored.map(getId));
  return imported.filter((item) => !storedIds.has(getId(item)));
}

/** Selects what `parsed` adds to `stored`. Planning again after the import selects nothing. */
export function planImport(
  parsed: ParsedImport,
  stored: AccountRecords,
  today: LocalDate,
): ImportPlan {
  const { cycles, skippedCycles } = planCycles(parsed, stored, today);
  const storedDates = new Set(stored.dayEntries.map(({ date }) => date));
  const skippedEntries = parsed.dayEntries
    .filter(({ date }) => storedDates.has(date))
    .map(({ date }): SkippedRow => ({ reason: 'existing_entry', date }));
  const habits = omitStored(stored.habits, parsed.habits, ({ id }) => id);
  const habitIds = new Set([...stored.habits, ...habits].map(({ id }) => id));

  return {
    cycles,
    dayEntries: parsed.dayEntries.filter(({ date }) => !storedDates.has(date)),
    habits,
    habitChecks: omitStored(
      stored.habitChecks,
      parsed.habitChecks?.filter(({ habitId }) => habitIds.has(habitId)),
      ({ habitId, stepId, date }) => `${habitId}:${stepId}:${date}`,
    ),
    achievements: omitStored(stored.achievements, parsed.achievements, ({ code }) => code),
    profileChanges: parsed.profile ? planProfile(parsed.profile, stored) : {},
    skippedRows: [...parsed.skippedRows, ...skippedCycles, ...skippedEntries],
  };
}

export function countPlannedRecords(plan: ImportPlan): number {
  const { cycles, dayEntries, habits, habitChecks, achievements, profileChanges } = plan;
  const profileCount = Object.keys(profileChanges).length > 0 ? 1 : 0;
  return [cycles, dayEntries, habits, habitChecks, achievements].reduce(
    (recordCount, records) => recordCount + records.length,
    profileCount,
  );
}
