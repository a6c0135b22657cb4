import { useCallback } from 'react';
import { buildStoragePath, type MediaAddress } from '@/domain/media/storagePath';
import type { MediaLibrary } from '@/services/media/MediaLibrary';
import { useDirectory } from '../directory/useDirectory';
import { useServices } from '../useServices';

/** The signed-in member's files. */
export function useMediaLibrary(): MediaLibrary {
  return useServices().getMediaLibrary(useDirectory().roles.id);
}

/** Builds the path of a file that the signed-in member uploads. */
export function useStoragePathBuilder(): (address: Omit<MediaAddress, 'orgId' | 'uploaderId'>) => string {
  const { org_id: orgId, id: uploaderId } = useDirectory().roles;
  return useCallback((address) => buildStoragePath({ ...address, orgId, uploaderId }), [orgId, uploaderId]);
}
