import { expect, it } from 'vitest';
import { buildPhoto } from '../../../tests/support/photoFixtures';
import { REPORT_CONTEXT } from '../../../tests/support/reportContext';
import { countUtf8Bytes } from '../text/utf8';
import { type LedgerOptions, renderPhotoLedger } from './photoLedger';

const OPTIONS: LedgerOptions = {
  variant: 'original',
  surroundings: { points: [], polylines: [] },
  context: REPORT_CONTEXT,
};
/** Each is 100 kB in base64. */
const ENTRIES = Array.from({ length: 14 }, () => ({
  photo: buildPhoto(),
  photographerName: 'Endo',
  jpeg: new Uint8Array(75_000),
}));

function listPhotoNumbers(html: string): string {
  return Array.from(html.matchAll(/>No\.(\d+)/g), ([, photoNumber]) => photoNumber).join();
}

it('splits a ledger at page boundaries into volumes of at most maxBytes', () => {
  const volumes = renderPhotoLedger(ENTRIES, OPTIONS, 850_000);
  expect(volumes.map(listPhotoNumbers)).toEqual(['1,2,3,4,5,6', '7,8,9,10,11,12,13,14']);
  expect(Math.max(...volumes.map(countUtf8Bytes))).toBeLessThanOrEqual(850_000);
});

it('counts the title block and multi-byte text against maxBytes', () => {
  const [html] = renderPhotoLedger(ENTRIES, OPTIONS, Infinity);
  expect(renderPhotoLedger(ENTRIES, OPTIONS, countUtf8Bytes(html))).toHaveLength(1);
  expect(renderPhotoLedger(ENTRIES, OPTIONS, countUtf8Bytes(html) - 1)).toHaveLength(2);
});
