import { scaleProgress, type Task } from '../../task';
import { formatMeters, toMillimeters } from '../../text/numbers';
import { formatSpreadsheetCsv, toTextCell } from '../../text/spreadsheet';
import { BATCH_SIZE, visitInBatches } from '../batches';
import { DiagnosticCounter } from '../diagnosticCounter';
import type { Drawing, PointEntity, ReadResult, WriteOptions, WriteResult } from '../drawing';
import { DrawingBuilder } from '../drawingBuilder';
import { formatFrameLabel } from '../frameLabel';
import type { ColumnMapping } from './columnMapping';
import { readCoordinateRows } from './coordinateTable';
import type { DelimitedTable } from './delimitedTable';

/** The layer of points from a format that has no layers. */
export const POINT_LAYER = '測点';

const HEADERS = {
  m: ['点名', 'X', 'Y', 'H', '備考'],
  mm: ['点名', 'X(mm)', 'Y(mm)', 'H(mm)', '備考'],
};

export function* readCsvDrawing(
  table: DelimitedTable,
  mapping?: ColumnMapping,
  unit?: 'm' | 'mm',
): Task<ReadResult> {
  const { points, diagnostics, ...frame } = yield* scaleProgress(
    readCoordinateRows(table, mapping, unit),
    0,
    0.9,
  );
  const builder = new DrawingBuilder();
  const addPoints = visitInBatches(points, ({ name, x, y, h, note }) =>
    builder.addEntity({ type: 'point', layer: POINT_LAYER, name, x, y, h, note }),
  );
  yield* scaleProgress(addPoints, 0.9, 1);
  return { ...builder.buildResult({ isUnitDeclared: true, ...frame }), diagnostics };
}

/** The reader removes one apostrophe before a formula character, so text that starts that way gets another. */
function formatText(text: string): string {
  return toTextCell(text.replace(/^'+[=+\-@]/, "'$&"));
}

function formatRow({ name = '', x, y, h, note = '' }: PointEntity, unit: 'm' | 'mm'): string[] {
  const formatLength = (meters: number): string =>
    unit === 'mm' ? String(toMillimeters(meters)) : formatMeters(meters);
  return [
    formatText(name),
    formatLength(x),
    formatLength(y),
    h === undefined ? '' : formatLength(h),
    formatText(note),
  ];
}

/** Other programs expect the header first, so only a local frame gets a title row. */
export function* writeCsv(drawing: Drawing, options: WriteOptions): Task<WriteResult> {
  const losses = new DiagnosticCounter();
  const { unit = 'm' } = options;
  const header = HEADERS[unit];
  let text = formatSpreadsheetCsv(options.isLocalFrame ? [[formatFrameLabel(options)], header] : [header]);
  for (let start = 0; start < drawing.entities.length; start += BATCH_SIZE) {
    const rows: string[][] = [];
    for (const entity of drawing.entities.slice(start, start + BATCH_SIZE)) {
      if (entity.type === 'point') rows.push(formatRow(entity, unit));
      else losses.add('tables:csvPointsOnly');
    }
    // Only the first part keeps its byte order mark.
    if (rows.length > 0) text += formatSpreadsheetCsv(rows).slice(1);
    yield start / drawing.entities.length;
  }
  return { text, encoding: 'utf-8', diagnostics: losses.toDiagnostics() };
}
