import { t } from 'i18next';

import { html, type Markup } from './markup';
import type { FrequencyTable } from './reportContent';

const COLUMNS = ['cycles', 'days', 'before', 'during', 'other'] as const;

function renderFrequencyTable({ title, rows }: FrequencyTable): Markup {
  const bodyRows = rows.map(
    (row) =>
      html`<tr>
        <td>${row.label}</td>
        <td>${row.cycleShare}</td>
        <td><b>${row.dayCount}</b></td>
        <td>${row.beforePeriodDayCount}</td>
        <td>${row.duringPeriodDayCount}</td>
        <td>${row.otherDayCount}</td>
      </tr>`,
  );
  return html`<table class="frequencies">
    <tr>
      <th style="width: 38%"><h2>${title}</h2></th>
      ${COLUMNS.map((column) => html`<th>${t(`report.frequencies.columns.${column}`)}</th>`)}
    </tr>
    ${bodyRows}
  </table>`;
}

export function renderFrequencyPage(tables: readonly FrequencyTable[]): Markup {
  return html`${tables.map(renderFrequencyTable)}<small>${t('report.frequencies.note')}</small>`;
}
