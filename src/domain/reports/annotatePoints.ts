import type { RestorationJob } from '@/types/records/restorationJob';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { findExcludedMarkers } from '../restoration/solution';
import { buildStakeoutEntries, toStakeDesign } from '../stakeout/stakeoutList';

/**
 * `points` with what a sheet takes from the rest of their section: a staked corner has the marker type of its
 * stake, and a marker that a restoration excluded has a note, so that no reader takes it for the corner.
 */
export function annotatePoints(
  points: readonly SurveyPoint[],
  section: { points: readonly SurveyPoint[]; jobs: readonly RestorationJob[] },
): SurveyPoint[] {
  const entries = buildStakeoutEntries(points.map(toStakeDesign), section.points, []);
  const excludedMarkers = findExcludedMarkers(section.jobs);
  return points.map((point, index) => {
    const residualMm = excludedMarkers.get(point.id);
    const notes = [residualMm !== undefined && `復元で除外（差 ${residualMm} mm）`, point.note];
    return {
      ...point,
      marker_type: point.marker_type ?? entries[index].stake?.marker_type,
      note: notes.filter(Boolean).join(' '),
    };
  });
}
