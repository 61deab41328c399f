import { BASE_HISTORY, buildHistory } from '../../test/histories';
import { getCycleStatus } from '../cycles';
import { addDays } from '../dates/localDate';
import { buildSharedPrediction } from './sharedPrediction';

it('contains the next period and the fertile window', () => {
  expect(buildSharedPrediction(BASE_HISTORY, false)).toMatchObject({
    nextPeriodStart: '2026-12-01',
    fertileWindow: { startDate: '2026-11-11', endDate: '2026-11-17' },
  });
});

it.each([18, 21, 28, 45, 90])(
  'agrees with getCycleStatus on every day of a %i-day cycle and after it',
  (typicalCycleLength) => {
    const history = buildHistory({ startDates: ['2026-03-01'], typicalCycleLength });
    const dates = Array.from({ length: 100 }, (_value, index) => addDays('2026-03-01', index));
    const expectedPhases = dates.map((date) => {
      const status = getCycleStatus(history, date);
      return status.kind === 'predicted' ? status.phase : undefined;
    });

    const ranges = buildSharedPrediction(history, false)?.phaseRanges;

    const phases = dates.map(
      (date) =>
        ranges?.find((range) => range.dates.startDate <= date && date <= range.dates.endDate)
          ?.phase,
    );
    expect(phases).toEqual(expectedPhases);
  },
);

it('omits the fertile window and phases when fertile days are hidden', () => {
  const prediction = buildSharedPrediction(BASE_HISTORY, true);

  expect(prediction?.fertileWindow).toBeNull();
  expect(prediction?.phaseRanges.map(({ phase }) => phase)).toEqual([
    'menstruation',
    'follicular',
    'luteal',
    'pms',
  ]);
});

it('returns null while predictions are paused', () => {
  expect(buildSharedPrediction({ ...BASE_HISTORY, pausedSince: '2026-11-08' }, false)).toBeNull();
});

it('returns null without a cycle', () => {
  expect(buildSharedPrediction(buildHistory({ cycles: [] }), false)).toBeNull();
});
