import type { Observable } from '../observable';
import { keepSubscribed } from '../sync/keepSubscribed';
import { RetryLoop } from '../sync/RetryLoop';

/** Runs `download` until it succeeds, after a delay or a change of `connection`. The returned function aborts it. */
export function retryDownload(
  download: (signal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
  connection: Pick<Observable<unknown>, 'subscribe'>,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const { requestRun } = new RetryLoop(
    () => download(signal).then(() => controller.abort()),
    onError,
    signal,
  );
  keepSubscribed(() => connection.subscribe(requestRun), signal);
  requestRun();
  return () => controller.abort();
}
