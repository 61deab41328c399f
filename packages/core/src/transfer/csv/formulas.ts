/**
 * Matches a cell that a spreadsheet would evaluate, which is exported after an apostrophe.
 * Papa Parse's default pattern misses a cell with a line break.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
