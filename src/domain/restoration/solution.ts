import type { NamedPosition } from '@/types/primitives';
import type { FittedPair, RestorationJob, RestorationSolution } from '@/types/records/restorationJob';
import type { StakeDesign, SurveyPoint } from '@/types/records/surveyPoint';
import { computeCentroid, computeDistance } from '../geometry/plane';
import { listRingSides } from '../geometry/ring';
import { computeVectorLength, type PlaneVector, subtractVectors } from '../geometry/vector';
import { roundToMillimeter, toMillimeters } from '../text/numbers';
import type { Outline } from './plan';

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

/** The job's restored corners, rounded to the millimetre as the sheets print them. */
export function listJobDesigns(job: RestorationSolution & { id: string }): StakeDesign[] {
  return job.stakeout_points.map(({ name, x, y }) => ({
    name,
    x: roundToMillimeter(x),
    y: roundToMillimeter(y),
    restoration_job_id: job.id,
    fit_status: job.validation_status,
  }));
}

/** The latest job of each coordinate set, which supersedes the earlier ones. */
export function listCurrentJobs(jobs: readonly RestorationJob[]): RestorationJob[] {
  const ascendingJobs = [...jobs].sort((left, right) => left.created_at - right.created_at);
  return [...new Map(ascendingJobs.map((job) => [job.coordinate_set_id, job])).values()];
}

/** The residual in millimetres of each measured point that a current job excludes, by the point's id. */
export function findExcludedMarkers(jobs: readonly RestorationJob[]): Map<string, number> {
  return new Map(
    listCurrentJobs(jobs)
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

/** The pairs whose measured point was moved or deleted after the job was saved. */
export function listOutdatedPairs(
  job: RestorationSolution,
  findPoint: (id: string) => SurveyPoint | undefined,
): FittedPair[] {
  return job.control_pairs.filter(({ measured_id, measured }) => {
    const point = findPoint(measured_id);
    return point === undefined || toMillimeters(computeDistance(point, measured)) > 0;
  });
}
