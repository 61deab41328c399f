export { formatCycleCsv, formatHabitCsv } from './exportCsv';
export { formatTidelleJson } from './formats/tidelle';
export { parseImportText } from './parseImportText';
export { countPlannedRecords, planImport, type ImportPlan } from './planImport';
export type { ImportFile } from './streaming/ImportFile';
export { readImportFile } from './streaming/readImportFile';
export type { AccountRecords } from './recordSchemas';
export type * from './types';
