import { AppError } from '../AppError';
import type { DrawingEntity } from './drawing';

/** A 50 MB file without blocks or curves stays below both counts. */
const MAX_ENTITY_COUNT = 2_000_000;
const MAX_VERTEX_COUNT = 10_000_000;
const MAX_NESTING_DEPTH = 32;

export interface DrawingSize {
  entityCount: number;
  vertexCount: number;
}

/** A DXF block or an SXF figure: its own entities, and the definitions that it places by name. */
export interface NestedDefinition {
  entities: readonly DrawingEntity[];
  /** `attributes` are repeated with each instance. */
  references: readonly { name: string; instanceCount?: number; attributes?: readonly unknown[] }[];
}

export function countVertices(entity: DrawingEntity): number {
  if (entity.type === 'surface') return entity.vertices.length / 3;
  if (entity.type !== 'polyline') return 1;
  const holeValueCount = entity.holes?.reduce((sum, hole) => sum + hole.length, 0) ?? 0;
  return (entity.vertices.length + holeValueCount) / 3;
}

/** Throws AppError when `size` exceeds MAX_ENTITY_COUNT or MAX_VERTEX_COUNT. */
export function checkDrawingSize({ entityCount, vertexCount }: DrawingSize): void {
  if (entityCount > MAX_ENTITY_COUNT)
    throw new AppError('formats:tooManyEntities', { limit: MAX_ENTITY_COUNT });
  if (vertexCount > MAX_VERTEX_COUNT)
    throw new AppError('formats:tooManyVertices', { limit: MAX_VERTEX_COUNT });
}

/**
 * Throws AppError when expanding `root` would recurse forever, nest deeper than MAX_NESTING_DEPTH or exceed the
 * size limits. It expands nothing and visits each definition once. Every placement counts as an entity, so that
 * nested empty definitions are bounded too. A name that `getDefinition` does not resolve counts as empty.
 */
export function checkNesting(
  root: NestedDefinition,
  getDefinition: (name: string) => NestedDefinition | undefined,
): void {
  type Expansion = DrawingSize & { depth: number };
  const expansions = new Map<string, Expansion>();
  const ancestorNames = new Set<string>();

  function measureReference(name: string): Expansion {
    let expansion = expansions.get(name);
    if (ancestorNames.has(name)) throw new AppError('formats:cyclicNesting', { name });
    if (ancestorNames.size + (expansion?.depth ?? 0) >= MAX_NESTING_DEPTH) {
      throw new AppError('formats:nestingTooDeep', { name, limit: MAX_NESTING_DEPTH });
    }
    if (expansion) return expansion;
    const definition = getDefinition(name);
    if (!definition) return { entityCount: 0, vertexCount: 0, depth: 0 };
    ancestorNames.add(name);
    expansion = measureDefinition(definition);
    ancestorNames.delete(name);
    expansions.set(name, expansion);
    return expansion;
  }

  function measureDefinition({ entities, references }: NestedDefinition): Expansion {
    const vertexCount = entities.reduce((sum, entity) => sum + countVertices(entity), 0);
    const total = { entityCount: entities.length, vertexCount, depth: 0 };
    checkDrawingSize(total);
    for (const { name, instanceCount = 1, attributes = [] } of references) {
      const expansion = measureReference(name);
      total.entityCount += instanceCount * (expansion.entityCount + attributes.length + 1);
      total.vertexCount += instanceCount * expansion.vertexCount;
      total.depth = Math.max(total.depth, expansion.depth + 1);
      if (total.entityCount > MAX_ENTITY_COUNT || total.vertexCount > MAX_VERTEX_COUNT) {
        throw new AppError('formats:expansionTooLarge', { name });
      }
    }
    return total;
  }

  measureDefinition(root);
}
