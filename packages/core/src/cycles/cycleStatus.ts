import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { normalizeCycles } from './normalizeCycles';
import { getCycleDay, getDisplayedPeriodLength } from './periods';
import { getPhase } from './phases';
import { predictCycle } from './predictCycle';
import type { CycleHistory, CycleStatus } from './types';

export function getCycleStatus(history: CycleHistory, today: LocalDate): CycleStatus {
  if (history.pausedSince !== null) return { kind: 'paused' };
  const currentCycle = normalizeCycles(history.cycles).at(-1);
  const prediction = predictCycle(history);
  if (!currentCycle || !prediction) return { kind: 'empty' };

  // After travel to the west, the newest start can be one day after today.
  const cycleDay = Math.max(1, getCycleDay(currentCycle.startDate, today));
  const daysUntilPeriod = countDaysBetween(today, prediction.nextPeriodStart);
  if (daysUntilPeriod < 0) return { kind: 'late', cycleDay, daysLate: -daysUntilPeriod };

  const periodLength = getDisplayedPeriodLength(currentCycle, prediction.periodLength);
  const phase = getPhase(cycleDay, prediction.cycleLength, periodLength);
  return { kind: 'predicted', cycleDay, phase, daysUntilPeriod, prediction };
}
