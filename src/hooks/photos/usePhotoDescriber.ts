import { parseStoragePath } from '@/domain/media/storagePath';
import type { PhotoDescription } from '@/domain/photos/photoDescription';
import { getPhotoPosition } from '@/domain/photos/photoPosition';
import type { Photo } from '@/types/records/photo';
import { useMemberName } from '../directory/useDirectory';
import { useRecordLookup } from '../records/useRecords';
import { useCoordinateSystem } from '../site/useCoordinateSystem';
import { useOpenSite } from '../site/useOpenSite';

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
