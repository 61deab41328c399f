import { buildCycleDayEntries, buildSummaries } from '../../test/insights';
import type { DayEntry } from '../dayEntries/dayEntry';
import { findCyclePatterns } from './cyclePatterns';

const CYCLES = buildSummaries([28, 28, 28, 28, 28]);
const HEADACHE = { symptoms: ['headache'] };
const DEFAULT_OPTIONS = { hideFertileDays: false, hideEstimatedPhases: false };

function findPhases(entries: DayEntry[], options: Partial<typeof DEFAULT_OPTIONS> = {}) {
  return findCyclePatterns(CYCLES, entries, { ...DEFAULT_OPTIONS, ...options }).map(
    ({ phase }) => phase,
  );
}

it('reports the cycles in which a symptom recurred', () => {
  const entries = buildCycleDayEntries(CYCLES.slice(1, 5), 27, HEADACHE);

  expect(findCyclePatterns(CYCLES, entries, DEFAULT_OPTIONS)).toEqual([
    {
      kind: 'symptom',
      value: 'headache',
      phase: 'pms',
      matchCount: 4,
      cycleMatches: [false, true, true, true, true],
    },
  ]);
});

it('finds a recurring mood', () => {
  const entries = buildCycleDayEntries(CYCLES, 2, { mood: 'tired' });

  expect(findCyclePatterns(CYCLES, entries, DEFAULT_OPTIONS)).toMatchObject([
    { kind: 'mood', value: 'tired' },
  ]);
});

it.each([
  [5, 'menstruation'],
  [6, 'follicular'],
  [14, 'fertile'],
  [23, 'luteal'],
  [24, 'pms'],
])('assigns day %i of 28 to the phase %s', (cycleDay, phase) => {
  expect(findPhases(buildCycleDayEntries(CYCLES, cycleDay, HEADACHE))).toEqual([phase]);
});

it('derives phases from each cycle’s own length', () => {
  const cycles = buildSummaries([22, 40, 31]);
  const entries = cycles.flatMap((cycle) =>
    buildCycleDayEntries([cycle], cycle.dayCount, HEADACHE),
  );

  expect(findCyclePatterns(cycles, entries, DEFAULT_OPTIONS)).toMatchObject([
    { phase: 'pms', matchCount: 3 },
  ]);
});

it('requires 3 cycles regardless of the number of days', () => {
  const entries = [1, 2, 3].flatMap((cycleDay) =>
    buildCycleDayEntries(CYCLES.slice(0, 2), cycleDay, HEADACHE),
  );

  expect(findPhases(entries)).toEqual([]);
});

it('does not count the current cycle', () => {
  expect(findPhases(buildCycleDayEntries(CYCLES.slice(-3), 1, HEADACHE))).toEqual([]);
});

it('does not count an out-of-range cycle', () => {
  const cycles = buildSummaries([28, 600, 28]);

  expect(
    findCyclePatterns(cycles, buildCycleDayEntries(cycles, 1, HEADACHE), DEFAULT_OPTIONS),
  ).toEqual([]);
});

it('assigns no phase to a symptom that occurs throughout the cycle', () => {
  const entries = [1, 4, 7, 10, 13, 16, 19, 22, 25, 28].flatMap((cycleDay) =>
    buildCycleDayEntries(CYCLES, cycleDay, HEADACHE),
  );

  expect(findPhases(entries)).toEqual([]);
});

it('orders patterns by their match count', () => {
  const entries = [
    ...buildCycleDayEntries(CYCLES.slice(0, 3), 1, HEADACHE),
    ...buildCycleDayEntries(CYCLES, 27, { mood: 'sad' }),
  ];

  expect(findPhases(entries)).toEqual(['pms', 'menstruation']);
});

it('lists one pattern of each phase before a second one', () => {
  const entries = [
    ...buildCycleDayEntries(CYCLES, 1, { symptoms: ['cramps', 'fatigue'] }),
    ...buildCycleDayEntries(CYCLES.slice(0, 3), 27, HEADACHE),
  ];

  expect(findPhases(entries)).toEqual(['menstruation', 'pms', 'menstruation']);
});

it('treats fertile days as follicular with hideFertileDays', () => {
  expect(findPhases(buildCycleDayEntries(CYCLES, 14, HEADACHE), { hideFertileDays: true })).toEqual(
    ['follicular'],
  );
});

it('keeps only patterns around logged periods with hideEstimatedPhases', () => {
  const entries = [1, 7, 14, 20, 27].flatMap((cycleDay) =>
    buildCycleDayEntries(CYCLES, cycleDay, { symptoms: [`custom:${cycleDay}`] }),
  );

  expect(findPhases(entries, { hideEstimatedPhases: true })).toEqual(['menstruation', 'pms']);
});
