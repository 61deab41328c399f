import type { LocalDate } from '../../dates/localDate';
import {
  createCustomSymptom,
  FLOWS,
  MAX_CUSTOM_SYMPTOM_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SYMPTOM_COUNT,
  type DayEntry,
  type Flow,
  type Mood,
} from '../../dayEntries/dayEntry';
import { sanitizeText } from '../../text/text';
import type { ImportSkipReason } from '../types';
import { findMood, findSymptomCode, indicatesAbsence } from '../vocabulary';

/** What one row of a file states about a day. Moods and symptoms are in the file's own terms. */
export interface DayObservation {
  flow?: Flow;
  /** Defaults to whether `flow` is light, medium or heavy. */
  isPeriodDay?: boolean;
  isPeriodStart?: boolean;
  excludesCycle?: boolean;
  moods?: readonly string[];
  symptoms?: readonly string[];
  note?: string;
}

type SkipReporter = (reason: ImportSkipReason, value?: string) => void;

function truncateText(text: string, maxLength: number): string {
  // A code point has at most 2 UTF-16 units, so the first slice bounds the array.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/** Other apps list some of Tidelle's symptoms, such as mood swings, as moods. */
function isSymptomTerm(moodTerm: string): boolean {
  return !findMood(moodTerm) && findSymptomCode(moodTerm) !== undefined;
}

function selectMood(terms: readonly string[], reportSkip: SkipReporter): Mood | null {
  let selectedMood: Mood | null = null;
  for (const term of terms) {
    if (indicatesAbsence(term) || isSymptomTerm(term)) continue;
    const mood = findMood(term);
    if (!mood) reportSkip('unknown_mood', term);
    else if (selectedMood === null) selectedMood = mood;
    else if (mood !== selectedMood) reportSkip('extra_mood', term);
  }
  return selectedMood;
}

function convertSymptom(term: string, reportSkip: SkipReporter): string {
  const label = truncateText(term, MAX_CUSTOM_SYMPTOM_LENGTH);
  if (label !== term) reportSkip('truncated_symptom', term);
  return findSymptomCode(term) ?? createCustomSymptom(label);
}

function mergeSymptoms(terms: readonly string[], reportSkip: SkipReporter): string[] {
  const symptoms = new Set(
    terms
      .map((term) => sanitizeText(term).normalize())
      .filter((term) => !indicatesAbsence(term))
      .map((term) => convertSymptom(term, reportSkip)),
  );
  if (symptoms.size > MAX_SYMPTOM_COUNT) reportSkip('extra_symptoms');
  return [...symptoms].slice(0, MAX_SYMPTOM_COUNT);
}

function mergeNotes(notes: readonly string[], reportSkip: SkipReporter): string | null {
  const fullNote = [...new Set(notes.map(sanitizeText))].filter(Boolean).join('\n').normalize();
  const note = truncateText(fullNote, MAX_NOTE_LENGTH);
  if (note !== fullNote) reportSkip('truncated_note');
  return note === '' ? null : note;
}

/** Merges `observations` into an entry within the server's limits. The heaviest flow wins. */
export function buildDayEntry(
  date: LocalDate,
  observations: readonly DayObservation[],
  reportSkip: SkipReporter,
): DayEntry {
  const flows = FLOWS.filter((level) => observations.some(({ flow }) => flow === level));
  const moodTerms = observations.flatMap(({ moods = [] }) => moods);
  const symptomTerms = observations.flatMap(({ symptoms = [] }) => symptoms);
  const notes = observations.map(({ note = '' }) => note);
  return {
    date,
    flow: flows.at(-1) ?? null,
    mood: selectMood(moodTerms, reportSkip),
    symptoms: mergeSymptoms([...symptomTerms, ...moodTerms.filter(isSymptomTerm)], reportSkip),
    note: mergeNotes(notes, reportSkip),
  };
}
