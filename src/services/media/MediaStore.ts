import { AppError } from '@/domain/AppError';

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/**
 * Shared storage of write-once files, addressed by `buildStoragePath`. A refusal rejects with the AppError
 * `media:refused`; any other rejection means that the call can succeed later.
 */
export interface MediaStore {
  /** Idempotent: a repeated call leaves the stored file unchanged. */
  put(path: string, bytes: Uint8Array, options?: TransferOptions): Promise<void>;
  /** Short-lived. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}

export function isRefusal(error: unknown): boolean {
  return error instanceof AppError && error.code === 'media:refused';
}
