import { v4 as createUuid } from 'uuid';
import { AppError } from '@/domain/AppError';
import { assertFileSize } from '@/domain/media/fileLimits';
import { buildStoragePath } from '@/domain/media/storagePath';
import { getThumbnailPath, ORIGINAL_FILE_NAME, THUMBNAIL_EDGE_PIXELS } from '@/domain/photos/photoFiles';
import { buildAddedPhoto, type PhotoSource } from '@/domain/photos/photoSource';
import { buildInsert } from '@/domain/records/recordChanges';
import type { TaskOptions } from '@/domain/task';
import type { PhotoCaption, PhotoFields } from '@/types/records/photo';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import type { PickedFile } from '../files/FileService';
import type { PhotoTools } from './PhotoTools';

/** The section that receives new photos, and the member who adds them. */
export interface PhotoDestination extends PhotoTools {
  orgId: string;
  uploaderId: string;
  scope: RecordScope;
  hasPhoto: (sha256: string) => boolean;
  saveChanges: (changes: RecordChange[]) => Promise<void>;
}

export interface FileFailure {
  name: string;
  error: unknown;
}

export interface BatchReport {
  successCount: number;
  failures: FileFailure[];
}

/** Resolves to the record's id once the original, its thumbnail and the record are durable on the device. */
export async function storePhoto(
  { bytes, fields: sourceFields }: PhotoSource,
  caption: PhotoCaption,
  { orgId, uploaderId, scope, library, images, hasPhoto, saveChanges }: PhotoDestination,
): Promise<string> {
  const sha256 = await images.computeSha256(bytes);
  if (sourceFields.file_name !== undefined && hasPhoto(sha256)) throw new AppError('photos:alreadyAdded');
  const thumbnail = await images.resizeImage(bytes, THUMBNAIL_EDGE_PIXELS);
  const recordId = createUuid();
  const fields: PhotoFields = {
    ...caption,
    ...sourceFields,
    ...thumbnail.sourceSize,
    storage_path: buildStoragePath({
      orgId,
      scope,
      kind: 'photos',
      recordId,
      uploaderId,
      fileName: ORIGINAL_FILE_NAME,
    }),
    sha256,
    size_bytes: bytes.length,
    rotation: 0,
  };
  const files = [
    { path: fields.storage_path, bytes },
    { path: getThumbnailPath(fields), bytes: thumbnail.bytes },
  ];
  await library.saveWithFiles(files, fields.title || (fields.file_name ?? ''), () =>
    saveChanges([buildInsert('photos', scope, fields, recordId)]),
  );
  return recordId;
}

/** Reads one file at a time. A file that fails is reported, and a cancellation keeps the photos stored so far. */
export async function storePickedFiles(
  files: readonly PickedFile[],
  destination: PhotoDestination,
  { signal, onProgress }: TaskOptions = {},
): Promise<BatchReport> {
  const report: BatchReport = { successCount: 0, failures: [] };
  for (const [index, file] of files.entries()) {
    if (signal?.aborted) break;
    onProgress?.(index / files.length);
    try {
      assertFileSize('photos', file.sizeBytes);
      await storePhoto(
        buildAddedPhoto(await file.readBytes(), file.name, Date.now()),
        { title: '' },
        destination,
      );
      report.successCount += 1;
    } catch (error) {
      report.failures.push({ name: file.name, error });
    }
  }
  return report;
}
