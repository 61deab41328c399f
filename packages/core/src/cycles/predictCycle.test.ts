import { BASE_HISTORY, buildCycle, buildHistory } from '../../test/histories';
import { addDays } from '../dates/localDate';
import { calculateSum } from '../statistics/statistics';
import { predictCycle } from './predictCycle';

it('returns null without a cycle', () => {
  expect(predictCycle(buildHistory({ cycles: [] }))).toBeNull();
});

it('derives every date from the learned length', () => {
  expect(predictCycle(BASE_HISTORY)).toMatchObject({
    cycleLength: 30,
    periodLength: 5,
    fertileStart: '2026-11-11',
    ovulationDate: '2026-11-16',
    fertileEnd: '2026-11-17',
    pmsStart: '2026-11-26',
    nextPeriodStart: '2026-12-01',
  });
});

it('uses 28 days with one length and no typical length', () => {
  expect(predictCycle(buildHistory({ cycleLengths: [33] }))).toMatchObject({
    cycleLength: 28,
    confidence: 'low',
  });
});

it('uses the typical length when every logged length exceeds 60 days', () => {
  const history = buildHistory({ cycleLengths: [65, 70, 67], typicalCycleLength: 67 });

  expect(predictCycle(history)?.cycleLength).toBe(67);
});

it.each([
  ['weights the newest length most', [20, 20, 20, 20, 20, 41], 26],
  ['starts weights at 6 with two lengths', [20, 42], 32],
  ['uses only the last six lengths', [60, 28, 28, 28, 28, 28, 28], 28],
  ['rounds a half up', [31, 28, 28, 28], 29],
  ['ignores lengths above 60 days', [28, 61, 30], 29],
  ['ignores lengths below 18 days', [28, 17, 30], 29],
  ['accepts lengths of 18 and 60 days', [18, 60], 41],
])('%s', (_title, cycleLengths, expectedLength) => {
  expect(predictCycle(buildHistory({ cycleLengths }))?.cycleLength).toBe(expectedLength);
});

it('ignores an excluded cycle', () => {
  const { cycles } = buildHistory({ startDates: ['2026-05-01', '2026-05-29', '2026-08-21'] });
  const history = buildHistory({
    cycles: [...cycles, { ...buildCycle('2026-06-26'), excluded: true }],
  });

  expect(predictCycle(history)?.nextPeriodStart).toBe('2026-09-18');
});

it.each([
  [[26, 28, 30], 'high'],
  [[25, 30, 35], 'medium'],
  [[24, 30, 36], 'low'],
])('rates lengths %j as %s confidence', (cycleLengths, expectedConfidence) => {
  expect(predictCycle(buildHistory({ cycleLengths }))?.confidence).toBe(expectedConfidence);
});

it.each([
  [[], 22, 34],
  [[18, 18], 18, 20],
  [[30, 30], 27, 33],
  [[26, 34, 29], 25, 35],
  [[25, 36, 28, 41, 30, 27], 23, 39],
])('gives lengths %j a window of %i to %i days', (cycleLengths, earliestOffset, latestOffset) => {
  const lastStartDate = addDays('2026-01-01', calculateSum(cycleLengths));

  expect(predictCycle(buildHistory({ cycleLengths }))).toMatchObject({
    earliestStart: addDays(lastStartDate, earliestOffset),
    latestStart: addDays(lastStartDate, latestOffset),
  });
});

it('clips the fertile window at day 1', () => {
  expect(predictCycle(buildHistory({ typicalCycleLength: 18 }))?.fertileStart).toBe('2026-01-01');
});

it('omits a period without an end from the period length', () => {
  const history = buildHistory({
    cycles: [buildCycle('2026-10-02', '2026-10-04'), buildCycle('2026-11-01')],
  });

  expect(predictCycle(history)?.periodLength).toBe(3);
});
