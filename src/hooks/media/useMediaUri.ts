import { useEffect, useState } from 'react';
import type { LocalUri } from '@/services/media/BlobStore';
import { retryDownload } from '@/services/media/retryDownload';
import { useMemberSession } from '../sync/useMemberSession';
import { useMediaLibrary } from './useMediaLibrary';
import { useUploadStatus } from './useUploadStatus';

/**
 * A URI of the file for an image view, from the device if the file is there. A failed download is retried while
 * the component is mounted, because a record can arrive before its file.
 */
export function useMediaUri(path: string): { uri: string | undefined; error: unknown } {
  const library = useMediaLibrary();
  const { connection } = useMemberSession();
  // A completed upload moves the file to the cache, which changes its URI.
  const isSent = useUploadStatus([path]) === 'sent';
  const [result, setResult] = useState<{ path: string; file?: LocalUri; error?: unknown }>();

  useEffect(() => {
    const loadFile = async (signal: AbortSignal): Promise<void> => {
      const file = await library.openUri(path, { signal });
      if (signal.aborted) file.release();
      else setResult({ path, file });
    };
    return retryDownload(loadFile, (error) => setResult({ path, error }), connection);
  }, [library, connection, path, isSent]);

  useEffect(() => result?.file?.release, [result]);

  const current = result?.path === path ? result : undefined;
  return { uri: current?.file?.uri, error: current?.error };
}
