import { formatFixed } from '@/domain/text/numbers';
import type { MapColors, MapInsets } from '@/types/mapProtocol';
import type { Viewport } from '../Viewport';
import { drawHaloText, FONT_FAMILY, type LabelLayout } from './LabelLayout';

const MAX_MAJOR_SPACING = 200;
/** Labels of eastings keep this far from the sides, where the rails are. */
const RAIL_CLEARANCE = 108;

function listMultiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) => (first + index) * step);
}

function drawGridLines(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  step: number,
  color: string,
): void {
  const { min_x, min_y, max_x, max_y } = viewport.getBounds();
  context.fillStyle = color;
  for (const x of listMultiples(step, min_x, max_x))
    context.fillRect(0, Math.floor(viewport.toTop(x)), viewport.width, 1);
  for (const y of listMultiples(step, min_y, max_y))
    context.fillRect(Math.floor(viewport.toLeft(y)), 0, 1, viewport.height);
}

export function drawGrid(context: CanvasRenderingContext2D, viewport: Viewport, colors: MapColors): void {
  const step = viewport.getRoundLength(MAX_MAJOR_SPACING);
  const divisionCount = step.toExponential(0).startsWith('2') ? 4 : 5;
  drawGridLines(context, viewport, step / divisionCount, colors.minorGrid);
  drawGridLines(context, viewport, step, colors.majorGrid);
}

/** Eastings along the top edge and northings along the right edge, where `labels` leaves room. */
export function drawGridLabels(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  colors: MapColors,
  insets: MapInsets,
  labels: LabelLayout,
): void {
  const step = viewport.getRoundLength(MAX_MAJOR_SPACING);
  const formatValue = (meters: number): string => formatFixed(meters, step < 1 ? 1 : 0);
  const northWest = viewport.toPlane({ left: RAIL_CLEARANCE, top: 36 });
  const southEast = viewport.toPlane({
    left: viewport.width - RAIL_CLEARANCE,
    top: viewport.height - insets.bottom - 44,
  });
  context.font = `500 11px ${FONT_FAMILY}`;
  context.fillStyle = colors.muted;
  context.strokeStyle = colors.background;
  context.textBaseline = 'middle';
  context.textAlign = 'center';
  function drawLabel(text: string, top: number, getLeft: (width: number) => number): void {
    const { width } = context.measureText(text);
    const box = { left: getLeft(width), top, width, height: 14 };
    if (labels.isBoxFree(box)) drawHaloText(context, text, box);
  }
  for (const y of listMultiples(step, northWest.y, southEast.y)) {
    drawLabel(`Y ${formatValue(y)}`, 12, () => viewport.toLeft(y));
  }
  for (const x of listMultiples(step, southEast.x, northWest.x)) {
    const top = viewport.toTop(x) - 8;
    if (top > insets.toolRail.top - 12 && top < insets.toolRail.bottom + 12) continue;
    drawLabel(`X ${formatValue(x)}`, top, (width) => viewport.width - 6 - width / 2);
  }
}
