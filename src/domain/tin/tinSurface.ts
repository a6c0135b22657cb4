import type { NamedPosition, PlanePosition } from '@/types/primitives';
import { MAX_VERTEX_COUNT } from '@/types/records/feature';
import { AppError } from '../AppError';
import { packVertices } from '../cad/vertices';
import { getPositionKey } from '../geometry/vector';
import { toMillimeters } from '../text/numbers';
import { isCollinear, type Sample, triangulatePositions } from './triangulation';

type SurfacePoint = PlanePosition & { h?: number };

export interface TinSurface {
  /** Consecutive x, y, h triples. */
  vertices: number[];
  /** Three vertex indexes per triangle. */
  faces: number[];
}

export function hasHeight<Point extends SurfacePoint>(point: Point): point is Point & { h: number } {
  return point.h !== undefined;
}

/** Leaves out the points that have no height. */
export function buildTinSurface(points: readonly SurfacePoint[]): TinSurface {
  const surfacePoints = points.filter(hasHeight);
  return {
    vertices: packVertices(surfacePoints),
    faces: triangulatePositions(surfacePoints),
  };
}

/** Why `samples` define no single surface, or undefined when they do. */
export function findSampleError(samples: readonly (Sample & { name: string })[]): AppError | undefined {
  if (samples.length < 3) return new AppError('tin:tooFewPoints');
  const samplesByPosition = new Map<string, (typeof samples)[number]>();
  for (const sample of samples) {
    const key = getPositionKey(sample);
    const duplicate = samplesByPosition.get(key);
    if (duplicate && toMillimeters(duplicate.value) !== toMillimeters(sample.value)) {
      return new AppError('tin:conflictingHeights', { first: duplicate.name, second: sample.name });
    }
    samplesByPosition.set(key, sample);
  }
  return isCollinear(samples) ? new AppError('tin:collinearPoints') : undefined;
}

export function findTinError(points: readonly (NamedPosition & { h: number })[]): AppError | undefined {
  if (points.length > MAX_VERTEX_COUNT)
    return new AppError('drawing:tooManyVertices', { limit: MAX_VERTEX_COUNT });
  return findSampleError(points.map(({ name, x, y, h }) => ({ name, x, y, value: h })));
}
