import type { MapColor, MapMarker, MapShape } from '@/types/mapContent';
import type { RestorationJob } from '@/types/records/restorationJob';
import type { FitStatus } from '@/types/records/surveyPoint';
import { roundPosition } from '../geometry/vector';
import { listRestoredOutlines } from './solution';

const STATUS_COLORS: Record<FitStatus, MapColor> = {
  passed: 'accent',
  unverified: 'warning',
  failed: 'danger',
};

/** In the order of `stakeout_points`. A corner of a fit that did not pass carries a warning sign. */
export function listCornerMarkers({ id, stakeout_points, validation_status }: RestorationJob): MapMarker[] {
  return stakeout_points.map((corner) => ({
    ...roundPosition(corner),
    id: `${id}/${corner.name}`,
    symbol: 'target',
    color: STATUS_COLORS[validation_status],
    label: `${validation_status === 'passed' ? '' : '⚠ '}${corner.name} ±${Math.ceil(corner.radius_mm)} mm`,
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
