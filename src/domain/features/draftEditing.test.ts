import fc from 'fast-check';
import { expect, it } from 'vitest';
import { type FeatureDraft, featureDraftSchema } from '@/types/featureDraft';
import {
  createDraft,
  insertVertex,
  pickVertex,
  removeSelectedVertex,
  reverseVertices,
  undoEdit,
} from './draftEditing';
import { buildNewPointInserts, findDraftError, snapToDrawingVertex } from './draftPoints';

const pickVertices = (draft: FeatureDraft, ids: string) =>
  [...ids].reduce((current, id) => pickVertex(current, { id }), draft);
const listIds = ({ vertices }: FeatureDraft) => vertices.map(({ id }) => id).join('');

it('inserts after a vertex that is picked again', () => {
  expect(listIds(pickVertices(createDraft('line'), 'abcbxy'))).toBe('abxyc');
});

it('replaces a removed vertex with the next one picked', () => {
  const draft = pickVertices(createDraft('polygon', { id: 'feature', vertex_ids: [...'abcd'] }), 'c');
  expect(listIds(pickVertices(removeSelectedVertex(draft), 'x'))).toBe('abxd');
});

it('replaces the first vertex of a line at its start', () => {
  const draft = pickVertices(createDraft('line', { id: 'feature', vertex_ids: [...'abc'] }), 'a');
  expect(listIds(pickVertices(removeSelectedVertex(draft), 'x'))).toBe('xbc');
});

it('repeats the first vertex only to close a line, and only once', () => {
  expect(listIds(pickVertices(createDraft('line'), 'abcaa'))).toBe('abca');
  expect(listIds(pickVertices(createDraft('line'), 'aba'))).toBe('ab');
  expect(listIds(pickVertices(createDraft('polygon'), 'abca'))).toBe('abc');
});

it('undoes any sequence of edits, also after the draft has been stored', () => {
  const edit = fc.oneof(
    fc.constantFrom(removeSelectedVertex, reverseVertices, undoEdit),
    fc.constantFrom(...'abcdefg').map((id) => (draft: FeatureDraft) => pickVertex(draft, { id })),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
      const original = createDraft('line', { id: 'feature', vertex_ids: [...'abc'] });
      let draft = featureDraftSchema.parse(
        JSON.parse(JSON.stringify(edits.reduce((current, apply) => apply(current), original))),
      );
      while (draft.edits.length > 0) draft = undoEdit(draft);
      expect(listIds(draft)).toBe('abc');
    }),
    { seed: 1 },
  );
});

it('makes one point with an unused name from a vertex of a drawing', () => {
  const source = { x: 10.0004, y: -5.0006, name: 'K1' };
  const vertex = snapToDrawingVertex(createDraft('line'), source, ['K1']);
  expect(vertex.newPoint).toEqual({ name: 'K2', x: 10, y: -5.001 });
  const draft = insertVertex(createDraft('line'), vertex);
  expect(snapToDrawingVertex(draft, source, ['K1'])).toBe(vertex);
  const inserts = buildNewPointInserts(draft, { site_id: 'site', section_id: 'section' }, ['K1', 'K2'], 0);
  expect(inserts).toMatchObject([{ id: vertex.id, fields: { name: 'K3', x: 10, y: -5.001, fix: 'manual' } }]);
});

it('saves the shared end of a closed line once', () => {
  const vertex = snapToDrawingVertex(createDraft('line'), { x: 1, y: 2 }, []);
  const draft = pickVertex(pickVertices(insertVertex(createDraft('line'), vertex), 'bc'), vertex);
  expect(draft.vertices).toHaveLength(4);
  expect(buildNewPointInserts(draft, { site_id: 'site', section_id: 'section' }, [], 0)).toMatchObject([
    { fields: { name: 'V1' } },
  ]);
});

it.each([
  ['line', [[0, 0]], 'drawing:tooFewVertices'],
  ['line', [[0, 0], undefined], 'drawing:missingPoint'],
  [
    'line',
    [
      [0, 0],
      [9, 9],
      [9, 0],
      [0, 9],
    ],
    undefined,
  ],
  [
    'polygon',
    [
      [0, 0],
      [9, 9],
    ],
    'drawing:tooFewVertices',
  ],
  [
    'polygon',
    [
      [0, 0],
      [9, 9],
      [9, 0],
      [0, 9],
    ],
    'drawing:selfIntersecting',
  ],
  [
    'polygon',
    [
      [0, 0],
      [4, 4],
      [9, 9],
    ],
    'drawing:selfIntersecting',
  ],
] as const)('validates the %s %j as %s', (type, pairs, expectedCode) => {
  const points = pairs.map((pair) => pair && { name: 'P', x: pair[0], y: pair[1] });
  expect(findDraftError(type, points)?.code).toBe(expectedCode);
});
