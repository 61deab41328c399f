import { PHASE_COLORS, THEMES } from '../../constants/theme';
import type { PaperSize } from '../files/fileSharer';
import { TIMELINE_HEIGHT } from './flowTimeline';
import { html, type Markup } from './markup';

/** WebKit prints 1.25 CSS pixels per point and Chromium 1.33, so WebKit's page is the smaller. */
const WEBKIT_PIXELS_PER_POINT = 1.25;
const ROUNDING_TOLERANCE_PIXELS = 6;

/** Margins are the padding of `.page`, because iOS and Android configure page margins differently. */
export function renderStyles({ width, height }: PaperSize): Markup {
  const { text, textMuted, border, primary, menstruation } = THEMES.light.colors;
  const pageHeight = Math.floor(height * WEBKIT_PIXELS_PER_POINT) - ROUNDING_TOLERANCE_PIXELS;
  return html`<style>
    @page {
      size: ${width}pt ${height}pt;
      margin: 0;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      color: ${text};
      font:
        12px/16px -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      -webkit-text-size-adjust: none;
    }
    .page {
      position: relative;
      min-height: ${pageHeight}px;
      padding: 36px 44px 72px;
    }
    .page + .page {
      page-break-before: always;
    }
    header,
    .row {
      display: flex;
      justify-content: space-between;
      gap: 12px;
    }
    header {
      padding-bottom: 8px;
      border-bottom: 2px solid ${primary};
    }
    footer {
      position: absolute;
      right: 44px;
      bottom: 24px;
      left: 44px;
      padding-top: 6px;
      border-top: 1px solid ${textMuted};
    }
    h1,
    .brand {
      font-size: 22px;
      line-height: 28px;
    }
    .brand {
      color: ${primary};
    }
    h2 {
      color: ${text};
      font-size: 14px;
    }
    small,
    th {
      color: ${textMuted};
      font-size: 11px;
      line-height: 14px;
    }
    small {
      display: block;
    }
    .truncate {
      min-width: 0;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    .figures {
      display: grid;
      grid-template-columns: repeat(3, 1fr);
      gap: 8px;
      margin: 14px 0 6px;
    }
    .figures div {
      padding: 7px 12px;
      border: 1px solid ${border};
      border-radius: 8px;
    }
    .figures b {
      font-size: 19px;
      line-height: 24px;
    }
    table {
      width: 100%;
      margin-top: 14px;
      border-collapse: collapse;
      table-layout: fixed;
    }
    th,
    td {
      height: 26px;
      border-bottom: 1px solid ${border};
      text-align: left;
    }
    th {
      border-color: ${textMuted};
    }
    svg {
      display: block;
      width: 100%;
      height: ${TIMELINE_HEIGHT}px;
    }
    svg text {
      fill: ${textMuted};
      font-size: 10px;
      font-weight: 400;
      text-anchor: middle;
    }
    .baseline {
      fill: ${PHASE_COLORS.luteal};
    }
    .period {
      fill: ${menstruation};
      fill-opacity: 0.2;
    }
    .flow {
      fill: ${menstruation};
    }
    .cycles td {
      height: 28px;
    }
    .legend {
      display: flex;
      align-items: flex-end;
      justify-content: flex-end;
      gap: 4px;
      margin: 6px 0;
    }
    .legend svg {
      width: 10px;
      margin-left: 8px;
    }
    .highlights {
      display: grid;
      grid-template-columns: repeat(2, minmax(0, 1fr));
      gap: 28px;
      margin-top: 16px;
    }
    .highlights .row {
      padding: 3px 0;
      border-bottom: 1px solid ${border};
      white-space: nowrap;
    }
    .frequencies {
      margin-bottom: 8px;
    }
    .frequencies td {
      line-height: 12px;
      overflow-wrap: anywhere;
    }
    .frequencies tr > :not(:first-child) {
      text-align: right;
    }
  </style>`;
}
