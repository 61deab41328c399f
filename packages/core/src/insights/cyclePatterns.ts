import { getPhase, type Phase } from '../cycles';
import type { DayEntry, Mood } from '../dayEntries/dayEntry';
import { toPhaseGroup } from '../habits';
import { isCountedCycle, type CycleSummary } from './cycleSummaries';
import { groupByMood, groupBySymptom, listCycleEntries, type CycleEntry } from './occurrences';

export const MIN_PATTERN_CYCLE_COUNT = 3;

/** The minimum ratio of the daily rate inside a phase to the daily rate outside it. */
const MIN_RATE_RATIO = 2;

export type PatternPhase = Exclude<Phase, 'ovulation'>;

/** These phases follow from logged periods; the others depend on estimated ovulation. */
const OBSERVED_PHASES: readonly PatternPhase[] = ['menstruation', 'pms'];
const ALL_PHASES: readonly PatternPhase[] = [...OBSERVED_PHASES, 'follicular', 'fertile', 'luteal'];

interface Recurrence {
  phase: PatternPhase;
  /** One element per examined cycle, oldest first: whether it has an occurrence in `phase`. */
  cycleMatches: boolean[];
  matchCount: number;
}

export type CyclePattern = Recurrence &
  ({ kind: 'symptom'; value: string } | { kind: 'mood'; value: Mood });

interface PatternOptions {
  hideFertileDays: boolean;
  /** Set while the period is late or predictions are paused. */
  hideEstimatedPhases: boolean;
}

/** Orders by match count, with the most consistent pattern of each phase before all others. */
function rankPatterns(patterns: readonly CyclePattern[]): CyclePattern[] {
  const sortedPatterns = [...patterns].sort((left, right) => right.matchCount - left.matchCount);
  const topPatterns = sortedPatterns.filter(
    (pattern) => pattern === sortedPatterns.find(({ phase }) => phase === pattern.phase),
  );
  return [...topPatterns, ...sortedPatterns.filter((pattern) => !topPatterns.includes(pattern))];
}

/** Returns the symptoms and moods that recur in a phase of `cycles`. */
export function findCyclePatterns(
  cycles: readonly CycleSummary[],
  entries: readonly DayEntry[],
  { hideFertileDays, hideEstimatedPhases }: PatternOptions,
): CyclePattern[] {
  function getPatternPhase(cycle: CycleSummary, cycleDay: number): Phase {
    const phase = getPhase(cycleDay, cycle.dayCount, cycle.displayedPeriodLength);
    return toPhaseGroup(phase, hideFertileDays);
  }

  const countedCycles = cycles.filter(isCountedCycle);
  const cycleEntries = countedCycles.flatMap((cycle) => listCycleEntries(cycle, entries));
  const dailyPhases = countedCycles.flatMap((cycle) =>
    Array.from({ length: cycle.dayCount }, (_value, index) => getPatternPhase(cycle, index + 1)),
  );
  const phaseSizes = (hideEstimatedPhases ? OBSERVED_PHASES : ALL_PHASES).map((phase) => ({
    phase,
    dayCount: dailyPhases.filter((dailyPhase) => dailyPhase === phase).length,
  }));

  function findRecurrences(occurrences: readonly CycleEntry[]): Recurrence[] {
    return phaseSizes.flatMap(({ phase, dayCount }) => {
      const matches = occurrences.filter(
        ({ cycle, cycleDay }) => getPatternPhase(cycle, cycleDay) === phase,
      );
      const matchedCycles = new Set(matches.map(({ cycle }) => cycle));
      const insideRate = matches.length / dayCount;
      const outsideRate = (occurrences.length - matches.length) / (dailyPhases.length - dayCount);
      if (matchedCycles.size < MIN_PATTERN_CYCLE_COUNT) return [];
      if (insideRate < MIN_RATE_RATIO * outsideRate) return [];
      const cycleMatches = countedCycles.map((cycle) => matchedCycles.has(cycle));
      return { phase, cycleMatches, matchCount: matchedCycles.size };
    });
  }

  const symptomPatterns = groupBySymptom(cycleEntries).flatMap(([value, occurrences]) =>
    findRecurrences(occurrences).map((recurrence): CyclePattern => ({
      kind: 'symptom',
      value,
      ...recurrence,
    })),
  );
  const moodPatterns = groupByMood(cycleEntries).flatMap(([value, occurrences]) =>
    findRecurrences(occurrences).map((recurrence): CyclePattern => ({
      kind: 'mood',
      value,
      ...recurrence,
    })),
  );
  return rankPatterns([...symptomPatterns, ...moodPatterns]);
}
