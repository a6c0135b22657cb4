import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { computeDistance, computeTriangleDoubleArea, getSquareBounds } from '../geometry/plane';
import { listRingSides } from '../geometry/ring';
import { computeDotProduct, interpolatePosition, subtractVectors } from '../geometry/vector';
import { clampValue } from '../math';

/** A TIN built from points, or a surface of an imported drawing. */
export interface Surface {
  /** Consecutive x, y, h triples. An unknown height is NaN. */
  vertices: ArrayLike<number>;
  /** Three vertex indexes per triangle, in either direction. */
  faces: ArrayLike<number>;
}

/** Returns undefined outside the triangles. */
export type Interpolator = (position: PlanePosition) => number | undefined;

type Triangle = (PlanePosition & { h: number })[];

/** Rounding to millimetres moves a point and the ends of its line by up to 0.71 mm each. */
export const ON_LINE_TOLERANCE_METERS = 0.0015;
/** An interpolator scans all faces again only when the position is this far from that of its last scan. */
const SCAN_RADIUS_METERS = 5;

/** The faces whose bounding boxes intersect `bounds`, as three vertex indexes each. The search ends at `maxCount` faces. */
export function findFaces(
  { vertices, faces }: Surface,
  bounds: PlaneBounds,
  maxCount: number = Infinity,
): number[] {
  const { min_x, min_y, max_x, max_y } = bounds;
  const result: number[] = [];
  for (let offset = 0; offset < faces.length; offset += 3) {
    const first = faces[offset] * 3;
    const second = faces[offset + 1] * 3;
    const third = faces[offset + 2] * 3;
    const isOutside =
      (vertices[first] < min_x && vertices[second] < min_x && vertices[third] < min_x) ||
      (vertices[first] > max_x && vertices[second] > max_x && vertices[third] > max_x) ||
      (vertices[first + 1] < min_y && vertices[second + 1] < min_y && vertices[third + 1] < min_y) ||
      (vertices[first + 1] > max_y && vertices[second + 1] > max_y && vertices[third + 1] > max_y);
    if (isOutside) continue;
    result.push(faces[offset], faces[offset + 1], faces[offset + 2]);
    if (result.length >= maxCount * 3) break;
  }
  return result;
}

/** CAD programs write Z = 0 for 2D faces, so a surface that lies wholly at 0 has no known heights. */
export function hasHeights({ vertices }: Surface): boolean {
  for (let offset = 2; offset < vertices.length; offset += 3) if (vertices[offset]) return true;
  return false;
}

/** Of the known heights at the corners of the faces. */
export function computeSurfaceRange({ vertices, faces }: Surface): { minHeight: number; maxHeight: number } {
  let minHeight = Infinity;
  let maxHeight = -Infinity;
  for (let offset = 0; offset < faces.length; offset += 1) {
    const height = vertices[faces[offset] * 3 + 2];
    if (height < minHeight) minHeight = height;
    if (height > maxHeight) maxHeight = height;
  }
  return { minHeight, maxHeight };
}

/** Leaves out each face that has a corner of unknown height. */
function listTriangles({ vertices, faces }: Surface): Triangle[] {
  const corners = Array.from(faces, (index) => ({
    x: vertices[index * 3],
    y: vertices[index * 3 + 1],
    h: vertices[index * 3 + 2],
  }));
  return Array.from({ length: faces.length / 3 }, (_, index) =>
    corners.slice(index * 3, index * 3 + 3),
  ).filter((triangle) => triangle.every(({ h }) => !Number.isNaN(h)));
}

function interpolateInTriangle(
  position: PlanePosition,
  [first, second, third]: Triangle,
): number | undefined {
  const doubleArea = computeTriangleDoubleArea(first, second, third);
  const firstWeight = computeTriangleDoubleArea(second, third, position) / doubleArea;
  const secondWeight = computeTriangleDoubleArea(third, first, position) / doubleArea;
  const thirdWeight = 1 - firstWeight - secondWeight;
  if (!(Math.min(firstWeight, secondWeight, thirdWeight) >= 0)) return undefined;
  return firstWeight * first.h + secondWeight * second.h + thirdWeight * third.h;
}

function interpolateOnNearestSide(position: PlanePosition, triangles: Triangle[]): number | undefined {
  let nearest: { distance: number; height?: number } = { distance: ON_LINE_TOLERANCE_METERS };
  for (const [start, end] of triangles.flatMap(listRingSides)) {
    const side = subtractVectors(end, start);
    const projection = computeDotProduct(subtractVectors(position, start), side);
    const fraction = clampValue(projection / computeDotProduct(side, side), 0, 1);
    const distance = computeDistance(position, interpolatePosition(start, end, fraction));
    if (distance <= nearest.distance) nearest = { distance, height: start.h + fraction * (end.h - start.h) };
  }
  return nearest.height;
}

/**
 * Linear interpolation of the height over the faces of `surface`, their outline included. It never extrapolates.
 * Where faces overlap, it gives the highest.
 */
export function createHeightInterpolator(surface: Surface): Interpolator {
  const { vertices } = surface;
  let scan: { center: PlanePosition; faces: number[] } | undefined;
  return (position) => {
    if (!scan || computeDistance(scan.center, position) > SCAN_RADIUS_METERS) {
      const bounds = getSquareBounds(position, SCAN_RADIUS_METERS + ON_LINE_TOLERANCE_METERS);
      scan = { center: position, faces: findFaces(surface, bounds) };
    }
    const faces = findFaces(
      { vertices, faces: scan.faces },
      getSquareBounds(position, ON_LINE_TOLERANCE_METERS),
    );
    if (faces.length === 0) return undefined;
    const triangles = listTriangles({ vertices, faces });
    const heights = triangles.flatMap((triangle) => interpolateInTriangle(position, triangle) ?? []);
    return heights.length > 0
      ? heights.reduce((highest, height) => Math.max(highest, height))
      : interpolateOnNearestSide(position, triangles);
  };
}
