import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { runTaskSync } from '../task';
import { extractZipEntries, isZipArchive, MAX_FILE_BYTE_COUNT } from './zipArchive';

const CONTENT = strToU8('<地図/>'.repeat(100));
const ARCHIVE = zipSync({ '地図.xml': CONTENT });

function patchDirectoryHeader(fieldOffset: number, value: number) {
  const bytes = Buffer.from(ARCHIVE);
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

it('flattens a ZIP of ZIPs', () => {
  const archive = zipSync({
    maps: { 'a.zip': [ARCHIVE, { level: 0 }] },
    '__MACOSX/._a': CONTENT,
    'list.csv': CONTENT,
  });
  expect([archive, CONTENT].map(isZipArchive)).toEqual([true, false]);
  expect(runTaskSync(extractZipEntries(archive))).toEqual([
    { name: '地図.xml', bytes: CONTENT },
    { name: 'list.csv', bytes: CONTENT },
  ]);
});

it.each([
  ['a size above the limit', 'archiveTooLarge', patchDirectoryHeader(24, MAX_FILE_BYTE_COUNT + 1)],
  ['an understated size', 'damagedArchive', patchDirectoryHeader(24, 10)],
  ['a wrong checksum', 'damagedArchive', patchDirectoryHeader(16, 1)],
  ['truncation', 'damagedArchive', ARCHIVE.subarray(0, -30)],
  ['a password', 'unsupportedArchive', patchDirectoryHeader(8, 1)],
  ['deep nesting', 'unsupportedArchive', [1, 2, 3].reduce((inner) => zipSync({ 'a.zip': inner }), ARCHIVE)],
])('refuses %s', (_, code, archive) => {
  expect(() => runTaskSync(extractZipEntries(archive))).toThrow(`formats:${code}`);
});
