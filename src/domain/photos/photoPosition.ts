import type { PlanePosition } from '@/types/primitives';
import type { PhotoFields } from '@/types/records/photo';
import type { CoordinateSystem } from '@/types/sync';
import { computeConvergence, projectToPlane } from '../geodesy/planeProjection';
import { formatFixed, formatMeters } from '../text/numbers';

/** No zone extends this far from its origin, and the projection diverges on the other side of the globe. */
const MAX_ORIGIN_DISTANCE_METERS = 2_000_000;

export interface PhotoPosition extends PlanePosition {
  h?: number;
  /** Projected from a latitude and longitude that can be metres from the site's frame. */
  isApproximate: boolean;
  /** The direction of view, in degrees clockwise from grid north. */
  bearing?: number;
}

/** Where the photo was taken, in the site's current coordinate system. */
export function getPhotoPosition(
  { lat, lon, location, heading }: PhotoFields,
  { zone, frame }: CoordinateSystem,
): PhotoPosition | undefined {
  if (lat === undefined || lon === undefined) return undefined;
  const plane = location?.plane?.zone === zone && location.plane.frame === frame ? location.plane : undefined;
  const { x, y } = plane ?? projectToPlane(zone, { lat, lon });
  if (!(Math.hypot(x, y) < MAX_ORIGIN_DISTANCE_METERS)) return undefined;
  const bearing = heading === undefined ? undefined : heading - computeConvergence(zone, { lat, lon });
  return { x, y, h: plane?.h, isApproximate: plane === undefined, bearing };
}

/** An approximate coordinate has no decimals, so that it cannot pass for a surveyed one. */
export function formatCoordinate(position: PhotoPosition, axis: 'x' | 'y'): string {
  return position.isApproximate ? formatFixed(position[axis], 0) : formatMeters(position[axis]);
}
