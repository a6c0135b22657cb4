import type mapboxgl from 'mapbox-gl';
import type { MapLevel } from '@/types/mapContent';
import type { MapCommand, MapEvent, MapInsets, MapSettings, OwnPosition } from '@/types/mapProtocol';
import { postToHost } from '../hostChannel';
import { CameraController } from './CameraController';
import { getElement, showOwnPosition, showScaleBar } from './indicators';
import { createBasemapSwitch } from './mapboxMap';
import { PaneStack } from './PaneStack';
import { PlaneCamera } from './PlaneCamera';
import { Scene } from './Scene';
import { listenToUserInput } from './userInput';
import type { Viewport } from './Viewport';

/** Joins the camera, the scene and the canvases. It requests a frame only after a change. */
export class MapPage {
  private readonly scene = new Scene((level) => this.handleLevelChange(level));
  private readonly panes: PaneStack;
  private readonly camera: PlaneCamera;
  private readonly controller: CameraController;
  private readonly applyBasemap: (settings: MapSettings) => void;
  private viewport: Viewport;
  private insets: MapInsets = { bottom: 0, toolRailHeight: 0 };
  private ownPosition?: OwnPosition;
  private hasGrid = true;
  private isBoxSelecting = false;
  private hasContentChanged = false;
  private frameId?: number;

  constructor(
    private readonly map: mapboxgl.Map,
    private settings: MapSettings,
  ) {
    this.panes = new PaneStack(getElement('panes'), this.scene, () => ({
      ...this.settings,
      hasGrid: this.hasGrid,
      insets: this.insets,
    }));
    this.camera = new PlaneCamera(map, settings.zone);
    this.controller = new CameraController(this.camera, {
      getContentBounds: () => this.scene.getContentBounds(),
      onFollowEnd: () => postToHost<MapEvent>({ type: 'followEnd' }),
    });
    this.viewport = this.camera.getViewport();
    this.applyBasemap = createBasemapSwitch(map, (isVisible) => {
      this.hasGrid = !isVisible;
      document.body.toggleAttribute('data-has-basemap', isVisible);
      this.invalidate();
    });
    this.listenToMap();
    listenToUserInput({
      map,
      scene: this.scene,
      getViewport: () => this.viewport,
      isBoxSelecting: () => this.isBoxSelecting,
    });
  }

  runCommand(command: MapCommand): void {
    switch (command.type) {
      case 'setSettings':
        return this.applySettings(command.settings);
      case 'setInsets':
        this.insets = command.insets;
        document.body.style.setProperty('--bottom-inset', `${command.insets.bottom}px`);
        return this.controller.setBottomInset(command.insets.bottom);
      case 'setPosition':
        this.ownPosition = command.position;
        showOwnPosition(command.position, this.viewport);
        return this.controller.setOwnPosition(command.position);
      case 'setFollowing':
        return this.controller.setFollowing(command.isFollowing);
      case 'setBoxSelecting':
        this.isBoxSelecting = command.isBoxSelecting;
        return;
      case 'moveCamera':
        this.fitChangedContent();
        return this.controller.runCommand(command.command);
      case 'setLayerOptions':
        return this.scene.setLayerOptions(command.layerId, command.options);
      case 'updateLayer':
        return this.scene.updateLayer(command.layerId, command.update);
      case 'removeLayer':
        return this.scene.removeLayer(command.layerId);
    }
  }

  private listenToMap(): void {
    const { map, controller } = this;
    map.on('move', () => this.readViewport());
    // Drawing in Mapbox's own frame keeps the canvases in step with the basemap.
    map.on('render', () => this.frameId !== undefined && this.drawFrame());
    map.on('moveend', () => {
      const { center, pixelsPerMeter } = this.viewport;
      postToHost<MapEvent>({ type: 'viewChange', view: { center, pixelsPerMeter } });
      this.requestFrame();
    });
    map.on('movestart', ({ originalEvent }) => originalEvent && controller.releaseCommand());
    map.on('dragstart', () => controller.stopFollowing());
    for (const type of ['pointerdown', 'wheel']) {
      map.getCanvasContainer().addEventListener(type, () => controller.releaseCommand(), { passive: true });
    }
    // The system can discard the pixels of a canvas while the app is in the background.
    getElement('panes').addEventListener('contextrestored', () => this.invalidate(), { capture: true });
    new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width === 0) return;
      map.resize();
      controller.updateCamera();
      this.readViewport();
    }).observe(map.getContainer());
  }

  private applySettings(settings: MapSettings): void {
    this.settings = settings;
    document.documentElement.lang = settings.language;
    this.map.getCanvas().setAttribute('aria-label', settings.title);
    for (const name of ['background', 'ink', 'halo', 'accent', 'selection'] as const) {
      document.body.style.setProperty(`--${name}`, settings.colors[name]);
    }
    this.applyBasemap(settings);
    this.invalidate();
  }

  private readViewport(): void {
    this.viewport = this.camera.getViewport();
    this.requestFrame();
  }

  private handleLevelChange(level: MapLevel): void {
    this.hasContentChanged ||= level !== 'overlay';
    this.invalidate(level);
  }

  private fitChangedContent(): void {
    if (this.hasContentChanged) this.controller.handleContentChange();
    this.hasContentChanged = false;
  }

  private invalidate(level?: MapLevel): void {
    this.panes.invalidate(level);
    this.requestFrame();
  }

  private requestFrame(): void {
    this.frameId ??= requestAnimationFrame(() => this.drawFrame());
  }

  private drawFrame(): void {
    this.fitChangedContent();
    cancelAnimationFrame(this.frameId!);
    this.frameId = undefined;
    const { viewport } = this;
    if (viewport.width === 0 || viewport.height === 0) return;
    const isMoving = this.map.isMoving();
    this.panes.update(viewport, isMoving);
    showOwnPosition(this.ownPosition, viewport);
    showScaleBar(viewport);
    // Lets tools outside the page relate a pixel to a coordinate.
    document.body.dataset.viewport = isMoving ? '' : JSON.stringify(viewport);
  }
}
