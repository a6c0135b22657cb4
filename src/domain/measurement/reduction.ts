import { AppError } from '@/domain/AppError';
import { convertToReferenceEpoch } from '@/domain/geodesy/deformationGrid';
import { type GeoidModel, hasIslandHeightDatum } from '@/domain/geodesy/geoid';
import { formatJapanDate, type ParameterFile } from '@/domain/geodesy/parameterFile';
import { projectToPlane } from '@/domain/geodesy/planeProjection';
import { roundToMillimeter } from '@/domain/text/numbers';
import type { GeographicPosition, PlanePosition } from '@/types/primitives';
import type { CoordinateSettingsFields, KnownPointShift } from '@/types/records/coordinateSettings';
import type { RawObservation, Reduction } from '@/types/records/pointObservation';

export interface NamedParameterFile extends ParameterFile {
  name: string;
}

/** Everything about a site that turns a raw observation into its coordinates. */
export interface ReductionContext {
  planeZone: number;
  settings: CoordinateSettingsFields;
  /** Absent while it loads. */
  geoid?: GeoidModel;
  /** In order of preference. */
  parameterFiles: readonly NamedParameterFile[];
  /** The known point of the site's shift was edited since. */
  hasOutdatedShift?: boolean;
}

export interface ReducedPosition extends PlanePosition {
  /** Of the ground mark. */
  ell_h?: number;
  h?: number;
}

export const DEFAULT_COORDINATE_SETTINGS: CoordinateSettingsFields = { frame: 'jgd' };

/** The crust moves by up to 0.1 m a year, so a shift lasts as long as one of GSI's annual files. */
export const SHIFT_VALIDITY_MS = 365 * 86_400_000;

type EpochCorrection = NonNullable<Reduction['epoch_correction']>;

function isShiftValid({ measured_at }: KnownPointShift, timestamp: number): boolean {
  return Math.abs(timestamp - measured_at) <= SHIFT_VALIDITY_MS;
}

export function toEpochCorrection({
  point_name,
  dx,
  dy,
  dh = 0,
  measured_at,
}: KnownPointShift): EpochCorrection {
  return { method: 'known_point_shift', name: point_name, dx, dy, dh, shift_measured_at: measured_at };
}

/** The site's own shift comes first, so that a file imported for another site cannot change this one mid-job. */
function findEpochCorrection(
  position: GeographicPosition,
  timestamp: number,
  { planeZone, settings: { known_point_shift: shift }, parameterFiles, hasOutdatedShift }: ReductionContext,
): EpochCorrection {
  if (shift && isShiftValid(shift, timestamp)) {
    if (hasOutdatedShift) throw new AppError('coordinates:shiftOutdated', { name: shift.point_name });
    return toEpochCorrection(shift);
  }
  const file = parameterFiles.find(
    ({ validFrom, validUntil }) => validFrom <= timestamp && timestamp < validUntil,
  );
  if (!file) throw new AppError('coordinates:epochCorrectionMissing', { date: formatJapanDate(timestamp) });
  const reference = convertToReferenceEpoch(file.grid, position);
  if (!reference) throw new AppError('coordinates:outsideParameterFile', { name: file.name });
  const from = projectToPlane(planeZone, position);
  const to = projectToPlane(planeZone, reference);
  return {
    method: 'parameter_file',
    name: file.name,
    dx: to.x - from.x,
    dy: to.y - from.y,
    dh: reference.heightChange,
  };
}

export function getHeightDatumOffset(
  position: GeographicPosition,
  settings: CoordinateSettingsFields,
): number | undefined {
  return hasIslandHeightDatum(position) ? settings.height_datum_offset : undefined;
}

/** Throws AppError when the observation cannot be expressed in the site's frame. */
export function buildReduction(
  observation: RawObservation,
  timestamp: number,
  context: ReductionContext,
): Reduction {
  const { planeZone, settings, geoid } = context;
  // The phone's error of several metres exceeds the difference between the frames.
  const coordinateEpoch = observation.source === 'phone' ? undefined : observation.coordinate_epoch;
  if (settings.frame === 'local' && coordinateEpoch === 'reference') {
    throw new AppError('coordinates:referenceSourceInLocalSite');
  }
  const needsCorrection = settings.frame === 'jgd' && coordinateEpoch === 'current';
  return {
    plane_zone: planeZone,
    frame: settings.frame,
    epoch_correction: needsCorrection ? findEpochCorrection(observation, timestamp, context) : undefined,
    geoid_height: geoid?.getGeoidHeight(observation),
    height_datum_offset: getHeightDatumOffset(observation, settings),
  };
}

export type MissingHeightReason = 'not_reported' | 'outside_geoid' | 'island_datum';

export function getMissingHeightReason(
  observation: RawObservation,
  reduction: Reduction,
): MissingHeightReason | undefined {
  if (observation.antenna_ell_h === undefined) return 'not_reported';
  if (reduction.geoid_height === undefined) return 'outside_geoid';
  return hasIslandHeightDatum(observation) && reduction.height_datum_offset === undefined
    ? 'island_datum'
    : undefined;
}

/** Needs no grid, so a stored point can be recomputed anywhere, the server included. */
export function applyReduction(observation: RawObservation, reduction: Reduction): ReducedPosition {
  const { antenna_ell_h, antenna_height } = observation;
  const { plane_zone, epoch_correction, geoid_height = 0, height_datum_offset = 0 } = reduction;
  const { dx = 0, dy = 0, dh = 0 } = epoch_correction ?? {};
  const { x, y } = projectToPlane(plane_zone, observation);
  const ell_h = antenna_ell_h === undefined ? undefined : antenna_ell_h - antenna_height + dh;
  const hasHeight = ell_h !== undefined && !getMissingHeightReason(observation, reduction);
  return {
    x: x + dx,
    y: y + dy,
    ell_h,
    h: hasHeight ? ell_h - geoid_height - height_datum_offset : undefined,
  };
}

export function roundHeight(meters: number | undefined): number | undefined {
  return meters === undefined ? undefined : roundToMillimeter(meters);
}

/** Points are stored to the millimetre, so that every distance and area follows from the printed coordinates. */
export function roundReducedPosition({ x, y, ell_h, h }: ReducedPosition): ReducedPosition {
  return { x: roundToMillimeter(x), y: roundToMillimeter(y), ell_h: roundHeight(ell_h), h: roundHeight(h) };
}
