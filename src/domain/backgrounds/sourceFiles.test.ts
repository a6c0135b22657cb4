import jpeg from 'jpeg-js';
import piexif from 'piexifjs';
import { describe, expect, it } from 'vitest';
import { readImageSource } from './sourceFiles';

const WORLD_FILE = '1\n0\n0\n-1\n10.5\n19.5';

function buildFile(name: string, content: string = WORLD_FILE) {
  return { name, sizeBytes: content.length, readBytes: async () => Buffer.from(content, 'latin1') };
}

describe('readImageSource', () => {
  it.each(['ORTHO.PGW', 'ortho.pngw', 'ortho.png.wld'])('pairs the image with %s', async (name) => {
    const { sidecar } = await readImageSource([
      buildFile(name),
      buildFile('ortho.png'),
      buildFile('notes.txt'),
    ]);
    expect(sidecar.transform).toMatchObject({ originEast: 10, originNorth: 20 });
  });

  it.each([
    [['a.tfw'], 'noImage'],
    [['a.tif', 'b.tif'], 'severalImages'],
    [['09LD261.tif', '09LD262.tfw'], 'sidecarName'],
  ])('refuses %j', async (names, expectedCode) => {
    await expect(readImageSource(names.map((name) => buildFile(name)))).rejects.toThrow(
      `backgrounds:${expectedCode}`,
    );
  });

  it('refuses an image over the size limit without reading it', async () => {
    const file = { name: 'a.tif', sizeBytes: 2 ** 30, readBytes: () => Promise.reject(new Error('read')) };
    await expect(readImageSource([file])).rejects.toThrow('media:fileTooLarge');
  });

  it('removes the EXIF orientation only from an image with a world file', async () => {
    const { data } = jpeg.encode({ width: 2, height: 2, data: Buffer.alloc(16) });
    const tag = piexif.ImageIFD.Orientation;
    const image = buildFile(
      'a.jpg',
      piexif.insert(piexif.dump({ '0th': { [tag]: 6 } }), data.toString('latin1')),
    );
    const readOrientation = async (...files: (typeof image)[]) =>
      piexif.load(Buffer.from((await readImageSource(files)).bytes).toString('latin1'))['0th'][tag];
    expect(await readOrientation(image)).toBe(6);
    expect(await readOrientation(image, buildFile('a.jgw'))).toBeUndefined();
  });
});
