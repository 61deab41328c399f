import { buildChecks, buildHabit, getDaysUntil, listDates } from '../../test/habits';
import { BASE_HISTORY } from '../../test/histories';
import {
  calculateCompletion,
  calculateDayProgress,
  calculatePhaseCompletions,
  countCyclesWithHabitDays,
} from './completion';
import { createPhaseTimeline } from './phaseTimeline';
import { SKIP_CHECK_ID } from './schedule';

const TODAY = '2026-11-30';
const TIMELINE = createPhaseTimeline(BASE_HISTORY, [], TODAY);

function getPhaseCounts(hideFertileDays: boolean) {
  const days = getDaysUntil(TODAY, buildHabit(), buildChecks(listDates('2026-11-04', 14)));
  return calculatePhaseCompletions(days, TIMELINE, hideFertileDays).map(
    ({ phase, doneCount, scheduledCount }) => `${phase} ${doneCount}/${scheduledCount}`,
  );
}

it('divides done days by scheduled days, without an unfinished today', () => {
  const days = getDaysUntil('2026-11-05', buildHabit(), buildChecks(listDates('2026-11-02', 2)));

  expect(calculateCompletion(days)).toEqual({ doneCount: 2, scheduledCount: 3, percent: 67 });
});

it('has no percentage without a scheduled day', () => {
  expect(calculateCompletion(getDaysUntil('2026-11-02', buildHabit(), [])).percent).toBeNull();
});

it('counts each day in one phase', () => {
  expect(getPhaseCounts(false)).toEqual([
    'menstruation 2/4',
    'follicular 5/5',
    'fertile 7/7',
    'luteal 0/8',
    'pms 0/4',
  ]);
});

it('counts hidden fertile days as follicular', () => {
  expect(getPhaseCounts(true)).toEqual([
    'menstruation 2/4',
    'follicular 12/12',
    'luteal 0/8',
    'pms 0/4',
  ]);
});

it('counts only the cycles since the creation of a habit', () => {
  const days = getDaysUntil(TODAY, buildHabit({ effectiveFrom: '2026-10-20' }), []);

  expect(countCyclesWithHabitDays(days, TIMELINE)).toBe(2);
});

it('leaves a skipped habit out of the progress of a day', () => {
  const habits = ['done', 'skipped', 'pending'].map((id) => ({ ...buildHabit(), id }));
  const checks = { done: buildChecks([TODAY]), skipped: buildChecks([TODAY], [SKIP_CHECK_ID]) };

  expect(calculateDayProgress(habits, checks, TODAY)).toEqual({ doneCount: 1, totalCount: 2 });
});
