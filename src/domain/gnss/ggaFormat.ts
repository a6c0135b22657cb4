import type { GeographicPosition } from '@/types/primitives';
import type { FixStatus, GnssEpoch } from './gnssEpoch';
import { formatNmeaSentence } from './nmeaFramer';

const QUALITY_BY_STATUS: Record<FixStatus, number> = { none: 0, single: 1, dgps: 2, fix: 4, float: 5 };
const UNITS_PER_MINUTE = 1e7;
const UNITS_PER_DEGREE = 60 * UNITS_PER_MINUTE;

function formatAngle(degrees: number, degreeDigitCount: number): string {
  // Rounding before the split keeps 59.99999999′ from becoming 60′.
  const units = Math.round(Math.abs(degrees) * UNITS_PER_DEGREE);
  const degreeText = String(Math.floor(units / UNITS_PER_DEGREE)).padStart(degreeDigitCount, '0');
  return degreeText + ((units % UNITS_PER_DEGREE) / UNITS_PER_MINUTE).toFixed(7).padStart(10, '0');
}

/** The four fields ddmm.mm,N,dddmm.mm,E. */
function formatNmeaPosition(position: GeographicPosition | undefined): string {
  if (!position) return ',,,';
  const { lat, lon } = position;
  return `${formatAngle(lat, 2)},${lat < 0 ? 'S' : 'N'},${formatAngle(lon, 3)},${lon < 0 ? 'W' : 'E'}`;
}

/** hhmmss.ss in UTC. */
export function formatNmeaTime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(11, 22).replaceAll(':', '');
}

/** A GGA with the talker GP, which every caster accepts. Fields 9 and 11 add up to the ellipsoidal height. */
export function formatGga(epoch: GnssEpoch, geoidSeparation: number = 0): string {
  const fields = [
    'GPGGA',
    formatNmeaTime(epoch.timestamp),
    formatNmeaPosition(epoch.position),
    QUALITY_BY_STATUS[epoch.status],
    String(epoch.satelliteCount ?? 0).padStart(2, '0'),
    epoch.hdop?.toFixed(1),
    epoch.position && ((epoch.ellipsoidalHeight ?? 0) - geoidSeparation).toFixed(3),
    'M',
    epoch.position && geoidSeparation.toFixed(1),
    'M',
    epoch.correctionAgeSeconds?.toFixed(1),
    '',
  ];
  return formatNmeaSentence(fields.join(','));
}
