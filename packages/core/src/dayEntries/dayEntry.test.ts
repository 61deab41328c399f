import { createCustomSymptom, isDayEntryEmpty, isSymptomCode, rankSymptoms } from './dayEntry';

it('ranks symptoms by frequency and then by the fixed order', () => {
  const entries = [{ symptoms: ['acne', 'custom:Itchy'] }, { symptoms: ['custom:Itchy'] }];

  expect(rankSymptoms(entries).slice(0, 3)).toEqual(['custom:Itchy', 'acne', 'cramps']);
});

it('keeps a custom label distinct from an equal symptom code', () => {
  expect(isSymptomCode(createCustomSymptom('cramps'))).toBe(false);
});

it('treats flow "none" as logged data', () => {
  expect(
    isDayEntryEmpty({ date: '2026-11-01', flow: 'none', mood: null, symptoms: [], note: null }),
  ).toBe(false);
});
