import { clampValue } from '@/domain/math';
import type { MapSettings, MapView } from '@/types/mapProtocol';
import type { PlanePosition } from '@/types/primitives';
import { type CameraListener, type PlaneCamera, PRESS_TOLERANCE } from './PlaneCamera';
import { type ScreenPoint, toScreenPoint, Viewport } from './Viewport';

/** Mapbox's zoom levels 5 to 24 at the latitude of Japan. */
const SCALE_RANGE = { min: 0.0005, max: 260 };
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const KEY_PAN_PIXELS = 100;
const KEY_DIRECTIONS: Record<string, PlanePosition | undefined> = {
  ArrowUp: { x: 1, y: 0 },
  ArrowDown: { x: -1, y: 0 },
  ArrowLeft: { x: 0, y: -1 },
  ArrowRight: { x: 0, y: 1 },
};

function computeSeparation(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.left - second.left, first.top - second.top);
}

/** The camera of a browser without WebGL, which Mapbox GL JS needs. It has no basemap and no animation. */
export class GridCamera implements PlaneCamera {
  readonly surface = Object.assign(document.createElement('div'), {
    id: 'grid-surface',
    role: 'region',
    tabIndex: 0,
  });
  private view: MapView = { center: { x: 0, y: 0 }, pixelsPerMeter: 1 };
  private readonly pointers = new Map<number, ScreenPoint>();
  private isPanEnabled = true;
  private hasDragged = false;
  private hasPressedContent = false;

  constructor(
    container: HTMLElement,
    private readonly listener: CameraListener,
  ) {
    container.replaceChildren(this.surface);
    this.listenToPointers();
    this.listenToWheelAndKeys();
  }

  applySettings({ title }: MapSettings): void {
    this.surface.setAttribute('aria-label', title);
  }

  getViewport(): Viewport {
    const { clientWidth, clientHeight } = this.surface;
    return new Viewport(this.view.center, this.view.pixelsPerMeter, clientWidth, clientHeight);
  }

  setView({ center, pixelsPerMeter }: MapView): void {
    this.view = { center, pixelsPerMeter: this.clampScale(pixelsPerMeter) };
    this.reportView();
  }

  zoomAround(position: PlanePosition, zoomDelta: number): void {
    const point = this.getViewport().toScreen(position);
    this.transformView(point, point, 2 ** zoomDelta);
  }

  clampScale(pixelsPerMeter: number): number {
    return clampValue(pixelsPerMeter, SCALE_RANGE.min, SCALE_RANGE.max);
  }

  isMoving(): boolean {
    return this.hasDragged && this.pointers.size > 0;
  }

  setPanEnabled(isEnabled: boolean): void {
    this.isPanEnabled = isEnabled;
  }

  handleResize(): void {
    this.reportView();
  }

  private reportView(): void {
    this.listener.onMove();
    if (!this.isMoving()) this.listener.onMoveEnd();
  }

  /** Multiplies the scale by `scaleFactor`, and shows at `target` the position that was at `source`. */
  private transformView(source: ScreenPoint, target: ScreenPoint, scaleFactor: number): void {
    const viewport = this.getViewport();
    const { x, y } = viewport.toPlane(source);
    const pixelsPerMeter = this.clampScale(viewport.pixelsPerMeter * scaleFactor);
    const center = {
      x: x + (target.top - viewport.height / 2) / pixelsPerMeter,
      y: y - (target.left - viewport.width / 2) / pixelsPerMeter,
    };
    this.setView({ center, pixelsPerMeter });
  }

  /** The midpoint of the first two pointers, and their distance: 0 with one pointer. */
  private measurePointers(): ScreenPoint & { separation: number } {
    const [first, second = first] = [...this.pointers.values()];
    return {
      left: (first.left + second.left) / 2,
      top: (first.top + second.top) / 2,
      separation: computeSeparation(first, second),
    };
  }

  private handlePointerMove(event: PointerEvent): void {
    const previousPoint = this.pointers.get(event.pointerId);
    if (!previousPoint) return;
    if (!this.hasDragged) {
      if (computeSeparation(previousPoint, toScreenPoint(event)) < PRESS_TOLERANCE) return;
      this.hasDragged = true;
      if (this.isPanEnabled) this.listener.onDragStart();
    }
    const before = this.measurePointers();
    this.pointers.set(event.pointerId, toScreenPoint(event));
    const after = this.measurePointers();
    if (this.isPanEnabled)
      this.transformView(before, after, before.separation > 0 ? after.separation / before.separation : 1);
  }

  private listenToPointers(): void {
    const { surface, pointers, listener } = this;
    surface.addEventListener('pointerdown', (event) => {
      if (event.button !== 0) return;
      if (pointers.size === 0) this.hasDragged = false;
      pointers.set(event.pointerId, toScreenPoint(event));
      surface.setPointerCapture(event.pointerId);
      listener.onGestureStart();
    });
    surface.addEventListener('pointermove', (event) => this.handlePointerMove(event));
    for (const type of ['pointerup', 'pointercancel'] as const) {
      surface.addEventListener(type, ({ pointerId }) => {
        if (pointers.delete(pointerId) && this.hasDragged) this.reportView();
      });
    }
    surface.addEventListener('click', (event) => {
      if (!this.hasDragged) this.hasPressedContent = listener.onPress(event);
    });
    surface.addEventListener('dblclick', (event) => {
      if (!this.hasPressedContent) this.transformView(toScreenPoint(event), toScreenPoint(event), 2);
    });
  }

  private listenToWheelAndKeys(): void {
    this.surface.addEventListener('wheel', (event) => {
      event.preventDefault();
      this.listener.onGestureStart();
      const point = toScreenPoint(event);
      this.transformView(point, point, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL));
    });
    this.surface.addEventListener('keydown', ({ key }) => {
      const direction = KEY_DIRECTIONS[key];
      if (!direction) return;
      this.listener.onGestureStart();
      const target = { left: -direction.y * KEY_PAN_PIXELS, top: direction.x * KEY_PAN_PIXELS };
      this.transformView({ left: 0, top: 0 }, target, 1);
    });
  }
}
