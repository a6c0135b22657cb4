import { runTaskSync, scaleProgress, type Task } from '../../task';
import { composeTransforms, createTransform, transformPosition } from '../affineTransform';
import { BATCH_SIZE, visitInBatches } from '../batches';
import type { DrawingEntity } from '../drawing';
import { computeDrawingBounds, computeExtent } from '../drawingBounds';
import { checkNesting } from '../limits';
import type { PointSymbol } from '../pointSymbols';
import type { DxfBlock, DxfDocument } from './dxfBlock';
import type { Instance } from './entityPlacer';
import { DEFAULT_LAYER } from './entityStyles';
import type { BlockReference } from './parseInsert';

const MAX_SYMBOL_ENTITY_COUNT = 32;

/**
 * Adds the rest of the model space to the document's builder, with every block reference replaced by its entities.
 * Returns the instances that can be symbols of survey points.
 */
export function* expandBlocks(document: DxfDocument): Task<PointSymbol[]> {
  const { modelSpace, blocks, builder, placer } = document;
  checkNesting(modelSpace, (name) => blocks.get(name));
  const symbols: PointSymbol[] = [];
  const symbolRadii = new Map(Array.from(blocks.values(), (block) => [block, measureSymbolRadius(block)]));
  let placedCount = 0;

  /** Yields after each batch of entities and instances. */
  function* expandReference(reference: BlockReference, parent: Instance): Generator<void, void, void> {
    const { name, pointName, getInstanceShift } = reference;
    const block = blocks.get(name);
    if (!block) {
      builder.countSkipped('INSERT');
      builder.diagnostics.add('formats:missingBlock', { name });
      return;
    }
    const style = { ...reference.style };
    placer.resolveStyle(style, parent);
    const entities = pointName === undefined ? block.entities : addNamedPoint(block, pointName);
    const radius = symbolRadii.get(block);
    const { x, y, h } = block.basePoint;
    const toParent =
      x || y || h
        ? composeTransforms(reference.transform, createTransform({ x: -x, y: -y, h: -h }))
        : reference.transform;

    for (let index = 0; index < reference.instanceCount; index += 1) {
      const cellTransform = getInstanceShift
        ? composeTransforms(parent.transform, getInstanceShift(index))
        : parent.transform;
      const instance = { transform: composeTransforms(cellTransform, toParent), style };
      for (const entity of entities) {
        placer.addEntity(entity, instance);
        if (++placedCount % BATCH_SIZE === 0) yield;
      }
      if (radius !== undefined && pointName === undefined) {
        const position = transformPosition(block.basePoint, instance.transform);
        symbols.push({
          type: 'point',
          layer: style.layer,
          color: style.color,
          x: position.x,
          y: position.y,
          h: position.h || undefined,
          radius: radius * Math.hypot(instance.transform.x.x, instance.transform.x.y),
          blockName: name,
        });
      }
      for (const attribute of reference.attributes) {
        placer.addEntity(attribute, { transform: cellTransform, style });
      }
      for (const child of block.references) yield* expandReference(child, instance);
      if (++placedCount % BATCH_SIZE === 0) yield;
    }
  }

  yield* scaleProgress(
    visitInBatches(modelSpace.entities, (entity) => placer.addEntity(entity)),
    0,
    0.5,
  );
  for (const [index, reference] of modelSpace.references.entries()) {
    const expansion = expandReference(reference, placer.root);
    while (!expansion.next().done) yield 0.5 + index / modelSpace.references.length / 2;
  }
  return symbols;
}

/** Undefined unless `block` is a few entities around its base point. */
function measureSymbolRadius({ entities, basePoint: { x, y } }: DxfBlock): number | undefined {
  if (entities.length > MAX_SYMBOL_ENTITY_COUNT) return undefined;
  const bounds = runTaskSync(computeDrawingBounds(entities));
  if (!bounds || x < bounds.min_x || x > bounds.max_x || y < bounds.min_y || y > bounds.max_y)
    return undefined;
  return computeExtent(bounds) / 2;
}

/** The entities of a survey point's symbol, with exactly one point at its insertion point. */
function addNamedPoint({ entities, basePoint }: DxfBlock, name: string): DrawingEntity[] {
  const symbol = entities.filter(
    (entity) => entity.type !== 'point' || entity.x !== basePoint.x || entity.y !== basePoint.y,
  );
  return [{ type: 'point', layer: DEFAULT_LAYER, ...basePoint, name }, ...symbol];
}
