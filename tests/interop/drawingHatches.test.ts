import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readDxf } from '@/domain/cad/dxf/readDxf';
import { tessellateEntity } from '@/domain/cad/tessellation';
import { unpackVertices } from '@/domain/cad/vertices';
import { clampValue } from '@/domain/math';
import { runTaskSync } from '@/domain/task';
import { selectEntities } from './drawingSamples';
import { runGdal } from './gdal';

/** The greatest distance from a vertex of `vertices` to the closed `ring`, in three dimensions. */
function measureDeviation(vertices: number[][], ring: number[][]): number {
  function measureDistance(vertex: number[], start: number[], end: number[]): number {
    const direction = end.map((value, axis) => value - start[axis]);
    const projection = direction.reduce((sum, value, axis) => sum + value * (vertex[axis] - start[axis]), 0);
    const fraction = clampValue(projection / Math.hypot(...direction) ** 2 || 0, 0, 1);
    return Math.hypot(...vertex.map((value, axis) => value - start[axis] - fraction * direction[axis]));
  }
  return Math.max(
    ...vertices.map((vertex) =>
      Math.min(...ring.map((end, index) => measureDistance(vertex, ring.at(index - 1)!, end))),
    ),
  );
}

it('reads every kind of hatch boundary as ezdxf evaluates it', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kuimori-hatches-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
  const filePath = path.join(outputDirectory, 'hatches.dxf');
  const expectedRings: number[][][] = JSON.parse(
    execFileSync('/usr/bin/python3', ['tests/interop/write_hatches.py', filePath], { encoding: 'utf8' }),
  );
  const outlines = selectEntities(runTaskSync(readDxf(readFileSync(filePath, 'utf8'))), 'polyline');

  expect(expectedRings).toHaveLength(22);
  expect(outlines.map(({ isClosed }) => isClosed)).toEqual(expectedRings.map(() => true));
  outlines.forEach((outline, index) => {
    const ring = unpackVertices(tessellateEntity(outline)).map(({ x, y, h = 0 }) => [y, x, h]);
    // ezdxf approximates an arc by cubic Béziers, to 0.03% of its radius, which is 22 for the bulge of 0.4.
    expect(measureDeviation(ring, expectedRings[index]), `path ${index}`).toBeLessThan(0.007);
    expect(measureDeviation(expectedRings[index], ring), `path ${index}`).toBeLessThan(0.007);
  });
});

it('reads the rings of a polygon that GDAL writes', () => {
  const polygon =
    'POLYGON ((-6000.456 -35000.123,-5970 -35000,-5970 -34980,-6000.456 -35000.123),' +
    '(-5980 -34998,-5975 -34990,-5975 -34998,-5980 -34998))';
  const files = runGdal({ 'lot.csv': `Layer,WKT\nlots,"${polygon}"\n` }, 'ogr2ogr -f DXF lot.dxf lot.csv');
  const text = files['lot.dxf'].toString();
  expect(text).toMatch(/^HATCH$/m);
  expect(runTaskSync(readDxf(text)).drawings[0].entities).toMatchObject([
    {
      layer: 'lots',
      isClosed: true,
      vertices: [-35000.123, -6000.456, NaN, -35000, -5970, NaN, -34980, -5970, NaN],
    },
    { layer: 'lots', isClosed: true, vertices: [-34998, -5980, NaN, -34990, -5975, NaN, -34998, -5975, NaN] },
  ]);
});
