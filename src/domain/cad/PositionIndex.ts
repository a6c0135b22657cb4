import { roundToMicrometer, toMillimeters } from '../text/numbers';
import type { Vertex } from './vertices';

/** An import stores micrometres, so 0.4999 mm in a file must match the 0.5 mm that is stored for it. */
function toStoredMillimeters(meters: number): number {
  return toMillimeters(roundToMicrometer(meters));
}

function getVertexKey({ x, y }: Vertex, h: number | undefined): string {
  return `${toStoredMillimeters(x)} ${toStoredMillimeters(y)} ${h === undefined ? '' : toStoredMillimeters(h)}`;
}

/** Whether `point` lies at `vertex` to the millimetre. A vertex without a height matches any height. */
export function isAtVertex(point: Vertex, vertex: Vertex): boolean {
  return getVertexKey(point, vertex.h === undefined ? undefined : point.h) === getVertexKey(vertex, vertex.h);
}

/** Finds, in O(1), the first added point for which `isAtVertex` holds. */
export class PositionIndex<Point extends Vertex> {
  private readonly pointsByKey = new Map<string, Point>();

  constructor(points: readonly Point[] = []) {
    for (const point of points) this.add(point);
  }

  add(point: Point): void {
    for (const key of [getVertexKey(point, undefined), getVertexKey(point, point.h)]) {
      if (!this.pointsByKey.has(key)) this.pointsByKey.set(key, point);
    }
  }

  find(vertex: Vertex): Point | undefined {
    return this.pointsByKey.get(getVertexKey(vertex, vertex.h));
  }
}
