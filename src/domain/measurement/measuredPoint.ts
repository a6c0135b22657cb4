import type { CoordinateEpoch } from '@/domain/gnss/gnssEpoch';
import type { ObservationSet, RawObservation, Tolerances } from '@/types/records/pointObservation';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { isWorseStatus, type PositionedEpoch } from './acceptance';
import { computeMeanPosition, findExtreme, summarizeQuality } from './epochStatistics';
import { applyReduction, buildReduction, type ReductionContext, roundReducedPosition } from './reduction';

export interface InstrumentSetup {
  /** Metres from the ground mark to the antenna's phase centre. */
  antennaHeight: number;
  coordinateEpoch: CoordinateEpoch;
}

/** The fields of a point that come from its epochs. */
export type Measurement = Omit<SurveyPointFields, 'name' | 'kind'> &
  Required<Pick<SurveyPointFields, 'observation' | 'reduction' | 'quality'>>;

export function buildRawObservation(
  epochs: readonly PositionedEpoch[],
  { antennaHeight, coordinateEpoch }: InstrumentSetup,
): RawObservation {
  const { source } = epochs[0];
  const { lat, lon, ellipsoidalHeight } = computeMeanPosition(epochs);
  const observation = { source, lat, lon, coordinate_epoch: coordinateEpoch };
  // A phone is held at an unknown height above the mark, so it yields no height.
  if (source === 'phone') return { ...observation, antenna_height: 0 };
  return { ...observation, antenna_ell_h: ellipsoidalHeight, antenna_height: antennaHeight };
}

/** The mean of at least one epoch, with the worst fix and σ among them. Throws as `buildReduction` does. */
export function buildMeasurement(
  epochs: readonly PositionedEpoch[],
  setup: InstrumentSetup,
  context: ReductionContext,
): Measurement {
  const measured_at = Math.round(epochs[epochs.length - 1].timestamp);
  const observation = buildRawObservation(epochs, setup);
  const reduction = buildReduction(observation, measured_at, context);
  return {
    ...roundReducedPosition(applyReduction(observation, reduction)),
    fix: epochs
      .map(({ status }) => status)
      .reduce((worst, status) => (isWorseStatus(status, worst) ? status : worst)),
    sigma_h: findExtreme(
      epochs.map(({ accuracy }) => accuracy?.sigmaH),
      Math.max,
    ),
    sigma_v: findExtreme(
      epochs.map(({ accuracy }) => accuracy?.sigmaV),
      Math.max,
    ),
    epochs: epochs.length,
    measured_at,
    observation,
    reduction,
    quality: summarizeQuality(epochs),
  };
}

/** The mean of two sets of equal length, which also keeps each set. */
export function buildTwoSetMeasurement(
  [firstEpochs, secondEpochs]: readonly (readonly PositionedEpoch[])[],
  { horizontal_tolerance_mm, vertical_tolerance_mm }: Tolerances,
  setup: InstrumentSetup,
  context: ReductionContext,
): Measurement & Required<Pick<Measurement, 'sets'>> {
  function buildSet(setEpochs: readonly PositionedEpoch[]): ObservationSet {
    const { x, y, h, epochs, measured_at, quality } = buildMeasurement(setEpochs, setup, context);
    return { x, y, h, epochs, measured_at, quality };
  }
  return {
    ...buildMeasurement([...firstEpochs, ...secondEpochs], setup, context),
    sets: {
      first: buildSet(firstEpochs),
      second: buildSet(secondEpochs),
      horizontal_tolerance_mm,
      vertical_tolerance_mm,
    },
  };
}
