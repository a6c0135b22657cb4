import { AppError } from '@/domain/AppError';
import type { MediaFunctions } from '@/types/media';
import { runTransfer, type SendUpload } from './httpTransfer';
import type { MediaStore } from './MediaStore';

export type CallMediaFunction = <Name extends keyof MediaFunctions>(
  name: Name,
  input: MediaFunctions[Name]['input'],
) => Promise<MediaFunctions[Name]['output']>;

const REFUSAL_CODES = ['auth:permissionDenied', 'media:fileTooLarge', 'functions/invalid-argument'];

/** The answer to `If-None-Match: *` when an earlier attempt stored the file. */
const ALREADY_STORED_STATUS = 412;
/** S3 reports an idle connection as 400 RequestTimeout, and concurrent conditional writes as 409. */
const TRANSIENT_STATUSES = [400, 408, 409, 429];

function assertUploadStatus(status: number): void {
  if ((status >= 200 && status < 300) || status === ALREADY_STORED_STATUS) return;
  const isRefused = status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
  throw new AppError(isRefused ? 'media:refused' : 'media:unreachable', { status });
}

/** Speaks the S3 protocol through presigned URLs, so the device holds no storage credentials. */
export function createPresignedMediaStore(
  callFunction: CallMediaFunction,
  sendUpload: SendUpload,
): MediaStore {
  const callServer: CallMediaFunction = (name, input) =>
    callFunction(name, input).catch((cause: Error & { code?: string }) => {
      const isRefused = REFUSAL_CODES.includes(cause.code ?? '');
      throw new AppError(isRefused ? 'media:refused' : 'media:unreachable', {}, { cause });
    });
  return {
    async put(path, bytes, options) {
      const upload = await callServer('signMediaUpload', { path, size_bytes: bytes.length });
      if (upload === null) return;
      assertUploadStatus(
        await runTransfer((transfer) => sendUpload({ ...upload, ...transfer, bytes }), options),
      );
    },
    getUrl: async (path) => (await callServer('signMediaDownload', { path })).url,
    remove: (path) => callServer('removeMediaFile', { path }),
  };
}
