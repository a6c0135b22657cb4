import { expect, it } from 'vitest';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { buildEnvelope } from '../../../tests/support/boundaryRecords';
import { buildEpoch, buildMeasuredPoint } from '../../../tests/support/measurementFixtures';
import { correctAntennaHeight } from './pointRevision';
import { buildRevisionChanges } from './revisionChanges';

// The ground is at 13.700 m. A 1.8 m pole was entered as 2 m, and the TIN correction absorbed the 0.2 m.
const POINTS = [
  [0, 0],
  [100, 0],
  [0, 100],
  [25, 25],
].map(([north, east], index) => ({
  ...buildMeasuredPoint([buildEpoch({ north, east })]),
  id: `point${index}`,
  h: 13.7,
  tin_correction: { correction_id: 'correction', offset: 0.2 },
}));
const CORRECTION = {
  ...buildEnvelope('correction'),
  name: 'TIN1',
  control_points: POINTS.slice(0, 3).map(({ id, x, y, h }) => ({
    point_id: id,
    name: id,
    x,
    y,
    h,
    offset: 0.2,
  })),
};

function correctPoints(points: typeof POINTS, canChange = (_record: { id: string }) => true) {
  const changes = buildRevisionChanges(
    points.map((point) => correctAntennaHeight(point, 1.8)),
    { points: POINTS, corrections: [CORRECTION], canChange },
  );
  return Object.fromEntries(
    changes.map((change) => [change.id, change.op === 'update' && (change.fields as SurveyPoint).h]),
  );
}

it('does not remove an antenna height error twice', () => {
  expect(correctPoints(POINTS)).toStrictEqual({
    correction: undefined,
    point0: 13.7,
    point1: 13.7,
    point2: 13.7,
    point3: 13.7,
  });
});

it('passes the revision of a control point on to the points that it corrects', () => {
  expect(correctPoints([POINTS[0]])).toEqual({ point0: 13.7, point3: 13.6 });
});

it('keeps the correction when no control point is revised', () => {
  expect(correctPoints([POINTS[3]])).toStrictEqual({ point3: 13.9 });
});

it('changes no record of a colleague', () => {
  expect(correctPoints([POINTS[0]], ({ id }) => id === 'point0')).toStrictEqual({ point0: 13.7 });
});
