import { v4 as createUuid } from 'uuid';
import type { DraftVertex, FeatureDraft, OutlineType } from '@/types/featureDraft';
import { MAX_NAME_LENGTH, type NamedPosition } from '@/types/primitives';
import { MAX_VERTEX_COUNT } from '@/types/records/feature';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { AppError } from '../AppError';
import { isSelfIntersecting } from '../geometry/ring';
import type { DrawingVertex } from '../map/layerContent';
import { buildManualPointFields } from '../measurement/manualPoint';
import { getUnusedPointName } from '../measurement/pointNames';
import { roundHeight } from '../measurement/reduction';
import { buildInsert } from '../records/recordChanges';
import { roundToMillimeter } from '../text/numbers';

const FIRST_VERTEX_NAME = 'V1';

export function getMinimumVertexCount(type: OutlineType): number {
  return type === 'polygon' ? 3 : 2;
}

/** The draft's vertex at a vertex of a drawing, or else a new one with an unused name. */
export function snapToDrawingVertex(
  draft: FeatureDraft,
  source: DrawingVertex,
  pointNames: readonly string[],
): DraftVertex {
  const [x, y] = [source.x, source.y].map(roundToMillimeter);
  const existingVertex = draft.vertices.find(({ newPoint }) => newPoint?.x === x && newPoint.y === y);
  if (existingVertex) return existingVertex;
  const usedNames = [...pointNames, ...draft.vertices.flatMap(({ newPoint }) => newPoint?.name ?? [])];
  const name = getUnusedPointName(
    source.name?.trim().slice(0, MAX_NAME_LENGTH) || FIRST_VERTEX_NAME,
    usedNames,
  );
  return { id: createUuid(), newPoint: { name, x, y, h: roundHeight(source.h) } };
}

/** Why a draft cannot be saved. `points` has undefined for a vertex whose point was deleted. */
export function findDraftError(
  type: OutlineType,
  points: readonly (NamedPosition | undefined)[],
): AppError | undefined {
  const limit = getMinimumVertexCount(type);
  if (points.length < limit) return new AppError('drawing:tooFewVertices', { limit });
  if (points.length > MAX_VERTEX_COUNT)
    return new AppError('drawing:tooManyVertices', { limit: MAX_VERTEX_COUNT });
  if (!points.every((point) => point !== undefined)) return new AppError('drawing:missingPoint');
  return type === 'polygon' && isSelfIntersecting(points)
    ? new AppError('drawing:selfIntersecting')
    : undefined;
}

/** Names are checked again here, because a draft can be days old. */
export function buildNewPointInserts(
  draft: FeatureDraft,
  scope: RecordScope,
  pointNames: readonly string[],
  now: number,
): RecordChange[] {
  const usedNames = [...pointNames];
  const newPointsById = new Map(draft.vertices.map(({ id, newPoint }) => [id, newPoint]));
  return [...newPointsById].flatMap(([id, newPoint]) => {
    if (!newPoint) return [];
    const name = getUnusedPointName(newPoint.name, usedNames);
    usedNames.push(name);
    return buildInsert('points', scope, buildManualPointFields({ ...newPoint, name }, 'measured', now), id);
  });
}
