import Encoding from 'encoding-japanese';
import { strToU8 } from 'fflate';
import { concatBytes } from '../bytes';
import type { Task } from '../task';
import { decodeText, encodeCp932, findUnencodableCharacters } from './encoding';

const SLICE_LENGTH = 32_768;
/** In UTF-8 and in CP932, a byte below this value is a whole character. */
const MIN_TRAIL_BYTE = 0x40;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

/** At least SLICE_LENGTH bytes from `start`, up to a character boundary. */
export function sliceEncodedText(bytes: Uint8Array, start: number): Uint8Array {
  let end = start + SLICE_LENGTH;
  while (bytes[end - 1] >= MIN_TRAIL_BYTE) end += 1;
  return bytes.subarray(start, end);
}

/** The result of `decodeText`, computed in slices so that a large file does not block the screen. */
export function* decodeTextInSlices(bytes: Uint8Array): Task<string> {
  for (const from of ['UTF8', 'SJIS'] as const) {
    const texts: string[] = [];
    let offset = 0;
    while (offset < bytes.length) {
      const slice = sliceEncodedText(bytes, offset);
      if (!Encoding.detect(slice, from)) break;
      texts.push(Encoding.convert(slice, { to: 'UNICODE', from, type: 'string' }));
      offset += slice.length;
      yield offset / bytes.length;
    }
    if (offset === bytes.length) return texts.join('');
  }
  return decodeText(bytes);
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
