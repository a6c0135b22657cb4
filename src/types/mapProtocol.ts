import type { MapColorName, MapLevel, MapMarker, MapMesh, MapShape, RasterCorners } from './mapContent';
import type { PlaneBounds, PlanePosition } from './primitives';

export const BASEMAPS = ['streets', 'satellite', 'grid'] as const;
export type Basemap = (typeof BASEMAPS)[number];

export type MapColors = Record<MapColorName | 'background' | 'halo' | 'minorGrid' | 'majorGrid', string> & {
  /** #RRGGBB, from the lowest height to the highest. */
  heightRamp: readonly string[];
};

export interface MapSettings {
  zone: number;
  basemap: Basemap;
  accessToken?: string;
  colors: MapColors;
  isDark: boolean;
  language: string;
  /** The accessible name. */
  title: string;
}

/** Pixels that the app's controls cover. */
export interface MapInsets {
  bottom: number;
  /** The part of the right edge, measured from the top of the map. */
  toolRail: { top: number; bottom: number };
}

export interface MapView {
  center: PlanePosition;
  pixelsPerMeter: number;
}

export interface OwnPosition extends PlanePosition {
  /** Horizontal σ in metres. */
  accuracy?: number;
}

export interface LayerOptions {
  level: MapLevel;
  isVisible: boolean;
  opacity: number;
  hiddenCadLayers: readonly string[];
  isInExtent: boolean;
}

/** Consecutive entities of a drawing, as src/domain/map/drawingBatches.ts encodes them. */
export interface DrawingBatch {
  values: number[];
  texts: string[];
}

export interface ItemChanges<Item> {
  upserts: Item[];
  removedIds: string[];
}

export type LayerUpdate =
  | ({ kind: 'markers' } & ItemChanges<MapMarker>)
  | ({ kind: 'shapes' } & ItemChanges<MapShape>)
  | ({ kind: 'triangles' } & ItemChanges<MapMesh>)
  | { kind: 'drawing'; batch: DrawingBatch; isFirst: boolean; isLast: boolean }
  /** Without `dataUri` the image stays and only moves. */
  | { kind: 'raster'; dataUri?: string; corners: RasterCorners };

export type CameraCommand =
  | { type: 'fitContent' }
  | { type: 'fitBounds'; bounds: PlaneBounds }
  | { type: 'centerOn'; center: PlanePosition; pixelsPerMeter?: number }
  /** Pans only when `position` is outside the uncovered part of the map. */
  | { type: 'reveal'; position: PlanePosition }
  | { type: 'zoomBy'; zoomDelta: number };

/** The page keeps the latest command of each of these types as its state. */
export type StateCommand =
  | { type: 'setSettings'; settings: MapSettings }
  | { type: 'setInsets'; insets: MapInsets }
  | { type: 'setPosition'; position?: OwnPosition }
  | { type: 'setFollowing'; isFollowing: boolean }
  | { type: 'setBoxSelecting'; isBoxSelecting: boolean };

/** From the app to the page. */
export type MapCommand =
  | StateCommand
  | { type: 'moveCamera'; command: CameraCommand }
  | { type: 'setLayerOptions'; layerId: string; options: LayerOptions }
  | { type: 'updateLayer'; layerId: string; update: LayerUpdate }
  | { type: 'removeLayer'; layerId: string };

/** What one layer has under a press. It holds ids and indexes, and the app looks the coordinates up. */
export interface LayerHit {
  layerId: string;
  /** The nearest item first, then the markers that overlap it. */
  itemIds?: string[];
  entityIndex?: number;
  vertexIndex?: number;
}

export interface KeyStroke {
  key: string;
  /** Ctrl or Command. */
  hasModifier: boolean;
}

/** From the page to the app. */
export type MapEvent =
  | { type: 'ready' }
  /** `hits` has the best match first. */
  | { type: 'press'; position: PlanePosition; hits: LayerHit[]; isAdditive: boolean }
  | { type: 'boxSelect'; bounds: PlaneBounds }
  | { type: 'viewChange'; view: MapView }
  | { type: 'followEnd' }
  | ({ type: 'key' } & KeyStroke)
  | { type: 'openLink'; url: string };
