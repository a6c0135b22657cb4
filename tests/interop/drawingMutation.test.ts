import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { AppError } from '@/domain/AppError';
import { unpackVertices } from '@/domain/cad/vertices';
import { extractZipEntries } from '@/domain/cad/zipArchive';
import { runTaskSync, type Task } from '@/domain/task';
import { decodeText } from '@/domain/text/encoding';
import { listSamples, READERS_BY_DIRECTORY } from './drawingSamples';
import { readTestData } from './testData';

const REPLACEMENTS = [
  '',
  '0',
  '-1',
  '1',
  '64',
  '0.5',
  '1e308',
  '1e-320',
  '99999999999',
  'NaN',
  '__proto__',
  '<',
  '\n',
];
const offset = fc.noBias(fc.nat());
const samples = Object.entries(READERS_BY_DIRECTORY).flatMap(([directory, read]) =>
  listSamples(directory)
    .filter(({ file }) => !file.endsWith('.zip'))
    .map(({ file }) => ({ file, read })),
);

/** Returns undefined for a refusal, and rethrows any other error. */
function runOrRefuse<Result>(task: Task<Result>) {
  try {
    return runTaskSync(task);
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}

it.each(samples)('gives finite geometry or a refusal for mutations of $file', ({ file, read }) => {
  // Numbers are at odd indexes. Changing only those keeps the syntax, so that the mutation reaches the geometry.
  const tokens = decodeText(readTestData(`cad/${file}`)).split(/(-?\d+(?:\.\d+)?)/);
  const mutation = fc.tuple(
    offset,
    fc.oneof(offset, fc.constantFrom(...REPLACEMENTS)),
    fc.constantFrom(1, 1, 1, 1, 0),
  );
  const property = fc.property(fc.array(mutation, { minLength: 1, maxLength: 5 }), (mutations) => {
    const mutated = [...tokens];
    for (const [index, source, oddBit] of mutations) {
      mutated[(index % tokens.length) | oddBit] =
        typeof source === 'string' ? source : tokens[(source % tokens.length) | oddBit];
    }
    const entities = runOrRefuse(read(mutated.join('')))?.drawings[0].entities ?? [];
    const positions = entities.flatMap((entity) =>
      'vertices' in entity ? unpackVertices(entity.vertices) : [entity],
    );
    expect(positions.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});

it('gives the original bytes or a refusal for mutations of a ZIP', () => {
  const content = readTestData('cad/jsima/dummy_parcels.xml');
  const archive = zipSync({ 'a.xml': content }, { mtime: '2020-01-01' });
  const property = fc.property(offset, fc.nat(255), (index, byte) => {
    const mutated = archive.slice();
    mutated[index % archive.length] = byte;
    const entries = runOrRefuse(extractZipEntries(mutated)) ?? [];
    expect(entries.filter(({ bytes }) => Buffer.compare(bytes, content) !== 0)).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
