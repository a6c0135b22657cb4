import type { ArcEntity, DrawingEntity, Vertices } from '../cad/drawing';
import { RADIANS_PER_DEGREE } from '../geometry/plane';
import type { DrawingVertex } from './layerContent';

function getArcVertices({ x, y, h = NaN, radius, startAngle, sweepAngle }: ArcEntity): Vertices {
  const endAngles = sweepAngle >= 360 ? [] : [startAngle, startAngle + sweepAngle];
  const ends = endAngles
    .map((angle) => angle * RADIANS_PER_DEGREE)
    .flatMap((angle) => [x + radius * Math.sin(angle), y + radius * Math.cos(angle), h]);
  return [x, y, h, ...ends];
}

/** The positions of `entity` that a press snaps to. An arc has its centre and its ends; a text has none. */
export function getSnapVertices(entity: DrawingEntity): Vertices {
  switch (entity.type) {
    case 'point':
      return [entity.x, entity.y, entity.h ?? NaN];
    case 'polyline':
      return entity.holes?.length
        ? [entity.vertices, ...entity.holes].flatMap((ring) => Array.from(ring))
        : entity.vertices;
    case 'arc':
      return getArcVertices(entity);
    case 'surface':
      return entity.vertices;
    case 'text':
      return [];
  }
}

/** `vertexIndex` counts the triples of `getSnapVertices(entity)`. */
export function getDrawingVertex(entity: DrawingEntity, vertexIndex: number): DrawingVertex {
  const [x, y, h] = getSnapVertices(entity).slice(vertexIndex * 3, vertexIndex * 3 + 3);
  const point = entity.type === 'polyline' ? entity.vertexPoints?.[vertexIndex] : entity;
  return { x, y, h: Number.isNaN(h) ? undefined : h, name: point?.type === 'point' ? point.name : undefined };
}
