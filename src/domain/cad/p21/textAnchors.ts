import { RADIANS_PER_DEGREE } from '../../geometry/plane';
import type { SxfPosition, SxfText } from '../sxf/sxfModel';

const ROW_NAMES = ['baseline', 'middleline', 'topline'];
const COLUMN_NAMES = ['left', 'centre', 'right'];
const ANCHOR_NAMES = ROW_NAMES.flatMap((row) => COLUMN_NAMES.map((column) => `$$SXF_${row} ${column}`));
/** Per row: how far the P21 position lies above the SFC anchor, in text heights. */
const ROW_SHIFTS = [0.5, -0.5, -1];

export function formatAnchorName(anchor: number): string {
  return ANCHOR_NAMES[anchor - 1];
}

export function parseAnchorName(name: string): number {
  return Math.max(0, ANCHOR_NAMES.indexOf(name)) + 1;
}

/** AP202 aligns only on the baseline; the row is in the anchor name. */
export function formatAlignment(anchor: number): string {
  return `baseline ${COLUMN_NAMES[(anchor - 1) % 3]}`;
}

export function shiftTextPosition(text: SxfText, direction: 'toAnchor' | 'fromAnchor'): SxfPosition {
  const rowShift = ROW_SHIFTS[Math.floor((text.anchor - 1) / 3)];
  const shift = (direction === 'fromAnchor' ? rowShift : -rowShift) * text.height;
  const radians = text.angle * RADIANS_PER_DEGREE;
  return { x: text.x - shift * Math.sin(radians), y: text.y + shift * Math.cos(radians) };
}
