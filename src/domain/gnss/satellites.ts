import type { NmeaSentence } from './nmeaFramer';

const CONSTELLATIONS = ['gps', 'qzss', 'glonass', 'galileo', 'beidou', 'navic', 'sbas'] as const;
export type Constellation = (typeof CONSTELLATIONS)[number];

export interface Satellite {
  constellation: Constellation;
  /** The number in the satellite's RINEX name, such as 3 in J03. */
  number: number;
  elevationDegrees?: number;
  azimuthDegrees?: number;
  /** C/N0 of the strongest signal. Absent while the satellite is not tracked. */
  signalDbHz?: number;
  /** Listed by GSA as part of the solution. */
  isUsed: boolean;
}

interface SatelliteTracker {
  addGsv(sentence: NmeaSentence): void;
  addGsa(sentence: NmeaSentence): void;
  /** Marks the start of a UTC second. */
  advanceSecond(): void;
  getUsedCount(): number;
  /** One entry per satellite in view, whatever its number of signals, by constellation and number. */
  getSatellites(): Satellite[];
}

interface TrackedSatellite extends Omit<Satellite, 'isUsed'> {
  gsvSecond: number;
  gsaSecond: number;
}

const CONSTELLATION_BY_TALKER = new Map<string, Constellation>([
  ['GL', 'glonass'],
  ['GA', 'galileo'],
  ['GB', 'beidou'],
  ['BD', 'beidou'],
  ['GQ', 'qzss'],
  ['QZ', 'qzss'],
  ['GI', 'navic'],
]);

/** GSA field 18 (NMEA 4.10). System 1 is GPS together with SBAS, like the talker GP. */
const TALKER_BY_SYSTEM_ID = ['GN', 'GP', 'GL', 'GA', 'GB', 'GQ', 'GI'];

/** The ids that the talkers GP and GN use for each constellation. The RINEX number is id − offset. */
const ID_RANGES: { constellation: Constellation; firstId: number; lastId: number; offset: number }[] = [
  { constellation: 'gps', firstId: 1, lastId: 32, offset: 0 },
  { constellation: 'sbas', firstId: 33, lastId: 64, offset: 13 },
  { constellation: 'glonass', firstId: 65, lastId: 99, offset: 64 },
  { constellation: 'sbas', firstId: 120, lastId: 158, offset: 100 },
  { constellation: 'qzss', firstId: 193, lastId: 202, offset: 192 },
  { constellation: 'beidou', firstId: 201, lastId: 263, offset: 200 },
  { constellation: 'galileo', firstId: 301, lastId: 336, offset: 300 },
  { constellation: 'beidou', firstId: 401, lastId: 463, offset: 400 },
];
const MAX_SATELLITE_NUMBER = 99;

/** Receivers can spread their constellations' GSV over several seconds. */
const GSV_RETENTION_SECONDS = 5;
const GSA_RETENTION_SECONDS = 1;

/**
 * Satellites expire by age and not by GSV sequence, because a sentence can be lost and because Trimble numbers
 * one sequence across all talkers.
 */
export function createSatelliteTracker(): SatelliteTracker {
  const satellitesByKey = new Map<number, TrackedSatellite>();
  let second = 0;
  let latestGsvSecond = 0;
  let latestGsaSecond = 0;

  function findSatellite(talkerSystem: Constellation | undefined, id = 0): TrackedSatellite | undefined {
    const range = ID_RANGES.find(
      ({ constellation, firstId, lastId }) =>
        id >= firstId && id <= lastId && (!talkerSystem || talkerSystem === constellation),
    );
    const constellation = talkerSystem ?? range?.constellation;
    const number = Math.floor(id) - (range?.offset ?? 0);
    if (!constellation || number < 1 || number > MAX_SATELLITE_NUMBER) return undefined;

    const key = CONSTELLATIONS.indexOf(constellation) * MAX_SATELLITE_NUMBER + number;
    let satellite = satellitesByKey.get(key);
    if (!satellite) {
      satellite = { constellation, number, gsvSecond: -Infinity, gsaSecond: -Infinity };
      satellitesByKey.set(key, satellite);
    }
    return satellite;
  }

  const isRecentGsa = (gsaSecond: number): boolean => gsaSecond >= latestGsaSecond - GSA_RETENTION_SECONDS;

  return {
    addGsv(sentence) {
      latestGsvSecond = second;
      const talkerSystem = CONSTELLATION_BY_TALKER.get(sentence.talker);
      // A single field after the last group of four is the signal id.
      for (let fieldIndex = 4; fieldIndex + 4 <= sentence.fieldCount; fieldIndex += 4) {
        const satellite = findSatellite(talkerSystem, sentence.getNumber(fieldIndex));
        if (!satellite) continue;
        const otherSignalDbHz = satellite.gsvSecond === second ? (satellite.signalDbHz ?? 0) : 0;
        satellite.elevationDegrees = sentence.getNumber(fieldIndex + 1) ?? satellite.elevationDegrees;
        satellite.azimuthDegrees = sentence.getNumber(fieldIndex + 2) ?? satellite.azimuthDegrees;
        satellite.signalDbHz =
          Math.max(sentence.getNumber(fieldIndex + 3) ?? 0, otherSignalDbHz) || undefined;
        satellite.gsvSecond = second;
      }
    },
    addGsa(sentence) {
      latestGsaSecond = second;
      const talker =
        sentence.talker === 'GN' ? TALKER_BY_SYSTEM_ID[sentence.getNumber(18) ?? 0] : sentence.talker;
      const talkerSystem = CONSTELLATION_BY_TALKER.get(talker);
      for (let fieldIndex = 3; fieldIndex <= 14; fieldIndex += 1) {
        const satellite = findSatellite(talkerSystem, sentence.getNumber(fieldIndex));
        if (satellite) satellite.gsaSecond = second;
      }
    },
    advanceSecond() {
      second += 1;
    },
    getUsedCount: () =>
      [...satellitesByKey.values()].filter(({ gsaSecond }) => isRecentGsa(gsaSecond)).length,
    getSatellites: () =>
      [...satellitesByKey]
        .filter(([, { gsvSecond }]) => gsvSecond >= latestGsvSecond - GSV_RETENTION_SECONDS)
        .sort(([leftKey], [rightKey]) => leftKey - rightKey)
        .map(([, { gsvSecond, gsaSecond, ...satellite }]) => ({
          ...satellite,
          isUsed: isRecentGsa(gsaSecond),
        })),
  };
}
