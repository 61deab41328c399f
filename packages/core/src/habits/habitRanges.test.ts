import { buildHabit } from '../../test/habits';
import { clampHabitDate, getWeekPage, getWeekRange } from './habitRanges';

it.each([
  [1, '2026-10-26', '2026-11-01'],
  [0, '2026-11-01', '2026-11-07'],
])('finds the week of a Sunday for week start %i', (weekStart, startDate, endDate) => {
  expect(getWeekRange('2026-11-01', weekStart)).toEqual({ startDate, endDate });
});

it.each([
  ['2026-11-02', '2026-11-02', '2026-11-15'],
  ['2026-11-01', '2026-10-19', '2026-11-01'],
])('finds the 2-week page that contains %s', (date, startDate, endDate) => {
  expect(getWeekPage(date, '2026-11-10', 1, 2)).toEqual({ startDate, endDate });
});

it.each([
  ['2026-10-01', '2026-11-02'],
  ['2026-11-11', '2026-11-10'],
])('clamps %s to the checkable date %s', (date, expected) => {
  expect(clampHabitDate(buildHabit(), date, '2026-11-10')).toBe(expected);
});
