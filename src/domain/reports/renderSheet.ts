import { computeFittingScale, computeSketchHeight, layoutSketch } from '../sketch/layoutSketch';
import type { Sketch, SketchViewport } from '../sketch/sketch';
import { formatSvg } from '../sketch/sketchElements';
import { escapeMarkup } from '../text/markup';
import { toTextCell } from '../text/spreadsheet';
import { listTitleFields, renderFieldTable, renderReportPage, type ReportContext } from './reportPage';
import type { Sheet, SheetBlock, SheetTable } from './sheet';

const SHEET_STYLES = `
section { margin-bottom: 3mm; }
section:has(.note) { break-before: avoid; }
section.compact { break-inside: avoid; }
h2 { margin: 0 0 1mm; font-size: 10pt; break-after: avoid; }
td.number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
td.text { text-align: center; word-break: keep-all; overflow-wrap: normal; }
td.remark { min-width: 14mm; font-size: 7.5pt; word-break: keep-all; }
td.name { min-width: 12mm; }
.dense { font-size: 7.5pt; }
.dense th, .dense td { padding: 0.7mm 0.9mm; }
.dense th { white-space: normal; word-break: keep-all; overflow-wrap: normal; }
.total th { text-align: right; }
.total:last-child > * { font-weight: bold; }
figure { margin: 0; border: 0.5pt solid #000; }
svg { display: block; margin: auto; }
figcaption { padding: 0 2mm 1mm; font-size: 8pt; text-align: right; }
.note { margin: 0; font-size: 8pt; }
`;

/** The largest figure; a smaller sketch takes less height. */
const FIGURE_VIEWPORT: SketchViewport = {
  width: 670,
  height: 620,
  fontSize: 11,
  colors: { text: '#000', mutedText: '#222', accent: '#000', danger: '#b71c1c', surface: '#fff' },
};

const CSS_PIXELS_PER_METER = 96 / 0.0254;
/** 不動産登記規則 第77条 asks for 1/250 where the lot allows it. */
const SCALE_DENOMINATORS = [250, 500, 1_000, 2_500, 5_000];
/** A table up to this long is kept on one page. */
const MAX_COMPACT_ROW_COUNT = 20;

function renderFigure(sketch: Sketch, legend: string = ''): string {
  const minDenominator = CSS_PIXELS_PER_METER / computeFittingScale(sketch, FIGURE_VIEWPORT);
  const denominator =
    SCALE_DENOMINATORS.find((candidate) => candidate >= minDenominator) ??
    Math.ceil(minDenominator / 10_000) * 10_000;
  const pixelsPerMeter = CSS_PIXELS_PER_METER / denominator;
  const viewport = {
    ...FIGURE_VIEWPORT,
    pixelsPerMeter,
    height: computeSketchHeight(sketch, pixelsPerMeter),
  };
  const svg = formatSvg(layoutSketch(sketch, viewport), viewport);
  return `<figure>${svg}<figcaption>${escapeMarkup(legend)}&emsp;縮尺 1/${denominator}（A4 等倍印刷時）</figcaption></figure>`;
}

function renderTable({ columns, rows, totals = [] }: SheetTable): string {
  const header = columns.map(({ title }) => `<th>${escapeMarkup(title)}</th>`).join('');
  const body = rows.map((cells) => {
    const cellsHtml = columns.map(
      ({ kind = 'number' }, index) => `<td class="${kind}">${escapeMarkup(cells[index] ?? '')}</td>`,
    );
    return `<tr>${cellsHtml.join('')}</tr>`;
  });
  const footer = totals.map(
    ([label, value]) =>
      `<tr class="total"><th colspan="${columns.length - 1}">${escapeMarkup(label)}</th><td class="number">${escapeMarkup(value)}</td></tr>`,
  );
  const className = columns.length > 8 ? 'ruled dense' : 'ruled';
  return `<table class="${className}"><thead><tr>${header}</tr></thead><tbody>${[...body, ...footer].join('')}</tbody></table>`;
}

function renderBlockContent(block: SheetBlock, { isLocalFrame }: ReportContext): string {
  switch (block.type) {
    case 'table':
      return renderTable(block);
    case 'fields':
      return renderFieldTable(block.rows);
    case 'notes':
      return block.lines.map((line) => `<p class="note">${escapeMarkup(line)}</p>`).join('');
    case 'figure':
      return renderFigure({ ...block.sketch, hasArbitraryAxes: isLocalFrame }, block.legend);
  }
}

export function renderSheetHtml(
  { title, warning, blocks }: Sheet,
  context: ReportContext,
  extraStyles: string = '',
): string {
  const sections = blocks.map((block) => {
    const isCompact = block.type !== 'table' || block.rows.length <= MAX_COMPACT_ROW_COUNT;
    const heading = block.title === undefined ? '' : `<h2>${escapeMarkup(block.title)}</h2>`;
    return `<section class="${isCompact ? 'compact' : ''}">${heading}${renderBlockContent(block, context)}</section>`;
  });
  return renderReportPage({
    title,
    context,
    warning,
    bodyHtml: sections.join('\n'),
    styles: SHEET_STYLES + extraStyles,
  });
}

export const MAX_PREVIEW_ROW_COUNT = 200;

export function isPreviewTruncated({ blocks }: Sheet): boolean {
  return blocks.some((block) => block.type === 'table' && block.rows.length > MAX_PREVIEW_ROW_COUNT);
}

/** The sheet as one continuous page, scaled to `width` pixels. */
export function renderSheetPreview(sheet: Sheet, context: ReportContext, width: number): string {
  const blocks = sheet.blocks.map((block) =>
    block.type === 'table' ? { ...block, rows: block.rows.slice(0, MAX_PREVIEW_ROW_COUNT) } : block,
  );
  const zoom = width / (0.2 * CSS_PIXELS_PER_METER);
  return renderSheetHtml(
    { ...sheet, blocks },
    context,
    `body { width: 180mm; margin: 10mm auto; zoom: ${zoom}; }`,
  );
}

function listBlockRows(block: Exclude<SheetBlock, { type: 'figure' }>): string[][] {
  switch (block.type) {
    case 'table':
      return [
        block.columns.map(({ title }) => title),
        ...block.rows.map((cells) =>
          cells.map((cell, index) => (block.columns[index].kind === 'name' ? toTextCell(cell) : cell)),
        ),
        ...(block.totals ?? []),
      ];
    case 'fields':
      return block.rows.flat();
    case 'notes':
      return block.lines.map((line) => [line]);
  }
}

/** The sheet without its figures, as rows for `encodeSpreadsheetCsv`. */
export function listSheetRows({ title, warning, blocks }: Sheet, context: ReportContext): string[][] {
  const toRows = (text: string | undefined): string[][] => (text === undefined ? [] : [[text]]);
  return [
    [title],
    ...listTitleFields(context).flat(),
    ...toRows(warning),
    ...blocks.flatMap((block) =>
      block.type === 'figure' ? [] : [[], ...toRows(block.title), ...listBlockRows(block)],
    ),
  ];
}
