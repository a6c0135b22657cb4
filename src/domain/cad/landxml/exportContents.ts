import { scaleProgress, type Task } from '../../task';
import { visitInBatches } from '../batches';
import { DiagnosticCounter } from '../diagnosticCounter';
import type {
  Drawing,
  DrawingEntity,
  PointEntity,
  PolylineEntity,
  SurfaceEntity,
  WriteOptions,
} from '../drawing';
import { createNameAllocator } from '../uniqueNames';
import { convertArcToPolyline, type PointNames } from './formatElements';
import { isNetworkPipe } from './formatPipes';

export type Profile = 'landxml' | 'j-landxml';

/** The entities of a drawing by LandXML collection, and then by layer. */
export interface ExportContents {
  points: Map<string, PointEntity[]>;
  planFeatures: Map<string, PolylineEntity[]>;
  parcels: Map<string, PolylineEntity[]>;
  pipes: Map<string, PolylineEntity[]>;
  surfaces: Map<string, SurfaceEntity[]>;
  pointNames: PointNames;
  diagnostics: DiagnosticCounter;
}

export function* collectContents(
  drawing: Drawing,
  profile: Profile,
  { hasPipeInverts }: WriteOptions,
): Task<ExportContents> {
  const diagnostics = new DiagnosticCounter();
  const contents: ExportContents = {
    points: new Map(),
    planFeatures: new Map(),
    parcels: new Map(),
    pipes: new Map(),
    surfaces: new Map(),
    pointNames: new Map(),
    diagnostics,
  };
  const points = new Set<PointEntity>();

  function addPoint(point: PointEntity): void {
    if (!points.has(point)) addToLayer(contents.points, point);
    points.add(point);
  }

  function addPolyline(polyline: PolylineEntity): void {
    const { layer, role, isClosed, holes = [] } = polyline;
    polyline.vertexPoints?.forEach(addPoint);
    if (profile === 'j-landxml') return diagnostics.add('formats:linesOmitted');
    if (role === 'parcel' && isClosed) {
      addToLayer(contents.parcels, polyline);
    } else if (hasPipeInverts && isNetworkPipe(polyline)) {
      addToLayer(contents.pipes, polyline);
    } else {
      if (hasPipeInverts && role === 'pipe') diagnostics.add('formats:pipesOutsideNetwork');
      addToLayer(contents.planFeatures, polyline);
    }
    for (const vertices of holes) {
      diagnostics.add('formats:holesSeparated');
      addToLayer(contents.planFeatures, { type: 'polyline', layer, vertices, isClosed: true });
    }
  }

  function addEntity(entity: DrawingEntity): void {
    if (entity.type === 'point') addPoint(entity);
    else if (entity.type === 'surface') addToLayer(contents.surfaces, entity);
    else if (entity.type === 'text') diagnostics.add('formats:textsOmitted');
    else addPolyline(entity.type === 'arc' ? convertArcToPolyline(entity) : entity);
  }

  yield* scaleProgress(visitInBatches(drawing.entities, addEntity), 0, 0.5);
  contents.pointNames = yield* scaleProgress(assignPointNames([...points], profile, diagnostics), 0.5, 1);
  return contents;
}

function addToLayer<Entity extends DrawingEntity>(
  entitiesByLayer: Map<string, Entity[]>,
  entity: Entity,
): void {
  const entities = entitiesByLayer.get(entity.layer);
  if (entities) entities.push(entity);
  else entitiesByLayer.set(entity.layer, [entity]);
}

/** Generated names are assigned last, so that none takes the name of another point. */
function* assignPointNames(
  points: PointEntity[],
  profile: Profile,
  diagnostics: DiagnosticCounter,
): Task<PointNames> {
  const pointNames = new Map<PointEntity, string>();
  const originalNames = new Set<string>();
  const allocateName = createNameAllocator();
  const keepName = (point: PointEntity): void => {
    if (!point.name || originalNames.has(point.name)) return;
    originalNames.add(point.name);
    pointNames.set(point, allocateName(point.name));
  };
  const generateName = (point: PointEntity, index: number): void => {
    if (pointNames.has(point)) return;
    if (point.name) diagnostics.add('formats:namesSuffixed', { name: point.name });
    if (point.name || profile === 'j-landxml')
      pointNames.set(point, allocateName(point.name || `P${index + 1}`));
  };
  yield* scaleProgress(visitInBatches(points, keepName), 0, 0.5);
  yield* scaleProgress(visitInBatches(points, generateName), 0.5, 1);
  return pointNames;
}
