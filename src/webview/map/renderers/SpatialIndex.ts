import Flatbush from 'flatbush';
import type { ItemChanges, LayerUpdate } from '@/types/mapProtocol';
import type { PlaneBounds } from '@/types/primitives';

export function computeVertexBounds(vertices: ArrayLike<number>): PlaneBounds {
  const bounds = { min_x: Infinity, min_y: Infinity, max_x: -Infinity, max_y: -Infinity };
  for (let offset = 0; offset < vertices.length; offset += 3) {
    bounds.min_x = Math.min(bounds.min_x, vertices[offset]);
    bounds.max_x = Math.max(bounds.max_x, vertices[offset]);
    bounds.min_y = Math.min(bounds.min_y, vertices[offset + 1]);
    bounds.max_y = Math.max(bounds.max_y, vertices[offset + 1]);
  }
  return bounds;
}

/** A static R-tree over `items`. */
export class SpatialIndex<Item> {
  private readonly tree?: Flatbush;

  constructor(
    readonly items: readonly Item[],
    getItemBounds: (item: Item, index: number) => PlaneBounds,
  ) {
    if (items.length === 0) return;
    const tree = new Flatbush(items.length);
    items.forEach((item, index) => {
      const { min_x, min_y, max_x, max_y } = getItemBounds(item, index);
      tree.add(min_x, min_y, max_x, max_y);
    });
    tree.finish();
    this.tree = tree;
  }

  getBounds(): PlaneBounds | undefined {
    const { tree } = this;
    return tree && tree.minX <= tree.maxX
      ? { min_x: tree.minX, min_y: tree.minY, max_x: tree.maxX, max_y: tree.maxY }
      : undefined;
  }

  /** In ascending order, so that the drawing order does not depend on the viewport. */
  findIndexes({ min_x, min_y, max_x, max_y }: PlaneBounds): Uint32Array {
    return new Uint32Array(this.tree?.search(min_x, min_y, max_x, max_y) ?? []).sort();
  }

  findItems(bounds: PlaneBounds): Item[] {
    return Array.from(this.findIndexes(bounds), (index) => this.items[index]);
  }
}

/** The base of layers whose items change one by one. The index is rebuilt at the first query after a change. */
export abstract class IndexedItems<Item extends { id: string }> {
  private readonly itemsById = new Map<string, Item>();
  private index?: SpatialIndex<Item>;

  applyUpdate(update: LayerUpdate & ItemChanges<Item>): boolean {
    const { upserts, removedIds }: ItemChanges<Item> = update;
    removedIds.forEach((id) => this.itemsById.delete(id));
    upserts.forEach((item) => this.itemsById.set(item.id, item));
    this.index = undefined;
    return true;
  }

  getBounds(): PlaneBounds | undefined {
    return this.getIndex().getBounds();
  }

  protected abstract getItemBounds(item: Item): PlaneBounds;

  protected findItems(bounds: PlaneBounds): Item[] {
    return this.getIndex().findItems(bounds);
  }

  private getIndex(): SpatialIndex<Item> {
    return (this.index ??= new SpatialIndex([...this.itemsById.values()], (item) =>
      this.getItemBounds(item),
    ));
  }
}
