import { expect, it } from 'vitest';
import { runTaskSync } from '../../task';
import type { DrawingEntity, PointEntity, PolylineEntity, WriteOptions } from '../drawing';
import { packVertices } from '../vertices';
import { readLandXml } from './readLandXml';
import { writeJLandXml, writeLandXml } from './writeLandXml';

const POINTS = ['A', 'A', 'A_2'].map((name, index): PointEntity => ({
  type: 'point',
  layer: '点',
  name,
  x: -35000,
  y: index,
  h: 3,
}));
const PIPE: PolylineEntity = {
  type: 'polyline',
  layer: '管',
  role: 'pipe',
  pipeDiameterMm: 150,
  isClosed: false,
  vertices: packVertices(POINTS),
  vertexPoints: POINTS,
};

function exportEntities(
  entities: DrawingEntity[],
  write = writeLandXml,
  overrides: Partial<WriteOptions> = {},
) {
  const options = { title: '現場\0<A>', zone: 9, isLocalFrame: false, createdAt: new Date(0), ...overrides };
  const { text, diagnostics } = runTaskSync(write({ layers: [], entities }, options));
  const result = runTaskSync(readLandXml(text));
  return { ...result, ...result.drawings[0], text, codes: diagnostics.map(({ code }) => code) };
}

it('writes the points of a pipe, northing first, under unique names', () => {
  const { text, entities, codes } = exportEntities([PIPE]);
  expect(text).toContain('<CgPoint name="A_2">-35000.000000 2.000000 3.000000</CgPoint>');
  expect(entities.slice(3)).toMatchObject([
    { pipeDiameterMm: 150, vertexPoints: [{ name: 'A' }, { name: 'A_3' }, { name: 'A_2' }] },
  ]);
  expect(codes).toEqual(['formats:namesSuffixed']);
});

it.each([150, undefined])(
  'writes a pipe of diameter %s with its heights, and states no invert',
  (pipeDiameterMm) => {
    const pipe = { ...PIPE, pipeDiameterMm, vertices: [1, 2, 3.5, 4, 5, NaN, 7, 9, 3.25] };
    const { text, entities, codes } = exportEntities([{ ...pipe, vertexPoints: undefined }]);
    expect(text).not.toMatch(/NaN|Invert/);
    expect(entities).toMatchObject([{ role: 'pipe', layer: '管', pipeDiameterMm, vertices: pipe.vertices }]);
    expect(codes).toEqual([]);
  },
);

it('writes a clockwise face counterclockwise', () => {
  const { text } = exportEntities([
    { type: 'surface', layer: 'TIN', vertices: [0, 0, 1, 9, 0, 1, 0, 9, 1], faces: [0, 1, 2] },
  ]);
  expect(text).toContain('<F>1 3 2</F>');
});

it('keeps to the J-LandXML subset and reports the rest', () => {
  const { text, codes, entities, declaredZone } = exportEntities([PIPE], writeJLandXml);
  expect(text).not.toMatch(/epsgCode|diameterUnit|PipeNetwork/);
  expect(codes).toContain('formats:linesOmitted');
  expect([entities.length, declaredZone]).toEqual([3, 9]);
});

it.each([
  [{ isLocalFrame: true }, 'arbitrary'],
  [{ zone: undefined }, undefined],
])('declares no JGD for %o', (options, expectedDatum) => {
  const { text, declaredDatum } = exportEntities(POINTS, writeLandXml, options);
  expect(text).not.toMatch(/JGD|epsgCode/);
  expect(declaredDatum).toBe(expectedDatum);
});
