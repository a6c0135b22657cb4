import { heightSchema, MAX_COORDINATE_METERS, MAX_NAME_LENGTH, type NamedPosition } from '@/types/primitives';
import { AppError } from '../../AppError';
import { sampleEvenly } from '../../collections';
import { runTaskSync, type Task } from '../../task';
import { abbreviateValue } from '../../text/abbreviation';
import type { Diagnostic } from '../drawing';
import { type DeclaredFrame, parseFrameLabel } from '../frameLabel';
import {
  type ColumnMapping,
  findHeaderRow,
  inferColumnMapping,
  MAX_PLAUSIBLE_HEIGHT_METERS,
  SAMPLE_ROW_COUNT,
} from './columnMapping';
import {
  type DelimitedTable,
  isNumberLike,
  joinCells,
  parseDelimitedTable,
  readNumberCell,
  type TableRow,
} from './delimitedTable';
import { inferTableUnit, readColumnUnits } from './tableUnits';

interface CoordinateRow extends NamedPosition {
  note?: string;
  lineNumber: number;
}

interface CoordinateTable extends DeclaredFrame {
  /** At least one, in metres. A row without a name is named `P` and its ordinal. Names can repeat. */
  points: CoordinateRow[];
  /** Names the rows below the first point that were not read, such as totals. */
  diagnostics: Diagnostic[];
  /** Present when the header, the title or the values show millimetres for every coordinate column. */
  unitHint?: 'mm';
}

const ROWS_PER_STEP = 200;
/** The closing rows of a spreadsheet or of an area calculation sheet (求積表). */
export const SUMMARY_LABEL =
  /^(合\s*計|小\s*計|総\s*計|計|平\s*均|倍\s*面\s*積|面\s*積|地\s*積|(grand |sub)?totals?|sum|average):?$/i;
/** Starts a title row whose other cells are numbers, such as 測量日,2026,10,1. */
const TITLE_LABEL = /(日|日付|年度|座標系|系番号|縮尺|点数|\b(date|zone|scale))[:：]?$/i;
const GEOGRAPHIC_HEADER = /^(緯度|経度|lat|lon|lng|latitude|longitude)($|[\s(（])/i;
/** A dash, or a no-data value such as -999.999 or -9999. */
const UNKNOWN_HEIGHT = /^(?:[-−－—―ー]+|-9{3,}(?:\.9*0*)?)$/;

function readCoordinate(row: TableRow, columnIndex: number, unitsPerMeter: number): number {
  const value = readNumberCell(row, columnIndex);
  const position = { line: row.lineNumber, column: columnIndex + 1 };
  if (value === undefined) throw new AppError('tables:missingCoordinate', position);
  if (Math.abs(value / unitsPerMeter) > MAX_COORDINATE_METERS) {
    throw new AppError('tables:outOfRange', { ...position, value });
  }
  return value / unitsPerMeter;
}

/** Reads the X, Y and optional height cells of `row`. `unitsPerMeter` is indexed by column; the default is 1. */
export function readPositionCells(
  row: TableRow,
  mapping: ColumnMapping,
  unitsPerMeter: readonly number[] = [],
): Omit<NamedPosition, 'name'> {
  const x = readCoordinate(row, mapping.x, unitsPerMeter[mapping.x] ?? 1);
  const y = readCoordinate(row, mapping.y, unitsPerMeter[mapping.y] ?? 1);
  const heightCell = mapping.h === undefined ? undefined : row.cells[mapping.h];
  if (mapping.h === undefined || !heightCell || UNKNOWN_HEIGHT.test(heightCell)) return { x, y };
  const h = readCoordinate(row, mapping.h, unitsPerMeter[mapping.h] ?? 1);
  if (Math.abs(h) > MAX_PLAUSIBLE_HEIGHT_METERS && !heightSchema.safeParse(h).success) {
    throw new AppError('tables:outOfRange', { line: row.lineNumber, column: mapping.h + 1, value: h });
  }
  return { x, y, h };
}

/** Removes the apostrophe that keeps a spreadsheet from evaluating the cell. */
function readTextCell(row: TableRow, columnIndex: number | undefined): string {
  const cell = columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
  return cell.startsWith("'") ? cell.replace(/^'(?='*[=+\-@])/, '') : cell;
}

function readPointRow(
  row: TableRow,
  mapping: ColumnMapping,
  unitsPerMeter: readonly number[],
  ordinal: number,
): CoordinateRow {
  const { lineNumber } = row;
  const name = readTextCell(row, mapping.name) || `P${ordinal}`;
  if (name.length > MAX_NAME_LENGTH) {
    const value = abbreviateValue(name);
    throw new AppError('tables:nameTooLong', { line: lineNumber, value, limit: MAX_NAME_LENGTH });
  }
  const note = readTextCell(row, mapping.note);
  const { x, y, h } = readPositionCells(row, mapping, unitsPerMeter);
  const point: CoordinateRow = h === undefined ? { name, x, y, lineNumber } : { name, x, y, h, lineNumber };
  if (note) point.note = note;
  return point;
}

function requireInferredMapping(table: DelimitedTable, header: TableRow | undefined): ColumnMapping {
  const firstDataRow = table.rows.find(({ cells }) => cells.filter(isNumberLike).length >= 2);
  const titleRows = table.rows.slice(0, firstDataRow ? table.rows.indexOf(firstDataRow) : 0);
  const geographicRow = titleRows.find(({ cells }) => cells.some((cell) => GEOGRAPHIC_HEADER.test(cell)));
  if (geographicRow && !header) throw new AppError('tables:geographic', { line: geographicRow.lineNumber });
  const mapping = inferColumnMapping(table);
  if (mapping) return mapping;
  const row = header ?? firstDataRow ?? table.rows.find(({ cells }) => cells.some(isNumberLike));
  if (!row) throw new AppError('tables:noCoordinates');
  const value = abbreviateValue(row.cells.join(', '));
  throw new AppError('tables:ambiguousColumns', { line: row.lineNumber, value });
}

/** `unit` applies to the columns for which neither the header nor the title states one. Default: inferred. */
export function* readCoordinateRows(
  table: DelimitedTable,
  chosenMapping?: ColumnMapping,
  unit?: 'm' | 'mm',
): Task<CoordinateTable> {
  const { rows } = table;
  const header = findHeaderRow(table);
  const mapping = chosenMapping ?? requireInferredMapping(table, header);
  const headerIndex = header ? rows.findIndex(({ lineNumber }) => lineNumber === header.lineNumber) : -1;
  // Below a header, a row of units is the only row that is not data; without one, any title can come first.
  const isDataCell = header ? (cell = '') => /\d/.test(cell.normalize('NFKC')) : isNumberLike;
  const firstDataIndex = rows.findIndex(
    ({ cells }, index) =>
      index > headerIndex &&
      (header || !TITLE_LABEL.test(cells[0])) &&
      (isDataCell(cells[mapping.x]) || isDataCell(cells[mapping.y])),
  );
  if (firstDataIndex === -1) throw new AppError('tables:noCoordinates');
  const titleRows = rows.slice(0, firstDataIndex);
  const labelRows = header ? titleRows.slice(headerIndex, headerIndex + 2) : [];
  const readUnits = (defaultUnit: 'm' | 'mm'): number[] =>
    readColumnUnits(titleRows, labelRows, table.columnCount, defaultUnit);
  const readXUnit = (defaultUnit: 'm' | 'mm'): 'm' | 'mm' =>
    readUnits(defaultUnit)[mapping.x] > 1 ? 'mm' : 'm';
  const statedUnit = readXUnit('m') === readXUnit('mm') ? readXUnit('m') : undefined;
  const isSummaryRow = (row: TableRow): boolean =>
    SUMMARY_LABEL.test(row.cells[0]) ||
    (mapping.name !== 0 && SUMMARY_LABEL.test(readTextCell(row, mapping.name)));
  const sampleRows = sampleEvenly(rows.slice(firstDataIndex), SAMPLE_ROW_COUNT).filter(
    (row) => !isSummaryRow(row),
  );
  const inferredUnit = unit ? 'm' : inferTableUnit(sampleRows, mapping, statedUnit);
  const unitsPerMeter = readUnits(unit ?? inferredUnit);

  const points: CoordinateRow[] = [];
  const skippedRows = titleRows.slice(headerIndex + 1);
  for (let index = firstDataIndex; index < rows.length; index += 1) {
    const row = rows[index];
    const { cells } = row;
    if (index % ROWS_PER_STEP === 0) yield index / rows.length;
    const hasNoCoordinates = !cells[mapping.x] && !cells[mapping.y];
    if (hasNoCoordinates || isSummaryRow(row)) {
      skippedRows.push(row);
    } else if (cells[mapping.x] !== header?.cells[mapping.x]) {
      // An unquoted thousands separator or decimal comma splits a number and shifts every later cell.
      if (header && !chosenMapping && cells.length > header.cells.length) {
        const value = abbreviateValue(cells.join(','));
        throw new AppError('tables:extraCells', { line: row.lineNumber, value });
      }
      points.push(readPointRow(row, mapping, unitsPerMeter, points.length + 1));
    }
  }
  if (points.length === 0) throw new AppError('tables:noCoordinates');

  const diagnostics = skippedRows.slice(0, 1).map<Diagnostic>(({ lineNumber, cells }) => ({
    code: 'tables:skippedRows',
    parameters: {
      total: skippedRows.length,
      line: lineNumber,
      value: abbreviateValue(cells.join(' ')),
    },
  }));
  const tableUnits = readUnits(inferredUnit);
  const isInMillimeters = [mapping.x, mapping.y, mapping.h ?? mapping.x].every(
    (index) => tableUnits[index] > 1,
  );
  return {
    points,
    diagnostics,
    ...(isInMillimeters && { unitHint: 'mm' }),
    ...parseFrameLabel(joinCells(titleRows)),
  };
}

/** Reads a typed, pasted or saved coordinate list. Throws AppError naming the line and value of anything ambiguous. */
export function readCoordinateTable(text: string, mapping?: ColumnMapping): CoordinateTable {
  return runTaskSync(readCoordinateRows(parseDelimitedTable(text), mapping));
}
