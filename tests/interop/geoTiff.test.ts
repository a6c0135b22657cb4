import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';
import { identifyWellKnownText } from '@/domain/backgrounds/identifySystem';
import { locateInImage, placeByGeoreference } from '@/domain/backgrounds/placement';
import { parseWorldFile } from '@/domain/backgrounds/worldFile';
import { COORDINATE_SYSTEMS } from '@/domain/geodesy/epsgCodes';
import { decodeTiff } from '@/webview/imagery/decodeTiff';
import { drawMarkedImage, findColorRegion } from '../support/markedImage';
import { runGdal } from './gdal';

/** In zone 9, with pixels of 0.1 m. */
const SOURCE = {
  'in.png': PNG.sync.write(drawMarkedImage(400, 300, 310, 220), { colorType: 2 }),
  'in.pgw': '0.1\n0\n0\n-0.1\n-60999.95\n-13300.05\n',
};
const MARK_POSITION = { x: -13322, y: -60969 };

const translateSource = (options: string, inputs = SOURCE) =>
  runGdal(inputs, `gdal_translate ${options} in.png out.tif`);
const warpSource = (options: string) =>
  runGdal(SOURCE, `gdalwarp -s_srs EPSG:6677 -r bilinear -et 0 ${options} in.png out.tif`);
const decodeOutput = (files: Record<string, Buffer>) => decodeTiff(new Uint8Array(files['out.tif']).buffer);

function expectMarkAt(image: Awaited<ReturnType<typeof decodeTiff>>, position = MARK_POSITION) {
  const { width, height } = image.size;
  const mark = findColorRegion({ width, data: image.pixels }, 'red');
  const { left, top } = locateInImage(placeByGeoreference(image, 9), position);
  expect(Math.hypot(mark.left - left * width, mark.top - top * height)).toBeLessThan(0.6);
}

describe('GeoTIFFs that GDAL writes', () => {
  it.each([
    '-co COMPRESS=NONE',
    '-co COMPRESS=LZW -co PREDICTOR=2',
    '-co COMPRESS=DEFLATE -co TILED=YES',
    '-co COMPRESS=PACKBITS -co INTERLEAVE=BAND',
    '-co COMPRESS=JPEG',
    '-co COMPRESS=JPEG -co PHOTOMETRIC=YCBCR -co TILED=YES',
    '-co COMPRESS=ZSTD',
    '-co COMPRESS=LERC',
    '-co BIGTIFF=YES -co ENDIANNESS=BIG',
    '-co ENDIANNESS=BIG -co BLOCKYSIZE=1',
    '-of COG -co BLOCKSIZE=128',
    '-ot UInt16 -scale 0 255 0 65535',
    '-mo AREA_OR_POINT=Point',
  ])('places the marked pixel of a file with %s', async (options) => {
    expectMarkAt(await decodeOutput(translateSource(`-a_srs EPSG:6677 ${options}`)));
  });

  it.each([6676, 6691, 6668, 32654, 4326, 3857])('converts a file in EPSG:%i to zone 9', async (epsgCode) => {
    const image = await decodeOutput(warpSource(`-t_srs EPSG:${epsgCode}`));
    expect(image.epsgCode).toBe(epsgCode);
    expectMarkAt(image);
  });

  it('places a rotated image by its tags and by its world file', async () => {
    const inputs = { ...SOURCE, 'in.pgw': '0.08\n0.06\n0.06\n-0.08\n1000.07\n1999.99\n' };
    const files = translateSource('-a_srs EPSG:6677 -co TFW=YES', inputs);
    const image = await decodeOutput(files);
    const expectedPosition = { x: 2000 + 310 * 0.06 - 220 * 0.08, y: 1000 + 310 * 0.08 + 220 * 0.06 };
    expectMarkAt(image, expectedPosition);
    expectMarkAt({ ...image, transform: parseWorldFile(files['out.tfw']) }, expectedPosition);
  });

  it('reduces an image beyond the texture size without moving it', async () => {
    const image = await decodeOutput(
      translateSource('-a_srs EPSG:6677 -outsize 10000 1500 -co COMPRESS=DEFLATE'),
    );
    expect(image.size).toEqual({ width: 4096, height: 614 });
    expectMarkAt(image);
  });

  it.each([
    ['an alpha channel', () => warpSource('-t_srs EPSG:6676 -dstalpha')],
    ['a no-data value', () => warpSource('-t_srs EPSG:6676 -dstnodata 0')],
    [
      'a mask',
      () =>
        runGdal(
          { 'in.tif': warpSource('-t_srs EPSG:6676 -dstalpha')['out.tif'] },
          'gdal_translate -of COG -co COMPRESS=JPEG in.tif out.tif',
        ),
    ],
  ])('keeps the transparency of %s', async (_, writeFiles) => {
    const { pixels, size } = await decodeOutput(writeFiles());
    expect([pixels[3], pixels[(150 * size.width + 200) * 4 + 3]]).toEqual([0, 255]);
  });

  it.each([
    ['-b 1', 255],
    ['-b 1 -ot UInt16 -scale 0 255 0 65535', 255],
    ['-b 1 -scale 0 255 0 1 -co NBITS=1 -co PHOTOMETRIC=MINISBLACK', 255],
    ['-b 1 -scale 0 255 0 1 -co NBITS=1 -co PHOTOMETRIC=MINISWHITE -srcwin 0 0 397 300', 0],
    ['-b 1 -co PHOTOMETRIC=MINISWHITE', 0],
  ])('reads black and white in a scan with %s', async (options, markValue) => {
    const { pixels, size } = await decodeOutput(translateSource(options));
    expect([pixels[1], pixels[(220 * size.width + 310) * 4 + 1]]).toEqual([255 - markValue, markValue]);
  });

  it('finds no georeference in a plain TIFF', async () => {
    expect(await decodeOutput(translateSource('-co PROFILE=BASELINE'))).toMatchObject({
      transform: undefined,
      epsgCode: undefined,
    });
  });

  it.each(['EPSG:30169', 'bessel.prj'])('refuses Tokyo Datum given as %s', async (system) => {
    const inputs = {
      ...SOURCE,
      'bessel.prj': '+proj=tmerc +lat_0=36 +lon_0=139.8333333 +k=0.9999 +ellps=bessel',
    };
    const image = await decodeOutput(translateSource(`-a_srs ${system}`, inputs));
    expect(() => placeByGeoreference(image, 9)).toThrow('backgrounds:tokyoDatum');
  });

  it.each([
    ['-b 1 -ot Float32', 'backgrounds:notPicture'],
    ['-b 1 -co NBITS=1 -co COMPRESS=CCITTFAX4', 'backgrounds:unsupportedCompression'],
  ])('refuses a file with %s', async (options, expectedCode) => {
    await expect(decodeOutput(translateSource(options))).rejects.toThrow(expectedCode);
  });

  it('refuses a truncated file', async () => {
    const bytes = translateSource('-co COMPRESS=LZW')['out.tif'].subarray(0, -500);
    await expect(decodeOutput({ 'out.tif': bytes })).rejects.toThrow('media:unreadableImage');
  });
});

describe('.prj files that GDAL writes', () => {
  const rangeEnds = COORDINATE_SYSTEMS.filter(({ zone }) => [1, 19, 54].includes(zone));
  it.each(rangeEnds)('identifies $datum $projection $zone', ({ epsgCode, datum }) => {
    for (const dialect of ['wkt1', 'wkt_esri']) {
      const text = execFileSync('gdalsrsinfo', ['-o', dialect, `EPSG:${epsgCode}`], { encoding: 'utf8' });
      expect(identifyWellKnownText(text)).toBe(datum === 'Tokyo' ? 4301 : epsgCode);
    }
  });
});
