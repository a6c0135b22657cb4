import type { PlanePosition } from '@/types/primitives';
import { computeDistance } from '../geometry/plane';
import type { Fit } from './helmert';

const MISS_PROBABILITY = 0.05;

/** 国土調査法施行令 別表第四 sets each position tolerance at about three times the RMS error. */
const TOLERANCE_IN_SIGMAS = 3;

/** The weight of tolerance / 3 in the estimate of σ: that of one redundant pair. */
const PRIOR_DEGREES_OF_FREEDOM = 2;

/** The 95% radius of an error along one axis (1.960σ) over that of a circular error (2.448σ). */
const LINEAR_RADIUS_RATIO = 0.8;

/**
 * Radius in metres of the circle around the restored `position` that holds the true one with a probability of
 * 95%. It covers the error of the transform, not an error in the corner's own recorded coordinates.
 *
 * σ is pooled from the residuals and `tolerance` (metres), so two pairs or a chance agreement never give zero.
 * With ν degrees of freedom, r² / (2σ²) follows F(2, ν), whose quantile has a closed form.
 */
export function computeUncertaintyRadius(fit: Fit, position: PlanePosition, tolerance: number): number {
  const degreesOfFreedom = PRIOR_DEGREES_OF_FREEDOM + fit.degreesOfFreedom;
  const priorSquareSum = PRIOR_DEGREES_OF_FREEDOM * (tolerance / TOLERANCE_IN_SIGMAS) ** 2;
  const variance = (priorSquareSum + fit.residualSquareSum) / degreesOfFreedom;
  const quantile = degreesOfFreedom * (MISS_PROBABILITY ** (-2 / degreesOfFreedom) - 1);

  const translationCofactor = 1 / fit.residuals.length;
  const cofactor = translationCofactor + computeDistance(fit.centroid, position) ** 2 / fit.offsetSquareSum;
  // At a fixed scale only the rotation error grows with distance, so the error is an ellipse. The cubic
  // interpolates its 95% radius between a line and a circle to about 1%.
  const axisRatio = fit.method === 'helmert' ? 1 : Math.sqrt(translationCofactor / cofactor);
  const shapeFactor = LINEAR_RADIUS_RATIO + (1 - LINEAR_RADIUS_RATIO) * axisRatio ** 3;
  return shapeFactor * Math.sqrt(quantile * variance * cofactor);
}
