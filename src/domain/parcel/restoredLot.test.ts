import { describe, expect, it } from 'vitest';
import type { Feature } from '@/types/records/feature';
import type { RestorationJob } from '@/types/records/restorationJob';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';
import { buildEnvelope, buildIndex, buildJob, buildPoint } from '../../../tests/support/boundaryRecords';
import { annotatePoints } from '../reports/annotatePoints';
import { buildRestorationSheet } from '../reports/restorationSheet';
import { formatFitWarning } from '../reports/sheet';
import { listRestoredOutlines } from '../restoration/solution';
import { toStakeDesign } from '../stakeout/stakeoutList';
import { isLotFeature, resolveCorners, setRecordedLength, surveyLot } from './lot';
import { buildLotUpdate, buildSubdivisionChanges, listPieceOnlyCorners, nameSubdivision } from './lotChanges';
import { createOutdatedCheck } from './outdatedPoints';
import { buildRestoredLotChanges, buildRestoredLotUpdate, createOutlineFinder } from './restoredLot';
import { subdivideRing } from './subdivision';

interface Section {
  jobs: RestorationJob[];
  points: SurveyPoint[];
  features: Feature[];
}

const MARKER_ROWS = [
  [0, 0, 0, 0],
  [20, 0, 20, 0],
  [20, 20, 20, 20],
];
const JOB = buildJob([...MARKER_ROWS, [10, 25], [0, 20]]);
/** The recorded Y of K4 is corrected by 90 mm. */
const LATER_JOB = { ...buildJob([...MARKER_ROWS, [10, 25.09], [0, 20]]), id: 'later', created_at: 1 };
/** K4 is a marker that was moved. */
const MARKERS = [...MARKER_ROWS, [10.3, 25]].map(([x, y], index) => buildPoint(`K${index + 1}`, x, y));

function applyChanges(section: Section, changes: RecordChange[]): Section {
  function applyToTable<Stored extends { id: string }>(table: string, records: Stored[]) {
    const written = changes.flatMap((change) =>
      change.table === table && change.op !== 'delete'
        ? { ...change.fields, ...buildEnvelope(change.id) }
        : [],
    );
    return [...new Map([...records, ...written].map((record) => [record.id, record])).values()] as Stored[];
  }
  return {
    ...section,
    points: applyToTable('points', section.points),
    features: applyToTable('features', section.features),
  };
}

function surveyFirstLot(section: Section) {
  const [feature] = section.features.filter(isLotFeature);
  return surveyLot(feature, resolveCorners(feature.vertex_ids, buildIndex(section).findPoint), 'ko2');
}

function updateLot(section: Section, canChange = () => true) {
  const [index, survey] = [buildIndex(section), surveyFirstLot(section)];
  const source = createOutlineFinder(index)(survey.corners)!;
  return applyChanges(section, buildRestoredLotUpdate({ ...source, index, canChange, now: 0 }, survey));
}

function annotateSection(section: Section) {
  const index = buildIndex(section);
  return annotatePoints(section.points, index, createOutdatedCheck(index, section.features));
}

const listOutdatedNames = (section: Section) =>
  annotateSection(section).flatMap(({ name, isOutdated }) => (isOutdated ? name : []));

const FITTED: Section = { jobs: [JOB], points: MARKERS, features: [] };
const REGISTERED = applyChanges(
  FITTED,
  buildRestoredLotChanges(
    {
      job: JOB,
      outline: listRestoredOutlines(JOB)[0],
      index: buildIndex(FITTED),
      canChange: () => true,
      now: 0,
    },
    { lot_number: '12-3' },
  ),
);
const REFITTED = { ...REGISTERED, jobs: [JOB, LATER_JOB] };

it('gives a restored corner one name in the stakeout list, the lot and the sheets', () => {
  for (const section of [FITTED, REGISTERED, REFITTED]) {
    const index = buildIndex(section);
    const [job] = index.currentJobs;
    expect(index.listDesigns(job).map(({ name }) => name)).toEqual(['K4R', 'K5']);
    expect(buildRestorationSheet(job, index).blocks.find(({ title }) => title === '復元点')).toMatchObject({
      rows: [expect.arrayContaining(['K4', 'K4R']), expect.arrayContaining(['K5'])],
    });
  }
  expect(annotateSection(REGISTERED).slice(-2)).toMatchObject([
    { name: 'K4R', remark: '図面の K4 の復元点' },
    { name: 'K5', remark: undefined },
  ]);
});

it('names the corners of a second plan apart, unless they coincide', () => {
  const otherJob = { ...LATER_JOB, coordinate_set_id: 'copy' };
  const designs = buildIndex({ jobs: [JOB, otherJob] }).listDesigns(otherJob);
  expect(designs.map(({ name }) => name)).toEqual(['K4R', 'K5']);
});

it('warns on the sheet of a job that is superseded or whose control point has changed', () => {
  const editedSection = { ...REGISTERED, points: REGISTERED.points.with(0, buildPoint('K1', 0.05, 0)) };
  const warnings = [REGISTERED, REFITTED, editedSection].map(
    (section) => buildRestorationSheet(JOB, buildIndex(section)).warning,
  );
  expect(warnings).toEqual([undefined, expect.stringContaining('旧版'), expect.stringContaining('：K1。')]);
  expect(listOutdatedNames(editedSection)).toEqual(['K4R', 'K5']);
});

it('marks nothing after a new fit that moves no corner, with or without plan_corner', () => {
  const jobs = [JOB, { ...JOB, id: 'later', created_at: 1 }];
  const bareCorners = REGISTERED.points.map((point) => ({ ...point, plan_corner: undefined }));
  for (const points of [REGISTERED.points, bareCorners]) {
    const section = { ...REGISTERED, jobs, points };
    expect(listOutdatedNames(section)).toEqual([]);
    expect(updateLot(section)).toEqual(section);
  }
});

it('does not take a lot that was drawn through an excluded marker or a stake for a restored one', () => {
  const job = buildJob([...MARKER_ROWS, [10, 25]]);
  const excludedPair = { ...job.control_pairs[0], recorded_id: 'K4', measured_id: 'K4', is_included: false };
  const stake = buildPoint('K4RS', 10, 25, { design: buildIndex().listDesigns(job)[0] });
  const jobs = [{ ...job, control_pairs: [...job.control_pairs, excludedPair] }];
  const findOutline = createOutlineFinder(buildIndex({ jobs, points: [...MARKERS, stake] }));
  expect([MARKERS, MARKERS.with(3, stake)].map((corners) => findOutline(corners)?.job.id)).toEqual([
    undefined,
    undefined,
  ]);
});

it('marks the points constructed from a restored corner that a new fit moves', () => {
  const constructPoint = (name: string, source: SurveyPoint) =>
    buildPoint(name, source.x + 1, source.y, {
      fix: 'manual',
      measured_at: source.measured_at + 1,
      source_points: [toStakeDesign(source)],
    });
  const [movedCorner, unmovedCorner] = REGISTERED.points.slice(-2);
  const offsetPoint = constructPoint('P1', movedCorner);
  const points = [
    ...REGISTERED.points,
    constructPoint('P2', offsetPoint),
    offsetPoint,
    constructPoint('P3', unmovedCorner),
    constructPoint('P4', buildPoint('Deleted', 50, 50)),
  ];
  expect(listOutdatedNames({ ...REGISTERED, points })).toEqual([]);
  expect(listOutdatedNames({ ...REFITTED, points })).toEqual(['K4R', 'P2', 'P1']);
  expect(listOutdatedNames(updateLot({ ...REFITTED, points }))).toEqual(['P2', 'P1']);
});

describe('a lot after a new fit', () => {
  it.each([
    ['both jobs', REFITTED],
    ['the earlier job deleted', { ...REFITTED, jobs: [LATER_JOB] }],
    [
      'points without plan_corner',
      { ...REFITTED, points: REFITTED.points.map((point) => ({ ...point, plan_corner: undefined })) },
    ],
  ])('is outdated until its corners are moved, with %s', (_, section) => {
    expect(formatFitWarning(annotateSection(section))).toContain('更新していない点を含む：K4R。');
    const updatedSection = updateLot(section);
    expect(listOutdatedNames(updatedSection)).toEqual([]);
    expect(updatedSection.points).toHaveLength(section.points.length);
    // 20 m × 20 m, and a triangle of 20 m × 5.09 m.
    expect(surveyFirstLot(updatedSection).area).toBe(450.9);
  });

  it('takes the corrected lengths of the plan and keeps a typed one', () => {
    const { feature, sides } = surveyFirstLot(REFITTED);
    const section = applyChanges(REFITTED, [
      buildLotUpdate(feature, setRecordedLength(feature.lot, sides[3], 11.2)),
    ]);
    const lengths = surveyFirstLot(updateLot(section)).sides.map(({ recordedLength }) => recordedLength);
    expect(lengths).toEqual([20, 20, 11.221, 11.2, 20]);
  });

  it('replaces a colleague’s corner instead of moving it', () => {
    const section = updateLot(REFITTED, () => false);
    expect(surveyFirstLot(section).corners[3]).toMatchObject({ name: 'K4R2', y: 25.09 });
    expect(buildIndex(section).listDesigns(LATER_JOB)[0].name).toBe('K4R2');
    expect(listOutdatedNames(section)).toEqual(['K4R']);
  });
});

describe('a subdivision', () => {
  function subdivideLot(section: Section, targetArea: number) {
    const survey = surveyFirstLot(section);
    const pieces = subdivideRing(survey.corners, { method: 'area', sideIndex: 0, targetArea });
    const subdivision = nameSubdivision(pieces, survey.corners, []);
    return applyChanges(section, buildSubdivisionChanges(survey, subdivision, ['1', '2'], 0).changes);
  }
  const section = subdivideLot(REGISTERED, 80.01);

  it('is outdated when the lot is refitted or one of its divided sides moves', () => {
    expect(listOutdatedNames(section)).toEqual([]);
    expect(listOutdatedNames({ ...section, jobs: [LATER_JOB] })).toEqual(['K4R', 'B1', 'B2']);
    const points = section.points.with(0, buildPoint('K1', 0.05, 0));
    expect(listOutdatedNames({ ...section, jobs: [], points })).toEqual(['B1', 'B2']);
  });

  it('is not outdated by the corner that bends a long dividing line', () => {
    const points = REGISTERED.points.map((point) => ({ ...point, x: point.x * 10 }));
    const bentSection = subdivideLot({ ...REGISTERED, jobs: [], points }, 800.05);
    expect(bentSection.points.at(-1)?.name).toBe('B3');
    expect(listOutdatedNames(bentSection)).toEqual([]);
  });

  const [parent, piece] = section.features;

  function listDeletedNames(overrides: Partial<Section>, photos: { point_id: string }[] = []) {
    const { features, ...records } = { ...section, features: [parent, piece], ...overrides };
    const survey = surveyFirstLot({ ...records, features: [piece] });
    return listPieceOnlyCorners(survey, { index: buildIndex(records), features, photos }).map(
      ({ name }) => name,
    );
  }

  it('loses its new corners with its last piece, while the undivided lot exists', () => {
    const names = [section.features, [parent, piece], [piece]].map((features) =>
      listDeletedNames({ features }),
    );
    expect(names).toEqual([[], ['B1', 'B2'], []]);
  });

  it('keeps a new corner that has a note, or that a stake, construction, job or photo refers to', () => {
    const corner = section.points.at(-2)!;
    const design = toStakeDesign(corner);
    const control_pairs = [{ ...JOB.control_pairs[0], measured_id: corner.id }];
    expect([
      listDeletedNames({ points: section.points.with(-2, { ...corner, note: 'Agreed' }) }),
      listDeletedNames({ points: [...section.points, buildPoint('B1S', 0, 4, { design })] }),
      listDeletedNames({ points: [...section.points, buildPoint('P1', 1, 4, { source_points: [design] })] }),
      listDeletedNames({ jobs: [{ ...JOB, control_pairs }] }),
      listDeletedNames({}, [{ point_id: corner.id }]),
    ]).toEqual(Array(5).fill(['B2']));
  });
});
