import { BASE_HISTORY, buildCycle } from '../../test/histories';
import { getFlowPrompt } from './flowPrompt';

const { cycles } = BASE_HISTORY;

it('offers nothing for flow "none"', () => {
  expect(getFlowPrompt(cycles, '2026-10-29', 'none')).toBeNull();
});

it('offers nothing inside an open period with unlogged days', () => {
  expect(getFlowPrompt([buildCycle('2026-11-01')], '2026-11-05', 'light')).toBeNull();
});

it('offers a start outside a period', () => {
  expect(getFlowPrompt(cycles, '2026-11-29', 'medium')).toEqual({
    kind: 'start',
    period: { startDate: '2026-11-29', endDate: null },
  });
});

it('offers to move an end by two days', () => {
  expect(getFlowPrompt(cycles, '2026-11-07', 'light')).toMatchObject({
    kind: 'extend',
    period: { startDate: '2026-11-01', endDate: '2026-11-07' },
  });
});

it('offers to move a start by two days', () => {
  expect(getFlowPrompt(cycles, '2026-10-30', 'light')).toMatchObject({
    kind: 'extend',
    period: { startDate: '2026-10-30', endDate: '2026-11-05' },
  });
});

it('offers an ended period when an open one would merge with the next', () => {
  expect(getFlowPrompt(cycles, '2026-10-25', 'light')?.period).toEqual({
    startDate: '2026-10-25',
    endDate: '2026-10-25',
  });
});

it.each([
  [null, 'start'],
  ['2026-11-10', 'extend'],
])(
  'on day 12 of an open period with last bleeding date %s offers %s',
  (lastBleedingDate, expectedKind) => {
    expect(
      getFlowPrompt([{ ...buildCycle('2026-11-01'), lastBleedingDate }], '2026-11-12', 'light')
        ?.kind,
    ).toBe(expectedKind);
  },
);
