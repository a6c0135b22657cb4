import { expect, it } from 'vitest';
import { runTaskSync } from '../../task';
import { countCp932Bytes, findUnencodableCharacters } from '../../text/encoding';
import type { DrawingEntity, PointEntity, WriteOptions } from '../drawing';
import { packVertices } from '../vertices';
import { readDxf } from './readDxf';
import { writeDxf } from './writeDxf';

const POINT: PointEntity = { type: 'point', layer: '境界', x: -35000, y: -6000, h: 12.345, name: 'K1' };

function exportEntities(entities: DrawingEntity[], overrides: Partial<WriteOptions> = {}) {
  const options = { title: '現場', zone: 9, isLocalFrame: false, createdAt: new Date(0), ...overrides };
  const { text, diagnostics } = runTaskSync(writeDxf({ layers: [], entities }, options));
  const result = runTaskSync(readDxf(text));
  return { text, codes: diagnostics.map(({ code }) => code), result, ...result.drawings[0] };
}

it('writes the easting first, in the chosen unit', () => {
  expect(exportEntities([POINT], { unit: 'mm' }).text.replace(/\s+/g, ' ')).toContain(
    'POINT 8 境界 10 -6000000.000000 20 -35000000.000000 30 12345.000000',
  );
});

it('centres the opening view on the drawing', () => {
  expect(exportEntities([POINT, { ...POINT, x: -34900 }]).text.replace(/\s+/g, ' ')).toMatch(
    /VPORT 2 \*ACTIVE .* 12 -6000\.0+ 22 -34950\.0+ .* 40 120\.0+ /,
  );
});

it('writes each referenced vertex once', () => {
  const vertexPoints = [POINT, { ...POINT, x: 0, name: 'K2' }];
  const line: DrawingEntity = {
    type: 'polyline',
    layer: '線',
    vertices: packVertices(vertexPoints),
    vertexPoints,
    isClosed: false,
  };
  expect(exportEntities([line, POINT]).entities).toMatchObject([
    { name: 'K1' },
    { name: 'K2' },
    { type: 'polyline' },
  ]);
});

it('escapes characters outside CP932', () => {
  const { text, codes, entities } = exportEntities([{ ...POINT, name: '𠮷田é' }]);
  expect(findUnencodableCharacters(text)).toEqual([]);
  expect(codes).toEqual(['formats:charactersEscaped']);
  expect(entities).toMatchObject([{ name: '𠮷田é' }]);
});

it('keeps layers apart when it shortens or cleans their names', () => {
  const names = ['a/b', 'A:B', '境'.repeat(20), '境'.repeat(21)];
  const { layers, codes } = exportEntities(names.map((layer) => ({ ...POINT, layer })));
  expect(layers.map(({ name }) => countCp932Bytes(name))).toEqual([3, 5, 30, 30]);
  expect(codes).toEqual(['formats:layersRenamed']);
});

it('drops the heights of a line instead of writing 0 for an unknown one', () => {
  const { entities, codes } = exportEntities([
    { type: 'polyline', layer: '管', vertices: [0, 0, 5, 1, 1, NaN], isClosed: false, pipeDiameterMm: 150 },
  ]);
  expect(entities).toMatchObject([{ vertices: [0, 0, NaN, 1, 1, NaN] }]);
  expect(codes).toEqual(['formats:lineHeightsOmitted', 'formats:pipeDiametersOmitted']);
});

it.each([
  [{}, { declaredZone: 9, declaredDatum: 'jgd' }],
  [{ isLocalFrame: true }, { declaredDatum: 'arbitrary' }],
])('declares the frame for %o', (options, expected) => {
  expect(exportEntities([], options).result).toMatchObject(expected);
});
