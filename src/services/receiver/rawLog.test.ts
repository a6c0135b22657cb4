import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRawLog } from './rawLog';

it('holds exactly the newest bytes up to its capacity', () => {
  const length = fc.integer({ min: 1, max: 30 });
  const property = fc.property(length, length, fc.array(fc.uint8Array()), (capacity, readLength, chunks) => {
    const log = createRawLog(capacity);
    chunks.forEach(log.append);
    const expected = chunks.flatMap((chunk) => [...chunk]).slice(-capacity);
    expect([...log.readBytes()]).toEqual(expected);
    expect([...log.readBytes(readLength)]).toEqual(expected.slice(-readLength));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
