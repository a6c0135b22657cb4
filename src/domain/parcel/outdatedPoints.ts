import type { Feature } from '@/types/records/feature';
import type { StakeDesign, SurveyPoint } from '@/types/records/surveyPoint';
import { groupByKey } from '../collections';
import { listRingSides } from '../geometry/ring';
import { getPositionKey } from '../geometry/vector';
import type { RestorationIndex } from '../restoration/RestorationIndex';
import { toStakeDesign } from '../stakeout/stakeoutList';
import { isLotFeature } from './lot';
import { isInteriorCorner } from './subdivision';

function hasDesignChanged(saved: StakeDesign, current: StakeDesign): boolean {
  return getPositionKey(current) !== getPositionKey(saved) || current.fit_status !== saved.fit_status;
}

function isOutdatedRestoredPoint(point: SurveyPoint, index: RestorationIndex): boolean {
  const design = toStakeDesign(point);
  const corner = index.findPlanCorner(design);
  const job = corner && index.findCurrentJob(corner.coordinate_set_id);
  if (!job) return false;
  const current = index.findCurrentDesign(design);
  return !current || index.getJobState(job.id) === 'changed' || hasDesignChanged(design, current);
}

/** Whether the corner ends a dividing line. A corner that only bends one has two neighbours. */
function isJunction(cornerId: string, pieces: readonly Feature[]): boolean {
  const sides = pieces.flatMap(({ vertex_ids }) => listRingSides(vertex_ids));
  return new Set(sides.filter((side) => side.includes(cornerId)).flat()).size > 3;
}

/**
 * The ids of the computed points that no longer follow from their source: restored corners that differ from the
 * latest fit of their plan, the new corners of a subdivision whose lot is outdated or has moved away from them, and
 * constructed points with a source that is outdated or has changed.
 */
function findOutdatedPointIds(
  index: RestorationIndex,
  features: readonly Feature[],
): Set<string | undefined> {
  const outdatedIds = new Set<string | undefined>(
    index.records.points
      .filter((point) => point.fit_status && isOutdatedRestoredPoint(point, index))
      .map(({ id }) => id),
  );
  const lots = features.filter(isLotFeature);
  const piecesByParentId = groupByKey(lots, ({ lot }) => lot.parent_id);
  const findPoints = (ids: string[]): SurveyPoint[] => ids.flatMap((id) => index.findPoint(id) ?? []);

  // In order of creation, so that each point follows its sources.
  const constructedPoints = index.records.points
    .filter(({ source_points }) => source_points)
    .sort((left, right) => left.measured_at - right.measured_at);

  function isOutdatedSource(source: StakeDesign): boolean {
    const current = index.findCurrentDesign(source) ?? source;
    return outdatedIds.has(source.point_id) || hasDesignChanged(source, current);
  }

  function inspectConstruction({ id, source_points }: SurveyPoint): void {
    if (source_points?.some(isOutdatedSource)) outdatedIds.add(id);
  }

  function inspectSubdivision({ id, vertex_ids }: Feature): void {
    const pieces = piecesByParentId.get(id) ?? [];
    const ring = findPoints(vertex_ids);
    const newCorners = findPoints(pieces.flatMap((piece) => piece.vertex_ids)).filter(
      (corner) => corner.is_computed && !ring.includes(corner),
    );
    const isOutdated =
      vertex_ids.some((vertexId) => outdatedIds.has(vertexId)) ||
      newCorners.some((corner) => isJunction(corner.id, pieces) && isInteriorCorner(corner, ring));
    if (isOutdated) for (const corner of newCorners) outdatedIds.add(corner.id);
    pieces.forEach(inspectSubdivision);
  }

  const lotIds = new Set<string | undefined>(lots.map(({ id }) => id));
  // A constructed point can be a corner of an undivided lot, or stem from a new corner of its pieces.
  constructedPoints.forEach(inspectConstruction);
  lots.filter(({ lot }) => !lotIds.has(lot.parent_id)).forEach(inspectSubdivision);
  constructedPoints.forEach(inspectConstruction);
  return outdatedIds;
}

export type OutdatedCheck = (design: Pick<StakeDesign, 'point_id' | 'restoration_job_id'>) => boolean;

/** The corners of a job are outdated when one of its inputs has changed, or another job may have superseded it. */
export function createOutdatedCheck(index: RestorationIndex, features: readonly Feature[]): OutdatedCheck {
  const pointIds = findOutdatedPointIds(index, features);
  return ({ point_id, restoration_job_id }) =>
    restoration_job_id
      ? index.currentJobs.length > 0 && index.getJobState(restoration_job_id) !== 'current'
      : pointIds.has(point_id);
}
