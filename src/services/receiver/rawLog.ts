import { concatBytes } from '@/domain/bytes';

/** The latest bytes from the receiver, exactly as they arrived, so that a shared log replays any fault. */
export interface RawLog {
  append(bytes: Uint8Array): void;
  getLength(): number;
  /** The newest `maxLength` bytes. Default: all. */
  readBytes(maxLength?: number): Uint8Array;
  clear(): void;
}

/** About 25 minutes of a multi-constellation receiver. */
const RAW_LOG_CAPACITY = 2_000_000;

export function createRawLog(capacity: number = RAW_LOG_CAPACITY): RawLog {
  const ring = new Uint8Array(capacity);
  let totalLength = 0;

  const getLength = (): number => Math.min(totalLength, capacity);

  return {
    append(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        const part = bytes.subarray(offset, offset + capacity - (totalLength % capacity));
        ring.set(part, totalLength % capacity);
        offset += part.length;
        totalLength += part.length;
      }
    },
    getLength,
    readBytes(maxLength = capacity) {
      const end = totalLength % capacity;
      const start = end - Math.min(maxLength, getLength());
      return start >= 0 ? ring.slice(start, end) : concatBytes([ring.subarray(start), ring.subarray(0, end)]);
    },
    clear() {
      totalLength = 0;
    },
  };
}
