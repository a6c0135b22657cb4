import { useEffect, useState } from 'react';
import { retryDownload } from '@/services/media/retryDownload';
import { useMemberSession } from '../sync/useMemberSession';
import { useMediaLibrary } from './useMediaLibrary';

interface MediaBytes {
  bytes?: Uint8Array;
  /** Of a running download. */
  fraction?: number;
  error?: unknown;
}

/** The content of a stored file, which then stays on the device. A failed download is retried while mounted. */
export function useMediaBytes(path: string): MediaBytes {
  const library = useMediaLibrary();
  const { connection } = useMemberSession();
  const [result, setResult] = useState<MediaBytes & { path: string }>();

  useEffect(() => {
    const loadBytes = async (signal: AbortSignal): Promise<void> => {
      const publishState = (state: MediaBytes): void => {
        if (!signal.aborted) setResult({ ...state, path });
      };
      const onProgress = (fraction: number): void => publishState({ fraction });
      publishState({ bytes: await library.readBytes(path, { signal, onProgress }) });
    };
    return retryDownload(loadBytes, (error) => setResult({ path, error }), connection);
  }, [library, connection, path]);

  return result?.path === path ? result : {};
}
