import dayjs from 'dayjs';
import { strToU8 } from 'fflate';
import type { GeographicPosition } from '@/types/primitives';
import {
  buildExifSegment,
  countFreeBytes,
  erasePreviews,
  isExifSegment,
  parseExifSegment,
} from './exifSegment';
import { MARKERS, parseJpeg, serializeJpeg } from './jpegSegments';
import { FIELD_TYPES, GPS_TAGS, TAGS } from './tags';
import { buildTextField, findEntry, TiffBlock, type TiffField } from './TiffBlock';

/** A microarcsecond is 0.03 mm on the ground. */
const UNITS_PER_ARCSECOND = 1_000_000;

export interface GpsTags extends GeographicPosition {
  /** Of the solution. */
  timestamp: number;
  /** Metres above sea level. */
  altitude?: number;
  horizontalErrorMeters?: number;
  /** Degrees clockwise from true north. */
  heading?: number;
  isDifferential: boolean;
  /** ASCII. */
  processingMethod: string;
}

function buildAngleField(tag: number, degrees: number): TiffField {
  const units = Math.round(Math.abs(degrees) * 3600 * UNITS_PER_ARCSECOND);
  const unitsPerMinute = 60 * UNITS_PER_ARCSECOND;
  const minutes = Math.floor(units / unitsPerMinute);
  const integers = [
    Math.floor(minutes / 60),
    1,
    minutes % 60,
    1,
    units % unitsPerMinute,
    UNITS_PER_ARCSECOND,
  ];
  return { tag, type: FIELD_TYPES.rational, integers };
}

/** With three decimals. */
function buildDecimalField(tag: number, ...values: number[]): TiffField {
  return {
    tag,
    type: FIELD_TYPES.rational,
    integers: values.flatMap((value) => [Math.round(value * 1000), 1000]),
  };
}

function buildUntypedField(tag: number, text: string): TiffField {
  return { tag, type: FIELD_TYPES.undefined, integers: [...strToU8(text)] };
}

function listGpsFields(gps: GpsTags): TiffField[] {
  const { lat, lon, altitude, heading, horizontalErrorMeters } = gps;
  const [date, time] = new Date(gps.timestamp).toISOString().slice(0, -1).split('T');
  const fields = [
    { tag: GPS_TAGS.VersionID, type: FIELD_TYPES.byte, integers: [2, 3, 0, 0] },
    buildTextField(GPS_TAGS.LatitudeRef, lat < 0 ? 'S' : 'N'),
    buildAngleField(GPS_TAGS.Latitude, lat),
    buildTextField(GPS_TAGS.LongitudeRef, lon < 0 ? 'W' : 'E'),
    buildAngleField(GPS_TAGS.Longitude, lon),
    buildTextField(GPS_TAGS.DateStamp, date.replace(/-/g, ':')),
    buildDecimalField(GPS_TAGS.TimeStamp, ...time.split(':').map(Number)),
    buildUntypedField(GPS_TAGS.ProcessingMethod, `ASCII\0\0\0${gps.processingMethod}`),
    { tag: GPS_TAGS.Differential, type: FIELD_TYPES.short, integers: [Number(gps.isDifferential)] },
  ];
  if (altitude !== undefined) {
    fields.push(
      { tag: GPS_TAGS.AltitudeRef, type: FIELD_TYPES.byte, integers: [Number(altitude < 0)] },
      buildDecimalField(GPS_TAGS.Altitude, Math.abs(altitude)),
    );
  }
  if (heading !== undefined) {
    fields.push(
      buildTextField(GPS_TAGS.ImgDirectionRef, 'T'),
      buildDecimalField(GPS_TAGS.ImgDirection, heading),
    );
  }
  if (horizontalErrorMeters !== undefined) {
    fields.push(buildDecimalField(GPS_TAGS.HPositioningError, horizontalErrorMeters));
  }
  return fields;
}

function appendCaptureFields(tiff: TiffBlock, takenAt: number, gps: GpsTags | undefined): void {
  const exif = tiff.readSubdirectory(TAGS.ExifIFDPointer);
  const exifFields = [
    buildTextField(TAGS.DateTimeOriginal, dayjs(takenAt).format('YYYY:MM:DD HH:mm:ss')),
    buildTextField(TAGS.OffsetTimeOriginal, dayjs(takenAt).format('Z')),
    ...(findEntry(exif, TAGS.ExifVersion) ? [] : [buildUntypedField(TAGS.ExifVersion, '0232')]),
  ];
  const buildPointer = (tag: number, offset: number): TiffField => ({
    tag,
    type: FIELD_TYPES.long,
    integers: [offset],
  });
  tiff.setRootFields([
    buildPointer(TAGS.ExifIFDPointer, tiff.appendDirectory(exifFields, exif)),
    ...(gps ? [buildPointer(TAGS.GPSInfoIFDPointer, tiff.appendDirectory(listGpsFields(gps)))] : []),
  ]);
}

/**
 * Adds the time, its zone offset and the position to a camera's JPEG, and keeps its other tags and its image data.
 * In a full segment they replace the thumbnail. If they still do not fit, the result is `jpeg` itself.
 */
export function writeCaptureTags(jpeg: Uint8Array, takenAt: number, gps: GpsTags | undefined): Uint8Array {
  const { segments, imageData } = parseJpeg(jpeg);
  const cameraSegment = segments.find(isExifSegment);
  for (const keepsThumbnail of [true, false]) {
    const tiff = parseExifSegment(cameraSegment) ?? TiffBlock.createEmpty();
    if (!keepsThumbnail) {
      erasePreviews(tiff);
      tiff.unlinkThumbnailDirectory();
    }
    appendCaptureFields(tiff, takenAt, gps);
    if (countFreeBytes(tiff) < 0) continue;
    const newSegments = segments.filter((segment) => segment !== cameraSegment);
    newSegments.splice(segments[0]?.marker === MARKERS.app0 ? 1 : 0, 0, buildExifSegment(tiff));
    return serializeJpeg({ segments: newSegments, imageData });
  }
  return jpeg;
}
