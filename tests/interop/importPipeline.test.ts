import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AppError } from '@/domain/AppError';
import type { DrawingEntity } from '@/domain/cad/drawing';
import { unpackVertices } from '@/domain/cad/vertices';
import { buildImport } from '@/domain/exchange/buildImport';
import { measureEntity } from '@/domain/exchange/entityMeasures';
import { EXPORT_FORMAT_NAMES } from '@/domain/exchange/exportFile';
import { readSource, resolveSourceDrawings } from '@/domain/exchange/readSource';
import { parseFields } from '@/domain/records/recordFields';
import { runTaskSync } from '@/domain/task';
import { exportPreviewedFile, type PreviewedFile, previewFile } from '../../dev/cli/convertDrawingFile';
import { listSamples } from './drawingSamples';
import { readTestData } from './testData';

const DIRECTORIES = ['dxf', 'sfc', 'p21', 'sima', 'landxml', 'mojxml', 'jsima'];
const BINARY_DXF = 'dxf/binary_r2000.dxf';
const SAMPLES = DIRECTORIES.flatMap((directory) => listSamples(directory)).filter(
  ({ file }) => file !== BINARY_DXF,
);
const SKIPPED_SFC_FEATURE = /_dim$|^label$|^balloon$/;

const readBytes = (file: string) => readTestData(`cad/${file}`);
const readDrawings = (file: string) =>
  runTaskSync(resolveSourceDrawings(runTaskSync(readSource(readBytes(file)))));
const listPositions = (entity: DrawingEntity) =>
  'vertices' in entity ? unpackVertices(entity.vertices) : [entity];

/** Throws unless every record of the import fits its stored schema. */
function validateImport(file: PreviewedFile) {
  const rules = { existingPoints: [], policy: 'rename', canChange: () => true } as const;
  const { changes } = runTaskSync(
    buildImport({
      ...file,
      ...rules,
      fileName: 'a',
      sectionScope: { site_id: 'a', section_id: 'b' },
      now: 0,
    }),
  );
  for (const change of changes) if (change.op !== 'delete') parseFields(change.table, change.fields);
}

describe.each(SAMPLES)('$file', ({ file }) => {
  it('is detected, stored and written in every format', () => {
    const preview = previewFile(readBytes(file));
    expect(preview.source.format).toBe(file.split('/')[0]);
    validateImport(preview);
    for (const format of EXPORT_FORMAT_NAMES) {
      const { bytes } = exportPreviewedFile(preview, format, 'sample');
      // SIMA adds a point at a vertex that has none.
      if (preview.counts.points > 0)
        expect(previewFile(bytes).counts.points, format).toBeGreaterThanOrEqual(preview.counts.points);
    }
  });

  it('is refused when cut short', () => {
    const bytes = readBytes(file);
    expect(() => previewFile(bytes.subarray(0, Math.floor(bytes.length * 0.4)))).toThrow(
      /[tT]runcated|damagedArchive/,
    );
  });
});

it('refuses a binary DXF by name', () => {
  expect(() => previewFile(readBytes(BINARY_DXF))).toThrow('formats:binaryDxf');
});

it.each(listSamples('sfc'))('gives the manifest’s values for $file', ({ file, facts }) => {
  const sources = readDrawings(file);
  const entities = sources.flatMap(({ drawing }) => drawing.entities);
  const points = entities.filter((entity) => entity.type === 'point');
  const {
    circle = 0,
    arc = 0,
    point_marker = 0,
    text_string = 0,
    line = 0,
    polyline = 0,
    spline = 0,
  } = facts.features;
  const symbolDiagnostic = sources[0].diagnostics.find(({ code }) => code === 'formats:symbolsReadAsPoints');
  expect(points).toHaveLength(point_marker + (symbolDiagnostic?.parameters?.count ?? 0));
  expect(sources[0].skippedCounts).toEqual(
    Object.fromEntries(Object.entries(facts.features).filter(([name]) => SKIPPED_SFC_FEATURE.test(name))),
  );
  for (const [easting, northing] of facts.first_marker_mm)
    expect(points[0]).toMatchObject({ x: northing / 1000, y: easting / 1000 });
  for (const { name, first_vertex_mm } of facts.partial_drawings) {
    const positions = sources
      .find(({ drawing }) => drawing.name === name)!
      .drawing.entities.flatMap(listPositions);
    const distances = positions.map(({ x, y }) =>
      Math.hypot(y * 1000 - first_vertex_mm[0], x * 1000 - first_vertex_mm[1]),
    );
    expect(Math.min(...distances)).toBeLessThan(0.001);
  }
  // The synthetic file places one figure twice, so its plain counts are not those of the drawing.
  if (file.includes('synthetic')) return;
  const countType = (type: string) => entities.filter((entity) => entity.type === type).length;
  expect(countType('arc')).toBe(circle + arc);
  expect(countType('text') + points.filter(({ name }) => name).length).toBe(text_string);
  // One polyline only carries the background colour.
  expect(countType('polyline')).toBe(line + polyline + spline - 1);
});

// The plan's markers are spot heights. Its control points are circles, some within 5 m of a marker.
it('names the 19 control points of a TREND-ONE plan, and none of its markers', () => {
  const { entities } = previewFile(readBytes('sfc/trendone9_plan.sfc')).drawing;
  const namedPoints = entities.filter((entity) => entity.type === 'point' && entity.name);
  expect(namedPoints.map(({ layer }) => layer)).toEqual(Array(19).fill('4級基準点'));
  // The manifest's first vertex is the centre of this circle.
  expect(namedPoints[0]).toMatchObject({
    name: '4-09',
    x: expect.closeTo(132821.326, 3),
    y: expect.closeTo(49227.2125, 3),
  });
});

it.each(listSamples('p21'))('reads $file as its SFC twin', ({ file, facts }) => {
  const roundValue = (_key: string, value: unknown) =>
    typeof value === 'number' ? Math.round(value * 1e5 + 0.01) : value;
  const [actual, expected] = [file, file.replaceAll('p21', 'sfc')].map((name) =>
    readDrawings(name).map(({ drawing }) => JSON.parse(JSON.stringify(drawing, roundValue))),
  );
  expect(actual).toEqual(expected);
  expect(readDrawings(file)[0].skippedCounts).toMatchObject({
    LINEAR_DIMENSION: facts.LINEAR_DIMENSION,
    LEADER_DIRECTED_CALLOUT: facts.LEADER_DIRECTED_CALLOUT,
  });
});

it.each(listSamples('sima'))('gives the manifest’s values for $file', ({ file, facts }) => {
  const { drawing, counts, source } = previewFile(readBytes(file));
  const [, name, x, y, h] = facts.first_A01;
  expect(counts).toMatchObject({ points: facts.records.A01, parcels: facts.records.D00 });
  expect(source.skippedCounts).toEqual({ F00: facts.records.F00 });
  expect(drawing.entities[0]).toMatchObject({ name, x: Number(x), y: Number(y), h: Number(h) });
  for (const parcel of drawing.entities.filter((entity) => entity.type === 'polyline')) {
    expect(measureEntity(parcel).area).toBeCloseTo(facts.parcel_areas[parcel.name!], 3);
  }
});

it.each(listSamples('mojxml'))('places $file only if it is in public coordinates', ({ file, facts }) => {
  expect(previewFile(readBytes(file)).destination).toBe(
    facts.crs === '任意座標系' ? 'coordinateSet' : 'parcelBackground',
  );
});

describe('seeded mutation', () => {
  const replacements = [
    '',
    '0',
    '-1',
    '1',
    '10',
    '0.5',
    '1e308',
    '99999999999',
    'NaN',
    '__proto__',
    "'",
    ',',
    ')',
    '\n',
    '\xff',
  ];
  const index = fc.noBias(fc.nat());
  const mutation = fc.tuple(
    index,
    fc.oneof(index, fc.constantFrom(...replacements)),
    fc.constantFrom(1, 1, 1, 0),
  );
  const inputs = ['sfc', 'p21', 'sima']
    .flatMap((directory) => listSamples(directory))
    .map(({ file }) => ({ file, bytes: readBytes(file) }));
  const csvBytes = exportPreviewedFile(previewFile(inputs.at(-1)!.bytes), 'csv', 'sample').bytes;

  it.each([...inputs, { file: 'a CSV export', bytes: csvBytes }])(
    'of $file gives storable geometry or a refusal',
    ({ bytes }) => {
      // Numbers are at odd indexes. Changing only those keeps the syntax, so that the mutation reaches the geometry.
      const tokens = Buffer.from(bytes)
        .toString('latin1')
        .split(/(-?\d+(?:\.\d+)?)/);
      const property = fc.property(fc.array(mutation, { minLength: 1, maxLength: 4 }), (mutations) => {
        const mutated = [...tokens];
        for (const [target, source, oddBit] of mutations) {
          mutated[(target % tokens.length) | oddBit] =
            typeof source === 'string' ? source : tokens[(source % tokens.length) | oddBit];
        }
        try {
          const preview = previewFile(Buffer.from(mutated.join(''), 'latin1'));
          expect(
            preview.drawing.entities.flatMap(listPositions).filter(({ x, y }) => !Number.isFinite(x + y)),
          ).toEqual([]);
          validateImport(preview);
        } catch (error) {
          if (!(error instanceof AppError) || error.code === 'sync:invalidRecord') throw error;
        }
      });
      fc.assert(property, { seed: 5, numRuns: bytes.length > 200_000 ? 20 : 300 });
    },
  );
});
