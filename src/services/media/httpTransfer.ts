import { AppError } from '@/domain/AppError';
import { concatBytes } from '@/domain/bytes';
import { TaskCancelledError } from '@/domain/task';
import { createTimer } from '../timer';
import type { TransferOptions } from './MediaStore';

const STALL_TIMEOUT_MS = 60_000;

export interface UploadRequest extends Required<TransferOptions> {
  url: string;
  headers: Record<string, string>;
  bytes: Uint8Array;
}

/** Sends a PUT request, and resolves to the response's status. */
export type SendUpload = (request: UploadRequest) => Promise<number>;

/** Aborts a transfer that makes no progress for STALL_TIMEOUT_MS. A network failure becomes `media:unreachable`. */
export async function runTransfer<Result>(
  transfer: (options: Required<TransferOptions>) => Promise<Result>,
  { signal, onProgress }: TransferOptions = {},
): Promise<Result> {
  if (signal?.aborted) throw new TaskCancelledError();
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const stallTimer = createTimer();
  stallTimer.start(STALL_TIMEOUT_MS, abortTransfer);
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(fraction) {
        if (stallTimer.isPending()) stallTimer.start(STALL_TIMEOUT_MS, abortTransfer);
        onProgress?.(fraction);
      },
    });
  } catch (cause) {
    if (signal?.aborted) throw new TaskCancelledError();
    throw cause instanceof AppError ? cause : new AppError('media:unreachable', {}, { cause });
  } finally {
    stallTimer.stop();
    signal?.removeEventListener('abort', abortTransfer);
  }
}

export function downloadBytes(url: string, options?: TransferOptions): Promise<Uint8Array> {
  return runTransfer(async ({ signal, onProgress }) => {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (response.status === 404) throw new AppError('media:notUploaded');
    if (!response.ok || !response.body) throw new Error(`GET returned status ${response.status}`);
    const totalBytes = Number(response.headers.get('Content-Length')) || Infinity;
    const reader = response.body.getReader();
    const parts: Uint8Array[] = [];
    let receivedBytes = 0;
    for (let step = await reader.read(); !step.done; step = await reader.read()) {
      parts.push(step.value);
      receivedBytes += step.value.length;
      onProgress(receivedBytes / totalBytes);
    }
    return concatBytes(parts);
  }, options);
}
