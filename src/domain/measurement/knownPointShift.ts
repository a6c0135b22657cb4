import { AppError } from '@/domain/AppError';
import { formatMeters, roundToMillimeter } from '@/domain/text/numbers';
import type { NamedPosition } from '@/types/primitives';
import type { KnownPointShift } from '@/types/records/coordinateSettings';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { isBelowAcceptanceLimit } from './pointQuality';

/** The largest displacement in GSI's 2025 parameters is below 3 m, so a larger shift means a wrong mark. */
const MAX_SHIFT_METERS = 4;

type KnownPoint = NamedPosition & { id: string };
type Position = Omit<NamedPosition, 'name'>;

function subtractPositions(known: Position, measured: Position): Pick<KnownPointShift, 'dx' | 'dy' | 'dh'> {
  return {
    dx: roundToMillimeter(known.x - measured.x),
    dy: roundToMillimeter(known.y - measured.y),
    dh:
      known.h === undefined || measured.h === undefined ? undefined : roundToMillimeter(known.h - measured.h),
  };
}

/** The second argument is the uncorrected current-epoch position of `knownPoint`. */
export function computeKnownPointShift(
  knownPoint: KnownPoint,
  { x, y, h, measured_at }: Position & { measured_at: number },
): KnownPointShift {
  const measurement = { point_id: knownPoint.id, x, y, h };
  const { dx, dy, dh } = subtractPositions(knownPoint, measurement);
  const distance = Math.hypot(dx, dy, dh ?? 0);
  if (distance > MAX_SHIFT_METERS) {
    throw new AppError('coordinates:shiftTooLarge', {
      name: knownPoint.name,
      distance: formatMeters(distance),
    });
  }
  return { point_name: knownPoint.name, dx, dy, dh, measured_at, measurement };
}

/** Whether `knownPoint` was edited after `shift` was computed from it. */
export function isShiftOutdated(
  shift: KnownPointShift | undefined,
  knownPoint: Position | undefined,
): boolean {
  if (!shift?.measurement || !knownPoint) return false;
  const { dx, dy, dh } = subtractPositions(knownPoint, shift.measurement);
  return dx !== shift.dx || dy !== shift.dy || dh !== shift.dh;
}

/** A point measured in the local frame is itself uncorrected, and would give a shift of zero. */
export function canDefineShift(point: SurveyPointFields): boolean {
  return point.reduction?.frame !== 'local' && !isBelowAcceptanceLimit(point);
}
