import { t } from 'i18next';

import { buildTimelineLegend, TIMELINE_HEIGHT, type Timeline } from './flowTimeline';
import { html, type Markup } from './markup';
import type { FrequencyTable, ReportContent } from './reportContent';

const AXIS_INTERVAL_DAYS = 7;
const HIGHLIGHT_ROW_COUNT = 3;

function renderTimeline({ dayCount, rectangles }: Timeline): Markup {
  return html`<svg viewBox="0 0 ${dayCount} ${TIMELINE_HEIGHT}" preserveAspectRatio="none">
    ${rectangles.map(({ kind, x, y, width, height }) => html`<rect class="${kind}" x="${x}" y="${y}" width="${width}" height="${height}" />`)}
  </svg>`;
}

function renderAxis(dayCount: number): Markup {
  // A label on the last day would be clipped.
  const labelCount = Math.ceil((dayCount - 1) / AXIS_INTERVAL_DAYS);
  const labels = Array.from({ length: labelCount }, (_value, index) => {
    const cycleDay = index * AXIS_INTERVAL_DAYS + 1;
    return html`<text x="${(100 * (cycleDay - 0.5)) / dayCount}%" y="13">${cycleDay}</text>`;
  });
  return html`<svg>${labels}</svg>`;
}

function renderCycleTable({ cycleRows, timelineDayCount }: ReportContent): Markup {
  const rows = cycleRows.map(
    ({ start, length, periodLength, timeline }) =>
      html`<tr>
        <td>${start}</td>
        <td><b>${length}</b></td>
        <td>${periodLength}</td>
        <td>${renderTimeline(timeline)}</td>
      </tr>`,
  );
  return html`<table class="cycles">
    <tr>
      <th style="width: 16%">${t('report.cycles.start')}</th>
      <th style="width: 14%">${t('report.cycles.length')}</th>
      <th style="width: 15%">${t('report.cycles.period')}</th>
      <th>${t('report.cycles.flow')}${renderAxis(timelineDayCount)}</th>
    </tr>
    ${rows}
  </table>`;
}

function renderHighlights({ title, rows }: FrequencyTable): Markup {
  const highlights = rows.slice(0, HIGHLIGHT_ROW_COUNT).map(
    ({ label, summary }) =>
      html`<div class="row">
        <p class="truncate">${label}</p>
        <p>${summary}</p>
      </div>`,
  );
  return html`<div>
    <div class="row">
      <h2>${title}</h2>
      <small>${t('report.frequencies.mostLogged')}</small>
    </div>
    ${rows.length > 0 ? highlights : html`<p class="row">${t('report.frequencies.empty')}</p>`}
  </div>`;
}

export function renderSummaryPage(content: ReportContent): Markup {
  const figures = content.figures.map(
    ({ label, value, detail }) =>
      html`<div>
        <p>${label}</p>
        <b>${value}</b> <small>${detail}</small>
      </div>`,
  );
  const legend = buildTimelineLegend().map(
    ({ label, timeline }) => html`${renderTimeline(timeline)}<small>${label}</small>`,
  );
  return html`
    <div class="figures">${figures}</div>
    <p><b>${content.exclusionNotice ?? ''}</b></p>
    ${renderCycleTable(content)}
    <div class="legend">${legend}</div>
    ${content.cycleNotes.map((note) => html`<small>${note}</small>`)}
    <div class="highlights">${content.frequencyTables.map(renderHighlights)}</div>
  `;
}
