import mapboxgl from 'mapbox-gl';
import { computeConvergence, projectToGeographic, projectToPlane } from '@/domain/geodesy/planeProjection';
import { clampValue } from '@/domain/math';
import type { MapSettings, MapView } from '@/types/mapProtocol';
import type { PlanePosition } from '@/types/primitives';
import { createBasemapSwitch } from './mapboxMap';
import type { CameraListener, PlaneCamera } from './PlaneCamera';
import { Viewport } from './Viewport';

const TILE_SIZE = 512;
/** Keeps the centre of the Mapbox map inside the range of Web Mercator. */
const MAX_CENTER_METERS = 2_000_000;
const ANIMATION_DURATION_MS = 250;

function getPixelsPerMeterAtZoomZero(center: mapboxgl.LngLatLike): number {
  return TILE_SIZE * mapboxgl.MercatorCoordinate.fromLngLat(center).meterInMercatorCoordinateUnits();
}

function clampCoordinate(meters: number): number {
  return clampValue(meters, -MAX_CENTER_METERS, MAX_CENTER_METERS);
}

/** The camera of a Mapbox map in the plane coordinates of `zone`. The basemap is turned so that grid north is up. */
export class MapboxCamera implements PlaneCamera {
  readonly surface: HTMLElement;
  private readonly applyBasemap: (settings: MapSettings) => void;
  /** The part of the view's centre that exceeds MAX_CENTER_METERS, as for a drawing in UTM coordinates. */
  private offset: PlanePosition = { x: 0, y: 0 };

  constructor(
    private readonly map: mapboxgl.Map,
    private readonly zone: number,
    listener: CameraListener,
  ) {
    this.surface = map.getCanvasContainer();
    this.applyBasemap = createBasemapSwitch(map, listener.onBasemapChange);
    map.on('move', listener.onMove);
    map.on('render', listener.onRender);
    map.on('movestart', ({ originalEvent }) => originalEvent && listener.onGestureStart());
    map.on('dragstart', listener.onDragStart);
    for (const type of ['pointerdown', 'wheel']) {
      this.surface.addEventListener(type, listener.onGestureStart, { passive: true });
    }
    map.on('click', ({ originalEvent }) => {
      if (listener.onPress(originalEvent)) map.doubleClickZoom.disable();
      else map.doubleClickZoom.enable();
    });
    map.on('moveend', () => {
      listener.onMoveEnd();
      const bearing = this.getGridBearing(map.getCenter());
      if (Math.abs(bearing - map.getBearing()) > 0.01)
        requestAnimationFrame(() => map.isMoving() || map.setBearing(bearing));
    });
  }

  applySettings(settings: MapSettings): void {
    this.map.getCanvas().setAttribute('aria-label', settings.title);
    this.applyBasemap(settings);
  }

  getViewport(): Viewport {
    const center = this.map.getCenter();
    const pixelsPerMeter = getPixelsPerMeterAtZoomZero(center) * 2 ** this.map.getZoom();
    const { clientWidth, clientHeight } = this.map.getContainer();
    const { x, y } = projectToPlane(this.zone, { lat: center.lat, lon: center.lng });
    return new Viewport(
      { x: x + this.offset.x, y: y + this.offset.y },
      pixelsPerMeter,
      clientWidth,
      clientHeight,
    );
  }

  setView(view: MapView, isAnimated: boolean): void {
    const { x, y } = view.center;
    const offset = { x: x - clampCoordinate(x), y: y - clampCoordinate(y) };
    const isSameOffset = offset.x === this.offset.x && offset.y === this.offset.y;
    this.offset = offset;
    const center = this.toLngLat(view.center);
    const zoom = Math.log2(view.pixelsPerMeter / getPixelsPerMeterAtZoomZero(center));
    const camera = { center, zoom, bearing: this.getGridBearing(center) };
    if (isAnimated && isSameOffset) this.map.easeTo({ ...camera, duration: ANIMATION_DURATION_MS });
    else this.map.jumpTo(camera);
  }

  zoomAround(position: PlanePosition, zoomDelta: number): void {
    this.map.easeTo({
      zoom: this.clampZoom(this.map.getZoom() + zoomDelta),
      around: this.toLngLat(position),
      duration: ANIMATION_DURATION_MS,
    });
  }

  clampScale(pixelsPerMeter: number): number {
    const baseScale = getPixelsPerMeterAtZoomZero(this.map.getCenter());
    return baseScale * 2 ** this.clampZoom(Math.log2(pixelsPerMeter / baseScale));
  }

  isMoving(): boolean {
    return this.map.isMoving();
  }

  setPanEnabled(isEnabled: boolean): void {
    if (isEnabled) this.map.dragPan.enable();
    else this.map.dragPan.disable();
  }

  handleResize(): void {
    this.map.resize();
  }

  private clampZoom(zoom: number): number {
    return clampValue(zoom, this.map.getMinZoom(), this.map.getMaxZoom());
  }

  private toLngLat({ x, y }: PlanePosition): mapboxgl.LngLat {
    return mapboxgl.LngLat.convert(
      projectToGeographic(this.zone, {
        x: clampCoordinate(x - this.offset.x),
        y: clampCoordinate(y - this.offset.y),
      }),
    );
  }

  private getGridBearing({ lat, lng }: mapboxgl.LngLat): number {
    return computeConvergence(this.zone, { lat, lon: lng });
  }
}
