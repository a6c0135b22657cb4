import type { MapLayerContent } from '@/domain/map/layerContent';
import { computeLayerUpdates } from '@/domain/map/layerUpdates';
import { runTask, type Task } from '@/domain/task';
import type { CameraCommand, LayerOptions, MapCommand, MapEvent, StateCommand } from '@/types/mapProtocol';
import { createEmitter } from '../observable';

interface ChannelLayer {
  content: MapLayerContent;
  options: LayerOptions;
  /** What the page holds. */
  sentContent?: MapLayerContent;
  isSending?: boolean;
}

/** The app's end of the map protocol. It sends changes only, and the whole state again after the page restarts. */
export class MapChannel {
  private postMessage?: (command: MapCommand) => void;
  private readonly layers = new Map<string, ChannelLayer>();
  private readonly stateCommands = new Map<StateCommand['type'], StateCommand>();
  private readonly events = createEmitter<MapEvent>();
  private initialCameraCommand?: CameraCommand;

  /** Call when the page reports that it is ready, which it does after each load. */
  connect(postMessage: (command: MapCommand) => void): void {
    this.postMessage = postMessage;
    const isSettings = ({ type }: StateCommand): number => Number(type === 'setSettings');
    const commands = [...this.stateCommands.values()].sort(
      (left, right) => isSettings(right) - isSettings(left),
    );
    commands.forEach((command) => postMessage(command));
    if (this.initialCameraCommand) this.moveCamera(this.initialCameraCommand);
    const layers = [...this.layers];
    this.layers.clear();
    for (const [layerId, { content, options }] of layers) this.setLayer(layerId, content, options);
  }

  dispatchEvent(event: MapEvent): void {
    if (event.type === 'viewChange') this.initialCameraCommand = { type: 'centerOn', ...event.view };
    this.events.emit(event);
  }

  subscribe(listener: (event: MapEvent) => void): () => void {
    return this.events.subscribe(listener);
  }

  setState(command: StateCommand): void {
    this.stateCommands.set(command.type, command);
    this.postMessage?.(command);
  }

  moveCamera(command: CameraCommand): void {
    if (this.postMessage) this.postMessage({ type: 'moveCamera', command });
    else if (command.type !== 'reveal') this.initialCameraCommand = command;
  }

  setLayer(layerId: string, content: MapLayerContent, options: LayerOptions): void {
    if (this.layers.get(layerId)?.content.kind !== content.kind) this.removeLayer(layerId);
    const existingLayer = this.layers.get(layerId);
    if (existingLayer?.options !== options) this.postMessage?.({ type: 'setLayerOptions', layerId, options });
    const layer: ChannelLayer = Object.assign(existingLayer ?? {}, { content, options });
    this.layers.set(layerId, layer);
    if (this.postMessage && options.isVisible && !layer.isSending)
      void runTask(this.sendContent(layerId, layer));
  }

  removeLayer(layerId: string): void {
    if (this.layers.delete(layerId)) this.postMessage?.({ type: 'removeLayer', layerId });
  }

  /** The content that the indexes of a hit refer to. */
  getSentContent(layerId: string): MapLayerContent | undefined {
    return this.layers.get(layerId)?.sentContent;
  }

  private *sendContent(layerId: string, layer: ChannelLayer): Task<void> {
    layer.isSending = true;
    while (layer.sentContent !== layer.content) {
      const { content } = layer;
      for (const update of computeLayerUpdates(layer.sentContent, content)) {
        if (this.layers.get(layerId) !== layer) return;
        this.postMessage?.({ type: 'updateLayer', layerId, update });
        yield 0;
      }
      layer.sentContent = content;
    }
    layer.isSending = false;
  }
}
