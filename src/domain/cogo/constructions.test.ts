import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  computeInverse,
  computeOffsetPoint,
  intersectDistances,
  intersectLines,
  type Line,
} from './constructions';

const buildLine = (x1: number, y1: number, x2: number, y2: number): Line => [
  { x: x1, y: y1 },
  { x: x2, y: y2 },
];
const matchPosition = (x: number, y: number) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
const NORTHWARD = buildLine(-35000, -8000, -34995, -8000);

it('gives distance, bearing clockwise from north, and height difference', () => {
  expect(computeInverse({ x: 0, y: 0, h: 20 }, { x: 3, y: -4, h: 8 })).toEqual({
    distance: 5,
    bearing: expect.closeTo(306.869898, 6),
    heightDifference: -12,
    slopeDistance: 13,
  });
});

it('has no bearing between coincident points, and no height difference without both heights', () => {
  expect(computeInverse({ x: 1, y: 1, h: 5 }, { x: 1, y: 1 })).toEqual({ distance: 0 });
});

it('offsets to the east for the right of a northward line', () => {
  expect(computeOffsetPoint(NORTHWARD, -1.5, 0.4)).toEqual(matchPosition(-35001.5, -7999.6));
  expect(computeOffsetPoint(buildLine(0, 0, 3, 4), 10, 5)).toEqual(matchPosition(2, 11));
});

it('extends lines to their intersection', () => {
  expect(intersectLines(NORTHWARD, buildLine(-34994, -7996, -34993, -7997))).toEqual({
    ...matchPosition(-34990, -8000),
    crossingAngle: expect.closeTo(45),
  });
});

it('finds the point at two distances on the chosen side', () => {
  expect(intersectDistances(NORTHWARD, [3, 4], 'right')).toEqual({
    ...matchPosition(-34998.2, -7997.6),
    crossingAngle: expect.closeTo(90),
  });
  expect(intersectDistances(NORTHWARD, [3, 4], 'left')).toMatchObject(matchPosition(-34998.2, -8002.4));
  expect(intersectDistances(NORTHWARD, [1.7, 3.3], 'left')).toMatchObject(matchPosition(-34998.3, -8000));
});

it('recovers any point from its distances', () => {
  fc.assert(
    fc.property(fc.integer({ min: -50, max: 50 }), fc.integer({ min: 1, max: 50 }), (north, east) => {
      const distances = [Math.hypot(north, east), Math.hypot(north - 5, east)] as const;
      expect(intersectDistances(NORTHWARD, distances, 'right')).toMatchObject(
        matchPosition(north - 35000, east - 8000),
      );
    }),
    { seed: 1 },
  );
});

it('names the cause when there is no solution', () => {
  expect(() => intersectLines(NORTHWARD, buildLine(0, 0, -9, 0))).toThrow('parallelLines');
  expect(() => computeOffsetPoint(buildLine(1, 1, 1, 1), 1, 0)).toThrow('coincidentPoints');
  expect(() => intersectDistances(NORTHWARD, [2, 2.99], 'left')).toThrow('distancesDoNotMeet');
  expect(() => intersectDistances(NORTHWARD, [1, 7], 'left')).toThrow('distancesDoNotMeet');
});
