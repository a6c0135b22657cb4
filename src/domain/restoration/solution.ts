import type { NamedPosition, PlanePosition } from '@/types/primitives';
import type { FittedPair, RestorationJob, RestorationSolution } from '@/types/records/restorationJob';
import type { StakeDesign, SurveyPoint } from '@/types/records/surveyPoint';
import { computeCentroid, computeDistance } from '../geometry/plane';
import { listRingSides } from '../geometry/ring';
import { computeVectorLength, type PlaneVector, subtractVectors } from '../geometry/vector';
import { roundToMillimeter, toMillimeters } from '../text/numbers';
import type { Outline, Plan } from './plan';

export function listMovedMarkerNames({ findings }: RestorationSolution): string[] {
  return findings.flatMap(({ code, names }) => (code === 'moved_marker' ? names : []));
}

/** Shift of the included pairs' centroid in metres. tx and ty refer to the origin and say little about the site. */
export function computeCentroidShift({ control_pairs }: RestorationSolution): PlaneVector {
  const included = control_pairs.filter((pair) => pair.is_included);
  return computeCentroid(included.map(({ recorded, measured }) => subtractVectors(measured, recorded)));
}

/** Distances are metres, rounded to millimetres. */
interface DistanceComparison {
  from: FittedPair;
  to: FittedPair;
  recordedDistance: number;
  measuredDistance: number;
  /** Measured minus recorded. */
  differenceMm: number;
}

const MAX_PAIR_COUNT_FOR_ALL_DISTANCES = 8;

/** Compares the distance between every two pairs or, above eight pairs, between consecutive ones. */
export function compareDistances({ control_pairs: pairs }: RestorationSolution): DistanceComparison[] {
  const combinations =
    pairs.length > MAX_PAIR_COUNT_FOR_ALL_DISTANCES
      ? listRingSides(pairs)
      : pairs.flatMap((from, index) => pairs.slice(index + 1).map((to) => [from, to]));
  return combinations.map(([from, to]) => {
    const recordedDistance = roundToMillimeter(computeDistance(from.recorded, to.recorded));
    const measuredDistance = roundToMillimeter(computeDistance(from.measured, to.measured));
    const differenceMm = toMillimeters(measuredDistance - recordedDistance);
    return { from, to, recordedDistance, measuredDistance, differenceMm };
  });
}

/** The plan's outlines on the site: through the included markers as measured, and the restored corners. */
export function listRestoredOutlines(solution: RestorationSolution): Outline[] {
  const markers = solution.control_pairs.map(({ recorded_id, measured }) => ({
    name: recorded_id,
    ...measured,
  }));
  const corners = new Map<string, NamedPosition>(
    [...markers, ...solution.stakeout_points].map(({ name, x, y }) => [name, { name, x, y }]),
  );
  return solution.rings.map(({ name, point_names }) => ({
    name,
    vertices: point_names.flatMap((pointName) => corners.get(pointName) ?? []),
  }));
}

/** The latest job of each coordinate set, which supersedes the earlier ones. */
export function listCurrentJobs(jobs: readonly RestorationJob[]): RestorationJob[] {
  const ascendingJobs = [...jobs].sort((left, right) => left.created_at - right.created_at);
  return [...new Map(ascendingJobs.map((job) => [job.coordinate_set_id, job])).values()];
}

/** The residual in millimetres of each measured point that a current job excludes, by the point's id. */
export function findExcludedMarkers(currentJobs: readonly RestorationJob[]): Map<string, number> {
  return new Map(
    currentJobs
      .flatMap(({ control_pairs }) => control_pairs.filter((pair) => !pair.is_included))
      .map(({ measured_id, residual }) => [measured_id, toMillimeters(computeVectorLength(residual))]),
  );
}

/** Whether `design` is a corner of a job that was superseded or deleted. */
export function isObsoleteDesign(
  { restoration_job_id }: StakeDesign,
  currentJobs: readonly RestorationJob[],
): boolean {
  return restoration_job_id !== undefined && !currentJobs.some(({ id }) => id === restoration_job_id);
}

/**
 * The names of the job's measured and recorded points that were moved or deleted after it was saved. The deletion of
 * an excluded marker or of the whole `plan` invalidates no result.
 */
export function listChangedNames(
  job: RestorationSolution,
  plan: Pick<Plan, 'points'> | undefined,
  findPoint: (id: string) => SurveyPoint | undefined,
): string[] {
  const hasChanged = (saved: PlanePosition, current: PlanePosition | undefined): boolean =>
    current === undefined || toMillimeters(computeDistance(saved, current)) > 0;
  const measuredNames = job.control_pairs.flatMap(({ measured_id, measured_name, measured, is_included }) => {
    const point = findPoint(measured_id);
    return (point || is_included) && hasChanged(measured, point) ? measured_name : [];
  });
  const planPoints = new Map(plan?.points.map((point) => [point.name, point]));
  const recordedNames = [
    ...job.control_pairs.map(({ recorded_id: name, recorded }) => ({ name, recorded })),
    ...job.stakeout_points,
  ].flatMap(({ name, recorded }) => (plan && hasChanged(recorded, planPoints.get(name)) ? name : []));
  return [...new Set([...measuredNames, ...recordedNames])];
}
