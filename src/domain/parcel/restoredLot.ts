import type { NamedPosition } from '@/types/primitives';
import type { Lot } from '@/types/records/lot';
import type { RestorationJob } from '@/types/records/restorationJob';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';
import { groupByKey } from '../collections';
import { listRingSides } from '../geometry/ring';
import { roundPosition } from '../geometry/vector';
import { buildInsert, buildUpdate, getRecordScope } from '../records/recordChanges';
import type { Outline } from '../restoration/plan';
import { deriveRestoredName, type RestorationIndex } from '../restoration/RestorationIndex';
import { listRestoredOutlines } from '../restoration/solution';
import { toStakeDesign } from '../stakeout/stakeoutList';
import { assertSimpleRing, computeSideLength, type LotSurvey } from './lot';
import { buildCornerFields, buildLotInsert } from './lotChanges';

export interface RestoredOutline {
  /** The latest of its plan. */
  job: RestorationJob;
  outline: Outline;
}

interface RestoredLotRequest extends RestoredOutline {
  index: RestorationIndex;
  canChange: (point: SurveyPoint) => boolean;
  now: number;
}

/** Returns a function that finds the current outline through the same corners of a plan as `corners`. */
export function createOutlineFinder(
  index: RestorationIndex,
): (corners: readonly SurveyPoint[]) => RestoredOutline | undefined {
  const outlines = index.currentJobs.flatMap((job) =>
    listRestoredOutlines(job).map((outline) => ({ job, outline })),
  );
  const pairedCorners = groupByKey(
    index.records.jobs.flatMap(({ coordinate_set_id, control_pairs }) =>
      control_pairs.map(({ measured_id, recorded_id, is_included }) => ({
        measured_id,
        is_included,
        coordinate_set_id,
        name: recorded_id,
      })),
    ),
    ({ measured_id }) => measured_id,
  );
  return (corners) => {
    const restoredCorners = corners.map((point) => index.findPlanCorner(toStakeDesign(point)));
    // A lot of markers alone, one of which no fit includes, was drawn by hand.
    const hasRestoredCorner = restoredCorners.some(Boolean);
    const planCorners = corners.map(
      ({ id }, cornerIndex) =>
        pairedCorners.get(id)?.filter(({ is_included }) => is_included || hasRestoredCorner) ?? [
          restoredCorners[cornerIndex],
        ],
    );
    return outlines.find(
      ({ job, outline: { vertices } }) =>
        vertices.length === corners.length &&
        vertices.every(({ name }, vertexIndex) =>
          planCorners[vertexIndex].some(
            (corner) => corner?.name === name && corner.coordinate_set_id === job.coordinate_set_id,
          ),
        ),
    );
  };
}

/** The side lengths of `outline` in the plan as `job` copied it. */
function listPlanLengths({ job, outline }: RestoredOutline): (number | undefined)[] {
  const positionsByName = new Map([
    ...job.control_pairs.map(({ recorded_id, recorded }) => [recorded_id, recorded] as const),
    ...job.stakeout_points.map(({ name, recorded }) => [name, recorded] as const),
  ]);
  return listRingSides(outline.vertices.map(({ name }) => positionsByName.get(name))).map(
    ([from, to]) => from && to && computeSideLength(from, to),
  );
}

function buildRecordedSides(vertexIds: string[], lengths: (number | undefined)[]): Lot['recorded_sides'] {
  return listRingSides(vertexIds).flatMap(([from_id, to_id], sideIndex) => {
    const length = lengths[sideIndex];
    return length === undefined ? [] : { from_id, to_id, length };
  });
}

/**
 * A surviving marker is its own corner. Each restored corner is one point, which adjoining lots share: it is inserted,
 * or moved when it stems from an earlier fit. A colleague's point cannot move, so another one replaces it.
 */
function buildCornerChanges({ job, outline, index, canChange, now }: RestoredLotRequest): {
  changes: RecordChange[];
  vertexIds: string[];
} {
  assertSimpleRing(outline.vertices);
  const designs = index.listDesigns(job);
  const changes: RecordChange[] = [];

  function resolveVertexId(vertex: NamedPosition): string {
    const pair = job.control_pairs.find(({ recorded_id }) => recorded_id === vertex.name);
    if (pair?.is_included) return pair.measured_id;
    const point = index.findRestoredPoint(job, vertex.name);
    const fields = {
      ...roundPosition(vertex),
      fit_status: job.validation_status,
      plan_corner: { coordinate_set_id: job.coordinate_set_id, name: vertex.name },
    };
    if (point?.fit_status === fields.fit_status && computeSideLength(point, vertex) === 0) return point.id;
    if (point && canChange(point)) {
      changes.push(buildUpdate('points', point, { ...fields, measured_at: now }));
      return point.id;
    }
    const name = point
      ? deriveRestoredName(vertex.name, index.usedNames)
      : designs[job.stakeout_points.findIndex((corner) => corner.name === vertex.name)].name;
    const insert = buildInsert('points', getRecordScope(job), {
      ...buildCornerFields({ ...vertex, name }, now),
      ...fields,
    });
    changes.push(insert);
    return insert.id;
  }

  return { vertexIds: outline.vertices.map(resolveVertexId), changes };
}

/** Makes a lot of a restored outline, with the plan's side lengths as its recorded ones. The lot's insert comes last. */
export function buildRestoredLotChanges(request: RestoredLotRequest, lot: Lot): RecordChange[] {
  const { changes, vertexIds } = buildCornerChanges(request);
  const recorded_sides = buildRecordedSides(vertexIds, listPlanLengths(request));
  return [...changes, buildLotInsert(getRecordScope(request.job), { ...lot, recorded_sides }, vertexIds)];
}

/** Moves a lot onto its current outline; empty when it is there. A recorded length that the user typed is kept. */
export function buildRestoredLotUpdate(
  request: RestoredLotRequest,
  { feature, sides }: LotSurvey,
): RecordChange[] {
  const { changes, vertexIds } = buildCornerChanges(request);
  if (changes.length === 0 && vertexIds.join() === feature.vertex_ids.join()) return [];
  const planLengthsByJob = request.index.records.jobs
    .filter(({ coordinate_set_id }) => coordinate_set_id === request.job.coordinate_set_id)
    .map((job) => listPlanLengths({ ...request, job }));
  const lengths = listPlanLengths(request).map((planLength, sideIndex) => {
    const { recordedLength } = sides[sideIndex];
    const isFromPlan = planLengthsByJob.some((planLengths) => planLengths[sideIndex] === recordedLength);
    return isFromPlan ? planLength : recordedLength;
  });
  const lot = { ...feature.lot, recorded_sides: buildRecordedSides(vertexIds, lengths) };
  return [...changes, buildUpdate('features', feature, { vertex_ids: vertexIds, lot })];
}
