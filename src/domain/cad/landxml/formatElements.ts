import { RADIANS_PER_DEGREE } from '../../geometry/plane';
import { scaleProgress, type Task } from '../../task';
import { escapeMarkup } from '../../text/markup';
import { formatInBatches } from '../batches';
import type { ArcEntity, PointEntity, PolylineEntity, SurfaceEntity } from '../drawing';
import { formatNumberField } from '../numberFields';
import { computeBulgeArc, isEntityClosed } from '../tessellation';
import { getVertex, isFaceClockwise, packVertices, type Vertex } from '../vertices';

export const NEWLINE = '\r\n';
/** Outside the `Char` production of XML 1.0. */
const ILLEGAL_CHARACTER = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** The unique name under which each point is written. */
export type PointNames = ReadonlyMap<PointEntity | undefined, string>;

/** With a leading space; empty for an undefined `value`. */
export function formatAttribute(name: string, value: string | undefined): string {
  if (value === undefined) return '';
  const text = escapeMarkup(value.replace(ILLEGAL_CHARACTER, ' '));
  return ` ${name}="${text.replace(/[\t\n\r]/g, (character) => `&#${character.charCodeAt(0)};`)}"`;
}

function formatPosition({ x, y, h }: Vertex): string {
  return `${formatNumberField(x)} ${formatNumberField(y)}${h === undefined ? '' : ` ${formatNumberField(h)}`}`;
}

export function formatPoint(point: PointEntity, pointNames: PointNames): string {
  const attributes =
    formatAttribute('name', pointNames.get(point)) + formatAttribute('desc', point.note || undefined);
  return `<CgPoint${attributes}>${formatPosition(point)}</CgPoint>${NEWLINE}`;
}

/** Writes the coordinates as well as the reference, because not every program resolves pntRef. */
export function formatVertex(
  tagName: string,
  polyline: PolylineEntity,
  index: number,
  pointNames: PointNames,
): string {
  const reference = formatAttribute('pntRef', pointNames.get(polyline.vertexPoints?.[index]));
  return `<${tagName}${reference}>${formatPosition(getVertex(polyline.vertices, index))}</${tagName}>`;
}

export function formatCoordGeom(polyline: PolylineEntity, pointNames: PointNames): string {
  const { vertices, bulges, isClosed } = polyline;
  const vertexCount = vertices.length / 3;
  const lines = ['<CoordGeom>'];
  for (let index = 0; index < vertexCount - (isClosed ? 0 : 1); index += 1) {
    const nextIndex = (index + 1) % vertexCount;
    const start = formatVertex('Start', polyline, index, pointNames);
    const end = formatVertex('End', polyline, nextIndex, pointNames);
    const arc =
      bulges && computeBulgeArc(getVertex(vertices, index), getVertex(vertices, nextIndex), bulges[index]);
    if (arc) {
      const length = formatNumberField(arc.radius * Math.abs(arc.sweepRadians));
      const attributes = `rot="${arc.sweepRadians > 0 ? 'ccw' : 'cw'}" radius="${formatNumberField(arc.radius)}" length="${length}"`;
      lines.push(`<Curve ${attributes}>${start}<Center>${formatPosition(arc.center)}</Center>${end}</Curve>`);
    } else {
      lines.push(`<Line>${start}${end}</Line>`);
    }
  }
  return `${lines.join(NEWLINE)}${NEWLINE}</CoordGeom>`;
}

/** A circle becomes two half circles. */
export function convertArcToPolyline(arc: ArcEntity): PolylineEntity {
  const isClosed = isEntityClosed(arc);
  const sweepAngle = isClosed ? 180 : arc.sweepAngle;
  const ends = [arc.startAngle, arc.startAngle + sweepAngle].map((angle) => ({
    x: arc.x + arc.radius * Math.sin(angle * RADIANS_PER_DEGREE),
    y: arc.y + arc.radius * Math.cos(angle * RADIANS_PER_DEGREE),
    h: arc.h,
  }));
  const bulge = Math.tan((sweepAngle * RADIANS_PER_DEGREE) / 4);
  return {
    type: 'polyline',
    layer: arc.layer,
    vertices: packVertices(ends),
    isClosed,
    bulges: [bulge, bulge],
  };
}

/** Faces are written counterclockwise, whatever their order in `surface`. */
export function* formatSurface(surface: SurfaceEntity, name: string): Task<string> {
  const { vertices, faces } = surface;
  const formatSurfacePoint = (index: number): string =>
    `<P id="${index + 1}">${formatPosition(getVertex(vertices, index))}</P>${NEWLINE}`;
  const formatFace = (index: number): string => {
    const offset = index * 3;
    const second = isFaceClockwise(surface, index) ? 2 : 1;
    return `<F>${faces[offset] + 1} ${faces[offset + second] + 1} ${faces[offset + 3 - second] + 1}</F>${NEWLINE}`;
  };
  const pointText = yield* scaleProgress(formatInBatches(vertices.length / 3, formatSurfacePoint), 0, 0.5);
  const faceText = yield* scaleProgress(formatInBatches(faces.length / 3, formatFace), 0.5, 1);
  return (
    `<Surface${formatAttribute('name', name)} desc="ExistingGround"><Definition surfType="TIN">${NEWLINE}` +
    `<Pnts>${NEWLINE}${pointText}</Pnts>${NEWLINE}<Faces>${NEWLINE}${faceText}</Faces>${NEWLINE}` +
    `</Definition></Surface>${NEWLINE}`
  );
}
