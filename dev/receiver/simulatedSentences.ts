import { formatGga, formatNmeaTime } from '@/domain/gnss/ggaFormat';
import type { FixStatus } from '@/domain/gnss/gnssEpoch';
import { formatNmeaSentence } from '@/domain/gnss/nmeaFramer';
import type { AntennaPosition, SimulatorSettings } from './simulatorSettings';

/** Standard deviations of latitude, longitude and altitude in metres. */
const SIGMAS: Record<FixStatus, number[]> = {
  fix: [0.008, 0.006, 0.015],
  float: [0.16, 0.12, 0.35],
  dgps: [0.48, 0.36, 1.1],
  single: [1.6, 1.2, 3.5],
  none: [0, 0, 0],
};
const FLOAT_CYCLE_MS = 10_000;
const FLOAT_DURATION_MS = 4000;
const NOISE_PER_SIGMA = 0.5;
const METERS_PER_DEGREE = 111_000;
/** A receiver's built-in geoid is coarse, so this differs from JPGEO2024. */
const GEOID_SEPARATION_METERS = 37;
const ELEVATION_MASK_DEGREES = 15;
const SATELLITES_PER_GSV = 4;

const SKY = [
  { talker: 'GP', systemId: 1, ids: [2, 5, 10, 13, 15, 18, 23, 24] },
  { talker: 'GL', systemId: 2, ids: [66, 67, 76, 77, 82] },
  { talker: 'GA', systemId: 3, ids: [4, 9, 11, 19, 27, 36] },
  { talker: 'GB', systemId: 4, ids: [7, 10, 21, 26, 38, 44] },
  { talker: 'GQ', systemId: 5, ids: [2, 3, 7] },
].map(({ ids, ...system }, systemIndex, systems) => {
  const firstIndex = systems.slice(0, systemIndex).reduce((count, { ids }) => count + ids.length, 0);
  // A golden-angle spiral from the horizon inwards spreads them evenly and ends with QZSS near the zenith.
  const satellites = ids.map((id, index) => {
    const spiralIndex = system.talker === 'GQ' ? firstIndex + index : ((firstIndex + index) * 7) % 25;
    const elevation = Math.round(90 - 80 * Math.sqrt(1 - spiralIndex / 28));
    return { id, elevation, azimuth: Math.round(spiralIndex * 137.5) % 360 };
  });
  return { ...system, satellites, usedIds: satellites.filter(isAboveMask).map(({ id }) => id) };
});
const USED_SATELLITE_COUNT = SKY.flatMap(({ usedIds }) => usedIds).length;

function isAboveMask({ elevation }: { elevation: number }): boolean {
  return elevation >= ELEVATION_MASK_DEGREES;
}

function addNoise({ lat, lon, ellipsoidalHeight }: AntennaPosition, fix: FixStatus): AntennaPosition {
  const [north, east, up] = SIGMAS[fix].map(
    (sigma) => (Math.random() - Math.random()) * sigma * NOISE_PER_SIGMA,
  );
  return {
    lat: lat + north / METERS_PER_DEGREE,
    lon: lon + east / METERS_PER_DEGREE,
    ellipsoidalHeight: ellipsoidalHeight + up,
  };
}

function reduceGgaResolution(gga: string): string {
  const body = gga.slice(1, -3);
  return formatNmeaSentence(body.replace(/(\.\d{5})\d\d/g, '$1').replace(/(\.\d)\d\d,M/, '$1,M'));
}

function buildGga(settings: SimulatorSettings, antenna: AntennaPosition, timestamp: number): string {
  const { fix, hasNoise, hasLowResolution, correctionAgeSeconds } = settings;
  if (fix === 'none') return formatGga({ source: 'receiver', timestamp, status: fix });
  const { ellipsoidalHeight, ...position } = hasNoise ? addNoise(antenna, fix) : antenna;
  const gga = formatGga(
    {
      source: 'receiver',
      timestamp,
      status: fix,
      position,
      ellipsoidalHeight,
      hdop: 0.7,
      satelliteCount: USED_SATELLITE_COUNT,
      correctionAgeSeconds: fix === 'single' ? undefined : correctionAgeSeconds,
    },
    GEOID_SEPARATION_METERS,
  );
  return hasLowResolution ? reduceGgaResolution(gga) : gga;
}

function buildSatelliteBodies(hasFix: boolean, second: number): string[] {
  return SKY.flatMap(({ talker, systemId, satellites, usedIds }) => {
    const groups = satellites.map(({ id, elevation, azimuth }) => {
      const signalDbHz = Math.round(30 + elevation / 4 + 3 * Math.sin(id + second / 8));
      return [id, elevation, azimuth, signalDbHz].join();
    });
    const gsvCount = Math.ceil(groups.length / SATELLITES_PER_GSV);
    const gsvBodies = Array.from({ length: gsvCount }, (_, index) => {
      const fields = groups.slice(index * SATELLITES_PER_GSV, (index + 1) * SATELLITES_PER_GSV);
      return `${talker}GSV,${gsvCount},${index + 1},${groups.length},${fields.join()},1`;
    });
    const gsaIds = Array.from({ length: 12 }, (_, index) => (hasFix ? usedIds[index] : undefined));
    return [`GNGSA,A,${hasFix ? 3 : 1},${gsaIds.join()},1.3,0.7,1.1,${systemId}`, ...gsvBodies];
  });
}

/** A GGA, and on a whole second also ZDA, GST, GSA and GSV. */
export function buildSolutionBytes(
  baseSettings: SimulatorSettings,
  antenna: AntennaPosition,
  timestamp: number,
): Uint8Array {
  const isFloatPeriod = baseSettings.hasFloatPeriods && timestamp % FLOAT_CYCLE_MS < FLOAT_DURATION_MS;
  const settings: SimulatorSettings = isFloatPeriod ? { ...baseSettings, fix: 'float' } : baseSettings;
  const sentences = [buildGga(settings, antenna, timestamp)];
  if (timestamp % 1000 === 0) {
    const hasFix = settings.fix !== 'none';
    const time = formatNmeaTime(timestamp);
    const [year, month, day] = new Date(timestamp).toISOString().split(/[-T]/);
    const bodies = [
      `GNZDA,${time},${day},${month},${year},00,00`,
      ...(settings.hasGst && hasFix ? [`GNGST,${time},,,,,${SIGMAS[settings.fix].join()}`] : []),
      ...buildSatelliteBodies(hasFix, timestamp / 1000),
    ];
    sentences.push(...bodies.map(formatNmeaSentence));
  }
  return new TextEncoder().encode(`${sentences.join('\r\n')}\r\n`);
}
