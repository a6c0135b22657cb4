import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTinSurface } from '@/domain/tin/tinSurface';
import { Viewport } from '../Viewport';
import { HeightRaster, LEVEL_COUNT } from './HeightRaster';

/** One pixel a metre, from 0 to 32 m on both axes. */
const VIEWPORT = new Viewport({ x: 16, y: 16 }, 1, 32, 32);
const CORNERS = [
  [0, 0],
  [32, 0],
  [32, 32],
  [0, 32],
];

it('gives each pixel the level of its centre exactly once, for any triangulation of a slope', () => {
  const coordinate = fc.integer({ min: 1, max: 63 }).map((value) => value / 2);
  const property = fc.property(fc.array(fc.tuple(coordinate, coordinate), { maxLength: 60 }), (positions) => {
    const surface = buildTinSurface([...CORNERS, ...positions].map(([x, y]) => ({ x, y, h: 5 + 3 * x + y })));
    const raster = new HeightRaster(VIEWPORT);
    expect(raster.addSurface(surface)).toBe(32 * 32);
    const errors = Array.from(raster.cells, (cell, index) => {
      const rise = 3 * (31.5 - Math.floor(index / 32)) + (index % 32) + 0.5;
      return Math.abs(cell - LEVEL_COUNT - (rise / 128) * LEVEL_COUNT);
    });
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});

it('lets a later, flat surface cover a higher one with the middle level', () => {
  const raster = new HeightRaster(VIEWPORT);
  const ground = buildTinSurface(CORNERS.map(([x, y]) => ({ x, y, h: 100 + x })));
  const design = buildTinSurface(CORNERS.map(([x, y]) => ({ x: x * 1e6 - 1, y: y * 1e6 - 1, h: 2 })));
  for (const surface of [ground, design]) raster.addSurface(surface);
  expect(new Set(raster.cells)).toEqual(new Set([2.5 * LEVEL_COUNT]));
});
