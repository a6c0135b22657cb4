import type { PlaneBounds } from '@/types/primitives';
import type { Feature } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { AppError } from '../AppError';
import { visitInBatches } from '../cad/batches';
import type { Drawing, DrawingEntity, DrawingLayer, PointEntity } from '../cad/drawing';
import { computeDrawingBounds } from '../cad/drawingBounds';
import { DrawingBuilder } from '../cad/drawingBuilder';
import { packVertices } from '../cad/vertices';
import { createListedLayerGetter } from '../map/surfaceLayers';
import { scaleProgress, type Task } from '../task';
import { sortByName } from '../text/search';
import { buildTinSurface } from '../tin/tinSurface';
import { countEntities, countEntitiesByLayer, type EntityCounts } from './entityCounts';
import { KIND_LAYERS } from './entityRecords';
import { selectEntities } from './selectEntities';

/** The source id of the survey points and features; a stored drawing's is its record id. */
export const SURVEY_SOURCE_ID = 'survey';

interface ExportSources {
  points: readonly SurveyPoint[];
  features: readonly Feature[];
  /** By source id. */
  drawings: ReadonlyMap<string, Drawing>;
}

export interface ExportContent {
  drawing: Drawing;
  /** Undefined when nothing is selected. */
  bounds: PlaneBounds | undefined;
  counts: EntityCounts;
  hasPipes: boolean;
  /** Excluded layers too. */
  layerCountsBySource: Map<string, Map<string, number>>;
}

function convertFeature(feature: Feature, vertexPoints: PointEntity[]): DrawingEntity {
  const { type, name, lot } = feature;
  const layer = feature.layer || '0';
  if (type === 'tin') return { type: 'surface', layer, name, ...buildTinSurface(vertexPoints) };
  const vertices = packVertices(vertexPoints);
  const polyline = {
    type: 'polyline',
    layer,
    name,
    vertices,
    vertexPoints,
    isClosed: type === 'polygon',
  } as const;
  if (type === 'pipe') return { ...polyline, role: 'pipe', pipeDiameterMm: feature.pipe_diameter_mm };
  return lot ? { ...polyline, role: 'parcel', name: lot.lot_number } : polyline;
}

/** Survey points and features as a drawing, each in the natural order of their names. */
function* buildSurveyDrawing(points: readonly SurveyPoint[], features: readonly Feature[]): Task<Drawing> {
  const builder = new DrawingBuilder();
  const pointsById = new Map<string, PointEntity>();
  function addPoint({ id, name, x, y, h, note, layer, kind }: SurveyPoint): void {
    const point: PointEntity = { type: 'point', layer: layer || KIND_LAYERS[kind], name, x, y, h, note };
    pointsById.set(id, point);
    builder.addEntity(point);
  }
  function addFeature(feature: Feature): void {
    const vertexPoints = feature.vertex_ids.flatMap((id) => pointsById.get(id) ?? []);
    if (vertexPoints.length < feature.vertex_ids.length)
      throw new AppError('cad:missingVertex', { name: feature.name });
    builder.addEntity(convertFeature(feature, vertexPoints));
  }
  yield* scaleProgress(visitInBatches(sortByName(points), addPoint), 0, 0.7);
  yield* scaleProgress(visitInBatches(sortByName(features), addFeature), 0.7, 1);
  return builder.buildResult({ isUnitDeclared: true }).drawings[0];
}

/** `excludedLayers` is by source id. A point on an excluded layer is still exported with a line that refers to it. */
export function* buildExportContent(
  { points, features, drawings }: ExportSources,
  excludedLayers: ReadonlyMap<string, ReadonlySet<string>>,
): Task<ExportContent> {
  const survey = yield* scaleProgress(buildSurveyDrawing(points, features), 0, 0.3);
  const layers = new Map<string, DrawingLayer>();
  const layerCountsBySource: ExportContent['layerCountsBySource'] = new Map();
  let entities: DrawingEntity[] = [];
  for (const [sourceId, drawing] of new Map([[SURVEY_SOURCE_ID, survey], ...drawings])) {
    const getListedLayer = createListedLayerGetter(drawing);
    const counting = countEntitiesByLayer(drawing.entities, getListedLayer);
    layerCountsBySource.set(sourceId, yield* scaleProgress(counting, 0.5, 0.5));
    const selection = selectEntities(
      drawing.entities,
      (entity) => !excludedLayers.get(sourceId)?.has(getListedLayer(entity)),
    );
    entities = entities.concat(yield* scaleProgress(selection, 0.5, 0.5));
    for (const layer of drawing.layers)
      if (layers.get(layer.name)?.color === undefined) layers.set(layer.name, layer);
  }
  const usedLayers = yield* scaleProgress(countEntitiesByLayer(entities), 0.7, 0.8);
  return {
    drawing: { layers: [...layers.values()].filter(({ name }) => usedLayers.has(name)), entities },
    bounds: yield* scaleProgress(computeDrawingBounds(entities), 0.8, 0.9),
    counts: yield* scaleProgress(countEntities(entities), 0.9, 1),
    hasPipes: entities.some((entity) => entity.type === 'polyline' && entity.role === 'pipe'),
    layerCountsBySource,
  };
}
