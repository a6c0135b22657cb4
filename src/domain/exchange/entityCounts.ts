import { visitInBatches } from '../cad/batches';
import type { DrawingEntity } from '../cad/drawing';
import type { Task } from '../task';

export const ENTITY_CATEGORIES = ['points', 'lines', 'parcels', 'arcs', 'texts', 'surfaces'] as const;
export type EntityCategory = (typeof ENTITY_CATEGORIES)[number];

/** Counts entities, so the vertices of a line are not points. */
export type EntityCounts = Record<EntityCategory, number>;

export function getEntityCategory(entity: DrawingEntity): EntityCategory {
  if (entity.type !== 'polyline') return `${entity.type}s`;
  return entity.role === 'parcel' && entity.isClosed ? 'parcels' : 'lines';
}

export function* countEntities(entities: readonly DrawingEntity[]): Task<EntityCounts> {
  const counts = { points: 0, lines: 0, parcels: 0, arcs: 0, texts: 0, surfaces: 0 };
  yield* visitInBatches(entities, (entity) => (counts[getEntityCategory(entity)] += 1));
  return counts;
}

/** In order of first use. */
export function* countEntitiesByLayer(
  entities: readonly DrawingEntity[],
  getLayer: (entity: DrawingEntity) => string = ({ layer }) => layer,
): Task<Map<string, number>> {
  const counts = new Map<string, number>();
  yield* visitInBatches(entities, (entity) => {
    const layer = getLayer(entity);
    counts.set(layer, (counts.get(layer) ?? 0) + 1);
  });
  return counts;
}
