import { getVisiblePhase, type Phase } from '../cycles';

/** The phases that a filter offers, in cycle order. Ovulation belongs to fertile. */
export const HABIT_PHASES = ['menstruation', 'follicular', 'fertile', 'luteal', 'pms'] as const;

export type HabitPhase = (typeof HABIT_PHASES)[number];

export function toPhaseGroup(phase: Phase, hideFertileDays: boolean): HabitPhase {
  const visiblePhase = getVisiblePhase(phase, hideFertileDays);
  return visiblePhase === 'ovulation' ? 'fertile' : visiblePhase;
}

/** Returns `phases` as they are displayed: distinct and in cycle order. */
export function getVisibleHabitPhases(
  phases: readonly Phase[],
  hideFertileDays: boolean,
): HabitPhase[] {
  const visiblePhases = phases.map((phase) => toPhaseGroup(phase, hideFertileDays));
  return HABIT_PHASES.filter((phase) => visiblePhases.includes(phase));
}

/** Hidden fertile days display as follicular, so that option then toggles both phases. */
export function toggleHabitPhase(
  phases: readonly Phase[],
  toggledPhase: HabitPhase,
  hideFertileDays: boolean,
): HabitPhase[] {
  const isToggled = (phase: Phase) => toPhaseGroup(phase, hideFertileDays) === toggledPhase;
  const selectedPhases = getVisibleHabitPhases(phases, false);
  return HABIT_PHASES.filter((phase) =>
    isToggled(phase) ? !phases.some(isToggled) : selectedPhases.includes(phase),
  );
}
