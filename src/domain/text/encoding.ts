import Encoding from 'encoding-japanese';

/** Decodes UTF-8 or Shift_JIS (CP932), the encodings of Japanese survey files. A byte order mark is kept. */
export function decodeText(bytes: Uint8Array): string {
  return Encoding.convert(bytes, {
    to: 'UNICODE',
    from: Encoding.detect(bytes, ['UTF8', 'SJIS']) || undefined,
    type: 'string',
  });
}
