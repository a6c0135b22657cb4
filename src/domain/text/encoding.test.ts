import { expect, it } from 'vitest';
import {
  countCp932Bytes,
  decodeText,
  encodeCp932,
  findUnencodableCharacters,
  truncateToCp932Bytes,
} from './encoding';

it('encodes CP932 extensions as the WHATWG decoder reads them', () => {
  const text = '境界表①㎡髙﨑ｸｲ K1';
  expect(new TextDecoder('shift_jis').decode(encodeCp932(text))).toBe(text);
  expect(decodeText(encodeCp932(text))).toBe(text);
  expect(countCp932Bytes(text)).toBe(19);
});

it('encodes the wave dash and the minus sign as Windows does', () => {
  expect([...encodeCp932('\u301c\u2212')]).toEqual([0x81, 0x60, 0x81, 0x7c]);
});

it('lists each unencodable character once', () => {
  expect(findUnencodableCharacters('𠮷田? é 𠮷')).toEqual(['𠮷', 'é']);
});

it('does not split a double-byte character', () => {
  expect(truncateToCp932Bytes('a境界', 4)).toBe('a境');
});
