import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FIT_METHODS, restorationJobTable } from '@/types/records/restorationJob';
import { buildIndex, buildJob, buildPoint } from '../../../tests/support/boundaryRecords';
import { simulateRestorations } from '../../../tests/support/restorationSimulation';
import { computeVectorLength } from '../geometry/vector';
import { computeRotationDegrees, computeScale } from './helmert';
import {
  compareDistances,
  isObsoleteDesign,
  listChangedNames,
  listCurrentJobs,
  listMovedMarkerNames,
} from './solution';

const SQUARE = [
  [0, 0],
  [20, 0],
  [20, 20],
  [0, 20],
];
const toExactPairs = (positions: number[][]) => positions.map(([x, y]) => [x, y, x, y]);
const listFindingCodes = (rows: number[][]) => buildJob(rows).findings.map(({ code }) => code);

describe('a worked example, solved independently with numpy', () => {
  const rows = [
    [-35000, -8000, -34999.0, -7999.5],
    [-34970, -7995, -34969.04, -7994.232],
    [-34975, -7960, -34974.349, -7959.27],
    [-35005, -7968, -35004.284, -7967.538],
    [-34990, -7940],
  ];

  it.each([
    {
      method: 'helmert',
      scale: 1.00021919,
      rmsMm: 0.914,
      residuals: '0.8 1.2 0.9 0.4',
      x: -34989.5295,
      y: -7939.3998,
    },
    {
      method: 'fixed_scale',
      scale: 1,
      rmsMm: 5.095,
      residuals: '5.7 3.7 6.2 4.3',
      x: -34989.5289,
      y: -7939.4087,
    },
  ] as const)('agrees within 0.1 mm by $method', ({ method, scale, rmsMm, residuals, x, y }) => {
    const job = buildJob(rows, method);
    expect(computeRotationDegrees(job.params)).toBeCloseTo(0.5072579, 6);
    expect(computeScale(job.params)).toBeCloseTo(scale, 8);
    expect(job.rms_mm).toBeCloseTo(rmsMm, 3);
    expect(
      job.control_pairs.map(({ residual }) => (computeVectorLength(residual) * 1000).toFixed(1)).join(' '),
    ).toBe(residuals);
    expect(job.stakeout_points).toMatchObject([
      { name: 'K5', x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) },
    ]);
    expect(restorationJobTable.fields.parse(job).validation_status).toBe('passed');
  });
});

describe('the overall result', () => {
  it.each([
    [
      [
        [0, 0, 0, 0],
        [10, 0, 10.1, 0],
      ],
    ],
    [
      [
        [0, 0, 0, 0],
        [3, 0, 3, 0],
        [0, 20, 0, 20.1],
      ],
    ],
    [
      [
        [0, 0, 0, 0],
        [3, 0, 3, 0],
        [0, 20, 0.1, 20],
      ],
    ],
  ])('does not pass %j, although its Helmert residuals are small', (rows) => {
    const { fits } = buildJob(rows);
    expect(fits.helmert.max_residual_mm).toBeLessThan(20);
    expect(FIT_METHODS.map((method) => fits[method].validation_status)).not.toContain('passed');
  });

  it.each(FIT_METHODS)('passes three well-spread pairs that agree by %s', (method) => {
    const job = buildJob(
      [
        [0, 0, 0.002, -0.001],
        [20, 0, 19.997, 0.002],
        [0, 20, 0.001, 20.003],
      ],
      method,
    );
    expect(job).toMatchObject({ validation_status: 'passed', findings: [] });
  });

  it('passes only when moving any one marker by five tolerances fails the fit', () => {
    const coordinate = fc.integer({ min: 0, max: 30 });
    const layouts = fc.uniqueArray(fc.tuple(coordinate, coordinate), {
      minLength: 3,
      maxLength: 5,
      selector: String,
    });
    const property = fc.property(
      layouts,
      fc.nat(),
      fc.nat(359),
      fc.constantFrom(...FIT_METHODS),
      (positions, index, degrees, method) => {
        const rows = toExactPairs(positions);
        fc.pre(buildJob(rows, method).validation_status === 'passed');
        rows[index % rows.length][2] += 0.1 * Math.cos((degrees * Math.PI) / 180);
        rows[index % rows.length][3] += 0.1 * Math.sin((degrees * Math.PI) / 180);
        expect(buildJob(rows, method).validation_status).toBe('failed');
      },
    );
    fc.assert(property, { seed: 6, numRuns: 300 });
  });

  it('warns when all pairs lie within 1 m of each other', () => {
    expect(
      listFindingCodes(
        toExactPairs([
          [0, 0],
          [0.7, 0],
          [0, 0.7],
        ]),
      ),
    ).toEqual(['clustered_pairs']);
  });

  it('refuses pairs that define no transform', () => {
    expect(() =>
      buildJob([
        [0, 0, 0, 0],
        [5, 5],
      ]),
    ).toThrow('restoration:tooFewPairs');
    expect(() =>
      buildJob([
        [0, 0, 1, 1],
        [5, 5, 1, 1],
      ]),
    ).toThrow('restoration:coincidentPairs');
  });
});

describe('the diagnosis', () => {
  it('names the moved marker, its displacement and the distances that it changes', () => {
    const job = buildJob([...toExactPairs(SQUARE.slice(0, 3)), [0, 20, 0, 20.1]]);
    expect(job.findings[0]).toEqual({
      code: 'moved_marker',
      names: ['K4'],
      distance_mm: expect.closeTo(100, 3),
    });
    expect(compareDistances(job).map(({ differenceMm }) => differenceMm)).toEqual([0, 0, 100, 0, 71, 0]);
  });

  it('names two moved markers among seven', () => {
    const job = buildJob([...toExactPairs([...SQUARE, [10, 28]]), [-8, 9, -8.15, 9], [27, 12, 27, 12.2]]);
    expect(listMovedMarkerNames(job)).toEqual(['K6', 'K7']);
  });

  it('names ten moved markers among 200', () => {
    const rows = Array.from({ length: 200 }, (_, index) => {
      const [x, y] = [10 * (index % 15), 10 * Math.floor(index / 15)];
      return [x, y, x + (index % 20 === 0 ? 0.1 : 0), y];
    });
    expect(listMovedMarkerNames(buildJob(rows))).toEqual(
      Array.from({ length: 10 }, (_, index) => `K${20 * index + 1}`),
    );
  });

  it('says so when either of two markers could have moved', () => {
    const job = buildJob([
      [0, 0, 0, 0],
      [20, 0, 20, 0],
      [0, 20, 0.15, 20],
    ]);
    expect(job.findings[0]).toEqual({ code: 'ambiguous_marker', names: ['K2', 'K3'] });
    expect(job.validation_status).toBe('failed');
  });

  it('blames no marker for a uniform scale error', () => {
    const job = buildJob(SQUARE.map(([x, y]) => [x, y, x * 1.003, y * 1.003]));
    expect(job.findings).toEqual([{ code: 'uniform_scale', names: [] }]);
    expect(job.fits).toMatchObject({
      helmert: { validation_status: 'passed' },
      fixed_scale: { validation_status: 'failed' },
    });
  });

  it.each([
    ['1% off', 1.01],
    ['in 間', 20 / 11],
    ['in millimetres', 0.001],
    ['paired with markers set back by 0.3 m', 19.4 / 20],
  ])('does not pass a plan that is %s, although its residuals are zero', (_name, scale) => {
    const job = buildJob(SQUARE.map(([x, y]) => [x / scale, y / scale, x, y]));
    expect(job.findings.map(({ code }) => code)).toEqual(['uniform_scale', 'excessive_scale']);
    expect(job.validation_status).toBe('unverified');
  });

  it('detects swapped X and Y', () => {
    const job = buildJob([
      [0, 0, 0, 0],
      [2, 18, 18, 2],
      [15, 21, 21, 15],
      [12, -1, -1, 12],
    ]);
    expect(job.findings[0].code).toBe('swapped_axes');
    expect(listMovedMarkerNames(job)).toEqual([]);
  });

  it('does not verify pairs on one line, which also fit the mirrored plan', () => {
    expect(
      listFindingCodes([
        ...toExactPairs([
          [0, 0],
          [10, 0],
          [20, 0],
          [30, 0],
        ]),
        [15, 10],
      ]),
    ).toContain('collinear_pairs');
  });
});

it('shrinks the radius of a corner as pairs are added, and never to zero', () => {
  const radii = [2, 3, 4].map(
    (pairCount) =>
      buildJob([[25, 25], ...toExactPairs(SQUARE.slice(0, pairCount))]).stakeout_points[0].radius_mm,
  );
  expect(radii[0]).toBeGreaterThan(radii[1]);
  expect(radii[1]).toBeGreaterThan(radii[2]);
  expect(radii[2]).toBeGreaterThan(5);
});

it('lists the measured and recorded points of a job that were moved or deleted since', () => {
  const job = buildJob([...toExactPairs(SQUARE), [10, 30]]);
  const { findPoint } = buildIndex({
    points: [buildPoint('K1', 0, 0), buildPoint('K2', 20.001, 0), buildPoint('K3', 20, 20)],
  });
  expect(listChangedNames(job, undefined, findPoint)).toEqual(['K2', 'K4']);
  const points = [...SQUARE, [10, 30.09]].map(([x, y], index) => ({ name: `K${index + 1}`, x, y }));
  expect(listChangedNames(job, { points }, findPoint)).toEqual(['K2', 'K4', 'K5']);
  job.control_pairs[3].is_included = false;
  expect(listChangedNames(job, undefined, findPoint)).toEqual(['K2']);
});

it('makes the corners of a job obsolete when it is superseded or deleted', () => {
  const job = buildJob([...toExactPairs(SQUARE), [10, 30]]);
  const [design] = buildIndex().listDesigns(job);
  const jobLists = [[job], [job, { ...job, id: 'later', created_at: 1 }], []];
  expect(jobLists.map((jobs) => isObsoleteDesign(design, listCurrentJobs(jobs)))).toEqual([
    false,
    true,
    true,
  ]);
  expect(isObsoleteDesign({ name: 'P1', x: 0, y: 0 }, [])).toBe(false);
});

describe('a seeded simulation of 5 pairs in a 30 m square with 7 mm noise', () => {
  const trialCount = 2_000;

  it('names only the marker that was moved by 100 mm in at least 98% of trials', () => {
    expect(simulateRestorations({ trialCount, displacementMm: 100 }).named.onlyMoved).toBeGreaterThanOrEqual(
      0.98,
    );
  });

  it.each(FIT_METHODS)(
    'names an unmoved marker in at most 2 percent, and covers about 95 percent of the corners by %s',
    (method) => {
      const { named, coverage } = simulateRestorations({ trialCount, method });
      expect(named.any).toBeLessThanOrEqual(0.02);
      expect(Math.abs(coverage - 0.95)).toBeLessThan(0.02);
    },
  );
});
