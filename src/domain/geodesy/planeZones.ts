import type { GeographicPosition } from '@/types/primitives';
import { findEpsgCode } from './epsgCodes';

export interface PlaneZone {
  zone: number;
  /** As printed on plans, for example IX. */
  numeral: string;
  origin: GeographicPosition;
  /** Of the JGD2011 projected system, whose coordinates JGD2024 keeps. */
  epsgCode: number;
}

/** Numeral, latitude, and longitude in degrees and minutes (平成14年国土交通省告示第9号). */
const ORIGINS = [
  ['I', 33, 129, 30],
  ['II', 33, 131, 0],
  ['III', 36, 132, 10],
  ['IV', 33, 133, 30],
  ['V', 36, 134, 20],
  ['VI', 36, 136, 0],
  ['VII', 36, 137, 10],
  ['VIII', 36, 138, 30],
  ['IX', 36, 139, 50],
  ['X', 40, 140, 50],
  ['XI', 44, 140, 15],
  ['XII', 44, 142, 15],
  ['XIII', 44, 144, 15],
  ['XIV', 26, 142, 0],
  ['XV', 26, 127, 30],
  ['XVI', 26, 124, 0],
  ['XVII', 26, 131, 0],
  ['XVIII', 20, 136, 0],
  ['XIX', 26, 154, 0],
] as const;

export const PLANE_ZONES: readonly PlaneZone[] = ORIGINS.map(([numeral, lat, degrees, minutes], index) => ({
  zone: index + 1,
  numeral,
  origin: { lat, lon: degrees + minutes / 60 },
  epsgCode: findEpsgCode('JGD2011', 'plane', index + 1)!,
}));

export function getPlaneZone(zone: number): PlaneZone {
  const planeZone = PLANE_ZONES[zone - 1];
  if (!planeZone) throw new RangeError(`zone must be an integer from 1 to 19, got ${zone}`);
  return planeZone;
}

/** No land lies further from the origin of its plane zone. */
export const MAX_PLANE_COORDINATE_METERS = 1_000_000;
