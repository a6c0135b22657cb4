import { computeBounds, computeDistance, getSquareBounds } from '@/domain/geometry/plane';
import type { MapMarker } from '@/types/mapContent';
import type { PlaneBounds } from '@/types/primitives';
import { OccupancyGrid } from '../canvas/OccupancyGrid';
import { HIT_RADIUS, HIT_RANKS, type HitCandidate, type HitQuery } from './hitTesting';
import type { RenderFrame } from './LayerRenderer';
import { IndexedItems } from './SpatialIndex';
import { drawSymbol, getMarkerColor, SYMBOLS } from './symbols';

const SYMBOL_MARGIN = 40;
/** With fewer square pixels for each marker, symbols would hide one another, so markers become dots. */
const MIN_AREA_PER_SYMBOL = 400;
const MIN_DOT_COUNT = 30;
const DOT_SIZE = 3;
const PIN_CELL_SIZE = 32;
/** Markers closer than this many pixels cannot be told apart by a press. */
const OVERLAP_DISTANCE = 5;
const MAX_OVERLAP_COUNT = 20;
/** Leaves room for a selection ring between a symbol and its label. */
const MIN_LABEL_DISTANCE = 11;

function isDense(markers: MapMarker[], pixelsPerMeter: number): boolean {
  if (markers.length < MIN_DOT_COUNT) return false;
  const { min_x, min_y, max_x, max_y } = computeBounds(markers)!;
  const area =
    ((max_x - min_x) * pixelsPerMeter + SYMBOL_MARGIN) * ((max_y - min_y) * pixelsPerMeter + SYMBOL_MARGIN);
  return area / markers.length < MIN_AREA_PER_SYMBOL;
}

function drawDots({ context, viewport, colors }: RenderFrame, markers: MapMarker[]): void {
  const grid = new OccupancyGrid(viewport, DOT_SIZE);
  const pinGrid = new OccupancyGrid(viewport, PIN_CELL_SIZE);
  let currentColor: string | undefined;
  for (const marker of markers) {
    const { left, top } = viewport.toScreen(marker);
    // A photo's dot would be hidden by the point that it shows, so one pin stands for its neighbours.
    if (marker.symbol === 'photo') {
      if (pinGrid.claimCell(left, top)) drawSymbol(context, marker, { left, top }, colors);
      currentColor = undefined;
      continue;
    }
    if (!grid.claimCell(left, top)) continue;
    const color = getMarkerColor(marker, colors);
    if (color !== currentColor) context.fillStyle = currentColor = color;
    context.fillRect(Math.floor(left) - 1, Math.floor(top) - 1, DOT_SIZE, DOT_SIZE);
  }
}

export class MarkerRenderer extends IndexedItems<MapMarker> {
  draw(frame: RenderFrame): void {
    const { context, viewport, colors, labels, options } = frame;
    const markers = this.findItems(viewport.getBounds(SYMBOL_MARGIN));
    if (isDense(markers, viewport.pixelsPerMeter)) return drawDots(frame, markers);
    // Larger symbols are the more important ones: they are drawn on top and get their labels first.
    markers.sort((left, right) => SYMBOLS[left.symbol].radius - SYMBOLS[right.symbol].radius);
    for (const marker of markers) {
      const point = viewport.toScreen(marker);
      drawSymbol(context, marker, point, colors);
      const { radius, elevation = 0 } = SYMBOLS[marker.symbol];
      const middle = { left: point.left, top: point.top - elevation };
      labels.reserveSymbol(middle, radius);
      if (!marker.label) continue;
      labels.addLabel({
        ...middle,
        text: marker.label,
        color: getMarkerColor(marker, colors),
        opacity: options.opacity,
        symbolRadius: Math.max(radius, MIN_LABEL_DISTANCE),
        isSecondary: marker.symbol === 'measured',
      });
    }
  }

  findHit({ position, metersPerPixel }: HitQuery): HitCandidate | undefined {
    const matches = this.findItems(getSquareBounds(position, 2 * HIT_RADIUS * metersPerPixel))
      .map(({ id, x, y, symbol }) => {
        const middle = { x: x + (SYMBOLS[symbol].elevation ?? 0) * metersPerPixel, y };
        return { id, middle, distance: computeDistance(position, middle) };
      })
      .sort((left, right) => left.distance - right.distance);
    const [nearest] = matches;
    if (!nearest || nearest.distance > HIT_RADIUS * metersPerPixel) return undefined;
    const itemIds = matches
      .filter(({ middle }) => computeDistance(middle, nearest.middle) <= OVERLAP_DISTANCE * metersPerPixel)
      .slice(0, MAX_OVERLAP_COUNT)
      .map(({ id }) => id);
    return { target: { itemIds }, rank: HIT_RANKS.marker, distance: nearest.distance };
  }

  protected getItemBounds(marker: MapMarker): PlaneBounds {
    return getSquareBounds(marker, 0);
  }
}
