import { screen } from '@testing-library/react-native';
import { addDays, createCustomSymptom, type DayEntry } from '@tidelle/core';

import { launchApp, pressControl, type DeviceOptions } from '../../../test/TestDevice';

const HEADACHE_PATTERN = 'Headache came before your period in 4 of your last 5 cycles';

/** Returns 5-day periods that are 30 days apart, newest first from 2026-11-01. */
function buildPeriods(periodCount: number): [string, string][] {
  return Array.from({ length: periodCount }, (_value, index) => [
    addDays('2026-11-01', -30 * index),
    addDays('2026-11-05', -30 * index),
  ]);
}

/** Returns an entry on `cycleDay` of each of the last 4 complete cycles. */
function buildEntries(cycleDay: number, fields: Partial<DayEntry>): DayEntry[] {
  return buildPeriods(5)
    .slice(1)
    .map(([startDate]) => ({
      date: addDays(startDate, cycleDay - 1),
      flow: null,
      mood: null,
      symptoms: [],
      note: null,
      ...fields,
    }));
}

const PATTERN_OPTIONS: DeviceOptions = {
  periods: buildPeriods(6),
  seedRecords: (editor) =>
    editor.saveRecords('dayEntry', [
      ...buildEntries(29, { symptoms: ['headache'] }),
      ...buildEntries(15, { mood: 'happy' }),
    ]),
};

async function openInsights(options?: DeviceOptions) {
  await launchApp(options);
  await pressControl('Insights');
}

it('shows the averages and the variation', async () => {
  await openInsights();

  expect(await screen.findByLabelText('Avg. cycle: 30 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg. period: 5 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Variation: ±0.7 d')).toBeOnTheScreen();
});

it('shows the dates of a tapped bar', async () => {
  await openInsights();

  await pressControl(/29-day cycle/, 'radio');

  expect(screen.getByText(/^3 Sept? 2026 – 1 Oct 2026$/)).toBeOnTheScreen();
});

it('marks a 600-day interval as not averaged', async () => {
  await openInsights({ periods: [[addDays('2026-10-02', -600)], ...buildPeriods(2)] });

  await pressControl(/600-day cycle/, 'radio');

  expect(screen.getByText('Not in your averages')).toBeOnTheScreen();
});

it('mounts only some of 120 bars', async () => {
  await openInsights({ periods: buildPeriods(120) });

  expect((await screen.findAllByRole('radio', { name: /30-day cycle/ })).length).toBeLessThan(60);
});

it('opens the period editor from the empty state', async () => {
  await openInsights({ periods: [] });

  await pressControl('Add a period');

  expect(await screen.findByText('First day')).toBeOnTheScreen();
});

it('explains the missing chart during the first cycle', async () => {
  await openInsights({ periods: buildPeriods(1) });

  expect(await screen.findByText('Your first cycle is under way')).toBeOnTheScreen();
});

it('states how many more cycles patterns need', async () => {
  await openInsights();

  expect(await screen.findByText(/1 more complete cycle,/)).toBeOnTheScreen();
});

it('shows an empty state when nothing recurs', async () => {
  await openInsights({ periods: buildPeriods(6) });

  expect(await screen.findByText('No patterns yet')).toBeOnTheScreen();
});

it.each([
  HEADACHE_PATTERN,
  'You felt happy on your estimated fertile days in 4 of your last 5 cycles',
])('shows the pattern "%s"', async (sentence) => {
  await openInsights(PATTERN_OPTIONS);

  expect(await screen.findByText(sentence)).toBeOnTheScreen();
});

it.each<[string, DeviceOptions]>([
  ['the period is late', { today: '2026-12-04' }],
  ['predictions are paused', { profile: { pausedSince: '2026-11-08', pauseReason: 'other' } }],
  ['fertile days are hidden', { profile: { hideFertileDays: true } }],
])('names no fertile days when %s', async (_condition, options) => {
  await openInsights({ ...PATTERN_OPTIONS, ...options });
  await screen.findByText(HEADACHE_PATTERN);

  expect(screen.queryByText(/fertile/i)).not.toBeOnTheScreen();
});

it('shows a custom symptom as typed', async () => {
  const symptoms = [createCustomSymptom('Sleep <5h & dreams')];
  await openInsights({
    periods: buildPeriods(6),
    seedRecords: (editor) => editor.saveRecords('dayEntry', buildEntries(1, { symptoms })),
  });

  expect(await screen.findByText('Sleep <5h & dreams')).toBeOnTheScreen();
});

it('expands the list of patterns', async () => {
  const symptoms = ['cramps', 'acne', 'nausea', 'fatigue', 'bloating'];
  await openInsights({
    periods: buildPeriods(6),
    seedRecords: (editor) => editor.saveRecords('dayEntry', buildEntries(1, { symptoms })),
  });

  await pressControl('Show all 5');

  expect(screen.getAllByText(/came during your period/)).toHaveLength(5);
});
