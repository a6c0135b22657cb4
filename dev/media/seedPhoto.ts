import { createHash, randomUUID } from 'node:crypto';
import { encode } from 'jpeg-js';
import { limitSize, type Size } from '@/domain/media/imageGeometry';
import { buildStoragePath, type MediaAddress } from '@/domain/media/storagePath';
import { getThumbnailPath, ORIGINAL_FILE_NAME, THUMBNAIL_EDGE_PIXELS } from '@/domain/photos/photoFiles';
import { buildCapturedPhoto, type ShutterReading } from '@/domain/photos/photoSource';
import type { PhotoFields } from '@/types/records/photo';
import type { RecordChange } from '@/types/records/tables';
import { addCameraExif } from './addCameraExif';
import { drawMarkerScene, type MarkerScene } from './drawMarkerScene';
import { seedMediaFile } from './seedMediaFile';

const PICTURE_SIZE = { width: 1024, height: 768 };
const JPEG_QUALITY = 75;

interface PhotoSeed extends Pick<MediaAddress, 'orgId' | 'scope' | 'uploaderId'> {
  scene: MarkerScene;
  reading: ShutterReading;
  fields?: Partial<PhotoFields>;
}

/** Stores the files of a drawn photo on the dev backend, and returns the change that inserts its record. */
export async function seedPhoto({
  scene,
  reading,
  fields: overrides,
  ...address
}: PhotoSeed): Promise<RecordChange<'photos'> & { fields: PhotoFields }> {
  const encodeScene = (size: Size): Uint8Array => encode(drawMarkerScene(scene, size), JPEG_QUALITY).data;
  const source = buildCapturedPhoto(addCameraExif(encodeScene(PICTURE_SIZE)), reading);
  const recordId = randomUUID();
  const fields: PhotoFields = {
    ...source.fields,
    ...PICTURE_SIZE,
    title: '',
    storage_path: buildStoragePath({ ...address, kind: 'photos', recordId, fileName: ORIGINAL_FILE_NAME }),
    sha256: createHash('sha256').update(source.bytes).digest('hex'),
    size_bytes: source.bytes.length,
    rotation: 0,
    ...overrides,
  };
  await seedMediaFile(fields.storage_path, source.bytes);
  await seedMediaFile(getThumbnailPath(fields), encodeScene(limitSize(PICTURE_SIZE, THUMBNAIL_EDGE_PIXELS)));
  return { table: 'photos', op: 'insert', id: recordId, scope: address.scope, fields };
}
