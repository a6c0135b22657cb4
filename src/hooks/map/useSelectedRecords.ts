import { useMemo } from 'react';
import { type ResolvedFeature, resolveFeature } from '@/domain/features/featureGeometry';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { useRecord, useRecordLookup } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useMapSelection } from './useMapSelection';

// A selected record that has been deleted, or is in another section, counts as not selected.

export function useSelectedPoints(): SurveyPoint[] {
  const { pointIds } = useMapSelection();
  const sectionId = useOpenSite().section.id;
  const findPoint = useRecordLookup('points');
  return useMemo(
    () => pointIds.flatMap((id) => findPoint(id) ?? []).filter(({ section_id }) => section_id === sectionId),
    [pointIds, findPoint, sectionId],
  );
}

export function useSelectedFeature(): ResolvedFeature | undefined {
  const feature = useRecord('features', useMapSelection().featureId);
  const sectionId = useOpenSite().section.id;
  const findPoint = useRecordLookup('points');
  return useMemo(
    () => (feature?.section_id === sectionId ? resolveFeature(feature, findPoint) : undefined),
    [feature, findPoint, sectionId],
  );
}
