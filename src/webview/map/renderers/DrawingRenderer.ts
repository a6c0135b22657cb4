import type { DrawingEntity } from '@/domain/cad/drawing';
import { groupByKey } from '@/domain/collections';
import { decodeBatch } from '@/domain/map/drawingBatches';
import type { LayerOptions } from '@/types/mapProtocol';
import type { PlaneBounds } from '@/types/primitives';
import { computeEntityBounds, findEntityHit } from './entityGeometry';
import { EntityPainter } from './EntityPainter';
import { getSquareBounds, HIT_RADIUS, type HitCandidate, type HitQuery, pickBestHit } from './hitTesting';
import type { RenderFrame, UpdateOf } from './LayerRenderer';
import { SpatialIndex } from './SpatialIndex';

/** With more entities in view, lines are one device pixel wide, which a canvas draws several times faster. */
const MAX_FULL_WIDTH_COUNT = 5_000;

export class DrawingRenderer {
  private receivedBatches: DrawingEntity[][] = [];
  private index = new SpatialIndex<DrawingEntity>([], computeEntityBounds);
  /** The longer side of each entity's bounds, in metres. */
  private sizes = new Float32Array();

  /** The previous drawing stays in view until the last batch of the next has arrived. */
  applyUpdate({ batch, isFirst, isLast }: UpdateOf<'drawing'>): boolean {
    if (isFirst) this.receivedBatches = [];
    this.receivedBatches.push(decodeBatch(batch));
    if (!isLast) return false;
    const entities = this.receivedBatches.splice(0).flat();
    this.sizes = new Float32Array(entities.length);
    this.index = new SpatialIndex(entities, (entity, entityIndex) => {
      const bounds = computeEntityBounds(entity);
      this.sizes[entityIndex] = Math.max(bounds.max_x - bounds.min_x, bounds.max_y - bounds.min_y);
      return bounds;
    });
    return true;
  }

  getBounds(): PlaneBounds | undefined {
    return this.index.getBounds();
  }

  draw(frame: RenderFrame): void {
    const { context, viewport, options } = frame;
    const indexes = this.findVisibleIndexes(viewport.getBounds(2), options);
    const indexesByColor = groupByKey(indexes, (index) => this.index.items[index].color);
    context.lineWidth = indexes.length > MAX_FULL_WIDTH_COUNT ? 1 / devicePixelRatio : 1.25;
    const painter = new EntityPainter(frame);
    for (const group of indexesByColor.values()) {
      for (const index of group)
        painter.drawEntity(this.index.items[index], this.sizes[index] * viewport.pixelsPerMeter);
    }
    painter.flushPath();
  }

  findHit({ position, metersPerPixel }: HitQuery, options: LayerOptions): HitCandidate | undefined {
    const tolerance = HIT_RADIUS * metersPerPixel;
    const indexes = this.findVisibleIndexes(getSquareBounds(position, tolerance), options);
    return pickBestHit(
      Array.from(indexes, (index) => findEntityHit(this.index.items[index], index, position, tolerance)),
    );
  }

  private findVisibleIndexes(bounds: PlaneBounds, { hiddenCadLayers }: LayerOptions): Uint32Array {
    const indexes = this.index.findIndexes(bounds);
    if (hiddenCadLayers.length === 0) return indexes;
    const hiddenNames = new Set(hiddenCadLayers);
    return indexes.filter((index) => !hiddenNames.has(this.index.items[index].layer));
  }
}
