import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCoordinateSystem } from '../geodesy/epsgCodes';
import { isSiteDatum, locateInImage, placeByGeoreference, placeByKnownPoints } from './placement';

const SIZE = { width: 4000, height: 2000 };

function placeImage(epsgCode: number, originEast: number, originNorth: number, pixelSize: number) {
  const transform = {
    originEast,
    originNorth,
    eastPerColumn: pixelSize,
    northPerRow: -pixelSize,
    eastPerRow: 0,
    northPerColumn: 0,
  };
  return placeByGeoreference(
    { epsgCode, transform, size: SIZE, sourceSize: { width: 8000, height: 4000 } },
    9,
  );
}

const buildPoint = (left: number, top: number, x: number, y: number) => ({
  imagePosition: { left, top },
  position: { x, y },
});

describe('placeByGeoreference', () => {
  it('takes northing as X, and counts the pixels of the source', () => {
    expect(placeImage(6677, 7600, -13300, 0.025)).toEqual([
      { x: -13300, y: 7600 },
      { x: -13300, y: 7800 },
      { x: -13400, y: 7800 },
      { x: -13400, y: 7600 },
    ]);
  });

  it('puts 36° N, 139° 50′ E at the origin of zone 9', () => {
    const [{ x, y }] = placeImage(6668, 139 + 50 / 60, 36, 1e-7);
    expect(Math.hypot(x, y)).toBeLessThan(0.001);
  });

  it.each([
    [30169, 7600, -13300, 0.025, 'tokyoDatum'],
    [3095, 400_000, 3_970_000, 0.025, 'tokyoDatum'],
    [4301, 139.9, 35.9, 1e-7, 'tokyoDatum'],
    [27700, 7600, 13300, 0.025, 'unsupportedSystem'],
    [6669, 0, 0, 0.025, 'outsideZone'],
    [6677, 400_000, 3_970_000, 0.025, 'outsideZone'],
    [6668, 7600, -13300, 0.025, 'outsideZone'],
    [6691, NaN, 1e300, 0.025, 'outsideZone'],
    [6677, 0, 0, 0, 'noGeoreference'],
    [6668, 139.5, 36, 1e-4, 'extentTooLarge'],
  ])(
    'refuses EPSG:%i at %d, %d with pixels of %d as %s',
    (epsgCode, east, north, pixelSize, expectedCode) => {
      expect(() => placeImage(epsgCode, east, north, pixelSize)).toThrow(`backgrounds:${expectedCode}`);
    },
  );
});

it.each([
  [6677, 'jgd', true],
  [10170, 'jgd', true],
  [6677, 'local', false],
  [2451, 'jgd', false],
  [32654, 'jgd', false],
  [4326, 'local', false],
] as const)('whether EPSG:%i is the datum of a site in the %s frame is %s', (epsgCode, frame, expected) => {
  expect(isSiteDatum(findCoordinateSystem(epsgCode)!, frame)).toBe(expected);
});

describe('placeByKnownPoints', () => {
  it('turns a plan whose right side is north, without mirroring it', () => {
    expect(
      placeByKnownPoints(buildPoint(0.25, 0.5, 100, 500), buildPoint(0.75, 0.5, 300, 500), SIZE, 9),
    ).toEqual([
      { x: 0, y: 400 },
      { x: 400, y: 400 },
      { x: 400, y: 600 },
      { x: 0, y: 600 },
    ]);
  });

  it('passes through both points', () => {
    const fraction = fc.double({ min: 0, max: 0.4, noNaN: true });
    const meters = fc.double({ min: -500, max: 500, noNaN: true });
    const point = fc.tuple(fraction, fraction, meters, meters);
    fc.assert(
      fc.property(point, point, (firstValues, [left, top, x, y]) => {
        fc.pre(Math.hypot(x - firstValues[2], y - firstValues[3]) > 1);
        const points = [buildPoint(...firstValues), buildPoint(1 - left, top, x, y)] as const;
        const corners = placeByKnownPoints(...points, SIZE, 9);
        for (const { position, imagePosition } of points) {
          expect(locateInImage(corners, position)).toEqual({
            left: expect.closeTo(imagePosition.left, 8),
            top: expect.closeTo(imagePosition.top, 8),
          });
        }
      }),
      { seed: 8 },
    );
  });

  it.each([
    [buildPoint(0.52, 0.5, 100, 0), 'marksTooClose'],
    [buildPoint(1, 1, 0, 0), 'sameCoordinates'],
    [buildPoint(1, 1, 0, 13_400_000), 'outsideZone'],
  ])('refuses %j as %s', (second, expectedCode) => {
    expect(() => placeByKnownPoints(buildPoint(0.5, 0.5, 0, 0), second, SIZE, 9)).toThrow(
      `backgrounds:${expectedCode}`,
    );
  });
});
