import type { PlanePosition } from '@/types/primitives';
import { AppError } from '../AppError';
import {
  type AffineTransform,
  transformEntities,
  transformEntity,
  transformPosition,
} from '../cad/affineTransform';
import { BATCH_SIZE } from '../cad/batches';
import type { DrawingEntity, PointEntity, Vertices } from '../cad/drawing';
import { projectToGeographic, projectToPlane } from '../geodesy/planeProjection';
import { MAX_PLANE_COORDINATE_METERS } from '../geodesy/planeZones';
import { scaleProgress, type Task } from '../task';
import type { LengthUnit } from './readSource';

/** How the numbers of a file become site coordinates. */
export interface Placement {
  drawingIndex: number;
  /** Always m for a file that declares its unit, since its reader has converted it. */
  unit: LengthUnit;
  isAxisSwapped: boolean;
  sourceZone?: number;
}

function createUnitTransform({ unit, isAxisSwapped }: Placement): AffineTransform {
  const scale = unit === 'mm' ? 0.001 : 1;
  const fromX = { x: scale, y: 0, h: 0, offset: 0 };
  const fromY = { x: 0, y: scale, h: 0, offset: 0 };
  return {
    x: isAxisSwapped ? fromY : fromX,
    y: isAxisSwapped ? fromX : fromY,
    h: { x: 0, y: 0, h: scale, offset: 0 },
  };
}

type Projector = (position: PlanePosition) => PlanePosition;

function isProjectable({ x, y }: PlanePosition): boolean {
  return Math.hypot(x, y) <= MAX_PLANE_COORDINATE_METERS;
}

/** Undefined when the zones are the same or one is unknown. */
function createProjector(
  sourceZone: number | undefined,
  targetZone: number | undefined,
): Projector | undefined {
  if (sourceZone === undefined || targetZone === undefined || sourceZone === targetZone) return undefined;
  return (position) => {
    if (!isProjectable(position)) throw new AppError('cad:coordinatesOutOfRange');
    return projectToPlane(targetZone, projectToGeographic(sourceZone, position));
  };
}

/** Undefined for a position too remote to be reprojected. */
export function placePosition(
  position: PlanePosition,
  placement: Placement,
  siteZone?: number,
): PlanePosition | undefined {
  const scaled = transformPosition({ x: position.x, y: position.y }, createUnitTransform(placement));
  const project = createProjector(placement.sourceZone, siteZone);
  if (!project) return scaled;
  return isProjectable(scaled) ? project(scaled) : undefined;
}

/** The similarity that `project` amounts to at `origin`. It turns an arc or a text with the grid. */
function linearizeProjector(project: Projector, origin: PlanePosition): AffineTransform {
  const image = project(origin);
  const north = project({ x: origin.x + 1, y: origin.y });
  const cosine = north.x - image.x;
  const sine = north.y - image.y;
  return {
    x: { x: cosine, y: -sine, h: 0, offset: image.x - cosine * origin.x + sine * origin.y },
    y: { x: sine, y: cosine, h: 0, offset: image.y - sine * origin.x - cosine * origin.y },
    h: { x: 0, y: 0, h: 1, offset: 0 },
  };
}

function* projectVertices(vertices: Vertices, project: Projector, progress: number): Task<Vertices> {
  const result = vertices.slice();
  for (let offset = 0; offset < vertices.length; offset += 3) {
    ({ x: result[offset], y: result[offset + 1] } = project({
      x: vertices[offset],
      y: vertices[offset + 1],
    }));
    if ((offset / 3 + 1) % BATCH_SIZE === 0) yield progress;
  }
  return result;
}

function* projectEntities(entities: readonly DrawingEntity[], project: Projector): Task<DrawingEntity[]> {
  const points = new Map<PointEntity, PointEntity>();
  function projectPoint(point: PointEntity): PointEntity {
    if (!points.has(point)) points.set(point, { ...point, ...project(point) });
    return points.get(point)!;
  }

  const result: DrawingEntity[] = [];
  for (const entity of entities) {
    const progress = result.length / entities.length;
    if (entity.type === 'point') {
      result.push(projectPoint(entity));
    } else if (entity.type === 'arc' || entity.type === 'text') {
      result.push(transformEntity(entity, linearizeProjector(project, entity)));
    } else if (entity.type === 'surface') {
      result.push({ ...entity, vertices: yield* projectVertices(entity.vertices, project, progress) });
    } else {
      const holes: Vertices[] | undefined = entity.holes && [];
      for (const hole of entity.holes ?? []) holes?.push(yield* projectVertices(hole, project, progress));
      const vertices = yield* projectVertices(entity.vertices, project, progress);
      result.push({ ...entity, vertices, holes, vertexPoints: entity.vertexPoints?.map(projectPoint) });
    }
    yield progress;
  }
  return result;
}

/** Scales, swaps and reprojects as `placement` says. Every vertex is reprojected by itself. */
export function* placeEntities(
  entities: DrawingEntity[],
  placement: Placement,
  siteZone?: number,
): Task<DrawingEntity[]> {
  const project = createProjector(placement.sourceZone, siteZone);
  let scaled = entities;
  if (placement.unit !== 'm' || placement.isAxisSwapped) {
    const task = transformEntities(entities, createUnitTransform(placement));
    scaled = yield* scaleProgress(task, 0, project ? 0.2 : 1);
  }
  return project ? yield* scaleProgress(projectEntities(scaled, project), 0.2, 1) : scaled;
}
