import type { NamedPosition, PlanePosition } from '@/types/primitives';
import { computeBounds, computeDistance, RADIANS_PER_DEGREE } from '../geometry/plane';
import { layoutSketch } from '../sketch/layoutSketch';
import { createPixelProjection } from '../sketch/pixelProjection';
import type { Sketch, SketchViewport } from '../sketch/sketch';
import { drawArrow, drawPath, drawText, formatSvg, type Pixel } from '../sketch/sketchElements';
import type { PhotoPosition } from './photoPosition';

const VIEWPORT: SketchViewport = {
  width: 290,
  height: 124,
  fontSize: 9,
  colors: { text: '#000', mutedText: '#444', accent: '#000', danger: '#b71c1c', surface: '#fff' },
};
const LINE_COLOR = '#777';
const NEARBY_POINT_COUNT = 4;
const MARGIN_PIXELS = { horizontal: 50, vertical: 20 };
const MAX_PIXELS_PER_METER = 12;
/** Closer points, such as a design corner and its stake, would print as one symbol. */
export const MIN_POINT_SPACING_METERS = 1;
const ARROW_PIXELS = 22;

/** The survey data that a sketch shows around a photo. */
export interface Surroundings {
  points: readonly (NamedPosition & { id: string })[];
  /** A ring repeats its first vertex. */
  polylines: readonly (readonly PlanePosition[])[];
}

/** The linked point, then the nearest others. */
function selectPoints(
  { points }: Surroundings,
  position: PlanePosition,
  pointId: string | undefined,
): NamedPosition[] {
  const selected = points.filter(({ id }) => id === pointId);
  while (selected.length < NEARBY_POINT_COUNT) {
    let nearest;
    let nearestDistance = Infinity;
    for (const point of points) {
      const distance = computeDistance(point, position);
      if (distance >= nearestDistance) continue;
      if (selected.some((other) => computeDistance(other, point) < MIN_POINT_SPACING_METERS)) continue;
      nearest = point;
      nearestDistance = distance;
    }
    if (!nearest) break;
    selected.push(nearest);
  }
  return selected;
}

/** An SVG plan of the camera's position and direction of view among the nearest points. */
export function renderLocationSketch(
  position: PhotoPosition,
  pointId: string | undefined,
  surroundings: Surroundings,
  hasArbitraryAxes: boolean,
): string {
  const points: Sketch['points'] = [
    ...selectPoints(surroundings, position, pointId).map(({ name, x, y }) => ({
      name,
      x,
      y,
      isHollow: true,
    })),
    { name: '', x: position.x, y: position.y, tone: 'danger' },
  ];
  const bounds = computeBounds(points)!;
  const pixelsPerMeter = Math.min(
    MAX_PIXELS_PER_METER,
    (VIEWPORT.width - 2 * MARGIN_PIXELS.horizontal) / (bounds.max_y - bounds.min_y),
    (VIEWPORT.height - 2 * MARGIN_PIXELS.vertical) / (bounds.max_x - bounds.min_x),
  );
  // `layoutSketch` centres all of its content, so the lines, which run off the sketch, are drawn separately.
  const toPixel = createPixelProjection(bounds, VIEWPORT, pixelsPerMeter);
  const isInView = ([from, to]: Pixel[]): boolean =>
    Math.max(from.x, to.x) > 0 &&
    Math.max(from.y, to.y) > 0 &&
    Math.min(from.x, to.x) < VIEWPORT.width &&
    Math.min(from.y, to.y) < VIEWPORT.height;
  const lines = surroundings.polylines
    .flatMap((vertices) =>
      vertices.slice(1).map((vertex, index) => [toPixel(vertices[index]), toPixel(vertex)]),
    )
    .filter(isInView)
    .map((side) => drawPath(side, LINE_COLOR, { strokeWidth: 1 }));

  const camera = toPixel(position);
  const radians = (position.bearing ?? 0) * RADIANS_PER_DEGREE;
  const tip = {
    x: camera.x + ARROW_PIXELS * Math.sin(radians),
    y: camera.y - ARROW_PIXELS * Math.cos(radians),
  };
  const arrow = position.bearing === undefined ? [] : drawArrow(camera, tip, VIEWPORT.colors.danger);
  const symbols = layoutSketch({ outlines: [], points, hasArbitraryAxes }, { ...VIEWPORT, pixelsPerMeter });
  const legendCenter = { x: VIEWPORT.width - 28, y: VIEWPORT.height - 8 };
  const legend = drawText('● 撮影位置', legendCenter, { fill: VIEWPORT.colors.danger, fontSize: 8 });
  const svg = formatSvg([...lines, ...arrow, ...symbols, legend], VIEWPORT);
  // The view box lets the sketch shrink below a long caption.
  return `<svg viewBox="0 0 ${VIEWPORT.width} ${VIEWPORT.height}">${svg}</svg>`;
}
