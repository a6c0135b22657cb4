import type { PlanePosition } from '@/types/primitives';
import { roundToMillimeter, toMillimeters } from '../text/numbers';

/** A displacement: `x` to the north and `y` to the east. */
export type PlaneVector = PlanePosition;

export function subtractVectors(left: PlaneVector, right: PlaneVector): PlaneVector {
  return { x: left.x - right.x, y: left.y - right.y };
}

/** Returns `base` + `factor` · `vector`. */
export function addScaledVector(base: PlaneVector, vector: PlaneVector, factor: number): PlaneVector {
  return { x: base.x + factor * vector.x, y: base.y + factor * vector.y };
}

export function computeDotProduct(left: PlaneVector, right: PlaneVector): number {
  return left.x * right.x + left.y * right.y;
}

/** Positive when `right` points to the right of `left` on the map. */
export function computeCrossProduct(left: PlaneVector, right: PlaneVector): number {
  return left.x * right.y - left.y * right.x;
}

export function computeVectorLength({ x, y }: PlaneVector): number {
  return Math.sqrt(x * x + y * y);
}

/** The unit vector from `from` to `to`; north when they coincide. */
export function computeDirection(from: PlanePosition, to: PlanePosition): PlaneVector {
  const difference = subtractVectors(to, from);
  const length = computeVectorLength(difference);
  return length === 0 ? { x: 1, y: 0 } : { x: difference.x / length, y: difference.y / length };
}

/** Turns `vector` by 90° clockwise on the map: north becomes east. */
export function rotateRight({ x, y }: PlaneVector): PlaneVector {
  return { x: -y, y: x };
}

export function interpolatePosition(from: PlanePosition, to: PlanePosition, fraction: number): PlanePosition {
  return addScaledVector(from, subtractVectors(to, from), fraction);
}

/** X and Y rounded to the millimetre, without any other field. */
export function roundPosition({ x, y }: PlanePosition): PlanePosition {
  return { x: roundToMillimeter(x), y: roundToMillimeter(y) };
}

/** Equal for positions that round to the same millimetre. */
export function getPositionKey({ x, y }: PlanePosition): string {
  return `${toMillimeters(x)},${toMillimeters(y)}`;
}
