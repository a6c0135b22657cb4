import { useMemo } from 'react';
import { DEFAULT_COORDINATE_SETTINGS } from '@/domain/measurement/reduction';
import { parseStoragePath } from '@/domain/media/storagePath';
import type { PhotoDescription } from '@/domain/photos/photoDescription';
import { getPhotoPosition } from '@/domain/photos/photoPosition';
import type { Photo } from '@/types/records/photo';
import type { CoordinateSystem } from '@/types/sync';
import { useMemberName } from '../directory/useDirectory';
import { useRecord, useRecordLookup } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';

export function useCoordinateSystem(): CoordinateSystem {
  const { id, plane_zone: zone } = useOpenSite().site;
  const { frame } = useRecord('coordinate_settings', id) ?? DEFAULT_COORDINATE_SETTINGS;
  return useMemo(() => ({ zone, frame }), [zone, frame]);
}

export function usePhotoDescriber(): (photo: Photo) => PhotoDescription {
  const { sections } = useOpenSite();
  const system = useCoordinateSystem();
  const findProcess = useRecordLookup('processes');
  const findPoint = useRecordLookup('points');
  const getMemberName = useMemberName();
  return (photo) => ({
    photo,
    position: getPhotoPosition(photo, system),
    sectionName: sections.find(({ id }) => id === photo.section_id)?.name,
    processName: photo.process_id && findProcess(photo.process_id)?.name,
    pointName: photo.point_id && findPoint(photo.point_id)?.name,
    photographerName: getMemberName(parseStoragePath(photo.storage_path)?.uploaderId ?? photo.owner_id),
  });
}
