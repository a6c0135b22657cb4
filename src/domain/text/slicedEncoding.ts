import type { Encoding } from 'encoding-japanese';
import { strToU8 } from 'fflate';
import { concatBytes } from '../bytes';
import type { Task } from '../task';
import { decodeText, detectEncoding, encodeCp932, findUnencodableCharacters } from './encoding';

const SLICE_LENGTH = 32_768;
/** Without a JIT, the library checks this many bytes in about 0.1 s. */
const DETECTION_LENGTH = 2_097_152;
const MAX_ASCII_BYTE = 0x7f;
/** In UTF-8 and in CP932, a byte below this value is a whole character. */
const MIN_TRAIL_BYTE = 0x40;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

/** At least `minLength` bytes from `start`, up to a character boundary. */
export function sliceEncodedText(
  bytes: Uint8Array,
  start: number,
  minLength: number = SLICE_LENGTH,
): Uint8Array {
  let end = start + minLength;
  while (bytes[end - 1] >= MIN_TRAIL_BYTE) end += 1;
  return bytes.subarray(start, end);
}

/** `decodeText` in slices, so that a large file does not block the screen. Leading ASCII shows no encoding. */
export function* decodeTextInSlices(bytes: Uint8Array): Task<string> {
  const texts: string[] = [];
  let encoding: Encoding | undefined;
  for (let offset = 0; offset < bytes.length;) {
    if (!encoding && sliceEncodedText(bytes, offset).some((byte) => byte > MAX_ASCII_BYTE))
      encoding = detectEncoding(sliceEncodedText(bytes, offset, DETECTION_LENGTH));
    // UTF-16 states its byte order only at the start.
    const slice = sliceEncodedText(bytes, offset, encoding === 'UTF16' ? bytes.length : SLICE_LENGTH);
    texts.push(decodeText(slice, encoding));
    offset += slice.length;
    yield offset / bytes.length;
  }
  return texts.join('');
}

export function* encodeTextInSlices(
  text: string,
  encoding: 'utf-8' | 'cp932',
): Task<{ bytes: Uint8Array; unencodableCharacters: string[] }> {
  const parts: Uint8Array[] = [];
  const unencodableCharacters = new Set<string>();
  for (let start = 0; start < text.length;) {
    const end = start + SLICE_LENGTH + Number(HIGH_SURROGATE.test(text.charAt(start + SLICE_LENGTH - 1)));
    const slice = text.slice(start, end);
    if (encoding === 'cp932')
      findUnencodableCharacters(slice).forEach((character) => unencodableCharacters.add(character));
    parts.push(encoding === 'cp932' ? encodeCp932(slice) : strToU8(slice));
    yield start / text.length;
    start = end;
  }
  return { bytes: concatBytes(parts), unencodableCharacters: [...unencodableCharacters] };
}
