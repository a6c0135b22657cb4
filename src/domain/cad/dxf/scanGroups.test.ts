import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { GroupBuffer } from './groupBuffer';
import { scanGroups } from './scanGroups';
import * as nativeScanner from './scanGroups.native';

function scanText(scan: typeof scanGroups, text: string) {
  const buffer = new GroupBuffer();
  let offset = 0;
  for (let previousCount = -1; buffer.count > previousCount; offset = scan(text, offset, buffer))
    previousCount = buffer.count;
  const groups = Array.from({ length: buffer.count }, (_, index) => ({
    code: buffer.codes[index],
    value: text.slice(buffer.valueStarts[index], buffer.valueEnds[index]),
    number: buffer.numbers[index],
  }));
  return { groups, offset };
}

describe.each([
  ['browsers', scanGroups],
  ['Hermes', nativeScanner.scanGroups],
])('the scanner for %s', (_, scan) => {
  it('gives exactly the value of Number for any line, and NaN for a blank or infinite one', () => {
    const createDigits = (maxLength: number) =>
      fc
        .tuple(
          fc.noBias(fc.bigInt(10n ** 25n, 10n ** 26n)),
          fc.noBias(fc.integer({ min: 1, max: maxLength })),
        )
        .map(([value, length]) => String(value).slice(-length));
    const line = fc.oneof(
      // A short integer part and a long fraction is where rounding twice goes wrong most often.
      fc.tuple(createDigits(2), createDigits(17)).map((parts) => parts.join('.')),
      fc.tuple(createDigits(18), createDigits(25)).map((parts) => `-${parts.join('.')}\r`),
      fc.stringMatching(/^[-+.e 019\r]{0,6}$/),
    );
    const property = fc.property(fc.array(line, { minLength: 5000, maxLength: 5000 }), (lines) => {
      const { groups } = scanText(scan, lines.map((value) => ` 10\n${value}\n`).join(''));
      expect(groups.map(({ number }) => number)).toEqual(
        lines.map((value) =>
          value.trim() !== '' && Number.isFinite(Number(value)) ? Number(value) + 0 : NaN,
        ),
      );
    });
    fc.assert(property, { seed: 5, numRuns: 6, endOnFailure: true });
  });

  it('keeps an empty value and a long one, and stops before a line that is no code', () => {
    const longValue = 'x'.repeat(100_000);
    const text = `  1\r\n\r\n1000\n${longValue}\n40 \n2\n1 0\n3\n`;
    expect(scanText(scan, text)).toEqual({
      groups: [
        { code: 1, value: '\r', number: NaN },
        { code: 1000, value: longValue, number: NaN },
        { code: 40, value: '2', number: 2 },
      ],
      offset: text.indexOf('1 0'),
    });
  });
});

it('gives the same groups on both platforms for any text', () => {
  const lines = fc.array(
    fc.oneof(fc.stringMatching(/^ ?\d{1,2}\r?$/), fc.stringMatching(/^[-. 01\t\r表]{0,3}$/)),
  );
  const property = fc.property(lines, (values) => {
    expect(scanText(nativeScanner.scanGroups, values.join('\n'))).toEqual(
      scanText(scanGroups, values.join('\n')),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 1000 });
});
