import type { PhotoFields } from '@/types/records/photo';
import { getDirectoryPath } from '../media/storagePath';

export const ORIGINAL_FILE_NAME = 'original.jpg';
export const THUMBNAIL_EDGE_PIXELS = 480;

type StoredPhoto = Pick<PhotoFields, 'storage_path'>;

/** The thumbnail is upright and unedited, so an edit changes no file. */
export function getThumbnailPath({ storage_path }: StoredPhoto): string {
  return `${getDirectoryPath(storage_path)}/thumbnail.jpg`;
}

export function listPhotoPaths(photo: StoredPhoto): string[] {
  return [photo.storage_path, getThumbnailPath(photo)];
}
