import { AppError } from '../AppError';
import { concatBytes } from '../bytes';

// ITU-T T.81, annex B.
export const MARKERS = {
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app13: 0xed,
  app14: 0xee,
  comment: 0xfe,
} as const;
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_SEGMENT_MARKER = 0xc0;

export const MAX_PAYLOAD_BYTES = 0xffff - 2;
/** Bounds the work on damaged input. Full segments of this number exceed the size limit of a photo. */
const MAX_SEGMENT_COUNT = 1000;

export interface JpegSegment {
  marker: number;
  payload: Uint8Array;
}

/** Views of the source's bytes. */
export interface JpegFile {
  segments: JpegSegment[];
  /** From the first scan to the end of the source. */
  imageData: Uint8Array;
}

function hasJpegSignature(bytes: Uint8Array, offset: number): boolean {
  return (
    bytes[offset] === MARKER_PREFIX &&
    bytes[offset + 1] === START_OF_IMAGE &&
    bytes[offset + 2] === MARKER_PREFIX
  );
}

/** Decoders skip stray bytes between segments, which `isTolerant` also does. */
function splitJpeg(bytes: Uint8Array, isTolerant: boolean): JpegFile | undefined {
  const segments: JpegSegment[] = [];
  let offset = 2;
  while (segments.length < MAX_SEGMENT_COUNT) {
    if (isTolerant) offset = bytes.indexOf(MARKER_PREFIX, offset);
    if (bytes[offset] !== MARKER_PREFIX) return undefined;
    while (bytes[offset + 1] === MARKER_PREFIX) offset += 1;
    const marker = bytes[offset + 1];
    if (marker === START_OF_SCAN) return { segments, imageData: bytes.subarray(offset) };
    const end = offset + 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
    if (!(marker >= FIRST_SEGMENT_MARKER) || end < offset + 4 || end > bytes.length) return undefined;
    segments.push({ marker, payload: bytes.subarray(offset + 4, end) });
    offset = end;
  }
  return undefined;
}

/** Searches backwards, because the marker is almost always the last one. Compressed data cannot contain it. */
function hasEndOfImage(imageData: Uint8Array): boolean {
  let offset = imageData.lastIndexOf(END_OF_IMAGE);
  while (offset > 0 && imageData[offset - 1] !== MARKER_PREFIX) {
    offset = imageData.lastIndexOf(END_OF_IMAGE, offset - 1);
  }
  return offset > 0;
}

/** Also rejects a truncated file, which a decoder would complete with grey. */
export function parseJpeg(bytes: Uint8Array): JpegFile {
  if (!hasJpegSignature(bytes, 0)) throw new AppError('photos:notJpeg');
  const file = splitJpeg(bytes, true);
  if (!file || !hasEndOfImage(file.imageData)) throw new AppError('photos:damagedJpeg');
  return file;
}

export function serializeJpeg({ segments, imageData }: JpegFile): Uint8Array {
  const parts = segments.flatMap(({ marker, payload }) => {
    const length = payload.length + 2;
    return [Uint8Array.of(MARKER_PREFIX, marker, length >> 8, length & 0xff), payload];
  });
  return concatBytes([Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE), ...parts, imageData]);
}

/** Overwrites with zeros each JPEG stream inside `bytes`: thumbnails, and the previews in a MakerNote. */
export function eraseEmbeddedJpegs(bytes: Uint8Array): void {
  for (
    let start = bytes.indexOf(MARKER_PREFIX);
    start >= 0;
    start = bytes.indexOf(MARKER_PREFIX, start + 1)
  ) {
    const file = hasJpegSignature(bytes, start) && splitJpeg(bytes.subarray(start), false);
    if (!file) continue;
    let end = bytes.length - file.imageData.length;
    do end = bytes.indexOf(END_OF_IMAGE, end) + 1;
    while (end > 0 && bytes[end - 2] !== MARKER_PREFIX);
    bytes.fill(0, start, end || bytes.length);
  }
}

/** Whether the segment's payload starts with the ASCII text `identifier`. */
export function hasIdentifier({ payload }: JpegSegment, identifier: string): boolean {
  return [...identifier].every((character, index) => payload[index] === character.charCodeAt(0));
}
