import Encoding from 'encoding-japanese';

export function detectEncoding(bytes: Uint8Array): Encoding.Encoding {
  return Encoding.detect(bytes, ['UTF8', 'SJIS', 'UTF16']) || 'AUTO';
}

/** Decodes UTF-8, Shift_JIS (CP932) or the UTF-16 that Excel saves. A UTF-8 byte order mark is kept. */
export function decodeText(bytes: Uint8Array, from: Encoding.Encoding = detectEncoding(bytes)): string {
  return Encoding.convert(bytes, { to: 'UNICODE', from, type: 'string' });
}

const QUESTION_MARK = 0x3f;
const NON_ASCII_CHARACTER = /[^\0-\x7f]/gu;
/** Everything except ASCII and half-width katakana. */
const DOUBLE_BYTE_CHARACTER = /[^\0-\x7f\uff61-\uff9f]/gu;

/** Writes `?` for each character that `findUnencodableCharacters` returns. */
export function encodeCp932(text: string): Uint8Array {
  return Uint8Array.from(Encoding.convert(text, { to: 'SJIS', from: 'UNICODE', type: 'array' }));
}

/** The distinct characters of `text` that CP932 lacks, in order of appearance. */
export function findUnencodableCharacters(text: string): string[] {
  const characters = new Set(text.match(NON_ASCII_CHARACTER));
  return [...characters].filter((character) => encodeCp932(character)[0] === QUESTION_MARK);
}

/** An unencodable character counts as two bytes, so the result is an upper bound. */
export function countCp932Bytes(text: string): number {
  return text.replace(DOUBLE_BYTE_CHARACTER, '__').length;
}

/** The longest prefix of `text` that fits in `maxByteCount` bytes of CP932. */
export function truncateToCp932Bytes(text: string, maxByteCount: number): string {
  if (text.length * 2 <= maxByteCount) return text;
  let prefix = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countCp932Bytes(character);
    if (byteCount > maxByteCount) break;
    prefix += character;
  }
  return prefix;
}
