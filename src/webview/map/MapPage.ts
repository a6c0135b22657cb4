import type { MapLevel } from '@/types/mapContent';
import type { MapCommand, MapEvent, MapInsets, MapSettings, OwnPosition } from '@/types/mapProtocol';
import { postToHost } from '../hostChannel';
import { CameraController } from './CameraController';
import { createCamera } from './createCamera';
import { getElement, showOwnPosition, showPointerPosition, showScaleBar } from './indicators';
import { PaneStack } from './PaneStack';
import type { CameraListener, PlaneCamera } from './PlaneCamera';
import { Scene } from './Scene';
import { listenToUserInput, reportPress } from './userInput';
import { type ScreenPoint, toScreenPoint, type Viewport } from './Viewport';

/** Joins the camera, the scene and the canvases. It requests a frame only after a change. */
export class MapPage {
  private readonly scene = new Scene((level) => this.handleLevelChange(level));
  private readonly panes: PaneStack;
  private readonly camera: PlaneCamera;
  private readonly controller: CameraController;
  private viewport: Viewport;
  private insets: MapInsets = { bottom: 0, toolRail: { top: 0, bottom: 0 } };
  private ownPosition?: OwnPosition;
  private pointer?: ScreenPoint;
  private hasGrid = true;
  private isBoxSelecting = false;
  private hasContentChanged = false;
  private frameId?: number;

  constructor(private settings: MapSettings) {
    this.panes = new PaneStack(getElement('panes'), this.scene, () => ({
      ...this.settings,
      hasGrid: this.hasGrid,
      insets: this.insets,
    }));
    this.camera = createCamera(settings.zone, this.createCameraListener());
    this.controller = new CameraController(this.camera, {
      getContentBounds: () => this.scene.getContentBounds(),
      onFollowEnd: () => postToHost<MapEvent>({ type: 'followEnd' }),
    });
    this.viewport = this.camera.getViewport();
    this.listenToDocument();
    listenToUserInput({ camera: this.camera, isBoxSelecting: () => this.isBoxSelecting });
  }

  runCommand(command: MapCommand): void {
    switch (command.type) {
      case 'setSettings':
        return this.applySettings(command.settings);
      case 'setInsets':
        this.insets = command.insets;
        document.body.style.setProperty('--bottom-inset', `${command.insets.bottom}px`);
        document.body.toggleAttribute('data-has-bottom-rail', command.insets.toolRail.top > 0);
        this.invalidate('points');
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

  private createCameraListener(): CameraListener {
    return {
      onMove: () => this.readViewport(),
      onMoveEnd: () => {
        const { center, pixelsPerMeter } = this.viewport;
        postToHost<MapEvent>({ type: 'viewChange', view: { center, pixelsPerMeter } });
        this.requestFrame();
      },
      // Drawing in Mapbox's own frame keeps the canvases in step with the basemap.
      onRender: () => this.frameId !== undefined && this.drawFrame(),
      onGestureStart: () => this.controller.releaseCommand(),
      onDragStart: () => this.controller.stopFollowing(),
      onPress: (event) => reportPress(event, this.scene, this.viewport, this.isBoxSelecting),
      onBasemapChange: (isVisible) => {
        this.hasGrid = !isVisible;
        document.body.toggleAttribute('data-has-basemap', isVisible);
        this.invalidate();
      },
    };
  }

  private listenToDocument(): void {
    for (const type of ['pointermove', 'pointerleave'] as const) {
      this.camera.surface.addEventListener(type, (event) => {
        const isHovering = type === 'pointermove' && event.pointerType !== 'touch';
        this.pointer = isHovering ? toScreenPoint(event) : undefined;
        showPointerPosition(this.pointer, this.viewport);
      });
    }
    // The system can discard the pixels of a canvas while the app is in the background.
    getElement('panes').addEventListener('contextrestored', () => this.invalidate(), { capture: true });
    new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width === 0) return;
      this.camera.handleResize();
      this.controller.updateCamera();
      this.readViewport();
    }).observe(getElement('basemap'));
  }

  private applySettings(settings: MapSettings): void {
    this.settings = settings;
    document.documentElement.lang = settings.language;
    for (const name of ['background', 'ink', 'halo', 'accent', 'selection'] as const) {
      document.body.style.setProperty(`--${name}`, settings.colors[name]);
    }
    this.camera.applySettings(settings);
    this.invalidate();
  }

  private readViewport(): void {
    this.viewport = this.camera.getViewport();
    showPointerPosition(this.pointer, this.viewport);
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
    const isMoving = this.camera.isMoving();
    this.panes.update(viewport, isMoving);
    showOwnPosition(this.ownPosition, viewport);
    showScaleBar(viewport, this.insets.bottom);
    // Lets tools outside the page relate a pixel to a coordinate.
    document.body.dataset.viewport = isMoving ? '' : JSON.stringify(viewport);
  }
}
