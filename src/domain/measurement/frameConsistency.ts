import { AppError } from '@/domain/AppError';
import { projectToGeographic, projectToPlane } from '@/domain/geodesy/planeProjection';
import type { CoordinateFrame, CoordinateSettingsFields } from '@/types/records/coordinateSettings';
import type { Reduction } from '@/types/records/pointObservation';
import type { SurveyPoint, SurveyPointFields } from '@/types/records/surveyPoint';
import { isReceiverPoint, isObserved, type Observed, recomputePoint } from './pointRevision';
import {
  applyReduction,
  buildReduction,
  DEFAULT_COORDINATE_SETTINGS,
  getHeightDatumOffset,
  type ReductionContext,
  toEpochCorrection,
} from './reduction';

type ObservedFields = Observed<SurveyPointFields>;

function convertReductionToZone({ observation, reduction }: ObservedFields, planeZone: number): Reduction {
  const corrected = projectToGeographic(reduction.plane_zone, applyReduction(observation, reduction));
  const from = projectToPlane(planeZone, observation);
  const to = projectToPlane(planeZone, corrected);
  const correction = reduction.epoch_correction;
  return {
    ...reduction,
    plane_zone: planeZone,
    epoch_correction: correction && { ...correction, dx: to.x - from.x, dy: to.y - from.y },
  };
}

/** Throws as `buildReduction` does. */
function convertReductionToFrame(
  { observation, reduction, measured_at }: ObservedFields,
  context: ReductionContext,
): Reduction {
  return { ...buildReduction(observation, measured_at, context), geoid_height: reduction.geoid_height };
}

/** The epoch correction of `reduction` after its shift was recomputed; undefined when it was not. */
export function findRevisedShift(
  { epoch_correction: applied }: Reduction,
  { known_point_shift: shift }: CoordinateSettingsFields,
): Reduction['epoch_correction'] {
  if (!shift || applied?.shift_measured_at !== shift.measured_at) return undefined;
  const current = toEpochCorrection(shift);
  return (['dx', 'dy', 'dh'] as const).some((axis) => current[axis] !== applied[axis]) ? current : undefined;
}

/**
 * Brings a measured point into the site's zone, frame, revised shift and height datum. Returns `point` itself when it
 * is there already, and throws as `buildReduction` does.
 */
export function alignPointWithSite<Point extends SurveyPointFields>(
  point: Point,
  context: ReductionContext,
): Point {
  if (!isObserved(point)) return point;
  const { planeZone, settings } = context;
  let reduction: Reduction = point.reduction;
  if (reduction.frame !== settings.frame) reduction = convertReductionToFrame(point, context);
  const revisedShift = findRevisedShift(reduction, settings);
  if (revisedShift) reduction = { ...reduction, epoch_correction: revisedShift };
  if (reduction.plane_zone !== planeZone) reduction = convertReductionToZone(point, planeZone);
  const height_datum_offset = getHeightDatumOffset(point.observation, settings);
  if (reduction.height_datum_offset !== height_datum_offset)
    reduction = { ...reduction, height_datum_offset };
  return reduction === point.reduction ? point : recomputePoint(point, { reduction });
}

/** The server's check of a point that was measured, possibly offline, under earlier settings of its site. */
export function reconcilePointFrame(
  point: SurveyPointFields,
  planeZone: number,
  settings: CoordinateSettingsFields = DEFAULT_COORDINATE_SETTINGS,
): SurveyPointFields {
  try {
    return alignPointWithSite(point, { planeZone, settings, parameterFiles: [] });
  } catch (cause) {
    throw new AppError('coordinates:frameMismatch', { name: point.name }, { cause });
  }
}

/** Whether `point` would stay in the other frame if `authorId` changed the site to `frame`. */
export function blocksFrameChange(point: SurveyPoint, frame: CoordinateFrame, authorId: string): boolean {
  if (!isReceiverPoint(point) || point.reduction.frame === frame) return false;
  return point.owner_id !== authorId || point.observation.coordinate_epoch === 'reference';
}

/**
 * The names of the results that a change of frame would separate from the measured points: restorations, computed
 * points and the designs of stakes have no observation to be recomputed from.
 */
export function listFrameBoundNames(
  points: readonly SurveyPointFields[],
  jobs: readonly { name: string }[],
): string[] {
  if (!points.some(isReceiverPoint)) return [];
  const derivedPoints = points.filter((point) => point.is_computed || point.design);
  return [...jobs, ...derivedPoints].map(({ name }) => name);
}
