import { toMillimeters } from '../text/numbers';
import type { Vertex } from './vertices';

function getVertexKey({ x, y }: Vertex, h: number | undefined): string {
  return `${toMillimeters(x)} ${toMillimeters(y)} ${h === undefined ? '' : toMillimeters(h)}`;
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
