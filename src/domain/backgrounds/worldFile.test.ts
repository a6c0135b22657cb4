import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { captureAppError } from '../captureAppError';
import { parseWorldFile } from './worldFile';

const SEED = { seed: 8, numRuns: 300 };
const LINES = ['0.5', '0', '0', '-0.5', '7600.25', '-13300.25'];
const parseText = (text: string) => parseWorldFile(new TextEncoder().encode(text));

describe('parseWorldFile', () => {
  it.each([
    ['plain lines', LINES.join('\n')],
    ['a byte order mark, CRLF, padding and blank lines', `\ufeff${LINES.join(' \r\n\r\n\t')}\r\n\u001a`],
    ['CR', LINES.join('\r')],
    ['exponents', '5.0E-01\n0\n0\n-5e-1\n7.60025e+003\n-1.330025e4'],
    ['full-width characters', '０．５\n０\n０\n－０．５\n７６００．２５\n－１３３００．２５'],
  ])('returns the outer corner for %s', (_, text) => {
    expect(parseText(text)).toEqual({
      originEast: 7600,
      originNorth: -13300,
      eastPerColumn: 0.5,
      northPerColumn: 0,
      eastPerRow: 0,
      northPerRow: -0.5,
    });
  });

  it.each([
    ['0,5\n0\n0\n-0,5\n1\n1', 'worldFileValue {"line":1,"text":"0,5"}'],
    [LINES.slice(1).join('\n'), 'worldFileLength {"total":5}'],
    ['', 'worldFileLength {"total":0}'],
    ['0.5\n0\n0\n0.5\n1\n1', 'worldFileMirrored'],
    ['0\n0\n0\n0\n1\n1', 'worldFileMirrored'],
  ])('refuses %j', (text, expectedError) => {
    expect(() => parseText(text)).toThrow(`backgrounds:${expectedError}`);
  });

  it('puts each pixel centre at x = A·column + B·row + C, y = D·column + E·row + F', () => {
    const scale = fc.double({ min: 0.01, max: 2, noNaN: true });
    const skew = fc.double({ min: -0.009, max: 0.009, noNaN: true });
    const offset = fc.double({ min: -200_000, max: 200_000, noNaN: true });
    const values = fc.tuple(
      scale,
      skew,
      skew,
      scale.map((value) => -value),
      offset,
      offset,
    );
    fc.assert(
      fc.property(values, fc.nat(20_000), fc.nat(20_000), (lines, column, row) => {
        const transform = parseText(lines.join('\n'));
        const east =
          transform.originEast +
          (column + 0.5) * transform.eastPerColumn +
          (row + 0.5) * transform.eastPerRow;
        const north =
          transform.originNorth +
          (column + 0.5) * transform.northPerColumn +
          (row + 0.5) * transform.northPerRow;
        expect(east).toBeCloseTo(lines[0] * column + lines[2] * row + lines[4], 6);
        expect(north).toBeCloseTo(lines[1] * column + lines[3] * row + lines[5], 6);
      }),
      SEED,
    );
  });

  it('returns finite values or an AppError for a file with damaged bytes', () => {
    const original = new TextEncoder().encode(LINES.join('\n'));
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 3 }), (edits) => {
        const bytes = original.slice();
        for (const [index, value] of edits) bytes[index] = value;
        const { value, error } = captureAppError(() => parseWorldFile(bytes));
        if (error) expect(error.code).toMatch(/^backgrounds:worldFile/);
        else expect(Object.values(value).every(Number.isFinite)).toBe(true);
      }),
      SEED,
    );
  });
});
