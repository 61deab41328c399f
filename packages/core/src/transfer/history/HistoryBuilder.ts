import {
  continuesPeriod,
  getLoggedPeriodLength,
  MIN_CYCLE_LENGTH,
  type Cycle,
  type Period,
} from '../../cycles';
import { compareDates, type LocalDate } from '../../dates/localDate';
import { isDayEntryEmpty } from '../../dayEntries/dayEntry';
import { rejectImport } from '../rejectImport';
import type { ImportSource, ParsedImport, RejectedImport, SkippedRow } from '../types';
import { buildDayEntry, type DayObservation } from './buildDayEntry';
import { groupPeriodDays, type ObservedDay } from './groupPeriodDays';

/** Collects the rows of another tracker's file, in any order, and applies the import rules. */
export class HistoryBuilder {
  readonly skippedRows: SkippedRow[] = [];
  readonly ignoredFields = new Set<string>();
  private readonly days = new Map<LocalDate, ObservedDay>();
  private readonly explicitPeriods: Period[] = [];

  constructor(
    private readonly source: ImportSource,
    private readonly today: LocalDate,
  ) {}

  addObservation(date: LocalDate, observation: DayObservation): void {
    const day = this.days.get(date);
    if (day) day.observations.push(observation);
    else this.days.set(date, { date, observations: [observation] });
  }

  /** Keeps the start, which predictions learn from, when the end is implausible or predicted. */
  addPeriod(period: Period): void {
    const { startDate, endDate } = period;
    if (startDate > this.today) {
      this.skippedRows.push({ reason: 'future_date', date: startDate });
      return;
    }
    const periodLength = getLoggedPeriodLength(period) ?? 1;
    const isEndPlausible = periodLength >= 1 && periodLength < MIN_CYCLE_LENGTH;
    if (!isEndPlausible) this.skippedRows.push({ reason: 'invalid_end', date: startDate });
    const hasEnded = isEndPlausible && endDate !== null && endDate <= this.today;
    this.explicitPeriods.push({ startDate, endDate: hasEnded ? endDate : null });
  }

  buildResult(): ParsedImport | RejectedImport {
    const { source, skippedRows, today } = this;
    const days = [...this.days.values()].sort((left, right) => compareDates(left.date, right.date));
    const cycles = this.buildCycles(days.filter(({ date }) => date <= today));
    const dayEntries = days.flatMap((day) => this.buildEntry(day) ?? []);
    if (cycles.length + dayEntries.length + skippedRows.length === 0) {
      return rejectImport('no_records');
    }
    const ignoredFields = [...this.ignoredFields];
    return { kind: 'parsed', source, cycles, dayEntries, skippedRows, ignoredFields };
  }

  private buildEntry({ date, observations }: ObservedDay) {
    const entry = buildDayEntry(date, observations, (reason, value) =>
      this.skippedRows.push({ reason, date, value }),
    );
    const isEmpty = isDayEntryEmpty(entry);
    if (date <= this.today) return isEmpty ? null : entry;
    // A spreadsheet template lists future dates without data, which are not reported.
    if (!isEmpty || observations.some(({ isPeriodDay }) => isPeriodDay)) {
      this.skippedRows.push({ reason: 'future_date', date });
    }
    return null;
  }

  private buildCycles(days: readonly ObservedDay[]): Cycle[] {
    const periods =
      this.explicitPeriods.length > 0 ? this.explicitPeriods : groupPeriodDays(days, this.today);
    periods.sort((left, right) => compareDates(left.startDate, right.startDate));

    const cycles: Cycle[] = [];
    for (const period of periods) {
      const previousCycle = cycles.at(-1);
      if (previousCycle && continuesPeriod(previousCycle, period.startDate)) {
        this.skippedRows.push({ reason: 'overlapping_period', date: period.startDate });
      } else {
        cycles.push({ ...period, excluded: false });
      }
    }
    for (const { date, observations } of days) {
      if (!observations.some(({ excludesCycle }) => excludesCycle)) continue;
      const cycle = cycles.findLast(({ startDate }) => startDate <= date);
      if (cycle) cycle.excluded = true;
    }
    return cycles;
  }
}
