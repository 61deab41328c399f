import {
  FLOWS,
  MOODS,
  SYMPTOM_CODES,
  type Flow,
  type Mood,
  type SymptomCode,
} from '../dayEntries/dayEntry';

/** Removes case, width, spacing and punctuation: "Tender breasts." equals "tenderBreasts". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s._\-–—/:?!*#"]/g, '');
}

/** Converts another app's identifier, such as "sex_life" or "SexLife", to "Sex life". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

function createLookup<Code extends string>(
  codes: readonly Code[],
  synonyms: Partial<Record<Code, string[]>>,
) {
  const codesByKeyword = new Map<string, Code>();
  for (const code of codes) {
    for (const term of [code, ...(synonyms[code] ?? [])]) {
      codesByKeyword.set(normalizeKeyword(term), code);
    }
  }
  return (term: string) => codesByKeyword.get(normalizeKeyword(term));
}

export const findFlow = createLookup<Flow>(FLOWS, {
  none: ['no flow', 'no bleeding'],
  spotting: ['spot', 'spots', 'light spotting'],
  light: ['low', 'very light', 'l'],
  medium: ['moderate', 'normal', 'regular', 'med', 'm'],
  heavy: ['high', 'strong', 'very heavy', 'super heavy', 'h'],
});

export const findMood = createLookup<Mood>(MOODS, {
  happy: ['good', 'great'],
  calm: ['balanced', 'fine', 'neutral', 'relaxed', 'ok', 'okay'],
  energetic: ['energized', 'fully energized'],
  sensitive: ['emotional'],
  tired: ['exhausted', 'fatigue', 'low energy', 'sleepy'],
  anxious: ['stressed', 'panic', 'worried'],
  irritable: ['angry', 'irritated', 'grumpy'],
  sad: ['depressed', 'down', 'low'],
});

export const findSymptomCode = createLookup<SymptomCode>(SYMPTOM_CODES, {
  cramps: ['cramp', 'cramping', 'period cramps', 'abdominal cramps', 'drawing pain'],
  back_pain: ['backache', 'lower back', 'lower back pain'],
  bloating: ['bloated'],
  headache: ['headaches'],
  tender_breasts: ['breast tenderness', 'breast pain', 'sore breasts'],
  nausea: ['nauseous', 'nauseated'],
  cravings: ['craving'],
  fatigue: ['tired', 'tiredness', 'exhausted'],
  insomnia: ['trouble sleeping'],
  joint_pain: ['joint'],
  diarrhea: ['diarrhoea'],
  constipation: ['constipated'],
  dizziness: ['dizzy'],
  hot_flashes: ['hot flushes'],
  mood_swings: ['swings', 'mood changes', 'moody'],
});

const ABSENCE_KEYWORDS = new Set(
  ['', 'no', 'n', 'false', 'none', 'n/a', 'pain free', 'feel good', 'everything is fine'].map(
    normalizeKeyword,
  ),
);
const PRESENCE_KEYWORDS = new Set(['yes', 'y', 'true', 'x', '1', '✓', '✔', 'period']);

/** Reports whether `term` is empty or states that there is nothing to log. */
export function indicatesAbsence(term: string): boolean {
  return ABSENCE_KEYWORDS.has(normalizeKeyword(term));
}

export function indicatesPresence(term: string): boolean {
  return PRESENCE_KEYWORDS.has(normalizeKeyword(term));
}
