import { getDrawingVertex } from '@/domain/map/drawingVertices';
import type { MapLayerPress, MapPress } from '@/domain/map/layerContent';
import type { LayerHit, MapEvent } from '@/types/mapProtocol';
import type { MapChannel } from './MapChannel';

/** The layer whose marker ids are ids of survey points. */
export const POINTS_LAYER_ID = 'points';

export type PressEvent = Extract<MapEvent, { type: 'press' }>;
/** Receives undefined for a press that went elsewhere. */
type LayerHandler = (press: MapLayerPress | undefined) => void;

/** Gives each press to the active tool, or else to the layer with the best hit. */
export class PressRouter {
  private toolHandler?: (press: MapPress) => void;
  private readonly layerHandlers = new Map<string, LayerHandler>();

  constructor(private readonly channel: MapChannel) {}

  /** Returns the function that unregisters `handler`. */
  registerTool(handler: (press: MapPress) => void): () => void {
    this.toolHandler = handler;
    return () => {
      if (this.toolHandler === handler) this.toolHandler = undefined;
    };
  }

  /** Returns the function that unregisters `handler`. */
  registerLayer(layerId: string, handler: LayerHandler): () => void {
    this.layerHandlers.set(layerId, handler);
    return () => this.layerHandlers.delete(layerId);
  }

  /** The hit that a press resolves to. A tool snaps to survey points and to the vertices of drawings only. */
  findTarget({ hits }: PressEvent, isToolActive: boolean): LayerHit | undefined {
    if (!isToolActive) return hits.find(({ layerId }) => this.layerHandlers.has(layerId));
    if (!this.toolHandler) return undefined;
    return hits.find(({ layerId, vertexIndex }) => layerId === POINTS_LAYER_ID || vertexIndex !== undefined);
  }

  routeToTool(event: PressEvent): void {
    const { position, isAdditive } = event;
    const hit = this.findTarget(event, true);
    const press = hit && this.resolveHit(hit, event);

    this.toolHandler?.({
      position,
      isAdditive,
      pointId: press?.itemId,
      drawingVertex: press?.vertex,
    });
  }

  routeToLayers(event: PressEvent): void {
    const hit = this.findTarget(event, false);
    // A near miss while extending a selection must not discard that selection.
    if (event.isAdditive && hit?.layerId !== POINTS_LAYER_ID) return;
    this.deselectLayers(hit?.layerId);
    if (hit) this.layerHandlers.get(hit.layerId)?.(this.resolveHit(hit, event));
  }

  deselectLayers(exceptLayerId?: string): void {
    this.layerHandlers.forEach((handler, layerId) => layerId !== exceptLayerId && handler(undefined));
  }

  private resolveHit(hit: LayerHit, { position, isAdditive }: PressEvent): MapLayerPress {
    const { layerId, itemIds = [], entityIndex, vertexIndex } = hit;
    const content = this.channel.getSentContent(layerId);
    const entity =
      content?.kind === 'drawing' && entityIndex !== undefined
        ? content.drawing.entities[entityIndex]
        : undefined;
    const vertex = entity && vertexIndex !== undefined ? getDrawingVertex(entity, vertexIndex) : undefined;
    return { position, isAdditive, itemId: itemIds[0], itemIds, entity, entityIndex, vertex };
  }
}
