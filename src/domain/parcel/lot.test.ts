import { describe, expect, it } from 'vitest';
import {
  buildIndex,
  buildJob,
  buildPoint,
  listInsertedRecords,
} from '../../../tests/support/boundaryRecords';
import { deriveUnusedName } from '../measurement/pointNames';
import { listRestoredOutlines } from '../restoration/solution';
import { computeRingArea, formatLegalArea } from './area';
import { assertSimpleRing, isLotFeature, resolveCorners, surveyLot } from './lot';
import { buildSubdivisionChanges, nameSubdivision } from './lotChanges';
import { assertUnusedLotNumbers, suggestPieceNumbers } from './lotNumbers';
import { buildRestoredLotChanges } from './restoredLot';
import { subdivideRing } from './subdivision';
import { checkArea, checkDistance } from './tolerances';

const toRing = (offsets: number[][]) => offsets.map(([x, y]) => ({ x: -35123.456 + x, y: -6789.012 + y }));

it.each([
  [10, 20, '宅地', '200.00'],
  [8.2, 15, '宅地', '123.00'],
  [9.999, 20.002, '宅地', '199.99'],
  [9.999, 20.002, '畑', '199'],
  [3.333, 3, '畑', '9.99'],
])('registers %d m × %d m of %s as %s m²', (depth, width, landCategory, expected) => {
  const ring = toRing([
    [0, 0],
    [depth, 0],
    [depth, width],
    [0, width],
  ]);
  expect(formatLegalArea(computeRingArea(ring), landCategory)).toBe(expected);
  expect(formatLegalArea(computeRingArea(ring.reverse()), landCategory)).toBe(expected);
});

it.each([
  [
    [
      [0, 0],
      [10, 10],
      [10, 0],
      [0, 10],
    ],
  ],
  [
    [
      [0, 0],
      [10, 0],
      [10, 10],
      [5, 0],
      [0, 10],
    ],
  ],
  [
    [
      [0, 0],
      [5, 5],
      [10, 10],
    ],
  ],
])('refuses the ring %j', (offsets) => {
  expect(() => assertSimpleRing(toRing(offsets))).toThrow('parcel:selfIntersecting');
});

it.each([
  ['ko1', 0.035, 0.5131],
  ['ko2', 0.09, 1.2389],
  ['ko3', 0.18, 2.4779],
  ['otsu1', 0.33, 3.5415],
  ['otsu2', 0.6, 7.2583],
  ['otsu3', 1.2, 14.5167],
] as const)(
  'allows class %s %d m over 25 m and %d m² over 200 m²',
  (accuracyClass, distanceTolerance, areaTolerance) => {
    expect(checkDistance(25, 25 + distanceTolerance, accuracyClass).isWithinTolerance).toBe(true);
    expect(checkDistance(25, 24.999 - distanceTolerance, accuracyClass).isWithinTolerance).toBe(false);
    expect(checkArea(200, 200, accuracyClass).tolerance).toBeCloseTo(areaTolerance, 4);
  },
);

it('numbers the pieces with unused branches', () => {
  expect(suggestPieceNumbers('12-3', ['12番7', '13-9'], 3)).toEqual(['12-8', '12-9', '12-3']);
  expect(suggestPieceNumbers('５番', [], 2)).toEqual(['5番2', '5番1']);
  expect(() => assertUnusedLotNumbers(['12-4', '12-3'], '12-3', ['12-3'])).not.toThrow();
  expect(() => assertUnusedLotNumbers(['12番7', '12-3'], '12-3', ['12-7'])).toThrow(
    'parcel:duplicateLotNumber',
  );
  expect(() => assertUnusedLotNumbers([' ', '12-3'], '12-3', [])).toThrow('parcel:missingLotNumber');
});

it('keeps the number of the corner in the name of a repeated stake', () => {
  expect(deriveUnusedName('K3', 'S', new Set(['K3S', 'K3S2']))).toBe('K3S3');
});

describe('a lot from an unverified restoration', () => {
  const markers = [buildPoint('K1', 100, 50), buildPoint('K2', 110.01, 50)];
  const job = buildJob(
    [
      [0, 0, 100, 50],
      [10, 0, 110.01, 50],
      [10, 20],
      [0, 20],
    ],
    'fixed_scale',
  );
  const request = { job, outline: listRestoredOutlines(job)[0], canChange: () => true, now: 0 };
  const registerLot = (sectionPoints: typeof markers) =>
    buildRestoredLotChanges(
      { ...request, index: buildIndex({ jobs: [job], points: sectionPoints }) },
      { lot_number: '12-3', registered_area: 200 },
    );
  const changes = registerLot(markers);
  const points = [...markers, ...listInsertedRecords(changes, 'points')];
  const [feature] = listInsertedRecords(changes, 'features').filter(isLotFeature);
  const survey = surveyLot(
    feature,
    resolveCorners(feature.vertex_ids, (id) => points.find((point) => point.id === id)),
    'ko2',
  );

  it('runs through the markers and the restored corners, and checks its sides against the plan', () => {
    expect(survey.corners).toMatchObject([
      { id: 'K1' },
      { id: 'K2' },
      { name: 'K3', x: 110.005, y: 70 },
      { name: 'K4', x: 100.005, y: 70 },
    ]);
    expect(survey.sides[0]).toMatchObject({
      length: 10.01,
      recordedLength: 10,
      check: { isWithinTolerance: true },
    });
    expect(survey).toMatchObject({ area: 200.1, fitStatus: 'unverified' });
  });

  it('shares its restored corners with an adjoining lot', () => {
    expect(listInsertedRecords(registerLot(points), 'points')).toEqual([]);
  });

  it('passes its status on to the corners of a subdivision, which both pieces share', () => {
    const pieces = subdivideRing(survey.corners, { method: 'offset', sideIndex: 0, offset: 8 });
    const result = buildSubdivisionChanges(
      survey,
      nameSubdivision(pieces, survey.corners, []),
      ['12-4', '12-3'],
      0,
    );
    expect(result.designs).toMatchObject(
      ['B1', 'B2'].map((name) => ({ name, y: 58, fit_status: 'unverified' })),
    );
    const expectedPiece = {
      vertex_ids: expect.arrayContaining(result.designs.map((design) => design.point_id)),
      lot: { parent_id: feature.id },
    };
    expect(listInsertedRecords(result.changes, 'features')).toMatchObject([expectedPiece, expectedPiece]);
  });
});
