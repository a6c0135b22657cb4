import type { PlanePosition } from '@/types/primitives';
import type { FitMethod, HelmertTransform } from '@/types/records/restorationJob';
import { computeCentroid, RADIANS_PER_DEGREE } from '../geometry/plane';
import {
  computeCrossProduct,
  computeDotProduct,
  computeVectorLength,
  type PlaneVector,
  subtractVectors,
} from '../geometry/vector';

export interface PositionPair {
  recorded: PlanePosition;
  measured: PlanePosition;
}

/** Lengths are metres. */
export interface Fit {
  method: FitMethod;
  transform: HelmertTransform;
  /** Measured minus transformed, per pair. */
  residuals: PlaneVector[];
  residualSquareSum: number;
  degreesOfFreedom: number;
  /** Of the measured positions, and so of the transformed ones. */
  centroid: PlanePosition;
  /** Each transformed position relative to `centroid`. */
  offsets: PlaneVector[];
  offsetSquareSum: number;
}

const PARAMETER_COUNTS: Record<FitMethod, number> = { helmert: 4, fixed_scale: 3 };

export function applyTransform({ a, b, tx, ty }: HelmertTransform, { x, y }: PlanePosition): PlanePosition {
  return { x: a * x - b * y + tx, y: b * x + a * y + ty };
}

/** Degrees in (−180, 180], positive clockwise on the map. */
export function computeRotationDegrees({ a, b }: HelmertTransform): number {
  return Math.atan2(b, a) / RADIANS_PER_DEGREE;
}

export function computeScale({ a, b }: HelmertTransform): number {
  return Math.hypot(a, b);
}

/** Positive when the ground is larger than the plan. */
export function computeScalePpm(transform: HelmertTransform): number {
  return (computeScale(transform) - 1) * 1e6;
}

function sumSquares(vectors: PlaneVector[]): number {
  return vectors.reduce((sum, vector) => sum + computeDotProduct(vector, vector), 0);
}

/**
 * Least-squares similarity transform (`helmert`) or rigid transform (`fixed_scale`) of at least two pairs. On
 * coordinates reduced to their centroids, with P = Σ(xX + yY), Q = Σ(xY − yX) and D = Σ(x² + y²):
 * (a, b) = (P, Q) / D, or (P, Q) / √(P² + Q²) at scale 1. Pairs that define no rotation give a translation.
 */
export function fitTransform(pairs: readonly PositionPair[], method: FitMethod): Fit {
  const recordedCentroid = computeCentroid(pairs.map(({ recorded }) => recorded));
  const centroid = computeCentroid(pairs.map(({ measured }) => measured));
  const sources = pairs.map(({ recorded }) => subtractVectors(recorded, recordedCentroid));
  const targets = pairs.map(({ measured }) => subtractVectors(measured, centroid));

  const dotSum = sources.reduce((sum, source, index) => sum + computeDotProduct(source, targets[index]), 0);
  const crossSum = sources.reduce(
    (sum, source, index) => sum + computeCrossProduct(source, targets[index]),
    0,
  );
  const magnitude = Math.hypot(dotSum, crossSum);
  const divisor = method === 'helmert' ? sumSquares(sources) : magnitude;
  const [a, b] = magnitude === 0 ? [1, 0] : [dotSum / divisor, crossSum / divisor];

  const linearPart = { a, b, tx: 0, ty: 0 };
  const translation = subtractVectors(centroid, applyTransform(linearPart, recordedCentroid));
  const offsets = sources.map((source) => applyTransform(linearPart, source));
  const residuals = targets.map((target, index) => subtractVectors(target, offsets[index]));
  return {
    method,
    transform: { a, b, tx: translation.x, ty: translation.y },
    residuals,
    residualSquareSum: sumSquares(residuals),
    degreesOfFreedom: 2 * pairs.length - PARAMETER_COUNTS[method],
    centroid,
    offsets,
    offsetSquareSum: sumSquares(offsets),
  };
}

/** √(Σd² / n) in metres. */
export function computeRms({ residualSquareSum, residuals }: Fit): number {
  return Math.sqrt(residualSquareSum / residuals.length);
}

/** Absorbs the binary error of zone coordinates, so that a residual of exactly the tolerance is within it. */
const COMPARISON_EPSILON_METERS = 1e-8;

/** Both arguments are in metres. */
export function exceedsTolerance(residual: PlaneVector, tolerance: number): boolean {
  return computeVectorLength(residual) > tolerance + COMPARISON_EPSILON_METERS;
}
