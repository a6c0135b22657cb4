import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildRtcmFrame, encodeText, joinBytes, splitBytes } from '../../../tests/support/receiver/gnssBytes';
import { AppError } from '../AppError';
import { createNtripResponseParser } from './ntripResponse';
import { createRtcmFramer } from './rtcmFramer';

const PROPERTY_OPTIONS = { seed: 2101, numRuns: 100 };
const CHUNKED_HEADER = 'HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\nTransfer-Encoding: chunked\r\n\r\n';

function readFrames(...chunks: Uint8Array[]) {
  const frames: Uint8Array[] = [];
  const pushBody = createRtcmFramer();
  chunks.forEach(
    createNtripResponseParser({
      onContent: () => undefined,
      onBody: (body) => frames.push(...pushBody(body)),
    }),
  );
  return frames;
}

it.each([
  'ICY 200 OK\r\n',
  'ICY 200 OK\r\nServer: x\r\n\r\n',
  'HTTP/1.1 200 OK\nContent-Type: gnss/data\n\n',
  CHUNKED_HEADER,
])('recovers every frame after %j for any packet and chunk length', (header) => {
  const length = fc.integer({ min: 1, max: 400 });
  const frameList = fc.array(fc.uint8Array({ maxLength: 1023, size: 'medium' }).map(buildRtcmFrame), {
    minLength: 1,
  });
  const property = fc.property(frameList, length, length, (frames, chunkLength, packetLength) => {
    const body =
      header === CHUNKED_HEADER
        ? splitBytes(joinBytes(frames), chunkLength).flatMap((chunk) => [
            encodeText(`${chunk.length.toString(16)};x=1\r\n`),
            chunk,
            encodeText('\r\n'),
          ])
        : frames;
    expect(readFrames(...splitBytes(joinBytes([encodeText(header), ...body]), packetLength))).toEqual(frames);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('skips a partial and a corrupted frame', () => {
  const frame = buildRtcmFrame(Uint8Array.of(1, 2, 3, 4));
  const corruptedFrame = frame.map((byte, index) => (index === 4 ? 9 : byte));
  expect(readFrames(encodeText('ICY 200 OK\r\n'), frame.subarray(2), corruptedFrame, frame)).toEqual([frame]);
});

it.each([
  ['wrongPassword', 'HTTP/1.0 401 Unauthorized\r\n'],
  ['wrongPassword', 'ERROR - Bad Password\r\n'],
  ['unknownMountpoint', 'HTTP/1.1 404 Not Found\r\n'],
  ['casterRefused', 'HTTP/1.1 503 Service Unavailable\r\n'],
  ['invalidResponse', 'SSH-2.0-OpenSSH\r\n'],
  ['invalidResponse', `${CHUNKED_HEADER}xyz\r\n`],
  ['invalidResponse', 'x'.repeat(5000)],
])('reports %s (case %#)', (code, response) => {
  expect(() => readFrames(encodeText(response))).toThrow(`receiver:${code}`);
});

it('throws nothing but AppError for arbitrary bytes', () => {
  const property = fc.property(
    fc.constantFrom('', CHUNKED_HEADER),
    fc.uint8Array({ size: 'large' }),
    (header, bytes) => {
      try {
        return readFrames(encodeText(header), bytes).length === 0;
      } catch (error) {
        return error instanceof AppError;
      }
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
