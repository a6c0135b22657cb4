import { normalizeDegrees, RADIANS_PER_DEGREE } from '../geometry/plane';
import type { Task } from '../task';
import { visitInBatches } from './batches';
import type { ArcEntity, DrawingEntity, PointEntity, PolylineEntity, TextEntity, Vertices } from './drawing';
import { isEntityClosed, tessellateEntity } from './tessellation';
import type { PlanePosition } from '@/types/primitives';

/** One output coordinate: the factors of the input's x, y and h, and a constant. */
interface AffineRow {
  x: number;
  y: number;
  h: number;
  offset: number;
}

/** Acts on model coordinates: x is northing and y is easting. An unknown height stays unknown. */
export interface AffineTransform {
  x: AffineRow;
  y: AffineRow;
  h: AffineRow;
}

interface TransformParameters {
  /** Translation. */
  x?: number;
  y?: number;
  h?: number;
  /** Degrees, counterclockwise as seen on the map. */
  angle?: number;
  northScale?: number;
  eastScale?: number;
  heightScale?: number;
}

const SIMILARITY_TOLERANCE = 1e-9;

/** Scales, then rotates about the origin, then translates. Without parameters it is the identity. */
export function createTransform(parameters: TransformParameters = {}): AffineTransform {
  const { x = 0, y = 0, h = 0, angle = 0, northScale = 1, eastScale = 1, heightScale = 1 } = parameters;
  const cosine = Math.cos(angle * RADIANS_PER_DEGREE);
  const sine = Math.sin(angle * RADIANS_PER_DEGREE);
  return {
    x: { x: northScale * cosine, y: eastScale * sine, h: 0, offset: x },
    y: { x: -northScale * sine, y: eastScale * cosine, h: 0, offset: y },
    h: { x: 0, y: 0, h: heightScale, offset: h },
  };
}

/** The transform that applies `inner` first and `outer` second. An absent `outer` is the identity. */
export function composeTransforms(
  outer: AffineTransform | undefined,
  inner: AffineTransform,
): AffineTransform {
  if (!outer) return inner;
  const composeRow = ({ x, y, h, offset }: AffineRow): AffineRow => ({
    x: x * inner.x.x + y * inner.y.x + h * inner.h.x,
    y: x * inner.x.y + y * inner.y.y + h * inner.h.y,
    h: x * inner.x.h + y * inner.y.h + h * inner.h.h,
    offset: x * inner.x.offset + y * inner.y.offset + h * inner.h.offset + offset,
  });
  return { x: composeRow(outer.x), y: composeRow(outer.y), h: composeRow(outer.h) };
}

/** Returns a copy of `position`, with its other properties, at the transformed coordinates. */
export function transformPosition<Position extends PlanePosition & { h?: number }>(
  position: Position,
  transform: AffineTransform,
): Position {
  const { x, y, h } = position;
  const result = {
    ...position,
    x: applyRow(transform.x, x, y, h ?? 0),
    y: applyRow(transform.y, x, y, h ?? 0),
  };
  if (h !== undefined) result.h = applyRow(transform.h, x, y, h);
  return result;
}

/**
 * Returns a transformed copy. Curves that the transform would make elliptical become polylines.
 * Pass one `transformedPoints` map for all entities of a drawing, so that `vertexPoints` still refer to that
 * drawing's point entities.
 */
export function transformEntity(
  entity: DrawingEntity,
  transform: AffineTransform,
  transformedPoints?: Map<PointEntity, PointEntity>,
): DrawingEntity {
  switch (entity.type) {
    case 'point':
      return transformPoint(entity, transform, transformedPoints);
    case 'polyline':
      return transformPolyline(entity, transform, transformedPoints);
    case 'arc':
      return transformArc(entity, transform);
    case 'text':
      return transformText(entity, transform);
    case 'surface':
      return { ...entity, vertices: transformVertices(entity.vertices, transform) };
  }
}

/** Returns transformed copies, whose `vertexPoints` refer to the copied points. */
export function* transformEntities(
  entities: readonly DrawingEntity[],
  transform: AffineTransform,
): Task<DrawingEntity[]> {
  const points = new Map<PointEntity, PointEntity>();
  const result: DrawingEntity[] = [];
  yield* visitInBatches(entities, (entity) => result.push(transformEntity(entity, transform, points)));
  return result;
}

function applyRow(row: AffineRow, x: number, y: number, h: number): number {
  return row.x * x + row.y * y + row.h * h + row.offset;
}

function transformVertices(vertices: Vertices, transform: AffineTransform): Vertices {
  const result = vertices.slice();
  for (let offset = 0; offset < vertices.length; offset += 3) {
    const x = vertices[offset];
    const y = vertices[offset + 1];
    const h = vertices[offset + 2];
    result[offset] = applyRow(transform.x, x, y, h || 0);
    result[offset + 1] = applyRow(transform.y, x, y, h || 0);
    result[offset + 2] = applyRow(transform.h, x, y, h);
  }
  return result;
}

/** Ratio of plan areas; negative for a reflection. */
function computeDeterminant({ x, y }: AffineTransform): number {
  return x.x * y.y - x.y * y.x;
}

/** Whether horizontal circles stay horizontal circles. */
function isSimilarity({ x, y, h }: AffineTransform): boolean {
  const rotationError = Math.abs(x.x - y.y) + Math.abs(x.y + y.x);
  const reflectionError = Math.abs(x.x + y.y) + Math.abs(x.y - y.x);
  const error = Math.min(rotationError, reflectionError) + Math.abs(h.x) + Math.abs(h.y);
  return error <= SIMILARITY_TOLERANCE * Math.hypot(x.x, x.y);
}

/** The image of the unit vector at `angle` degrees. */
function transformDirection(angle: number, { x, y }: AffineTransform): { angle: number; length: number } {
  const sine = Math.sin(angle * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angle * RADIANS_PER_DEGREE);
  const north = x.x * sine + x.y * cosine;
  const east = y.x * sine + y.y * cosine;
  return {
    angle: normalizeDegrees(Math.atan2(north, east) / RADIANS_PER_DEGREE),
    length: Math.hypot(north, east),
  };
}

function transformPoint(
  point: PointEntity,
  transform: AffineTransform,
  transformedPoints?: Map<PointEntity, PointEntity>,
): PointEntity {
  const result = transformedPoints?.get(point) ?? transformPosition(point, transform);
  transformedPoints?.set(point, result);
  return result;
}

function transformPolyline(
  polyline: PolylineEntity,
  transform: AffineTransform,
  transformedPoints?: Map<PointEntity, PointEntity>,
): PolylineEntity {
  const { bulges, vertexPoints, holes } = polyline;
  const result = { ...polyline };
  if (holes) result.holes = holes.map((hole) => transformVertices(hole, transform));
  if (bulges && !isSimilarity(transform)) {
    const vertices = transformVertices(tessellateEntity(polyline), transform);
    return { ...result, vertices, bulges: undefined, vertexPoints: undefined };
  }
  result.vertices = transformVertices(polyline.vertices, transform);
  if (bulges && computeDeterminant(transform) < 0) result.bulges = bulges.map((bulge) => 0 - bulge);
  if (vertexPoints) {
    result.vertexPoints = vertexPoints.map((point) => transformPoint(point, transform, transformedPoints));
  }
  return result;
}

function transformArc(arc: ArcEntity, transform: AffineTransform): ArcEntity | PolylineEntity {
  if (!isSimilarity(transform)) {
    const vertices = transformVertices(tessellateEntity(arc), transform);
    return { type: 'polyline', layer: arc.layer, color: arc.color, vertices, isClosed: isEntityClosed(arc) };
  }
  // A reflection reverses the direction, so the end of the arc becomes its start.
  const isReflection = computeDeterminant(transform) < 0;
  const start = transformDirection(arc.startAngle + (isReflection ? arc.sweepAngle : 0), transform);
  const result = transformPosition(arc, transform);
  result.radius = arc.radius * start.length;
  result.startAngle = start.angle;
  return result;
}

function transformText(text: TextEntity, transform: AffineTransform): TextEntity {
  const baseline = transformDirection(text.angle, transform);
  const determinant = computeDeterminant(transform);
  const result = transformPosition(text, transform);
  result.height = baseline.length > 0 ? (text.height * Math.abs(determinant)) / baseline.length : 0;
  result.angle = baseline.angle;
  if (determinant < 0) {
    // The model has no mirrored glyphs. The text fills the reflected box, read from its other end.
    const anchor = text.anchor ?? 1;
    result.angle = normalizeDegrees(baseline.angle + 180);
    result.anchor = anchor + 2 - 2 * ((anchor - 1) % 3);
  }
  return result;
}
