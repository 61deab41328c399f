import { t } from 'i18next';

import type { PaperSize } from '../files/fileSharer';
import { renderFrequencyPage } from './frequencyPageHtml';
import { html, type Markup } from './markup';
import { paginateTables } from './pagination';
import type { ReportContent } from './reportContent';
import { renderStyles } from './reportStyles';
import { renderSummaryPage } from './summaryPageHtml';

/** iOS does not repeat fixed or table footers in print, so each page contains its own. */
function renderPage(
  content: ReportContent,
  body: Markup,
  position: { pageNumber: number; pageCount: number },
): Markup {
  return html`<section class="page">
    <header>
      <div>
        <h1>${t('report.document.title')}</h1>
        <p>${content.subtitle}</p>
      </div>
      <b class="brand">${t('common.appName')}</b>
    </header>
    ${body}
    <footer>
      <b>${t('disclaimer.summary')}</b>
      <div class="row">
        <small>${content.source}</small>
        <small>${t('report.document.pageNumber', position)}</small>
      </div>
    </footer>
  </section>`;
}

/** Returns a self-contained document: it has no script and loads no resource. */
export function renderReportHtml(content: ReportContent, paperSize: PaperSize): string {
  const bodies = [
    renderSummaryPage(content),
    ...paginateTables(content.frequencyTables).map(renderFrequencyPage),
  ];
  const pages = bodies.map((body, index) =>
    renderPage(content, body, { pageNumber: index + 1, pageCount: bodies.length }),
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('report.document.title')}</title>
        ${renderStyles(paperSize)}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.html;
}
