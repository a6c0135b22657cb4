import type { DrawingEntity, TextEntity, Vertices } from '@/domain/cad/drawing';
import { unpackVertices } from '@/domain/cad/vertices';
import { isEntityClosed, tessellateEntity } from '@/domain/cad/tessellation';
import { RADIANS_PER_DEGREE, getSquareBounds } from '@/domain/geometry/plane';
import { isPointInRing } from '@/domain/geometry/ring';
import { getSnapVertices } from '@/domain/map/drawingVertices';
import type { Surface } from '@/domain/tin/surfaceFaces';
import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { computeDistanceToLine, HIT_RANKS, type HitCandidate } from './hitTesting';
import { computeVertexBounds } from './SpatialIndex';

/** Ratio of the distance between lines of text to the text height. */
export const LINE_SPACING = 1.5;

/** Where the anchor lies on the text box, as fractions of its width from the left and its height from the bottom. */
export function getAnchorFractions({ anchor = 1 }: TextEntity): { horizontal: number; vertical: number } {
  return { horizontal: ((anchor - 1) % 3) / 2, vertical: Math.floor((anchor - 1) / 3) / 2 };
}

/** The text box, estimated from the characters: measuring each text of a large drawing is too slow. */
function estimateTextBox(entity: TextEntity): Vertices {
  const { x, y, text, height, angle } = entity;
  const lines = text.split('\n');
  const boxWidth =
    height * Math.max(...lines.map((line) => line.length * (/^[ -~]*$/.test(line) ? 0.8 : 1.2)));
  const boxHeight = height * (1 + (lines.length - 1) * LINE_SPACING);
  const { horizontal, vertical } = getAnchorFractions(entity);
  const sine = Math.sin(angle * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angle * RADIANS_PER_DEGREE);
  const vertices: number[] = [];
  for (const [column, row] of [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ]) {
    const along = (column - horizontal) * boxWidth;
    const across = (row - vertical) * boxHeight;
    vertices.push(x + along * sine + across * cosine, y + along * cosine - across * sine, NaN);
  }
  return vertices;
}

export function computeEntityBounds(entity: DrawingEntity): PlaneBounds {
  switch (entity.type) {
    case 'point':
      return getSquareBounds(entity, 0);
    case 'text':
      return computeVertexBounds(estimateTextBox(entity));
    case 'surface':
      return computeVertexBounds(entity.vertices);
    default:
      return entity.type === 'arc' && entity.sweepAngle >= 90
        ? getSquareBounds(entity, entity.radius)
        : computeVertexBounds(tessellateEntity(entity));
  }
}

export function getFaceVertices({ vertices, faces }: Surface, faceOffset: number): Vertices {
  const [first, second, third] = [
    faces[faceOffset] * 3,
    faces[faceOffset + 1] * 3,
    faces[faceOffset + 2] * 3,
  ];
  return [
    vertices[first],
    vertices[first + 1],
    NaN,
    vertices[second],
    vertices[second + 1],
    NaN,
    vertices[third],
    vertices[third + 1],
    NaN,
  ];
}

/** Undefined for an entity that is not a parcel. */
function isInParcel(position: PlanePosition, entity: DrawingEntity): boolean | undefined {
  if (entity.type !== 'polyline' || entity.role !== 'parcel' || !entity.isClosed) return undefined;
  const isInRing = (ring: Vertices): boolean => isPointInRing(position, unpackVertices(ring));
  return isInRing(tessellateEntity(entity)) && !entity.holes?.some(isInRing);
}

function computeEdgeDistance(position: PlanePosition, entity: DrawingEntity): number {
  if (entity.type === 'point' || entity.type === 'surface') return Infinity;
  if (entity.type === 'text') return computeDistanceToLine(position, estimateTextBox(entity), true);
  return computeDistanceToLine(position, tessellateEntity(entity), isEntityClosed(entity));
}

/** `tolerance` is in metres. */
export function findEntityHit(
  entity: DrawingEntity,
  entityIndex: number,
  position: PlanePosition,
  tolerance: number,
): HitCandidate | undefined {
  const isInside = isInParcel(position, entity);
  const vertices = getSnapVertices(entity);
  let vertexHit: HitCandidate | undefined;
  for (let offset = 0; offset < vertices.length; offset += 3) {
    const distance = Math.hypot(vertices[offset] - position.x, vertices[offset + 1] - position.y);
    if (distance >= (vertexHit?.distance ?? tolerance)) continue;
    vertexHit = {
      target: { entityIndex, vertexIndex: offset / 3 },
      rank: HIT_RANKS.drawingVertex,
      distance,
      isInside,
    };
  }
  if (vertexHit) return vertexHit;
  const distance = computeEdgeDistance(position, entity);
  if (distance > tolerance && !isInside) return undefined;
  return {
    target: { entityIndex },
    rank: distance > tolerance ? HIT_RANKS.area : HIT_RANKS.drawingEdge,
    distance,
    isInside,
  };
}
