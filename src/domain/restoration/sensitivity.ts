import { RADIANS_PER_DEGREE } from '../geometry/plane';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  type PlaneVector,
  rotateRight,
} from '../geometry/vector';
import { exceedsTolerance, type Fit } from './helmert';

/** A fit is verified when it reveals a displacement of this many tolerances in any one marker. */
export const DETECTABLE_DISPLACEMENT_FACTOR = 5;

const DIRECTIONS = Array.from({ length: 360 }, (_, degrees) => ({
  x: Math.cos(degrees * RADIANS_PER_DEGREE),
  y: Math.sin(degrees * RADIANS_PER_DEGREE),
}));

/**
 * The residual of the pair at `index` after the marker at `movedIndex` moves by `displacement` and the fit is
 * repeated: the fit absorbs part of the displacement as translation, rotation and, when free, scale. Exact for
 * `helmert`, and of first order in the rotation for `fixed_scale`.
 */
function predictResidual(
  fit: Fit,
  index: number,
  movedIndex: number,
  displacement: PlaneVector,
): PlaneVector {
  const { method, offsets, offsetSquareSum, residuals } = fit;
  const rotation = computeCrossProduct(offsets[movedIndex], displacement) / offsetSquareSum;
  const scaleChange =
    method === 'helmert' ? computeDotProduct(offsets[movedIndex], displacement) / offsetSquareSum : 0;
  const directShare = (index === movedIndex ? 1 : 0) - 1 / offsets.length;
  const translated = addScaledVector(residuals[index], displacement, directShare);
  const rotated = addScaledVector(translated, rotateRight(offsets[index]), -rotation);
  return addScaledVector(rotated, offsets[index], -scaleChange);
}

/** Indexes of the markers that can move by five tolerances with every residual staying within `tolerance`. */
export function findUncheckedMarkers(fit: Fit, tolerance: number): number[] {
  const indexes = [...fit.residuals.keys()];
  const distance = DETECTABLE_DISPLACEMENT_FACTOR * tolerance;
  return indexes.filter((movedIndex) =>
    DIRECTIONS.some(({ x, y }) => {
      const displacement = { x: x * distance, y: y * distance };
      const isFlagged = (index: number): boolean =>
        exceedsTolerance(predictResidual(fit, index, movedIndex, displacement), tolerance);
      // The moved marker's own residual is usually the largest, which saves the scan.
      return !isFlagged(movedIndex) && !indexes.some(isFlagged);
    }),
  );
}
