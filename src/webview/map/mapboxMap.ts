import mapboxgl from 'mapbox-gl';
import type { MapSettings } from '@/types/mapProtocol';
import { PRESS_TOLERANCE } from './PlaneCamera';

const EMPTY_STYLE: mapboxgl.Style = { version: 8, sources: {}, layers: [] };

/** Reading `caches` throws in a sandboxed frame and in its workers, and Mapbox GL JS 1 reads it unguarded. */
function hideCacheStorage(): void {
  Object.defineProperty(window, 'caches', { value: undefined });
  const library = mapboxgl as typeof mapboxgl & { workerUrl: string };
  const source = `Object.defineProperty(self, 'caches', { value: undefined }); importScripts('${library.workerUrl}');`;
  library.workerUrl = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

/** A map without a basemap, which makes no request. Throws when WebGL is not available. */
export function createMapboxMap(container: HTMLElement): mapboxgl.Map {
  hideCacheStorage();
  mapboxgl.workerCount = 1;
  const map = new mapboxgl.Map({
    container,
    style: EMPTY_STYLE,
    minZoom: 5,
    maxZoom: 24,
    maxPitch: 0,
    // The bearing is the meridian convergence, which must not snap to true north.
    bearingSnap: 0,
    boxZoom: false,
    dragRotate: false,
    touchPitch: false,
    trackResize: false,
    clickTolerance: PRESS_TOLERANCE,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

function getStyleUrl({ basemap, accessToken, isDark }: MapSettings): string | undefined {
  // Mapbox GL JS throws on any token that is not a public one.
  if (!accessToken?.startsWith('pk.') || basemap === 'grid') return undefined;
  if (basemap === 'satellite') return 'mapbox://styles/mapbox/satellite-v9';
  return `mapbox://styles/mapbox/${isDark ? 'dark-v10' : 'streets-v11'}`;
}

/** Mapbox's styles prefer English names; `name` is the local one. */
function showLocalNames(map: mapboxgl.Map): void {
  for (const layer of map.getStyle().layers ?? []) {
    if (layer.type === 'symbol' && JSON.stringify(layer.layout?.['text-field'] ?? '').includes('name_en')) {
      map.setLayoutProperty(layer.id, 'text-field', ['get', 'name']);
    }
  }
}

/**
 * Returns the function that applies the basemap of its settings. The basemap counts as visible from its first
 * tile, so that the grid stays when a request fails.
 */
export function createBasemapSwitch(
  map: mapboxgl.Map,
  onVisibilityChange: (isVisible: boolean) => void,
): (settings: MapSettings) => void {
  let styleUrl: string | undefined;
  let language: string | undefined;
  let isVisible = false;

  function setVisibility(nextIsVisible: boolean): void {
    if (isVisible !== nextIsVisible) onVisibilityChange((isVisible = nextIsVisible));
  }

  function loadStyle(): void {
    setVisibility(false);
    map.setStyle(styleUrl ?? EMPTY_STYLE, { diff: false });
  }

  map.on('sourcedata', ({ tile }) => tile && setVisibility(true));
  map.on('style.load', () => language === 'ja' && showLocalNames(map));
  // A failed request is the normal state offline; without a listener Mapbox logs each one.
  map.on('error', () => undefined);
  window.addEventListener('online', () => styleUrl && !isVisible && loadStyle());

  return (settings) => {
    const nextStyleUrl = getStyleUrl(settings);
    const isUnchanged = nextStyleUrl === styleUrl && (!styleUrl || settings.language === language);
    styleUrl = nextStyleUrl;
    language = settings.language;
    mapboxgl.accessToken = settings.accessToken ?? '';
    if (!isUnchanged) loadStyle();
  };
}
