import type { PointEntity } from '../drawing';
import { isPointAt, PointLocator } from '../PointLocator';
import type { Vertex } from '../vertices';
import { findChild, parsePosition, type XmlElement } from '../xmlRecords';

/** Coordinates, the name of a CgPoint, or both. */
export interface PointReference {
  position?: Vertex;
  name?: string;
}

export function readPointReference(parent: XmlElement, childName: string): PointReference {
  const element = findChild(parent, childName);
  return {
    position: element?.text ? parsePosition(element) : undefined,
    name: element?.attributes.pntRef?.trim(),
  };
}

/** Resolves references to CgPoint elements. */
export class PointTable {
  private readonly locator = new PointLocator();
  /** A name that several different points share maps to undefined. */
  private readonly pointsByName = new Map<string | undefined, PointEntity | undefined>();

  addPoint(point: PointEntity): void {
    this.locator.addPoint(point);
    if (point.name === undefined) return;
    const existing = this.pointsByName.get(point.name);
    if (!this.pointsByName.has(point.name)) this.pointsByName.set(point.name, point);
    else if (existing && !isPointAt(existing, point)) this.pointsByName.set(point.name, undefined);
  }

  /** Coordinates take precedence over the name. Returns undefined for a missing or ambiguous name alone. */
  resolveReference({ position, name }: PointReference): Vertex | PointEntity | undefined {
    const point = this.pointsByName.get(name);
    if (!position || (point && isPointAt(point, position))) return point;
    return this.locator.resolvePosition(position);
  }
}
