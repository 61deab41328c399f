import type { CyclePayload } from '@tidelle/api-client';
import {
  BLEEDING_FLOWS,
  normalizeCycles,
  OPEN_PERIOD_DAYS,
  overlapsPause,
  validatePeriod,
  type Cycle,
  type LocalDate,
  type Period,
  type PeriodError,
} from '@tidelle/core';
import { and, between, getTableColumns, inArray, isNull, max, sql } from 'drizzle-orm';

import type { Queries } from '../LocalDatabase';
import type { RecordEditor } from '../RecordEditor';
import { readPayloads } from '../recordTables';
import { cycles, dayEntries } from '../schema';
import { readProfile } from './profileRepository';

export class PeriodValidationError extends Error {
  constructor(readonly periodError: PeriodError) {
    super(`period is invalid: ${periodError.code}`);
  }
}

export interface PeriodEdit {
  period: Period;
  /** The start of the period that `period` replaces. Omit it to add a period. */
  previousStartDate?: LocalDate;
  excluded?: boolean;
}

export function listCycles(queries: Queries): Promise<Cycle[]> {
  const lastOpenDate = sql`date(${cycles.startDate}, ${`+${OPEN_PERIOD_DAYS - 1} days`})`;
  return queries
    .select({ ...getTableColumns(cycles), lastBleedingDate: max(dayEntries.date) })
    .from(cycles)
    .leftJoin(
      dayEntries,
      and(
        isNull(cycles.endDate),
        between(dayEntries.date, cycles.startDate, lastOpenDate),
        inArray(dayEntries.flow, BLEEDING_FLOWS),
      ),
    )
    .groupBy(cycles.id);
}

/** Splits the stored rows: after a sync, several can merge into the cycle at `startDate`. */
async function partitionCycleRows(queries: Queries, startDate: LocalDate | undefined) {
  const rows = [...(await readPayloads(queries, 'cycle')).values()];
  if (startDate === undefined) return { cycleRows: [], otherRows: rows };
  const nextCycle = normalizeCycles(rows).find((cycle) => cycle.startDate > startDate);
  const cycleRows = rows.filter(
    (row) => row.startDate >= startDate && (!nextCycle || row.startDate < nextCycle.startDate),
  );
  return { cycleRows, otherRows: rows.filter((row) => !cycleRows.includes(row)) };
}

/** @throws PeriodValidationError */
export async function savePeriod(
  editor: RecordEditor,
  { period, previousStartDate, excluded }: PeriodEdit,
  today: LocalDate,
): Promise<void> {
  const { cycleRows, otherRows } = await partitionCycleRows(editor.queries, previousStartDate);
  const periodError = validatePeriod(period, normalizeCycles(otherRows), today);
  if (periodError) throw new PeriodValidationError(periodError);

  const isNewPausedCycle =
    previousStartDate === undefined &&
    overlapsPause(period.startDate, otherRows, await readProfile(editor.queries));
  const previousRow = cycleRows.find((row) => row.startDate === previousStartDate);
  const obsoleteIds = cycleRows.map((row) => row.startDate).filter((id) => id !== period.startDate);
  await editor.deleteRecords('cycle', obsoleteIds);
  await editor.saveRecord('cycle', {
    startDate: period.startDate,
    endDate: period.endDate,
    excluded: excluded ?? (isNewPausedCycle || cycleRows.some((row) => row.excluded)),
    lengthConfirmed: previousRow?.lengthConfirmed ?? false,
    loggedOn: previousRow?.loggedOn ?? today,
  });
}

export async function deletePeriod(editor: RecordEditor, startDate: LocalDate): Promise<void> {
  const { cycleRows } = await partitionCycleRows(editor.queries, startDate);
  await editor.deleteRecords(
    'cycle',
    cycleRows.map((row) => row.startDate),
  );
}

export async function updateCycleFlags(
  editor: RecordEditor,
  {
    startDate,
    ...flags
  }: { startDate: LocalDate } & Partial<Pick<CyclePayload, 'excluded' | 'lengthConfirmed'>>,
): Promise<void> {
  const { cycleRows } = await partitionCycleRows(editor.queries, startDate);
  await editor.saveRecords(
    'cycle',
    cycleRows.map((row) => ({ ...row, ...flags })),
  );
}
