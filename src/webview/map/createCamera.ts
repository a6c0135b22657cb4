import { GridCamera } from './GridCamera';
import { getElement } from './indicators';
import { MapboxCamera } from './MapboxCamera';
import { createMapboxMap } from './mapboxMap';
import type { CameraListener, PlaneCamera } from './PlaneCamera';

function hasWebGl(): boolean {
  const context = document.createElement('canvas').getContext('webgl');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
}

export function createCamera(zone: number, listener: CameraListener): PlaneCamera {
  const container = getElement('basemap');
  return hasWebGl()
    ? new MapboxCamera(createMapboxMap(container), zone, listener)
    : new GridCamera(container, listener);
}
