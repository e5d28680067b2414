import { PALETTES } from '@/constants/theme';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { joinDetails } from '@/rules/text';

import { html, type Markup } from './html';

/** Page dimensions are in points. */
export type PrintDocument = {
  title: string;
  html: string;
  width: number;
  height: number;
  margin: number;
};

type PrintContent = { eyebrow: string; heading: string; body: Markup; isLandscape?: boolean };

const A4 = [595, 842] as const;
const LETTER = [612, 792] as const;
const LETTER_REGIONS = 'US CA MX CL CO CR DO GT NI PA PH PR SV VE'.split(' ');
const PAGE_MARGIN = 40;

/** Lays `body` out on the paper size of the region in `format`. */
export function createPrintDocument(
  { eyebrow, heading, body, isLandscape }: PrintContent,
  format: Format,
): PrintDocument {
  const { locale } = format.conventions;
  const [shortEdge, longEdge] = LETTER_REGIONS.includes(locale.slice(3)) ? LETTER : A4;
  const [width, height] = isLandscape ? [longEdge, shortEdge] : [shortEdge, longEdge];
  const colors = PALETTES.light;
  const title = `${i18n.t('common.appName')} ${heading}`;

  const { markup } = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: ${width}pt ${height}pt;
            margin: ${PAGE_MARGIN}pt;
          }
          body {
            margin: 0;
            font:
              9.5pt/1.35 -apple-system,
              Roboto,
              'Helvetica Neue',
              Arial,
              sans-serif;
            color: ${colors.text};
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
          }
          header {
            margin-bottom: 14pt;
            padding: 14pt 18pt;
            border-radius: 14pt;
            background: linear-gradient(110deg, ${colors.linkTint}, ${colors.positiveTint});
          }
          h1 {
            margin: 2pt 0 0;
            font-size: 19pt;
            overflow-wrap: anywhere;
          }
          h2 {
            margin: 16pt 0 6pt;
            font-size: 12pt;
            break-after: avoid;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          thead {
            display: table-header-group;
          }
          tr,
          section {
            break-inside: avoid;
          }
          th,
          td {
            padding: 3pt 6pt;
            border-bottom: 0.5pt solid ${colors.track};
            text-align: left;
            vertical-align: top;
          }
          th {
            background: ${colors.linkTint};
            color: ${colors.link};
          }
          svg {
            width: 100%;
            font-size: 9px;
            fill: ${colors.muted};
          }
          .muted {
            color: ${colors.muted};
          }
          .hero {
            margin-bottom: 8pt;
            font-size: 28pt;
            font-weight: 700;
            color: ${colors.button};
          }
          .number {
            text-align: right;
            white-space: nowrap;
            font-variant-numeric: tabular-nums;
          }
          .nowrap {
            white-space: nowrap;
          }
          .text {
            min-width: 40pt;
            overflow-wrap: anywhere;
            white-space: pre-line;
          }
          .total {
            font-weight: 700;
            background: ${colors.positiveTint};
          }
        </style>
      </head>
      <body>
        <header>
          <div class="muted">${joinDetails(i18n.t('common.appName'), eyebrow)}</div>
          <h1>${heading}</h1>
        </header>
        ${body}
      </body>
    </html>`;
  return { title, html: markup, width, height, margin: PAGE_MARGIN };
}
