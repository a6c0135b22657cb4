import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTinSurface, findTinError } from './tinSurface';
import { createInterpolator, triangulatePositions } from './triangulation';

const ORIGIN = { x: -115_300.123, y: 24_180.456 };
const toPoints = (triples: number[][]) =>
  triples.map(([x, y, h], index) => ({
    name: `P${index + 1}`,
    x: ORIGIN.x + x,
    y: ORIGIN.y + y,
    h,
    value: h,
  }));
const toPosition = (x: number, y: number) => ({ x: ORIGIN.x + x, y: ORIGIN.y + y });

it('divides a rhombus along its short diagonal', () => {
  const faces = triangulatePositions(
    toPoints([
      [-10, 0],
      [0, 2],
      [10, 0],
      [0, -2],
    ]),
  );
  const triangles = [faces.slice(0, 3), faces.slice(3)].map((face) => face.sort().join());
  expect(triangles.sort()).toEqual(['0,1,3', '1,2,3']);
});

it.each([
  [
    'tin:tooFewPoints',
    [
      [0, 0, 1],
      [5, 5, 1],
    ],
  ],
  [
    'tin:collinearPoints',
    [
      [0, 0, 1],
      [5, 5, 2],
      [9, 9, 3],
    ],
  ],
  [
    'tin:collinearPoints',
    [
      [0, 0, 1],
      [10, 3.333, 2],
      [20, 6.667, 2],
      [30, 10, 3],
    ],
  ],
  [
    'tin:collinearPoints',
    [
      [1, 1, 1],
      [1, 1, 1],
      [1, 1, 1],
    ],
  ],
  [
    'tin:conflictingHeights',
    [
      [0, 0, 1],
      [5, 0, 1],
      [0, 5, 1],
      [5, 0, 1.2],
    ],
  ],
  [
    undefined,
    [
      [0, 0, 1],
      [5, 0, 1],
      [0, 5, 1],
      [5, 0, 1],
    ],
  ],
  [
    undefined,
    [
      [0, 0, 1],
      [50, 0.01, 1],
      [100, 0, 1],
    ],
  ],
])('reports %s for %j', (expectedCode, triples) => {
  expect(findTinError(toPoints(triples))?.code).toBe(expectedCode);
});

it('leaves a point without a height out of the surface instead of placing it at zero', () => {
  const { vertices, faces } = buildTinSurface([
    { x: 0, y: 0, h: 5 },
    { x: 1, y: 1 },
    { x: 4, y: 0, h: 6 },
    { x: 0, y: 4, h: 7 },
  ]);
  expect(vertices).toEqual([0, 0, 5, 4, 0, 6, 0, 4, 7]);
  expect(faces.sort()).toEqual([0, 1, 2]);
});

it('includes the outline and does not extrapolate', () => {
  const interpolate = createInterpolator(
    toPoints([
      [0, 0, 10],
      [30, 0, 13],
      [0, 10, 16],
    ]),
  );
  expect(interpolate(toPosition(30, 0))).toBeCloseTo(13, 6);
  expect(interpolate(toPosition(10, 0))).toBeCloseTo(11, 6);
  expect(interpolate(toPosition(10, 6.667))).toBeCloseTo(15, 3);
  expect(interpolate(toPosition(10, -0.003))).toBeUndefined();
  expect(interpolate(toPosition(25, 8))).toBeUndefined();
});

it('reproduces a plane everywhere inside the outline', () => {
  const getPlaneHeight = (x: number, y: number) => 20 + 0.03 * x - 0.07 * y;
  const coordinate = fc.integer({ min: 0, max: 100_000 }).map((millimeters) => millimeters / 1000);
  const position = fc.tuple(coordinate, coordinate);
  fc.assert(
    fc.property(fc.array(position, { maxLength: 40 }), position, (innerPositions, query) => {
      const positions = [[0, 0], [100, 0], [100, 100], [0, 100], ...innerPositions];
      const interpolate = createInterpolator(
        toPoints(positions.map(([x, y]) => [x, y, getPlaneHeight(x, y)])),
      );
      expect(interpolate(toPosition(...query))).toBeCloseTo(getPlaneHeight(...query), 4);
    }),
    { seed: 1, numRuns: 300 },
  );
});
