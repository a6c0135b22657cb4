import type { PhotoDestination } from '@/services/photos/storePhotos';
import type { RecordScope } from '@/types/records/table';
import { useDirectory } from '../directory/useDirectory';
import { useMediaLibrary } from '../media/useMediaLibrary';
import { useRecordsGetter } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { useServices } from '../useServices';

export function usePhotoDestination(scope: RecordScope): PhotoDestination {
  const { roles } = useDirectory();
  const getRecords = useRecordsGetter();
  return {
    orgId: roles.org_id,
    uploaderId: roles.id,
    scope,
    library: useMediaLibrary(),
    images: useServices().images,
    hasPhoto: (sha256) => getRecords('photos', scope).some((photo) => photo.sha256 === sha256),
    saveChanges: useSaveChanges(),
  };
}
