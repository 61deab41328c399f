import { buildCycle } from '../../test/histories';
import { overlapsPause } from './pauses';

const PROFILE = {
  pausedSince: '2026-11-20',
  pastPauses: [{ startDate: '2026-03-10', endDate: '2026-04-10' }],
};
const OTHER_PERIODS = [buildCycle('2026-05-01'), buildCycle('2026-10-01')];

it.each([
  ['contains the start of the current pause', '2026-10-25', true],
  ['starts during the current pause', '2026-12-01', true],
  ['contains the start of a past pause', '2026-03-01', true],
  ['ends before the pause', '2026-09-01', false],
])('classifies a cycle that %s', (_title, startDate, expectedResult) => {
  expect(overlapsPause(startDate, OTHER_PERIODS, PROFILE)).toBe(expectedResult);
});
