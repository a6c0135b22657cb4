import { expect, it } from 'vitest';
import { projectToPlane } from '../geodesy/planeProjection';
import { checkSiteDistance } from './siteDistance';

it('notices exchanged X and Y', () => {
  const sitePoints = [{ x: -35000, y: -8000 }];
  expect(checkSiteDistance({ x: -34000, y: -7000 }, 9, sitePoints)).toBeUndefined();
  expect(checkSiteDistance({ x: -8000, y: -35000 }, 9, sitePoints)).toEqual({
    reason: 'far_from_points',
    distanceMeters: expect.closeTo(38183.77),
  });
});

it.each([
  ['Osaka', 9, 34.69, 135.52, 'outside_zone'],
  ['Sapporo', 9, 43.06, 141.35, 'outside_zone'],
  ['Osaka', 6, 34.69, 135.52, undefined],
  ['Yoron', 1, 27.045, 128.42, undefined],
])('judges %s in zone %s on a site without points', (_name, zone, lat, lon, expectedReason) => {
  expect(checkSiteDistance(projectToPlane(zone, { lat, lon }), zone, [])?.reason).toBe(expectedReason);
});
