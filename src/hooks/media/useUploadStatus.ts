import { useSyncExternalStore } from 'react';
import { useMediaLibrary } from './useMediaLibrary';

/** `sent` also describes a file that another device uploads. */
export type UploadStatus = 'sent' | 'queued' | 'failed';

/** The worst status among the files of one record. */
export function useUploadStatus(paths: readonly string[]): UploadStatus {
  const { queue } = useMediaLibrary();
  return useSyncExternalStore(queue.subscribe, () => {
    const uploads = paths.flatMap((path) => queue.getUpload(path) ?? []);
    if (uploads.some(({ error_code }) => error_code)) return 'failed';
    return uploads.length > 0 ? 'queued' : 'sent';
  });
}

/** Undefined unless one of `paths` is being sent. */
export function useUploadPercent(paths: readonly string[]): number | undefined {
  const { progress } = useMediaLibrary().queue;
  return useSyncExternalStore(progress.subscribe, () => {
    const current = progress.getValue();
    return current && paths.includes(current.path) ? Math.round(current.fraction * 100) : undefined;
  });
}
