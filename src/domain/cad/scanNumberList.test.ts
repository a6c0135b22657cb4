import fc from 'fast-check';
import { expect, it } from 'vitest';
import { scanNumberList } from './scanNumberList';

it('gives exactly the value of Number for any field, and NaN for a blank or infinite one', () => {
  const field = fc.oneof(
    fc.stringMatching(/^-?\d{1,10}(\.\d{0,16})?$/),
    fc.stringMatching(/^[-+.e019\n]{0,5}$/),
  );
  const property = fc.property(fc.array(field, { minLength: 1 }), (fields) => {
    expect(scanNumberList(fields.join(' '))).toEqual(
      fields.map((text) => (text.trim() !== '' && Number.isFinite(Number(text)) ? Number(text) + 0 : NaN)),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
