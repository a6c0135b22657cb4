import type { NamedPosition } from '@/types/primitives';
import { type Feature, MAX_VERTEX_COUNT } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { AppError } from '../AppError';
import type { ArcEntity, Drawing, PointEntity, PolylineEntity } from '../cad/drawing';
import { isAtVertex, PositionIndex } from '../cad/PositionIndex';
import { createSerialNamer } from '../cad/serialNames';
import { isEntityClosed, tessellateEntity } from '../cad/tessellation';
import { unpackVertices, type Vertex } from '../cad/vertices';
import { computeBounds } from '../geometry/plane';
import { getSnapVertices } from '../map/drawingVertices';
import { buildInsert } from '../records/recordChanges';
import {
  buildFeatureFields,
  buildPointFields,
  createRenamer,
  fitName,
  toNamedPosition,
} from './entityRecords';

export type CopyableEntity = PointEntity | PolylineEntity | ArcEntity;

interface CopyContext {
  drawing: Drawing;
  sectionScope: RecordScope;
  points: readonly SurveyPoint[];
  features: readonly Feature[];
  now: number;
}

const SEARCH_MARGIN_METERS = 0.001;
const MAX_PREFIX_LENGTH = 20;

/** Indexes only the points that can coincide with one of `vertices`, since a drawing can have millions. */
function indexNearbyPoints<Point extends Vertex>(
  points: readonly Point[],
  vertices: readonly Vertex[],
): PositionIndex<Point> {
  const { min_x, min_y, max_x, max_y } = computeBounds(vertices)!;
  return new PositionIndex(
    points.filter(({ x, y }) => Math.max(min_x - x, x - max_x, min_y - y, y - max_y) <= SEARCH_MARGIN_METERS),
  );
}

function createNameLookup({ entities }: Drawing, vertices: readonly Vertex[]): (vertex: Vertex) => string {
  const points = indexNearbyPoints(
    entities.filter((entity) => entity.type === 'point'),
    vertices,
  );
  return ({ x, y }) => fitName(points.find({ x, y })?.name);
}

/** The vertices of `entity`, starting at `pressedVertex`. One without a named point is named by its ordinal. */
export function listStakeTargets(
  entity: CopyableEntity,
  drawing: Drawing,
  pressedVertex?: Vertex,
): { targets: NamedPosition[]; activeIndex: number } {
  const vertices = unpackVertices(getSnapVertices(entity));
  const findName = createNameLookup(drawing, vertices);
  const ownName = entity.type === 'arc' ? '' : fitName(entity.name);
  const prefix = (ownName || fitName(entity.layer)).slice(0, MAX_PREFIX_LENGTH);
  const targets = vertices.map((vertex, index) =>
    toNamedPosition(
      vertex,
      (entity.type === 'point' ? ownName : findName(vertex)) || `${prefix}#${index + 1}`,
    ),
  );
  return {
    targets,
    activeIndex: Math.max(
      0,
      vertices.findIndex((vertex) => pressedVertex && isAtVertex(vertex, pressedVertex)),
    ),
  };
}

/** A feature has no holes. A lot with holes is copied as plain polygons, since its outline overstates its area. */
function listOutlines(entity: PolylineEntity | ArcEntity): PolylineEntity[] {
  const shape = {
    type: 'polyline',
    layer: entity.layer,
    vertices: tessellateEntity(entity),
    isClosed: isEntityClosed(entity),
  } as const;
  if (entity.type === 'arc') return [shape];
  if (!entity.holes?.length) return [{ ...entity, ...shape }];
  return [{ ...shape, name: entity.name }, ...entity.holes.map((vertices) => ({ ...shape, vertices }))];
}

/**
 * Inserts an entity of a drawing as editable points and features. A vertex at an existing point uses that point, so
 * adjacent lots share their corners. Curves become chords. Throws AppError when the section has it all already.
 */
export function buildEntityCopy(
  entity: CopyableEntity,
  { drawing, sectionScope, points, features, now }: CopyContext,
): RecordChange[] {
  const outlines = entity.type === 'point' ? [] : listOutlines(entity);
  const vertices =
    entity.type === 'point' ? [entity] : outlines.flatMap((outline) => unpackVertices(outline.vertices));
  if (vertices.length > MAX_VERTEX_COUNT)
    throw new AppError('cad:tooManyVertices', { limit: MAX_VERTEX_COUNT });

  const changes: RecordChange[] = [];
  const sectionPoints = indexNearbyPoints<Vertex & { id: string }>(points, vertices);
  const findName = createNameLookup(drawing, vertices);
  const usedNames = new Set(points.map(({ name }) => name));
  const createName = createSerialNamer('P', (name) => usedNames.has(name));
  const allocateName = createRenamer(usedNames);
  const isLot = entity.type === 'polyline' && entity.role === 'parcel';

  function resolvePointId(vertex: Vertex & { name?: string }): string {
    const existing = sectionPoints.find(vertex);
    if (existing) return existing.id;
    const name = allocateName(fitName(vertex.name) || findName(vertex) || createName());
    const fields = buildPointFields({ ...vertex, type: 'point', layer: entity.layer }, name, isLot, now);
    const change = buildInsert('points', sectionScope, fields);
    changes.push(change);
    sectionPoints.add({ ...vertex, id: change.id });
    return change.id;
  }

  if (entity.type === 'point') resolvePointId(entity);
  const featureNames = new Set(features.map(({ name }) => name));
  const createFeatureName = createSerialNamer('L', (name) => featureNames.has(name));
  for (const outline of outlines) {
    const fields = buildFeatureFields(outline, unpackVertices(outline.vertices).map(resolvePointId));
    const isCopy = ({ type, vertex_ids }: Feature): boolean =>
      type === fields?.type &&
      vertex_ids.length === fields.vertex_ids.length &&
      vertex_ids.every((id, index) => id === fields.vertex_ids[index]);
    if (fields && !features.some(isCopy))
      changes.push(
        buildInsert('features', sectionScope, { ...fields, name: fields.name || createFeatureName() }),
      );
  }
  if (changes.length === 0) throw new AppError('cad:alreadyCopied');
  return changes;
}
