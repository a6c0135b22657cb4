import { useMemo } from 'react';
import type { Photo } from '@/types/records/photo';
import { useRecordLookup } from '../records/useRecords';
import { useFilteredPhotos } from './usePhotoFilter';

/** The photos that the viewer steps through: those of the comma-separated `groupIds`, or else the grid's. */
export function useViewerPhotos(groupIds: string | undefined): Photo[] {
  const gridPhotos = useFilteredPhotos();
  const findPhoto = useRecordLookup('photos');
  return useMemo(
    () => groupIds?.split(',').flatMap((id) => findPhoto(id) ?? []) ?? gridPhotos,
    [groupIds, findPhoto, gridPhotos],
  );
}
