import { Inflate } from 'fflate';
import { AppError } from '../AppError';
import { BYTES_PER_MEGABYTE } from '../bytes';
import { scaleProgress, type Task } from '../task';
import { decodeText } from '../text/encoding';
import { createCrc32 } from '../zip/crc32';

const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
const MAX_ARCHIVE_DEPTH = 3;
/** Deflate expands at most 1032 times, so one chunk gives at most about 2 MB. */
const CHUNK_BYTE_COUNT = 2048;

// Record layouts: PKWARE APPNOTE.TXT, section 4.3.
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER_BYTE_COUNT = 30;
const ENCRYPTED_FLAG = 1;
const Method = { Stored: 0, Deflated: 8 };
const NON_FILE_NAME = /\/$|(?:^|\/)(?:__MACOSX\/|\.DS_Store$)/;

export interface ZipEntry {
  name: string;
  bytes: Uint8Array;
}

interface CompressedEntry extends ZipEntry {
  isDeflated: boolean;
  originalByteCount: number;
  crc: number;
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return (
    bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5) && bytes[3] === bytes[2] + 1
  );
}

/**
 * The files of an archive and of the archives inside it. Throws AppError once they exceed MAX_FILE_BYTE_COUNT in
 * all. fflate's own ZIP readers do not fit: `unzipSync` cannot pause, and `Unzip` searches for signatures, which
 * it also finds inside a nested archive. Neither verifies the checksum.
 */
export function extractZipEntries(bytes: Uint8Array): Task<ZipEntry[]> {
  const files: ZipEntry[] = [];
  let totalByteCount = 0;

  function* extractArchive(archive: Uint8Array, depth: number): Task<ZipEntry[]> {
    if (depth > MAX_ARCHIVE_DEPTH) throw new AppError('formats:unsupportedArchive');
    const entries = readDirectory(archive).filter(({ name }) => !NON_FILE_NAME.test(name));
    for (const entry of entries) totalByteCount += Math.max(entry.originalByteCount, entry.bytes.length);
    if (totalByteCount > MAX_FILE_BYTE_COUNT) {
      throw new AppError('formats:archiveTooLarge', { limit: MAX_FILE_MEGABYTES });
    }
    for (const [index, entry] of entries.entries()) {
      const [start, middle, end] = [0, 0.5, 1].map((share) => (index + share) / entries.length);
      const content = yield* scaleProgress(decompressEntry(entry), start, middle);
      if (isZipArchive(content)) yield* scaleProgress(extractArchive(content, depth + 1), middle, end);
      else files.push({ name: entry.name, bytes: content });
    }
    return files;
  }

  return reportDamage(extractArchive(bytes, 1));
}

/** An offset outside the archive, output beyond the declared size and an invalid deflate stream all throw. */
function* reportDamage<Result>(task: Task<Result>): Task<Result> {
  try {
    return yield* task;
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('formats:damagedArchive', {}, { cause });
  }
}

function readDirectory(archive: Uint8Array): CompressedEntry[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  let endOffset = archive.length - END_RECORD.byteCount;
  const minEndOffset = endOffset - 0xffff;
  while (readUint32(endOffset) !== END_RECORD.signature) {
    endOffset -= 1;
    if (endOffset < minEndOffset) throw new AppError('formats:damagedArchive');
  }

  const entries: CompressedEntry[] = [];
  let offset = readUint32(endOffset + 16);
  while (entries.length < readUint16(endOffset + 10)) {
    if (readUint32(offset) !== DIRECTORY_HEADER.signature) throw new AppError('formats:damagedArchive');
    const method = readUint16(offset + 10);
    if (readUint16(offset + 8) & ENCRYPTED_FLAG || (method !== Method.Stored && method !== Method.Deflated)) {
      throw new AppError('formats:unsupportedArchive');
    }
    const nameStart = offset + DIRECTORY_HEADER.byteCount;
    const nameEnd = nameStart + readUint16(offset + 28);
    const headerOffset = readUint32(offset + 42);
    const dataStart =
      headerOffset + LOCAL_HEADER_BYTE_COUNT + readUint16(headerOffset + 26) + readUint16(headerOffset + 28);
    entries.push({
      name: decodeText(archive.subarray(nameStart, nameEnd)),
      bytes: archive.subarray(dataStart, dataStart + readUint32(offset + 20)),
      isDeflated: method === Method.Deflated,
      originalByteCount: readUint32(offset + 24),
      crc: readUint32(offset + 16),
    });
    offset = nameEnd + readUint16(offset + 30) + readUint16(offset + 32);
  }
  return entries;
}

function* decompressEntry({ bytes, isDeflated, originalByteCount, crc }: CompressedEntry): Task<Uint8Array> {
  const output = new Uint8Array(originalByteCount);
  let byteCount = 0;
  const checksum = createCrc32();
  const appendChunk = (chunk: Uint8Array): void => {
    output.set(chunk, byteCount);
    byteCount += chunk.length;
    checksum.update(chunk);
  };
  const inflater = isDeflated ? new Inflate(appendChunk) : undefined;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTE_COUNT);
    if (inflater) inflater.push(chunk, start + chunk.length === bytes.length);
    else appendChunk(chunk);
    yield start / bytes.length;
  }
  if (byteCount !== originalByteCount || checksum.digest() !== crc)
    throw new AppError('formats:damagedArchive');
  return output;
}
