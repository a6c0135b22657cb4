import type { OutlineType } from '@/types/featureDraft';
import type { NamedPosition, PlanePosition } from '@/types/primitives';
import type { Feature } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { computeDistance } from '../geometry/plane';
import { isSelfIntersecting, listRingSides, type Side } from '../geometry/ring';
import { computeRingArea } from '../parcel/area';
import { hasHeight } from '../tin/tinSurface';

export interface ResolvedFeature {
  feature: Feature;
  /** One for each of `feature.vertex_ids`. */
  points: SurveyPoint[];
}

const resolvedFeatures = new WeakMap<Feature, ResolvedFeature>();

/**
 * Undefined while a vertex is missing, because the remaining vertices would give a wrong outline and area. The
 * result keeps its identity until the feature or one of its points changes.
 */
export function resolveFeature(
  feature: Feature,
  findPoint: (id: string) => SurveyPoint | undefined,
): ResolvedFeature | undefined {
  const points = feature.vertex_ids.map((id) => findPoint(id));
  if (!points.every((point) => point !== undefined)) return undefined;
  const isCached = resolvedFeatures.get(feature)?.points.every((point, index) => point === points[index]);
  if (!isCached) resolvedFeatures.set(feature, { feature, points });
  return resolvedFeatures.get(feature);
}

export function listSides<Vertex>(type: OutlineType, vertices: readonly Vertex[]): Side<Vertex>[] {
  const sides = listRingSides(vertices);
  return type === 'polygon' && vertices.length > 2 ? sides : sides.slice(0, -1);
}

/** Horizontal grid length in metres; for a polygon, its perimeter. */
export function computeLength(type: OutlineType, positions: readonly PlanePosition[]): number {
  return listSides(type, positions).reduce((sum, side) => sum + computeDistance(...side), 0);
}

/** Length of an open line along its slopes. Undefined when a vertex has no height. */
export function computeSlopeLength(
  positions: readonly (PlanePosition & { h?: number })[],
): number | undefined {
  if (!positions.every(hasHeight)) return undefined;
  return listSides('line', positions).reduce(
    (sum, [start, end]) => sum + Math.hypot(computeDistance(start, end), end.h - start.h),
    0,
  );
}

/** Metres of rise in 1,000 m; negative for a fall. Undefined without both heights, and for a vertical side. */
export function computeGradePerMille(start: NamedPosition, end: NamedPosition): number | undefined {
  const distance = computeDistance(start, end);
  if (start.h === undefined || end.h === undefined || distance === 0) return undefined;
  return ((end.h - start.h) / distance) * 1000;
}

/** In m². Undefined for a ring that is incomplete or intersects itself. */
export function computeEnclosedArea(ring: readonly PlanePosition[]): number | undefined {
  return ring.length < 3 || isSelfIntersecting(ring) ? undefined : computeRingArea(ring);
}
