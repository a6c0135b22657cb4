import { describe, expect, it } from 'vitest';
import {
  CORNERS,
  createPoint,
  createSectionWithK1,
  LOT,
  sectionScope,
  TestSection,
} from '../../../tests/support/importSection';
import { packVertices } from '../cad/vertices';
import { buildDelete, buildInsert, buildUpdate } from '../records/recordChanges';
import { runTaskSync } from '../task';
import { unpackDrawing } from './packedDrawing';

describe('an import into a section', () => {
  it('stores points, the lines made of them, and the rest as a drawing', () => {
    const section = new TestSection();
    const freeLine = { ...LOT, vertices: [0, 0, NaN, 10, 0, NaN, 5, 5, NaN] };
    const { id } = section.importEntities([...CORNERS, createPoint(undefined, 7, 7), LOT, freeLine]);
    const { points, features } = section.getRecords();
    expect(points.map(({ name, kind }) => `${name} ${kind}`)).toEqual([
      'K1 boundary',
      'K2 boundary',
      'K3 boundary',
      'P1 measured',
    ]);
    expect(points[0]).not.toHaveProperty('h');
    expect(features).toMatchObject([
      {
        type: 'polygon',
        lot: { lot_number: '12-3' },
        vertex_ids: points.slice(0, 3).map((point) => point.id),
      },
    ]);
    expect([...points, ...features].every(({ import_id }) => import_id === id)).toBe(true);
    expect(
      runTaskSync(unpackDrawing(section.readChunks(section.listRecords('imports')[0].chunk_ids))).entities,
    ).toEqual([freeLine]);
    expect(section.undoImport().getRecords()).toEqual({ points: [], features: [], coordinateSets: [] });
  });

  it('keeps more than 10,000 points in the drawing', () => {
    const result = new TestSection().importEntities(
      Array.from({ length: 10_001 }, (_, index) => createPoint(undefined, index, 0)),
    );
    expect(result).toMatchObject({
      outcomes: [],
      drawingEntityCount: 10_001,
      diagnostics: [{ code: 'cad:pointsKeptInDrawing' }],
    });
  });

  it('merges a repeated point and renames a duplicate name within the file', () => {
    const section = new TestSection();
    section.importEntities([
      CORNERS[0],
      { ...CORNERS[0] },
      createPoint('K1', 5, 5),
      createPoint('K1_2', 6, 6),
    ]);
    expect(section.describePoints()).toEqual(['K1 0', 'K1_3 5', 'K1_2 6']);
  });

  it.each([
    ['skip', 'user', ['K1 0.05', 'K2 10', 'K3 10'], 0],
    ['rename', 'user', ['K1 0.05', 'K1_2 0', 'K2 10', 'K3 10'], 1],
    ['replace', 'user', ['K1 0', 'K2 10', 'K3 10'], 1],
    ['replace', 'colleague', ['K1 0.05', 'K2 10', 'K3 10'], 0],
  ] as const)(
    'applies %s to a point of the %s without reshaping the lot, and undoes it',
    (policy, ownerId, expectedPoints, featureCount) => {
      const section = createSectionWithK1(ownerId);
      const original = section.getRecords();
      expect(section.importEntities([...CORNERS, LOT], { policy })).toMatchObject({
        featureCount,
        drawingEntityCount: 1 - featureCount,
      });
      expect(section.describePoints()).toEqual(expectedPoints);
      expect(section.undoImport().getRecords()).toEqual(original);
    },
  );

  it('removes the measured quality from a point that it moves, and only then', () => {
    const [moved, unmoved] = [0.05, 0].map((x) => {
      const section = createSectionWithK1('user', x);
      section.importEntities(CORNERS, { policy: 'replace' });
      return section.listRecords('points')[0];
    });
    expect([moved.fix, moved.sigma_h, moved.h, moved.kind]).toEqual([
      'manual',
      undefined,
      undefined,
      'control',
    ]);
    expect([unmoved.fix, unmoved.sigma_h, unmoved.h]).toEqual(['fix', 0.01, 3]);
  });

  it.each(['section', 'parcelBackground'] as const)(
    'changes nothing in a %s that has the file',
    (destination) => {
      const section = new TestSection();
      const freeLine = { ...LOT, vertices: [0, 0, NaN, 10, 0, NaN, 5, 5, NaN] };
      const entities = [
        ...CORNERS,
        createPoint(undefined, 7, 7),
        { ...createPoint(undefined, 8, 8), note: '金属標' },
        createPoint('K4', 1.0004999, 0),
        LOT,
        freeLine,
      ];
      section.importEntities(entities, { destination });
      expect(section.importEntities(entities, { destination }).changes).toEqual([]);
      const revision = section.importEntities([...entities, { ...freeLine, name: '12-4' }], { destination });
      expect(revision.changes.map(({ table }) => table)).toEqual([
        'chunks',
        destination === 'section' ? 'imports' : 'backgrounds',
      ]);
    },
  );

  it('matches a point that an earlier import has renamed', () => {
    const section = createSectionWithK1();
    section.importEntities([...CORNERS, LOT], { policy: 'rename' });
    expect(section.importEntities([...CORNERS, LOT], { policy: 'replace' }).changes).toEqual([]);
  });

  it('does not take a point of the file, such as K1_2, for a renamed K1', () => {
    const section = new TestSection();
    section.importEntities([createPoint('K1', 5, 0), createPoint('K1_2', 0, 0)]);
    section.importEntities([...CORNERS, createPoint('K1_2', 3, 0), LOT], { policy: 'replace' });
    expect(section.describePoints()).toEqual(['K1 0', 'K1_2 3', 'K2 10', 'K3 10']);
    expect(section.listRecords('features')[0].vertex_ids[0]).toBe(section.listRecords('points')[0].id);
  });

  it.each([{ x: 0.001 }, { h: 3 }])('renames only the points that a revision changes: %o', (change) => {
    const section = new TestSection();
    const marker = createPoint('K4', 4, 4);
    section.importEntities([...CORNERS, marker, LOT]);
    const corners = [{ ...CORNERS[0], ...change }, ...CORNERS.slice(1)];
    const revision = [...corners, { ...marker, note: '亡失' }, { ...LOT, vertices: packVertices(corners) }];
    expect(section.importEntities(revision, { policy: 'rename' }).featureCount).toBe(1);
    expect(
      section
        .listRecords('points')
        .map(({ name }) => name)
        .join(),
    ).toBe('K1,K2,K3,K4,K1_2,K4_2');
    expect(section.importEntities(revision).changes).toEqual([]);
  });

  it('keeps an unnamed point at the old position of a point that it replaces', () => {
    const section = new TestSection();
    section.importEntities([createPoint('K1', 0, 0)]);
    section.importEntities([createPoint(undefined, 0, 0), createPoint('K1', 2, 0)], { policy: 'replace' });
    expect(section.describePoints()).toEqual(['K1 2', 'P1 0']);
  });

  it('copies every point when renaming is chosen although none differs', () => {
    const section = new TestSection();
    section.importEntities(CORNERS);
    section.importEntities(CORNERS, { policy: 'rename' });
    expect(section.describePoints().slice(3)).toEqual(['K1_2 0', 'K2_2 10', 'K3_2 10']);
  });

  it('restores a deleted lot without storing the drawing again', () => {
    const section = new TestSection();
    const entities = [...CORNERS, LOT, { ...LOT, vertices: [0, 0, NaN, 10, 0, NaN, 5, 5, NaN] }];
    section.importEntities(entities);
    section.applyChanges([buildDelete('features', section.listRecords('features')[0])]);
    const { changes, drawingEntityCount } = section.importEntities(entities);
    expect(changes.map(({ table }) => table)).toEqual(['features', 'imports']);
    expect(drawingEntityCount).toBe(0);
  });

  it('tells lines on the same points and layer apart by the names that users gave them', () => {
    const line = { ...LOT, role: undefined, isClosed: false };
    const featureCounts = [undefined, '側溝', 'ブロック塀'].map((name) => {
      const section = new TestSection();
      section.importEntities([...CORNERS, { ...line, name }]);
      return section.importEntities([...CORNERS, { ...line, name: '側溝_2' }]).featureCount;
    });
    expect(featureCounts).toEqual([0, 0, 1]);
  });

  it('keeps one lot when a revision moves a corner, and adds other features on its corners', () => {
    const section = new TestSection();
    section.importEntities([...CORNERS, LOT]);
    const corners = [createPoint('K1', 0.02, 0), ...CORNERS.slice(1)];
    const lot = { ...LOT, vertices: packVertices(corners) };
    const outline = { ...lot, role: undefined, name: undefined };
    const others = [
      { ...lot, name: '12-4' },
      { ...outline, layer: 'fence' },
      { ...outline, isClosed: false },
    ];
    expect(
      section.importEntities([...corners, lot, outline, ...others], { policy: 'replace' }),
    ).toMatchObject({ skippedFeatureCount: 2 });
    expect(section.listRecords('features').map(({ name }) => name)).toEqual(['12-3', '12-4', 'L1', 'L2']);
  });

  it('leaves later work alone when undone', () => {
    const section = createSectionWithK1();
    section.importEntities(CORNERS, { policy: 'replace' });
    const [first, second] = section.listRecords('points');
    const line = buildInsert('features', sectionScope, {
      name: 'L1',
      type: 'line',
      layer: '',
      vertex_ids: [first.id, second.id],
    });
    section.applyChanges([buildUpdate('points', first, { x: 0.02 }), line]);
    expect(section.undoImport().describePoints()).toEqual(['K1 0.02', 'K2 10']);
  });
});

it('stores an old plan as a coordinate set only, up to its limit', () => {
  const section = new TestSection();
  section.importEntities([CORNERS[1], CORNERS[0], LOT], { destination: 'coordinateSet' });
  expect(section.getRecords()).toMatchObject({
    points: [],
    coordinateSets: [
      {
        points: [{ name: 'K2' }, { name: 'K1' }, { name: 'P1', x: 10, y: 10 }],
        rings: [{ name: '12-3', point_indexes: [1, 0, 2] }],
      },
    ],
  });
  const points = Array.from({ length: 2_001 }, (_, index) => createPoint(undefined, index, 0));
  expect(() => section.importEntities(points, { destination: 'coordinateSet' })).toThrow(
    'coordinateSetTooLarge',
  );
});
