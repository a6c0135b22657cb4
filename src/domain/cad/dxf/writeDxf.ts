import { scaleProgress, type Task } from '../../task';
import { concatenateTasks, formatInBatches } from '../batches';
import { DiagnosticCounter } from '../diagnosticCounter';
import type { Drawing, DrawingEntity, PointEntity, WriteOptions, WriteResult } from '../drawing';
import { formatFrameLabel } from '../frameLabel';
import { formatNumberField } from '../numberFields';
import { formatGroup, formatGroups, formatSection } from './dxfGroups';
import { EntityFormatter } from './entityFormatter';
import { ExportTables } from './exportTables';

/** Writes DXF R12 for CP932, the version and encoding that Japanese CAD programs have in common. */
export function* writeDxf({ layers, entities }: Drawing, options: WriteOptions): Task<WriteResult> {
  const { unit = 'm' } = options;
  const diagnostics = new DiagnosticCounter();
  const tables = new ExportTables(layers, diagnostics);
  const formatter = new EntityFormatter(tables, unit === 'mm' ? 1000 : 1, diagnostics);
  const writtenPoints = new Set<PointEntity>();
  const surfaceTasks: Task<string>[] = [];

  function formatEntity(entity: DrawingEntity): string {
    if (entity.type === 'surface') {
      // One surface can hold most of the drawing, so its faces are batched separately.
      surfaceTasks.push(
        formatInBatches(entity.faces.length / 3, (index) => formatter.formatFace(entity, index)),
      );
      return '';
    }
    if (entity.type === 'point') {
      if (writtenPoints.has(entity)) return '';
      writtenPoints.add(entity);
    }
    const vertexPoints = entity.type === 'polyline' ? entity.vertexPoints : undefined;
    return (vertexPoints?.map(formatEntity).join('') ?? '') + formatter.formatEntity(entity);
  }

  const entityText = yield* scaleProgress(
    formatInBatches(entities.length, (index) => formatEntity(entities[index])),
    0,
    0.7,
  );
  const faceText = yield* scaleProgress(concatenateTasks(surfaceTasks), 0.7, 1);
  const text =
    formatGroups([999, formatFrameLabel(options)], [999, `Unit: ${unit}`]) +
    formatSection('HEADER', formatHeader(formatter.extents)) +
    formatSection('TABLES', tables.formatTables()) +
    formatSection('ENTITIES', entityText + faceText) +
    formatGroup(0, 'EOF');
  return { text, encoding: 'cp932', diagnostics: diagnostics.toDiagnostics() };
}

function formatHeader({ minX, minY, maxX, maxY }: EntityFormatter['extents']): string {
  const version = formatGroups([9, '$ACADVER'], [1, 'AC1009'], [9, '$DWGCODEPAGE'], [3, 'ANSI_932']);
  if (minX > maxX) return version;
  const minCorner = formatGroups([10, formatNumberField(minY)], [20, formatNumberField(minX)]);
  const maxCorner = formatGroups([10, formatNumberField(maxY)], [20, formatNumberField(maxX)]);
  const variables = {
    $EXTMIN: minCorner + formatGroup(30, '0.0'),
    $EXTMAX: maxCorner + formatGroup(30, '0.0'),
    $LIMMIN: minCorner,
    $LIMMAX: maxCorner,
  };
  return Object.entries(variables).reduce(
    (text, [name, value]) => text + formatGroup(9, name) + value,
    version,
  );
}
