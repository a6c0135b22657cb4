import type { NamedPosition } from '@/types/primitives';
import type { Feature } from '@/types/records/feature';
import type { Lot } from '@/types/records/lot';
import type { RestorationJob } from '@/types/records/restorationJob';
import type { FitStatus, StakeDesign, SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { listRingSides } from '../geometry/ring';
import { roundPosition } from '../geometry/vector';
import { buildManualPointFields } from '../measurement/manualPoint';
import { deriveUnusedName, getUnusedPointName } from '../measurement/pointNames';
import { buildInsert, buildUpdate, getRecordScope } from '../records/recordChanges';
import type { Outline } from '../restoration/plan';
import { assertSimpleRing, computeSideLength, type LotSurvey } from './lot';
import type { CutVertex } from './ringCut';

const LOT_LAYER = '筆界';
const FIRST_NEW_CORNER_NAME = 'B1';
const RESTORED_SUFFIX = 'R';

function buildCornerInsert(
  scope: RecordScope,
  corner: NamedPosition,
  fitStatus: FitStatus | undefined,
  now: number,
): RecordChange {
  const fields = buildManualPointFields({ name: corner.name, ...roundPosition(corner) }, 'boundary', now);
  return buildInsert('points', scope, { ...fields, is_computed: true, fit_status: fitStatus });
}

export function buildLotInsert(
  scope: RecordScope,
  lot: Lot,
  vertexIds: string[],
  layer: string = LOT_LAYER,
): RecordChange {
  return buildInsert('features', scope, {
    name: lot.lot_number,
    type: 'polygon',
    vertex_ids: vertexIds,
    layer,
    lot,
  });
}

/** A lot's feature is named after its lot number. */
export function buildLotUpdate(feature: Feature, lot: Lot): RecordChange {
  return buildUpdate('features', feature, { name: lot.lot_number, lot });
}

/** The corners of `outline` in the plan's own coordinates. */
function getRecordedRing(job: RestorationJob, { vertices }: Outline): NamedPosition[] {
  const positionsByName = new Map([
    ...job.control_pairs.map(({ recorded_id, recorded }) => [recorded_id, recorded] as const),
    ...job.stakeout_points.map(({ name, recorded }) => [name, recorded] as const),
  ]);
  return vertices.map(({ name }) => ({ name, ...positionsByName.get(name)! }));
}

interface RestoredLotRequest {
  job: RestorationJob;
  /** One of the job's restored outlines. */
  outline: Outline;
  lot: Lot;
  /** The points of the job's section. */
  points: readonly SurveyPoint[];
  now: number;
}

/**
 * Makes a lot of a restored outline, with the plan's side lengths as its recorded ones. A surviving marker is its
 * own corner; each restored corner becomes a point, which adjoining lots share. The lot's insert comes last.
 */
export function buildRestoredLotChanges({
  job,
  outline,
  lot,
  points,
  now,
}: RestoredLotRequest): RecordChange[] {
  assertSimpleRing(outline.vertices);
  const scope = getRecordScope(job);
  const changes: RecordChange[] = [];
  const vertexIds = outline.vertices.map((corner) => {
    const markerId = job.control_pairs.find(
      (pair) => pair.is_included && pair.recorded_id === corner.name,
    )?.measured_id;
    const existing = points.find(
      (point) =>
        (point.id === markerId || point.fit_status === job.validation_status) &&
        computeSideLength(point, corner) === 0,
    );
    if (existing) return existing.id;
    const isNameInUse = points.some(({ name }) => name === corner.name);
    const name = isNameInUse ? deriveUnusedName(corner.name, RESTORED_SUFFIX, points) : corner.name;
    const insert = buildCornerInsert(scope, { ...corner, name }, job.validation_status, now);
    changes.push(insert);
    return insert.id;
  });
  const recordedRing = getRecordedRing(job, outline);
  const recordedSides = listRingSides([...vertexIds.keys()]).map(([from, to]) => ({
    from_id: vertexIds[from],
    to_id: vertexIds[to],
    length: computeSideLength(recordedRing[from], recordedRing[to]),
  }));
  return [...changes, buildLotInsert(scope, { ...lot, recorded_sides: recordedSides }, vertexIds)];
}

/** A corner without an id is new. */
type PieceCorner = NamedPosition & { id?: string };

export interface NamedSubdivision {
  pieces: PieceCorner[][];
  newCorners: PieceCorner[];
}

/** Replaces the vertices of `pieces` by the lot's `corners`, and names the new ones B1, B2 and so on. */
export function nameSubdivision(
  pieces: CutVertex[][],
  corners: SurveyPoint[],
  points: readonly NamedPosition[],
): NamedSubdivision {
  const usedNames = points.map(({ name }) => name);
  const newCorners = new Map<CutVertex, PieceCorner>();
  function resolveCorner(vertex: CutVertex): PieceCorner {
    if (vertex.sourceIndex !== undefined) return corners[vertex.sourceIndex];
    const corner = newCorners.get(vertex) ?? {
      name: getUnusedPointName(FIRST_NEW_CORNER_NAME, usedNames),
      x: vertex.x,
      y: vertex.y,
    };
    usedNames.push(corner.name);
    newCorners.set(vertex, corner);
    return corner;
  }
  return { pieces: pieces.map((piece) => piece.map(resolveCorner)), newCorners: [...newCorners.values()] };
}

/**
 * Inserts the new corners and one lot per piece, numbered by `lotNumbers`. The undivided lot is kept. `designs`
 * are the new corners for stakeout; they are as well verified as the lot's own.
 */
export function buildSubdivisionChanges(
  { feature, fitStatus }: LotSurvey,
  { pieces, newCorners }: NamedSubdivision,
  lotNumbers: readonly string[],
  now: number,
): { changes: RecordChange[]; designs: StakeDesign[] } {
  const scope = getRecordScope(feature);
  const cornerInserts = newCorners.map((corner) => buildCornerInsert(scope, corner, fitStatus, now));
  const getCornerId = (corner: PieceCorner): string =>
    corner.id ?? cornerInserts[newCorners.indexOf(corner)].id;
  const lotInserts = pieces.map((piece, index) => {
    const lot = {
      lot_number: lotNumbers[index],
      land_category: feature.lot.land_category,
      parent_id: feature.id,
    };
    return buildLotInsert(scope, lot, piece.map(getCornerId), feature.layer);
  });
  return {
    changes: [...cornerInserts, ...lotInserts],
    designs: newCorners.map((corner) => ({
      ...corner,
      point_id: getCornerId(corner),
      fit_status: fitStatus,
    })),
  };
}
