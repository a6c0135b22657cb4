import type { PlanePosition } from '@/types/primitives';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { TinCorrection } from '@/types/records/tinCorrection';
import { createOffsetInterpolator } from './heightCorrection';
import { hasHeight } from './tinSurface';
import { createInterpolator } from './triangulation';

/**
 * Returns the function that gives the metres by which a freshly measured position is above the TIN of `points`, or
 * undefined outside it. When the TIN's heights include a TIN correction, that correction applies to the position too.
 */
export function createSurfaceComparer(
  points: readonly SurveyPoint[],
  corrections: readonly Pick<TinCorrection, 'id' | 'control_points'>[],
): (position: PlanePosition & { h: number }) => number | undefined {
  const interpolateHeight = createInterpolator(
    points.filter(hasHeight).map(({ x, y, h }) => ({ x, y, value: h })),
  );
  const offsetInterpolators = corrections
    .filter(({ id }) => points.some(({ tin_correction }) => tin_correction?.correction_id === id))
    .map(({ control_points }) => createOffsetInterpolator(control_points));
  return (position) => {
    const surfaceHeight = interpolateHeight(position);
    const [offset = 0] = offsetInterpolators.flatMap(
      (interpolateOffset) => interpolateOffset(position) ?? [],
    );
    return surfaceHeight === undefined ? undefined : position.h + offset - surfaceHeight;
  };
}
