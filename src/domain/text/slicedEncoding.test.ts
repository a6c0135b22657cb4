import { expect, it } from 'vitest';
import { runTaskSync } from '../task';
import { encodeCp932 } from './encoding';
import { decodeTextInSlices } from './slicedEncoding';

const ASCII_ROWS = 'K1,1.5,2.5\n'.repeat(10_000);
/** The CP932 bytes of ﾏｽ are also valid UTF-8, and 一 has a zero byte in UTF-16. */
const TEXT = `${ASCII_ROWS.repeat(21)}ﾏｽ\n${ASCII_ROWS}${'一丁目境界,表\n'.repeat(10_000)}${ASCII_ROWS}ﾏｽ`;
const encodeUtf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

it.each<[string, (text: string) => Uint8Array]>([
  ['CP932', encodeCp932],
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-16LE', encodeUtf16],
  ['UTF-16BE', (text) => encodeUtf16(text).swap16()],
])('decodes %s after megabytes of ASCII', (_, encodeText) => {
  expect(runTaskSync(decodeTextInSlices(encodeText(TEXT))) === TEXT).toBe(true);
});
