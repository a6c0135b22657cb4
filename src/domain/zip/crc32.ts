import { ZipPassThrough } from 'fflate';

/** fflate exposes its CRC-32 only as a property of an archive entry. */
export function computeCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
