import { parseStoragePath } from '@/domain/media/storagePath';
import { keepSubscribed } from '../sync/keepSubscribed';
import type { MemberSession } from '../sync/MemberSession';
import type { UploadQueue } from './UploadQueue';

/** Sends `queue` until `signal` aborts, in a loop of its own, so that a large file never delays a record. */
export function startUploading(queue: UploadQueue, session: MemberSession, signal: AbortSignal): void {
  const pendingChanges = session.replica.queue;
  // The server removes a file only after it has applied the deletion of the file's record.
  const canRemove = (path: string): boolean => {
    const recordId = parseStoragePath(path)?.recordId;
    return !pendingChanges.getValue().some(({ record_id }) => record_id === recordId);
  };
  let isLoaded = false;
  const sender = session.createLoop(async () => {
    if (!isLoaded) await queue.reloadState();
    isLoaded = true;
    await queue.sendAll(canRemove, signal);
  }, signal);
  // While a failed run waits for its retry, a new file does not start another attempt.
  const requestRun = (): unknown => session.errors.getValue().has(sender) || sender.requestRun();
  keepSubscribed(() => queue.subscribe(requestRun), signal);
  keepSubscribed(() => pendingChanges.subscribe(requestRun), signal);
  sender.requestRun();
}
