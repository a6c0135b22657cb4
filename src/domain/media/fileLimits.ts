import { AppError } from '../AppError';
import { BYTES_PER_MEGABYTE } from '../bytes';
import type { MediaKind } from './storagePath';

export const MAX_FILE_MEGABYTES: Record<MediaKind, number> = {
  photos: 50,
  messages: 10,
  splat_models: 100,
  backgrounds: 200,
};

export function assertFileSize(kind: MediaKind, sizeBytes: number): void {
  const limit = MAX_FILE_MEGABYTES[kind];
  if (sizeBytes > limit * BYTES_PER_MEGABYTE) throw new AppError('media:fileTooLarge', { limit });
}
