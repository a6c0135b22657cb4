import { expect, it } from 'vitest';
import { buildPoint } from '../../../tests/support/boundaryRecords';
import {
  buildContext,
  buildEpoch,
  buildMeasuredPoint,
  CLAS_SETUP,
  OBSERVED_AT,
  REFERENCE_SETUP,
} from '../../../tests/support/measurementFixtures';
import {
  alignPointWithSite,
  blocksFrameChange,
  listFrameBoundNames,
  reconcilePointFrame,
} from './frameConsistency';

const localPoint = buildMeasuredPoint(
  [buildEpoch()],
  CLAS_SETUP,
  buildContext({ settings: { frame: 'local' } }),
);
const known_point_shift = { point_name: 'T1', dx: 0.2, dy: -0.4, measured_at: OBSERVED_AT };

it('returns a point that is in the site’s frame unchanged', () => {
  expect(reconcilePointFrame(localPoint, 9, { frame: 'local' })).toBe(localPoint);
});

it('recomputes a point for the other frame, and back', () => {
  const shiftedPoint = reconcilePointFrame(localPoint, 9, { frame: 'jgd', known_point_shift });
  expect(shiftedPoint).toMatchObject({ x: 0.2, y: -0.4, h: 13.5, reduction: { frame: 'jgd' } });
  expect(reconcilePointFrame(shiftedPoint, 9, { frame: 'local' })).toEqual(localPoint);
});

it('follows a recomputed shift, but not one that was measured later', () => {
  const point = reconcilePointFrame(localPoint, 9, { frame: 'jgd', known_point_shift });
  const reconcileWithShift = (measured_at: number) =>
    reconcilePointFrame(point, 9, {
      frame: 'jgd',
      known_point_shift: { ...known_point_shift, dx: 0.29, measured_at },
    });
  expect(reconcileWithShift(OBSERVED_AT)).toMatchObject({ x: 0.29, y: -0.4 });
  expect(reconcileWithShift(OBSERVED_AT + 1)).toBe(point);
});

it('refuses a point that cannot be recomputed', () => {
  expect(() => reconcilePointFrame(localPoint, 9)).toThrow('frameMismatch');
  expect(() => reconcilePointFrame(buildMeasuredPoint(), 9, { frame: 'local' })).toThrow('frameMismatch');
});

it('projects a point from another zone again', () => {
  const point = buildMeasuredPoint(
    [buildEpoch({ north: 10, east: 20 })],
    REFERENCE_SETUP,
    buildContext({ planeZone: 8 }),
  );
  expect(reconcilePointFrame(point, 9)).toMatchObject({ x: 10, y: 20, h: 13.5 });
});

it('gives an island point its height once the site has the offset', () => {
  const context = buildContext({ planeZone: 15 });
  const point = buildMeasuredPoint(
    [buildEpoch({ position: { lat: 26.2, lon: 127.7 } })],
    REFERENCE_SETUP,
    context,
  );
  expect(
    alignPointWithSite(point, { ...context, settings: { frame: 'jgd', height_datum_offset: 0.684 } }).h,
  ).toBe(12.816);
});

it('blocks a frame change that would leave a point behind', () => {
  expect(blocksFrameChange(localPoint, 'jgd', 'owner')).toBe(false);
  expect(blocksFrameChange(localPoint, 'jgd', 'colleague')).toBe(true);
  expect(blocksFrameChange(buildMeasuredPoint(), 'local', 'owner')).toBe(true);
});

it('lists the results that would not move with the measured points', () => {
  const typedPoint = buildPoint('T1', 0, 0, { fix: 'manual' });
  const computedPoint = buildPoint('B1', 5, 0, { fix: 'manual', is_computed: true });
  const stake = { ...localPoint, name: 'B1S', design: computedPoint };
  const jobs = [{ name: 'Plan' }];
  expect(listFrameBoundNames([localPoint, typedPoint, computedPoint, stake], jobs)).toEqual([
    'Plan',
    'B1',
    'B1S',
  ]);
  expect(listFrameBoundNames([localPoint, typedPoint], [])).toEqual([]);
  expect(listFrameBoundNames([typedPoint, computedPoint], jobs)).toEqual([]);
});
