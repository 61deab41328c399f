import type { LocalDate } from '../dates/localDate';
import { sanitizeText } from '../text/text';

export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export const BLEEDING_FLOWS: readonly Flow[] = ['light', 'medium', 'heavy'];
export const MOODS = [
  'happy',
  'calm',
  'energetic',
  'sensitive',
  'tired',
  'anxious',
  'irritable',
  'sad',
] as const;
export const SYMPTOM_CODES = [
  'cramps',
  'back_pain',
  'bloating',
  'headache',
  'tender_breasts',
  'acne',
  'nausea',
  'cravings',
  'fatigue',
  'insomnia',
  'migraine',
  'pelvic_pain',
  'joint_pain',
  'diarrhea',
  'constipation',
  'dizziness',
  'hot_flashes',
  'night_sweats',
  'brain_fog',
  'mood_swings',
] as const;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SYMPTOM_COUNT = 100;
export const MAX_CUSTOM_SYMPTOM_LENGTH = 40;

const CUSTOM_SYMPTOM_PREFIX = 'custom:';

/** The limit of a stored symptom, prefix included. */
export const MAX_SYMPTOM_LENGTH = CUSTOM_SYMPTOM_PREFIX.length + MAX_CUSTOM_SYMPTOM_LENGTH;

export type Flow = (typeof FLOWS)[number];
export type Mood = (typeof MOODS)[number];
export type SymptomCode = (typeof SYMPTOM_CODES)[number];

export interface DayEntry {
  date: LocalDate;
  /** `null` is unlogged; `'none'` is a logged absence of bleeding. */
  flow: Flow | null;
  mood: Mood | null;
  /** Symptom codes and values from `createCustomSymptom`. */
  symptoms: string[];
  note: string | null;
}

export function isSymptomCode(symptom: string): symptom is SymptomCode {
  return (SYMPTOM_CODES as readonly string[]).includes(symptom);
}

/** The prefix keeps a user's label distinct from present and future symptom codes. */
export function createCustomSymptom(label: string): string {
  return CUSTOM_SYMPTOM_PREFIX + sanitizeText(label);
}

export function getCustomSymptomLabel(symptom: string): string {
  return symptom.replace(CUSTOM_SYMPTOM_PREFIX, '');
}

export function isDayEntryEmpty({ flow, mood, symptoms, note }: DayEntry): boolean {
  return flow === null && mood === null && symptoms.length === 0 && note === null;
}

/** Returns every fixed and previously logged symptom, most frequent first. */
export function rankSymptoms(entries: readonly Pick<DayEntry, 'symptoms'>[]): string[] {
  const counts = new Map<string, number>(SYMPTOM_CODES.map((code) => [code, 0]));
  for (const { symptoms } of entries) {
    for (const symptom of symptoms) counts.set(symptom, (counts.get(symptom) ?? 0) + 1);
  }
  return [...counts].sort((left, right) => right[1] - left[1]).map(([symptom]) => symptom);
}
