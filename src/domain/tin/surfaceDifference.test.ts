import { expect, it } from 'vitest';
import { createSurfaceComparer } from './surfaceDifference';

it('lists the three surfaces under a position that are nearest in height, in their order', () => {
  const surfaces = [10.5, 3, 10, 9.876, 12].map((h, index) => ({
    vertices: [0, 0, h, index === 2 ? -9 : 9, 0, h, 0, 9, h],
    faces: [0, 1, 2],
  }));
  expect(createSurfaceComparer(surfaces)({ x: 2, y: 2, h: 10 })).toEqual([
    { surfaceIndex: 0, difference: -0.5 },
    { surfaceIndex: 3, difference: 0.124 },
    { surfaceIndex: 4, difference: -2 },
  ]);
});
