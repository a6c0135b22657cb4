import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import type { Drawing, PointEntity } from '@/domain/cad/drawing';
import { packVertices, unpackVertices, type Vertex } from '@/domain/cad/vertices';
import { EXPORT_FORMAT_NAMES, writeExportFile } from '@/domain/exchange/exportFile';
import { runTaskSync } from '@/domain/task';
import { exportPreviewedFile, previewFile } from './convertDrawingFile';

const TOLERANCE_METERS = 0.0005 + 1e-9;

const toMeters = (micrometers: number) => micrometers / 1e6;
const offset = fc.integer({ min: 0, max: 9e6 }).map(toMeters);
const pointName = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'K019-.()_\'"&<%\\表能ソ髙①ｸ境界'), minLength: 1, maxLength: 8 }),
  fc.constantFrom('12-3', '001', '1E5', '=A1', '+5', '@B', 'No.1 L', '%%c', '\\P'),
);
// An SFC string cannot hold a backslash before an apostrophe.
const portableName = pointName.filter((name) => !name.includes("\\'"));
const height = fc.option(fc.integer({ min: 1e6, max: 3e9 }).map(toMeters), { nil: undefined });
const pointList = fc
  .tuple(
    fc.integer({ min: -300_000, max: 300_000 }),
    fc.integer({ min: -150_000, max: 150_000 }),
    fc.uniqueArray(fc.record({ name: portableName, x: offset, y: offset, h: height }), {
      minLength: 3,
      selector: ({ name }) => name,
    }),
  )
  .map(([x, y, points]) =>
    points.map<PointEntity>((point, index) => ({
      ...point,
      type: 'point',
      layer: '境界点',
      x: x + 10 * index + point.x,
      y: y + 20 * index ** 2 + point.y,
    })),
  );

function computeMaxError(actual: Vertex[], expected: Vertex[], axes: ('x' | 'y' | 'h')[]) {
  expect(actual).toHaveLength(expected.length);
  return Math.max(
    ...expected.flatMap((vertex, index) =>
      axes.map((axis) => Math.abs((actual[index][axis] ?? -1) - (vertex[axis] ?? -1))),
    ),
  );
}

describe.each(EXPORT_FORMAT_NAMES)('from %s', (firstFormat) => {
  it.each(EXPORT_FORMAT_NAMES)('to %s carries names and coordinates within 0.5 mm', (secondFormat) => {
    const usesFormat = (...formats: string[]) =>
      formats.includes(firstFormat) || formats.includes(secondFormat);
    const property = fc.property(pointList, fc.constantFrom('m', 'mm'), (points, unit) => {
      const lot = {
        type: 'polyline',
        layer: '境界点',
        role: 'parcel',
        name: '12-3',
        isClosed: true,
        vertices: packVertices(points),
        vertexPoints: points,
      } as const;
      const drawing: Drawing = { layers: [{ name: '境界点' }], entities: [...points, lot] };
      const options = { title: '現場', zone: 9, isLocalFrame: false, createdAt: new Date(0), unit };
      const firstFile = runTaskSync(writeExportFile(drawing, firstFormat, options));
      const secondFile = exportPreviewedFile(previewFile(firstFile.bytes), secondFormat, '現場');
      const { entities } = previewFile(secondFile.bytes).drawing;

      const actualPoints = entities.filter((entity) => entity.type === 'point');
      expect(actualPoints.map(({ name }) => name)).toEqual(points.map(({ name }) => name));
      expect(
        computeMaxError(actualPoints, points, usesFormat('sfc', 'p21') ? ['x', 'y'] : ['x', 'y', 'h']),
      ).toBeLessThan(TOLERANCE_METERS);
      if (usesFormat('csv', 'jlandxml')) return;
      const ring = entities.find((entity) => entity.type === 'polyline')!;
      expect(ring.isClosed).toBe(true);
      expect(computeMaxError(unpackVertices(ring.vertices), points, ['x', 'y'])).toBeLessThan(
        TOLERANCE_METERS,
      );
    });
    fc.assert(property, { seed: 5, numRuns: 40 });
  });

  it.each([true, false])('states a local frame (%s) and never an unknown zone', (isLocalFrame) => {
    const source = previewFile(Buffer.from(`${isLocalFrame ? '任意座標' : ''}\nK1,1.5,2.5\n`));
    const { declaredDatum, declaredZone } = previewFile(
      exportPreviewedFile(source, firstFormat, '現場').bytes,
    ).source;
    expect([declaredDatum, declaredZone]).toEqual([isLocalFrame ? 'arbitrary' : undefined, undefined]);
  });
});

describe('cad:convert', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'kuimori-convert-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function runConvert(content: string, outputName: string, ...options: string[]) {
    const [inputPath, outputPath] = ['input.csv', outputName].map((name) => path.join(directory, name));
    writeFileSync(inputPath, content);
    const args = ['--import', 'tsx', 'dev/cli/cadConvert.ts', inputPath, outputPath, ...options];
    return { outputPath, ...spawnSync(process.execPath, args, { encoding: 'utf8' }) };
  }

  it('writes by the extension of OUTPUT and prints the report', () => {
    const { stdout, outputPath } = runConvert(
      'name,X,Y\nK1,-35000123,-6000456\n',
      'output.SIM',
      '--unit',
      'mm',
      '--zone',
      '9',
    );
    expect(JSON.parse(stdout)).toMatchObject({
      format: 'csv',
      counts: { points: 1, lines: 0 },
      output: { format: 'sima' },
    });
    expect(new TextDecoder('shift_jis').decode(readFileSync(outputPath))).toContain(
      '9系,\r\nA00,\r\nA01,1,K1,-35000.123,-6000.456,,',
    );
  });

  it('refuses to overwrite INPUT', () => {
    const { status, outputPath } = runConvert('K1,1.5,2.5', 'input.csv');
    expect([status, readFileSync(outputPath, 'utf8')]).toEqual([1, 'K1,1.5,2.5']);
  });

  it('exits 1 with the app’s message and writes nothing for Tokyo Datum', () => {
    const { status, stdout, stderr, outputPath } = runConvert(
      '座標一覧 日本測地系\nK1,1.5,2.5\n',
      'output.dxf',
      '--zone',
      '9',
    );
    expect([status, stdout, existsSync(outputPath)]).toEqual([1, '', false]);
    expect(stderr).toContain('TKY2JGD');
  });
});
