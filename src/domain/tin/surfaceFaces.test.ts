import { expect, it } from 'vitest';
import { computeSurfaceRange, createHeightInterpolator, hasHeights } from './surfaceFaces';

/** A square of 20 m whose corners 0 and 2 are 4 m above the other two. */
const SADDLE = [0, 0, 14, 20, 0, 10, 20, 20, 14, 0, 20, 10];

it.each([
  ['ridge', [0, 1, 2, 0, 2, 3], 14],
  ['valley', [0, 1, 3, 3, 2, 1], 10],
])('follows the given faces, which form a %s', (_, faces, expectedHeight) => {
  expect(createHeightInterpolator({ vertices: SADDLE, faces })({ x: 10, y: 10 })).toBe(expectedHeight);
});

it('finds the face under each position of a walk across the surface', () => {
  const interpolateHeight = createHeightInterpolator({ vertices: SADDLE, faces: [0, 1, 2, 0, 2, 3] });
  for (let x = -12; x <= 32; x += 0.25) {
    const expectedHeight = x < 0 || x > 20 ? undefined : expect.closeTo(14 - Math.abs(x - 5) / 5, 9);
    expect(interpolateHeight({ x, y: 5 })).toEqual(expectedHeight);
  }
});

it('gives the top of a solid, whatever the order of its faces', () => {
  const vertices = [1, 3].flatMap((h) => [0, 0, h, 9, 0, h, 0, 9, h]);
  const faces = [0, 1, 2, 0, 1, 4, 3, 4, 5];
  for (const order of [faces, [...faces].reverse()]) {
    const interpolateHeight = createHeightInterpolator({ vertices, faces: order });
    expect([interpolateHeight({ x: 2, y: 2 }), interpolateHeight({ x: 4.5, y: 0 })]).toEqual([3, 3]);
  }
});

it('gives no height on a face with a corner of unknown height', () => {
  const surface = { vertices: [...SADDLE.slice(0, -1), NaN, 50, 50, -99], faces: [0, 2, 3, 0, 1, 2] };
  const interpolateHeight = createHeightInterpolator(surface);
  expect([interpolateHeight({ x: 5, y: 15 }), interpolateHeight({ x: 5, y: 5 })]).toEqual([undefined, 14]);
  expect(computeSurfaceRange(surface)).toEqual({ minHeight: 10, maxHeight: 14 });
});

it.each([
  [[0, 0, 0], false],
  [[NaN, NaN, NaN], false],
  [[0, 0, -0.5], true],
])('takes the heights %j as known: %s', (heights, expected) => {
  const vertices = heights.flatMap((h, index) => [index, index ** 2, h]);
  expect(hasHeights({ vertices, faces: [0, 1, 2] })).toBe(expected);
});
