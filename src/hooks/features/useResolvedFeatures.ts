import { useMemo } from 'react';
import { type ResolvedFeature, resolveFeature } from '@/domain/features/featureGeometry';
import { useRecordLookup, useSectionRecords } from '../records/useRecords';

/** The features of the selected section, each with its points. */
export function useResolvedFeatures(): ResolvedFeature[] {
  const features = useSectionRecords('features');
  const findPoint = useRecordLookup('points');
  return useMemo(
    () => features.flatMap((feature) => resolveFeature(feature, findPoint) ?? []),
    [features, findPoint],
  );
}
