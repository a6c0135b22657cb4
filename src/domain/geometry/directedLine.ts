import type { PlanePosition } from '@/types/primitives';
import { computeCrossProduct, computeDotProduct, type PlaneVector, subtractVectors } from './vector';

export interface DirectedLine {
  origin: PlanePosition;
  /** A unit vector. */
  direction: PlaneVector;
}

/** Along the line from its origin. */
export function computeStation({ origin, direction }: DirectedLine, position: PlanePosition): number {
  return computeDotProduct(direction, subtractVectors(position, origin));
}

/** Positive to the right of the line. */
export function computeOffset({ origin, direction }: DirectedLine, position: PlanePosition): number {
  return computeCrossProduct(direction, subtractVectors(position, origin));
}
