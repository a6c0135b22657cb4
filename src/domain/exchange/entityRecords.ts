import {
  heightSchema,
  layerNameSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type NamedPosition,
} from '@/types/primitives';
import { type FeatureFields, featureTable, MAX_VERTEX_COUNT } from '@/types/records/feature';
import type { PointKind, SurveyPointFields } from '@/types/records/surveyPoint';
import { AppError } from '../AppError';
import type { PointEntity, PolylineEntity } from '../cad/drawing';
import { createNameAllocator } from '../cad/uniqueNames';
import type { Vertex } from '../cad/vertices';
import { buildManualPointFields } from '../measurement/manualPoint';
import { roundToMicrometer } from '../text/numbers';

/** The export layer of a point that has none. An import reads the kind back from it. */
export const KIND_LAYERS: Record<PointKind, string> = {
  control: '基準点',
  boundary: '境界点',
  measured: '測点',
  staked: '杭打ち点',
};

export function fitName(name: string | undefined): string {
  return (name ?? '').trim().slice(0, MAX_NAME_LENGTH).trim();
}

/** Returns a function that makes a name unique by a suffix, such as K1_2, and never returns one of `usedNames`. */
export function createRenamer(usedNames: Iterable<string>): (name: string) => string {
  const allocateName = createNameAllocator(
    (name, suffix) => name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix,
  );
  for (const name of new Set(usedNames)) allocateName(name);
  return allocateName;
}

/** Rounding removes the binary noise of a unit conversion. */
export function toNamedPosition({ x, y, h }: Vertex, name: string): NamedPosition {
  if (!heightSchema.safeParse(h ?? 0).success) throw new AppError('cad:coordinatesOutOfRange');
  return {
    name,
    x: roundToMicrometer(x),
    y: roundToMicrometer(y),
    ...(h !== undefined && { h: roundToMicrometer(h) }),
  };
}

function inferPointKind(layer: string, isLotCorner: boolean): PointKind {
  if (/基準点|水準点|control/i.test(layer)) return 'control';
  return isLotCorner || /境界|筆界|boundary/i.test(layer) ? 'boundary' : 'measured';
}

export function buildPointFields(
  point: PointEntity,
  name: string,
  isLotCorner: boolean,
  now: number,
): SurveyPointFields {
  return {
    ...buildManualPointFields(toNamedPosition(point, name), inferPointKind(point.layer, isLotCorner), now),
    layer: point.layer.slice(0, layerNameSchema.maxLength!),
    note: point.note?.slice(0, MAX_NOTE_LENGTH),
  };
}

/** Whether a feature can hold `polyline` without changing its shape. */
export function isFeatureShape({ vertices, bulges, holes }: PolylineEntity): boolean {
  const vertexCount = vertices.length / 3;
  return vertexCount >= 2 && vertexCount <= MAX_VERTEX_COUNT && !bulges?.some(Boolean) && !holes?.length;
}

/** Undefined when fewer than two of `vertexIds` differ. The name is empty when `polyline` has none. */
export function buildFeatureFields(polyline: PolylineEntity, vertexIds: string[]): FeatureFields | undefined {
  const { role, pipeDiameterMm, layer } = polyline;
  const ids = vertexIds.filter((id, index) => id !== vertexIds[index - 1]);
  const repeatsFirstVertex = ids.length > 3 && ids[0] === ids[ids.length - 1] && role !== 'pipe';
  if (repeatsFirstVertex) ids.pop();
  if (ids.length < 2) return undefined;
  const name = fitName(polyline.name);
  const fields = {
    name,
    vertex_ids: ids,
    layer: layer.slice(0, layerNameSchema.maxLength!),
  };
  if ((polyline.isClosed || repeatsFirstVertex) && new Set(ids).size > 2) {
    return { ...fields, type: 'polygon', lot: role === 'parcel' && name ? { lot_number: name } : undefined };
  }
  if (role !== 'pipe') return { ...fields, type: 'line' };
  const diameter = featureTable.fields.shape.pipe_diameter_mm.safeParse(Math.round(pipeDiameterMm ?? 0));
  return { ...fields, type: 'pipe', pipe_diameter_mm: diameter.data };
}
