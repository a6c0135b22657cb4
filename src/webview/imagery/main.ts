import { AppError } from '@/domain/AppError';
import type { ImageryEvent } from '@/types/filePageProtocol';
import { postToHost } from '../hostChannel';
import { receiveFile } from '../receiveFile';
import { decodeImage } from './decodeImage';

// Images are decoded in a page because Hermes has no canvas, no WebAssembly and no optimizing compiler.

const postEvent = postToHost<ImageryEvent>;

/** Also yields to the event loop, which a browser can share with the app. A hidden frame's timers are throttled. */
function reportProgress(fraction: number): Promise<void> {
  postEvent({ type: 'progress', fraction });
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(undefined);
  });
}

receiveFile()
  .then(({ bytes }) => decodeImage(bytes, reportProgress))
  .then(
    (image) => postEvent({ type: 'decoded', image }),
    (error: unknown) => {
      const { code, parameters } = error instanceof AppError ? error : new AppError('media:unreadableImage');
      postEvent({ type: 'failed', code, parameters });
    },
  );
