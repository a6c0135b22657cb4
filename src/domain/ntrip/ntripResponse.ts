import { AppError } from '../AppError';

type NtripContent = 'corrections' | 'source_table';

export interface NtripResponseListener {
  onContent: (content: NtripContent) => void;
  /** The body, without HTTP chunk framing. */
  onBody: (bytes: Uint8Array) => void;
}

const LINE_FEED = 0x0a;
const MAX_LINE_LENGTH = 4096;

/** Returns the content of a version 1 response, or undefined when HTTP headers follow. */
function parseStatusLine(line: string): NtripContent | undefined {
  if (/^ICY 200/i.test(line)) return 'corrections';
  if (/^SOURCETABLE 200/i.test(line)) return 'source_table';
  const status = /^(?:HTTP\/\d\.\d|ICY) (\d{3})/i.exec(line)?.[1];
  if (status === '200') return undefined;
  if (status === '401' || status === '403' || /bad password/i.test(line)) {
    throw new AppError('receiver:wrongPassword');
  }
  if (status === '404') throw new AppError('receiver:unknownMountpoint');
  throw status
    ? new AppError('receiver:casterRefused', { status })
    : new AppError('receiver:invalidResponse');
}

/**
 * Returns a function that accepts an untrusted NTRIP 1 or 2 response in chunks of any size, and throws an AppError
 * for a refusal. The status line alone decides a version 1 response, because data can follow it without an empty
 * line. Any headers there stay in the body, where the RTCM framer and the table parser skip them.
 */
export function createNtripResponseParser({
  onContent,
  onBody,
}: NtripResponseListener): (bytes: Uint8Array) => void {
  let state: 'status' | 'headers' | 'chunk_size' = 'status';
  let line = '';
  let remainingBodyLength = 0;
  let isChunked = false;
  let content: NtripContent = 'corrections';

  function startBody(bodyContent: NtripContent): void {
    state = 'chunk_size';
    remainingBodyLength = isChunked ? 0 : Infinity;
    onContent(bodyContent);
  }

  function handleLine(text: string): void {
    if (state === 'status') {
      const versionOneContent = parseStatusLine(text);
      if (versionOneContent) startBody(versionOneContent);
      else state = 'headers';
    } else if (state === 'headers') {
      if (/^transfer-encoding:.*chunked/i.test(text)) isChunked = true;
      if (/^content-type:.*sourcetable/i.test(text)) content = 'source_table';
      if (text === '') startBody(content);
    } else if (text !== '') {
      const sizeText = /^[\da-f]{1,8}\b/i.exec(text)?.[0];
      if (!sizeText) throw new AppError('receiver:invalidResponse');
      remainingBodyLength = parseInt(sizeText, 16);
    }
  }

  return function pushBytes(bytes) {
    let offset = 0;
    while (offset < bytes.length) {
      if (remainingBodyLength > 0) {
        const body = bytes.subarray(offset, Math.min(bytes.length, offset + remainingBodyLength));
        offset += body.length;
        remainingBodyLength -= body.length;
        onBody(body);
      } else if (bytes[offset] === LINE_FEED) {
        offset += 1;
        handleLine(line.trim());
        line = '';
      } else {
        line += String.fromCharCode(bytes[offset++]);
        if (line.length > MAX_LINE_LENGTH) throw new AppError('receiver:invalidResponse');
      }
    }
  };
}
