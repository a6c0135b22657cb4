import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildHeightControl,
  buildHeightPatch,
  createHeightCorrector,
  listEffectiveCorrections,
  type MeasuredHeightPoint,
  planCorrection,
  refreshControl,
} from './heightCorrection';
import { createSurfaceComparer } from './surfaceDifference';
import { buildTinSurface } from './tinSurface';

const buildPoint = (x: number, y: number, h?: number, fix = 'fix') =>
  ({ id: `${x}-${y}`, name: `${x}-${y}`, x, y, h, fix }) as MeasuredHeightPoint;

// The offsets lie on the plane 10 mm + 0.2 mm/m × X − 0.4 mm/m × Y.
const CONTROL_POINTS = [buildPoint(0, 0, 10), buildPoint(100, 0, 11), buildPoint(0, 100, 12)];
const CONTROLS = [10.01, 11.03, 11.97].map((knownHeight, index) =>
  buildHeightControl(CONTROL_POINTS[index], knownHeight),
);

function applyCorrection(points: MeasuredHeightPoint[], id = 'first', controls = CONTROLS) {
  return planCorrection(id, controls, points).map(({ point, patch }) => ({ ...point, ...patch }));
}

it('gives control points their known heights and interpolates between them', () => {
  const points = applyCorrection([...CONTROL_POINTS, buildPoint(50, 10, 20), buildPoint(10, 80, 20)]);
  expect(points.map(({ h }) => h)).toEqual([10.01, 11.03, 11.97, 20.016, 19.98]);
});

it('changes no point that is outside the triangles, typed or without a height', () => {
  const outsidePoint = buildPoint(60, 60, 20);
  const rows = planCorrection('first', CONTROLS, [
    outsidePoint,
    buildPoint(5, 5, 20, 'manual'),
    buildPoint(6, 6),
  ]);
  expect(rows).toEqual([{ point: outsidePoint, offset: undefined }]);
});

it('corrects a check on a control’s mark on either side of the outline', () => {
  const points = applyCorrection([0.004, -0.004, -0.2].map((x) => buildPoint(x, 0.004, 10)));
  expect(points.map(({ h }) => h)).toEqual([10.01, 10.01, 10]);
});

it('does not remove the height error that a known-point shift has removed', () => {
  const shiftPoint = (point: MeasuredHeightPoint, dh = 0.01): MeasuredHeightPoint => ({
    ...point,
    h: point.h + dh,
    reduction: {
      plane_zone: 9,
      frame: 'jgd',
      epoch_correction: { method: 'known_point_shift', name: 'BM1', dx: 1, dy: 1, dh },
    },
  });
  const point = buildPoint(50, 10, 20);
  const points = [point, shiftPoint(point, 0), shiftPoint(point)];
  expect(applyCorrection(points).map(({ h }) => h)).toEqual([20.016, 20.016, 20.01]);
  const shiftedControls = CONTROLS.map((control, index) =>
    refreshControl(control, shiftPoint(CONTROL_POINTS[index])),
  );
  expect(applyCorrection(points, 'first', shiftedControls).map(({ h }) => h)).toEqual([20, 20, 20.016]);
});

it('replaces an earlier correction instead of adding to it', () => {
  const correctedPoints = applyCorrection(CONTROL_POINTS);
  const controls = correctedPoints.map((point, index) => buildHeightControl(point, 10.1 + index));
  expect(controls.map(({ offset }) => offset)).toEqual([0.1, 0.1, 0.1]);
  expect(applyCorrection(correctedPoints, 'second', controls).map(({ h }) => h)).toEqual([10.1, 11.1, 12.1]);
});

it('restores a point that the edited triangles no longer cover, unless another correction applies to it', () => {
  const points = applyCorrection([buildPoint(50, 10, 20)]);
  const smallerControls = CONTROLS.map((control) => ({ ...control, x: control.x / 10 }));
  expect(applyCorrection(points, 'first', smallerControls)).toEqual([buildPoint(50, 10, 20)]);
  expect(applyCorrection(points, 'second', smallerControls)).toEqual(points);
});

it('follows a recomputed control point and keeps the copy of a deleted one', () => {
  expect(refreshControl(CONTROLS[0], buildPoint(0, 0, 10.2)).offset).toBe(-0.19);
  expect(refreshControl(CONTROLS[0], undefined)).toBe(CONTROLS[0]);
});

it('is idempotent and reverts to exactly the measured height', () => {
  const generateMeters = (min: number, max: number) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((millimeters) => millimeters / 1000);
  fc.assert(
    fc.property(generateMeters(0, 50), generateMeters(0, 50), generateMeters(-10, 3776), (x, y, h) => {
      const [point] = applyCorrection([buildPoint(x, y, h)]);
      expect(Math.abs(point.h - (h + 0.01 + 0.0002 * x - 0.0004 * y))).toBeLessThan(0.00051);
      expect(planCorrection('first', CONTROLS, [point])[0].patch).toBeUndefined();
      expect(buildHeightPatch(point)).toEqual({ h, tin_correction: undefined });
    }),
    { seed: 1 },
  );
});

const CORRECTIONS = [
  { id: 'first', control_points: CONTROLS, updated_at: 1 },
  { id: 'second', control_points: CONTROLS.map((control) => ({ ...control, offset: 0.1 })), updated_at: 2 },
];

const buildCorrector = (corrections: typeof CORRECTIONS, points: MeasuredHeightPoint[]) =>
  createHeightCorrector(...listEffectiveCorrections(corrections, points));

it('corrects a new height inside the triangles of the latest correction that is applied', () => {
  const position = { x: 50, y: 10, h: 20 };
  const points = applyCorrection(CONTROL_POINTS);
  const correctHeight = buildCorrector(CORRECTIONS, points);
  expect(correctHeight(position)).toEqual({
    ...position,
    h: 20.016,
    tin_correction: { correction_id: 'first', offset: 0.016 },
  });
  for (const point of [...points, buildPoint(60, 60, 20), buildPoint(5, 5, 20, 'manual'), buildPoint(6, 6)]) {
    expect(correctHeight(point)).toEqual(point);
  }
  expect(buildCorrector(CORRECTIONS, CONTROL_POINTS)(position)).toEqual(position);
  const revertedCorrections = CORRECTIONS.map((correction) => ({ ...correction, is_reverted: true }));
  expect(buildCorrector(revertedCorrections, points)(position)).toEqual(position);
  const allPoints = [...points, ...applyCorrection(CONTROL_POINTS, 'second')];
  expect(buildCorrector(CORRECTIONS, allPoints)(position).h).toBe(20.1);
});

it('compares a live height with a TIN on the same height basis, whether or not its points are corrected', () => {
  const correctedPoints = applyCorrection(CONTROL_POINTS);
  for (const corrections of [CORRECTIONS, []]) {
    const correctHeight = buildCorrector(corrections, correctedPoints);
    for (const points of [CONTROL_POINTS, correctedPoints]) {
      const compareWithSurface = createSurfaceComparer([buildTinSurface(points.map(correctHeight))]);
      expect(compareWithSurface(correctHeight({ x: 50, y: 10, h: 11 }))).toMatchObject([{ difference: 0.3 }]);
      expect(compareWithSurface({ x: 60, y: 60, h: 11 })).toEqual([]);
    }
  }
});
