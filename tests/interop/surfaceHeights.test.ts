import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';
import { packDrawing, unpackDrawing } from '@/domain/exchange/packedDrawing';
import { runTaskSync } from '@/domain/task';
import { createHeightInterpolator } from '@/domain/tin/surfaceFaces';
import { readSample } from './drawingSamples';
import { getTestDataPath } from './testData';

it.each(['landxml/civil3d2023_tin.xml', 'landxml/landdesktop2005_subdivision.xml'])(
  'the stored surfaces of %s have the heights and the outline that Python computes from the file',
  (file) => {
    const args = [path.join(__dirname, 'sample_surfaces.py'), getTestDataPath(`cad/${file}`)];
    const samplesByName: Record<string, [number, number, number | null][]> = JSON.parse(
      execFileSync('python3', args, { encoding: 'utf8' }),
    );
    const { entities } = runTaskSync(unpackDrawing(runTaskSync(packDrawing(readSample(file).drawings[0]))));
    const surfaces = entities.filter((entity) => entity.type === 'surface');
    expect(surfaces.map(({ name }) => name)).toEqual(Object.keys(samplesByName));

    for (const surface of surfaces) {
      const samples = samplesByName[surface.name!];
      const interpolateHeight = createHeightInterpolator(surface);
      expect(samples.filter(([, , h]) => h !== null).length).toBeGreaterThan(10);
      expect(samples.map(([x, y]) => interpolateHeight({ x, y }))).toEqual(
        samples.map(([, , h]) => (h === null ? undefined : expect.closeTo(h, 4))),
      );
    }
  },
);
