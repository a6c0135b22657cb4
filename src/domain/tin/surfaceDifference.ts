import type { PlanePosition } from '@/types/primitives';
import { roundToMillimeter } from '../text/numbers';
import { createHeightInterpolator, type Surface } from './surfaceFaces';

/** More readouts would cover the map of a phone. */
const MAX_SURFACE_COUNT = 3;

interface SurfaceDifference {
  surfaceIndex: number;
  /** Metres above the surface, to the millimetre. */
  difference: number;
}

/** Returns the function that compares a position with the surfaces under it: those nearest in height, in their order. */
export function createSurfaceComparer(
  surfaces: readonly Surface[],
): (position: PlanePosition & { h: number }) => SurfaceDifference[] {
  const interpolators = surfaces.map(createHeightInterpolator);
  return (position) =>
    interpolators
      .flatMap((interpolateHeight, surfaceIndex) => {
        const height = interpolateHeight(position);
        return height === undefined
          ? []
          : { surfaceIndex, difference: roundToMillimeter(position.h - height) };
      })
      .sort((left, right) => Math.abs(left.difference) - Math.abs(right.difference))
      .slice(0, MAX_SURFACE_COUNT)
      .sort((left, right) => left.surfaceIndex - right.surfaceIndex);
}
