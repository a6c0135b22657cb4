import type mapboxgl from 'mapbox-gl';
import { computeBounds } from '@/domain/geometry/plane';
import { readKeyStroke } from '@/domain/map/keyStrokes';
import type { MapEvent } from '@/types/mapProtocol';
import { postToHost } from '../hostChannel';
import { getElement, showPointerPosition } from './indicators';
import type { Scene } from './Scene';
import type { ScreenPoint, Viewport } from './Viewport';

/** A shorter drag, in pixels, is a press. */
const MIN_BOX_SIZE = 6;

interface InputContext {
  map: mapboxgl.Map;
  scene: Scene;
  getViewport(): Viewport;
  isBoxSelecting(): boolean;
}

function toScreenPoint({ clientX, clientY }: MouseEvent): ScreenPoint {
  return { left: clientX, top: clientY };
}

function isAdditive({ shiftKey, ctrlKey, metaKey }: MouseEvent): boolean {
  return shiftKey || ctrlKey || metaKey;
}

function reportPresses({ map, scene, getViewport, isBoxSelecting }: InputContext): void {
  map.on('click', ({ originalEvent }) => {
    const viewport = getViewport();
    const position = viewport.toPlane(toScreenPoint(originalEvent));
    const hits = scene.findHits({ position, metersPerPixel: 1 / viewport.pixelsPerMeter });
    // Two quick presses on content are two selections, not a request to zoom.
    if (hits.length > 0) map.doubleClickZoom.disable();
    else map.doubleClickZoom.enable();
    postToHost<MapEvent>({
      type: 'press',
      position,
      hits,
      isAdditive: isBoxSelecting() || isAdditive(originalEvent),
    });
  });
}

function reportBoxSelections({ map, getViewport, isBoxSelecting }: InputContext): void {
  const surface = map.getCanvasContainer();
  const box = getElement('selection-box');
  let start: ScreenPoint | undefined;

  function endDrag(): void {
    if (start) map.dragPan.enable();
    start = undefined;
    box.hidden = true;
  }

  surface.addEventListener('pointerdown', (event) => {
    if (!event.isPrimary) return endDrag();
    if (event.button !== 0 || !(event.shiftKey || isBoxSelecting())) return;
    start = toScreenPoint(event);
    map.dragPan.disable();
    surface.setPointerCapture(event.pointerId);
  });
  surface.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (!start) return;
    const width = Math.abs(clientX - start.left);
    const height = Math.abs(clientY - start.top);
    box.hidden = Math.hypot(width, height) < MIN_BOX_SIZE;
    box.style.cssText = `left:${Math.min(clientX, start.left)}px;top:${Math.min(clientY, start.top)}px;width:${width}px;height:${height}px`;
  });
  surface.addEventListener('pointerup', (event) => {
    if (start && !box.hidden) {
      const bounds = computeBounds(
        [start, toScreenPoint(event)].map((point) => getViewport().toPlane(point)),
      )!;
      postToHost<MapEvent>({ type: 'boxSelect', bounds });
    }
    endDrag();
  });
  surface.addEventListener('pointercancel', endDrag);
}

function trackPointer({ map, getViewport }: InputContext): void {
  let pointer: ScreenPoint | undefined;
  const updateReadout = (): void => showPointerPosition(pointer, getViewport());
  for (const type of ['pointermove', 'pointerleave'] as const) {
    map.getCanvasContainer().addEventListener(type, (event) => {
      pointer = type === 'pointermove' && event.pointerType !== 'touch' ? toScreenPoint(event) : undefined;
      updateReadout();
    });
  }
  map.on('move', updateReadout);
}

export function listenToUserInput(context: InputContext): void {
  reportPresses(context);
  reportBoxSelections(context);
  trackPointer(context);
  // The app's document receives no key while this frame has the focus.
  document.addEventListener('keydown', (event) => {
    const keyStroke = readKeyStroke(event);
    if (keyStroke) postToHost<MapEvent>({ type: 'key', ...keyStroke });
  });
  // The page cannot navigate, so the app opens the links of the attribution.
  document.addEventListener('click', (event) => {
    const link = (event.target as Element).closest('a');
    if (!link) return;
    event.preventDefault();
    postToHost<MapEvent>({ type: 'openLink', url: link.href });
  });
}
