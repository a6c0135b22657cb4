import { buildUpdate } from '@/domain/records/recordChanges';
import { planCorrection, refreshControl } from '@/domain/tin/heightCorrection';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordEnvelope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import type { TinCorrection } from '@/types/records/tinCorrection';

interface RevisionContext {
  /** As stored, before the revision. */
  points: readonly SurveyPoint[];
  corrections: readonly TinCorrection[];
  canChange: (record: RecordEnvelope) => boolean;
}

/**
 * The updates that store recomputed points. A TIN correction has absorbed any height error of its control points,
 * so it is applied again when one of them is revised; otherwise that error would be removed twice.
 */
export function buildRevisionChanges(
  revisedPoints: readonly SurveyPoint[],
  { points, corrections, canChange }: RevisionContext,
): RecordChange[] {
  const pointsById = new Map([...points, ...revisedPoints].map((point) => [point.id, point]));
  const changedIds = new Set(revisedPoints.map(({ id }) => id));
  const outdatedCorrections = corrections.filter(({ control_points }) =>
    control_points.some(({ point_id }) => changedIds.has(point_id)),
  );
  const changes: RecordChange[] = [];
  for (const correction of outdatedCorrections) {
    const control_points = correction.control_points.map((control) =>
      refreshControl(control, pointsById.get(control.point_id)),
    );
    if (canChange(correction)) changes.push(buildUpdate('tin_corrections', correction, { control_points }));
    const correctedPoints = [...pointsById.values()].filter(
      (point) => point.tin_correction?.correction_id === correction.id && canChange(point),
    );
    for (const { point, patch } of planCorrection(correction.id, control_points, correctedPoints)) {
      if (!patch) continue;
      pointsById.set(point.id, { ...point, ...patch });
      changedIds.add(point.id);
    }
  }
  return [...changes, ...[...changedIds].map((id) => buildUpdate('points', pointsById.get(id)!, {}))];
}
