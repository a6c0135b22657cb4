import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { computeBoundsCenter } from '../geometry/plane';
import type { Size } from '../media/imageGeometry';
import type { Pixel } from './sketchElements';

/** Maps plane positions to the pixels of an image with north up and the centre of `bounds` in its centre. */
export function createPixelProjection(
  bounds: PlaneBounds,
  { width, height }: Size,
  pixelsPerMeter: number,
): (position: PlanePosition) => Pixel {
  const center = computeBoundsCenter(bounds);
  return ({ x, y }) => ({
    x: width / 2 + (y - center.y) * pixelsPerMeter,
    y: height / 2 - (x - center.x) * pixelsPerMeter,
  });
}
