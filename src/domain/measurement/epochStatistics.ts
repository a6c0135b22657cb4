import { RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import type { GeographicPosition } from '@/types/primitives';
import type { ObservationQuality } from '@/types/records/pointObservation';
import type { PositionedEpoch } from './acceptance';

export interface MeanPosition extends GeographicPosition {
  ellipsoidalHeight?: number;
}

/** Metres. */
export interface EpochOffset {
  north: number;
  east: number;
  up?: number;
}

/** On a sphere of GRS80's mean radius. Its error of 0.5% is immaterial for the spread of epochs. */
const METERS_PER_DEGREE = 6_371_009 * RADIANS_PER_DEGREE;

/** `mean` is that of `epochCount` earlier epochs. The height is absent unless every epoch has one. */
export function addToMean(
  mean: MeanPosition | undefined,
  { position: { lat, lon }, ellipsoidalHeight }: PositionedEpoch,
  epochCount: number,
): MeanPosition {
  if (!mean) return { lat, lon, ellipsoidalHeight };
  const updateMean = (previous: number, value: number): number =>
    previous + (value - previous) / (epochCount + 1);
  const meanHeight = updateMean(mean.ellipsoidalHeight ?? NaN, ellipsoidalHeight ?? NaN);
  return {
    lat: updateMean(mean.lat, lat),
    lon: updateMean(mean.lon, lon),
    ellipsoidalHeight: Number.isNaN(meanHeight) ? undefined : meanHeight,
  };
}

/** Of at least one epoch. */
export function computeMeanPosition(epochs: readonly PositionedEpoch[]): MeanPosition {
  return epochs.reduce(addToMean, addToMean(undefined, epochs[0], 0));
}

export function computeEpochOffset(
  origin: MeanPosition,
  { position, ellipsoidalHeight }: PositionedEpoch,
): EpochOffset {
  const up = (ellipsoidalHeight ?? NaN) - (origin.ellipsoidalHeight ?? NaN);
  return {
    north: (position.lat - origin.lat) * METERS_PER_DEGREE,
    east: (position.lon - origin.lon) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    up: Number.isNaN(up) ? undefined : up,
  };
}

export function computeOffsetsFromMean(epochs: readonly PositionedEpoch[]): EpochOffset[] {
  if (epochs.length === 0) return [];
  const mean = computeMeanPosition(epochs);
  return epochs.map((epoch) => computeEpochOffset(mean, epoch));
}

export function computeScatter(
  epochs: readonly PositionedEpoch[],
): Pick<ObservationQuality, 'scatter_h' | 'scatter_v'> {
  if (epochs.length < 2) return {};
  const offsets = computeOffsetsFromMean(epochs);
  const computeDeviation = (getSquare: (offset: EpochOffset) => number): number =>
    Math.sqrt(offsets.reduce((sum, offset) => sum + getSquare(offset), 0) / (epochs.length - 1));
  return {
    scatter_h: computeDeviation(({ north, east }) => north ** 2 + east ** 2),
    scatter_v: offsets[0].up === undefined ? undefined : computeDeviation(({ up = 0 }) => up ** 2),
  };
}

/** Applies `select`, such as Math.max, to the values that are known. */
export function findExtreme(
  values: readonly (number | undefined)[],
  select: (left: number, right: number) => number,
): number | undefined {
  return values.reduce(
    (extreme, value) => (value === undefined ? extreme : select(extreme ?? value, value)),
    undefined,
  );
}

export function summarizeQuality(epochs: readonly PositionedEpoch[]): ObservationQuality {
  return {
    accuracy_basis: epochs.every(({ accuracy }) => accuracy?.basis === 'gst') ? 'gst' : 'estimate',
    satellite_count: findExtreme(
      epochs.map((epoch) => epoch.satelliteCount),
      Math.min,
    ),
    hdop: findExtreme(
      epochs.map((epoch) => epoch.hdop),
      Math.max,
    ),
    correction_age: findExtreme(
      epochs.map((epoch) => epoch.correctionAgeSeconds),
      Math.max,
    ),
    ...computeScatter(epochs),
    has_low_resolution: epochs.some((epoch) => epoch.hasLowResolution) || undefined,
  };
}
