import { fromByteArray } from 'base64-js';
import { computeDistance } from '../geometry/plane';
import {
  renderFieldTable,
  renderReportPage,
  type ReportContext,
  type ReportField,
} from '../reports/reportPage';
import { renderVolumes } from '../reports/volumes';
import { escapeMarkup } from '../text/markup';
import { formatMeters } from '../text/numbers';
import { MIN_POINT_SPACING_METERS, renderLocationSketch, type Surroundings } from './locationSketch';
import {
  formatEdits,
  formatPeriod,
  formatPositionSource,
  formatTakenAt,
  type PhotoDescription,
  type PhotoVariant,
  VIEW_LABELS,
} from './photoDescription';
import { formatCoordinate, type PhotoPosition } from './photoPosition';

/** The print engine holds the whole document in memory. */
export const MAX_LEDGER_PHOTO_COUNT = 300;
/** 250 dpi across the picture's frame. */
export const LEDGER_EDGE_PIXELS = 960;

/** Follows from the height of `article`. */
const PHOTOS_PER_PAGE = 3;
const LEDGER_STYLES = `
article { display: flex; gap: 3mm; height: 76mm; padding-bottom: 2.5mm; break-inside: avoid; }
.picture, .sketch { position: relative; display: flex; align-items: center; justify-content: center; border: 0.5pt solid #000; }
.picture { flex: none; width: 98mm; }
.picture img { width: 100%; height: 100%; object-fit: contain; }
.caption { flex: 1; min-width: 0; display: flex; flex-direction: column; font-size: 8pt; }
.caption h2 { margin: 0 0 1mm; font-size: 9.5pt; line-height: 1.25; overflow-wrap: anywhere; }
.caption h2.long { font-size: 7pt; }
.caption .ruled th { width: 14mm; }
.caption .ruled th, .caption .ruled td { padding: 0.4mm 1.2mm; }
.sketch { flex: 1; min-height: 0; margin-top: 1mm; }
.sketch > svg { position: absolute; width: 100%; height: 100%; }
`;

export interface LedgerEntry extends PhotoDescription {
  /** Absent when the photo could not be read. */
  jpeg?: Uint8Array;
}

export interface LedgerOptions {
  variant: PhotoVariant;
  context: ReportContext;
  surroundings: Surroundings;
}

function joinParts(parts: (string | false | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator) || '—';
}

function formatPhotoPosition(position: PhotoPosition | undefined): string {
  if (!position) return '—';
  const { h, isApproximate } = position;
  return joinParts(
    [
      `X\u00a0${formatCoordinate(position, 'x')}`,
      `Y\u00a0${formatCoordinate(position, 'y')}`,
      h !== undefined && `H\u00a0${formatMeters(h)}`,
      isApproximate && '（概略）',
    ],
    '\u2002',
  );
}

function renderEntry(
  entry: LedgerEntry,
  index: number,
  { variant, context, surroundings }: LedgerOptions,
): string {
  const { photo, position, jpeg, sectionName, processName, pointName, photographerName } = entry;
  const sigma = photo.location?.sigma_h;
  const fields: ReportField[] = [
    ['撮影日時', formatTakenAt(photo) ?? '不明'],
    ['工区・工程', joinParts([sectionName, processName], '／')],
    ['測点', joinParts([pointName, photo.view && VIEW_LABELS[photo.view]], '\u2002')],
    ['撮影位置', formatPhotoPosition(position)],
    [
      '測位',
      joinParts(
        [formatPositionSource(photo), sigma !== undefined && `水平精度 ${formatMeters(sigma)} m`],
        '\u2002',
      ),
    ],
    ['備考', joinParts([formatEdits(photo, variant), photographerName], '／')],
  ];
  const picture = jpeg
    ? `<img alt="" src="data:image/jpeg;base64,${fromByteArray(jpeg)}">`
    : '写真を取得できませんでした';
  const sketch = position
    ? renderLocationSketch(position, photo.point_id, surroundings, context.isLocalFrame)
    : '位置図なし';
  return `<article><div class="picture">${picture}</div><div class="caption">
<h2 class="${photo.title.length > 36 ? 'long' : ''}">No.${index + 1}&ensp;${escapeMarkup(photo.title)}</h2>
${renderFieldTable(fields.map((field) => [field]))}<div class="sketch">${sketch}</div></div></article>`;
}

/** On a site without points, a sketch shows where the ledger's other photos were taken, by their numbers. */
function getEntrySurroundings(
  { position: origin }: LedgerEntry,
  entries: readonly LedgerEntry[],
  surroundings: Surroundings,
): Surroundings {
  if (surroundings.points.length > 0 || !origin) return surroundings;
  const points = entries.flatMap(({ photo, position }, index) =>
    position && computeDistance(position, origin) >= MIN_POINT_SPACING_METERS
      ? { id: photo.id, name: `写真${index + 1}`, x: position.x, y: position.y }
      : [],
  );
  return { ...surroundings, points };
}

/** 写真台帳 on A4, in volumes of at most `maxBytes`. The photo numbers continue across volumes. */
export function renderPhotoLedger(
  entries: readonly LedgerEntry[],
  options: LedgerOptions,
  maxBytes: number,
): string[] {
  const entriesHtml = entries.map((entry, index) =>
    renderEntry(entry, index, {
      ...options,
      surroundings: getEntrySurroundings(entry, entries, options.surroundings),
    }),
  );
  const period = formatPeriod(entries.map(({ photo }) => photo));
  const caption = joinParts([period && `撮影日 ${period}`, `全${entries.length}枚`], '\u2002');
  return renderVolumes(entriesHtml, {
    itemsPerPage: PHOTOS_PER_PAGE,
    maxBytes,
    renderVolume: (bodyHtml) =>
      renderReportPage({
        title: '写真台帳',
        caption,
        context: options.context,
        bodyHtml,
        styles: LEDGER_STYLES,
      }),
  });
}
