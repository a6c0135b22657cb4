import dayjs from 'dayjs';
import type { GeographicPosition } from '@/types/primitives';
import { type ExifSummary, MAX_EXIF_TEXT_LENGTH } from '@/types/records/photo';
import { isExifSegment, parseExifSegment } from './exifSegment';
import { parseJpeg } from './jpegSegments';
import { GPS_TAGS, TAGS } from './tags';
import type { TiffBlock, TiffDirectory } from './TiffBlock';

export interface ExifContent {
  summary: ExifSummary;
  takenAt?: number;
  position?: GeographicPosition;
  horizontalErrorMeters?: number;
  /** Degrees clockwise from true north. */
  heading?: number;
}

function readSummary(tiff: TiffBlock): ExifSummary {
  const root = tiff.readRootDirectory();
  const exif = tiff.readSubdirectory(TAGS.ExifIFDPointer);
  const readText = (directory: TiffDirectory, tag: number): string | undefined =>
    tiff.readText(directory, tag)?.slice(0, MAX_EXIF_TEXT_LENGTH);
  const summary: ExifSummary = {
    Make: readText(root, TAGS.Make),
    Model: readText(root, TAGS.Model),
    Software: readText(root, TAGS.Software),
    DateTimeOriginal: readText(exif, TAGS.DateTimeOriginal),
    OffsetTimeOriginal: readText(exif, TAGS.OffsetTimeOriginal),
    ExposureTime: tiff.readNumber(exif, TAGS.ExposureTime),
    FNumber: tiff.readNumber(exif, TAGS.FNumber),
    ISO: tiff.readNumber(exif, TAGS.PhotographicSensitivity),
    FocalLength: tiff.readNumber(exif, TAGS.FocalLength),
  };
  return Object.fromEntries(Object.entries(summary).filter(([, value]) => value !== undefined));
}

/** A time without an offset is in the device's time zone. A camera whose clock was never set writes zeros. */
function parseTakenAt({ DateTimeOriginal = '', OffsetTimeOriginal = '' }: ExifSummary): number | undefined {
  const match = /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(DateTimeOriginal);
  if (!match) return undefined;
  const date = match.slice(1, 4).join('-');
  if (dayjs(date).format('YYYY-MM-DD') !== date) return undefined;
  const offset = /^[+-]\d\d:\d\d$/.test(OffsetTimeOriginal) ? OffsetTimeOriginal : '';
  const timestamp = Date.parse(`${date}T${match[4]}${offset}`);
  return Number.isNaN(timestamp) ? undefined : timestamp;
}

function readPosition(tiff: TiffBlock, gps: TiffDirectory): GeographicPosition | undefined {
  function readAngle(tag: number, referenceTag: number): number {
    const [degrees = NaN, minutes, seconds] = tiff.readNumbers(gps, tag);
    const sign = /^[SW]/.test(tiff.readText(gps, referenceTag) ?? '') ? -1 : 1;
    // Some cameras write an unused part as 0/0.
    return sign * (degrees + (minutes || 0) / 60 + (seconds || 0) / 3600);
  }
  const lat = readAngle(GPS_TAGS.Latitude, GPS_TAGS.LatitudeRef);
  const lon = readAngle(GPS_TAGS.Longitude, GPS_TAGS.LongitudeRef);
  // Status V marks a camera's last known position, and the Tokyo datum is 450 m from JGD2011.
  const isUsable =
    tiff.readText(gps, GPS_TAGS.Status) !== 'V' &&
    !/tokyo/i.test(tiff.readText(gps, GPS_TAGS.MapDatum) ?? '');
  // Android's photo picker hides a position by replacing it with zeros.
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isUsable && isValid ? { lat, lon } : undefined;
}

/** Throws AppError unless `jpeg` is a complete JPEG file. Damaged EXIF only omits values. */
export function readExif(jpeg: Uint8Array): ExifContent {
  const tiff = parseExifSegment(parseJpeg(jpeg).segments.find(isExifSegment));
  if (!tiff) return { summary: {} };
  const summary = readSummary(tiff);
  const gps = tiff.readSubdirectory(TAGS.GPSInfoIFDPointer);
  const direction = tiff.readNumber(gps, GPS_TAGS.ImgDirection);
  const isTrueDirection = direction !== undefined && tiff.readText(gps, GPS_TAGS.ImgDirectionRef) === 'T';
  return {
    summary,
    takenAt: parseTakenAt(summary),
    position: readPosition(tiff, gps),
    horizontalErrorMeters: tiff.readNumber(gps, GPS_TAGS.HPositioningError) || undefined,
    heading: isTrueDirection ? direction % 360 : undefined,
  };
}
