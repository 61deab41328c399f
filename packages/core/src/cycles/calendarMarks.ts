import { toDayNumber, type LocalDate } from '../dates/localDate';
import { hasValidLength, measureCycles } from './cycleLengths';
import { getCycleStatus } from './cycleStatus';
import { calculatePeriodLength, getDisplayedPeriodLength } from './periods';
import { getPhaseBoundaries } from './phases';
import type { CycleHistory } from './types';

const FORECAST_CYCLE_COUNT = 3;

export type CalendarMark = 'period' | 'predicted' | 'fertile' | 'ovulation' | 'late';

/** Returns the marks keyed by day number. Later writes have priority over earlier ones. */
export function buildCalendarMarks(
  history: CycleHistory,
  today: LocalDate,
  hideFertileDays: boolean,
): Map<number, CalendarMark> {
  const marks = new Map<number, CalendarMark>();
  const cycles = measureCycles(history.cycles);
  const periodLength = calculatePeriodLength(cycles);
  const status = getCycleStatus(history, today);
  const todayNumber = toDayNumber(today);

  function markDays(firstDayNumber: number, dayCount: number, mark: CalendarMark) {
    for (let offset = 0; offset < dayCount; offset += 1) marks.set(firstDayNumber + offset, mark);
  }

  function markFertileDays(startDayNumber: number, cycleLength: number) {
    if (hideFertileDays) return;
    const { firstFertileDay, lastFertileDay, ovulationDay } = getPhaseBoundaries(cycleLength);
    markDays(startDayNumber + firstFertileDay - 1, lastFertileDay - firstFertileDay + 1, 'fertile');
    marks.set(startDayNumber + ovulationDay - 1, 'ovulation');
  }

  if (status.kind === 'late') markDays(todayNumber - status.daysLate + 1, status.daysLate, 'late');

  if (status.kind === 'predicted') {
    for (const cycle of cycles.filter(hasValidLength)) {
      markFertileDays(toDayNumber(cycle.startDate), cycle.cycleLength);
    }
    const { cycleLength, nextPeriodStart } = status.prediction;
    for (let index = 0; index < FORECAST_CYCLE_COUNT; index += 1) {
      markFertileDays(toDayNumber(nextPeriodStart) + (index - 1) * cycleLength, cycleLength);
    }
    for (let index = 0; index < FORECAST_CYCLE_COUNT; index += 1) {
      markDays(toDayNumber(nextPeriodStart) + index * cycleLength, periodLength, 'predicted');
    }
  }

  for (const cycle of cycles) {
    const startDayNumber = toDayNumber(cycle.startDate);
    const dayCount = getDisplayedPeriodLength(cycle, periodLength);
    const elapsedDayCount = Math.max(1, todayNumber - startDayNumber + 1);
    if (status.kind === 'predicted') markDays(startDayNumber, dayCount, 'predicted');
    markDays(startDayNumber, Math.min(dayCount, elapsedDayCount), 'period');
  }
  return marks;
}
