import { BASE_HISTORY, buildHistory } from '../../test/histories';
import { getLateSituation } from './lateSituation';

it('returns null on the predicted day', () => {
  expect(getLateSituation(BASE_HISTORY, '2026-12-01')).toBeNull();
});

it.each([
  ['2026-12-04', 'insideWindow'],
  ['2026-12-05', 'outsideWindow'],
  ['2026-12-30', 'outsideWindow'],
  ['2026-12-31', 'missingLog'],
  ['2027-01-29', 'missingLog'],
  ['2027-01-30', 'medicalAdvice'],
])('on %s selects variant %s', (today, expectedVariant) => {
  expect(getLateSituation(BASE_HISTORY, today)?.variant).toBe(expectedVariant);
});

it('selects lowConfidence with a single logged start', () => {
  expect(getLateSituation(buildHistory(), '2026-01-31')?.variant).toBe('lowConfidence');
});

it('selects longCycles when every length exceeds 60 days', () => {
  const history = buildHistory({
    startDates: ['2026-04-01', '2026-06-05', '2026-08-14', '2026-10-20'],
  });

  expect(getLateSituation(history, '2026-11-20')?.variant).toBe('longCycles');
});
