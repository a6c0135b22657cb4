import type { NamedPosition } from '@/types/primitives';
import {
  type CoordinateSetFields,
  MAX_COORDINATE_SET_SIZE,
  MAX_RING_COUNT,
} from '@/types/records/coordinateSet';
import { AppError } from '../AppError';
import type { DrawingEntity } from '../cad/drawing';
import { isAtVertex, PositionIndex } from '../cad/PositionIndex';
import { createSerialNamer } from '../cad/serialNames';
import { unpackVertices, type Vertex } from '../cad/vertices';
import { isSelfIntersecting } from '../geometry/ring';
import { createRenamer, fitName, toNamedPosition } from './entityRecords';

type PlanGeometry = Pick<CoordinateSetFields, 'points' | 'rings'>;

/** Every point and every vertex of a line, and each simple closed line as a ring. Throws AppError past the limits. */
export function buildPlanGeometry(entities: readonly DrawingEntity[]): PlanGeometry {
  const plan: PlanGeometry = { points: [], rings: [] };
  const pointEntities = entities.filter((entity) => entity.type === 'point');
  const fileNames = new Set(pointEntities.map(({ name }) => fitName(name)));
  const createName = createSerialNamer('P', (name) => fileNames.has(name));
  const createRingName = createSerialNamer('L', () => false);
  const renamePoint = createRenamer(fileNames);
  const pointsByName = new Map<string, NamedPosition>();
  const pointsByPosition = new PositionIndex<Vertex & { index: number }>();

  function checkLimits(): void {
    if (plan.points.length <= MAX_COORDINATE_SET_SIZE && plan.rings.length <= MAX_RING_COUNT) return;
    throw new AppError('cad:coordinateSetTooLarge', {
      pointLimit: MAX_COORDINATE_SET_SIZE,
      ringLimit: MAX_RING_COUNT,
    });
  }

  function addPoint(vertex: Vertex, name: string): number {
    const point = toNamedPosition(vertex, name);
    const index = plan.points.push(point) - 1;
    checkLimits();
    pointsByName.set(name, point);
    pointsByPosition.add({ ...point, index });
    return index;
  }

  for (const point of pointEntities) {
    const name = fitName(point.name) || createName();
    const sameNamePoint = pointsByName.get(name);
    if (!sameNamePoint) addPoint(point, name);
    else if (!isAtVertex(sameNamePoint, point)) addPoint(point, renamePoint(name));
  }
  for (const polyline of entities.filter((entity) => entity.type === 'polyline')) {
    const vertices = unpackVertices(polyline.vertices);
    const indexes = vertices.map(
      (vertex) => pointsByPosition.find(vertex)?.index ?? addPoint(vertex, createName()),
    );
    const isRing = polyline.isClosed && vertices.length > 2 && !polyline.bulges?.some(Boolean);
    if (!isRing || new Set(indexes).size < indexes.length || isSelfIntersecting(vertices)) continue;
    plan.rings.push({ name: fitName(polyline.name) || createRingName(), point_indexes: indexes });
    checkLimits();
  }
  if (plan.points.length === 0) throw new AppError('cad:noEntities');
  return plan;
}
