import proj4, { type Converter } from 'proj4';
import { RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import type { GeographicPosition, PlanePosition } from '@/types/primitives';
import { getPlaneZone } from './planeZones';

const converters = new Map<number, Converter>();

/** Transverse Mercator on GRS80 with scale 0.9999 on the central meridian and no false origin. */
function getConverter(zone: number): Converter {
  let converter = converters.get(zone);
  if (!converter) {
    const { origin } = getPlaneZone(zone);
    converter = proj4(
      '+proj=longlat +ellps=GRS80 +no_defs',
      `+proj=tmerc +lat_0=${origin.lat} +lon_0=${origin.lon} +k=0.9999 +x_0=0 +y_0=0 +ellps=GRS80 +units=m +no_defs`,
    );
    converters.set(zone, converter);
  }
  return converter;
}

export function projectToPlane(zone: number, { lat, lon }: GeographicPosition): PlanePosition {
  const [easting, northing] = getConverter(zone).forward<[number, number]>([lon, lat]);
  return { x: northing, y: easting };
}

export function projectToGeographic(zone: number, { x, y }: PlanePosition): GeographicPosition {
  const [lon, lat] = getConverter(zone).inverse<[number, number]>([y, x]);
  return { lat, lon };
}

const MERIDIAN_STEP_DEGREES = 1e-3;

/**
 * Meridian convergence in degrees, positive east of the central meridian: grid bearing = true azimuth −
 * convergence. GSI's 真北方向角 has the opposite sign.
 */
export function computeConvergence(zone: number, { lat, lon }: GeographicPosition): number {
  const south = projectToPlane(zone, { lat: lat - MERIDIAN_STEP_DEGREES, lon });
  const north = projectToPlane(zone, { lat: lat + MERIDIAN_STEP_DEGREES, lon });
  return Math.atan2(south.y - north.y, north.x - south.x) / RADIANS_PER_DEGREE;
}
