import { getSquareBounds } from '@/domain/geometry/plane';
import type { MapMesh } from '@/types/mapContent';
import type { PlaneBounds } from '@/types/primitives';
import { HIT_RANKS, type HitCandidate, type HitQuery, isOnSurface } from './hitTesting';
import type { RenderFrame } from './LayerRenderer';
import { computeVertexBounds, IndexedItems } from './SpatialIndex';
import { shadeSurfaces } from './surfaceShading';

export class MeshRenderer extends IndexedItems<MapMesh> {
  draw(frame: RenderFrame): void {
    shadeSurfaces(frame, this.findItems(frame.viewport.getBounds()));
  }

  findHit({ position }: HitQuery): HitCandidate | undefined {
    const mesh = this.findItems(getSquareBounds(position, 0)).findLast((item) => isOnSurface(position, item));
    return mesh && { target: { itemIds: [mesh.id] }, rank: HIT_RANKS.area, distance: 0 };
  }

  protected getItemBounds({ vertices }: MapMesh): PlaneBounds {
    return computeVertexBounds(vertices);
  }
}
