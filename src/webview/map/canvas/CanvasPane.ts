import type { Viewport } from '../Viewport';

/** While the camera moves, a pane that takes longer than this to draw is shifted as a picture instead. */
const FRAME_BUDGET_MS = 20;

/** One canvas of the stack. It is drawn only when its content or the viewport has changed. */
export class CanvasPane {
  private readonly canvas = document.createElement('canvas');
  private drawnViewport?: Viewport;
  private drawDurationMs = 0;
  private isDirty = true;

  constructor(
    parent: HTMLElement,
    private readonly draw: (context: CanvasRenderingContext2D, viewport: Viewport) => void,
  ) {
    parent.append(this.canvas);
  }

  invalidate(): void {
    this.isDirty = true;
  }

  update(viewport: Viewport, isMoving: boolean): void {
    if (!this.isDirty && viewport === this.drawnViewport) return;
    if (isMoving && this.drawnViewport && this.drawDurationMs > FRAME_BUDGET_MS) {
      const { center, pixelsPerMeter, width, height } = this.drawnViewport;
      const { left, top } = viewport.toScreen(center);
      this.canvas.style.transform = `translate(${left - width / 2}px, ${top - height / 2}px) scale(${viewport.pixelsPerMeter / pixelsPerMeter})`;
      return;
    }
    const startTime = performance.now();
    const context = this.prepareContext(viewport);
    context.save();
    this.draw(context, viewport);
    context.restore();
    this.drawDurationMs = performance.now() - startTime;
    this.drawnViewport = viewport;
    this.isDirty = false;
  }

  private prepareContext({ width, height }: Viewport): CanvasRenderingContext2D {
    const { canvas } = this;
    const size = {
      width: Math.round(width * devicePixelRatio),
      height: Math.round(height * devicePixelRatio),
    };
    if (canvas.width !== size.width || canvas.height !== size.height) Object.assign(canvas, size);
    Object.assign(canvas.style, { width: `${width}px`, height: `${height}px`, transform: '' });
    const context = canvas.getContext('2d')!;
    context.setTransform(size.width / width, 0, 0, size.height / height, 0, 0);
    context.clearRect(0, 0, width, height);
    context.lineJoin = 'round';
    return context;
  }
}
