import { buildChecks, buildHabit, getDaysUntil, listDates } from '../../test/habits';
import { BASE_HISTORY, buildCycle } from '../../test/histories';
import type { Cycle, CycleHistory, Phase } from '../cycles';
import { createPhaseTimeline } from './phaseTimeline';
import { findNextScheduledDate, isHabitScheduled } from './schedule';
import { calculateStreak } from './streaks';

const PMS_HABIT = buildHabit({ phases: ['pms'] });
const PERIOD_HABIT = buildHabit({ phases: ['menstruation'] });
const PERIOD_CHECKS = buildChecks(listDates('2026-11-02', 4));

/** Adds `cycle` to the base history, replacing one with the same start. */
function buildHistoryWith(cycle: Cycle): CycleHistory {
  const otherCycles = BASE_HISTORY.cycles.filter(({ startDate }) => startDate !== cycle.startDate);
  return { ...BASE_HISTORY, cycles: [...otherCycles, cycle] };
}

it.each<[Phase, string, string, boolean]>([
  ['fertile', 'ovulation', '2026-11-16', true],
  ['luteal', 'PMS', '2026-11-27', true],
  ['luteal', 'late', '2026-12-03', true],
  ['pms', 'early luteal', '2026-11-20', false],
  ['pms', 'late', '2026-12-03', false],
  ['menstruation', 'late', '2026-12-03', false],
])('matches the %s filter against the %s day %s: %s', (phase, _name, date, expected) => {
  const timeline = createPhaseTimeline(BASE_HISTORY, [], date);

  expect(isHabitScheduled(buildHabit({ phases: [phase] }), date, timeline)).toBe(expected);
});

it('schedules future days from the forecast', () => {
  const timeline = createPhaseTimeline(BASE_HISTORY, [], '2026-11-10');

  expect(findNextScheduledDate(PERIOD_HABIT, timeline)).toBe('2026-12-01');
});

it('forecasts no period while it is late', () => {
  const timeline = createPhaseTimeline(BASE_HISTORY, [], '2026-12-03');

  expect(findNextScheduledDate(PERIOD_HABIT, timeline)).toBeNull();
});

it('does not schedule a phase habit without a cycle', () => {
  const timeline = createPhaseTimeline({ ...BASE_HISTORY, cycles: [] }, [], '2026-11-27');

  expect(isHabitScheduled(PMS_HABIT, '2026-11-27', timeline)).toBe(false);
});

it('stops scheduling a phase habit on the first day of a pause', () => {
  const history = { ...BASE_HISTORY, pausedSince: '2026-11-28' };
  const timeline = createPhaseTimeline(history, [], '2026-11-30');

  const scheduledDates = listDates('2026-11-26', 5).filter((date) =>
    isHabitScheduled(PMS_HABIT, date, timeline),
  );

  expect(scheduledDates).toEqual(['2026-11-26', '2026-11-27']);
});

it('keeps the days of an ended pause unscheduled', () => {
  const pause = { startDate: '2026-11-20', endDate: '2026-11-28' };
  const timeline = createPhaseTimeline(BASE_HISTORY, [pause], '2026-11-30');

  expect(isHabitScheduled(PMS_HABIT, '2026-11-28', timeline)).toBe(false);
});

it('keeps a PMS streak when the next period starts late', () => {
  const history = buildHistoryWith(buildCycle('2026-12-06'));
  const checks = buildChecks(listDates('2026-11-26', 6));

  expect(calculateStreak(getDaysUntil('2026-12-07', PMS_HABIT, checks, history))).toBe(6);
});

it('keeps a period streak when a start is logged days later', () => {
  const history = buildHistoryWith({ ...buildCycle('2026-11-27'), loggedOn: '2026-11-30' });

  expect(calculateStreak(getDaysUntil('2026-11-30', PERIOD_HABIT, PERIOD_CHECKS, history))).toBe(4);
});

it.each(['2026-11-03', '2026-11-08'])(
  'keeps a period streak when the end moves to %s',
  (endDate) => {
    const history = buildHistoryWith(buildCycle('2026-11-01', endDate));

    expect(calculateStreak(getDaysUntil('2026-11-10', PERIOD_HABIT, PERIOD_CHECKS, history))).toBe(
      4,
    );
  },
);
