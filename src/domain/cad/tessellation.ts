import { RADIANS_PER_DEGREE } from '../geometry/plane';
import { clampValue } from '../math';
import type { ArcEntity, PolylineEntity, Vertices } from './drawing';
import type { PlanePosition } from '@/types/primitives';

const CHORD_TOLERANCE_METERS = 0.001;
/** Bounds the vertex count. The chord tolerance therefore holds up to a radius of 105 m. */
const MIN_STEP_RADIANS = 0.5 * RADIANS_PER_DEGREE;
const MAX_STEP_RADIANS = 15 * RADIANS_PER_DEGREE;
/** A smaller bulge deviates from a 1 km chord by under 0.005 mm, and its centre is numerically meaningless. */
const MIN_BULGE = 1e-8;

export interface BulgeArc {
  center: PlanePosition;
  radius: number;
  /** Radians, counterclockwise from east. */
  startRadians: number;
  /** Radians, negative for a clockwise arc. */
  sweepRadians: number;
}

/** Number of chords that approximate an arc. */
export function countArcSegments(radius: number, sweepRadians: number): number {
  const toleranceStep = Math.sqrt((8 * CHORD_TOLERANCE_METERS) / Math.abs(radius));
  const step = clampValue(toleranceStep, MIN_STEP_RADIANS, MAX_STEP_RADIANS);
  return Math.max(2, Math.ceil(Math.min(Math.abs(sweepRadians), 2 * Math.PI) / step));
}

/** The arc of a polyline segment, or undefined for a straight or zero-length segment. */
export function computeBulgeArc(
  start: PlanePosition,
  end: PlanePosition,
  bulge: number,
): BulgeArc | undefined {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  if (!(Math.abs(bulge) > MIN_BULGE) || (deltaX === 0 && deltaY === 0)) return undefined;
  const leftOffsetRatio = (1 / bulge - bulge) / 4;
  const toCenterX = deltaX / 2 + deltaY * leftOffsetRatio;
  const toCenterY = deltaY / 2 - deltaX * leftOffsetRatio;
  return {
    center: { x: start.x + toCenterX, y: start.y + toCenterY },
    radius: Math.hypot(toCenterX, toCenterY),
    startRadians: Math.atan2(-toCenterX, -toCenterY),
    sweepRadians: 4 * Math.atan(bulge),
  };
}

/**
 * The entity as straight segments. As in a closed polyline, a circle does not repeat its first vertex
 * (see `isEntityClosed`). A polyline without bulges returns its own array.
 */
export function tessellateEntity(entity: PolylineEntity | ArcEntity): Vertices {
  return entity.type === 'arc' ? tessellateArc(entity) : tessellatePolyline(entity);
}

export function isEntityClosed(entity: PolylineEntity | ArcEntity): boolean {
  return entity.type === 'arc' ? entity.sweepAngle >= 360 : entity.isClosed;
}

function tessellateArc(arc: ArcEntity): Vertices {
  const sweepRadians = arc.sweepAngle * RADIANS_PER_DEGREE;
  const segmentCount = countArcSegments(arc.radius, sweepRadians);
  const vertexCount = isEntityClosed(arc) ? segmentCount : segmentCount + 1;
  const vertices: number[] = [];
  for (let index = 0; index < vertexCount; index += 1) {
    const angle = arc.startAngle * RADIANS_PER_DEGREE + (sweepRadians * index) / segmentCount;
    vertices.push(arc.x + arc.radius * Math.sin(angle), arc.y + arc.radius * Math.cos(angle), arc.h ?? NaN);
  }
  return vertices;
}

function tessellatePolyline({ vertices, bulges, isClosed }: PolylineEntity): Vertices {
  if (!bulges) return vertices;
  const result: number[] = [];
  for (let offset = 0; offset < vertices.length; offset += 3) {
    const start = { x: vertices[offset], y: vertices[offset + 1] };
    const startHeight = vertices[offset + 2];
    result.push(start.x, start.y, startHeight);
    const nextOffset = (offset + 3) % vertices.length;
    if (nextOffset === 0 && !isClosed) break;
    const end = { x: vertices[nextOffset], y: vertices[nextOffset + 1] };
    const arc = computeBulgeArc(start, end, bulges[offset / 3]);
    if (!arc) continue;
    const segmentCount = countArcSegments(arc.radius, arc.sweepRadians);
    for (let index = 1; index < segmentCount; index += 1) {
      const fraction = index / segmentCount;
      const angle = arc.startRadians + arc.sweepRadians * fraction;
      result.push(
        arc.center.x + arc.radius * Math.sin(angle),
        arc.center.y + arc.radius * Math.cos(angle),
        startHeight + (vertices[nextOffset + 2] - startHeight) * fraction,
      );
    }
  }
  return result;
}
