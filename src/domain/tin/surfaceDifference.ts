import type { PlanePosition } from '@/types/primitives';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { hasHeight } from './tinSurface';
import { createInterpolator } from './triangulation';

/** Returns the function that gives the metres by which a position is above the TIN of `points`, or undefined outside it. */
export function createSurfaceComparer(
  points: readonly SurveyPoint[],
): (position: PlanePosition & { h: number }) => number | undefined {
  const interpolateHeight = createInterpolator(
    points.filter(hasHeight).map(({ x, y, h }) => ({ x, y, value: h })),
  );
  return (position) => {
    const surfaceHeight = interpolateHeight(position);
    return surfaceHeight === undefined ? undefined : position.h - surfaceHeight;
  };
}
