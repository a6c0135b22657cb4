import { computeBounds } from '@/domain/geometry/plane';
import type { RasterCorners } from '@/types/mapContent';
import type { PlaneBounds } from '@/types/primitives';
import { tracePolygon } from '../canvas/paths';
import type { ScreenPoint } from '../Viewport';
import type { RenderFrame, UpdateOf } from './LayerRenderer';

/** The corner opposite `corner` in the parallelogram that it spans with its neighbours. */
function completeParallelogram(corner: ScreenPoint, first: ScreenPoint, second: ScreenPoint): ScreenPoint {
  return { left: first.left + second.left - corner.left, top: first.top + second.top - corner.top };
}

export class RasterRenderer {
  private readonly image = new Image();
  private corners?: RasterCorners;

  constructor(onLoad: () => void) {
    this.image.onload = onLoad;
  }

  applyUpdate({ dataUri, corners }: UpdateOf<'raster'>): boolean {
    if (dataUri) this.image.src = dataUri;
    this.corners = corners;
    return true;
  }

  getBounds(): PlaneBounds | undefined {
    return computeBounds(this.corners ?? []);
  }

  draw({ context, viewport }: RenderFrame): void {
    if (!this.corners || !this.image.complete || this.image.naturalWidth === 0) return;
    const [upperLeft, upperRight, lowerRight, lowerLeft] = this.corners.map((corner) =>
      viewport.toScreen(corner),
    );
    const drawFrom = ({ left, top }: ScreenPoint, clipCorner?: ScreenPoint): void => {
      context.save();
      if (clipCorner) {
        context.beginPath();
        tracePolygon(context, [clipCorner, upperRight, lowerLeft]);
        context.clip();
      }
      context.transform(
        upperRight.left - left,
        upperRight.top - top,
        lowerLeft.left - left,
        lowerLeft.top - top,
        left,
        top,
      );
      context.drawImage(this.image, 0, 0, 1, 1);
      context.restore();
    };
    // One affine transform fits three corners. When it misses the fourth, each half gets its own.
    const impliedUpperLeft = completeParallelogram(lowerRight, upperRight, lowerLeft);
    if (Math.hypot(impliedUpperLeft.left - upperLeft.left, impliedUpperLeft.top - upperLeft.top) < 1)
      return drawFrom(upperLeft);
    drawFrom(upperLeft, upperLeft);
    drawFrom(impliedUpperLeft, lowerRight);
  }
}
