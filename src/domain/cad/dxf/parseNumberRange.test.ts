import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseNumberRange } from './parseNumberRange';

it('gives exactly the value of Number for any line, and NaN for a blank or infinite one', () => {
  const lines = fc.oneof(
    fc.stringMatching(/^-?\d{1,10}(\.\d{0,10})?\r?$/),
    fc.stringMatching(/^[-+.e 019\r]{0,6}$/),
  );
  fc.assert(
    fc.property(lines, (line) => {
      const expected = line.trim() !== '' && Number.isFinite(Number(line)) ? Number(line) + 0 : NaN;
      expect(parseNumberRange(`10\n${line}\n20`, 3, 3 + line.length)).toBe(expected);
    }),
    { seed: 5, numRuns: 20_000 },
  );
});
