import { buildChecks, buildHabit, getDaysUntil, listDates } from '../../test/habits';
import { calculateCompletion } from './completion';
import { applyHabitDraft, setHabitArchived, toHabitDraft } from './habitEdits';
import { listWeekdays } from './habitRanges';
import { SKIP_CHECK_ID } from './schedule';
import { calculateBestStreak, calculateStreak } from './streaks';

const STEPS = [
  { id: 'neck', title: 'Neck' },
  { id: 'hips', title: 'Hips' },
];

it('continues a streak across unscheduled weekdays', () => {
  const habit = buildHabit({ weekdays: [1, 3, 5] });
  const checks = buildChecks(['2026-11-02', '2026-11-04', '2026-11-06']);

  expect(calculateStreak(getDaysUntil('2026-11-08', habit, checks))).toBe(3);
});

it('ignores a check on an unscheduled weekday', () => {
  const checks = buildChecks(listDates('2026-11-02', 2));

  expect(calculateStreak(getDaysUntil('2026-11-03', buildHabit({ weekdays: [1] }), checks))).toBe(
    1,
  );
});

it('keeps a streak while today is unfinished', () => {
  const checks = buildChecks(listDates('2026-11-07', 3));

  expect(calculateStreak(getDaysUntil('2026-11-10', buildHabit(), checks))).toBe(3);
});

it('ends a streak after a missed day', () => {
  const checks = buildChecks(listDates('2026-11-07', 3));

  expect(calculateStreak(getDaysUntil('2026-11-11', buildHabit(), checks))).toBe(0);
});

it('ends a streak after a day with an unchecked step', () => {
  const checks = [
    ...buildChecks(['2026-11-02'], ['neck', 'hips']),
    ...buildChecks(['2026-11-03'], ['neck']),
  ];

  expect(calculateStreak(getDaysUntil('2026-11-04', buildHabit({ steps: STEPS }), checks))).toBe(0);
});

it('continues a streak across a skipped day', () => {
  const checks = [
    ...buildChecks(['2026-11-02', '2026-11-04']),
    ...buildChecks(['2026-11-03'], [SKIP_CHECK_ID]),
  ];

  expect(calculateStreak(getDaysUntil('2026-11-04', buildHabit(), checks))).toBe(2);
});

it('continues a streak across archived days', () => {
  const archivedHabit = setHabitArchived(buildHabit(), true, '2026-11-03');
  const restoredHabit = setHabitArchived(archivedHabit, false, '2026-11-10');
  const checks = buildChecks(['2026-11-02', '2026-11-10']);

  expect(calculateStreak(getDaysUntil('2026-11-10', restoredHabit, checks))).toBe(2);
});

it('counts the day on which daylight saving time begins', () => {
  const habit = buildHabit({ effectiveFrom: '2026-03-27' });

  expect(
    calculateStreak(getDaysUntil('2026-03-30', habit, buildChecks(listDates('2026-03-27', 4)))),
  ).toBe(4);
});

it('keeps the best streak after it ends', () => {
  const checks = buildChecks([...listDates('2026-11-02', 4), ...listDates('2026-11-08', 2)]);

  expect(calculateBestStreak(getDaysUntil('2026-11-10', buildHabit(), checks))).toBe(4);
});

describe('after a change to daily with a new step', () => {
  const habit = buildHabit({ weekdays: [1, 3, 5] });
  const draft = { ...toHabitDraft(habit), weekdays: listWeekdays(0), steps: STEPS.slice(0, 1) };
  const checks = [
    ...buildChecks(['02', '04', '06', '09', '11', '13'].map((day) => `2026-11-${day}`)),
    ...buildChecks(['2026-11-16'], ['neck']),
  ];
  const days = getDaysUntil('2026-11-16', applyHabitDraft(habit, draft, '2026-11-16'), checks);

  it('keeps the past streak', () => {
    expect(calculateStreak(days)).toBe(7);
  });

  it('keeps the past completion', () => {
    expect(calculateCompletion(days).percent).toBe(100);
  });
});
