import { normalizeDegrees } from '../../geometry/plane';
import { findLabelPosition } from '../../geometry/ring';
import { findUnencodableCharacters, truncateToCp932Bytes } from '../../text/encoding';
import type { DiagnosticCounter } from '../diagnosticCounter';
import type {
  ArcEntity,
  DrawingEntity,
  PointEntity,
  PolylineEntity,
  SurfaceEntity,
  TextEntity,
} from '../drawing';
import { formatNumberField } from '../numberFields';
import { isEntityClosed, tessellateEntity } from '../tessellation';
import { splitTextLines } from '../textLines';
import { getVertex, isFaceClockwise, unpackVertices, type Vertex } from '../vertices';
import { PolylineFlag, VertexFlag } from './dxfFlags';
import { formatGroup } from './dxfGroups';
import { encodeTextValue } from './dxfText';
import type { EntityStyle } from './entityStyles';
import type { ExportTables } from './exportTables';

/** 2 mm on paper at 1:250. */
const LABEL_HEIGHT_METERS = 0.5;
const CENTER_ANCHOR = 5;
const MAX_TEXT_BYTE_COUNT = 255;
/** A bulge multiplies half the chord, so it needs more decimals than a coordinate. */
const BULGE_DECIMAL_COUNT = 12;
/** Z = 0 conventionally means "no height", so a measured height of 0 is written as the smallest other value. */
const MEASURED_ZERO_HEIGHT = 1e-6;

/** Formats entities as R12 records, and tracks their extents in the file's unit. */
export class EntityFormatter {
  readonly extents = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  private readonly tables: ExportTables;
  private readonly unitsPerMeter: number;
  private readonly diagnostics: DiagnosticCounter;
  private readonly encodedCharacters = new Map<string, string>();

  constructor(tables: ExportTables, unitsPerMeter: number, diagnostics: DiagnosticCounter) {
    this.tables = tables;
    this.unitsPerMeter = unitsPerMeter;
    this.diagnostics = diagnostics;
  }

  formatEntity(entity: Exclude<DrawingEntity, SurfaceEntity>): string {
    switch (entity.type) {
      case 'point':
        return this.formatPoint(entity);
      case 'polyline':
        return this.formatPolyline(entity);
      case 'arc':
        return this.formatArc(entity);
      case 'text':
        return splitTextLines(entity)
          .map((line) => this.formatText(line))
          .join('');
    }
  }

  formatFace(surface: SurfaceEntity, faceIndex: number): string {
    const corners = isFaceClockwise(surface, faceIndex) ? [0, 2, 1, 1] : [0, 1, 2, 2];
    const positions = corners.map((corner, index) =>
      this.formatPosition(10 + index, getVertex(surface.vertices, surface.faces[faceIndex * 3 + corner])),
    );
    return this.formatRecordStart('3DFACE', surface) + positions.join('');
  }

  private formatRecordStart(type: string, style: EntityStyle): string {
    return formatGroup(0, type) + this.tables.formatStyle(style);
  }

  private formatPosition(code: number, position: Vertex): string {
    const { extents } = this;
    const x = position.x * this.unitsPerMeter;
    const y = position.y * this.unitsPerMeter;
    extents.minX = Math.min(extents.minX, x);
    extents.maxX = Math.max(extents.maxX, x);
    extents.minY = Math.min(extents.minY, y);
    extents.maxY = Math.max(extents.maxY, y);
    return (
      formatGroup(code, formatNumberField(y)) +
      formatGroup(code + 10, formatNumberField(x)) +
      this.formatHeight(code + 20, position.h)
    );
  }

  private formatHeight(code: number, h: number | undefined): string {
    return formatGroup(
      code,
      h === undefined ? '0.0' : formatNumberField(h * this.unitsPerMeter || MEASURED_ZERO_HEIGHT),
    );
  }

  private formatPoint(point: PointEntity): string {
    if (point.h === undefined) this.diagnostics.add('formats:unknownHeightsAsZero');
    if (point.note) this.diagnostics.add('formats:notesOmitted');
    const record = this.formatRecordStart('POINT', point) + this.formatPosition(10, point);
    return point.name ? record + this.formatLabel(point.name, point, point) : record;
  }

  private formatLabel(
    text: string,
    { layer, color }: EntityStyle,
    { x, y, h }: Vertex,
    anchor?: number,
  ): string {
    return this.formatText({
      type: 'text',
      layer,
      color,
      x,
      y,
      h,
      text,
      height: LABEL_HEIGHT_METERS,
      angle: 0,
      anchor,
    });
  }

  private formatPolyline(polyline: PolylineEntity): string {
    let text = this.formatVertices(polyline);
    for (const vertices of polyline.holes ?? []) {
      this.diagnostics.add('formats:holesSeparated');
      text += this.formatVertices({ ...polyline, vertices, bulges: undefined });
    }
    if (polyline.pipeDiameterMm) this.diagnostics.add('formats:pipeDiametersOmitted');
    if (polyline.name && polyline.role === 'parcel') {
      const position = findLabelPosition(unpackVertices(tessellateEntity(polyline)));
      return text + this.formatLabel(polyline.name, polyline, position, CENTER_ANCHOR);
    }
    if (polyline.name) this.diagnostics.add('formats:lineNamesOmitted');
    return text;
  }

  /** A 3D polyline can have neither arcs nor unknown heights; a 2D polyline has one elevation. */
  private formatVertices(polyline: PolylineEntity): string {
    const { bulges, isClosed } = polyline;
    const vertices = unpackVertices(polyline.vertices);
    const isLevel = vertices.every(({ h }) => h === vertices[0].h);
    const isSpatial = !isLevel && !bulges?.some(Boolean) && vertices.every(({ h }) => h !== undefined);
    if (!isLevel && !isSpatial) this.diagnostics.add('formats:lineHeightsOmitted');
    const elevation = isLevel ? vertices[0]?.h : undefined;
    const flags = (isClosed ? PolylineFlag.Closed : 0) | (isSpatial ? PolylineFlag.Spatial : 0);
    const vertexStart = this.formatRecordStart('VERTEX', polyline);
    const records = vertices.map((vertex, index) => {
      if (isSpatial)
        return vertexStart + this.formatPosition(10, vertex) + formatGroup(70, VertexFlag.Spatial);
      const bulge = bulges?.[index] ? formatGroup(42, bulges[index].toFixed(BULGE_DECIMAL_COUNT)) : '';
      return vertexStart + this.formatPosition(10, { x: vertex.x, y: vertex.y, h: elevation }) + bulge;
    });
    const origin = formatGroup(10, '0.0') + formatGroup(20, '0.0') + this.formatHeight(30, elevation);
    const header =
      this.formatRecordStart('POLYLINE', polyline) + formatGroup(66, 1) + origin + formatGroup(70, flags);
    return header + records.join('') + this.formatRecordStart('SEQEND', polyline);
  }

  private formatArc(arc: ArcEntity): string {
    const circle =
      this.formatPosition(10, arc) + formatGroup(40, formatNumberField(arc.radius * this.unitsPerMeter));
    if (isEntityClosed(arc)) return this.formatRecordStart('CIRCLE', arc) + circle;
    const angles = formatAngle(50, arc.startAngle) + formatAngle(51, arc.startAngle + arc.sweepAngle);
    return this.formatRecordStart('ARC', arc) + circle + angles;
  }

  private formatText(entity: TextEntity & Vertex): string {
    const { anchor = 1 } = entity;
    const text = truncateToCp932Bytes(entity.text, MAX_TEXT_BYTE_COUNT);
    if (text !== entity.text) this.diagnostics.add('formats:textsTruncated', { limit: MAX_TEXT_BYTE_COUNT });
    const value = encodeTextValue(text).replace(/[^\0-\x7f]/gu, (character) =>
      this.encodeCharacter(character),
    );
    const record =
      this.formatRecordStart('TEXT', entity) +
      this.formatPosition(10, entity) +
      formatGroup(40, formatNumberField(entity.height * this.unitsPerMeter)) +
      formatGroup(1, value) +
      formatAngle(50, entity.angle);
    if (anchor === 1) return record;
    const row = Math.floor((anchor - 1) / 3);
    return (
      record +
      formatGroup(72, (anchor - 1) % 3) +
      this.formatPosition(11, entity) +
      formatGroup(73, row === 0 ? 0 : row + 1)
    );
  }

  /** A character outside CP932 becomes one `\U+XXXX` per UTF-16 code unit. */
  private encodeCharacter(character: string): string {
    let encoded = this.encodedCharacters.get(character);
    if (encoded === undefined) {
      const isEncodable = findUnencodableCharacters(character).length === 0;
      if (!isEncodable) this.diagnostics.add('formats:charactersEscaped', { character });
      encoded = isEncodable ? character : character.split('').map(escapeCodeUnit).join('');
      this.encodedCharacters.set(character, encoded);
    }
    return encoded;
  }
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\U+${codeUnit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}

function formatAngle(code: number, degrees: number): string {
  return formatGroup(code, normalizeDegrees(degrees).toFixed(9));
}
