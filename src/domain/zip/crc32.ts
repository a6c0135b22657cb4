import { ZipPassThrough } from 'fflate';

export interface Crc32 {
  update: (chunk: Uint8Array) => void;
  /** The checksum of all chunks. Call it once. */
  digest: () => number;
}

/** fflate exposes its CRC-32 only as a property of an archive entry. */
export function createCrc32(): Crc32 {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  return {
    update: (chunk) => entry.push(chunk),
    digest() {
      entry.push(new Uint8Array(0), true);
      return entry.crc >>> 0;
    },
  };
}

export function computeCrc32(bytes: Uint8Array): number {
  const checksum = createCrc32();
  checksum.update(bytes);
  return checksum.digest();
}
