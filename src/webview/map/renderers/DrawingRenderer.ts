import type { DrawingEntity, SurfaceEntity } from '@/domain/cad/drawing';
import { groupByKey } from '@/domain/collections';
import { getSquareBounds } from '@/domain/geometry/plane';
import { decodeBatch } from '@/domain/map/drawingBatches';
import { hasHeights } from '@/domain/tin/surfaceFaces';
import type { LayerOptions } from '@/types/mapProtocol';
import type { PlaneBounds } from '@/types/primitives';
import { computeEntityBounds, findEntityHit } from './entityGeometry';
import { EntityPainter } from './EntityPainter';
import {
  HIT_RADIUS,
  HIT_RANKS,
  type HitCandidate,
  type HitQuery,
  isOnSurface,
  pickBestHit,
} from './hitTesting';
import type { RenderFrame, UpdateOf } from './LayerRenderer';
import { SpatialIndex } from './SpatialIndex';
import { shadeSurfaces } from './surfaceShading';

/** With more entities in view, lines are one device pixel wide, which a canvas draws several times faster. */
const MAX_FULL_WIDTH_COUNT = 5_000;

type ShadedSurface = SurfaceEntity & { entityIndex: number };

export class DrawingRenderer {
  private receivedEntities: DrawingEntity[] = [];
  private index = new SpatialIndex<DrawingEntity>([], computeEntityBounds);
  /** The longer side of each entity's bounds, in metres. */
  private sizes = new Float32Array();
  /** From the largest to the smallest, so that the existing ground does not hide a design surface within it. */
  private surfaceIndex = new SpatialIndex<ShadedSurface>([], computeEntityBounds);

  /** The previous drawing stays in view until the last batch of the next has arrived. */
  applyUpdate({ batch, isFirst, isLast }: UpdateOf<'drawing'>): boolean {
    if (isFirst) this.receivedEntities = [];
    decodeBatch(batch, this.receivedEntities);
    if (!isLast) return false;
    const entities = this.receivedEntities.splice(0);
    this.sizes = new Float32Array(entities.length);
    this.index = new SpatialIndex(entities, (entity, entityIndex) => {
      const bounds = computeEntityBounds(entity);
      this.sizes[entityIndex] = Math.max(bounds.max_x - bounds.min_x, bounds.max_y - bounds.min_y);
      return bounds;
    });
    const surfaces: ShadedSurface[] = [];
    entities.forEach((entity, entityIndex) => {
      if (entity.type === 'surface' && hasHeights(entity)) surfaces.push({ ...entity, entityIndex });
    });
    surfaces.sort((left, right) => this.sizes[right.entityIndex] - this.sizes[left.entityIndex]);
    this.surfaceIndex = new SpatialIndex(surfaces, computeEntityBounds);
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
    painter.finishFrame();
  }

  drawSurfaces(frame: RenderFrame): void {
    shadeSurfaces(frame, this.findVisibleSurfaces(frame.viewport.getBounds(), frame.options));
  }

  findHit({ position, metersPerPixel }: HitQuery, options: LayerOptions): HitCandidate | undefined {
    const tolerance = HIT_RADIUS * metersPerPixel;
    const indexes = this.findVisibleIndexes(getSquareBounds(position, tolerance), options);
    const hit = pickBestHit(
      Array.from(indexes, (index) => findEntityHit(this.index.items[index], index, position, tolerance)),
    );
    if (hit) return hit;
    const surface = this.findVisibleSurfaces(getSquareBounds(position, 0), options).findLast((candidate) =>
      isOnSurface(position, candidate),
    );
    return (
      surface && { target: { entityIndex: surface.entityIndex }, rank: HIT_RANKS.drawingSurface, distance: 0 }
    );
  }

  private findVisibleSurfaces(bounds: PlaneBounds, { hiddenCadLayers }: LayerOptions): ShadedSurface[] {
    return this.surfaceIndex.findItems(bounds).filter(({ layer }) => !hiddenCadLayers.includes(layer));
  }

  private findVisibleIndexes(bounds: PlaneBounds, { hiddenCadLayers }: LayerOptions): Uint32Array {
    const indexes = this.index.findIndexes(bounds);
    if (hiddenCadLayers.length === 0) return indexes;
    const hiddenNames = new Set(hiddenCadLayers);
    return indexes.filter((index) => !hiddenNames.has(this.index.items[index].layer));
  }
}
