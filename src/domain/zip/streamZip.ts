import { deflateSync, strToU8 } from 'fflate';
import { concatBytes } from '../bytes';
import { clampValue } from '../math';
import { computeCrc32 } from './crc32';

// PKWARE APPNOTE 6.3.10, section 4.3. fflate's writer has no ZIP64, and 1,000 photos exceed its 4 GiB.

export interface ZipEntry {
  /** With `/` between directories. */
  name: string;
  bytes: Uint8Array;
  /** Default: now. */
  modifiedAt?: number;
  /** For text. An image does not shrink. */
  isCompressed?: boolean;
}

type Field = [byteCount: number, value: number];

const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_NAME_FLAG = 0x0800;
const DEFLATE_METHOD = 8;

/** Little-endian. */
function encodeFields(...fields: Field[]): Uint8Array {
  return Uint8Array.from(
    fields.flatMap(([length, value]) =>
      Array.from({ length }, (_, index) => Math.floor(value / 256 ** index) % 256),
    ),
  );
}

/** MS-DOS time and date, in the device's time zone. */
function listTimeFields(timestamp: number): Field[] {
  const date = new Date(timestamp);
  const yearOffset = clampValue(date.getFullYear() - 1980, 0, 127);
  return [
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, (yearOffset << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
  ];
}

function encodeHeaders(
  entry: ZipEntry,
  storedSize: number,
  offset: number,
): Record<'local' | 'central', Uint8Array> {
  const name = strToU8(entry.name);
  const isZip64 = offset >= MAX_UINT32;
  const extra = isZip64 ? encodeFields([2, 1], [2, 8], [8, offset]) : new Uint8Array();
  const sharedFields: Field[] = [
    [2, isZip64 ? ZIP64_VERSION : BASE_VERSION],
    [2, UTF8_NAME_FLAG],
    [2, entry.isCompressed ? DEFLATE_METHOD : 0],
    ...listTimeFields(entry.modifiedAt ?? Date.now()),
    [4, computeCrc32(entry.bytes)],
    [4, storedSize],
    [4, entry.bytes.length],
    [2, name.length],
  ];
  // The ten zero bytes are the comment length, the disk number and the attributes.
  const locationFields: Field[] = [
    [2, extra.length],
    [10, 0],
    [4, Math.min(offset, MAX_UINT32)],
  ];
  return {
    local: concatBytes([encodeFields([4, 0x04034b50], ...sharedFields, [2, 0]), name]),
    central: concatBytes([
      encodeFields([4, 0x02014b50], [2, ZIP64_VERSION], ...sharedFields, ...locationFields),
      name,
      extra,
    ]),
  };
}

function encodeEndRecords(entryCount: number, directorySize: number, directoryOffset: number): Uint8Array {
  const count: Field = [2, Math.min(entryCount, MAX_UINT16)];
  const offset: Field = [4, Math.min(directoryOffset, MAX_UINT32)];
  const endRecord = encodeFields([4, 0x06054b50], [4, 0], count, count, [4, directorySize], offset, [2, 0]);
  if (entryCount < MAX_UINT16 && directoryOffset < MAX_UINT32) return endRecord;
  return concatBytes([
    encodeFields([4, 0x06064b50], [8, 44], [2, ZIP64_VERSION], [2, ZIP64_VERSION], [8, 0]),
    encodeFields([8, entryCount], [8, entryCount], [8, directorySize], [8, directoryOffset]),
    encodeFields([4, 0x07064b50], [4, 0], [8, directoryOffset + directorySize], [4, 1]),
    endRecord,
  ]);
}

/** Yields a ZIP archive in parts. It requests an entry only after the previous one has been consumed. */
export async function* streamZip(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const centralHeaders: Uint8Array[] = [];
  let offset = 0;
  for await (const entry of entries) {
    const content = entry.isCompressed ? deflateSync(entry.bytes) : entry.bytes;
    const { local, central } = encodeHeaders(entry, content.length, offset);
    centralHeaders.push(central);
    offset += local.length + content.length;
    yield local;
    yield content;
  }
  const directory = concatBytes(centralHeaders);
  yield concatBytes([directory, encodeEndRecords(centralHeaders.length, directory.length, offset)]);
}
