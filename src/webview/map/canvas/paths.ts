import type { Vertices } from '@/domain/cad/drawing';
import type { ScreenPoint, Viewport } from '../Viewport';

const CLIP_MARGIN = 16;

/** The part of a segment within `margin` pixels of the viewport (Liang–Barsky), or undefined for none. */
export function clipSegment(
  start: ScreenPoint,
  end: ScreenPoint,
  { width, height }: Viewport,
  margin: number = CLIP_MARGIN,
): [ScreenPoint, ScreenPoint] | undefined {
  let entry = 0;
  let exit = 1;
  function clipAxis(origin: number, delta: number, size: number): void {
    const lowFraction = (-margin - origin) / delta;
    const highFraction = (size + margin - origin) / delta;
    entry = Math.max(entry, Math.min(lowFraction, highFraction));
    exit = Math.min(exit, Math.max(lowFraction, highFraction));
  }
  clipAxis(start.left, end.left - start.left, width);
  clipAxis(start.top, end.top - start.top, height);
  return entry <= exit
    ? [interpolatePoint(start, end, entry), interpolatePoint(start, end, exit)]
    : undefined;
}

export function interpolatePoint(start: ScreenPoint, end: ScreenPoint, fraction: number): ScreenPoint {
  return {
    left: start.left + (end.left - start.left) * fraction,
    top: start.top + (end.top - start.top) * fraction,
  };
}

/** Adds a line for stroking. It is clipped here, because a canvas computes in single precision and dashes unseen parts. */
export function traceLine(path: CanvasPath, viewport: Viewport, vertices: Vertices, isClosed: boolean): void {
  const endOffset = vertices.length + (isClosed && vertices.length > 0 ? 3 : 0);
  let previousLeft = 0;
  let previousTop = 0;
  let wasInside = false;
  for (let offset = 0; offset < endOffset; offset += 3) {
    const top = viewport.toTop(vertices[offset % vertices.length]);
    const left = viewport.toLeft(vertices[(offset % vertices.length) + 1]);
    const isInside = left >= 0 && left <= viewport.width && top >= 0 && top <= viewport.height;
    if (offset === 0) {
      if (isInside) path.moveTo(left, top);
    } else if (wasInside && isInside) {
      path.lineTo(left, top);
    } else {
      const segment = clipSegment({ left: previousLeft, top: previousTop }, { left, top }, viewport);
      if (segment && !wasInside) path.moveTo(segment[0].left, segment[0].top);
      if (segment) path.lineTo(segment[1].left, segment[1].top);
    }
    previousLeft = left;
    previousTop = top;
    wasInside = isInside;
  }
}

export function tracePolygon(path: CanvasPath, points: readonly ScreenPoint[]): void {
  points.forEach(({ left, top }, index) => (index === 0 ? path.moveTo(left, top) : path.lineTo(left, top)));
  path.closePath();
}
