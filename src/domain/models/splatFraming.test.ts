import { describe, expect, it } from 'vitest';
import { computeFraming, UP_AXES, type Vector } from './splatFraming';

const GROUND = Array.from({ length: 200 }, (_, index): Vector => [
  100 + 60 * (index % 2),
  index < 100 ? 0 : 80,
  17,
]);

describe('computeFraming', () => {
  it('frames the subject without its stray splats', () => {
    const { center, radius, upAxisIndex } = computeFraming([...GROUND, [9e4, -9e4, 9e4], [NaN, 0, 0]], 'ply');
    expect([center, radius, UP_AXES[upAxisIndex].name]).toEqual([[130, 40, 17], 50, '+z']);
  });

  it.each([
    ['ply', '-y'],
    ['spz', '+y'],
  ] as const)('uses the convention of .%s for a model that is not flat along Z', (format, expectedAxis) => {
    const positions = GROUND.map(([x, y, z]): Vector => [x, z, y]);
    expect(UP_AXES[computeFraming(positions, format).upAxisIndex].name).toBe(expectedAxis);
  });

  it('throws without a finite position', () => {
    expect(() => computeFraming([[NaN, 0, 0]], 'ply')).toThrow(RangeError);
  });
});
