import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSemiDynaText, ORIGIN_RECORDS } from '../../../tests/support/measurementFixtures';
import { AppError } from '../AppError';
import { encodeCp932 } from '../text/encoding';
import { convertToReferenceEpoch } from './deformationGrid';
import { formatJapanDate, parseParameterFile } from './parameterFile';

const TEXT = buildSemiDynaText(2025, ORIGIN_RECORDS);
const parseText = (text: string) => parseParameterFile(encodeCp932(text));

it('applies from midnight in Japan on 1 April to the end of 31 March', () => {
  const { validFrom, validUntil } = parseText(TEXT);
  expect([validFrom, validUntil]).toEqual([
    Date.parse('2025-04-01T00:00+09:00'),
    Date.parse('2026-04-01T00:00+09:00'),
  ]);
  expect(formatJapanDate(validUntil - 1)).toBe('2026/03/31');
});

it('reads a POS2JGD file', () => {
  const text = `GRIDDED CORRECTION PARAMETER FOR POS2JGD
EPOCH_OF_PARAMETER         = 20230401
START_OF_APPLICABLE_PERIOD = 20230601
END_OF_APPLICABLE_PERIOD   = 20230831
54390605     -0.01000   0.02000   0.10000`;
  expect(parseText(text)).toEqual({
    validFrom: Date.parse('2023-06-01T00:00+09:00'),
    validUntil: Date.parse('2023-09-01T00:00+09:00'),
    grid: new Map([[54390605, [-0.01, 0.02, 0.1]]]),
  });
});

it.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['LF line ends', encodeCp932(TEXT.replaceAll('\r', ''))],
  ['empty lines', encodeCp932(TEXT.replaceAll('\r\n', '\r\n\r\n'))],
  ['a title above the header', encodeCp932(`補正パラメータ\r\n${TEXT}`)],
])('reads a file saved with %s', (_name, bytes) => {
  expect(parseParameterFile(bytes)).toEqual(parseText(TEXT));
});

it.each([
  ['an empty file', '', 'unknownParameterFile'],
  ['an earthquake correction', TEXT.replace('SemiDynaEXE', 'PatchJGD'), 'unknownParameterFile'],
  ['a header without a period', TEXT.replace('適用期間', ''), 'missingValidityPeriod'],
  ['a date that does not exist', TEXT.replace('4月1日', '4月31日'), 'missingValidityPeriod'],
  ['a truncated last value', TEXT.slice(0, -4), 'invalidParameterRecord {"line":10}'],
  ['a repeated node', TEXT.replace('53397750', '53397655'), 'invalidParameterRecord {"line":6}'],
])('refuses %s', (_name, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

it('removes the displacement, and gives no result where a node is missing', () => {
  const { grid } = parseText(TEXT);
  expect(convertToReferenceEpoch(grid, { lat: 36.01, lon: 139.83 })).toEqual({
    lat: expect.closeTo(36.01 + 0.01 / 3600, 11),
    lon: expect.closeTo(139.83 - 0.02 / 3600, 11),
    heightChange: expect.closeTo(-0.1, 9),
  });
  expect(convertToReferenceEpoch(grid, { lat: 36.05, lon: 139.83 })).toBeUndefined();
  expect(convertToReferenceEpoch(grid, { lat: -36, lon: -70 })).toBeUndefined();
});

describe('properties', () => {
  const options = { seed: 2025, numRuns: 300 };
  const meshCode = fc.stringMatching(/^[3-6]\d[2-5]\d[0-7]{2}[05]{2}$/).map(Number);
  const displacement = fc.integer({ min: -999_999, max: 999_999 }).map((units) => units / 1e5);
  const records = fc.uniqueArray(fc.tuple(meshCode, displacement, displacement, displacement), {
    minLength: 1,
    selector: ([code]) => code,
  });

  function parseOrRefuse(bytes: Uint8Array) {
    try {
      return parseParameterFile(bytes).grid;
    } catch (error) {
      expect(error).toBeInstanceOf(AppError);
      return new Map<number, readonly number[]>();
    }
  }

  it('reads every record exactly', () => {
    fc.assert(
      fc.property(records, (rows) => {
        expect([...parseText(buildSemiDynaText(2025, rows)).grid].map((entry) => entry.flat())).toEqual(rows);
      }),
      options,
    );
  });

  it('never reads a changed value from a truncated file', () => {
    fc.assert(
      fc.property(records, fc.nat(), (rows, length) => {
        const bytes = encodeCp932(buildSemiDynaText(2025, rows));
        const grid = parseOrRefuse(bytes.subarray(0, length % bytes.length));
        expect([...grid].map((entry) => entry.flat())).toEqual(rows.slice(0, grid.size));
      }),
      options,
    );
  });

  it('gives a message or plausible displacements for any damage', () => {
    const bytes = encodeCp932(TEXT);
    fc.assert(
      fc.property(
        fc.nat(bytes.length),
        fc.nat(20),
        fc.uint8Array({ maxLength: 20 }),
        (offset, removedCount, inserted) => {
          const grid = parseOrRefuse(
            Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(offset + removedCount)]),
          );
          expect([...grid.values()].flat().filter((value) => !(Math.abs(value) < 10))).toEqual([]);
        },
      ),
      options,
    );
  });
});
