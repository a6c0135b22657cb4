import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PositionIndex } from './PositionIndex';

it('finds the same point as a linear search', () => {
  const meters = fc.integer({ min: -2, max: 2 }).map((millimeters) => millimeters / 1000);
  const vertex = fc.record({ x: meters, y: meters, h: fc.option(meters, { nil: undefined }) });
  const property = fc.property(
    fc.array(vertex, { minLength: 60, maxLength: 60 }),
    vertex,
    (points, { x, y, h }) => {
      const expected = points.find(
        (point) => point.x === x && point.y === y && (h === undefined || point.h === h),
      );
      expect(new PositionIndex(points).find({ x: x + 0.0004, y, h })).toBe(expected);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});
