import { BASE_HISTORY, buildCycle, buildHistory } from '../../test/histories';
import { getCycleStatus } from './cycleStatus';

it.each([
  ['2026-11-05', 'menstruation'],
  ['2026-11-06', 'follicular'],
  ['2026-11-11', 'fertile'],
  ['2026-11-16', 'ovulation'],
  ['2026-11-17', 'fertile'],
  ['2026-11-18', 'luteal'],
  ['2026-11-26', 'pms'],
  ['2026-12-01', 'pms'],
])('assigns %s to the %s phase', (today, phase) => {
  expect(getCycleStatus(BASE_HISTORY, today)).toMatchObject({ kind: 'predicted', phase });
});

it('is empty without a cycle', () => {
  expect(getCycleStatus(buildHistory({ cycles: [] }), '2026-11-10')).toEqual({ kind: 'empty' });
});

it('is paused instead of late', () => {
  expect(getCycleStatus({ ...BASE_HISTORY, pausedSince: '2026-11-20' }, '2026-12-20')).toEqual({
    kind: 'paused',
  });
});

it('is late on the day after the predicted start', () => {
  expect(getCycleStatus(BASE_HISTORY, '2026-12-02')).toEqual({
    kind: 'late',
    cycleDay: 32,
    daysLate: 1,
  });
});

it('stays late after months without a log', () => {
  const history = buildHistory({ startDates: ['2026-01-05', '2026-02-02', '2026-03-02'] });

  expect(getCycleStatus(history, '2026-11-10')).toEqual({
    kind: 'late',
    cycleDay: 254,
    daysLate: 225,
  });
});

it('advances past a period whose end was not logged', () => {
  const history = buildHistory({
    cycles: [...BASE_HISTORY.cycles.slice(0, 2), buildCycle('2026-11-01')],
  });

  expect(getCycleStatus(history, '2026-11-20')).toMatchObject({ cycleDay: 20, phase: 'luteal' });
});

it('extends an open period through its last bleeding day', () => {
  const history = buildHistory({
    cycles: [{ ...buildCycle('2026-11-01'), lastBleedingDate: '2026-11-07' }],
  });

  expect(getCycleStatus(history, '2026-11-07')).toMatchObject({ phase: 'menstruation' });
});

it('gives menstruation priority over ovulation in a short cycle', () => {
  expect(getCycleStatus(buildHistory({ typicalCycleLength: 18 }), '2026-01-04')).toMatchObject({
    phase: 'menstruation',
  });
});

it('reports day 1 when a zone change moves today before the start', () => {
  expect(getCycleStatus(BASE_HISTORY, '2026-10-31')).toMatchObject({ cycleDay: 1 });
});
