import { buildDoctorReport, createCustomSymptom, type Cycle, type DayEntry } from '@tidelle/core';

import '../../i18n';
import { getPaperSize } from './paperSize';
import { buildReportContent } from './reportContent';
import { renderReportHtml } from './reportHtml';

interface ReportOptions {
  firstCycle?: Partial<Cycle>;
  entry?: Partial<DayEntry>;
  displayName?: string;
}

function renderReport({ firstCycle, entry, displayName = 'Maya' }: ReportOptions): string {
  const report = buildDoctorReport({
    cycles: [
      { startDate: '2026-10-02', endDate: '2026-10-05', excluded: false, ...firstCycle },
      { startDate: '2026-11-01', endDate: '2026-11-05', excluded: false },
    ],
    entries: [{ date: '2026-11-02', flow: null, mood: null, symptoms: [], note: null, ...entry }],
    cycleCount: 6,
    today: '2026-11-10',
  });
  if (!report) throw new Error('buildDoctorReport returned null');
  return renderReportHtml(buildReportContent(report, displayName), getPaperSize('GB'));
}

it('escapes a custom symptom', () => {
  const html = renderReport({ entry: { symptoms: [createCustomSymptom('<i>Hot & cold')] } });

  expect(html).toContain('&#60;i&#62;Hot &#38; cold');
  expect(html).not.toContain('<i>');
});

it('escapes the display name', () => {
  expect(renderReport({ displayName: 'Maya <3' })).toContain('Maya &#60;3');
});

it('omits notes', () => {
  expect(renderReport({ entry: { note: 'Private thought' } })).not.toContain('Private thought');
});

it('marks an excluded cycle and explains the marker', () => {
  expect(renderReport({ firstCycle: { excluded: true } })).toMatch(
    /30 days \*.*\* Not in the averages/s,
  );
});

it('marks an out-of-range cycle and explains the marker', () => {
  const html = renderReport({ firstCycle: { startDate: '2026-08-01', endDate: null } });

  expect(html).toMatch(/92 days †.*† Not in the averages/s);
});

it('names the lengths that the averages ignore', () => {
  expect(renderReport({ firstCycle: { excluded: true } })).toContain(
    'leave out 1 cycle of 30 days',
  );
});

it('states no length for a period without a logged end', () => {
  expect(renderReport({ firstCycle: { endDate: null } })).toContain('No end logged');
});

it('does not claim 0 heavy days when no flow is logged', () => {
  expect(renderReport({})).not.toMatch(/\b0 days/);
});

it('has one page without symptoms and moods', () => {
  expect(renderReport({})).toContain('Page 1 of 1');
});

it('keeps every symptom of a table that spans pages', () => {
  const symptoms = Array.from({ length: 60 }, (_value, index) =>
    createCustomSymptom(`Symptom ${index}`),
  );

  expect(renderReport({ entry: { symptoms } }).match(/<td>Symptom \d+/g)).toHaveLength(60);
});
