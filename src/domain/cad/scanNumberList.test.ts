import fc from 'fast-check';
import { expect, it } from 'vitest';
import { scanNumberList } from './scanNumberList';
import * as nativeScanner from './scanNumberList.native';

it.each([
  ['browsers', scanNumberList],
  ['Hermes', nativeScanner.scanNumberList],
])('gives on %s exactly the value of Number, and NaN for a blank or infinite field', (_, scan) => {
  const field = fc.oneof(
    fc.stringMatching(/^-?\d{1,10}(\.\d{0,16})?$/),
    fc.stringMatching(/^[-+.e019\n]{0,5}$/),
  );
  const property = fc.property(fc.array(field, { minLength: 1 }), (fields) => {
    expect(scan(fields.join(' '))).toEqual(
      fields.map((text) => (text.trim() !== '' && Number.isFinite(Number(text)) ? Number(text) + 0 : NaN)),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
