import { buildRevisionChanges } from '@/domain/measurement/revisionChanges';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';
import { useCanChange } from '../directory/useDirectory';
import { useSiteRecords } from '../records/useRecords';
import { useSitePointsGetter } from './useSitePointsGetter';

/** Returns `buildRevisionChanges` for the open site and the signed-in member. */
export function useRevisionChanges(): (revisedPoints: readonly SurveyPoint[]) => RecordChange[] {
  const canChange = useCanChange();
  const corrections = useSiteRecords('tin_corrections');
  const getSitePoints = useSitePointsGetter();
  return (revisedPoints) =>
    buildRevisionChanges(revisedPoints, { points: getSitePoints(), corrections, canChange });
}
