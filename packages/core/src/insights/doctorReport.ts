import { getPhaseBoundaries, type Cycle } from '../cycles';
import type { LocalDate } from '../dates/localDate';
import type { DayEntry, Flow, Mood } from '../dayEntries/dayEntry';
import { calculateCycleStatistics, type CycleStatistics } from './cycleStatistics';
import { summarizeCycles, type CycleSummary } from './cycleSummaries';
import { groupByMood, groupBySymptom, listCycleEntries, type CycleEntry } from './occurrences';

export const REPORT_CYCLE_COUNTS = [3, 6, 12] as const;

export interface ReportCycle extends CycleSummary {
  flowDays: { cycleDay: number; flow: Exclude<Flow, 'none'> }[];
}

export interface ReportFrequency<Value> {
  value: Value;
  cycleCount: number;
  /** The sum of the three counts below. */
  dayCount: number;
  beforePeriodDayCount: number;
  duringPeriodDayCount: number;
  otherDayCount: number;
}

/** Logged history only: it has no note, prediction or fertile window. */
export interface DoctorReport {
  startDate: LocalDate;
  createdOn: LocalDate;
  /** Newest first. */
  cycles: ReportCycle[];
  currentCycle: CycleSummary;
  statistics: CycleStatistics;
  /** Days with spotting or bleeding. */
  flowDayCount: number;
  heavyFlowDayCount: number;
  /** Days with spotting or bleeding outside a period. */
  intermenstrualDayCount: number;
  symptoms: ReportFrequency<string>[];
  moods: ReportFrequency<Mood>[];
}

interface ReportInput {
  cycles: readonly Cycle[];
  entries: readonly DayEntry[];
  /** The maximum number of cycles, including the current one. */
  cycleCount: number;
  today: LocalDate;
}

function isDuringPeriod({ cycle, cycleDay }: CycleEntry): boolean {
  return cycleDay <= cycle.displayedPeriodLength;
}

/** The current cycle has no logged next start, so none of its days qualifies. */
function isBeforePeriod(entry: CycleEntry): boolean {
  const { firstPmsDay } = getPhaseBoundaries(entry.cycle.dayCount);
  return !entry.cycle.isCurrent && !isDuringPeriod(entry) && entry.cycleDay >= firstPmsDay;
}

function listFlowDays(entries: readonly CycleEntry[]): ReportCycle['flowDays'] {
  return entries.flatMap(({ cycleDay, flow }) =>
    flow === null || flow === 'none' ? [] : { cycleDay, flow },
  );
}

/** Returns the most frequent value first. */
function countFrequencies<Value>(groups: [Value, CycleEntry[]][]): ReportFrequency<Value>[] {
  return groups
    .map(([value, occurrences]) => {
      const beforePeriodDayCount = occurrences.filter(isBeforePeriod).length;
      const duringPeriodDayCount = occurrences.filter(isDuringPeriod).length;
      return {
        value,
        cycleCount: new Set(occurrences.map(({ cycle }) => cycle)).size,
        dayCount: occurrences.length,
        beforePeriodDayCount,
        duringPeriodDayCount,
        otherDayCount: occurrences.length - beforePeriodDayCount - duringPeriodDayCount,
      };
    })
    .sort((left, right) => right.dayCount - left.dayCount);
}

/** Returns `null` when `cycles` is empty. */
export function buildDoctorReport({
  cycles,
  entries,
  cycleCount,
  today,
}: ReportInput): DoctorReport | null {
  const summaries = summarizeCycles(cycles, today).slice(-cycleCount).reverse();
  const currentCycle = summaries[0];
  const oldestCycle = summaries.at(-1);
  if (!currentCycle || !oldestCycle) return null;

  const cycleEntries = summaries.flatMap((cycle) => listCycleEntries(cycle, entries));
  return {
    startDate: oldestCycle.startDate,
    createdOn: today,
    cycles: summaries.map((cycle) => ({
      ...cycle,
      flowDays: listFlowDays(cycleEntries.filter((entry) => entry.cycle === cycle)),
    })),
    currentCycle,
    statistics: calculateCycleStatistics(summaries),
    flowDayCount: listFlowDays(cycleEntries).length,
    heavyFlowDayCount: cycleEntries.filter(({ flow }) => flow === 'heavy').length,
    intermenstrualDayCount: listFlowDays(cycleEntries.filter((entry) => !isDuringPeriod(entry)))
      .length,
    symptoms: countFrequencies(groupBySymptom(cycleEntries)),
    moods: countFrequencies(groupByMood(cycleEntries)),
  };
}
