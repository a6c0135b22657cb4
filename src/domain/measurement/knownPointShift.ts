import { AppError } from '@/domain/AppError';
import { formatMeters, roundToMillimeter } from '@/domain/text/numbers';
import type { NamedPosition } from '@/types/primitives';
import type { KnownPointShift } from '@/types/records/coordinateSettings';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import type { Measurement } from './measuredPoint';
import { isBelowAcceptanceLimit } from './pointQuality';

/** The largest displacement in GSI's 2025 parameters is below 3 m, so a larger shift means a wrong mark. */
const MAX_SHIFT_METERS = 4;

/** `measurement` is the uncorrected current-epoch position of `knownPoint`. */
export function computeKnownPointShift(knownPoint: NamedPosition, measurement: Measurement): KnownPointShift {
  const dx = roundToMillimeter(knownPoint.x - measurement.x);
  const dy = roundToMillimeter(knownPoint.y - measurement.y);
  const dh =
    knownPoint.h === undefined || measurement.h === undefined
      ? undefined
      : roundToMillimeter(knownPoint.h - measurement.h);
  const distance = Math.hypot(dx, dy, dh ?? 0);
  if (distance > MAX_SHIFT_METERS) {
    throw new AppError('coordinates:shiftTooLarge', {
      name: knownPoint.name,
      distance: formatMeters(distance),
    });
  }
  return { point_name: knownPoint.name, dx, dy, dh, measured_at: measurement.measured_at };
}

/** A point measured in the local frame is itself uncorrected, and would give a shift of zero. */
export function canDefineShift(point: SurveyPointFields): boolean {
  return point.reduction?.frame !== 'local' && !isBelowAcceptanceLimit(point);
}
