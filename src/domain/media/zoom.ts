import { clampValue } from '../math';
import type { Size } from './imageGeometry';

export const MAX_ZOOM_SCALE = 12;

/** Content that fills a frame, scaled about the frame's centre and then translated. */
export interface Zoom {
  scale: number;
  translateX: number;
  translateY: number;
}

export const NO_ZOOM: Zoom = { scale: 1, translateX: 0, translateY: 0 };

/** Stops where an edge of the content reaches the frame's. */
export function panZoom(
  { scale, translateX, translateY }: Zoom,
  frame: Size,
  deltaX: number,
  deltaY: number,
): Zoom {
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    translateX: clampValue(translateX + deltaX, -maxX, maxX),
    translateY: clampValue(translateY + deltaY, -maxY, maxY),
  };
}

/** Keeps the content under `focus`, which is measured from the frame's upper left corner, in position. */
export function scaleZoom(
  zoom: Zoom,
  frame: Size,
  factor: number,
  focus = { x: frame.width / 2, y: frame.height / 2 },
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const deltaX = (frame.width / 2 + zoom.translateX - focus.x) * growth;
  const deltaY = (frame.height / 2 + zoom.translateY - focus.y) * growth;
  return panZoom({ ...zoom, scale }, frame, deltaX, deltaY);
}

/** Where the content under `position` lies when it is not zoomed. */
export function toContentPosition(
  { scale, translateX, translateY }: Zoom,
  { width, height }: Size,
  position: { x: number; y: number },
): { x: number; y: number } {
  return {
    x: width / 2 + (position.x - width / 2 - translateX) / scale,
    y: height / 2 + (position.y - height / 2 - translateY) / scale,
  };
}
