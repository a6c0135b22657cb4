import Delaunator from 'delaunator';
import Flatbush from 'flatbush';
import type { PlanePosition } from '@/types/primitives';
import { computeBounds, computeDistance, computeTriangleDoubleArea } from '../geometry/plane';
import { listRingSides, toMillimeterGrid } from '../geometry/ring';
import { computeDotProduct, interpolatePosition, subtractVectors } from '../geometry/vector';
import { clampValue } from '../math';

/** Rounding to millimetres moves a point and the ends of its line by up to 0.71 mm each. */
const ON_LINE_TOLERANCE_METERS = 0.0015;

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

/** Returns undefined outside the triangles. */
export type Interpolator = (position: PlanePosition) => number | undefined;

function interpolateInTriangle(
  position: PlanePosition,
  [first, second, third]: Sample[],
): number | undefined {
  const doubleArea = computeTriangleDoubleArea(first, second, third);
  const firstWeight = computeTriangleDoubleArea(second, third, position) / doubleArea;
  const secondWeight = computeTriangleDoubleArea(third, first, position) / doubleArea;
  const thirdWeight = 1 - firstWeight - secondWeight;
  if (!(Math.min(firstWeight, secondWeight, thirdWeight) >= 0)) return undefined;
  return firstWeight * first.value + secondWeight * second.value + thirdWeight * third.value;
}

function interpolateOnNearestSide(position: PlanePosition, triangles: Sample[][]): number | undefined {
  let nearest: { distance: number; value?: number } = { distance: ON_LINE_TOLERANCE_METERS };
  for (const [start, end] of triangles.flatMap(listRingSides)) {
    const side = subtractVectors(end, start);
    const projection = computeDotProduct(subtractVectors(position, start), side);
    const fraction = clampValue(projection / computeDotProduct(side, side), 0, 1);
    const distance = computeDistance(position, interpolatePosition(start, end, fraction));
    if (distance <= nearest.distance)
      nearest = { distance, value: start.value + fraction * (end.value - start.value) };
  }
  return nearest.value;
}

/** Linear interpolation over the Delaunay triangles of `samples`, their outline included. It never extrapolates. */
export function createInterpolator(samples: readonly Sample[]): Interpolator {
  const faces = triangulatePositions(samples);
  if (faces.length === 0) return () => undefined;
  const getTriangle = (faceIndex: number): Sample[] =>
    faces.slice(faceIndex * 3, faceIndex * 3 + 3).map((index) => samples[index]);
  const tree = new Flatbush(faces.length / 3);
  for (let faceIndex = 0; faceIndex < tree.numItems; faceIndex += 1) {
    const { min_x, min_y, max_x, max_y } = computeBounds(getTriangle(faceIndex))!;
    tree.add(min_x, min_y, max_x, max_y);
  }
  tree.finish();

  return (position) => {
    const { x, y } = position;
    const margin = ON_LINE_TOLERANCE_METERS;
    const triangles = tree.search(x - margin, y - margin, x + margin, y + margin).map(getTriangle);
    for (const triangle of triangles) {
      const value = interpolateInTriangle(position, triangle);
      if (value !== undefined) return value;
    }
    return interpolateOnNearestSide(position, triangles);
  };
}
