import type { Vertices } from '@/domain/cad/drawing';
import { clampValue } from '@/domain/math';
import { createHeightInterpolator, type Surface } from '@/domain/tin/surfaceFaces';
import type { LayerHit } from '@/types/mapProtocol';
import type { PlanePosition } from '@/types/primitives';

/** Half of a 44 px touch target. */
export const HIT_RADIUS = 22;

/** A lower rank wins at any distance. */
export const HIT_RANKS = {
  marker: 0,
  shapeEdge: 1,
  drawingVertex: 2,
  drawingEdge: 3,
  area: 4,
  drawingSurface: 5,
} as const;

export interface HitQuery {
  position: PlanePosition;
  metersPerPixel: number;
}

export interface HitCandidate {
  target: Omit<LayerHit, 'layerId'>;
  rank: number;
  /** In metres; for an area, to its outline. */
  distance: number;
  /** For a polygon only: whether the press is inside it. */
  isInside?: boolean;
}

/** A press inside one polygon never selects its neighbour, although they share a side. */
export function pickBestHit(candidates: (HitCandidate | undefined)[]): HitCandidate | undefined {
  const hits = candidates.filter((candidate) => candidate !== undefined);
  const hasEnclosingPolygon = hits.some(({ isInside }) => isInside);
  return hits
    .filter(({ isInside }) => !hasEnclosingPolygon || isInside !== false)
    .sort((left, right) => left.rank - right.rank || left.distance - right.distance)[0];
}

export function isOnSurface(position: PlanePosition, surface: Surface): boolean {
  return createHeightInterpolator(surface)(position) !== undefined;
}

export function computeDistanceToLine(
  { x, y }: PlanePosition,
  vertices: Vertices,
  isClosed: boolean,
): number {
  let distance = Infinity;
  for (let offset = 0; offset < vertices.length - (isClosed ? 0 : 3); offset += 3) {
    const nextOffset = (offset + 3) % vertices.length;
    const deltaX = vertices[nextOffset] - vertices[offset];
    const deltaY = vertices[nextOffset + 1] - vertices[offset + 1];
    const relativeX = x - vertices[offset];
    const relativeY = y - vertices[offset + 1];
    const projection = (relativeX * deltaX + relativeY * deltaY) / (deltaX ** 2 + deltaY ** 2) || 0;
    const fraction = clampValue(projection, 0, 1);
    distance = Math.min(distance, Math.hypot(relativeX - fraction * deltaX, relativeY - fraction * deltaY));
  }
  return distance;
}
