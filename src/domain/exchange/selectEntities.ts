import { visitInBatches } from '../cad/batches';
import type { DrawingEntity, PolylineEntity } from '../cad/drawing';
import { PositionIndex } from '../cad/PositionIndex';
import { unpackVertices } from '../cad/vertices';
import { scaleProgress, type Task } from '../task';

/** The entities for which `isSelected` holds, and every point that a selected line refers to, in their order. */
export function* selectEntities(
  entities: readonly DrawingEntity[],
  isSelected: (entity: DrawingEntity) => boolean,
): Task<DrawingEntity[]> {
  const vertexPoints = new Set<DrawingEntity>();
  const selected: DrawingEntity[] = [];
  function collectVertexPoints(entity: DrawingEntity): void {
    if (entity.type === 'polyline' && isSelected(entity))
      entity.vertexPoints?.forEach((point) => vertexPoints.add(point));
  }
  function collectEntity(entity: DrawingEntity): void {
    if (isSelected(entity) || vertexPoints.has(entity)) selected.push(entity);
  }
  yield* scaleProgress(visitInBatches(entities, collectVertexPoints), 0, 0.5);
  yield* scaleProgress(visitInBatches(entities, collectEntity), 0.5, 1);
  return selected;
}

/** `lots`, preceded by the points of `entities` that lie at their corners. */
export function* selectLots(
  entities: readonly DrawingEntity[],
  lots: readonly PolylineEntity[],
): Task<DrawingEntity[]> {
  const corners = new PositionIndex(
    lots.flatMap(({ vertices, holes = [] }) => [vertices, ...holes].flatMap(unpackVertices)),
  );
  const points = yield* selectEntities(
    entities,
    (entity) => entity.type === 'point' && corners.find({ x: entity.x, y: entity.y }) !== undefined,
  );
  return points.concat(lots);
}
