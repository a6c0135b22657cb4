import { AppError } from '@/domain/AppError';
import { createTimer } from '../timer';

/** An open Bluetooth or TCP connection. */
export interface ByteStream {
  /** The most bytes that one write can carry: MTU − 3 on Bluetooth LE. */
  maxWriteLength: number;
  write(bytes: Uint8Array): Promise<void>;
}

export interface StreamListener {
  onData(bytes: Uint8Array): void;
  onClose(error?: unknown): void;
}

/** Aborting `signal` cancels the attempt or closes the stream. An attempt that completes after that closes itself. */
export type StreamOpener = (listener: StreamListener, signal: AbortSignal) => Promise<ByteStream>;

export interface SocketAddress {
  host: string;
  port: number;
}

export type SocketFactory = (address: SocketAddress) => StreamOpener;

export const CONNECT_TIMEOUT_MS = 15_000;

/** Runs `cleanup` when `signal` is aborted, or at once if it already is. */
export function runOnAbort(signal: AbortSignal, cleanup: () => void): void {
  if (signal.aborted) cleanup();
  else signal.addEventListener('abort', cleanup, { once: true });
}

/**
 * Opens a stream and returns the function that closes it. The attempt times out; `onClose` is called at most once;
 * and after either side has closed, no listener is called and no write reaches the stream.
 */
export function openStream(
  open: StreamOpener,
  listener: StreamListener & { onOpen(stream: ByteStream): void },
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const connectTimer = createTimer();

  function close(): void {
    connectTimer.stop();
    controller.abort();
  }

  function onClose(error?: unknown): void {
    if (signal.aborted) return;
    close();
    listener.onClose(error);
  }

  function onData(bytes: Uint8Array): void {
    if (!signal.aborted) listener.onData(bytes);
  }

  function onOpen(stream: ByteStream): void {
    if (signal.aborted) return;
    connectTimer.stop();
    listener.onOpen({
      maxWriteLength: stream.maxWriteLength,
      write: async (bytes) => (signal.aborted ? undefined : stream.write(bytes)),
    });
  }

  connectTimer.start(CONNECT_TIMEOUT_MS, () => onClose(new AppError('receiver:connectTimeout')));
  open({ onData, onClose }, signal).then(onOpen, onClose);
  return close;
}
