import type { LocalDate } from '../../dates/localDate';
import type { Flow } from '../../dayEntries/dayEntry';
import { getCell, parseNumberCell, type CsvRow, type CsvTable } from '../csv/csvTable';
import type { HistoryBuilder } from '../history/HistoryBuilder';
import {
  formatIdentifier,
  indicatesAbsence,
  indicatesPresence,
  normalizeKeyword,
} from '../vocabulary';

const FLOWS_BY_LEVEL: readonly Flow[] = ['spotting', 'light', 'medium', 'heavy'];

/** Splits a heading such as "pain.tenderBreasts" into "Pain" and "Tender breasts". */
function parseHeading(heading: string) {
  const [category = '', ...words] = formatIdentifier(heading).split(/[. ]/);
  return { category, field: formatIdentifier(words.join(' ')) };
}

export function createDripRowReader({ headings, columns }: CsvTable, history: HistoryBuilder) {
  const parsedHeadings = headings.map(parseHeading);
  const excludeIndex = headings.map(normalizeKeyword).indexOf(normalizeKeyword('bleeding.exclude'));

  function readBleeding(row: CsvRow, date: LocalDate): void {
    const value = getCell(row, columns.dripBleeding);
    if (value === '') return;
    const flow = FLOWS_BY_LEVEL[parseNumberCell(value)];
    const isExcluded = indicatesPresence(getCell(row, excludeIndex));
    history.addObservation(date, { flow, isPeriodDay: !isExcluded && flow !== 'spotting' });
    if (!flow) history.skippedRows.push({ reason: 'unknown_flow', date, value });
  }

  return function readRow(row: CsvRow, date: LocalDate): void {
    readBleeding(row, date);
    parsedHeadings.forEach(({ category, field }, index) => {
      const cell = getCell(row, index);
      if (cell === '' || category === 'Date' || category === 'Bleeding') return;
      if (category === 'Note' || field === 'Note') {
        history.addObservation(date, { note: cell });
        return;
      }
      // The "other" flag only announces the category's note.
      if (indicatesAbsence(cell) || field === 'Other') return;
      if (category === 'Pain') history.addObservation(date, { symptoms: [field] });
      else if (category === 'Mood') history.addObservation(date, { moods: [field] });
      else history.ignoredFields.add(category);
    });
  };
}
