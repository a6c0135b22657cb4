import type { MapColor, MapMarker, MapShape } from '@/types/mapContent';
import type { RestorationJob } from '@/types/records/restorationJob';
import type { FitStatus } from '@/types/records/surveyPoint';
import { roundPosition } from '../geometry/vector';
import type { RestorationIndex } from './RestorationIndex';
import { listRestoredOutlines } from './solution';

const STATUS_COLORS: Record<FitStatus, MapColor> = {
  passed: 'accent',
  unverified: 'warning',
  failed: 'danger',
};

/** In the order of `stakeout_points`. A corner carries a warning sign when its fit did not pass or is outdated. */
export function listCornerMarkers(job: RestorationJob, index: RestorationIndex): MapMarker[] {
  const isReliable = job.validation_status === 'passed' && index.getJobState(job.id) === 'current';
  return index.listDesigns(job).map(({ name, x, y }, cornerIndex) => ({
    x,
    y,
    id: `${job.id}/${cornerIndex}`,
    symbol: 'target',
    color: STATUS_COLORS[job.validation_status],
    label: `${isReliable ? '' : '⚠ '}${name} ±${Math.ceil(job.stakeout_points[cornerIndex].radius_mm)} mm`,
  }));
}

/** The restored outlines, and each corner's uncertainty circle at its true size. */
export function listJobShapes(job: RestorationJob): MapShape[] {
  const style = { color: STATUS_COLORS[job.validation_status], width: 2 };
  return [
    ...listRestoredOutlines(job).map(({ vertices }, index): MapShape => ({
      ...style,
      id: `${job.id}/outline/${index}`,
      type: 'polygon',
      positions: vertices,
      isDashed: true,
      fillOpacity: 0,
    })),
    ...job.stakeout_points.map((corner, index): MapShape => ({
      ...style,
      id: `${job.id}/circle/${index}`,
      type: 'circle',
      center: roundPosition(corner),
      radius: corner.radius_mm / 1000,
      fillOpacity: 0.2,
    })),
  ];
}
