import { buildCycle, buildHistory } from '../../test/histories';
import { findUnloggedPeriods } from './unloggedPeriods';

it('suggests the midpoint of a double-length cycle', () => {
  const history = buildHistory({
    startDates: ['2026-05-01', '2026-05-29', '2026-06-26', '2026-08-21'],
  });

  expect(findUnloggedPeriods(history)).toEqual([
    { cycleStartDate: '2026-06-26', suggestedStartDate: '2026-07-24' },
  ]);
});

it.each([
  [47, 0],
  [48, 1],
])('after 30-day cycles, a length of %i days gives %i results', (cycleLength, expectedCount) => {
  expect(findUnloggedPeriods(buildHistory({ cycleLengths: [30, 30, cycleLength] }))).toHaveLength(
    expectedCount,
  );
});

it('compares with the typical length before two lengths exist', () => {
  expect(
    findUnloggedPeriods(buildHistory({ cycleLengths: [65, 70], typicalCycleLength: 67 })),
  ).toEqual([]);
});

it.each(['excluded', 'lengthConfirmed'])('skips a cycle with %s set', (field) => {
  const cycles = [{ ...buildCycle('2026-06-26'), [field]: true }, buildCycle('2026-08-21')];

  expect(findUnloggedPeriods(buildHistory({ cycles }))).toEqual([]);
});
