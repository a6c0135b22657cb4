import dayjs from 'dayjs';
import { AppError } from '@/domain/AppError';
import { restoreMetadata } from '@/domain/exif/restoreMetadata';
import type { EncodedImage } from '@/domain/media/imageGeometry';
import type { PhotoDescription, PhotoVariant } from '@/domain/photos/photoDescription';
import { convertCropToPixels, getEditedSize, hasEdits } from '@/domain/photos/photoEdits';
import { type IndexEntry, listIndexRows, PHOTO_INDEX_FILE_NAME } from '@/domain/photos/photoIndex';
import { LEDGER_EDGE_PIXELS, type LedgerEntry, MAX_LEDGER_PHOTO_COUNT } from '@/domain/photos/photoLedger';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import { encodeSpreadsheetCsv } from '@/domain/text/spreadsheet';
import type { ZipEntry } from '@/domain/zip/streamZip';
import type { Photo, PhotoEdits } from '@/types/records/photo';
import type { CoordinateSystem } from '@/types/sync';
import { sanitizeFileName } from '../files/FileService';
import type { PhotoTools } from './PhotoTools';
import type { FileFailure } from './storePhotos';

/** The size that DCF (CIPA DC-009) specifies. */
const EXIF_THUMBNAIL_EDGE_PIXELS = 160;
/** Keeps a name of three-byte characters below the 255 bytes that file systems allow. */
const MAX_FILE_TITLE_LENGTH = 40;

/** Failures of one photo. Any other failure, such as a lost connection, ends the export. */
const SKIPPED_ERROR_CODES = [
  'media:notUploaded',
  'media:refused',
  'media:unreadableImage',
  'photos:checksumMismatch',
];

export interface ExportOptions extends PhotoTools, TaskOptions {
  variant: PhotoVariant;
  /** Called for each photo that a batch omits. */
  onFailure?: (failure: FileFailure) => void;
}

export function getPhotoFileName({ photo, pointName }: PhotoDescription): string {
  const time = photo.is_time_unknown ? '日時不明' : dayjs(photo.taken_at).format('YYYYMMDD_HHmmss');
  const title = Array.from(photo.title || (pointName ?? ''))
    .slice(0, MAX_FILE_TITLE_LENGTH)
    .join('');
  return sanitizeFileName(`${time}${title && `_${title}`}.jpg`);
}

async function readOriginal(photo: Photo, { library, images, signal }: ExportOptions): Promise<Uint8Array> {
  const bytes = await library.readBytes(photo.storage_path, { signal, shouldCache: false });
  if ((await images.computeSha256(bytes)) !== photo.sha256) throw new AppError('photos:checksumMismatch');
  return bytes;
}

function applyEdits(
  image: EncodedImage,
  { rotation, crop }: PhotoEdits,
  { images }: PhotoTools,
): Promise<EncodedImage> {
  return images.editImage(image.bytes, { rotation, crop: crop && convertCropToPixels(crop, image) });
}

/** A photo without edits is its original in both variants. */
export async function exportPhoto(photo: Photo, options: ExportOptions): Promise<Uint8Array> {
  const bytes = await readOriginal(photo, options);
  if (options.variant === 'original' || !hasEdits(photo)) return bytes;
  const edited = await applyEdits({ bytes, width: photo.width, height: photo.height }, photo, options);
  return restoreMetadata(
    bytes,
    edited,
    await options.images.resizeImage(edited.bytes, EXIF_THUMBNAIL_EDGE_PIXELS),
  );
}

async function renderLedgerPicture(photo: Photo, options: ExportOptions): Promise<Uint8Array> {
  const { images, variant } = options;
  let bytes = await readOriginal(photo, options);
  if (variant === 'edited' && hasEdits(photo)) {
    const { width, height } = getEditedSize(photo, photo);
    const edgePixels = (LEDGER_EDGE_PIXELS * Math.max(photo.width, photo.height)) / Math.max(width, height);
    bytes = (await applyEdits(await images.resizeImage(bytes, edgePixels), photo, options)).bytes;
  }
  return (await images.resizeImage(bytes, LEDGER_EDGE_PIXELS)).bytes;
}

async function* renderEach(
  descriptions: readonly PhotoDescription[],
  renderPhoto: typeof exportPhoto,
  options: ExportOptions,
): AsyncGenerator<LedgerEntry> {
  for (const [index, description] of descriptions.entries()) {
    options.onProgress?.(index / descriptions.length);
    const jpeg = await renderPhoto(description.photo, options).catch((error: unknown) => {
      if (!(error instanceof AppError && SKIPPED_ERROR_CODES.includes(error.code))) throw error;
      options.onFailure?.({ name: getPhotoFileName(description), error });
      return undefined;
    });
    if (options.signal?.aborted) throw new TaskCancelledError();
    yield { ...description, jpeg };
  }
}

/** The photos, read one at a time, and then their CSV index, for `streamZip`. */
export async function* readPhotoEntries(
  descriptions: readonly PhotoDescription[],
  system: CoordinateSystem,
  options: ExportOptions,
): AsyncGenerator<ZipEntry> {
  const indexEntries: IndexEntry[] = [];
  for await (const { jpeg, ...description } of renderEach(descriptions, exportPhoto, options)) {
    const name = `${String(indexEntries.length + 1).padStart(4, '0')}_${getPhotoFileName(description)}`;
    indexEntries.push({ ...description, fileName: jpeg && name });
    if (jpeg) yield { name, bytes: jpeg, modifiedAt: description.photo.taken_at };
  }
  const bytes = encodeSpreadsheetCsv(listIndexRows(indexEntries, options.variant, system));
  yield { name: PHOTO_INDEX_FILE_NAME, bytes, isCompressed: true };
}

export async function readLedgerEntries(
  descriptions: readonly PhotoDescription[],
  options: ExportOptions,
): Promise<LedgerEntry[]> {
  if (descriptions.length > MAX_LEDGER_PHOTO_COUNT) {
    throw new AppError('photos:ledgerTooLarge', { limit: MAX_LEDGER_PHOTO_COUNT });
  }
  const entries: LedgerEntry[] = [];
  for await (const entry of renderEach(descriptions, renderLedgerPicture, options)) entries.push(entry);
  return entries;
}
