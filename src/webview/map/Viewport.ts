import type { MapView } from '@/types/mapProtocol';
import type { PlaneBounds, PlanePosition } from '@/types/primitives';

/** CSS pixels from the upper left corner of the map. */
export interface ScreenPoint {
  left: number;
  top: number;
}

export function toScreenPoint({ clientX, clientY }: MouseEvent): ScreenPoint {
  return { left: clientX, top: clientY };
}

/** Maps plane coordinates to pixels in double precision, with grid north up. */
export class Viewport implements MapView {
  constructor(
    readonly center: PlanePosition,
    readonly pixelsPerMeter: number,
    readonly width: number,
    readonly height: number,
  ) {}

  toLeft(y: number): number {
    return this.width / 2 + (y - this.center.y) * this.pixelsPerMeter;
  }

  toTop(x: number): number {
    return this.height / 2 - (x - this.center.x) * this.pixelsPerMeter;
  }

  toScreen({ x, y }: PlanePosition): ScreenPoint {
    return { left: this.toLeft(y), top: this.toTop(x) };
  }

  toPlane({ left, top }: ScreenPoint): PlanePosition {
    return {
      x: this.center.x - (top - this.height / 2) / this.pixelsPerMeter,
      y: this.center.y + (left - this.width / 2) / this.pixelsPerMeter,
    };
  }

  /** The visible area, extended by `margin` pixels on each side. */
  getBounds(margin: number = 0): PlaneBounds {
    const southWest = this.toPlane({ left: -margin, top: this.height + margin });
    const northEast = this.toPlane({ left: this.width + margin, top: -margin });
    return { min_x: southWest.x, min_y: southWest.y, max_x: northEast.x, max_y: northEast.y };
  }

  /** The largest of 1, 2 or 5 times a power of ten metres that spans at most `maxPixels`. */
  getRoundLength(maxPixels: number): number {
    const maxMeters = maxPixels / this.pixelsPerMeter;
    const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
    return ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1) * magnitude;
  }
}
