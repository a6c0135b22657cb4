import { describe, expect, it } from 'vitest';
import { buildIndex, buildJob, buildPoint } from '../../../tests/support/boundaryRecords';
import { isObsoleteDesign } from '../restoration/solution';
import { buildLineDesign, computeGuidance, computeTickIntervalMs, locateOnLine } from './guidance';
import { buildSectionStakeoutList } from './sectionStakeoutList';
import { buildStakeoutEntries, findNearestUnstaked, toStakeDesign } from './stakeoutList';

const ORIGIN = { name: 'A', x: 0, y: 0 };

it('says how the pole has to move', () => {
  expect(computeGuidance({ x: -0.3, y: 0.4 }, ORIGIN)).toEqual({
    northMm: 300,
    eastMm: -400,
    distanceMm: 500,
    bearing: expect.closeTo(306.87, 2),
    proximity: 'near',
  });
});

it('ticks only within a metre, and faster towards the point', () => {
  const guidances = [5, 0.9, 0.1, 0.02].map((x) => computeGuidance({ x, y: 0 }, ORIGIN));
  expect(guidances.map(({ proximity }) => proximity)).toEqual(['far', 'near', 'near', 'arrived']);
  expect(guidances.map(computeTickIntervalMs)).toEqual([undefined, 1150, 350, undefined]);
});

it('locates the pole beside a line and beyond its ends', () => {
  const end = { name: 'B', x: 0, y: 10, fit_status: 'unverified' } as const;
  expect(locateOnLine({ x: -2, y: 4 }, ORIGIN, end)).toEqual({
    foot: { x: 0, y: 4 },
    station: 4,
    remainingLength: 6,
    offset: 2,
  });
  expect(buildLineDesign({ x: 1, y: -2.5 }, ORIGIN, end)).toEqual({
    name: 'A-2.50',
    x: 0,
    y: -2.5,
    fit_status: 'unverified',
  });
});

describe('the stakeout list', () => {
  const job = buildJob([
    [0, 0, 0, 0],
    [10, 0, 10, 0],
    [10, 20],
    [5, 22],
    [0, 20],
  ]);
  const designs = buildIndex().listDesigns(job);
  const stake = buildPoint('K3S', 10.004, 20, { kind: 'staked', design: designs[0] });

  it('offers the nearest corner that is not staked', () => {
    const entries = buildStakeoutEntries(designs, [stake], []);
    expect(findNearestUnstaked(entries, stake)).toBe(1);
    expect(findNearestUnstaked(entries, stake, 1)).toBe(2);
  });

  it('keeps a stake after a new fit only while it is within the tolerance of its corner', () => {
    const refittedDesigns = [10.002, 10.05].map((x) => ({ ...designs[0], x }));
    expect(buildStakeoutEntries(refittedDesigns, [stake], []).map(({ state }) => state)).toEqual([
      'staked',
      'pending',
    ]);
  });

  const listEntries = (records: Parameters<typeof buildIndex>[0]) =>
    buildSectionStakeoutList({ index: buildIndex(records), features: [], photos: [] });

  it('lists a corner once, as pending, when a new fit moves it away from its stake', () => {
    const laterJob = {
      ...job,
      id: 'later',
      created_at: 1,
      stakeout_points: [{ ...job.stakeout_points[0], x: 10.09 }],
    };
    for (const jobs of [[job, laterJob], [laterJob]]) {
      expect(listEntries({ jobs, points: [stake] })).toMatchObject([
        { state: 'pending', design: { x: 10.09, restoration_job_id: 'later' } },
      ]);
    }
  });

  it('does not refer to a deleted job, which would end any stakeout of the list', () => {
    const [{ design, state }] = listEntries({ points: [stake] });
    expect([state, isObsoleteDesign(design, [])]).toEqual(['staked', false]);
  });

  it.each([
    ['edited', 'D1'],
    ['deleted and added again', 'other-id'],
  ])('follows a design point that was %s after it was staked', (_, id) => {
    const points = [
      buildPoint('D1', 10.5, 20, { id, fix: 'manual' }),
      { ...stake, design: { name: 'D1', x: 10, y: 20, point_id: 'D1' } },
    ];
    expect(listEntries({ points })).toMatchObject([{ state: 'pending', design: { x: 10.5 } }]);
  });

  it('does not judge a stake against a distant design that took the name of its deleted one', () => {
    const otherJob = { ...job, id: 'other', stakeout_points: [{ ...job.stakeout_points[0], x: 60 }] };
    const pointDesign = { name: 'K3', x: 10, y: 20, point_id: 'deleted' };
    const points = [buildPoint('K3', 60, 20, { fix: 'manual' })];
    expect(buildIndex({ jobs: [otherJob] }).findCurrentDesign(designs[0])).toBeUndefined();
    expect(buildIndex({ points }).findCurrentDesign(pointDesign)).toBeUndefined();
  });

  it.each(['job', 'later'])('pairs a stake that has the plan’s name with the renamed corner of %s', (id) => {
    const records = { jobs: [{ ...job, id }], points: [buildPoint('K3', 10.3, 20), stake] };
    expect(listEntries(records).filter(({ state }) => state === 'staked')).toMatchObject([
      { design: { name: 'K3R' }, stake: { name: 'K3S' } },
    ]);
    expect(buildIndex(records).findCurrentDesign(designs[0])).toMatchObject({ name: 'K3R', x: 10, y: 20 });
  });

  it('keeps the height that was typed for a restored corner', () => {
    const corner = buildPoint('K3', 10, 20, { h: 5, fix: 'manual', fit_status: job.validation_status });
    expect(buildIndex({ jobs: [job], points: [corner] }).findCurrentDesign(toStakeDesign(corner))?.h).toBe(5);
  });

  it('lists the latest job of a plan with its markers, and which have a photo', () => {
    const supersededJob = {
      ...buildJob([
        [0, 0, 0, 0],
        [10, 0, 10, 1],
        [10, 20],
      ]),
      created_at: -1,
    };
    const entries = buildSectionStakeoutList({
      features: [],
      index: buildIndex({
        jobs: [job, supersededJob],
        points: [
          buildPoint('K1', 0, 0),
          buildPoint('K2', 10, 0, { fix: 'manual' }),
          buildPoint('T1', 3, 3, { kind: 'control' }),
          stake,
        ],
      }),
      photos: [{ point_id: 'K3S' }, { point_id: 'K1' }, {}],
    });
    expect(entries.map(({ design, state, hasPhoto }) => `${design.name} ${state} ${hasPhoto}`)).toEqual([
      'K1 existing true',
      'K2 existing false',
      'K3 staked true',
      'K4 pending false',
      'K5 pending false',
    ]);
  });
});
