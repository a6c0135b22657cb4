import { AppError } from '@/domain/AppError';
import { projectToGeographic } from '@/domain/geodesy/planeProjection';
import type { CoordinateEpoch, GnssEpoch } from '@/domain/gnss/gnssEpoch';
import type { GeographicPosition, PlanePosition } from '@/types/primitives';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { hasPosition } from './acceptance';
import { buildRawObservation } from './measuredPoint';
import { applyReduction, buildReduction, type ReductionContext } from './reduction';

/** The ground position below the antenna, corrected exactly as a stored point is. */
export interface LivePosition
  extends PlanePosition, GeographicPosition, Pick<SurveyPointFields, 'h' | 'reduction' | 'tin_correction'> {
  epoch: GnssEpoch;
}

/**
 * Undefined without a fix, and when the source cannot be expressed in the site's frame: an uncorrected position
 * would guide a stakeout to the wrong spot under a green badge. The height is absent until the antenna height is set.
 */
export function computeLivePosition(
  epoch: GnssEpoch | undefined,
  { antennaHeight, coordinateEpoch }: { antennaHeight: number | undefined; coordinateEpoch: CoordinateEpoch },
  context: ReductionContext,
): LivePosition | undefined {
  if (!hasPosition(epoch)) return undefined;
  const observation = buildRawObservation([epoch], { antennaHeight: antennaHeight ?? 0, coordinateEpoch });
  try {
    const reduction = buildReduction(observation, epoch.timestamp, context);
    const { x, y, h } = applyReduction(observation, reduction);
    // The projection diverges about 90° from the central meridian.
    if (!Number.isFinite(x + y)) return undefined;
    const geographic = reduction.epoch_correction
      ? projectToGeographic(context.planeZone, { x, y })
      : epoch.position;
    return { x, y, h: antennaHeight === undefined ? undefined : h, ...geographic, reduction, epoch };
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}
