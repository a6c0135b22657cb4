import { AppError } from '@/domain/AppError';
import { runTransfer } from '@/services/media/httpTransfer';
import type { MediaStore } from '@/services/media/MediaStore';
import { createBlobStore } from '@/services/media/platformBlobs';
import { sendUpload } from '@/services/media/platformUpload';
import { FILE_SERVER_URL } from './fileServerAddress';

const URL_LIFETIME_MS = 60_000;

function assertStatus(status: number): void {
  if (status >= 300) throw new AppError(status === 403 ? 'media:refused' : 'media:unreachable', { status });
}

/** Keeps files on the device, and copies them to the dev backend's file server for other devices. Checks no role. */
export function createDeviceMediaStore(): MediaStore {
  const files = createBlobStore('dev-media-store', 'durable');
  const getServerUrl = (path: string): string => `${FILE_SERVER_URL}/${path}`;
  return {
    async put(path, bytes, options) {
      const request = { url: getServerUrl(path), headers: {}, bytes };
      assertStatus(await runTransfer((transfer) => sendUpload({ ...request, ...transfer }), options));
      await files.writeBytes(path, bytes);
    },
    async getUrl(path) {
      const file = await files.openUri(path);
      if (!file) return getServerUrl(path);
      setTimeout(file.release, URL_LIFETIME_MS);
      return file.uri;
    },
    async remove(path) {
      const response = await runTransfer(({ signal }) =>
        fetch(getServerUrl(path), { method: 'DELETE', signal }),
      );
      assertStatus(response.status);
      await files.removeFiles([path]);
    },
  };
}
