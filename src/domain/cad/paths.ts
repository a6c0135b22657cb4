import { computeDistance } from '../geometry/plane';
import type { PointEntity, PolylineEntity } from './drawing';
import { tessellateEntity } from './tessellation';
import { packVertices, type Vertex } from './vertices';

/** In file units. Covers the two ends of a joint that were rounded separately to three decimals. */
const JOINT_TOLERANCE = 0.0015;

/** Consecutive segments. A closed path repeats its first position. */
export interface Path {
  positions: (Vertex | PointEntity)[];
  /** Per segment, as in PolylineEntity. */
  bulges: number[];
}

export function createStraightPath(positions: Path['positions']): Path {
  return { positions, bulges: positions.slice(1).map(() => 0) };
}

export function reversePath({ positions, bulges }: Path): Path {
  return { positions: [...positions].reverse(), bulges: bulges.map((bulge) => 0 - bulge).reverse() };
}

export function arePositionsJoined(first: Vertex, second: Vertex): boolean {
  return computeDistance(first, second) <= JOINT_TOLERANCE;
}

function getEndPosition({ positions }: Path): Vertex {
  return positions[positions.length - 1];
}

function isPathClosed(path: Path): boolean {
  const { positions, bulges } = path;
  const canEncloseArea = bulges.length > 2 || (bulges.length === 2 && bulges.some(Boolean));
  return canEncloseArea && arePositionsJoined(positions[0], getEndPosition(path));
}

/** Joins consecutive parts, reversing those that run backwards. A gap starts a new path: no line is invented. */
export function joinPaths(parts: readonly Path[]): Path[] {
  const paths: Path[] = [];
  let path: Path | undefined;
  for (const part of parts) {
    const startGap = path ? computeDistance(getEndPosition(path), part.positions[0]) : Infinity;
    const endGap = path ? computeDistance(getEndPosition(path), getEndPosition(part)) : Infinity;
    if (!path || Math.min(startGap, endGap) > JOINT_TOLERANCE) {
      path = { positions: [...part.positions], bulges: [...part.bulges] };
      paths.push(path);
      continue;
    }
    const { positions, bulges } = endGap < startGap ? reversePath(part) : part;
    for (let index = 0; index < bulges.length; index += 1) {
      path.positions.push(positions[index + 1]);
      path.bulges.push(bulges[index]);
    }
  }
  return paths;
}

/** Only a straight polyline whose positions are all point entities gets `vertexPoints`. */
export function convertPathToPolyline(path: Path, layer: string, name?: string): PolylineEntity {
  const isClosed = isPathClosed(path);
  const positions = isClosed ? path.positions.slice(0, -1) : path.positions;
  const polyline: PolylineEntity = {
    type: 'polyline',
    layer,
    name,
    vertices: packVertices(positions),
    isClosed,
  };
  if (path.bulges.some(Boolean)) polyline.bulges = isClosed ? path.bulges : [...path.bulges, 0];
  else if (positions.every((position) => 'type' in position)) polyline.vertexPoints = positions;
  return polyline;
}

/** Plan area inside the outer ring. */
export function computePolylineArea(polyline: PolylineEntity): number {
  const vertices = tessellateEntity(polyline);
  let doubleArea = 0;
  for (let offset = 3; offset + 3 < vertices.length; offset += 3) {
    doubleArea +=
      (vertices[offset] - vertices[0]) * (vertices[offset + 4] - vertices[1]) -
      (vertices[offset + 3] - vertices[0]) * (vertices[offset + 1] - vertices[1]);
  }
  return Math.abs(doubleArea) / 2;
}

/** Radians from `start` to `end` as seen from `apex`, counterclockwise on the map, in (-π, π]. */
export function computeSubtendedAngle(apex: Vertex, start: Vertex, end: Vertex): number {
  const [startX, startY, endX, endY] = [start.x - apex.x, start.y - apex.y, end.x - apex.x, end.y - apex.y];
  return Math.atan2(startY * endX - startX * endY, startX * endX + startY * endY);
}
