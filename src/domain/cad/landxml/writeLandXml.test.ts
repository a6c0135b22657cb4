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

it('writes inverts as a network in which pipes meet at one Struct, each at its own level', () => {
  const branch = {
    ...PIPE,
    name: '枝管',
    vertices: [-34990, 1, 3.6, -35000, 1, 3.4],
    vertexPoints: undefined,
  };
  const { text, entities, codes } = exportEntities([PIPE, branch], writeLandXml, { hasPipeInverts: true });
  const inverts = text
    .match(/<Struct .*/g)
    ?.map((struct) =>
      Array.from(
        struct.matchAll(/<Invert elev="(.*?)" flowDir="(\w+)"/g),
        ([, level, flow]) => `${flow} ${+level}`,
      ),
    );
  expect(inverts).toEqual([['out 3'], ['in 3', 'out 3', 'in 3.4'], ['in 3'], ['out 3.6']]);
  expect(entities.slice(-3)).toMatchObject([
    { pipeDiameterMm: 150, vertexPoints: [{ name: 'A' }, { name: 'A_3' }] },
    { pipeDiameterMm: 150, vertexPoints: [{ name: 'A_3' }, { name: 'A_2' }] },
    { name: '枝管', vertices: branch.vertices },
  ]);
  expect(codes).toEqual(['formats:namesSuffixed']);
});

it('keeps both inverts of a vertical pipe', () => {
  const pipe = { ...PIPE, vertices: [1, 2, 3.5, 1, 2, 2.5], vertexPoints: undefined };
  const { entities } = exportEntities([pipe], writeLandXml, { hasPipeInverts: true });
  expect(entities.at(-1)).toMatchObject({ vertices: pipe.vertices });
});

it.each([{ vertices: [1, 2, 3.5, 4, 5, NaN] }, { pipeDiameterMm: undefined }, { bulges: [0.5, 0, 0] }])(
  'keeps a pipe with %o out of the network, and reports it',
  (fields) => {
    const pipe = { ...PIPE, vertexPoints: undefined, ...fields };
    const { text, entities, codes } = exportEntities([pipe], writeLandXml, { hasPipeInverts: true });
    expect(text).not.toContain('PipeNetwork');
    expect(entities).toMatchObject([{ role: 'pipe', vertices: pipe.vertices }]);
    expect(codes).toEqual(['formats:pipesOutsideNetwork']);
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
