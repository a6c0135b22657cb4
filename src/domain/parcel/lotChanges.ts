import type { NamedPosition } from '@/types/primitives';
import type { Feature } from '@/types/records/feature';
import type { Lot } from '@/types/records/lot';
import type { StakeDesign, SurveyPoint, SurveyPointFields } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { roundPosition } from '../geometry/vector';
import { buildManualPointFields } from '../measurement/manualPoint';
import { getUnusedPointName } from '../measurement/pointNames';
import { buildInsert, buildUpdate, getRecordScope } from '../records/recordChanges';
import type { SectionRecords } from '../stakeout/sectionStakeoutList';
import type { LotSurvey } from './lot';
import type { CutVertex } from './ringCut';

const LOT_LAYER = '筆界';
const FIRST_NEW_CORNER_NAME = 'B1';

export function buildCornerFields(corner: NamedPosition, now: number): SurveyPointFields {
  const fields = buildManualPointFields({ name: corner.name, ...roundPosition(corner) }, 'boundary', now);
  return { ...fields, is_computed: true };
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
  existingNames: Iterable<string>,
): NamedSubdivision {
  const usedNames = [...existingNames];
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
  const cornerInserts = newCorners.map((corner) =>
    buildInsert('points', scope, { ...buildCornerFields(corner, now), fit_status: fitStatus }),
  );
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

/**
 * The corners that a subdivision added, that have no note, and that no record but this piece refers to. Without the
 * piece they mark no boundary, and would be listed beside the corners of the next subdivision.
 */
export function listPieceOnlyCorners(
  { feature, corners }: LotSurvey,
  { index: { records }, features, photos }: SectionRecords,
): SurveyPoint[] {
  if (!features.some(({ id }) => id === feature.lot.parent_id)) return [];
  const designs = records.points.flatMap(({ design, source_points }) => design ?? source_points ?? []);
  const referencedIds = new Set([
    ...features.flatMap(({ id, vertex_ids }) => (id === feature.id ? [] : vertex_ids)),
    ...[...designs, ...photos].map(({ point_id }) => point_id),
    ...records.jobs.flatMap(({ control_pairs }) => control_pairs.map(({ measured_id }) => measured_id)),
  ]);
  return corners.filter(({ id, is_computed, note }) => is_computed && !note && !referencedIds.has(id));
}
