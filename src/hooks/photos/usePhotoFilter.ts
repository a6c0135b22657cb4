import { useMemo } from 'react';
import { filterPhotos, type PhotoFilter } from '@/domain/photos/photoList';
import { photoFiltersSlice } from '@/store/photos/photoFiltersSlice';
import type { Photo } from '@/types/records/photo';
import { useSiteRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useAppDispatch, useAppSelector } from '../useStore';

const NO_FILTER: PhotoFilter = {};

export function usePhotoFilter(): [PhotoFilter, (filter: PhotoFilter) => void] {
  const siteId = useOpenSite().site.id;
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.photoFilters[siteId] ?? NO_FILTER),
    (filter) => void dispatch(photoFiltersSlice.actions.setFilter({ siteId, filter })),
  ];
}

/** The open site's photos that pass its filter, newest first. */
export function useFilteredPhotos(): Photo[] {
  const photos = useSiteRecords('photos');
  const [filter] = usePhotoFilter();
  return useMemo(() => filterPhotos(photos, filter), [photos, filter]);
}
