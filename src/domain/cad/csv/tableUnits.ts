import { AppError } from '../../AppError';
import { MAX_PLANE_COORDINATE_METERS } from '../../geodesy/planeZones';
import { computeBounds } from '../../geometry/plane';
import { parseDecimal } from '../../text/numbers';
import { computeExtent, isPlanExtent } from '../drawingBounds';
import type { ColumnMapping } from './columnMapping';
import { joinCells, type TableRow } from './delimitedTable';

const UNIT_LABEL = /(?:^|[^a-z])(mm?)(?:[^a-z]|$)/;
const TITLE_UNIT_LABEL = /(?:単位|units?)[\s:=(]*(mm?)(?![a-z\d])/i;
const DECIMAL_POINT = /[.．。]/;

/** Units per metre of each column: by its own label in `labelRows`, else by `titleRows`, else `defaultUnit`. */
export function readColumnUnits(
  titleRows: readonly TableRow[],
  labelRows: readonly TableRow[],
  columnCount: number,
  defaultUnit: 'm' | 'mm' = 'm',
): number[] {
  const tableUnit =
    TITLE_UNIT_LABEL.exec(joinCells(titleRows).normalize('NFKC'))?.[1].toLowerCase() ?? defaultUnit;
  return Array.from({ length: columnCount }, (_, index) => {
    const label = labelRows.map(({ cells }) => cells[index]).join(' ');
    return (UNIT_LABEL.exec(label.normalize('NFKC').toLowerCase())?.[1] ?? tableUnit) === 'mm' ? 1000 : 1;
  });
}

/**
 * The unit of the columns that state none. Only whole numbers can be millimetres: they are if the X column's
 * `statedUnit` is mm, or if no land has such coordinates in metres. Throws AppError if both units are plausible.
 */
export function inferTableUnit(
  dataRows: readonly TableRow[],
  mapping: ColumnMapping,
  statedUnit: 'm' | 'mm' | undefined,
): 'm' | 'mm' {
  const points = dataRows.flatMap(({ cells }) => {
    const [x, y] = [mapping.x, mapping.y].map((index) => parseDecimal(cells[index] ?? ''));
    return x === undefined || y === undefined ? [] : { x, y, cells };
  });
  const hasDecimals = (index: number | undefined): boolean =>
    index !== undefined && points.some(({ cells }) => DECIMAL_POINT.test(cells[index] ?? ''));
  if (statedUnit) return hasDecimals(mapping.h) ? 'm' : statedUnit;
  const bounds = computeBounds(points);
  const extent = bounds ? computeExtent(bounds) : 0;
  const isPlanInMillimeters = extent > 0 && isPlanExtent(extent, 'mm');
  if (!isPlanInMillimeters || hasDecimals(mapping.x) || hasDecimals(mapping.y)) return 'm';
  const isOutsideZones = points.every(({ x, y }) => Math.hypot(x, y) > MAX_PLANE_COORDINATE_METERS);
  if (isOutsideZones && !hasDecimals(mapping.h)) return 'mm';
  throw new AppError('tables:ambiguousUnit', { meterExtent: extent, millimeterExtent: extent / 1000 });
}
