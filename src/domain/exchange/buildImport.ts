import { v4 as createUuid } from 'uuid';
import type { Feature } from '@/types/records/feature';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import type { Diagnostic } from '../cad/drawing';
import { buildChunkInserts } from '../records/chunks';
import { buildInsert } from '../records/recordChanges';
import { scaleProgress, type Task } from '../task';
import { buildPlanGeometry } from './coordinateSetImport';
import { fitName } from './entityRecords';
import type { PointImportRules, PointOutcome } from './importPoints';
import type { ImportDestination, ImportPreview } from './importPreview';
import { packDrawing } from './packedDrawing';
import { buildSectionImport } from './sectionImport';
import { encodeReplacedPoints } from './undoImport';

export interface ImportRequest extends PointImportRules, Pick<ImportPreview, 'drawing' | 'bounds'> {
  fileName: string;
  destination: ImportDestination;
  sectionScope: RecordScope;
  now: number;
  existingFeatures?: readonly Feature[];
  /** The packed drawings that files of the same name have left at the destination. */
  existingDrawings?: readonly Uint8Array[];
}

export interface ImportResult {
  /** Of the import record, or of the background. */
  id: string;
  /** One save. Empty when the destination already has everything. */
  changes: RecordChange[];
  coordinateSetId?: string;
  outcomes: PointOutcome[];
  featureCount: number;
  skippedFeatureCount: number;
  drawingEntityCount: number;
  diagnostics: Diagnostic[];
}

function isStored(bytes: Uint8Array, { existingDrawings = [] }: ImportRequest): boolean {
  return existingDrawings.some(
    (existing) => existing.length === bytes.length && existing.every((byte, index) => byte === bytes[index]),
  );
}

/** The records that store a previewed drawing at its destination. */
export function* buildImport(request: ImportRequest): Task<ImportResult> {
  const { drawing, bounds, destination, sectionScope, now } = request;
  const id = createUuid();
  const name = fitName(request.fileName);
  const importFields = { file_name: name, imported_at: now, chunk_ids: [] };
  const emptyResult = {
    id,
    changes: [],
    outcomes: [],
    featureCount: 0,
    skippedFeatureCount: 0,
    drawingEntityCount: 0,
    diagnostics: [],
  };

  if (destination === 'coordinateSet') {
    const plan = buildInsert('coordinate_sets', sectionScope, {
      name,
      ...buildPlanGeometry(drawing.entities),
      import_id: id,
    });
    return {
      ...emptyResult,
      coordinateSetId: plan.id,
      changes: [plan, buildInsert('imports', sectionScope, importFields, id)],
    };
  }
  if (destination === 'parcelBackground') {
    const siteScope = { ...sectionScope, section_id: null };
    const bytes = yield* packDrawing(drawing);
    if (isStored(bytes, request)) return emptyResult;
    const { chunkIds, changes } = buildChunkInserts(siteScope, id, bytes);
    changes.push(
      buildInsert('backgrounds', siteScope, { name, type: 'parcel', bounds, chunk_ids: chunkIds }, id),
    );
    return { ...emptyResult, changes };
  }

  const sectionTask = buildSectionImport(drawing.entities, { ...request, importId: id });
  const { changes, outcomes, replacedPoints, skippedFeatureCount, remainingEntities, diagnostics } =
    yield* scaleProgress(sectionTask, 0, 0.3);
  const packedBytes =
    remainingEntities.length > 0
      ? yield* scaleProgress(packDrawing({ ...drawing, entities: remainingEntities }), 0.3, 1)
      : new Uint8Array();
  const hasNewDrawing = packedBytes.length > 0 && !isStored(packedBytes, request);
  if (changes.length === 0 && !hasNewDrawing) return { ...emptyResult, outcomes, skippedFeatureCount };
  const drawingChunks = buildChunkInserts(sectionScope, id, hasNewDrawing ? packedBytes : new Uint8Array());
  const undoChunks = buildChunkInserts(sectionScope, id, encodeReplacedPoints(replacedPoints));
  const chunkFields = {
    chunk_ids: [...drawingChunks.chunkIds, ...undoChunks.chunkIds],
    undo_chunk_count: undoChunks.chunkIds.length,
  };
  const record = buildInsert('imports', sectionScope, { ...importFields, ...chunkFields }, id);
  return {
    id,
    changes: changes.concat(drawingChunks.changes, undoChunks.changes, record),
    outcomes,
    featureCount: changes.filter(({ table }) => table === 'features').length,
    skippedFeatureCount,
    drawingEntityCount: hasNewDrawing ? remainingEntities.length : 0,
    diagnostics,
  };
}
