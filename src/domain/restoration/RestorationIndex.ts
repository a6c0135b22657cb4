import type { NamedPosition, PlanePosition } from '@/types/primitives';
import type { CoordinateSet } from '@/types/records/coordinateSet';
import type { RestorationJob } from '@/types/records/restorationJob';
import type { PlanCorner, StakeDesign, SurveyPoint } from '@/types/records/surveyPoint';
import { computeDistance } from '../geometry/plane';
import { getPositionKey, roundPosition } from '../geometry/vector';
import { deriveUnusedName } from '../measurement/pointNames';
import { toStakeDesign } from '../stakeout/stakeoutList';
import { sortByName } from '../text/search';
import { listChangedNames, listCurrentJobs } from './solution';

/** Of one section. */
export interface RestorationRecords {
  jobs: readonly RestorationJob[];
  plans: readonly Pick<CoordinateSet, 'id' | 'points'>[];
  points: readonly SurveyPoint[];
}

/** `changed`: the latest job of its plan, but one of its inputs was edited or deleted since. */
type JobState = 'current' | 'changed' | 'superseded';

const RESTORED_SUFFIX = 'R';
const MAX_SUCCESSOR_DISTANCE_METERS = 1;

/** Whether `candidate` replaces the deleted source of `design`. Names such as B1 are reused elsewhere on a site. */
function isSuccessor(design: StakeDesign, candidate: NamedPosition): boolean {
  return (
    candidate.name === design.name && computeDistance(design, candidate) <= MAX_SUCCESSOR_DISTANCE_METERS
  );
}

function getCornerKey({ coordinate_set_id }: Pick<PlanCorner, 'coordinate_set_id'>, name: string): string {
  return `${coordinate_set_id}/${name}`;
}

/** Relates a section's immutable jobs to its present points and plans: what each corner is named, and where it is now. */
export class RestorationIndex {
  /** The latest job of each plan. */
  readonly currentJobs: RestorationJob[];
  // These cover every point, so they are built on first use: a section without a job saves points without them.
  private allNames?: Set<string>;
  private pointsById?: Map<string | undefined, SurveyPoint>;
  private designPointsByName?: Map<string, SurveyPoint>;

  private readonly changedNamesByJobId: Map<string, string[]>;
  private readonly cornersByPosition = new Map<string, PlanCorner>();
  private readonly restoredPointsByCorner = new Map<string, SurveyPoint>();
  private readonly currentDesignsByCorner = new Map<string, StakeDesign>();

  constructor(readonly records: RestorationRecords) {
    const { jobs, plans } = records;
    this.currentJobs = listCurrentJobs(jobs);
    this.changedNamesByJobId = new Map(
      this.currentJobs.map((job) => {
        const plan = plans.find(({ id }) => id === job.coordinate_set_id);
        return [job.id, listChangedNames(job, plan, this.findPoint)];
      }),
    );
    for (const { coordinate_set_id, stakeout_points } of [...jobs, ...this.currentJobs]) {
      for (const corner of stakeout_points)
        this.cornersByPosition.set(getPositionKey(corner), { coordinate_set_id, name: corner.name });
    }
    this.indexCurrentCorners();
  }

  private indexCurrentCorners(): void {
    // The last entry of a key wins, so a point takes precedence over its copies.
    const restoredPoints = sortByName(this.records.points.filter(({ fit_status }) => fit_status)).reverse();
    const pointsByPosition = new Map(restoredPoints.map((point) => [getPositionKey(point), point]));
    for (const point of restoredPoints) {
      const corner = this.findPlanCorner(toStakeDesign(point));
      if (corner) this.restoredPointsByCorner.set(getCornerKey(corner, corner.name), point);
    }
    const namesByPosition = new Map<string, string>();
    for (const job of this.currentJobs) {
      for (const { recorded_id, measured_id, is_included } of job.control_pairs) {
        const marker = is_included && this.findPoint(measured_id);
        if (marker) this.currentDesignsByCorner.set(getCornerKey(job, recorded_id), toStakeDesign(marker));
      }
      for (const corner of job.stakeout_points) {
        const key = getCornerKey(job, corner.name);
        const positionKey = getPositionKey(corner);
        const point = pointsByPosition.get(positionKey) ?? this.restoredPointsByCorner.get(key);
        const name = point?.name ?? namesByPosition.get(positionKey) ?? this.reserveName(corner.name);
        namesByPosition.set(positionKey, name);
        if (point) this.restoredPointsByCorner.set(key, point);
        this.currentDesignsByCorner.set(key, buildCornerDesign(job, corner, name));
      }
    }
  }

  private reserveName(recordedName: string): string {
    const { usedNames } = this;
    const name = usedNames.has(recordedName) ? deriveRestoredName(recordedName, usedNames) : recordedName;
    usedNames.add(name);
    return name;
  }

  /** Of the points, and of the restored corners that have no point yet. */
  get usedNames(): Set<string> {
    return (this.allNames ??= new Set(this.records.points.map(({ name }) => name)));
  }

  readonly findPoint = (id: string | undefined): SurveyPoint | undefined => {
    this.pointsById ??= new Map(this.records.points.map((point) => [point.id, point]));
    return this.pointsById.get(id);
  };

  /** A deleted point can have a successor, as after a revised import. */
  private findDesignPoint(design: StakeDesign): SurveyPoint | undefined {
    const point = this.findPoint(design.point_id);
    if (point || design.point_id === undefined) return point;
    this.designPointsByName ??= new Map(
      this.records.points
        .filter(({ fix }) => fix === 'manual')
        .map((candidate) => [candidate.name, candidate]),
    );
    const candidate = this.designPointsByName.get(design.name);
    return candidate && isSuccessor(design, candidate) ? candidate : undefined;
  }

  findCurrentJob(planId: string): RestorationJob | undefined {
    return this.currentJobs.find(({ coordinate_set_id }) => coordinate_set_id === planId);
  }

  /** Empty for a superseded job. */
  getChangedNames(jobId: string): string[] {
    return this.changedNamesByJobId.get(jobId) ?? [];
  }

  /** A deleted job counts as superseded. */
  getJobState(jobId: string): JobState {
    if (!this.changedNamesByJobId.has(jobId)) return 'superseded';
    return this.getChangedNames(jobId).length > 0 ? 'changed' : 'current';
  }

  /**
   * In the order of `stakeout_points`. A corner has the name of its point. Without one it has its name in the plan,
   * with the suffix R when that name is in use, as by the marker that the fit excluded.
   */
  readonly listDesigns = (job: RestorationJob): StakeDesign[] =>
    job.stakeout_points.map((corner) => {
      const current = this.currentDesignsByCorner.get(getCornerKey(job, corner.name));
      return buildCornerDesign(job, corner, current?.restoration_job_id ? current.name : corner.name);
    });

  /** The point that a lot made of the corner `recordedName`, from `job` or from an earlier job of its plan. */
  findRestoredPoint(job: RestorationJob, recordedName: string): SurveyPoint | undefined {
    return this.restoredPointsByCorner.get(getCornerKey(job, recordedName));
  }

  /** The corner that `design` restores. A design whose point has no `plan_corner` is identified by its position. */
  findPlanCorner(design: StakeDesign): PlanCorner | undefined {
    const point = this.findPoint(design.point_id);
    // The design of a stake's own point inherits a `fit_status`, but restores no corner.
    if ((point ?? design).fit_status === undefined) return undefined;
    return point?.plan_corner ?? this.cornersByPosition.get(getPositionKey(design));
  }

  /** What `design` has become through edits of its point and later fits. Undefined when its source no longer exists. */
  findCurrentDesign(design: StakeDesign): StakeDesign | undefined {
    const point = this.findDesignPoint(design);
    const pointDesign = point && toStakeDesign(point);
    const corner = this.findPlanCorner(pointDesign ?? design);
    if (corner && this.findCurrentJob(corner.coordinate_set_id)) {
      const current = this.currentDesignsByCorner.get(getCornerKey(corner, corner.name));
      return current && { ...current, h: point?.h };
    }
    if (design.restoration_job_id === undefined) return pointDesign;
    // The job was deleted.
    return [...this.currentDesignsByCorner.values()].find((current) => isSuccessor(design, current));
  }
}

export function deriveRestoredName(recordedName: string, usedNames: ReadonlySet<string>): string {
  return deriveUnusedName(recordedName, RESTORED_SUFFIX, usedNames);
}

/** Rounded to the millimetre, as the sheets print it. */
function buildCornerDesign(job: RestorationJob, position: PlanePosition, name: string): StakeDesign {
  return { name, ...roundPosition(position), restoration_job_id: job.id, fit_status: job.validation_status };
}
