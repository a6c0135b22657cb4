import { roundToMicrometer, toMillimeters } from '../text/numbers';
import { hashIntegers } from './hashIntegers';
import type { Vertex } from './vertices';

/** An import stores micrometres, so 0.4999 mm in a file must match the 0.5 mm that is stored for it. */
function toStoredMillimeters(meters: number): number {
  return toMillimeters(roundToMicrometer(meters));
}

function hashVertex({ x, y, h = 0 }: Vertex): number {
  return hashIntegers(toStoredMillimeters(x), toStoredMillimeters(y), toStoredMillimeters(h));
}

function isSameMillimeter(left: number, right: number): boolean {
  return toStoredMillimeters(left) === toStoredMillimeters(right);
}

/** Whether `point` lies at `vertex` to the millimetre. A vertex without a height matches any height. */
export function isAtVertex(point: Vertex, { x, y, h }: Vertex): boolean {
  const isAtHeight = h === undefined || (point.h !== undefined && isSameMillimeter(point.h, h));
  return isAtHeight && isSameMillimeter(point.x, x) && isSameMillimeter(point.y, y);
}

/** Finds, in O(1), the first added point for which `isAtVertex` holds. */
export class PositionIndex<Point extends Vertex> {
  private readonly pointsByHash = new Map<number, Point[]>();

  constructor(points: readonly Point[] = []) {
    for (const point of points) this.add(point);
  }

  add(point: Point): void {
    for (const vertex of [{ x: point.x, y: point.y }, point]) {
      if (this.find(vertex)) continue;
      const hash = hashVertex(vertex);
      this.pointsByHash.set(hash, this.pointsByHash.get(hash)?.concat(point) ?? [point]);
    }
  }

  find(vertex: Vertex): Point | undefined {
    return this.pointsByHash.get(hashVertex(vertex))?.find((point) => isAtVertex(point, vertex));
  }
}
