import type { FeatureFields } from '@/types/records/feature';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { visitInBatches } from '../cad/batches';
import { DiagnosticCounter } from '../cad/diagnosticCounter';
import type { Diagnostic, DrawingEntity, PointEntity, PolylineEntity } from '../cad/drawing';
import { isAtVertex, PositionIndex } from '../cad/PositionIndex';
import { createSerialNamer } from '../cad/serialNames';
import { getVertex } from '../cad/vertices';
import { groupByKey } from '../collections';
import { buildInsert } from '../records/recordChanges';
import { scaleProgress, type Task } from '../task';
import { buildFeatureFields, buildPointFields, isFeatureShape } from './entityRecords';
import {
  decidePointOutcomes,
  listSurveyPoints,
  MAX_SURVEY_POINT_COUNT,
  type PointImportRules,
  type PointOutcome,
  RENAMING_SUFFIX,
} from './importPoints';
import type { ReplacedPoint } from './undoImport';

const MAX_FEATURE_COUNT = 10_000;
/** The name that an import gives to a feature without one. */
const SERIAL_FEATURE_NAME = /^L\d+$/;

interface SectionImportContext extends PointImportRules {
  existingFeatures?: readonly FeatureFields[];
  importId: string;
  sectionScope: RecordScope;
  now: number;
}

interface SectionImport {
  changes: RecordChange[];
  outcomes: PointOutcome[];
  replacedPoints: ReplacedPoint[];
  /** Lines and parcels that the section already has. */
  skippedFeatureCount: number;
  /** What stays in the imported drawing. */
  remainingEntities: DrawingEntity[];
  diagnostics: Diagnostic[];
}

/** The point at each vertex, or undefined unless every vertex has one. */
function findVertexPoints(
  polyline: PolylineEntity,
  index: PositionIndex<PointEntity>,
): PointEntity[] | undefined {
  if (polyline.vertexPoints) return polyline.vertexPoints;
  const points: PointEntity[] = [];
  while (points.length * 3 < polyline.vertices.length) {
    const point = index.find(getVertex(polyline.vertices, points.length));
    if (!point) return undefined;
    points.push(point);
  }
  return points;
}

/** False when the id belongs to an existing point that stays elsewhere: a line through it would have another shape. */
function isAtFilePosition(outcome: PointOutcome | undefined): outcome is PointOutcome {
  if (outcome?.action === 'skipped' || outcome?.action === 'protected')
    return isAtVertex(outcome.existing, outcome.point);
  return outcome !== undefined;
}

/** For features with equal vertices. SIMA has names but no layers, and DXF has layers but no names. */
function isSameFeature(existing: FeatureFields, imported: FeatureFields): boolean {
  const { type, name, layer, lot, pipe_diameter_mm = existing.pipe_diameter_mm } = imported;
  if (
    (type === 'polygon') !== (existing.type === 'polygon') ||
    pipe_diameter_mm !== existing.pipe_diameter_mm
  )
    return false;
  if (lot) return lot.lot_number === (existing.lot?.lot_number ?? existing.name);
  const hasOtherName =
    name !== '' &&
    name.replace(RENAMING_SUFFIX, '') !== existing.name &&
    !SERIAL_FEATURE_NAME.test(existing.name);
  return name === existing.name || (!hasOtherName && layer === (existing.layer || '0'));
}

/** Points become survey points, and the lines and parcels made of those points become features. */
export function* buildSectionImport(
  entities: DrawingEntity[],
  context: SectionImportContext,
): Task<SectionImport> {
  const { importId: import_id, sectionScope: scope, existingFeatures = [], now } = context;
  const featuresByVertices = groupByKey(existingFeatures, ({ vertex_ids }) => vertex_ids.join());
  const featureNames = new Set(existingFeatures.map(({ name }) => name));
  const points = listSurveyPoints(entities);
  const outcomes = yield* scaleProgress(decidePointOutcomes(points, context), 0, 0.3);
  const outcomesByPoint = new Map(outcomes.map((outcome) => [outcome.point, outcome]));
  const pointIndex = new PositionIndex(points);
  const createFeatureName = createSerialNamer('L', (name) => featureNames.has(name));
  const diagnostics = new DiagnosticCounter();
  const lotCornerIds = new Set<string>();
  const result: SectionImport = {
    changes: [],
    outcomes,
    replacedPoints: [],
    skippedFeatureCount: 0,
    remainingEntities: [],
    diagnostics: [],
  };

  function addFeature(polyline: PolylineEntity): boolean {
    const canAdd =
      points.length > 0 && result.changes.length + result.skippedFeatureCount < MAX_FEATURE_COUNT;
    const vertexPoints = canAdd && isFeatureShape(polyline) && findVertexPoints(polyline, pointIndex);
    if (!vertexPoints) return false;
    const vertexOutcomes = vertexPoints.map((point) => outcomesByPoint.get(point));
    if (!vertexOutcomes.every(isAtFilePosition)) {
      diagnostics.add('cad:linesKeptInDrawing');
      return false;
    }
    const fields = buildFeatureFields(
      polyline,
      vertexOutcomes.map(({ id }) => id),
    );
    if (!fields) return false;
    if (polyline.role === 'parcel') fields.vertex_ids.forEach((id) => lotCornerIds.add(id));
    if (featuresByVertices.get(fields.vertex_ids.join())?.some((existing) => isSameFeature(existing, fields)))
      result.skippedFeatureCount += 1;
    else
      result.changes.push(
        buildInsert('features', scope, { ...fields, name: fields.name || createFeatureName(), import_id }),
      );
    return true;
  }

  function addEntity(entity: DrawingEntity): void {
    if (entity.type === 'point' && points.length === 0)
      diagnostics.add('cad:pointsKeptInDrawing', { limit: MAX_SURVEY_POINT_COUNT });
    const isRecord =
      entity.type === 'point' ? points.length > 0 : entity.type === 'polyline' && addFeature(entity);
    if (!isRecord) result.remainingEntities.push(entity);
  }

  function addPoint(outcome: PointOutcome): void {
    const { point, name, id } = outcome;
    const fields = buildPointFields(point, name, lotCornerIds.has(id), now);
    if (outcome.action === 'added' || outcome.action === 'renamed') {
      result.changes.push(buildInsert('points', scope, { ...fields, import_id }, id));
    } else if (outcome.action === 'replaced') {
      // The point keeps its identity, and loses the observation that described its old position.
      const { existing } = outcome;
      const kind = existing.kind === 'staked' ? fields.kind : existing.kind;
      const { marker_type, layer } = existing;
      const replacement = {
        ...fields,
        kind,
        marker_type,
        layer,
        note: fields.note ?? existing.note,
        import_id: existing.import_id,
      };
      result.changes.push({ table: 'points', op: 'update', id, scope, fields: replacement });
      result.replacedPoints.push({
        previous: existing,
        replacement: { x: fields.x, y: fields.y, h: fields.h },
      });
    }
  }

  yield* scaleProgress(visitInBatches(entities, addEntity), 0.3, 0.8);
  yield* scaleProgress(visitInBatches(outcomes, addPoint), 0.8, 1);
  return { ...result, diagnostics: diagnostics.toDiagnostics() };
}
