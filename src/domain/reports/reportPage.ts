import { getPlaneZone } from '../geodesy/planeZones';
import { formatDate } from '../text/dates';
import { escapeMarkup } from '../text/markup';

// Sheets are handed to Japanese offices, so their text is Japanese in either language of the app.

/** What the title block of every sheet states. */
export interface ReportContext {
  organizationName: string;
  siteName: string;
  /** Absent for a sheet that covers the whole site. */
  sectionName?: string;
  authorName: string;
  zone: number;
  geoidModel: string;
  /** The site is in 任意座標, so the sheet claims no zone or datum. */
  isLocalFrame: boolean;
  createdAt: number;
}

export type ReportField = [label: string, value: string];

/** The title block, row by row. */
export function listTitleFields(context: ReportContext): ReportField[][] {
  const { organizationName, siteName, sectionName, authorName, zone, geoidModel, isLocalFrame, createdAt } =
    context;
  return [
    [
      ['現場名', sectionName === undefined ? siteName : `${siteName}（${sectionName}）`],
      ['作成者', `${organizationName} ${authorName}`],
      ['作成日', formatDate(createdAt)],
    ],
    [
      ['座標系', isLocalFrame ? '任意座標系' : `平面直角座標系 第${getPlaneZone(zone).numeral}系`],
      ['測地系', isLocalFrame ? '任意座標（公共座標ではない）' : '世界測地系（測地成果2024）'],
      ['ジオイド', geoidModel],
    ],
  ];
}

/** In the order of the CSS shorthand. */
export const PAGE_MARGINS_MM = { top: 14, right: 12, bottom: 16, left: 18 };

const PAGE_STYLES = `
@page { size: A4 portrait; margin: ${Object.values(PAGE_MARGINS_MM).join('mm ')}mm;
  @bottom-center { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; -webkit-text-size-adjust: none; }
body { margin: 0; color: #000; background: #fff; print-color-adjust: exact; -webkit-print-color-adjust: exact;
  font: 9pt/1.35 "Hiragino Sans", "Yu Gothic", "Noto Sans CJK JP", "Noto Sans JP", sans-serif; }
h1 { margin: 0 0 3mm; font-size: 16pt; letter-spacing: 0.5em; text-indent: 0.5em; text-align: center; }
table { width: 100%; border-collapse: collapse; }
.page { table-layout: fixed; }
.page > * > tr > td { padding: 0 1px; }
.ruled th, .ruled td { padding: 0.55mm 1.4mm; border: 0.5pt solid #000; overflow-wrap: anywhere; }
.ruled th { background: #eee; font-weight: normal; white-space: nowrap; }
.ruled tr { break-inside: avoid; }
.title-caption { height: 5mm; margin: -5mm 0 0; font-size: 8pt; text-align: right; }
.title-block { margin-bottom: 3mm; font-size: 8pt; }
.warning { margin: 0 0 3mm; padding: 2mm 3mm; border: 2pt solid #b71c1c; color: #b71c1c; font-size: 10pt; font-weight: bold; }
`;

/** A ruled table of labelled values. */
export function renderFieldTable(rows: ReportField[][], className: string = ''): string {
  const renderField = ([label, value]: ReportField): string =>
    `<th>${escapeMarkup(label)}</th><td>${escapeMarkup(value)}</td>`;
  const rowsHtml = rows.map((fields) => `<tr>${fields.map(renderField).join('')}</tr>`);
  return `<table class="ruled ${className}">${rowsHtml.join('')}</table>`;
}

interface ReportPage {
  title: string;
  /** A short line to the right of the title. It adds no height. */
  caption?: string;
  context: ReportContext;
  /** Boxed below the title block of every page. */
  warning?: string;
  /** Already escaped. It is 179 mm wide and has about 235 mm of each page; class `ruled` draws a table's lines. */
  bodyHtml: string;
  /** CSS for `bodyHtml`. */
  styles?: string;
}

/** A complete A4 portrait document whose title and title block repeat on every page. */
export function renderReportPage({
  title,
  caption,
  context,
  warning,
  bodyHtml,
  styles = '',
}: ReportPage): string {
  const header = [
    `<h1>${escapeMarkup(title)}</h1>`,
    caption === undefined ? '' : `<p class="title-caption">${escapeMarkup(caption)}</p>`,
    renderFieldTable(listTitleFields(context), 'title-block'),
    warning === undefined ? '' : `<p class="warning">${escapeMarkup(warning)}</p>`,
  ];
  return `<!doctype html>
<html lang="ja"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${escapeMarkup(title)}</title><style>${PAGE_STYLES}${styles}</style></head>
<body><table class="page" role="presentation"><thead><tr><td>${header.join('')}</td></tr></thead>
<tbody><tr><td>${bodyHtml}</td></tr></tbody></table></body></html>`;
}
