import { z } from 'zod';

import type { LocalDate } from '../../dates/localDate';
import { HistoryBuilder } from '../history/HistoryBuilder';
import type { ImportResult } from '../types';
import { findFlow, findSymptomCode, formatIdentifier, normalizeKeyword } from '../vocabulary';
import { parseRows, timestampDateSchema } from './jsonRows';

const termSchema = z
  .object({ option: z.string().nullish(), text: z.string().nullish() })
  .transform(({ option, text }) => option ?? text ?? '');
const measurementSchema = z.object({
  type: z.string(),
  date: timestampDateSchema,
  value: z.union([termSchema, z.array(termSchema)]),
});
const measurementSignatureSchema = z.object({ type: z.string(), date: z.string() });

const legacyFileSchema = z.object({ data: z.array(z.unknown()) });
const legacyDaySchema = z.looseObject({
  day: timestampDateSchema,
  marks_excluded_cycle: z.boolean().nullish(),
});
const legacySignatureSchema = z.object({ day: z.string() });

function addCategory(history: HistoryBuilder, date: LocalDate, category: string, terms: string[]) {
  switch (normalizeKeyword(category)) {
    case 'period':
      for (const term of terms) {
        const flow = findFlow(term);
        history.addObservation(date, flow ? { flow } : { isPeriodDay: true });
        if (!flow) history.skippedRows.push({ reason: 'unknown_flow', date, value: term });
      }
      break;
    case 'spotting':
      history.addObservation(date, { flow: 'spotting' });
      break;
    case 'pain':
    case 'digestion':
      history.addObservation(date, { symptoms: terms.map(formatIdentifier) });
      break;
    case 'feelings':
    case 'mood':
    case 'energy':
      history.addObservation(date, { moods: terms.map(formatIdentifier) });
      break;
    case 'pms':
      history.addObservation(date, { symptoms: ['PMS'] });
      break;
    case 'craving':
      history.addObservation(date, { symptoms: ['cravings'] });
      break;
    case 'tags':
      history.addObservation(date, { symptoms: terms });
      break;
    case 'notes':
      history.addObservation(date, { note: terms.join('\n') });
      break;
    default: {
      // Categories such as skin and stool mix symptoms with states such as "good".
      const symptoms = terms.filter(findSymptomCode);
      if (symptoms.length > 0) history.addObservation(date, { symptoms });
      else history.ignoredFields.add(formatIdentifier(category));
    }
  }
}

/** Reads `measurements.json`. Returns `null` when `json` has another format. */
export function parseClueJson(json: unknown, today: LocalDate): ImportResult | null {
  if (!Array.isArray(json)) return null;
  if (!json.some((row) => measurementSignatureSchema.safeParse(row).success)) return null;

  const history = new HistoryBuilder('clue', today);
  for (const { type, date, value } of parseRows(json, measurementSchema, history.skippedRows)) {
    addCategory(history, date, type, [value].flat());
  }
  return history.buildResult();
}

/** Reads a `.cluedata` backup. Returns `null` when `json` has another format. */
export function parseLegacyClueJson(json: unknown, today: LocalDate): ImportResult | null {
  const rows = legacyFileSchema.safeParse(json).data?.data;
  if (!rows?.some((row) => legacySignatureSchema.safeParse(row).success)) return null;

  const history = new HistoryBuilder('clue', today);
  for (const row of parseRows(rows, legacyDaySchema, history.skippedRows)) {
    const { day: date, marks_excluded_cycle: excludesCycle, ...categories } = row;
    if (excludesCycle) history.addObservation(date, { excludesCycle });
    for (const [category, value] of Object.entries(categories)) {
      const terms = [value].flat().filter((term) => typeof term === 'string');
      if (value !== null) addCategory(history, date, category, terms);
    }
  }
  return history.buildResult();
}
