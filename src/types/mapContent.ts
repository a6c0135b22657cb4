import type { PlanePosition } from './primitives';
import type { PointKind } from './records/surveyPoint';

/** Each name has a value for light and for dark mode in src/theme/mapColors.ts. */
export type MapColorName =
  'ink' | 'muted' | 'accent' | 'selection' | 'success' | 'warning' | 'danger' | 'pipe';
export type MapColor = MapColorName | `#${string}`;

/** `target` is a crosshair, `vertex` a small handle, `ring` a highlight around another symbol. */
export type MarkerSymbol = PointKind | 'target' | 'vertex' | 'ring' | 'photo';

export interface MapMarker extends PlanePosition {
  id: string;
  symbol: MarkerSymbol;
  label?: string;
  /** Default: the symbol's own colour. */
  color?: MapColor;
  /** Direction of view in degrees clockwise from grid north, drawn as a sector. */
  bearing?: number;
}

interface ShapeStyle {
  id: string;
  /** Default: ink. */
  color?: MapColor;
  /** In pixels. Default: 3. */
  width?: number;
  isDashed?: boolean;
  /** May contain line breaks. */
  label?: string;
  /** Of a polygon or circle. Default: 0.1. */
  fillOpacity?: number;
  /** Labels each side of a line, pipe or polygon with its length. */
  hasSideLengths?: boolean;
}

/** A polygon does not repeat its first position. `radius` is in metres. */
export type MapShape = ShapeStyle &
  (
    | { type: 'line' | 'pipe' | 'polygon'; positions: readonly PlanePosition[] }
    | { type: 'circle'; center: PlanePosition; radius: number }
    | { type: 'arrow'; from: PlanePosition; to: PlanePosition }
  );

/** A surface that is shaded by height. */
export interface MapMesh {
  id: string;
  /** Consecutive x, y, h triples. */
  vertices: readonly number[];
  /** Three vertex indexes per triangle. */
  faces: readonly number[];
}

/** The outer corners of an image: upper left, upper right, lower right, lower left. */
export type RasterCorners = readonly [PlanePosition, PlanePosition, PlanePosition, PlanePosition];

/** From bottom to top. Content that changes with each position update belongs on `overlay`. */
export const MAP_LEVELS = [
  'imagery',
  'surfaces',
  'parcels',
  'drawings',
  'features',
  'points',
  'overlay',
] as const;
export type MapLevel = (typeof MAP_LEVELS)[number];

/** What is written beside a survey point. */
export const POINT_LABELS = ['name', 'height', 'none'] as const;
export type PointLabel = (typeof POINT_LABELS)[number];
