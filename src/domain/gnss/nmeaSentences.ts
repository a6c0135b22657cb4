import type { GeographicPosition } from '@/types/primitives';
import type { NmeaSentence } from './nmeaFramer';

export interface GgaSentence {
  /** Milliseconds since UTC midnight. Absent until the receiver knows the time. */
  timeOfDayMs?: number;
  position?: GeographicPosition;
  /** Field 6. */
  quality: number;
  satelliteCount?: number;
  hdop?: number;
  /** Field 9 plus field 11, in metres. Absent unless both are given. */
  ellipsoidalHeight?: number;
  correctionAgeSeconds?: number;
  hasLowResolution: boolean;
}

/** Standard deviations in metres. */
export interface GstSentence {
  timeOfDayMs?: number;
  sigmaH?: number;
  sigmaV?: number;
}

/** Seven decimals of a minute are 0.19 mm. A u-blox without CFG-NMEA-HIGHPREC sends five, which are 18.5 mm. */
const MIN_MINUTE_DECIMAL_COUNT = 7;
const MIN_HEIGHT_DECIMAL_COUNT = 2;

function readNonNegative(sentence: NmeaSentence, fieldIndex: number): number | undefined {
  const value = sentence.getNumber(fieldIndex);
  return value !== undefined && value >= 0 ? value : undefined;
}

/** Some receivers write 0 for an unknown σ or HDOP, which would pass every accuracy limit. */
function readPositive(sentence: NmeaSentence, fieldIndex: number): number | undefined {
  return readNonNegative(sentence, fieldIndex) || undefined;
}

/** Field 1 is hhmmss.ss. */
function readTimeOfDay(sentence: NmeaSentence): number | undefined {
  const value = readNonNegative(sentence, 1);
  if (value === undefined) return undefined;
  const hours = Math.floor(value / 10_000);
  const minutes = Math.floor(value / 100) % 100;
  const seconds = value % 100;
  if (hours > 23 || minutes > 59 || seconds >= 61) return undefined;
  return (hours * 60 + minutes) * 60_000 + Math.round(seconds * 1000);
}

/** The field is dddmm.mm, and the next one is the first (positive) or second letter of `hemispheres`. */
function readAngle(sentence: NmeaSentence, fieldIndex: number, hemispheres: 'NS' | 'EW'): number | undefined {
  const value = readNonNegative(sentence, fieldIndex);
  if (value === undefined || value % 100 >= 60) return undefined;
  const degrees = Math.floor(value / 100) + (value % 100) / 60;
  if (degrees > (hemispheres === 'NS' ? 90 : 180)) return undefined;
  const hemisphere = sentence.getCharacter(fieldIndex + 1);
  if (hemisphere === hemispheres[0]) return degrees;
  return hemisphere === hemispheres[1] ? -degrees : undefined;
}

export function parseGga(sentence: NmeaSentence): GgaSentence {
  const lat = readAngle(sentence, 2, 'NS');
  const lon = readAngle(sentence, 4, 'EW');
  const altitude = sentence.getNumber(9);
  const separation = sentence.getNumber(11);
  return {
    timeOfDayMs: readTimeOfDay(sentence),
    position: lat === undefined || lon === undefined ? undefined : { lat, lon },
    quality: sentence.getNumber(6) ?? 0,
    satelliteCount: readNonNegative(sentence, 7),
    hdop: readPositive(sentence, 8),
    ellipsoidalHeight: altitude === undefined || separation === undefined ? undefined : altitude + separation,
    correctionAgeSeconds: readNonNegative(sentence, 13),
    hasLowResolution:
      (lat !== undefined && sentence.getDecimalCount(2) < MIN_MINUTE_DECIMAL_COUNT) ||
      (altitude !== undefined && sentence.getDecimalCount(9) < MIN_HEIGHT_DECIMAL_COUNT),
  };
}

export function parseGst(sentence: NmeaSentence): GstSentence {
  const sigmaLat = readPositive(sentence, 6);
  const sigmaLon = readPositive(sentence, 7);
  return {
    timeOfDayMs: readTimeOfDay(sentence),
    sigmaH: sigmaLat && sigmaLon && Math.hypot(sigmaLat, sigmaLon),
    sigmaV: readPositive(sentence, 8),
  };
}

function buildTimestamp(sentence: NmeaSentence, year = 0, month = 0, day = 0): number | undefined {
  const timeOfDayMs = readTimeOfDay(sentence);
  const isValidDate = year >= 1980 && year < 2200 && month >= 1 && month <= 12 && day >= 1 && day <= 31;
  return isValidDate && timeOfDayMs !== undefined ? Date.UTC(year, month - 1, day) + timeOfDayMs : undefined;
}

/** Field 9 is ddmmyy; without status `A` it can be the firmware's default date. */
function parseRmcTimestamp(sentence: NmeaSentence): number | undefined {
  const date = sentence.getNumber(9);
  if (date === undefined || sentence.getCharacter(2) !== 'A') return undefined;
  return buildTimestamp(
    sentence,
    2000 + (date % 100),
    Math.floor(date / 100) % 100,
    Math.floor(date / 10_000),
  );
}

/** UTC in milliseconds, from the sentences that have a date: RMC and ZDA. */
export function parseTimestamp(sentence: NmeaSentence): number | undefined {
  if (sentence.type === 'RMC') return parseRmcTimestamp(sentence);
  if (sentence.type !== 'ZDA') return undefined;
  return buildTimestamp(sentence, sentence.getNumber(4), sentence.getNumber(3), sentence.getNumber(2));
}
