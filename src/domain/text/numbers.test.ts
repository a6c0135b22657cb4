import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMeters, formatSigned, parseDecimal, parseQuantity, toMillimeters } from './numbers';

describe('parseQuantity', () => {
  it.each([
    ['８０％', '%', 80],
    ['1.800 m ', 'm', 1.8],
    ['165.28㎡', 'm²', 165.28],
    ['20', 'mm', 20],
    ['10', '', 10],
    ['1800mm', 'm', undefined],
    ['180cm', 'm', undefined],
    ['0.02m', 'mm', undefined],
    ['m', 'm', undefined],
  ])('reads %j in %j as %s', (text, unit, expected) => {
    expect(parseQuantity(text, unit)).toBe(expected);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['-35123.456', -35123.456],
    ['－３５１２３．４５６', -35123.456],
    ['−35,123.456', -35123.456],
    ['ー１２。５', -12.5],
    ['△12.5', -12.5],
    ['　+.5\t', 0.5],
    ['1,234,567', 1234567],
    ['1.2E+3', 1200],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '-', '12,345', '12,5', '1.2.3', '12m', '0x10', 'Infinity', '1e999', '1 2'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeUndefined();
    },
  );

  it('reads every formatted millimetre value back', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e9, max: 1e9 }), (millimeters) => {
        expect(toMillimeters(parseDecimal(formatMeters(millimeters / 1000))!)).toBe(millimeters);
      }),
      { seed: 1 },
    );
  });
});

describe('formatting', () => {
  it.each([
    [1.0005, '1.001'],
    [-1.0005, '-1.001'],
    [-0.0004, '0.000'],
    [undefined, '—'],
  ])('formats %s m as %s', (meters, expected) => {
    expect(formatMeters(meters)).toBe(expected);
  });

  it('signs only values that do not round to zero', () => {
    expect([12.4, -12.4, 0.4, -0.4].map((value) => formatSigned(value, 0))).toEqual(['+12', '-12', '0', '0']);
  });
});
