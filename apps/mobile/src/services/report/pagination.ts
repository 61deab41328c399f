import type { FrequencyTable } from './reportContent';

/** The number of table rows that fit on Letter, the shorter paper, in WebKit. */
const PAGE_ROW_COUNT = 28;
/** The height of a table's heading and margin, in rows. */
const HEADING_ROW_COUNT = 2;
const MAX_TABLE_ROW_COUNT = PAGE_ROW_COUNT - HEADING_ROW_COUNT;

function splitTable({ title, rows }: FrequencyTable): FrequencyTable[] {
  return Array.from({ length: Math.ceil(rows.length / MAX_TABLE_ROW_COUNT) }, (_value, index) => ({
    title,
    rows: rows.slice(index * MAX_TABLE_ROW_COUNT, (index + 1) * MAX_TABLE_ROW_COUNT),
  }));
}

function countRows(tables: readonly FrequencyTable[]): number {
  return tables.reduce((rowCount, { rows }) => rowCount + HEADING_ROW_COUNT + rows.length, 0);
}

/** Returns the tables of each page. Empty tables are omitted. */
export function paginateTables(tables: readonly FrequencyTable[]): FrequencyTable[][] {
  const pages: FrequencyTable[][] = [];
  for (const table of tables.flatMap(splitTable)) {
    const lastPage = pages.at(-1);
    if (lastPage && countRows([...lastPage, table]) <= PAGE_ROW_COUNT) lastPage.push(table);
    else pages.push([table]);
  }
  return pages;
}
