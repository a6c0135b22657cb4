import type { PointEntity } from './drawing';
import type { Vertex } from './vertices';

/** Whether `point` can stand for `position` without changing a coordinate that `position` has. */
export function isPointAt(point: PointEntity, { x, y, h }: Vertex): boolean {
  return point.x === x && point.y === y && (h === undefined || point.h === h);
}

/** Finds the survey point of a vertex that a file gives by its coordinates instead of a reference. */
export class PointLocator {
  private readonly pointsByHash = new Map<number, PointEntity>();

  addPoint(point: PointEntity): void {
    const hash = hashPosition(point);
    if (!this.pointsByHash.has(hash)) this.pointsByHash.set(hash, point);
  }

  /** Returns `position` itself when no point is there. */
  resolvePosition(position: Vertex): Vertex | PointEntity {
    const point = this.pointsByHash.get(hashPosition(position));
    return point && isPointAt(point, position) ? point : position;
  }
}

function hashPosition({ x, y }: Vertex): number {
  return x * Math.PI + y;
}
