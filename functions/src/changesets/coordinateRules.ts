import { AppError } from '@/domain/AppError';
import { blocksFrameChange, reconcilePointFrame } from '@/domain/measurement/frameConsistency';
import { isObserved, isReceiverPoint } from '@/domain/measurement/pointRevision';
import { getFrame } from '@/domain/records/coordinateSystem';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import type { Fields, SentChange } from '@/types/sync';
import type { SiteState } from './loadScopeState';

/** Returns `fields` in the site's zone and frame. Only a measured point can be recomputed; others are refused. */
export function alignFieldsWithSite(
  change: SentChange,
  fields: Fields,
  { zone, settings }: SiteState,
): Fields {
  const statedSystem = change.coordinate_system;
  if (!statedSystem) throw new AppError('sync:invalidRecord', { field: `${change.table}.coordinate_system` });
  const point = fields as SurveyPointFields;
  const isRecomputable = change.table === 'points' && isObserved(point);
  // `design` and `checked_point` are plane coordinates without an observation.
  if (statedSystem.zone !== zone && (!isRecomputable || point.design || point.checked_point)) {
    throw new AppError('sync:zoneMismatch', { statedZone: statedSystem.zone, siteZone: zone });
  }
  if (isRecomputable) return reconcilePointFrame(point, zone, settings);
  if (statedSystem.frame !== getFrame(settings)) throw new AppError('sync:frameMismatch');
  return fields;
}

/** Throws if a point would stay in the previous frame: a colleague's, or one that the author's device had not seen. */
export function assertFrameChangeAllowed(
  change: SentChange,
  authorId: string,
  { measuredPoints }: SiteState,
): void {
  const frame = getFrame(change.payload);
  if (measuredPoints.some((point) => blocksFrameChange(point, frame, authorId))) {
    throw new AppError('coordinates:frameInUse');
  }
  const recomputedIds = new Set(change.recomputed_point_ids);
  const omittedPoint = measuredPoints.find(
    (point) => isReceiverPoint(point) && point.reduction.frame !== frame && !recomputedIds.has(point.id),
  );
  if (omittedPoint) throw new AppError('sync:frameChangeIncomplete', { pointName: omittedPoint.name });
}
