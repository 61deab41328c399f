import { calculateStreak, toLocalDate } from '../src';
import { buildChecks, buildHabit, getDaysUntil } from './habits';

// Checks alternate between 00:30 and 23:30, where the local and the UTC date can differ.
const dates = Array.from({ length: 365 }, (_value, index) =>
  toLocalDate(new Date(2026, 0, 1 + index, index % 2 === 0 ? 0 : 23, 30)),
);
const habit = buildHabit({ effectiveFrom: '2026-01-01' });
const streak = calculateStreak(getDaysUntil('2026-12-31', habit, buildChecks(dates)));

console.log(JSON.stringify({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, streak }));
