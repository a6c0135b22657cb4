import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { OutdatedCheck } from '../parcel/outdatedPoints';
import type { RestorationIndex } from '../restoration/RestorationIndex';
import { findExcludedMarkers } from '../restoration/solution';
import { buildStakeoutEntries, toStakeDesign } from '../stakeout/stakeoutList';
import type { SheetPoint } from './sheet';

/**
 * `points` with what a sheet takes from the rest of their section. A staked corner has the marker type of its stake.
 * A remark gives a corner's other name in its plan, and keeps readers from taking an excluded marker for the corner.
 */
export function annotatePoints(
  points: readonly SurveyPoint[],
  index: RestorationIndex,
  isOutdated: OutdatedCheck,
): SheetPoint[] {
  const entries = buildStakeoutEntries(points.map(toStakeDesign), index.records.points, []);
  const excludedMarkers = findExcludedMarkers(index.currentJobs);
  const pairedNames = new Map(
    index.currentJobs.flatMap((job) => job.control_pairs).map((pair) => [pair.measured_id, pair.recorded_id]),
  );

  function describePoint(point: SurveyPoint): string | undefined {
    const residualMm = excludedMarkers.get(point.id);
    if (residualMm !== undefined) return `復元で除外（差 ${residualMm} mm）`;
    const restoredName = point.fit_status && index.findPlanCorner(toStakeDesign(point))?.name;
    const recordedName = restoredName ?? pairedNames.get(point.id) ?? point.name;
    if (recordedName === point.name) return undefined;
    return `図面の ${recordedName} の${restoredName ? '復元点' : '準拠点'}`;
  }

  return points.map((point, pointIndex) => ({
    ...point,
    marker_type: point.marker_type ?? entries[pointIndex].stake?.marker_type,
    remark: describePoint(point),
    isOutdated: isOutdated({ point_id: point.id }),
  }));
}
