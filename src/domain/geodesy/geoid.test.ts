import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createGeoidModel, hasIslandHeightDatum } from './geoid';
import { createGeoidNodeReader, GEOID_EXTENT } from './geoidFile';

const file = readFileSync('assets/geoid/jpgeo2024.bin');
const model = createGeoidModel(file);

it('holds every node of GSI’s JPGEO2024.isg', () => {
  const { rowCount, columnCount } = GEOID_EXTENT;
  const readNode = createGeoidNodeReader(file);
  const nodes = new Int32Array(rowCount * columnCount).map((_, index) =>
    readNode(Math.floor(index / columnCount), index % columnCount),
  );
  expect(createHash('sha256').update(nodes).digest('hex')).toBe(
    'ce993c3106444c4f3cc7c0ad8f843ad0e9f4b9d00c68e4f8d1ff1a1ddd65a127',
  );
});

it.each([
  [35.38969, 139.4336, 37.7172],
  [35.73338, 139.753726, 37.1925],
  [36.103774791, 140.087855041, 40.2826],
  [50, 120, -3.8045],
  [15, 160, 28.7554],
])('matches GSI at %s°N %s°E', (lat, lon, expected) => {
  expect(model.getGeoidHeight({ lat, lon })).toBeCloseTo(expected, 4);
});

it.each([
  [50.001, 140],
  [14.999, 140],
  [35, 119.999],
  [35, 160.001],
  [NaN, 140],
])('has no height at %s°N %s°E', (lat, lon) => {
  expect(model.getGeoidHeight({ lat, lon })).toBeUndefined();
});

it('refuses a truncated download and an HTML error page', () => {
  expect(() => createGeoidModel(file.subarray(0, -1))).toThrow('does not match');
  expect(() => createGeoidModel(Buffer.from('<!doctype html>'))).toThrow('does not match');
});

it.each([
  ['那覇', 26.21, 127.68, true],
  ['八丈島', 33.1, 139.79, true],
  ['屋久島', 30.37, 130.66, false],
  ['伊豆大島', 34.75, 139.36, false],
])('knows whether %s has its own height datum', (_name, lat, lon, expected) => {
  expect(hasIslandHeightDatum({ lat, lon })).toBe(expected);
});
