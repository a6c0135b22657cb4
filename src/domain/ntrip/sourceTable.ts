import type { GeographicPosition } from '@/types/primitives';
import { RADIANS_PER_DEGREE } from '../geometry/plane';

export interface Mountpoint {
  name: string;
  description: string;
  format: string;
  /** The caster waits for the rover's GGA, as a VRS does. */
  requiresGga: boolean;
  /** Absent when the table or the rover has no position. */
  distanceKm?: number;
}

export const SOURCE_TABLE_TERMINATOR = 'ENDSOURCETABLE';

const MEAN_EARTH_RADIUS_KM = 6371;

/** Haversine distance. A table gives positions to 0.01°, so a sphere is accurate enough. */
function computeDistanceKm(from: GeographicPosition, to: GeographicPosition): number {
  const computeHaversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const sum = computeHaversine(to.lat - from.lat) + latitudeFactor * computeHaversine(to.lon - from.lon);
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(sum)));
}

function parseStreamRecord(fields: string[], roverPosition: GeographicPosition | undefined): Mountpoint {
  const position = { lat: parseFloat(fields[9]), lon: parseFloat(fields[10]) };
  // Network mountpoints give 0;0 or leave the position empty.
  const hasPosition = Math.abs(position.lat) <= 90 && Math.hypot(position.lat, position.lon) > 0;
  return {
    name: fields[1],
    description: fields[2] ?? '',
    format: fields[3] ?? '',
    requiresGga: fields[11] === '1',
    distanceKm: hasPosition && roverPosition ? computeDistanceKm(roverPosition, position) : undefined,
  };
}

/** The STR records of a source table, nearest first. Those without a distance follow in the table's order. */
export function listMountpoints(table: string, roverPosition: GeographicPosition | undefined): Mountpoint[] {
  const mountpointsByName = new Map<string, Mountpoint>();
  for (const line of table.split('\n')) {
    const fields = line.trim().split(';');
    if (fields[0] === 'STR' && fields[1]) {
      mountpointsByName.set(fields[1], parseStreamRecord(fields, roverPosition));
    }
  }
  const getSortKey = ({ distanceKm }: Mountpoint): number => distanceKm ?? Number.MAX_VALUE;
  return [...mountpointsByName.values()].sort((left, right) => getSortKey(left) - getSortKey(right));
}
