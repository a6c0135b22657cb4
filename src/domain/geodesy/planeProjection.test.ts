import { expect, it } from 'vitest';
import { computeConvergence, projectToGeographic, projectToPlane } from './planeProjection';

// The example of GSI's calculator.
const TSUKUBA = { lat: 36.103774791667, lon: 140.087855041667 };

it('gives northing as X and easting as Y, as GSI does', () => {
  expect(projectToPlane(9, TSUKUBA)).toEqual({
    x: expect.closeTo(11543.6883, 4),
    y: expect.closeTo(22916.2436, 4),
  });
});

it('inverts the projection', () => {
  expect(projectToGeographic(9, { x: 11543.6883, y: 22916.2436 })).toEqual({
    lat: expect.closeTo(TSUKUBA.lat, 8),
    lon: expect.closeTo(TSUKUBA.lon, 8),
  });
});

it('has a positive convergence east of the central meridian', () => {
  expect(computeConvergence(9, TSUKUBA)).toBeCloseTo(0.149977, 5);
});

it.each([0, 20, 9.5])('refuses zone %s', (zone) => {
  expect(() => projectToPlane(zone, TSUKUBA)).toThrow(`got ${zone}`);
});
