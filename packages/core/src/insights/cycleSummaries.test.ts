import { buildCycle } from '../../test/histories';
import { buildSummaries } from '../../test/insights';
import { summarizeCycles } from './cycleSummaries';

it('ends a complete cycle on the day before the next start', () => {
  expect(buildSummaries([28])[0]).toMatchObject({ lastDate: '2026-01-28', dayCount: 28 });
});

it('counts the current cycle through today', () => {
  expect(buildSummaries([])).toMatchObject([{ isCurrent: true, dayCount: 10 }]);
});

it('puts a start that is after today on day 1', () => {
  expect(summarizeCycles([buildCycle('2026-01-02')], '2026-01-01')).toMatchObject([
    { dayCount: 1 },
  ]);
});

it.each([
  [17, 'outOfRange'],
  [18, null],
  [60, null],
  [61, 'outOfRange'],
])('gives a %i-day cycle the exclusion %s', (cycleLength, exclusion) => {
  expect(buildSummaries([cycleLength])[0]?.exclusion).toBe(exclusion);
});

it('merges overlapping rows into one cycle', () => {
  const cycles = [buildCycle('2026-01-02'), buildCycle('2026-01-01', '2026-01-05')];

  expect(summarizeCycles(cycles, '2026-01-10')).toHaveLength(1);
});
