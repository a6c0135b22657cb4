import { computeDistance } from '@/domain/geometry/plane';
import type { PlanePosition } from '@/types/primitives';

const MAX_DISTANCE_FROM_POINTS_METERS = 2_000;
/** No zone's land lies further from its central meridian. */
const MAX_EASTING_METERS = 200_000;
/** Zone 1 reaches the Amami Islands and zone 9 the Izu Islands; the others end within 400 km of their origin. */
const ZONES_WITH_REMOTE_ISLANDS = [1, 9];
const MAX_NORTHING_METERS = 400_000;
const MAX_ISLAND_SOUTHING_METERS = 750_000;

export interface SiteDistanceWarning {
  reason: 'far_from_points' | 'outside_zone';
  /** To the site's nearest point, or to the zone's origin. */
  distanceMeters: number;
}

/** Detects that the wrong site is open or, on a site without points, that it has the wrong zone. */
export function checkSiteDistance(
  position: PlanePosition,
  planeZone: number,
  sitePoints: readonly PlanePosition[],
): SiteDistanceWarning | undefined {
  if (sitePoints.length > 0) {
    const distanceMeters = sitePoints.reduce(
      (nearest, point) => Math.min(nearest, computeDistance(position, point)),
      Infinity,
    );
    return distanceMeters > MAX_DISTANCE_FROM_POINTS_METERS
      ? { reason: 'far_from_points', distanceMeters }
      : undefined;
  }
  const { x, y } = position;
  const maxSouthing = ZONES_WITH_REMOTE_ISLANDS.includes(planeZone)
    ? MAX_ISLAND_SOUTHING_METERS
    : MAX_NORTHING_METERS;
  const isInZone = x >= -maxSouthing && x <= MAX_NORTHING_METERS && Math.abs(y) <= MAX_EASTING_METERS;
  return isInZone ? undefined : { reason: 'outside_zone', distanceMeters: Math.hypot(x, y) };
}
