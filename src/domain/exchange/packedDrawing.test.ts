import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Drawing, DrawingEntity } from '../cad/drawing';
import { runTaskSync } from '../task';
import { packDrawing, unpackDrawing } from './packedDrawing';

const coordinate = fc.integer({ min: -1e12, max: 1e12 }).map((micrometers) => micrometers / 1e6);
const vertices = fc
  .array(fc.tuple(coordinate, coordinate, fc.oneof(coordinate, fc.constant(NaN))))
  .map((list) => list.flat());
const layer = fc.constant('境界');
const entity = fc.oneof<fc.Arbitrary<DrawingEntity>[]>(
  fc.record({
    type: fc.constant('point'),
    layer,
    x: coordinate,
    y: coordinate,
    name: fc.string({ unit: 'grapheme' }),
  }),
  fc.record({
    type: fc.constant('polyline'),
    layer,
    vertices,
    isClosed: fc.boolean(),
    holes: fc.array(vertices, { maxLength: 2 }),
  }),
  fc.record({ type: fc.constant('surface'), layer, vertices, faces: fc.array(fc.nat()) }),
);

function expectRoundTrip(entities: DrawingEntity[]) {
  const drawing: Drawing = { layers: [{ name: '境界', color: 0xff0000 }], entities };
  expect(runTaskSync(unpackDrawing(runTaskSync(packDrawing(drawing))))).toEqual(drawing);
}

it('restores any drawing exactly, unknown heights included', () => {
  fc.assert(fc.property(fc.array(entity, { minLength: 1 }), expectRoundTrip), { seed: 5 });
});

it('restores entities that span many blocks', () => {
  const values = Array.from({ length: 45_000 }, (_, index) => index);
  const surface: DrawingEntity = {
    type: 'surface',
    layer: '境界',
    vertices: values.map((value) => value / 1000),
    faces: values,
  };
  expectRoundTrip([surface, ...fc.sample(entity, { seed: 5, numRuns: 2_500 })]);
});

it('yields while it builds the arrays of a large surface, as well as after each block', () => {
  const values = Array.from({ length: 150_000 }, (_, index) => index);
  const entities: DrawingEntity[] = [{ type: 'surface', layer: '', vertices: values, faces: values }];
  const blockCount = [...packDrawing({ layers: [], entities })].length + 1;
  const bytes = runTaskSync(packDrawing({ layers: [], entities }));
  expect([...unpackDrawing(bytes)].length).toBeGreaterThan(blockCount * 1.5);
});
