import exifr from 'exifr';
import fc from 'fast-check';
import { decode } from 'jpeg-js';
import { describe, expect, test } from 'vitest';
import { photoTable } from '@/types/records/photo';
import { insertWithPiexif } from '../../../tests/support/piexif';
import { buildPhoto, encodeCells } from '../../../tests/support/photoFixtures';
import { AppError } from '../AppError';
import { buildAddedPhoto } from '../photos/photoSource';
import { MARKERS, parseJpeg, serializeJpeg } from './jpegSegments';
import { readExif } from './readExif';
import { restoreMetadata } from './restoreMetadata';
import { GPS_TAGS, TAGS } from './tags';
import { writeCaptureTags } from './writeCaptureTags';

// piexifjs writes the inputs and exifr reads the results.

const PICTURE = encodeCells([[0xff0000, 0x00ff00, 0x0000ff]]).bytes;
const EDITED = encodeCells([[0xff0000], [0x00ff00]]);
const OLD_THUMBNAIL = Buffer.from(encodeCells([[0x123456]]).bytes);
const NEW_THUMBNAIL = encodeCells([[0xfedcba]]);
const TAKEN_AT = Date.UTC(2026, 4, 12, 0, 30, 15);
const GPS = { lat: 36.1, lon: 140.1, timestamp: TAKEN_AT, isDifferential: true, processingMethod: 'GNSS' };
const CAMERA_GPS = {
  [GPS_TAGS.LatitudeRef]: 'N',
  [GPS_TAGS.Latitude]: [
    [36, 1],
    [30, 1],
    [36, 1],
  ],
  [GPS_TAGS.LongitudeRef]: 'E',
  [GPS_TAGS.Longitude]: [
    [140, 1],
    [15, 1],
    [0, 0],
  ],
};

function buildCameraJpeg({ exif = {}, gps = {} } = {}) {
  return insertWithPiexif(PICTURE, {
    '0th': { [TAGS.Make]: 'RICOH', [TAGS.Orientation]: 6 },
    Exif: {
      [TAGS.DateTimeOriginal]: '2025:03:04 05:06:07',
      [TAGS.PixelXDimension]: 192,
      [TAGS.PixelYDimension]: 64,
      [TAGS.MakerNote]: `before${OLD_THUMBNAIL.toString('latin1')}after`,
      ...exif,
    },
    GPS: { ...CAMERA_GPS, ...gps },
    '1st': { [TAGS.Orientation]: 6 },
    thumbnail: OLD_THUMBNAIL.toString('latin1'),
  });
}

describe('readExif', () => {
  test('reads a time without an offset in the device’s time zone, and the position', () => {
    expect(readExif(buildCameraJpeg())).toMatchObject({
      summary: { Make: 'RICOH' },
      takenAt: new Date(2025, 2, 4, 5, 6, 7).getTime(),
      position: { lat: 36.51, lon: 140.25 },
    });
  });

  test.each(['0000:00:00 00:00:00', '2025:02:30 10:00:00', '2025:02:03 25:00:00', '    :  :     :  :  '])(
    'has no time for "%s"',
    (text) => {
      expect(readExif(buildCameraJpeg({ exif: { [TAGS.DateTimeOriginal]: text } })).takenAt).toBeUndefined();
    },
  );

  test.each([
    ['a void measurement', { [GPS_TAGS.Status]: 'V' }],
    ['the Tokyo datum', { [GPS_TAGS.MapDatum]: 'TOKYO' }],
    ['redacted values', { [GPS_TAGS.Latitude]: [[0, 1]], [GPS_TAGS.Longitude]: [[0, 1]] }],
    ['a latitude out of range', { [GPS_TAGS.Latitude]: [[91, 1]] }],
  ])('has no position for %s', (_, gps) => {
    expect(readExif(buildCameraJpeg({ gps })).position).toBeUndefined();
  });

  test('rejects every truncation of a file', () => {
    const jpeg = buildCameraJpeg();
    for (let length = 3; length < jpeg.length; length += 1) {
      expect(() => readExif(jpeg.subarray(0, length))).toThrow('photos:damagedJpeg');
    }
  });
});

describe('writeCaptureTags', () => {
  test('stores any position to the millimetre', async () => {
    const buildRange = (limit: number) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1_000_003);
    await fc.assert(
      fc.asyncProperty(buildRange(90), buildRange(180), buildRange(2000), async (lat, lon, altitude) => {
        const tags = await exifr.parse(writeCaptureTags(PICTURE, TAKEN_AT, { ...GPS, lat, lon, altitude }));
        expect([tags.latitude, tags.longitude]).toEqual([expect.closeTo(lat, 9), expect.closeTo(lon, 9)]);
        expect(Math.abs(tags.GPSAltitude * (tags.GPSAltitudeRef[0] ? -1 : 1) - altitude)).toBeLessThan(
          0.00051,
        );
      }),
      { seed: 7 },
    );
  });

  test('keeps the camera’s tags, thumbnail and image data', async () => {
    const camera = buildCameraJpeg();
    const tagged = writeCaptureTags(camera, TAKEN_AT, { ...GPS, heading: 271 });
    expect(await exifr.parse(tagged, { makerNote: true, translateValues: false })).toMatchObject({
      Make: 'RICOH',
      Orientation: 6,
      GPSImgDirection: 271,
      GPSDateStamp: '2026:05:12',
      GPSTimeStamp: '0:30:15',
      makerNote: new Uint8Array(Buffer.concat([Buffer.from('before'), OLD_THUMBNAIL, Buffer.from('after')])),
    });
    expect(decode((await exifr.thumbnail(tagged))!).width).toBe(64);
    expect(parseJpeg(tagged).imageData).toEqual(parseJpeg(PICTURE).imageData);
    expect(readExif(tagged).takenAt).toBe(TAKEN_AT);
  });

  test('gives the thumbnail’s space to the position in a full segment', async () => {
    const buildWithNote = (length: number) =>
      buildCameraJpeg({ exif: { [TAGS.MakerNote]: 'n'.repeat(length) } });
    const { payload } = parseJpeg(buildWithNote(100)).segments.find(({ marker }) => marker === MARKERS.app1)!;
    const tagged = writeCaptureTags(buildWithNote(65_600 - payload.length), TAKEN_AT, GPS);
    expect(await exifr.parse(tagged)).toMatchObject({ Make: 'RICOH', latitude: 36.1 });
    expect(await exifr.thumbnail(tagged)).toBeUndefined();
  });
});

describe('restoreMetadata', () => {
  test('corrects the geometry and leaves no old picture in EXIF, the MakerNote, XMP or APP13', async () => {
    const { segments, imageData } = parseJpeg(buildCameraJpeg());
    const xmp = `http://ns.adobe.com/xap/1.0/\0<x tiff:Orientation="6"><exif:PixelXDimension>192</exif:PixelXDimension><t>境界標</t><xmpGImg:image>${OLD_THUMBNAIL.toString('base64')}</xmpGImg:image></x>`;
    segments.push(
      { marker: MARKERS.app1, payload: Buffer.from(xmp) },
      { marker: MARKERS.app13, payload: Buffer.concat([Buffer.from('Photoshop 3.0\0'), OLD_THUMBNAIL]) },
      { marker: MARKERS.app2, payload: Buffer.concat([Buffer.from('FPXR\0'), OLD_THUMBNAIL]) },
    );
    const original = Buffer.concat([serializeJpeg({ segments, imageData }), OLD_THUMBNAIL]);
    const originalCopy = Buffer.from(original);
    const result = Buffer.from(restoreMetadata(original, EDITED, NEW_THUMBNAIL));

    expect(original.equals(originalCopy)).toBe(true);
    expect(result.includes(Buffer.from(parseJpeg(OLD_THUMBNAIL).imageData))).toBe(false);
    expect(new Uint8Array((await exifr.thumbnail(result))!)).toEqual(NEW_THUMBNAIL.bytes);
    expect(result.toString()).toContain(
      '<x tiff:Orientation="1"><exif:PixelXDimension>64</exif:PixelXDimension><t>境界標</t><xmpGImg:image></xmpGImg:image>',
    );
    const tags = await exifr.parse(result, { makerNote: true, translateValues: false });
    expect(tags).toMatchObject({ Orientation: 1, ExifImageWidth: 64, ExifImageHeight: 128, latitude: 36.51 });
    expect(Buffer.from(tags.makerNote).toString()).toMatch(/^before\0+after$/);
    expect(decode(result).data.equals(decode(EDITED.bytes).data)).toBe(true);
  });
});

test('a mutated EXIF segment gives a valid record and valid files, or an AppError', () => {
  const jpeg = buildCameraJpeg({ exif: { [TAGS.MakerNote]: 'maker note' } });
  const mutation = fc.tuple(fc.nat(420), fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 8, 0x7f, 0xff)));
  fc.assert(
    fc.property(fc.array(mutation, { minLength: 1, maxLength: 12 }), (mutations) => {
      const bytes = new Uint8Array(jpeg);
      for (const [offset, value] of mutations) bytes[offset] = value;
      try {
        parseJpeg(bytes);
      } catch (error) {
        return error instanceof AppError;
      }
      photoTable.fields.parse(buildPhoto(buildAddedPhoto(bytes, 'a.jpg', TAKEN_AT).fields));
      const tagged = writeCaptureTags(bytes, TAKEN_AT, GPS);
      expect(readExif(tagged).position).toEqual({ lat: 36.1, lon: 140.1 });
      const { imageData } = parseJpeg(restoreMetadata(bytes, EDITED, NEW_THUMBNAIL));
      return Buffer.from(imageData).equals(parseJpeg(EDITED.bytes).imageData);
    }),
    { seed: 7, numRuns: 3000 },
  );
});
