import { parseDecimal } from '../../text/numbers';
import { type DelimitedTable, isNumberLike, type TableRow } from './delimitedTable';

/** 0-based column indexes. */
export interface ColumnMapping {
  name?: number;
  x: number;
  y: number;
  h?: number;
  note?: number;
}

export type ColumnRole = keyof ColumnMapping;
export const COLUMN_ROLES: readonly ColumnRole[] = ['name', 'x', 'y', 'h', 'note'];

/** Per role, from the most to the least specific. */
const HEADER_PATTERNS: Record<ColumnRole, RegExp[]> = {
  name: [
    /^(.*点名称?|点番名|測点|境界点|筆界点|杭名|名称|名前|(point ?)?name|label)$/,
    /^(点|.*番号?|no\.?|(point ?)?(id|no\.?|number)|point|pt|p|station)$/,
  ],
  x: [
    /^(x|x ?座標値?|座標値? ?x|xn|n|n座標|north|northing|北|北距|北座標)$/,
    /(^|[^a-zδσ])x([^a-z]|$)/,
    /northing$/,
  ],
  y: [
    /^(y|y ?座標値?|座標値? ?y|yn|e|e座標|east|easting|東|東距|東座標)$/,
    /(^|[^a-zδσ])y([^a-z]|$)/,
    /easting$/,
  ],
  h: [
    /^([hz]?標高.?|地盤高.?|elevation|elev\.?|el|ortho\w*\.? height)$/,
    /^([hz]|[hz] ?(座標値?|coord\w*)|座標値? ?[hz]|高さ|height|level)$/,
  ],
  note: [/^(備考|メモ|摘要|notes?|remarks?|comments?)$/, /^(属性|コード|description|desc|code)$/],
};

/** As in `点 名` and `標 高`. */
const JUSTIFYING_SPACE = /\s*([^\0-\x7f])\s*/g;
export const SAMPLE_ROW_COUNT = 200;
/** Mount Fuji is 3,776 m. A larger third number is a coordinate, so the columns are not X, Y, H. */
export const MAX_PLAUSIBLE_HEIGHT_METERS = 4_000;

/** Folds width and case, and removes a unit or remark in brackets. */
export function normalizeHeader(cell: string): string {
  return cell
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([【].*[)\]】]|^#/g, '')
    .replaceAll('_', ' ')
    .replace(JUSTIFYING_SPACE, '$1')
    .trim();
}

function findRoleColumns(row: TableRow, role: ColumnRole): number[] {
  const headers = row.cells.map(normalizeHeader);
  for (const pattern of HEADER_PATTERNS[role]) {
    const indexes = headers.flatMap((header, index) => (pattern.test(header) ? [index] : []));
    if (indexes.length > 0) return indexes;
  }
  return [];
}

/** `lowerCell` can hold only the unit, as `(m)` below 標高. */
function mergeCells(upperCell: string = '', lowerCell: string = ''): string {
  return normalizeHeader(lowerCell) === '' ? upperCell + lowerCell : lowerCell;
}

/**
 * The first row that names both an X and a Y column. In a header of two rows, such as 座標値 above X and Y, a
 * spreadsheet saves each merged cell in the upper row, so that row fills the empty cells.
 */
export function findHeaderRow({ rows }: DelimitedTable): TableRow | undefined {
  const rowIndex = rows.slice(0, SAMPLE_ROW_COUNT).findIndex((row) => {
    if (row.cells.some(isNumberLike)) return false;
    const [x] = findRoleColumns(row, 'x');
    return x !== undefined && findRoleColumns(row, 'y').some((y) => y !== x);
  });
  if (rowIndex === -1) return undefined;
  const { lineNumber, cells } = rows[rowIndex];
  const upperCells = rowIndex > 0 && cells[0] === '' ? rows[rowIndex - 1].cells : [];
  const length = Math.max(cells.length, upperCells.length);
  return {
    lineNumber,
    cells: Array.from({ length }, (_, index) => mergeCells(upperCells[index], cells[index])),
  };
}

function mapByHeader(header: TableRow): ColumnMapping | undefined {
  const [names, xs, ys, heights, notes] = COLUMN_ROLES.map((role) => findRoleColumns(header, role));
  if (xs.length > 1 || ys.length > 1) return undefined;
  // "X (Easting)" is the mathematical convention, which contradicts the surveyor's.
  if (/east|東/i.test(header.cells[xs[0]]) || /north|北/i.test(header.cells[ys[0]])) return undefined;
  const mapping = { x: xs[0], y: ys[0], h: heights[0], note: notes[0] };
  const isFirstColumnFree = !Object.values(mapping).includes(0);
  return { name: names[0] ?? (isFirstColumnFree ? 0 : undefined), ...mapping };
}

type ColumnKind = 'text' | 'serial' | 'integer' | 'decimal';

function classifyColumn(cells: string[]): ColumnKind {
  const numbers = cells.filter(isNumberLike).map((cell) => cell.normalize('NFKC'));
  if (numbers.length === 0 || numbers.length * 2 < cells.length) return 'text';
  if (!numbers.every((cell) => /^\d+$/.test(cell))) return 'decimal';
  const isSerial = numbers.every((cell, index) => Number(cell) === Number(numbers[0]) + index);
  return isSerial && numbers.length > 1 ? 'serial' : 'integer';
}

/** Recognizes `[number] [name] X Y [H] [note]`. */
function mapByContent({ rows }: DelimitedTable): ColumnMapping | undefined {
  const dataRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ cells }) => cells.filter(isNumberLike).length >= 2);
  const columnCount = Math.max(0, ...dataRows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    dataRows.map(({ cells }) => cells[index]).filter(Boolean),
  );
  const kinds = columns.map(classifyColumn);
  const isNumeric = (index: number): boolean => index < kinds.length && kinds[index] !== 'text';
  let x = kinds.findIndex((_, index) => isNumeric(index) && isNumeric(index + 1));
  if (x === -1) return undefined;
  if (x === 0 && kinds[0] !== 'decimal' && isNumeric(2)) {
    // Three columns of whole numbers are as likely X, Y, H as number, X, Y.
    if (kinds[0] === 'integer' && kinds[1] !== 'decimal' && !isNumeric(3)) return undefined;
    x = 1;
  }
  if (x === 1 && kinds[1] !== 'decimal' && kinds[2] === 'decimal' && kinds[3] === 'decimal') {
    // Whole numbers before two decimal columns are either a second identifier or a round X.
    if (kinds[1] !== 'serial' && !isNumeric(4)) return undefined;
    x = 2;
  }
  const h = isNumeric(x + 2) ? x + 2 : undefined;
  const isImplausibleHeight = (cell: string): boolean =>
    Math.abs(parseDecimal(cell) ?? 0) > MAX_PLAUSIBLE_HEIGHT_METERS;
  if (h !== undefined && columns[h].some(isImplausibleHeight)) return undefined;
  const textColumns = kinds.flatMap((kind, index) => (kind === 'text' && columns[index][0] ? [index] : []));
  const name = x === 0 ? textColumns[0] : (textColumns.filter((index) => index < x).pop() ?? x - 1);
  return { name, x, y: x + 1, h, note: textColumns.find((index) => index > x && index !== name) };
}

/** Returns undefined when the columns are ambiguous, so that the user has to choose them. */
export function inferColumnMapping(table: DelimitedTable): ColumnMapping | undefined {
  const header = findHeaderRow(table);
  return header ? mapByHeader(header) : mapByContent(table);
}

/** A column has one role, so the role that had `columnIndex` takes the former column of `role`. */
export function assignColumn(
  mapping: Partial<ColumnMapping>,
  role: ColumnRole,
  columnIndex: number | undefined,
): Partial<ColumnMapping> {
  const displacedRole = COLUMN_ROLES.find(
    (other) => columnIndex !== undefined && mapping[other] === columnIndex,
  );
  return { ...mapping, ...(displacedRole && { [displacedRole]: mapping[role] }), [role]: columnIndex };
}
