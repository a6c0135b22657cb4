import { File } from 'expo-file-system';
import type { UploadRequest } from './httpTransfer';
import { openTemporaryUri } from './platformBlobs';

/** React Native's XMLHttpRequest would encode the body as base64 on the JavaScript thread. */
export async function sendUpload({
  url,
  headers,
  bytes,
  signal,
  onProgress,
}: UploadRequest): Promise<number> {
  const { uri, release } = openTemporaryUri(bytes);
  try {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // A background session waits for a connection without a limit, where the queue needs a failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent / bytes.length),
    });
    return status;
  } finally {
    release();
  }
}
