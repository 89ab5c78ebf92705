import type { Business } from '../../../domain/business';
import { buildHtml, type Html } from '../../../domain/html';
import { formatPhoneNumber } from '../../../domain/numberFormat';
import { joinDetails } from '../../../i18n/formatters';

// System fonts only: a web font can load after the page has printed. Old Android web views have
// neither CSS grid nor flex gap.
const STYLE_SHEET = buildHtml`
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
body { font: 10.5pt/1.35 sans-serif; color: #1B1F24; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
article + article { page-break-before: always; }
h1 { font-size: 19pt; line-height: 1.25; color: #17406D; }
h2 { font-size: 13pt; }
h3 { margin-top: 8pt; font-size: 10.5pt; page-break-after: avoid; }
h3 span { font-weight: normal; }
.muted { color: #5A636E; }
.row { display: flex; justify-content: space-between; align-items: center; }
.row > * { min-width: 0; }
.end { flex: none; max-width: 55%; padding-left: 12pt; text-align: right; }
.banner { margin: 12pt 0; padding: 10pt 14pt; border-radius: 9pt; background: #E6EEF7; }
.figure { font-size: 21pt; line-height: 1.2; font-weight: bold; color: #17406D; }
.columns { display: flex; justify-content: space-between; align-items: flex-start; page-break-inside: avoid; }
.columns > * { width: 48.8%; }
table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: 4.5pt 5pt; text-align: right; vertical-align: top; }
th:first-child, td:first-child { text-align: left; }
.grid { margin-top: 4pt; font-size: 9.5pt; line-height: 13pt; }
.grid th { background: #E6EEF7; color: #17406D; }
.grid td { border-bottom: 0.6pt solid #E6E2DA; }
.days td:first-child { white-space: nowrap; }
.days .shift { text-align: center; border-bottom: 0.6pt solid #17406D; border-left: 8pt solid #E6EEF7; }
.closing { margin-top: 14pt; }
.closing > :first-child { width: 44%; }
.closing > .summary { width: 54%; }
.summary td { padding: 3pt 0; }
.summary td:first-child { color: #5A636E; }
.summary td + td { padding-left: 8pt; font-weight: bold; white-space: nowrap; }
.summary th { padding: 6pt 0 3pt; border-top: 0.8pt dashed #A3ACB9; font-size: 12.5pt; }
.upi { justify-content: flex-start; font-size: 9.5pt; }
.upi svg { flex: none; width: 104pt; height: 104pt; margin-right: 6pt; }
.compact .banner { margin: 7pt 0; padding: 6pt 14pt; }
.compact .grid { font-size: 8.5pt; line-height: 11pt; }
.compact .grid th { padding: 2.5pt 4pt 1pt; }
.compact .grid td { padding: 0.8pt 4pt; }
.compact .closing { margin-top: 8pt; font-size: 9.5pt; }
.compact .summary td { padding: 1pt 0; }
.register { font-size: 8pt; line-height: 11pt; }
.register th, .register td { padding: 7pt 3pt; vertical-align: middle; }
.register td:first-child { word-break: break-word; min-width: 80pt; }
.register td:last-child { width: 76pt; border-left: 0.6pt solid #E6E2DA; }
`;

/** The phone's web view runs scripts and reaches the network unless the policy forbids it. */
export function renderDocument(title: string, pages: Html[]): string {
  return buildHtml`<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<title>${title}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${pages}</body>
</html>`.markup;
}

export function renderLetterhead(business: Business, title: string, caption: string): Html {
  const { name, address, phone } = business;
  return buildHtml`<header class="row">
    <div>
      <h1>${name ?? title}</h1>
      <p class="muted">${joinDetails(address, phone && formatPhoneNumber(phone))}</p>
    </div>
    <div class="end">
      ${name !== null && buildHtml`<h2>${title}</h2>`}
      <p class="muted">${caption}</p>
    </div>
  </header>`;
}

type Banner = { title: string; caption: string; amountLabel: string; amountText: string };

export function renderBanner({ title, caption, amountLabel, amountText }: Banner): Html {
  return buildHtml`<section class="banner row">
    <div><h2>${title}</h2><p class="muted">${caption}</p></div>
    <div class="end"><p class="muted">${amountLabel}</p><p class="figure">${amountText}</p></div>
  </section>`;
}
