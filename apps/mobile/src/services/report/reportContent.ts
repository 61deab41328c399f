import {
  MAX_CYCLE_LENGTH,
  MIN_CYCLE_LENGTH,
  type DoctorReport,
  type ReportCycle,
  type ReportFrequency,
} from '@tidelle/core';
import { t } from 'i18next';

import { formatDate, formatSymptom } from '../../i18n/formatters';
import { buildTimeline, calculateTimelineDayCount, type Timeline } from './flowTimeline';
import { buildReportFigures, formatDayCount, type ReportFigure } from './reportFigures';

interface CycleRow {
  start: string;
  length: string;
  periodLength: string;
  timeline: Timeline;
}

interface FrequencyRow extends ReportFrequency<string> {
  label: string;
  cycleShare: string;
  summary: string;
}

export interface FrequencyTable {
  title: string;
  rows: FrequencyRow[];
}

/** The localized report as plain text and geometry. The preview and the PDF both render it. */
export interface ReportContent {
  fileName: string;
  subtitle: string;
  source: string;
  figures: ReportFigure[];
  /** Names the lengths that `figures` ignores, so a reader does not overlook them. */
  exclusionNotice: string | null;
  timelineDayCount: number;
  cycleRows: CycleRow[];
  cycleNotes: string[];
  frequencyTables: FrequencyTable[];
}

function buildCycleRow(cycle: ReportCycle, timelineDayCount: number): CycleRow {
  const { startDate, dayCount, isCurrent, loggedPeriodLength, exclusion } = cycle;
  const length = isCurrent ? t('report.cycles.inProgress') : formatDayCount(dayCount);
  return {
    start: formatDate(startDate, 'shortDayMonthYear'),
    length: exclusion ? `${length} ${t(`report.cycles.markers.${exclusion}`)}` : length,
    periodLength:
      loggedPeriodLength === null ? t('report.cycles.noEnd') : formatDayCount(loggedPeriodLength),
    timeline: buildTimeline(cycle, timelineDayCount),
  };
}

function formatExclusionNotice(cycles: readonly ReportCycle[]): string | null {
  const lengths = cycles
    .filter((cycle) => !cycle.isCurrent && cycle.exclusion !== null)
    .map((cycle) => cycle.dayCount);
  if (lengths.length === 0) return null;
  return t('report.figures.exclusions', { count: lengths.length, lengths: lengths.join(', ') });
}

function listCycleNotes(cycles: readonly ReportCycle[], timelineDayCount: number): string[] {
  const exclusions = new Set(cycles.flatMap((cycle) => cycle.exclusion ?? []));
  const notes = [...exclusions].map((exclusion): string =>
    t(`report.cycles.notes.${exclusion}`, { minimum: MIN_CYCLE_LENGTH, maximum: MAX_CYCLE_LENGTH }),
  );
  if (cycles.some((cycle) => cycle.dayCount > timelineDayCount)) {
    notes.push(t('report.cycles.notes.truncated', { day: timelineDayCount }));
  }
  return notes;
}

function buildFrequencyRow(
  frequency: ReportFrequency<string>,
  label: string,
  totalCycleCount: number,
): FrequencyRow {
  const cycleShare = t('report.frequencies.share', {
    matchCount: frequency.cycleCount,
    count: totalCycleCount,
  });
  const summary = t('report.frequencies.summary', {
    days: formatDayCount(frequency.dayCount),
    cycleShare,
    count: totalCycleCount,
  });
  return { ...frequency, label, cycleShare, summary };
}

export function buildReportContent(
  report: DoctorReport,
  displayName: string | null,
): ReportContent {
  const { cycles, symptoms, moods, createdOn } = report;
  const timelineDayCount = calculateTimelineDayCount(cycles);
  const start = formatDate(report.startDate, 'shortDayMonthYear');
  const end = formatDate(createdOn, 'shortDayMonthYear');
  const subtitleParts = [
    displayName,
    t('report.cycleCount', { count: cycles.length }),
    t('common.range', { start, end }),
  ];
  return {
    fileName: t('report.document.fileName', { date: createdOn }),
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    source: t('report.document.source', { date: end }),
    figures: buildReportFigures(report),
    exclusionNotice: formatExclusionNotice(cycles),
    timelineDayCount,
    cycleRows: cycles.map((cycle) => buildCycleRow(cycle, timelineDayCount)),
    cycleNotes: listCycleNotes(cycles, timelineDayCount),
    frequencyTables: [
      {
        title: t('report.frequencies.symptoms'),
        rows: symptoms.map((symptom) =>
          buildFrequencyRow(symptom, formatSymptom(symptom.value), cycles.length),
        ),
      },
      {
        title: t('report.frequencies.moods'),
        rows: moods.map((mood) =>
          buildFrequencyRow(mood, t(`dayLog.moods.${mood.value}`), cycles.length),
        ),
      },
    ],
  };
}
