import Delaunator from 'delaunator';
import type { PlanePosition } from '@/types/primitives';
import { computeDistance, computeTriangleDoubleArea } from '../geometry/plane';
import { toMillimeterGrid } from '../geometry/ring';
import { createHeightInterpolator, type Interpolator, ON_LINE_TOLERANCE_METERS } from './surfaceFaces';

/** Delaunay triangles as three indexes each. Of positions that are equal to the millimetre, one is used. */
export function triangulatePositions(positions: readonly PlanePosition[]): number[] {
  if (positions.length < 3) return [];
  const coordinates = toMillimeterGrid(positions).flatMap(({ x, y }) => [x, y]);
  return Array.from(new Delaunator(coordinates).triangles);
}

function findFarthest(origin: PlanePosition, positions: readonly PlanePosition[]): PlanePosition {
  return positions.reduce((farthest, position) =>
    computeDistance(origin, position) > computeDistance(origin, farthest) ? position : farthest,
  );
}

/** Whether one line passes through all of at least one position, within their rounding error. */
export function isCollinear(positions: readonly PlanePosition[]): boolean {
  const start = findFarthest(positions[0], positions);
  const end = findFarthest(start, positions);
  const maxDoubleArea = computeDistance(start, end) * ON_LINE_TOLERANCE_METERS;
  return positions.every(
    (position) => Math.abs(computeTriangleDoubleArea(start, end, position)) <= maxDoubleArea,
  );
}

export interface Sample extends PlanePosition {
  value: number;
}

/** Linear interpolation over the Delaunay triangles of `samples`, their outline included. It never extrapolates. */
export function createInterpolator(samples: readonly Sample[]): Interpolator {
  return createHeightInterpolator({
    vertices: samples.flatMap(({ x, y, value }) => [x, y, value]),
    faces: triangulatePositions(samples),
  });
}
