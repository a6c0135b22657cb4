import { deriveUnusedName } from '@/domain/measurement/pointNames';
import type { MarkerType } from '@/types/records/surveyPoint';
import { useMeasurePoint } from '../measurement/useMeasurePoint';
import { useFitDraft } from './useFitDraft';
import { useRestorationIndex } from './useRestorationIndex';

const FOUND_SUFFIX = 'F';

/** Returns a function that measures the marker of a recorded point and pairs them. It resolves to whether it did. */
export function useMeasureMarker(
  planId: string,
): (recordedName: string, markerType?: MarkerType) => Promise<boolean> {
  const { choosePair } = useFitDraft(planId);
  const { records, usedNames } = useRestorationIndex();
  const measurePoint = useMeasurePoint();
  return async (recordedName, markerType) => {
    const isNameInUse = records.points.some(({ name }) => name === recordedName);
    const name = isNameInUse ? deriveUnusedName(recordedName, FOUND_SUFFIX, usedNames) : recordedName;
    const point = await measurePoint({ name, kind: 'boundary', marker_type: markerType });
    if (point) choosePair({ recordedName, measuredId: point.id, isIncluded: true });
    return point !== undefined;
  };
}
