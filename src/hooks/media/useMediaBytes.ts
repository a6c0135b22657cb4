import { useEffect, useState } from 'react';
import { keepSubscribed, RetryLoop } from '@/services/sync/RetryLoop';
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
    const controller = new AbortController();
    const { signal } = controller;
    const publishState = (state: MediaBytes): void => {
      if (!signal.aborted) setResult({ ...state, path });
    };
    const onProgress = (fraction: number): void => publishState({ fraction });
    const loadBytes = async (): Promise<void> => {
      publishState({ bytes: await library.readBytes(path, { signal, onProgress }) });
      controller.abort();
    };
    const { requestRun } = new RetryLoop(loadBytes, (error) => publishState({ error }), signal);
    keepSubscribed(() => connection.subscribe(requestRun), signal);
    requestRun();
    return () => controller.abort();
  }, [library, connection, path]);

  return result?.path === path ? result : {};
}
