import { fromByteArray } from 'base64-js';
import type { ItemChanges, LayerUpdate } from '@/types/mapProtocol';
import { sliceChangedItems } from '../listChanges';
import { encodeDrawing } from './drawingBatches';
import type { MapLayerContent } from './layerContent';

function isSameJson(left: unknown, right: unknown): boolean {
  return left === right || (left !== undefined && JSON.stringify(left) === JSON.stringify(right));
}

/** Yields nothing when the lists have the same items. */
function* diffItems<Kind, Item extends { id: string }>(
  kind: Kind,
  previousItems: readonly Item[],
  items: readonly Item[],
): Generator<{ kind: Kind } & ItemChanges<Item>> {
  // An edit usually touches one stretch of a long list, so only the part between the common ends is indexed.
  const { removedItems, addedItems } = sliceChangedItems(previousItems, items);
  const unmatchedItems = new Map(removedItems.map((item) => [item.id, item]));
  const upserts: Item[] = [];
  for (const item of addedItems) {
    if (!isSameJson(unmatchedItems.get(item.id), item)) upserts.push(item);
    unmatchedItems.delete(item.id);
  }
  if (upserts.length > 0 || unmatchedItems.size > 0)
    yield { kind, upserts, removedIds: [...unmatchedItems.keys()] };
}

/** The updates that turn a page that shows `previous` into one that shows `content`. */
export function* computeLayerUpdates(
  previous: MapLayerContent | undefined,
  content: MapLayerContent,
): Generator<LayerUpdate> {
  const { kind } = content;
  switch (kind) {
    case 'markers':
      return yield* diffItems(kind, previous?.kind === kind ? previous.markers : [], content.markers);
    case 'shapes':
      return yield* diffItems(kind, previous?.kind === kind ? previous.shapes : [], content.shapes);
    case 'triangles':
      return yield* diffItems(kind, previous?.kind === kind ? previous.meshes : [], content.meshes);
    case 'drawing': {
      if (previous?.kind === kind && previous.drawing === content.drawing) return;
      let isFirst = true;
      for (const { batch, isLast } of encodeDrawing(content.drawing)) {
        yield { kind, batch, isFirst, isLast };
        isFirst = false;
      }
      return;
    }
    case 'raster': {
      const { imageBytes, mimeType, corners } = content;
      if (previous?.kind !== kind || previous.imageBytes !== imageBytes) {
        yield { kind, corners, dataUri: `data:${mimeType};base64,${fromByteArray(imageBytes)}` };
      } else if (!isSameJson(previous.corners, corners)) {
        yield { kind, corners };
      }
    }
  }
}
