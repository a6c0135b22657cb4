import { AppError, type ErrorParameters } from '../../AppError';
import { computeBounds } from '../../geometry/plane';
import { scaleProgress, type Task } from '../../task';
import { abbreviateValue } from '../../text/abbreviation';
import { requirePlainText } from '../../text/plainText';
import { BATCH_SIZE, visitInBatches } from '../batches';
import { MAX_PLAUSIBLE_HEIGHT_METERS } from '../csv/columnMapping';
import { readPositionCells } from '../csv/coordinateTable';
import { POINT_LAYER } from '../csv/csvDrawing';
import type { TableRow } from '../csv/delimitedTable';
import type { PointEntity, ReadResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { findLineEnd } from '../findLineEnd';
import { parseFrameLabel } from '../frameLabel';
import { createNameTable } from '../nameTable';
import { packVertices } from '../vertices';

export const CLOSED_PARCEL_CODE = '1';
export const OPEN_LINE_CODE = '2';

const PARCEL_LAYER = '画地';
const LINE_LAYER = '結線';
const RECORD_CODE = /^[A-Z]\d\d$/;
/** The site name, comments, block delimiters, and side lengths, which follow from the coordinates. */
const NON_GEOMETRY_CODE = /^(Z..|G00|G99|A00|C03|.99)$/;
const CLOSING_CODES = new Map([
  ['A00', 'A99'],
  ['D00', 'D99'],
  ['F00', 'F99'],
]);
/** The separator after the first record code. A spreadsheet that saves the file can replace the comma. */
const FIRST_DELIMITER = /^[ "]*[A-Z]\d\d[ "]*([,;\t])/m;
/** Code, number, name, X, Y, height, and the empty field after the closing comma. */
const POINT_FIELD_COUNT = 7;
const SIGNED_OR_DECIMAL_NUMBER = /^(?:-\d+|-?\d+\.\d+)$/;
const MILLIMETER_DECIMAL = /^-?\d+\.\d{3,}$/;
/** The lowest land in Japan, at Hachirōgata, is at about -4 m. */
const MIN_GROUND_HEIGHT_METERS = -10;
/** Of the height range to the extent of a site. A plan is rarely this narrow along the X axis. */
const MAX_GROUND_SLOPE = 0.1;

interface Parcel {
  header: TableRow;
  vertexRows: TableRow[];
}

/** Null marks a key that several positions share. */
type PointLookup = Map<number | string, PointEntity | null>;

interface SimaDocument {
  title?: string;
  comments: string[];
  parcels: Parcel[];
  /** By point number and, where numbers repeat, by `number,name`. */
  points: PointLookup;
  firstPointRow?: TableRow;
  /** Whether any point record has a height, or an empty field for it before the closing comma. */
  hasHeightField: boolean;
}

/** SIMA has no quoting, but a spreadsheet that saves the file can quote every field. */
function splitFields(line: string, delimiter: string): string[] {
  const fields = line.split(delimiter);
  for (let index = 0; index < fields.length; index += 1) fields[index] = fields[index].trim();
  return line.startsWith('"') ? fields.map((field) => field.replace(/^"(.*)"$/, '$1').trim()) : fields;
}

/** A whole number, as nearly all are, is returned as a number, which is the cheaper key. */
function getPointNumber({ cells }: TableRow): number | string {
  const cell = cells[1] ?? '';
  if (isCanonicalNumber(cell)) return Number(cell);
  const text = cell.normalize('NFKC').replace(/^0+(?=\d)/, '');
  return isCanonicalNumber(text) ? Number(text) : text;
}

function isCanonicalNumber(text: string): boolean {
  return `${+text}` === text;
}

function isSamePosition(left: PointEntity, right: PointEntity): boolean {
  return left.x === right.x && left.y === right.y;
}

function registerPoint(points: PointLookup, key: number | string, point: PointEntity): void {
  const existing = points.get(key);
  if (existing === undefined) points.set(key, point);
  else if (existing && !isSamePosition(existing, point)) points.set(key, null);
}

function describeRow({ cells, lineNumber }: TableRow): ErrorParameters {
  return { line: lineNumber, value: abbreviateValue(cells.join(',')) };
}

/**
 * Whether the name of a point record was deleted or moved. A name can be a number, such as a chainage, so a record
 * with all its fields is trusted. `isPadded` means that a spreadsheet has given all records the same field count.
 */
function isNameDisplaced({ cells }: TableRow, isPadded: boolean): boolean {
  const name = cells[2] ?? '';
  const height = cells[5];
  if (Number.isNaN(+name) || name === '') return false;
  if (Number.isNaN(+cells[1].normalize('NFKC'))) return true;
  if (height) return !height.includes('.') && MILLIMETER_DECIMAL.test(name);
  return (isPadded || cells.length < POINT_FIELD_COUNT) && SIGNED_OR_DECIMAL_NUMBER.test(name);
}

function readPoint(row: TableRow, points: PointLookup, isPadded: boolean): PointEntity {
  const { cells } = row;
  if (isNameDisplaced(row, isPadded)) throw new AppError('tables:simaFieldOrder', describeRow(row));
  // A decimal comma or a thousands separator splits each number in two.
  if (cells[6] && /^[\d.]+$/.test(cells[6]) && !(cells[3].includes('.') && cells[4].includes('.'))) {
    throw new AppError('tables:extraCells', describeRow(row));
  }
  const position = readPositionCells(row, { x: 3, y: 4, h: 5 });
  const pointNumber = getPointNumber(row);
  const point: PointEntity = {
    type: 'point',
    layer: POINT_LAYER,
    name: cells[2] || String(pointNumber) || undefined,
    ...position,
  };
  const existing = points.get(pointNumber);
  if (existing) registerPoint(points, `${pointNumber},${existing.name}`, existing);
  if (existing !== undefined) registerPoint(points, `${pointNumber},${point.name}`, point);
  registerPoint(points, pointNumber, point);
  return point;
}

function* parseSima(source: string, builder: DrawingBuilder): Task<SimaDocument> {
  const text = requirePlainText(source).replace(/\r(?!\n)/g, '\n');
  const delimiter = FIRST_DELIMITER.exec(text)?.[1] ?? ',';
  const getRecordCode = createNameTable((cell) => cell.normalize('NFKC').toUpperCase());
  const document: SimaDocument = { comments: [], parcels: [], points: new Map(), hasHeightField: false };
  let block: { line: number; record: string } | undefined;
  let isPadded = false;
  for (let offset = 0, lineNumber = 1; offset < text.length; lineNumber += 1) {
    const lineEnd = findLineEnd(text, offset);
    const cells = splitFields(text.slice(offset, lineEnd), delimiter);
    offset = Math.min(lineEnd + 1, text.length);
    const row = { lineNumber, cells };
    const code = getRecordCode(cells[0]);
    const closingCode = CLOSING_CODES.get(code);
    if (closingCode) block = { line: lineNumber, record: closingCode };
    else if (code === block?.record) block = undefined;
    if (block && offset === text.length) throw new AppError('tables:simaTruncated', block);

    if (code === 'A00') isPadded = cells.length >= POINT_FIELD_COUNT;
    if (code === 'G00') document.title ??= cells[2] || undefined;
    if (code === 'G00' || code === 'Z00') document.comments.push(cells.join(' '));
    else if (code === 'A01') {
      builder.addEntity(readPoint(row, document.points, isPadded));
      document.firstPointRow ??= row;
      document.hasHeightField ||= cells.length >= POINT_FIELD_COUNT || Boolean(cells[5]);
    } else if (code === 'D00') document.parcels.push({ header: row, vertexRows: [] });
    else if (code === 'B01' && block?.record === 'D99')
      document.parcels[document.parcels.length - 1].vertexRows.push(row);
    // A route counts once. Joining its vertices would lose its curves.
    else if (code === 'F00') builder.countSkipped(code);
    else if (!RECORD_CODE.test(code)) {
      if (cells.includes('A01')) throw new AppError('tables:simaFieldOrder', describeRow(row));
      const value = abbreviateValue(cells.join(' '));
      if (value) builder.diagnostics.add('tables:simaUnknownLines', { line: lineNumber, value });
    } else if (block?.record !== 'F99' && !NON_GEOMETRY_CODE.test(code)) builder.countSkipped(code);
    if (lineNumber % BATCH_SIZE === 0) yield offset / text.length;
  }
  return document;
}

/**
 * Deleting the name, X or Y column moves the heights into Y. Some programs omit the height field, and a spreadsheet
 * drops an empty one, so records of that length are refused only when the values or the parcels confirm the shift.
 */
function checkDeletedColumn(
  { firstPointRow, hasHeightField, parcels }: SimaDocument,
  builder: DrawingBuilder,
): void {
  if (hasHeightField || !firstPointRow) return;
  const points = builder.entities.filter((entity) => entity.type === 'point');
  const { min_x, max_x, min_y, max_y } = computeBounds(points)!;
  if (min_y < MIN_GROUND_HEIGHT_METERS || max_y > MAX_PLAUSIBLE_HEIGHT_METERS) return;
  const length = max_x - min_x;
  // A local frame often has its X axis along a road, and an origin such as 0, 0 or 500, 500.
  const isLocalStrip = Math.max(min_x - max_y, min_y - max_x) < length / 2;
  const isGroundProfile = points.length > 2 && max_y - min_y < length * MAX_GROUND_SLOPE && !isLocalStrip;
  const areParcelTypesMissing = parcels.length > 0 && parcels.every(({ header }) => !header.cells[3]);
  const parameters = describeRow(firstPointRow);
  if (isGroundProfile || areParcelTypesMissing) throw new AppError('tables:simaDeletedColumn', parameters);
  builder.diagnostics.add('tables:simaNoHeightField', parameters);
}

function findVertexPoint(row: TableRow, points: PointLookup): PointEntity | undefined {
  const number = getPointNumber(row);
  const point = points.get(number);
  if (point !== null) return point;
  const namedPoint = points.get(`${number},${row.cells[2]}`);
  if (!namedPoint) throw new AppError('tables:simaAmbiguousPoint', { line: row.lineNumber, number });
  return namedPoint;
}

function addParcel({ header, vertexRows }: Parcel, points: PointLookup, builder: DrawingBuilder): void {
  const name = header.cells[2] || header.cells[1] || undefined;
  const isClosed = header.cells[3] !== OPEN_LINE_CODE;
  const vertexPoints = vertexRows.flatMap((row) => findVertexPoint(row, points) ?? []);
  const isComplete = vertexPoints.length === vertexRows.length;
  if (
    isClosed &&
    vertexPoints.length > 1 &&
    isSamePosition(vertexPoints[0], vertexPoints[vertexPoints.length - 1])
  ) {
    vertexPoints.pop();
  }
  if (!isComplete || vertexPoints.length < (isClosed ? 3 : 2)) {
    builder.diagnostics.add('tables:simaInvalidParcels', {
      line: header.lineNumber,
      value: abbreviateValue(name ?? ''),
    });
    return;
  }
  const kind = isClosed ? ({ layer: PARCEL_LAYER, role: 'parcel' } as const) : { layer: LINE_LAYER };
  builder.addEntity({
    type: 'polyline',
    ...kind,
    name,
    isClosed,
    vertices: packVertices(vertexPoints),
    vertexPoints,
  });
}

/** `Z01` is not read: some programs write the zone there, and others a datum code. */
export function* readSima(text: string): Task<ReadResult> {
  const builder = new DrawingBuilder();
  const document = yield* scaleProgress(parseSima(text, builder), 0, 0.9);
  const { title, comments, parcels, points } = document;
  checkDeletedColumn(document, builder);
  if (
    builder.entities.length > 0 &&
    builder.entities.every((entity) => entity.type === 'point' && entity.h === 0)
  ) {
    builder.diagnostics.add('tables:simaZeroHeights');
  }
  yield* scaleProgress(
    visitInBatches(parcels, (parcel) => addParcel(parcel, points, builder)),
    0.9,
    1,
  );
  return builder.buildResult({ name: title, isUnitDeclared: true, ...parseFrameLabel(comments.join(' ')) });
}
