import type { HabitDay } from './habitDays';

export function breaksStreak({ state }: HabitDay): boolean {
  return state === 'missed' || state === 'partial';
}

function advanceStreak(streak: number, day: HabitDay): number {
  if (day.state === 'done') return streak + 1;
  return breaksStreak(day) ? 0 : streak;
}

/** Returns the streak that ends with the last of `days`. */
export function calculateStreak(days: readonly HabitDay[]): number {
  return days.reduce(advanceStreak, 0);
}

export function calculateBestStreak(days: readonly HabitDay[]): number {
  let streak = 0;
  let bestStreak = 0;
  for (const day of days) {
    streak = advanceStreak(streak, day);
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}
