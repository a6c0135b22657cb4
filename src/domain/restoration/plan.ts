import Papa from 'papaparse';
import type { NamedPosition } from '@/types/primitives';
import { type CoordinateSetFields, MAX_COORDINATE_SET_SIZE } from '@/types/records/coordinateSet';
import { AppError } from '../AppError';
import { readCoordinateTable } from '../cad/csv/coordinateTable';
import type { Diagnostic } from '../cad/drawing';
import { isSelfIntersecting } from '../geometry/ring';
import { formatMetersForInput } from '../measurement/pointText';
import { assertSimpleRing } from '../parcel/lot';

/** The geometry of a coordinate set. */
export type Plan = Pick<CoordinateSetFields, 'points' | 'rings'>;

export interface Outline {
  name: string;
  vertices: NamedPosition[];
}

/** An outline while the table is being edited, when indexes are not stable. */
export interface OutlineDraft {
  name: string;
  pointNames: string[];
}

export function listPlanOutlines({ points, rings }: Plan): Outline[] {
  return rings.map(({ name, point_indexes }) => ({
    name,
    vertices: point_indexes.flatMap((index) => points[index] ?? []),
  }));
}

/** Reads a typed or pasted table. A repeated row, such as the one that closes a ring, counts once. */
export function parsePlanPoints(text: string): { points: NamedPosition[]; diagnostics: Diagnostic[] } {
  const table = readCoordinateTable(text);
  const pointsByName = new Map<string, NamedPosition>();
  for (const { name, x, y, h, lineNumber } of table.points) {
    const existing = pointsByName.get(name);
    if (existing === undefined) pointsByName.set(name, { name, x, y, ...(h !== undefined && { h }) });
    else if (existing.x !== x || existing.y !== y) {
      throw new AppError('restoration:duplicateName', { name, line: lineNumber });
    }
  }
  if (pointsByName.size > MAX_COORDINATE_SET_SIZE) {
    throw new AppError('restoration:tooManyPoints', { limit: MAX_COORDINATE_SET_SIZE });
  }
  return { points: [...pointsByName.values()], diagnostics: table.diagnostics };
}

/** The text that `parsePlanPoints` reads back as `points`. */
export function formatPlanPoints(points: readonly NamedPosition[]): string {
  const header = ['点名', 'X', 'Y', ...(points.some(({ h }) => h !== undefined) ? ['H'] : [])];
  const rows = points.map(({ name, x, y, h }) => [
    name,
    ...(h === undefined ? [x, y] : [x, y, h]).map(formatMetersForInput),
  ]);
  return Papa.unparse([header, ...rows], { newline: '\n' });
}

/** Throws AppError when an outline names a missing point or intersects itself. */
export function buildPlanRings(
  points: readonly NamedPosition[],
  outlines: readonly OutlineDraft[],
): Plan['rings'] {
  const indexesByName = new Map(points.map(({ name }, index) => [name, index]));
  return outlines.map(({ name, pointNames }) => {
    const indexes = pointNames.map((pointName) => {
      const index = indexesByName.get(pointName);
      if (index === undefined)
        throw new AppError('restoration:unknownOutlinePoint', { outline: name, name: pointName });
      return index;
    });
    assertSimpleRing(indexes.map((index) => points[index]));
    return { name, point_indexes: indexes };
  });
}

/** The outline through all points in table order, as a 求積表 lists them; none when that is no simple ring. */
export function buildTableOrderOutlines(points: readonly NamedPosition[], name: string): OutlineDraft[] {
  if (points.length < 3 || isSelfIntersecting(points)) return [];
  return [{ name, pointNames: points.map((point) => point.name) }];
}

/** Undefined when the plan's only outline follows the table, and so is to follow any edit of it. */
export function listCustomOutlines(plan: Plan): OutlineDraft[] | undefined {
  const tableOrder = [...plan.points.keys()].join();
  if (plan.rings.length === 1 && plan.rings[0].point_indexes.join() === tableOrder) return undefined;
  return listPlanOutlines(plan).map(({ name, vertices }) => ({
    name,
    pointNames: vertices.map((vertex) => vertex.name),
  }));
}
