import { buildCycle } from '../../test/histories';
import { buildSummaries } from '../../test/insights';
import { calculateCycleStatistics, selectRecentCycles } from './cycleStatistics';
import { summarizeCycles } from './cycleSummaries';

it('has no statistics without cycles', () => {
  expect(calculateCycleStatistics([])).toEqual({ cycleLength: null, periodLength: null });
});

it('calculates the mean, range and sample standard deviation of complete cycles', () => {
  const { cycleLength } = calculateCycleStatistics(buildSummaries([28, 32, 30]));

  expect(cycleLength).toEqual({
    count: 3,
    mean: 30,
    minimum: 28,
    maximum: 32,
    standardDeviation: 2,
  });
});

it('has no standard deviation for one length', () => {
  expect(calculateCycleStatistics(buildSummaries([28])).cycleLength?.standardDeviation).toBeNull();
});

it('ignores a 600-day interval', () => {
  expect(calculateCycleStatistics(buildSummaries([28, 600, 30])).cycleLength?.mean).toBe(29);
});

it('ignores the length and the period of an excluded cycle', () => {
  const cycles = [
    { ...buildCycle('2026-01-01', '2026-01-09'), excluded: true },
    buildCycle('2026-02-01'),
  ];

  const statistics = calculateCycleStatistics(summarizeCycles(cycles, '2026-02-02'));

  expect(statistics).toEqual({ cycleLength: null, periodLength: null });
});

it('averages only periods with a logged end', () => {
  const cycles = [buildCycle('2026-01-01'), buildCycle('2026-02-01', '2026-02-03')];

  const { periodLength } = calculateCycleStatistics(summarizeCycles(cycles, '2026-02-10'));

  expect(periodLength).toMatchObject({ count: 1, mean: 3 });
});

it('selects the last 6 counted cycles and the current one', () => {
  const cycles = selectRecentCycles(buildSummaries([40, 25, 26, 27, 600, 28, 29, 30]));

  expect(cycles.map((cycle) => cycle.dayCount)).toEqual([25, 26, 27, 28, 29, 30, 10]);
});
