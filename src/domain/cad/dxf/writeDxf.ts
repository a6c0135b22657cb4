import { scaleProgress, type Task } from '../../task';
import { concatenateTasks, formatInBatches } from '../batches';
import { DiagnosticCounter } from '../diagnosticCounter';
import type { Drawing, DrawingEntity, PointEntity, WriteOptions, WriteResult } from '../drawing';
import { formatFrameLabel } from '../frameLabel';
import { formatNumberField } from '../numberFields';
import { formatGroup, formatGroups, formatSection } from './dxfGroups';
import { EntityFormatter } from './entityFormatter';
import { ExportTables } from './exportTables';

const FULL_WINDOW_VIEWPORT = formatGroups(
  [0, 'VPORT'],
  [2, '*ACTIVE'],
  [70, 0],
  [10, 0],
  [20, 0],
  [11, 1],
  [21, 1],
);
const PLAN_VIEW_DIRECTION = formatGroups([16, 0], [26, 0], [36, 1], [17, 0], [27, 0], [37, 0]);
const VIEW_ASPECT_RATIO = 1.5;
const VIEW_MARGIN_FACTOR = 1.2;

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
    formatSection('TABLES', tables.formatTables(formatViewport(formatter.extents))) +
    formatSection('ENTITIES', entityText + faceText) +
    formatGroup(0, 'EOF');
  return { text, encoding: 'cp932', diagnostics: diagnostics.toDiagnostics() };
}

/** Without it, a CAD program opens on the origin, kilometres from the drawing. */
function formatViewport({ minX, minY, maxX, maxY }: EntityFormatter['extents']): string | undefined {
  if (minX > maxX) return undefined;
  const viewHeight = VIEW_MARGIN_FACTOR * Math.max(maxX - minX, (maxY - minY) / VIEW_ASPECT_RATIO, 1);
  const center = formatGroups(
    [12, formatNumberField((minY + maxY) / 2)],
    [22, formatNumberField((minX + maxX) / 2)],
  );
  const size = formatGroups([40, formatNumberField(viewHeight)], [41, VIEW_ASPECT_RATIO]);
  return FULL_WINDOW_VIEWPORT + center + PLAN_VIEW_DIRECTION + size;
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
