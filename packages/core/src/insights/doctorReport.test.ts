import { BASE_HISTORY } from '../../test/histories';
import { buildCycleDayEntries } from '../../test/insights';
import type { DayEntry } from '../dayEntries/dayEntry';
import { buildDoctorReport } from './doctorReport';

const CYCLES = BASE_HISTORY.cycles;
const TODAY = '2026-11-10';

function buildReport(entries: DayEntry[], cycleCount = 6) {
  return buildDoctorReport({ cycles: CYCLES, entries, cycleCount, today: TODAY });
}

it('returns null without cycles', () => {
  expect(buildDoctorReport({ cycles: [], entries: [], cycleCount: 6, today: TODAY })).toBeNull();
});

it('lists every cycle, newest first, when fewer than cycleCount exist', () => {
  expect(buildReport([])?.cycles.map((cycle) => cycle.startDate)).toEqual([
    '2026-11-01',
    '2026-10-02',
    '2026-09-03',
  ]);
});

it('counts the current cycle toward cycleCount', () => {
  expect(buildReport([], 2)?.startDate).toBe('2026-10-02');
});

it('ignores entries before the first listed cycle', () => {
  const entries = buildCycleDayEntries(CYCLES, 1, { mood: 'sad' });

  expect(buildReport(entries, 2)?.moods).toMatchObject([{ value: 'sad', dayCount: 2 }]);
});

it('splits the days of a symptom by their position relative to the period', () => {
  const entries = [1, 2, 10, 28].flatMap((cycleDay) =>
    buildCycleDayEntries(CYCLES, cycleDay, { symptoms: ['cramps'] }),
  );

  expect(buildReport(entries)?.symptoms).toEqual([
    {
      value: 'cramps',
      cycleCount: 3,
      dayCount: 11,
      beforePeriodDayCount: 2,
      duringPeriodDayCount: 6,
      otherDayCount: 3,
    },
  ]);
});

it('orders moods by their day count', () => {
  const entries = [
    ...buildCycleDayEntries(CYCLES.slice(-1), 1, { mood: 'sad' }),
    ...buildCycleDayEntries(CYCLES, 2, { mood: 'calm' }),
  ];

  expect(buildReport(entries)?.moods.map((mood) => mood.value)).toEqual(['calm', 'sad']);
});

it('omits the flow "none" from the timeline', () => {
  const entries = [
    ...buildCycleDayEntries(CYCLES, 2, { flow: 'heavy' }),
    ...buildCycleDayEntries(CYCLES, 3, { flow: 'none' }),
  ];

  expect(buildReport(entries)?.cycles[0]?.flowDays).toEqual([{ cycleDay: 2, flow: 'heavy' }]);
});

it('counts heavy days', () => {
  const entries = [
    ...buildCycleDayEntries(CYCLES, 1, { flow: 'medium' }),
    ...buildCycleDayEntries(CYCLES, 2, { flow: 'heavy' }),
  ];

  expect(buildReport(entries)).toMatchObject({ heavyFlowDayCount: 3, flowDayCount: 6 });
});

it('counts spotting as intermenstrual only after the period’s logged end', () => {
  // Only the second period ends before day 5.
  const entries = buildCycleDayEntries(CYCLES, 5, { flow: 'spotting' });

  expect(buildReport(entries)?.intermenstrualDayCount).toBe(1);
});
