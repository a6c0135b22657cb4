import { AppError } from '@/domain/AppError';
import { normalizeHeader } from '@/domain/cad/csv/columnMapping';
import { readPositionCells, SUMMARY_LABEL } from '@/domain/cad/csv/coordinateTable';
import { parseDelimitedTable } from '@/domain/cad/csv/delimitedTable';
import { readColumnUnits } from '@/domain/cad/csv/tableUnits';
import type { RestorationInput } from '@/domain/restoration/solveRestoration';
import { abbreviateValue } from '@/domain/text/abbreviation';

const COLUMN_NAMES = ['name', 'recorded_x', 'recorded_y', 'measured_x', 'measured_y'];
const EMPTY_OR_UNIT = /^([-－—―]|[([]?mm?[)\]]?)?$/;

function toColumnName(cell: string): string {
  return normalizeHeader(cell).replace(/[\s-]*([xy])$/, '_$1');
}

/** Reads `name,recorded_x,recorded_y,measured_x,measured_y` in any column order. No measured value means lost. */
export function readPairTable(text: string): Pick<RestorationInput, 'plan' | 'pairs'> {
  const { rows } = parseDelimitedTable(text);
  const isHeader = (cells: string[]): boolean =>
    COLUMN_NAMES.every((name) => cells.map(toColumnName).includes(name));
  const headerIndex = rows.findIndex(({ cells }) => isHeader(cells));
  if (headerIndex === -1)
    throw new AppError('restoration:missingColumns', { columns: COLUMN_NAMES.join(',') });
  const header = rows[headerIndex].cells.map(toColumnName);
  const [nameColumn, ...coordinateColumns] = COLUMN_NAMES.map((name) => header.indexOf(name));
  const [recordedX, recordedY, measuredX, measuredY] = coordinateColumns;

  const unitsPerMeter = readColumnUnits(
    rows.slice(0, headerIndex),
    rows.slice(headerIndex, headerIndex + 2),
    header.length,
  );

  const input: ReturnType<typeof readPairTable> = { plan: { points: [], rings: [] }, pairs: [] };
  const names = new Set<string>();
  for (const row of rows.slice(headerIndex + 1)) {
    const { cells, lineNumber: line } = row;
    const name = cells[nameColumn];
    const hasNoValues = (columns: number[]): boolean =>
      columns.every((column) => EMPTY_OR_UNIT.test(cells[column] ?? ''));
    if (hasNoValues(coordinateColumns) || SUMMARY_LABEL.test(cells[0]) || isHeader(cells)) continue;
    if (cells.length > header.length)
      throw new AppError('tables:extraCells', { line, value: abbreviateValue(cells.join(',')) });
    if (!name) throw new AppError('restoration:missingName', { line });
    if (names.has(name)) throw new AppError('restoration:duplicateName', { name, line });
    names.add(name);

    const recorded = readPositionCells(row, { x: recordedX, y: recordedY }, unitsPerMeter);
    input.plan.points.push({ name, ...recorded });
    if (hasNoValues([measuredX, measuredY])) continue;
    const measured = readPositionCells(row, { x: measuredX, y: measuredY }, unitsPerMeter);
    input.pairs.push({
      recorded_id: name,
      measured_id: name,
      measured_name: name,
      recorded,
      measured,
      is_included: true,
    });
  }
  return input;
}
