import { z } from 'zod';

import { addDays, type LocalDate } from '../../dates/localDate';
import { BLEEDING_FLOWS } from '../../dayEntries/dayEntry';
import { HistoryBuilder } from '../history/HistoryBuilder';
import type { ImportResult } from '../types';
import { formatIdentifier, normalizeKeyword } from '../vocabulary';
import { parseRows, rowListSchema, timestampDateSchema } from './jsonRows';
import { parseJson } from './parseJson';

const fileSchema = z.object({
  operationalData: z.object({
    cycles: z.array(z.unknown()),
    point_events_manual_v2: rowListSchema,
    notes: rowListSchema,
  }),
  pointEventsManualData: z.object({ point_events_manual_v2: rowListSchema }).nullish(),
});
const cycleSchema = z.object({
  period_start_date: timestampDateSchema,
  period_end_date: timestampDateSchema.nullish(),
  period_intensity: z.string().nullish(),
  pregnant: z.boolean().nullish(),
});
/** Maps a 0-based day of the period to a level from 1 to 3. */
const intensitySchema = z.record(z.string().regex(/^\d\d?$/), z.number());
const eventSchema = z.object({
  category: z.string(),
  subcategory: z.string().nullish(),
  date: timestampDateSchema,
  local_date: timestampDateSchema.nullish(),
});
const noteSchema = z.object({ date: timestampDateSchema, text: z.string() });

function addFlows(history: HistoryBuilder, startDate: LocalDate, intensityJson: string): void {
  const levels = intensitySchema.safeParse(parseJson(intensityJson)).data;
  if (!levels) history.skippedRows.push({ reason: 'unknown_flow', date: startDate });
  for (const [dayIndex, level] of Object.entries(levels ?? {})) {
    const date = addDays(startDate, Number(dayIndex));
    const flow = BLEEDING_FLOWS[level - 1];
    if (flow) history.addObservation(date, { flow, isPeriodDay: false });
    else history.skippedRows.push({ reason: 'unknown_flow', date, value: String(level) });
  }
}

function addCycle(history: HistoryBuilder, cycle: z.infer<typeof cycleSchema>): void {
  const startDate = cycle.period_start_date;
  if (cycle.pregnant) {
    history.skippedRows.push({ reason: 'pregnancy', date: startDate });
    return;
  }
  history.addPeriod({ startDate, endDate: cycle.period_end_date ?? null });
  if (cycle.period_intensity) addFlows(history, startDate, cycle.period_intensity);
}

function addEvent(history: HistoryBuilder, event: z.infer<typeof eventSchema>): void {
  const date = event.local_date ?? event.date;
  const category = normalizeKeyword(event.category);
  const term = formatIdentifier(event.subcategory ?? '');
  if (category === 'symptom') {
    history.addObservation(date, { symptoms: [term] });
  } else if (category === 'mood') {
    history.addObservation(date, { moods: [term] });
  } else if (category === 'fluid' && term === 'Bloody') {
    history.addObservation(date, { flow: 'spotting' });
  } else {
    history.ignoredFields.add(formatIdentifier(event.category));
  }
}

/** Returns `null` when `json` has another format. */
export function parseFloJson(json: unknown, today: LocalDate): ImportResult | null {
  const file = fileSchema.safeParse(json).data;
  if (!file) return null;

  const history = new HistoryBuilder('flo', today);
  const { skippedRows } = history;
  const { cycles, notes } = file.operationalData;
  const events = [file.operationalData, file.pointEventsManualData].flatMap(
    (section) => section?.point_events_manual_v2 ?? [],
  );
  for (const cycle of parseRows(cycles, cycleSchema, skippedRows)) addCycle(history, cycle);
  for (const event of parseRows(events, eventSchema, skippedRows)) addEvent(history, event);
  for (const { date, text } of parseRows(notes, noteSchema, skippedRows)) {
    history.addObservation(date, { note: text });
  }
  return history.buildResult();
}
