import type { MapSettings, MapView } from '@/types/mapProtocol';
import type { PlanePosition } from '@/types/primitives';
import type { Viewport } from './Viewport';

/** A shorter drag, in pixels, is a press. */
export const PRESS_TOLERANCE = 6;

export interface CameraListener {
  onMove(): void;
  onMoveEnd(): void;
  /** The basemap draws a frame. */
  onRender(): void;
  onGestureStart(): void;
  onDragStart(): void;
  /** Returns whether the press hit content. Two quick presses on content are two selections, not a request to zoom. */
  onPress(event: MouseEvent): boolean;
  onBasemapChange(isVisible: boolean): void;
}

/** The view and its gestures in plane coordinates, with grid north up. */
export interface PlaneCamera {
  /** Receives the pointer events. */
  readonly surface: HTMLElement;
  applySettings(settings: MapSettings): void;
  getViewport(): Viewport;
  setView(view: MapView, isAnimated: boolean): void;
  /** A `zoomDelta` of 1 doubles the scale. */
  zoomAround(position: PlanePosition, zoomDelta: number): void;
  /** The scale nearest to `pixelsPerMeter` that the zoom range allows. */
  clampScale(pixelsPerMeter: number): number;
  isMoving(): boolean;
  setPanEnabled(isEnabled: boolean): void;
  handleResize(): void;
}
