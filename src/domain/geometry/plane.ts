import type { PlaneBounds, PlanePosition } from '@/types/primitives';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Grid distance in metres. */
export function computeDistance(from: PlanePosition, to: PlanePosition): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Direction angle (方向角): degrees clockwise from grid north, in [0, 360). */
export function computeBearing(from: PlanePosition, to: PlanePosition): number {
  return (Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns undefined for no positions. */
export function computeBounds(positions: readonly PlanePosition[]): PlaneBounds | undefined {
  if (positions.length === 0) return undefined;
  const bounds = { min_x: Infinity, min_y: Infinity, max_x: -Infinity, max_y: -Infinity };
  for (const { x, y } of positions) {
    if (x < bounds.min_x) bounds.min_x = x;
    if (x > bounds.max_x) bounds.max_x = x;
    if (y < bounds.min_y) bounds.min_y = y;
    if (y > bounds.max_y) bounds.max_y = y;
  }
  return bounds;
}

export function getSquareBounds({ x, y }: PlanePosition, radius: number): PlaneBounds {
  return { min_x: x - radius, min_y: y - radius, max_x: x + radius, max_y: y + radius };
}

export function computeBoundsCenter({ min_x, min_y, max_x, max_y }: PlaneBounds): PlanePosition {
  return { x: (min_x + max_x) / 2, y: (min_y + max_y) / 2 };
}

/** Positive when `apex` is to the right of the line from `start` to `end` on the map. */
export function computeTriangleDoubleArea(
  start: PlanePosition,
  end: PlanePosition,
  apex: PlanePosition,
): number {
  return (end.x - start.x) * (apex.y - start.y) - (end.y - start.y) * (apex.x - start.x);
}

/** Mean of at least one position. */
export function computeCentroid(positions: readonly PlanePosition[]): PlanePosition {
  let sumX = 0;
  let sumY = 0;
  for (const { x, y } of positions) {
    sumX += x;
    sumY += y;
  }
  return { x: sumX / positions.length, y: sumY / positions.length };
}

/** Maps degrees into [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return degrees >= 0 && degrees < 360 ? degrees : ((degrees % 360) + 360) % 360;
}
