import { BASE_HISTORY, buildCycle } from '../../test/histories';
import { validatePeriod } from './validatePeriod';

it.each([
  ['future_start', '2026-12-02', null],
  ['future_end', '2026-11-30', '2026-12-02'],
  ['end_before_start', '2026-11-30', '2026-11-29'],
  ['end_required', '2026-10-25', null],
  ['overlap', '2026-11-03', null],
  ['overlap', '2026-10-28', '2026-11-01'],
])('returns %s for %s to %s', (code, startDate, endDate) => {
  expect(validatePeriod({ startDate, endDate }, BASE_HISTORY.cycles, '2026-12-01')).toMatchObject({
    code,
  });
});

it('accepts a start after a period whose end was not logged', () => {
  expect(
    validatePeriod(buildCycle('2026-12-01'), [buildCycle('2026-11-01')], '2026-12-01'),
  ).toBeNull();
});
