import { strToU8 } from 'fflate';
import { concatBytes } from '../bytes';
import {
  eraseEmbeddedJpegs,
  hasIdentifier,
  type JpegSegment,
  MARKERS,
  MAX_PAYLOAD_BYTES,
} from './jpegSegments';
import { TAGS } from './tags';
import { TiffBlock } from './TiffBlock';

const EXIF_IDENTIFIER = 'Exif\0\0';

export function isExifSegment(segment: JpegSegment): boolean {
  return segment.marker === MARKERS.app1 && hasIdentifier(segment, EXIF_IDENTIFIER);
}

export function parseExifSegment(segment: JpegSegment | undefined): TiffBlock | undefined {
  return segment && TiffBlock.parseBytes(segment.payload.subarray(EXIF_IDENTIFIER.length));
}

export function buildExifSegment({ bytes }: TiffBlock): JpegSegment {
  return { marker: MARKERS.app1, payload: concatBytes([strToU8(EXIF_IDENTIFIER), bytes]) };
}

/** Negative when `tiff` no longer fits in a segment. */
export function countFreeBytes(tiff: TiffBlock): number {
  return MAX_PAYLOAD_BYTES - EXIF_IDENTIFIER.length - tiff.bytes.length;
}

/** Erases every embedded picture, and frees the thumbnail's space if nothing follows it. Changes no tag. */
export function erasePreviews(tiff: TiffBlock): void {
  const thumbnailDirectory = tiff.readThumbnailDirectory();
  eraseEmbeddedJpegs(tiff.bytes);
  const stripByteCounts = tiff.readNumbers(thumbnailDirectory, TAGS.StripByteCounts);
  tiff.readNumbers(thumbnailDirectory, TAGS.StripOffsets).forEach((offset, index) => {
    if (offset > thumbnailDirectory.offset) tiff.bytes.fill(0, offset, offset + stripByteCounts[index]);
  });

  const thumbnailOffset = tiff.readNumber(thumbnailDirectory, TAGS.JPEGInterchangeFormat) ?? Infinity;
  const directories = [
    tiff.readRootDirectory(),
    tiff.readSubdirectory(TAGS.ExifIFDPointer),
    tiff.readSubdirectory(TAGS.GPSInfoIFDPointer),
    thumbnailDirectory,
  ];
  const isLast = directories.every(({ entries }) =>
    entries.every(
      ({ valueOffset, byteCount }) => byteCount === 0 || valueOffset + byteCount <= thumbnailOffset,
    ),
  );
  if (isLast && !tiff.bytes.subarray(thumbnailOffset).some(Boolean))
    tiff.bytes = tiff.bytes.subarray(0, thumbnailOffset);
}
