import { execFileSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { readExif } from '@/domain/exif/readExif';
import { restoreMetadata } from '@/domain/exif/restoreMetadata';
import { writeCaptureTags } from '@/domain/exif/writeCaptureTags';
import { encodeCells } from '../support/photoFixtures';
import { readTestData, readTestTable } from './testData';

const EDITED = encodeCells([[0xff0000], [0x00ff00]]);
const THUMBNAIL = encodeCells([[0x0000ff]]);
const GPS = {
  lat: 36.103774792,
  lon: 140.087855042,
  altitude: -1.234,
  timestamp: 1.8e12,
  isDifferential: true,
  processingMethod: 'GNSS receiver',
};

/** Every tag in the file by `group:name`, with unknown tags, binary values, the whole MakerNote and warnings. */
function readWithExifTool(input: Uint8Array): Record<string, unknown> {
  const options = '-json -n -G1 -a -u -b -e -all -MakerNotes --System:all --File:all -'.split(' ');
  // ExifTool stops reading before the image data; `cat` drains the pipe.
  return JSON.parse(
    execFileSync('sh', ['-c', 'exiftool "$@"; cat >/dev/null', 'sh', ...options], {
      input,
      encoding: 'utf8',
    }),
  )[0];
}

function omitTags(tags: Record<string, unknown>, pattern: RegExp) {
  return Object.fromEntries(Object.entries(tags).filter(([name]) => !pattern.test(name)));
}

describe.each(readTestTable('photos/MANIFEST.tsv').map(({ file }) => file))('%s', (fileName) => {
  const original = readTestData(`photos/${fileName}`);
  const originalTags = readWithExifTool(original);

  test('an edit changes only orientation, dimensions and the thumbnail', () => {
    const corrections: Record<string, unknown> = {
      Orientation: 1,
      ExifImageWidth: EDITED.width,
      ExifImageHeight: EDITED.height,
      ThumbnailOffset: expect.any(Number),
      ThumbnailLength: THUMBNAIL.bytes.length,
      ThumbnailImage: `base64:${Buffer.from(THUMBNAIL.bytes).toString('base64')}`,
    };
    const expected = Object.entries(originalTags).map(([name, value]) => [
      name,
      corrections[name.split(':')[1]] ?? value,
    ]);
    expect(readWithExifTool(restoreMetadata(original, EDITED, THUMBNAIL))).toEqual(
      Object.fromEntries(expected),
    );
  });

  test('a capture changes only the time and the position, which is within 1 mm', () => {
    const tags = readWithExifTool(writeCaptureTags(original, GPS.timestamp, GPS));
    const changedNames = /^GPS:|^ExifIFD:(DateTimeOriginal|OffsetTimeOriginal|ExifVersion)$|ThumbnailOffset$/;
    expect(omitTags(tags, changedNames)).toEqual(omitTags(originalTags, changedNames));
    expect(tags).toMatchObject({
      'GPS:GPSLatitude': expect.closeTo(GPS.lat, 9),
      'GPS:GPSLongitude': expect.closeTo(GPS.lon, 9),
      'GPS:GPSAltitude': 1.234,
      'GPS:GPSAltitudeRef': 1,
      'GPS:GPSProcessingMethod': 'GNSS receiver',
    });
  });

  test('the app reads what ExifTool reads', () => {
    const { summary, position } = readExif(original);
    const latitude = originalTags['GPS:GPSLatitude'] as number | undefined;
    expect([summary.Model, summary.DateTimeOriginal, summary.FNumber, position?.lat]).toEqual([
      originalTags['IFD0:Model'],
      originalTags['ExifIFD:DateTimeOriginal'],
      originalTags['ExifIFD:FNumber'],
      latitude && expect.closeTo(originalTags['GPS:GPSLatitudeRef'] === 'S' ? -latitude : latitude, 9),
    ]);
  });
});
