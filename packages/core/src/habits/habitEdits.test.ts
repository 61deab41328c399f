import { buildHabit } from '../../test/habits';
import {
  applyHabitDraft,
  isFreeHabitLimitReached,
  setHabitArchived,
  toHabitDraft,
  type HabitDraft,
} from './habitEdits';
import { isHabitArchived } from './schedule';
import type { Habit } from './types';

function editHabit(habit: Habit, changes: Partial<HabitDraft>, today = '2026-11-10'): Habit {
  return applyHabitDraft(habit, { ...toHabitDraft(habit), ...changes }, today);
}

it('adds no schedule version for a new name', () => {
  expect(editHabit(buildHabit(), { name: 'Yoga' }).schedules).toHaveLength(1);
});

it('keeps one version for several edits on one day', () => {
  const habit = editHabit(editHabit(buildHabit(), { weekdays: [1] }), { weekdays: [2] });

  expect(habit.schedules).toMatchObject([
    { effectiveFrom: '2026-11-02' },
    { effectiveFrom: '2026-11-10', weekdays: [2] },
  ]);
});

it('keeps versions in order when the local date moves back', () => {
  const habit = editHabit(
    editHabit(buildHabit(), { weekdays: [1] }),
    { weekdays: [2] },
    '2026-11-09',
  );

  expect(habit.schedules.map(({ effectiveFrom }) => effectiveFrom)).toEqual([
    '2026-11-02',
    '2026-11-09',
  ]);
});

it('keeps an edited habit archived', () => {
  const habit = setHabitArchived(buildHabit(), true, '2026-11-05');

  expect(isHabitArchived(editHabit(habit, { weekdays: [1] }))).toBe(true);
});

it('reaches the free limit with 3 active habits', () => {
  expect(isFreeHabitLimitReached([buildHabit(), buildHabit(), buildHabit()])).toBe(true);
});

it('leaves archived habits out of the free limit', () => {
  expect(
    isFreeHabitLimitReached([buildHabit(), buildHabit(), buildHabit({ archived: true })]),
  ).toBe(false);
});
