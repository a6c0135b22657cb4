import type { MapMarker, MapMesh, MapShape, RasterCorners } from '@/types/mapContent';
import type { PlanePosition } from '@/types/primitives';
import type { Drawing, DrawingEntity } from '../cad/drawing';

/** What a map layer shows, in the site's plane coordinates. Items are immutable, and their ids unique in a layer. */
export type MapLayerContent =
  | { kind: 'markers'; markers: readonly MapMarker[] }
  | { kind: 'shapes'; shapes: readonly MapShape[] }
  | { kind: 'triangles'; meshes: readonly MapMesh[] }
  | { kind: 'drawing'; drawing: Drawing }
  | { kind: 'raster'; imageBytes: Uint8Array; mimeType: string; corners: RasterCorners };

/** A position of a drawing that a press snaps to, with the drawing's exact coordinates. */
export interface DrawingVertex extends PlanePosition {
  h?: number;
  name?: string;
}

interface PressBase {
  /** Where the press landed; accurate to a pixel only. */
  position: PlanePosition;
  /** Shift, Ctrl or Command was held. */
  isAdditive: boolean;
}

/** A press on the content of one layer. */
export interface MapLayerPress extends PressBase {
  /** The nearest marker, shape or mesh. */
  itemId?: string;
  /** `itemId` and the markers that overlap it on the screen. */
  itemIds: string[];
  entity?: DrawingEntity;
  /** Index of `entity` in `Drawing.entities`. */
  entityIndex?: number;
  /** Present when the press is on a vertex of `entity`. */
  vertex?: DrawingVertex;
}

/** A press that the active tool receives. */
export interface MapPress extends PressBase {
  /** The nearest survey point within the touch target. */
  pointId?: string;
  /** The nearest vertex of a drawing, when no survey point is a better match. */
  drawingVertex?: DrawingVertex;
}
