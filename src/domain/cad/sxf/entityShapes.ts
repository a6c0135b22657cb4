import type { PlanePosition } from '@/types/primitives';
import { RADIANS_PER_DEGREE } from '../../geometry/plane';
import { findLabelPosition } from '../../geometry/ring';
import { countCp932Bytes, truncateToCp932Bytes } from '../../text/encoding';
import type { DiagnosticCounter } from '../diagnosticCounter';
import type { DrawingEntity, PolylineEntity, SurfaceEntity, TextEntity } from '../drawing';
import { computeBulgeArc } from '../tessellation';
import { splitTextLines } from '../textLines';
import { getVertex, unpackVertices } from '../vertices';
import type { SxfPosition, SxfSweep, WritableSxfShape } from './sxfModel';

const MAX_STRING_BYTE_COUNT = 256;
const CENTER_ANCHOR = 5;
/** A reader takes an arc whose angles are equal as written for a whole circle. */
const MIN_SWEEP_DEGREES = 1e-6;

interface ShapeContext {
  /** Of point names and lot numbers, in metres. */
  labelHeight: number;
  losses: DiagnosticCounter;
}

/** One line of at most 256 bytes, as the SXF library requires of every string. */
export function fitSxfString(text: string, maxByteCount: number = MAX_STRING_BYTE_COUNT): string {
  return truncateToCp932Bytes(text.replace(/[\0-\x1f\x7f]+/g, ' '), maxByteCount);
}

/** Millimetres, rounded to a micrometre. */
function toSxfLength(meters: number): number {
  return Math.round(meters * 1e6) / 1000;
}

export function toSxfPosition({ x, y }: PlanePosition): SxfPosition {
  return { x: toSxfLength(y), y: toSxfLength(x) };
}

/** The SXF library rejects a segment of zero length. */
function convertPath(positions: readonly PlanePosition[]): WritableSxfShape[] {
  const xs: number[] = [];
  const ys: number[] = [];
  for (const { x, y } of positions.map(toSxfPosition)) {
    if (x === xs[xs.length - 1] && y === ys[ys.length - 1]) continue;
    xs.push(x);
    ys.push(y);
  }
  return xs.length < 2 ? [] : [{ type: 'polyline', xs, ys }];
}

function convertRing(positions: readonly PlanePosition[]): WritableSxfShape[] {
  return convertPath(positions.concat(positions.slice(0, 1)));
}

function convertArc(
  center: PlanePosition,
  radiusMeters: number,
  { startAngle, sweepAngle }: SxfSweep,
): WritableSxfShape[] {
  const radius = toSxfLength(radiusMeters);
  if (radius <= 0 || sweepAngle < MIN_SWEEP_DEGREES) return [];
  return [{ type: 'arc', ...toSxfPosition(center), radius, startAngle, sweepAngle }];
}

export function convertText(
  entity: Omit<TextEntity, 'type' | 'layer'>,
  { labelHeight, losses }: ShapeContext,
): WritableSxfShape[] {
  const text = fitSxfString(entity.text);
  if (text.trim() === '') return [];
  if (countCp932Bytes(entity.text) > MAX_STRING_BYTE_COUNT)
    losses.add('formats:textsTruncated', { limit: MAX_STRING_BYTE_COUNT });
  const height = toSxfLength(entity.height) > 0 ? toSxfLength(entity.height) : toSxfLength(labelHeight);
  const width = (height * countCp932Bytes(text)) / 2;
  const { angle, anchor = 1 } = entity;
  return [{ type: 'text', text, ...toSxfPosition(entity), width, height, angle, anchor, isVertical: false }];
}

/** SXF has no bulges, so a curved polyline becomes its straight runs and its arcs. */
function* convertPolyline(polyline: PolylineEntity, context: ShapeContext): Generator<WritableSxfShape> {
  const { bulges, holes = [], name, role } = polyline;
  const vertices = unpackVertices(polyline.vertices);
  const path = polyline.isClosed ? vertices.concat(vertices.slice(0, 1)) : vertices;
  let runStart = 0;
  for (let index = 0; bulges && index + 1 < path.length; index += 1) {
    const arc = computeBulgeArc(path[index], path[index + 1], bulges[index]);
    if (!arc) continue;
    yield* convertPath(path.slice(runStart, index + 1));
    yield* convertArc(arc.center, arc.radius, {
      startAngle: (arc.startRadians + Math.min(0, arc.sweepRadians)) / RADIANS_PER_DEGREE,
      sweepAngle: Math.abs(arc.sweepRadians) / RADIANS_PER_DEGREE,
    });
    runStart = index + 1;
  }
  yield* convertPath(path.slice(runStart));
  for (const hole of holes) yield* convertRing(unpackVertices(hole));

  if (vertices.some(({ h }) => h !== undefined)) context.losses.add('sxf:heightsOmitted');
  if (polyline.pipeDiameterMm !== undefined) context.losses.add('formats:pipeDiametersOmitted');
  if (name && role === 'parcel' && vertices.length > 2) {
    const label = { text: name, height: context.labelHeight, angle: 0, anchor: CENTER_ANCHOR };
    yield* convertText({ ...findLabelPosition(vertices), ...label }, context);
  } else if (name) {
    context.losses.add('formats:lineNamesOmitted');
  }
}

function* convertSurface({ vertices, faces }: SurfaceEntity): Generator<WritableSxfShape> {
  for (let offset = 0; offset < faces.length; offset += 3) {
    yield* convertRing([0, 1, 2].map((corner) => getVertex(vertices, faces[offset + corner])));
  }
}

/** The shapes that draw `entity`. What SXF cannot carry is counted in `context.losses`. */
export function convertEntity(entity: DrawingEntity, context: ShapeContext): Iterable<WritableSxfShape> {
  if ('h' in entity && entity.h !== undefined) context.losses.add('sxf:heightsOmitted');
  switch (entity.type) {
    case 'point': {
      const { x, y, name = '', note } = entity;
      if (note) context.losses.add('formats:notesOmitted');
      const label = convertText({ x, y, text: name, height: context.labelHeight, angle: 0 }, context);
      return [{ type: 'marker', ...toSxfPosition(entity) }, ...label];
    }
    case 'polyline':
      return convertPolyline(entity, context);
    case 'arc':
      return convertArc(entity, entity.radius, entity);
    case 'text':
      return splitTextLines(entity).flatMap((line) => convertText(line, context));
    case 'surface':
      context.losses.add('sxf:flattenedSurfaces');
      return convertSurface(entity);
  }
}
