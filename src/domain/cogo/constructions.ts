import { AppError } from '@/domain/AppError';
import { computeBearing, computeDistance, RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import {
  addScaledVector,
  computeCrossProduct,
  computeDirection,
  rotateRight,
  subtractVectors,
} from '@/domain/geometry/vector';
import type { PlanePosition } from '@/types/primitives';

export type Line = readonly [start: PlanePosition, end: PlanePosition];

export interface Intersection extends PlanePosition {
  /** The acute angle at which the two lines or circles cross, in degrees. */
  crossingAngle: number;
}

/** Below this crossing angle, an error in the inputs is at least doubled in the intersection. */
export const MIN_RELIABLE_CROSSING_ANGLE = 30;
const MIN_CROSSING_ANGLE = 0.1;
const MIN_LINE_LENGTH_METERS = 0.001;

function computeLineDirection([start, end]: Line): PlanePosition {
  if (computeDistance(start, end) < MIN_LINE_LENGTH_METERS) throw new AppError('points:coincidentPoints');
  return computeDirection(start, end);
}

function toCrossingAngle(sine: number): number {
  return Math.asin(Math.min(1, Math.abs(sine))) / RADIANS_PER_DEGREE;
}

/** The point `along` metres from the start of `line` towards its end, and `right` metres to the right of it. */
export function computeOffsetPoint(line: Line, along: number, right: number): PlanePosition {
  const direction = computeLineDirection(line);
  const positionOnLine = addScaledVector(line[0], direction, along);
  return addScaledVector(positionOnLine, rotateRight(direction), right);
}

/** The intersection of two lines, each extended as far as needed. */
export function intersectLines(first: Line, second: Line): Intersection {
  const secondDirection = computeLineDirection(second);
  const sine = computeCrossProduct(computeLineDirection(first), secondDirection);
  const crossingAngle = toCrossingAngle(sine);
  if (crossingAngle < MIN_CROSSING_ANGLE) throw new AppError('points:parallelLines');
  const startOffset = subtractVectors(second[0], first[0]);
  return {
    ...computeOffsetPoint(first, computeCrossProduct(startOffset, secondDirection) / sine, 0),
    crossingAngle,
  };
}

/** The point at two positive distances from the ends of `baseline`, on one side as seen from its start. */
export function intersectDistances(
  baseline: Line,
  [startDistance, endDistance]: readonly [number, number],
  side: 'left' | 'right',
): Intersection {
  const length = computeDistance(...baseline);
  if (length < MIN_LINE_LENGTH_METERS) throw new AppError('points:coincidentPoints');
  const along = (startDistance ** 2 - endDistance ** 2 + length ** 2) / (2 * length);
  const squaredOffset = startDistance ** 2 - along ** 2;
  // The tolerance keeps circles that touch from failing through rounding.
  if (squaredOffset < -1e-9) throw new AppError('points:distancesDoNotMeet');
  const offset = Math.sqrt(Math.max(0, squaredOffset));
  return {
    ...computeOffsetPoint(baseline, along, side === 'right' ? offset : -offset),
    crossingAngle: toCrossingAngle((length * offset) / (startDistance * endDistance)),
  };
}

export interface Inverse {
  /** Grid distance in metres. */
  distance: number;
  /** Absent for coincident points. */
  bearing?: number;
  /** Both are absent unless both points have a height. */
  heightDifference?: number;
  slopeDistance?: number;
}

type Position = PlanePosition & { h?: number };

export function computeInverse(from: Position, to: Position): Inverse {
  const distance = computeDistance(from, to);
  const bearing = distance < MIN_LINE_LENGTH_METERS ? undefined : computeBearing(from, to);
  if (from.h === undefined || to.h === undefined) return { distance, bearing };
  const heightDifference = to.h - from.h;
  return { distance, bearing, heightDifference, slopeDistance: Math.hypot(distance, heightDifference) };
}
