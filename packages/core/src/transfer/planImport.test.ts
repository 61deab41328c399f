import {
  buildCycleRecord,
  EMPTY_ACCOUNT,
  parseLines,
  POPULATED_ACCOUNT,
  TODAY,
} from '../../test/imports';
import { DEFAULT_PROFILE, type Profile } from '../profile/profile';
import { countPlannedRecords, planImport } from './planImport';
import type { AccountRecords } from './recordSchemas';

function planRestore(imported: Partial<AccountRecords>, stored: Partial<AccountRecords> = {}) {
  return planImport(
    {
      kind: 'parsed',
      source: 'tidelle',
      skippedRows: [],
      ignoredFields: [],
      ...EMPTY_ACCOUNT,
      ...imported,
    },
    { ...EMPTY_ACCOUNT, ...stored },
    TODAY,
  );
}

const buildProfile = (changes: Partial<Profile>) => ({ ...DEFAULT_PROFILE, ...changes });
const PAUSE = { pausedSince: '2026-10-20', pauseReason: 'other' } as const;

it('plans nothing for records that are already stored', () => {
  expect(countPlannedRecords(planRestore(POPULATED_ACCOUNT, POPULATED_ACCOUNT))).toBe(0);
});

it('keeps a stored entry that differs from the imported one', () => {
  expect(
    planImport(parseLines('Date,Mood', '2026-10-03,sad'), POPULATED_ACCOUNT, TODAY),
  ).toMatchObject({
    dayEntries: [],
    skippedRows: [{ reason: 'existing_entry', date: '2026-10-03' }],
  });
});

it('skips a period that overlaps a stored one', () => {
  expect(
    planImport(parseLines('Start,Days', '2026-09-30,4'), POPULATED_ACCOUNT, TODAY),
  ).toMatchObject({
    cycles: [],
    skippedRows: [{ reason: 'overlapping_period', date: '2026-09-30' }],
  });
});

it('sets loggedOn to today for a period from another tracker', () => {
  const plan = planImport(parseLines('Start', '2026-09-03'), EMPTY_ACCOUNT, TODAY);

  expect(plan.cycles[0]?.loggedOn).toBe(TODAY);
});

it.each([
  ['2026-10-20', [true, true]],
  ['2026-11-05', [false, true]],
])('with a pause since %s, excludes the cycles that overlap it', (pausedSince, expected) => {
  const plan = planRestore(POPULATED_ACCOUNT, { profile: buildProfile({ ...PAUSE, pausedSince }) });

  expect(plan.cycles.map(({ excluded }) => excluded)).toEqual(expected);
});

it('omits the checks of an unknown habit', () => {
  expect(planRestore({ habitChecks: POPULATED_ACCOUNT.habitChecks }).habitChecks).toEqual([]);
});

it('does not import the disclaimer acceptance', () => {
  const profile = buildProfile({
    disclaimerVersion: 7,
    disclaimerAcceptedAt: '2020-01-01T00:00:00Z',
  });

  expect(planRestore({ profile }).profileChanges).toEqual({});
});

it('imports only the settings that have their default value', () => {
  const plan = planRestore(POPULATED_ACCOUNT, { profile: buildProfile({ weekStart: 1 }) });

  expect(plan.profileChanges).toEqual({ typicalCycleLength: 31 });
});

it('imports a current pause', () => {
  expect(planRestore({ profile: buildProfile(PAUSE) }).profileChanges).toEqual(PAUSE);
});

it('does not import a pause that precedes a stored period', () => {
  const cycles = [buildCycleRecord('2026-11-01', null)];

  expect(planRestore({ profile: buildProfile(PAUSE) }, { cycles }).profileChanges).toEqual({});
});
