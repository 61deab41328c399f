import type { LocalDate } from '../dates/localDate';

export interface Period {
  startDate: LocalDate;
  /** The last day of bleeding, or `null` when it was not logged. */
  endDate: LocalDate | null;
}

export interface Cycle extends Period {
  /** The cycle's length is left out of predictions. */
  excluded: boolean;
  /** The user confirmed that no period is missing from this cycle. */
  lengthConfirmed?: boolean;
  /** The date on which the start was recorded. Defaults to `startDate`. */
  loggedOn?: LocalDate;
  /** The last logged bleeding day of a period without `endDate`. */
  lastBleedingDate?: LocalDate | null;
}

export interface CycleHistory {
  /** May be unordered and overlapping. */
  cycles: readonly Cycle[];
  typicalCycleLength: number | null;
  pausedSince: LocalDate | null;
}

export type Confidence = 'low' | 'medium' | 'high';

export type Phase = 'menstruation' | 'follicular' | 'fertile' | 'ovulation' | 'luteal' | 'pms';

export interface Prediction {
  cycleLength: number;
  periodLength: number;
  nextPeriodStart: LocalDate;
  earliestStart: LocalDate;
  latestStart: LocalDate;
  ovulationDate: LocalDate;
  fertileStart: LocalDate;
  fertileEnd: LocalDate;
  pmsStart: LocalDate;
  confidence: Confidence;
  /** The last valid cycle lengths, oldest first. */
  recentLengths: number[];
  /** The origin of `cycleLength`. */
  lengthSource: 'learned' | 'typical' | 'default';
}

export type CycleStatus =
  | { kind: 'empty' }
  | { kind: 'paused' }
  | {
      kind: 'predicted';
      cycleDay: number;
      phase: Phase;
      daysUntilPeriod: number;
      prediction: Prediction;
    }
  | { kind: 'late'; cycleDay: number; daysLate: number };

export type PredictedStatus = Extract<CycleStatus, { kind: 'predicted' }>;
