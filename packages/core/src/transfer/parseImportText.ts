import type { LocalDate } from '../dates/localDate';
import { parseCsvText } from './csv/parseCsvText';
import { AppleHealthParser, isAppleHealthXml } from './formats/AppleHealthParser';
import { parseClueJson, parseLegacyClueJson } from './formats/clue';
import { parseFloJson } from './formats/flo';
import { parseJson } from './formats/parseJson';
import { parseTidelleJson } from './formats/tidelle';
import { rejectImport } from './rejectImport';
import type { ImportOptions, ImportResult } from './types';

// A spreadsheet's title can also start with a bracket.
const JSON_START_PATTERN = /^(\{|\[\s*[[\]{"])/;

function parseJsonText(text: string, today: LocalDate): ImportResult {
  const json = parseJson(text);
  if (json === undefined) return rejectImport('damaged_file');
  return (
    parseTidelleJson(json, today) ??
    parseFloJson(json, today) ??
    parseClueJson(json, today) ??
    parseLegacyClueJson(json, today) ??
    rejectImport('unknown_format')
  );
}

/** Detects the format of `text` by its content and parses it. It never throws for bad input. */
export function parseImportText(text: string, options: ImportOptions): ImportResult {
  // String.trim also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return rejectImport('no_records');
  if (JSON_START_PATTERN.test(trimmedText)) return parseJsonText(trimmedText, options.today);
  if (!isAppleHealthXml(trimmedText)) return parseCsvText(text, options);

  const parser = new AppleHealthParser(options.today);
  parser.writeText(trimmedText);
  return parser.buildResult();
}
