import Papa from 'papaparse';

import { getLoggedPeriodLength, normalizeCycles, type Cycle } from '../cycles';
import { addDays, compareDates, type LocalDate } from '../dates/localDate';
import { getCustomSymptomLabel, isSymptomCode } from '../dayEntries/dayEntry';
import { SKIP_CHECK_ID } from '../habits';
import { FORMULA_PATTERN } from './csv/formulas';
import type { AccountRecords } from './recordSchemas';

function formatCsv(headings: string[], rows: (string | null | undefined)[][]): string {
  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}

/** Writes the code rather than the translated label, so that the importer recognizes it. */
function toSymptomTerm(symptom: string): string {
  return isSymptomCode(symptom) ? symptom.replaceAll('_', ' ') : getCustomSymptomLabel(symptom);
}

function buildPeriodMarks(cycles: readonly Cycle[]): Map<LocalDate, string> {
  const marks = new Map<LocalDate, string>();
  for (const cycle of normalizeCycles(cycles)) {
    const periodLength = getLoggedPeriodLength(cycle) ?? 1;
    for (let dayIndex = 0; dayIndex < periodLength; dayIndex++) {
      marks.set(addDays(cycle.startDate, dayIndex), dayIndex === 0 ? 'start' : 'yes');
    }
  }
  return marks;
}

/** Writes one row for each day that has an entry or belongs to a period, oldest first. */
export function formatCycleCsv({ cycles, dayEntries }: AccountRecords): string {
  const periodMarks = buildPeriodMarks(cycles);
  const entriesByDate = new Map(dayEntries.map((entry) => [entry.date, entry]));
  const dates = [...new Set([...periodMarks.keys(), ...entriesByDate.keys()])].sort();
  const rows = dates.map((date) => {
    const entry = entriesByDate.get(date);
    const symptoms = entry?.symptoms.map(toSymptomTerm).join(', ');
    return [date, periodMarks.get(date), entry?.flow, entry?.mood, symptoms, entry?.note];
  });
  return formatCsv(['Date', 'Period', 'Flow', 'Mood', 'Symptoms', 'Note'], rows);
}

/** Writes one row for each completed habit or step and each skipped day, oldest first. */
export function formatHabitCsv({ habits, habitChecks }: AccountRecords): string {
  const habitNames = new Map(habits.map(({ id, name }) => [id, name]));
  const steps = habits.flatMap(({ schedules }) => schedules).flatMap((schedule) => schedule.steps);
  const stepTitles = new Map(steps.map(({ id, title }) => [id, title]));
  const rows = habitChecks
    .filter(({ done, habitId }) => done && habitNames.has(habitId))
    .sort((left, right) => compareDates(left.date, right.date))
    .map(({ date, habitId, stepId }) => [
      date,
      habitNames.get(habitId),
      stepTitles.get(stepId),
      stepId === SKIP_CHECK_ID ? 'skipped' : 'done',
    ]);
  return formatCsv(['Date', 'Habit', 'Step', 'Status'], rows);
}
