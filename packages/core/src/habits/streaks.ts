import type { HabitDay } from './habitDays';

export function breaksStreak({ state }: HabitDay): boolean {
  return state === 'missed' || state === 'partial';
}

/** Returns the streak that ends with the last of `days`. */
export function calculateStreak(days: readonly HabitDay[]): number {
  return days.reduce((streak, day) => {
    if (day.state === 'done') return streak + 1;
    return breaksStreak(day) ? 0 : streak;
  }, 0);
}

export function calculateBestStreak(days: readonly HabitDay[]): number {
  let streak = 0;
  let bestStreak = 0;
  for (const day of days) {
    if (day.state === 'done') streak += 1;
    else if (breaksStreak(day)) streak = 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}
