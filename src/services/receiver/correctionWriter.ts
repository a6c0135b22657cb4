import { concatBytes } from '@/domain/bytes';
import type { ByteStream } from '../stream/byteStream';
import { createTimer } from '../timer';

interface CorrectionWriter {
  enqueueFrames(frames: Uint8Array[]): void;
  stop(): void;
}

/** About six seconds of a multi-constellation MSM7 stream. Older corrections only delay newer ones. */
export const MAX_QUEUE_LENGTH = 16_384;

/** iOS reports a write without response as complete at once, and drops it if the radio's queue is full. */
const WRITES_PER_BURST = 4;
const MIN_BURST_INTERVAL_MS = 15;
/** A Bluetooth module forwards to the GNSS chip through a small buffer and a UART, commonly at 11.5 bytes/ms. */
const MAX_BURST_LENGTH = 512;
const MAX_BYTES_PER_MS = 10;

/**
 * Forwards RTCM frames in order, one write at a time, each within the stream's limit. On overflow it discards the
 * oldest whole frames. `onWriteResult` receives the error of each burst of writes, or undefined.
 */
export function createCorrectionWriter(
  stream: ByteStream,
  onWriteResult: (error?: unknown) => void,
): CorrectionWriter {
  const burstLength = Math.min(stream.maxWriteLength * WRITES_PER_BURST, MAX_BURST_LENGTH);
  const burstTimer = createTimer();
  const queue: Uint8Array[] = [];
  let queueLength = 0;
  /** The unsent end of a frame whose start was written. It is never discarded. */
  let remainder: Uint8Array = new Uint8Array(0);
  let nextBurstAt = 0;
  let isWriting = false;
  let isStopped = false;

  function dequeueFrame(): Uint8Array {
    queueLength -= queue[0].length;
    return queue.shift()!;
  }

  function takeBurst(): Uint8Array {
    let bytes = remainder;
    while (bytes.length < burstLength && queue.length > 0) bytes = concatBytes([bytes, dequeueFrame()]);
    remainder = bytes.subarray(burstLength);
    return bytes.subarray(0, burstLength);
  }

  async function writeBurst(): Promise<unknown> {
    const burst = takeBurst();
    nextBurstAt = performance.now() + Math.max(MIN_BURST_INTERVAL_MS, burst.length / MAX_BYTES_PER_MS);
    try {
      for (let offset = 0; offset < burst.length && !isStopped; offset += stream.maxWriteLength) {
        await stream.write(burst.subarray(offset, offset + stream.maxWriteLength));
      }
    } catch (error) {
      return error;
    }
  }

  async function drainQueue(): Promise<void> {
    while (!isWriting && !isStopped && remainder.length + queueLength > 0) {
      const delayMs = nextBurstAt - performance.now();
      if (delayMs > 0) return burstTimer.start(Math.ceil(delayMs), drainQueue);
      isWriting = true;
      const error = await writeBurst();
      isWriting = false;
      if (!isStopped) onWriteResult(error);
    }
  }

  return {
    enqueueFrames(frames) {
      for (const frame of frames) {
        queue.push(frame);
        queueLength += frame.length;
      }
      while (queueLength > MAX_QUEUE_LENGTH) dequeueFrame();
      void drainQueue();
    },
    stop() {
      isStopped = true;
      burstTimer.stop();
    },
  };
}
