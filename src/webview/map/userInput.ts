import { computeBounds } from '@/domain/geometry/plane';
import { readKeyStroke } from '@/domain/map/keyStrokes';
import type { MapEvent } from '@/types/mapProtocol';
import { postToHost } from '../hostChannel';
import { getElement } from './indicators';
import { type PlaneCamera, PRESS_TOLERANCE } from './PlaneCamera';
import type { Scene } from './Scene';
import { type ScreenPoint, toScreenPoint, type Viewport } from './Viewport';

interface InputContext {
  camera: PlaneCamera;
  isBoxSelecting(): boolean;
}

/** Returns whether the press hit any content. */
export function reportPress(
  event: MouseEvent,
  scene: Scene,
  viewport: Viewport,
  isBoxSelecting: boolean,
): boolean {
  const position = viewport.toPlane(toScreenPoint(event));
  const hits = scene.findHits({ position, metersPerPixel: 1 / viewport.pixelsPerMeter });
  const isAdditive = isBoxSelecting || event.shiftKey || event.ctrlKey || event.metaKey;
  postToHost<MapEvent>({ type: 'press', position, hits, isAdditive });
  return hits.length > 0;
}

function reportBoxSelections({ camera, isBoxSelecting }: InputContext): void {
  const { surface } = camera;
  const box = getElement('selection-box');
  let start: ScreenPoint | undefined;

  function endDrag(): void {
    if (start) camera.setPanEnabled(true);
    start = undefined;
    box.hidden = true;
  }

  surface.addEventListener('pointerdown', (event) => {
    if (!event.isPrimary) return endDrag();
    if (event.button !== 0 || !(event.shiftKey || isBoxSelecting())) return;
    start = toScreenPoint(event);
    camera.setPanEnabled(false);
    surface.setPointerCapture(event.pointerId);
  });
  surface.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (!start) return;
    const width = Math.abs(clientX - start.left);
    const height = Math.abs(clientY - start.top);
    box.hidden = Math.hypot(width, height) < PRESS_TOLERANCE;
    box.style.cssText = `left:${Math.min(clientX, start.left)}px;top:${Math.min(clientY, start.top)}px;width:${width}px;height:${height}px`;
  });
  surface.addEventListener('pointerup', (event) => {
    if (start && !box.hidden) {
      const bounds = computeBounds(
        [start, toScreenPoint(event)].map((point) => camera.getViewport().toPlane(point)),
      )!;
      postToHost<MapEvent>({ type: 'boxSelect', bounds });
    }
    endDrag();
  });
  surface.addEventListener('pointercancel', endDrag);
}

export function listenToUserInput(context: InputContext): void {
  reportBoxSelections(context);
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
