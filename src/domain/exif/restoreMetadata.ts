import { strFromU8, strToU8 } from 'fflate';
import type { EncodedImage, Size } from '../media/imageGeometry';
import {
  buildExifSegment,
  countFreeBytes,
  erasePreviews,
  isExifSegment,
  parseExifSegment,
} from './exifSegment';
import {
  eraseEmbeddedJpegs,
  hasIdentifier,
  type JpegSegment,
  MARKERS,
  MAX_PAYLOAD_BYTES,
  parseJpeg,
  serializeJpeg,
} from './jpegSegments';
import { TAGS } from './tags';
import { findEntry, type TiffBlock, type TiffDirectory } from './TiffBlock';

const UPRIGHT_ORIENTATION = 1;
const XMP_IDENTIFIER = 'http://ns.adobe.com/xap/1.0/\0';
/** The fields before the dimensions of the JFIF thumbnail. */
const JFIF_HEADER_BYTES = 12;

function patchGeometry(tiff: TiffBlock, directory: TiffDirectory, { width, height }: Size): void {
  tiff.patchInteger(directory, TAGS.Orientation, UPRIGHT_ORIENTATION);
  for (const tag of [TAGS.ImageWidth, TAGS.PixelXDimension]) tiff.patchInteger(directory, tag, width);
  for (const tag of [TAGS.ImageLength, TAGS.PixelYDimension]) tiff.patchInteger(directory, tag, height);
}

function replaceThumbnail(tiff: TiffBlock, thumbnail: EncodedImage): void {
  const directory = tiff.readThumbnailDirectory();
  erasePreviews(tiff);
  if (findEntry(directory, TAGS.JPEGInterchangeFormat) && thumbnail.bytes.length < countFreeBytes(tiff)) {
    tiff.patchInteger(directory, TAGS.JPEGInterchangeFormat, tiff.appendBytes(thumbnail.bytes));
    tiff.patchInteger(directory, TAGS.JPEGInterchangeFormatLength, thumbnail.bytes.length);
    patchGeometry(tiff, directory, thumbnail);
  } else if ([TAGS.JPEGInterchangeFormat, TAGS.StripOffsets].some((tag) => findEntry(directory, tag))) {
    tiff.unlinkThumbnailDirectory();
  }
}

/** XMP repeats the orientation and dimensions, as attributes or elements, and can hold a base64 thumbnail. */
function correctXmp(payload: Uint8Array, { width, height }: Size): Uint8Array {
  const values: Record<string, number> = {
    'tiff:Orientation': UPRIGHT_ORIENTATION,
    'tiff:ImageWidth': width,
    'tiff:ImageLength': height,
    'exif:PixelXDimension': width,
    'exif:PixelYDimension': height,
  };
  const pattern = new RegExp(`(${Object.keys(values).join('|')})(=["']|>)\\d+`, 'g');
  // Latin-1 maps each byte to one character, so UTF-8 text passes through unchanged.
  const text = strFromU8(payload, true)
    .replace(pattern, (_, name: string, separator: string) => name + separator + values[name])
    .replace(/(x[am]pGImg:image|GImage:Data)(?:(=["'])[^"']*|(>)[^<]*)/g, '$1$2$3');
  // The padding before the packet's trailer compensates for longer numbers.
  const excessLength = Math.max(0, text.length - MAX_PAYLOAD_BYTES);
  return strToU8(text.replace(new RegExp(`\\s{${excessLength}}(?=<\\?xpacket end)`), ''), true);
}

/**
 * Undefined for a segment that describes the old pixels: coding tables, the colour profile, and the vendor
 * segments that hold previews, depth maps and gain maps.
 */
function correctSegment(segment: JpegSegment, size: Size, thumbnail: EncodedImage): JpegSegment | undefined {
  const { marker, payload } = segment;
  const tiff = isExifSegment(segment) && parseExifSegment(segment);
  if (tiff) {
    patchGeometry(tiff, tiff.readRootDirectory(), size);
    patchGeometry(tiff, tiff.readSubdirectory(TAGS.ExifIFDPointer), size);
    replaceThumbnail(tiff, thumbnail);
    return buildExifSegment(tiff);
  }
  if (marker === MARKERS.app1 && hasIdentifier(segment, XMP_IDENTIFIER)) {
    const xmp = correctXmp(payload, size);
    return xmp.length <= MAX_PAYLOAD_BYTES ? { marker, payload: xmp } : undefined;
  }
  if (marker === MARKERS.app0 && hasIdentifier(segment, 'JFIF\0')) {
    return { marker, payload: Uint8Array.of(...payload.subarray(0, JFIF_HEADER_BYTES), 0, 0) };
  }
  if (marker !== MARKERS.app13 && marker !== MARKERS.comment) return undefined;
  const copy = new Uint8Array(payload);
  eraseEmbeddedJpegs(copy);
  return { marker, payload: copy };
}

/** APP2 holds the colour profile and APP14 the colour transform. */
function isCodingSegment({ marker }: JpegSegment): boolean {
  return marker < MARKERS.app0 || marker === MARKERS.app2 || marker === MARKERS.app14;
}

/**
 * Gives the upright image `edited` the EXIF, XMP, IPTC and comments of `original`. Orientation and dimensions are
 * corrected, `thumbnail` replaces the EXIF thumbnail, and every other embedded picture is erased.
 */
export function restoreMetadata(
  original: Uint8Array,
  edited: EncodedImage,
  thumbnail: EncodedImage,
): Uint8Array {
  const metadata = parseJpeg(original).segments.flatMap(
    (segment) => correctSegment(segment, edited, thumbnail) ?? [],
  );
  const { segments, imageData } = parseJpeg(edited.bytes);
  return serializeJpeg({ segments: [...metadata, ...segments.filter(isCodingSegment)], imageData });
}
