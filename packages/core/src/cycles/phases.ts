import type { Phase } from './types';

const LUTEAL_DAYS = 14;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const PMS_DAYS = 5;

/** Consecutive 1-based cycle days, inclusive, with one phase. */
export interface PhaseRange {
  phase: Phase;
  firstDay: number;
  lastDay: number;
}

/** Returns the 1-based cycle days at which phases change. */
export function getPhaseBoundaries(cycleLength: number) {
  const ovulationDay = cycleLength - LUTEAL_DAYS;
  return {
    ovulationDay,
    firstFertileDay: Math.max(1, ovulationDay - FERTILE_DAYS_BEFORE_OVULATION),
    lastFertileDay: ovulationDay + 1,
    firstPmsDay: cycleLength - PMS_DAYS + 1,
  };
}

/** The order of the checks is the priority where ranges overlap. */
export function getPhase(cycleDay: number, cycleLength: number, periodLength: number): Phase {
  const { ovulationDay, firstFertileDay, lastFertileDay, firstPmsDay } =
    getPhaseBoundaries(cycleLength);
  if (cycleDay <= periodLength) return 'menstruation';
  if (cycleDay === ovulationDay) return 'ovulation';
  if (cycleDay >= firstFertileDay && cycleDay <= lastFertileDay) return 'fertile';
  if (cycleDay >= firstPmsDay) return 'pms';
  return cycleDay > lastFertileDay ? 'luteal' : 'follicular';
}

/** Applies the "Hide fertile days" preference: those days display as follicular. */
export function getVisiblePhase(phase: Phase, hideFertileDays: boolean): Phase {
  return hideFertileDays && (phase === 'fertile' || phase === 'ovulation') ? 'follicular' : phase;
}

export function getPhaseRanges(
  cycleLength: number,
  periodLength: number,
  hideFertileDays: boolean,
): PhaseRange[] {
  const ranges: PhaseRange[] = [];
  for (let cycleDay = 1; cycleDay <= cycleLength; cycleDay += 1) {
    const phase = getVisiblePhase(getPhase(cycleDay, cycleLength, periodLength), hideFertileDays);
    const lastRange = ranges.at(-1);
    if (lastRange?.phase === phase) lastRange.lastDay = cycleDay;
    else ranges.push({ phase, firstDay: cycleDay, lastDay: cycleDay });
  }
  return ranges;
}
